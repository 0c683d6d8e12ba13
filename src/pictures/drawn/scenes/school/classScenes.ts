import {
  arrow,
  chairSide,
  COLOURS,
  cone,
  groundShadow,
  inked,
  musicNote,
  place,
  ripples,
  shift,
  solid,
  type Arm,
  type Drawings,
  type Point,
} from "../../kit";
import { roundSign } from "../calm/signs";
import { besideHead } from "../feelings/gestures";
import { floorStrip } from "../floor";
import { CLASSMATES, friendWithBunches, fromBehind } from "./classmates";
import { bigEar, door, dumbbell, hallStage, lectern, microphone, roundRug } from "./classProps";

export const CLASS_SCENES: Drawings = {
  "circle-time": ({ child, friend, wheelchair }) => [
    place(roundRug(), [0, 22]),
    child({ pose: "floor", face: "happy", at: wheelchair ? [-6, -14] : [0, -30] }).draw(),
    friend({ pose: "floor", at: [-104, 10], turn: 0.8 }).draw(),
    friendWithBunches(friend, { pose: "floor", at: [104, 10], turn: -0.8 }),
    place(fromBehind(...CLASSMATES[1]!), [-40, 98]),
    place(fromBehind(...CLASSMATES[2]!), [40, 98]),
  ],

  "line-up": ({ child, friend, wheelchair }) => {
    const queueing = { pose: "stand-side", turn: 1, gaze: [1, 0] } as const;
    return [
      floorStrip(COLOURS.wood, wheelchair ? -76 : -46, 252),
      place(door(), [202, -6], { scale: 1.04 }),
      place(friend(queueing).draw(), [160, 2], { scale: 0.9 }),
      place(friendWithBunches(friend, queueing), [80, 2], { scale: 0.9 }),
      child({ ...queueing, at: [wheelchair ? -18 : -4, 2] }).draw(),
      arrow([10, -216], [130, -216], COLOURS.green, 0, 8),
    ];
  },

  assembly: ({ child, adult, wheelchair }) => {
    const teacher = adult({ pose: "close-up", face: "talking" });
    const kid = child({ pose: "floor", turn: 1, gaze: [1, -0.8] });
    const speaking = teacher.draw({
      right: { to: shift(teacher.rightShoulder, 48, -8), hand: "open", angle: 30 },
    });
    const seats: Point[] = [
      [-14, 56],
      [38, 56],
      [90, 56],
      [12, 104],
      [66, 104],
    ];
    return [
      place([hallStage(), place(speaking, [0, 8], { scale: 0.72 }), lectern()], [22, -14]),
      seats.map((seat, index) =>
        place(fromBehind(...CLASSMATES[index % CLASSMATES.length]!), seat, { scale: 0.66 }),
      ),
      place(kid.draw(), [-74, 104], { scale: wheelchair ? 0.8 : 0.86 }),
    ];
  },

  listen: ({ child, look }) => {
    const kid = child({
      pose: "bust",
      face: { eyes: "open", brows: "raised", mouth: "soft" },
      turn: -0.3,
      tilt: 5,
      gaze: [1, 0],
    });
    return [
      kid.draw({
        right: {
          to: shift(kid.rightEar, 10, 7),
          hand: "flat",
          angle: 14,
          elbow: shift(kid.rightShoulder, 23, 9),
        },
      }),
      place(roundSign(29, bigEar(look)), besideHead(kid, 36, -42), { scale: 0.8 }),
      place(ripples([0, 0], -90, 8, COLOURS.blue, 3), shift(kid.rightEar, 63, 5), { scale: 1.7 }),
    ];
  },

  sing: ({ child }) => {
    const kid = child({ pose: "close-up", face: "singing", tilt: -6 });
    const hand = shift(kid.mouth, 25, 28);
    return [
      kid.draw({
        left: { to: shift(kid.leftShoulder, -40, 10), hand: "open", angle: -60 },
        right: {
          to: hand,
          hand: "grip",
          angle: -115,
          holds: place(microphone(), hand, { angle: -28 }),
        },
      }),
      place(musicNote(), shift(kid.face, 58, -22), { scale: 1.6, angle: 8 }),
      place(musicNote(COLOURS.orange), shift(kid.face, 62, 20), { scale: 1.15 }),
      place(musicNote(COLOURS.red), shift(kid.face, -60, -14), { scale: 1.4, angle: -10 }),
    ];
  },

  exercise: ({ child, wheelchair }) => {
    const kid = child({ pose: "jump", face: "happy" });
    const raised = (shoulder: Point, side: number): Arm => {
      const to = shift(shoulder, side * 48, wheelchair ? -26 : -33);
      return wheelchair
        ? {
            to,
            hand: "grip",
            angle: side * 15,
            holds: place(dumbbell(), shift(to, 0, -2), { angle: side * 15 }),
          }
        : { to, hand: "open" };
    };
    const sweatband =
      kid.look.hairStyle !== "headscarf" &&
      kid.onHead(solid(COLOURS.purple, "M-34-17Q0-29 34-17L35-9Q0-21-35-9Z"));
    return [
      [-78, 84].map((x) => place(cone(), [x, 0])),
      kid.draw({
        left: raised(kid.leftShoulder, -1),
        right: raised(kid.rightShoulder, 1),
        between: sweatband,
      }),
      ripples(kid.leftShoulder, -100, 52, COLOURS.steel),
      ripples(kid.rightShoulder, 100, 52, COLOURS.steel),
    ];
  },

  "sit-down": ({ child }) => {
    const kid = child({ pose: "sit-side", ownSeat: true });
    if (kid.inWheelchair) {
      // An arrow alone means nothing to a child who is seated already, so a sign shows the chair.
      const seat = [
        place(inked(chairSide(COLOURS.red)), [0, 36], { scale: 0.64 }),
        arrow([9, -34], [9, 0], COLOURS.green, 0, 7),
      ];
      return [
        kid.draw({ left: { to: kid.lap, hand: "flat", angle: 100 } }),
        place(roundSign(48, seat), [102, -128]),
      ];
    }
    return [
      groundShadow(10, 96),
      place(chairSide(COLOURS.red), [-3, 0]),
      kid.draw(),
      arrow([-68, -140], [-68, -58], COLOURS.green, 0, 9),
    ];
  },
};
