import {
  box,
  circle,
  COLOURS,
  fine,
  line,
  patch,
  place,
  shift,
  solid,
  tableTop,
  times,
  towards,
  type Art,
  type Drawings,
} from "../../kit";
import { besideHead } from "./gestures";

const { blue, white, charcoal } = COLOURS;

/** Centred on the origin. */
const wallClock = (): Art => [
  solid(blue, circle(0, 0, 22)),
  solid(white, circle(0, 0, 17.5)),
  fine(patch(charcoal, ...times(4, (index) => circle(...towards([0, 0], index * 90, 14), 1.2)))),
  line(charcoal, 2.4, "M0-11V0L7 5"),
];

export const BORED: Drawings = {
  bored: ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "heavy", brows: "level", mouth: "flat" },
      lean: -7,
      tilt: -13,
      gaze: [1, -0.4],
    });
    const desk = kid.base - 14;
    return [
      kid.draw({
        between: [
          solid(COLOURS.wood, box(-58, desk + 4, 146, 16, 3)),
          place(tableTop(156), [15, desk + 4]),
        ],
        left: { to: shift(kid.leftCheek, -7, 9), elbow: [-35, desk - 2], hand: "fist", angle: 5 },
        right: { to: [42, desk + 1], elbow: [24, desk - 3], hand: "relaxed", angle: 100 },
      }),
      place(wallClock(), besideHead(kid, 42, -14)),
    ];
  },
};
