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

  hug: ({ child, adult, style }) => {
    const kid = child({ pose: "close-up", face: "calm", lean: 4, tilt: 6, turn: 0.3 });
    const spot: Point = style === "realistic" ? [54, 58] : [62, 18];
    const grownUp = adult({
      pose: "stand",
      face: { ...FACES.calm, mouth: "smile" },
      at: hasFullHair(kid.look) ? shift(spot, 3, -8) : spot,
      lean: -3,
      tilt: -9,
      turn: -0.4,
    });
    const hugging = kid.draw({
      left: {
        to: shift(kid.tummy, 31, -6),
        elbow: shift(kid.leftShoulder, 19, 22),
        hand: "flat",
        angle: 80,
      },
      // This arm goes round the adult, out of sight.
      right: { to: kid.tummy, elbow: shift(kid.chest, 10, 4), hand: "fist", behind: true },
    });
    const pair = grownUp.draw({
      between: hugging,
      left: {
        to: shift(kid.leftShoulder, -2, -1),
        behind: true,
        hand: "relaxed",
        angle: 150,
        holds: [],
      },
      right: {
        to: shift(kid.rightShoulder, 10, 2),
        hand: "relaxed",
        angle: -78,
      },
    });
    return [
      cutBelow(kid.base, pair),
      place(heart(), shift(kid.crown, -22, -24), { scale: 1.4, angle: -14 }),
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
