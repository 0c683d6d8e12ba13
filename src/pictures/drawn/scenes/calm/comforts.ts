import {
  arrow,
  COLOURS,
  cutBelow,
  FACES,
  fine,
  heart,
  mirrored,
  place,
  shift,
  teddy,
  type Drawings,
  type Point,
} from "../../kit";
import { besideHead, hasFullHair } from "../feelings/gestures";
import { beanbag, cushion, quilt, tent } from "./comfortProps";
import { pauseSign, roundSign, weightSign } from "./signs";

export const COMFORTS: Drawings = {
  "weighted-blanket": ({ child }) => {
    const kid = child({ pose: "close-up", face: "calm", tilt: 5 });
    const label = shift(kid.neck, 0, 44);
    return [
      kid.draw({
        worn: [
          place(quilt(), kid.neck),
          place(roundSign(22, weightSign()), label, { scale: 0.88 }),
        ],
      }),
      mirrored(arrow(shift(kid.neck, 60, -36), shift(kid.neck, 60, -6), COLOURS.blue)),
    ];
  },

  "quiet-corner": ({ child, wheelchair, style }) => {
    const kid = child({ pose: "floor", face: "calm", at: [0, -3] });
    const scale = wheelchair ? 1.16 : style === "realistic" ? 0.92 : 0.96;
    return [
      place(
        [
          tent(),
          fine(
            place(cushion(COLOURS.yellow), [-56, -25], { angle: -14, scale: 1.1 }),
            place(cushion(COLOURS.blue), [58, -24], { angle: 14, scale: 1.1 }),
          ),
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
      lean: -22,
      tilt: 6,
      turn: 0.4,
      at: [-4, 14],
      ownSeat: true,
      transferred: true,
      feet: [
        [38, -9],
        [47, -11],
      ],
    });
    return [
      beanbag(),
      kid.draw({
        left: { to: shift(kid.tummy, -2, 0), hand: "flat", angle: 80 },
        right: { to: shift(kid.rightKnee, -8, -9), hand: "flat", behind: true },
      }),
      place(pauseSign(), [52, -122], { scale: 1.3 }),
    ];
  },

  hug: ({ child, adult, look, style }) => {
    // The heads part a little for full hair, which would hide the adult's face.
    const full = hasFullHair(look);
    const kid = child({
      pose: "close-up",
      face: "calm",
      lean: 9,
      tilt: full ? -22 : -13,
      turn: 0.3,
    });
    // The adult is down at the child's level, so the hug is at the shoulders and no waist shows.
    const grownUp = adult({
      pose: "close-up",
      face: { ...FACES.calm, mouth: "smile" },
      at: style === "realistic" ? [52, 15] : [60, 4],
      lean: -1,
      tilt: full ? 14 : 8,
      turn: -0.1,
    });
    const hugging = kid.draw({
      left: {
        to: shift(kid.tummy, 10, -3),
        elbow: shift(kid.leftShoulder, -6, 29),
        hand: "relaxed",
        angle: 88,
      },
      right: {
        to: shift(grownUp.rightShoulder, -7, -1),
        elbow: shift(kid.rightShoulder, 26, -3),
        hand: "relaxed",
        angle: 68,
      },
    });
    const elbow: Point = [grownUp.rightShoulder[0] + 4, kid.base - 17];
    const pair = grownUp.draw({
      between: hugging,
      left: { to: shift(kid.leftShoulder, -3, 1), behind: true, angle: 160, holds: [] },
      right: { to: shift(kid.tummy, 26, -5), elbow, hand: "flat", angle: -86 },
    });
    return [
      cutBelow(kid.base, pair),
      place(heart(), shift(kid.crown, -12, -26), { scale: 1.4, angle: -14 }),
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
          elbow: shift(kid.leftShoulder, 7, 25),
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
      place(heart(), besideHead(kid, 26, -20), { scale: 1.1, angle: 14 }),
    ];
  },
};
