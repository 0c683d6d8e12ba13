import {
  aim,
  circle,
  COLOURS,
  darker,
  greyed,
  line,
  place,
  plate,
  puff,
  shift,
  solid,
  tableTop,
  type Art,
  type Drawings,
} from "../../kit";
import { fork } from "./foodProps";

const { green, leaf, blue } = COLOURS;

/** A floret standing on the origin. */
const broccoli = (): Art => [
  solid(leaf, "M-3 0L-5-10H5L3 0Z"),
  greyed(solid(darker(green, 0.1), puff(0, -14, 8, 5.4, 7))),
];

export const TASTING: Drawings = {
  "try-a-bite": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "raised", mouth: "talk" },
      turn: 0.4,
      gaze: [1, 0.6],
    });
    const hand = shift(kid.mouth, 64, 30);
    const forkful = [fork(), place(broccoli(), [0, -24], { scale: 1.15 })];
    const sign = shift(kid.rightEar, 44, -26);
    return [
      kid.draw({
        between: [
          place(tableTop(140), [12, kid.base + 2]),
          place(plate(), [6, kid.base + 2], { scale: 1.1 }),
          place(broccoli(), [-2, kid.base + 4], { scale: 0.8, angle: -20 }),
          place(broccoli(), [15, kid.base + 5], { scale: 0.8, angle: 25 }),
        ],
        left: { to: [-36, kid.base - 1], angle: 150, elbow: [-38, kid.base - 17] },
        right: {
          to: hand,
          elbow: shift(kid.rightShoulder, 22, 22),
          hand: "grip",
          angle: 45,
          holds: aim(forkful, hand, shift(kid.mouth, 20, 4)),
        },
      }),
      solid(COLOURS.white, circle(...sign, 20)),
      place(line(blue, 5, "M-6-6L2-12V12"), sign),
    ];
  },
};
