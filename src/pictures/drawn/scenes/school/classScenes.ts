import {
  arrow,
  chairSide,
  circle,
  COLOURS,
  groundShadow,
  musicNote,
  place,
  ripples,
  shift,
  solid,
  type Arm,
  type Drawings,
  type Point,
} from "../../kit";
import { CLASSMATES, friendWithBunches, fromBehind } from "./classmates";
import {
  bigEar,
  cone,
  door,
  dumbbell,
  hallStage,
  lectern,
  microphone,
  roundRug,
} from "./classProps";

export const CLASS_SCENES: Drawings = {
  "circle-time": ({ child, friend, wheelchair }) => [
    place(roundRug(), [0, 22]),
    child({ pose: "floor", face: "happy", at: wheelchair ? [-6, -14] : [0, -30] }).draw(),
    friend({ pose: "floor", at: [-100, 4], turn: 0.8 }).draw(),
    friendWithBunches(friend, { pose: "floor", at: [100, 4], turn: -0.8 }),
    place(fromBehind(...CLASSMATES[1]), [-54, 88]),
    place(fromBehind(...CLASSMATES[2]), [54, 88]),
  ],

  "line-up": ({ child, friend, wheelchair }) => {
    const gap = wheelchair ? 94 : 82;
    return [
      place(door(), [gap + 34, 0]),
      friend({ pose: "stand-side", at: [gap, 0] }).draw(),
      friendWithBunches(friend, { pose: "stand-side", at: [-gap, 0] }),
      child({ pose: "stand-side" }).draw(),
      arrow([-gap - 26, 20], [gap + 70, 20], COLOURS.green, 0, 7),
    ];
  },

  assembly: ({ child, adult }) => {
    const teacher = adult({ pose: "close-up", face: "talking" });
    const kid = child({ pose: "bust", turn: 0.8, gaze: [1, -0.8] });
    const speaking = teacher.draw({
      right: { to: shift(teacher.rightShoulder, 48, -8), hand: "open", angle: 30 },
    });
    return [
      hallStage(),
      place(speaking, [0, 18], { scale: 0.68 }),
      lectern(),
      CLASSMATES.slice(1).map(([top, hair, skin], index) =>
        place(fromBehind(top, hair, skin), [index * 48 - 4, 68], { scale: 0.8 }),
      ),
      place(kid.draw(), [-72, 70 - kid.base * 0.9], { scale: 0.9 }),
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
    const badge = shift(kid.rightEar, 36, -42);
    return [
      kid.draw({
        right: {
          to: shift(kid.rightEar, 10, 7),
          hand: "flat",
          angle: 14,
          elbow: shift(kid.rightShoulder, 22, 13),
        },
      }),
      solid(COLOURS.white, circle(...badge, 23)),
      place(bigEar(look), shift(badge, -1, 0), { scale: 0.8 }),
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
    return [
      !kid.inWheelchair && [groundShadow(10, 96), place(chairSide(COLOURS.red), [-3, 0])],
      kid.draw(),
      arrow([-68, -140], [-68, -58], COLOURS.green, 0, 9),
    ];
  },
};
