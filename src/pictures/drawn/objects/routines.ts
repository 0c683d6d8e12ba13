import {
  bowl,
  box,
  bubble,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
  shine,
  solid,
  spoon,
  tap,
  through,
  tube,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { rubberDuck, tiledRoom, toilet } from "./bathroomProps";
import { grid, texture } from "./details";
import { GOLDEN } from "./foodProps";

const {
  red,
  orange,
  yellow,
  blue,
  navy,
  sky,
  water,
  purple,
  lilac,
  pink,
  cream,
  brown,
  white,
  china,
  steel,
  grey,
  charcoal,
} = COLOURS;

/** Hanging from a holder on the origin, with a sheet pulled down. */
const toiletRoll = (): Art => [
  tube(grey, 4, "M-42 0H0"),
  solid(china, box(-34, -24, 56, 48, 13)),
  solid(white, "M-22-24H18Q4-22 4 0V52l-5-4l-5 4l-5-4l-5 4l-5-4l-5 4l-5-4l-5 4V0Q-36-24-22-24Z"),
  line(steel, 1.3, ...grid(5, 2, (column, row) => `M${column * 7.6 - 33} ${row * 22 + 4}h3.4`)),
  edged(solid(china, oval(20, 0, 16, 24))),
  texture(china, oval(20, 0, 12, 18), oval(20, 0, 9, 13.5)),
  inked(solid(brown, oval(20, 0, 6, 9))),
  tube(grey, 4, "M21 0H42"),
];

/** Everyday steps whose pictures in the emoji sets are unclear or alarming. */
export const ROUTINES: Drawings = {
  toilet: () => [
    tiledRoom(),
    toilet(),
    fine(patch(water, oval(11, -46.5, 20, 6))),
    place(toiletRoll(), [30, -91], { scale: 0.42 }),
  ],

  wipe: () => [tiledRoom(), place(toiletRoll(), [0, -68], { scale: 1.15 })],

  bath: () => [
    tiledRoom(),
    groundShadow(0, 84),
    mirrored(inked(solid(darker(yellow), capsule([28, -14], [32, -3], 5, 3.4)))),
    edged(place(tap(), [-44, -50], { scale: 0.7 })),
    fine(patch(blue, box(-27.4, -74, 6, 24))),
    solid(lighter(sky, 0.55), puff(-16, -52, 18, 8, 7), puff(22, -51, 22, 7, 8)),
    place(rubberDuck(), [24, -57], { scale: 0.95 }),
    solid(white, "M-47-46H47C47-22 40-11 24-11H-24C-40-11-47-22-47-46Z"),
    solid(navy, box(-51, -50, 102, 8, 4)),
    bubble(-6, -92, 5),
    fine(bubble(8, -97, 3.4), bubble(42, -93, 5)),
  ],

  shower: () => [
    tiledRoom(),
    tube(grey, 5, "M-40-10V-84Q-40-100-24-100H-4Q8-100 8-88"),
    inked(solid(red, circle(-40, -48, 6))),
    solid(steel, "M-15-76C-14-94 30-94 31-76Z"),
    inked(solid(charcoal, box(-18, -78, 52, 6, 3))),
    line(
      darker(blue, 0.1),
      3,
      ...grid(5, 3, (column, row) => {
        const at = (fall: number): Point => [8 + (column - 2) * (9 + fall * 0.13), fall - 66];
        return through(at(row * 17), at(row * 17 + 9));
      }),
    ),
    solid(white, "M-50-12H50V-5q0 6-6 6H-44q-6 0-6-6Z"),
    shine(1.6, "M-7-82q4-5 11-5"),
  ],

  period: () => [
    groundShadow(0, 92, 46),
    solid(purple, box(-2, -14, 50, 60, 7)),
    solid(lilac, box(-2, -20, 50, 10, 3)),
    patch(white, drop(28, 20, 8)),
    place(
      [
        solid(
          pink,
          box(-30, -13, 60, 26, 9),
          "M0-50C26-50 20-20 19 0C20 20 26 50 0 50S-20 20-19 0C-20-20-26-50 0-50Z",
        ),
        solid(white, "M0-44C19-44 14-18 13 0C14 18 19 44 0 44S-14 18-13 0C-14-18-19-44 0-44Z"),
        fine(line(lilac, 1.6, box(-6, -31, 12, 62, 6))),
      ],
      [-18, -4],
      { angle: -12 },
    ),
  ],

  cereal: () => [
    groundShadow(0, 100),
    solid(darker(orange, 0.2), "M2-96L14-101V-14L2-6Z"),
    solid(orange, "M-48-96L-36-101H14L2-96V-6H-48Z"),
    fine(patch(yellow, circle(-23, -64, 20))),
    place(bowl(red, solid(cream, puff(0, -21, 18, 5, 8))), [-23, -53], { scale: 0.72 }),
    place(edged(spoon()), [50, -57], { angle: -150 }),
    place(
      bowl(blue, [
        fine(patch(white, oval(0, -19, 21, 4.6))),
        line(
          darker(GOLDEN, 0.1),
          1.7,
          ...[-15, -7.5, 0, 7.5, 15].map((x, index) => circle(x, -19.5 - (index % 2) * 3.4, 2.5)),
        ),
      ]),
      [16, 2],
      { scale: 1.7 },
    ),
  ],

  milk: () => [
    groundShadow(0, 96),
    solid(darker(blue, 0.2), "M-2-70L6-88L14-72V-6L-2 0Z"),
    solid(blue, "M-44-70L-36-88V-96H6V-88L-2-70V0H-44Z"),
    line(darker(blue, 0.35), 1.3, "M-44-70H-2M-36-88H6"),
    fine(patch(white, box(-44, -60, 42, 46))),
    patch(
      charcoal,
      "M-44-56q14-4 15 6t-15 10Z",
      "M-2-42q-16-4-17 8t17 12Z",
      oval(-32, -24, 7, 5),
      oval(-14, -53, 5, 4),
    ),
    edged(solid(sky, "M8-54H48L43-3q0 4-4 4H17q-4 0-4-4Z")),
    fine(patch(white, "M12-44q8-4 16 0t16 0L40-4H16Z")),
    pictogramOnly(line(white, 1.4, "M9-44q9-4 19 0t19 0")),
    glow(steel, 0.6, oval(37, -22, 6, 22)),
  ],
};
