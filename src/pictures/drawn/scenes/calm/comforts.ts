import {
  arrow,
  circle,
  COLOURS,
  cutBelow,
  FACES,
  heart,
  mirrored,
  place,
  shift,
  solid,
  teddy,
  towards,
  type Drawings,
  type Point,
} from "../../kit";
import { bothArms } from "../feelings/gestures";
import { beanbag, cushion, quilt, tent } from "./comfortProps";
import { pauseSign, weightSign } from "./signs";

export const COMFORTS: Drawings = {
  "weighted-blanket": ({ child }) => {
    const kid = child({ pose: "close-up", face: "calm", tilt: 5 });
    const label = shift(kid.neck, 0, 44);
    return [
      kid.draw({
        worn: [
          place(quilt(), kid.neck),
          solid(COLOURS.white, circle(...label, 19)),
          place(weightSign(), label, { scale: 0.88 }),
        ],
      }),
      mirrored(arrow(shift(kid.neck, 55, -42), shift(kid.neck, 55, -14), COLOURS.blue)),
    ];
  },

  "quiet-corner": ({ child, wheelchair, style }) => {
    const kid = child({ pose: "floor", face: "calm", at: [0, -3] });
    const scale = wheelchair ? 1.16 : style === "realistic" ? 0.92 : 0.96;
    return [
      place(
        [
          tent(),
          place(cushion(COLOURS.yellow), [-56, -25], { angle: -14, scale: 1.1 }),
          place(cushion(COLOURS.blue), [58, -24], { angle: 14, scale: 1.1 }),
        ],
        [0, 0],
        { scale },
      ),
      kid.draw(),
    ];
  },

  "take-break": ({ child }) => {
    const kid = child({
      pose: "sit-side",
      face: "calm",
      lean: -18,
      turn: 0.3,
      at: [-4, 8],
      ownSeat: true,
      transferred: true,
      feet: [
        [42, -9],
        [52, -12],
      ],
    });
    return [
      beanbag(),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(side < 0 ? kid.leftEar : kid.rightEar, side * -10, 4),
          elbow: towards(shoulder, side * 58 - 18, 33),
          behind: true,
        })),
      ),
      place(pauseSign(), [58, -134], { scale: 1.1 }),
    ];
  },

  hug: ({ child, adult, style }) => {
    const kid = child({ pose: "close-up", face: "calm", lean: 4, tilt: 6, turn: 0.3 });
    const grownUp = adult({
      pose: "stand",
      face: { ...FACES.calm, mouth: "smile" },
      at: style === "realistic" ? [54, 68] : [66, 32],
      lean: -3,
      tilt: -7,
      turn: -0.4,
    });
    const hugging = kid.draw({
      left: {
        to: shift(kid.tummy, 36, -3),
        elbow: shift(kid.leftShoulder, 17, 24),
        hand: "flat",
        angle: 80,
      },
      // This arm goes round the adult, out of sight.
      right: { to: kid.tummy, elbow: shift(kid.chest, 10, 4), hand: "fist", behind: true },
    });
    const pair = grownUp.draw({
      between: hugging,
      left: {
        to: shift(kid.leftShoulder, -3, 3),
        elbow: shift(kid.neck, 26, 14),
        behind: true,
        hand: "relaxed",
        angle: 150,
        holds: [],
      },
      right: {
        to: shift(kid.rightShoulder, 7, 3),
        elbow: shift(grownUp.rightShoulder, -8, 35),
        hand: "relaxed",
        angle: -78,
      },
    });
    return [
      cutBelow(kid.base, pair),
      place(heart(), shift(kid.crown, -12, -22), { scale: 1.4, angle: -14 }),
    ];
  },

  "cuddle-toy": ({ child }) => {
    const kid = child({ pose: "close-up", face: "calm", tilt: 9, turn: -0.15 });
    const seat: Point = [23, kid.base + 16];
    return [
      kid.draw({
        between: place(teddy(), seat, { scale: 1.6, angle: 10 }),
        left: {
          to: shift(seat, -1, -24),
          elbow: shift(kid.leftShoulder, 3, 27),
          hand: "flat",
          angle: 88,
        },
        right: {
          to: shift(seat, 22, -26),
          elbow: shift(kid.rightShoulder, 30, 14),
          behind: true,
          hand: "relaxed",
          angle: -105,
          holds: [],
        },
      }),
      place(heart(), shift(kid.rightEar, 26, -20), { scale: 1.1, angle: 14 }),
    ];
  },
};
