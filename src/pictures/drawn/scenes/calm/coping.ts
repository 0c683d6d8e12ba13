import {
  arrow,
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  inked,
  lighter,
  line,
  patch,
  place,
  shift,
  shine,
  solid,
  type Art,
  type Drawings,
} from "../../kit";
import { besideHead, bothArms } from "../feelings/gestures";

const { blue, sky, pink, green } = COLOURS;

/** A stick of gum half out of its foil, without which the bubble reads as a balloon. */
const gumStick = (): Art => [
  solid(pink, box(-11, -42, 22, 40, 3)),
  line(darker(pink, 0.25), 1.4, "M-6-30l6-5 6 5M-6-22l6-5 6 5"),
  solid(
    COLOURS.steel,
    "M-13-12l4.3-5 4.4 5 4.3-5 4.3 5 4.4-5 4.3 5V36l-4.3 5-4.4-5-4.3 5-4.3-5-4.4 5-4.3-5Z",
  ),
  inked(solid(green, box(-14, -2, 28, 30, 1))),
];

export const COPING: Drawings = {
  "personal-space": ({ child, friend }) => {
    const kid = child({ pose: "stand", face: "content", turn: 0.4 });
    const pal = friend({ pose: "stand", at: [184, 0], turn: -0.5 });
    const bubble = circle(2, -99, 120);
    return [
      faint(0.4, patch(sky, bubble)),
      line(blue, 4, bubble),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 52, -4),
          hand: "open",
          angle: side * 30,
        })),
      ),
      pal.draw(),
      arrow([110, 38], [10, 38], green, 0, 7),
      arrow([90, 38], [184, 38], green, 0, 7),
    ];
  },

  "chew-gum": ({ child, style }) => {
    const kid = child({ pose: "bust", face: { eyes: "open", brows: "raised", mouth: "blow" } });
    const radius = style === "realistic" ? 10 : 13;
    const [x, y] = shift(kid.mouth, 0, radius * 0.7);
    return [
      kid.draw(),
      solid(pink, circle(x, y, radius)),
      fine(patch(lighter(pink, 0.6), circle(x - radius * 0.4, y - radius * 0.35, radius * 0.22))),
      shine(1.4, `M${x + radius * 0.7} ${y}q0 6-6 7`),
      place(gumStick(), besideHead(kid, 36, 4), { angle: 20 }),
    ];
  },
};
