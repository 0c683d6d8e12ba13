import {
  arrow,
  blank,
  box,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  shine,
  solid,
  star,
  times,
  within,
  type Drawings,
} from "../kit";
import { folds, seam } from "./details";

const { red, yellow, green, blue, purple } = COLOURS;

export const PLAY_EQUIPMENT: Drawings = {
  "play-tunnel": () => [
    place(groundShadow(0, 118), [10, -5], { angle: -21 }),
    [green, blue, yellow, red].map((colour, index) => {
      const [x, y, radius] = [48 - index * 17, -46 + index * 5, 22 + index * 2.6];
      return [
        solid(
          colour,
          oval(x, y, radius * 0.8, radius),
          oval(x - 9, y + 2.6, radius * 0.83, radius + 1.3),
        ),
        folds(
          colour,
          `M${x + 2} ${y - radius * 0.7}q${radius * 0.7} ${radius * 0.7} 0 ${radius * 1.4}`,
        ),
      ];
    }),
    solid(blue, oval(-22, -26, 28, 33)),
    patch(darker(blue, 0.75), oval(-23, -26, 22.5, 27.5)),
    fine(
      within(
        oval(-23, -26, 22.5, 27.5),
        line(darker(blue, 0.4), 1.4, oval(-12, -29, 20, 25), oval(0, -32, 19, 23)),
      ),
    ),
    blank(arrow([-40, -16], [-12, -26], yellow, 0, 5.4)),
  ],

  "bouncy-castle": () => [
    groundShadow(0, 118),
    solid(yellow, ...times(5, (index) => box(-35 + index * 14, -68, 14, 52, 7))),
    seam(yellow, ...times(4, (index) => `M${-21 + index * 14} -61V-24`)),
    mirrored([
      inked(solid(red, "M30-74Q36-88 43-99Q50-88 56-74Q43-68 30-74Z")),
      times(4, (index) =>
        solid(index % 2 ? blue : lighter(blue, 0.2), box(31, -34 - index * 13.4, 24, 15, 7)),
      ),
      shine(1.6, "M36-69h6M36-56h6M36-43h6"),
    ]),
    solid(red, box(-57, -27, 114, 18, 9)),
    times(7, (index) => solid(index % 2 ? yellow : red, box(-56 + index * 16, -17, 16, 17, 7.5))),
    inked(solid(purple, star(0, -46, 13))),
  ],
};
