import {
  arrow,
  ball,
  between,
  box,
  COLOURS,
  inked,
  mirrored,
  musicNote,
  place,
  ripples,
  shift,
  solid,
  through,
  tube,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { bothArms } from "../feelings/gestures";
import { harness, seatShell, swingFrame, trampoline } from "./equipment";

export const ACTIVE_PLAY: Drawings = {
  "play-ball": ({ child }) => {
    const kid = child({ pose: "walk", face: "happy", gaze: [1, 0], lean: 4 });
    const middle = shift(kid.rightShoulder, 70, -2);
    return [
      kid.draw({
        left: { to: shift(kid.leftShoulder, 50, 22), hand: "open", angle: 75 },
        right: { to: shift(kid.rightShoulder, 34, -2), hand: "open", angle: 35, behind: true },
      }),
      place(ball(28), shift(middle, 10, -6), { angle: 30 }),
      arrow(shift(middle, -6, -46), shift(middle, 46, -40), COLOURS.green, 16),
    ];
  },

  swing: ({ child, wheelchair }) => {
    // Bent knees, seen from the side, are what show that the child is sitting.
    const kid = child({
      pose: "sit-side",
      face: "happy",
      turn: 0.4,
      lean: -9,
      at: [0, -24],
      feet: [
        [38, -43],
        [54, -52],
      ],
      ownSeat: true,
      transferred: true,
    });
    const top = kid.crown[1] - 22;
    const seat = kid.hips[1] + 9;
    const rope = (side: number): [Point, Point] => [
      [side * 34 - 2, seat + 2],
      [side * 50 - 18, top],
    ];
    const cord = (side: number): Art => tube(COLOURS.brown, 3, through(...rope(side)));
    const rider = kid.draw({
      behind: [
        wheelchair && place(seatShell(), kid.hips, { angle: -9, scale: 0.86 }),
        [-1, 1].map(cord),
        inked(solid(COLOURS.yellow, box(-42, seat, 78, 9, 4))),
      ],
      worn: wheelchair && place(harness(), kid.tummy, { angle: -9 }),
      ...bothArms(kid, (shoulder, side) => ({
        to: between(...rope(side), 0.35),
        elbow: shift(shoulder, side * 13, 20),
        hand: "grip",
        angle: side * 50,
      })),
    });
    return [
      rider,
      place(swingFrame(top), [-6, 0]),
      ripples([-10, seat - 20], 205, 50, COLOURS.grey, 3),
    ];
  },

  trampoline: ({ child, wheelchair }) => {
    const kid = wheelchair
      ? child({ pose: "floor", face: "excited", at: [0, 2], transferred: true })
      : child({ pose: "jump", face: "excited", at: [0, -16] });
    return [
      trampoline(),
      kid.draw({
        ...bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 46, -26),
          hand: "open",
        })),
      }),
      mirrored(arrow([70, -24], [70, wheelchair ? -52 : -72], COLOURS.orange)),
    ];
  },

  dance: ({ child, style }) => {
    const lift = style === "realistic" ? 8 : 0;
    const kid = child({
      pose: "stand",
      face: "excited",
      lean: 9,
      tilt: 6,
      turn: 0,
      feet: [
        [-40 - lift, -28 - lift],
        [6, -8],
      ],
    });
    return [
      kid.draw({
        left: { to: shift(kid.leftShoulder, -34, -40), hand: "open" },
        right: { to: shift(kid.rightShoulder, 44, 2), hand: "open", angle: 50 },
      }),
      place(musicNote(), shift(kid.rightEar, 28, -28), { scale: 1.7, angle: 12 }),
      place(musicNote(COLOURS.pink), shift(kid.leftShoulder, -62, kid.inWheelchair ? -18 : 8), {
        scale: 1.6,
        angle: -12,
      }),
      place(musicNote(COLOURS.blue), shift(kid.hips, 70, -6), { scale: 1.3, angle: 8 }),
    ];
  },
};
