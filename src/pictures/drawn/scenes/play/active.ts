import {
  arrow,
  ball,
  box,
  COLOURS,
  inked,
  mirrored,
  musicNote,
  place,
  ripples,
  shift,
  solid,
  tube,
  type Drawings,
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
    const kid = child({
      pose: "sit",
      face: "happy",
      at: [0, -20],
      ownSeat: true,
      transferred: true,
    });
    const top = kid.crown[1] - 22;
    const seat = kid.hips[1] + 8;
    const rider = kid.draw({
      behind: [
        wheelchair && place(seatShell(), kid.hips),
        inked(solid(COLOURS.yellow, box(-48, seat, 96, 9, 4))),
      ],
      worn: wheelchair && place(harness(), kid.tummy),
      ...bothArms(kid, (shoulder, side) => ({
        to: [side * 43, shoulder[1] - 2],
        elbow: shift(shoulder, side * 13, 22),
        hand: "grip",
        angle: side * 50,
        holds: tube(COLOURS.brown, 3, `M${side * 43} ${seat + 2}V${top}`),
      })),
    });
    return [rider, swingFrame(top), mirrored(ripples([0, seat - 4], 128, 52))];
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
        left: { to: shift(kid.leftShoulder, -30, -42), hand: "point" },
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
