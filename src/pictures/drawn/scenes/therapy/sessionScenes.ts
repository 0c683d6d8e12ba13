import {
  arrow,
  box,
  COLOURS,
  place,
  shift,
  solid,
  tableTop,
  teddy,
  type Art,
  type Drawings,
  type Point,
  type Stage,
} from "../../kit";
import { bead, beadString, gymBall, hourglass, pegBoard, therapistBadge } from "./sessionProps";

const mat = (length: number): Art => solid(COLOURS.blue, box(-58, 0, length, 9, 4));

function balancingOnBall({ child, adult }: Stage): Art {
  const kid = child({ pose: "sit", ownSeat: true, face: "happy", at: [0, -26], turn: 0.3 });
  const therapist = adult({ pose: "kneel", flip: true, at: [120, 0] });
  const hands = shift(kid.rightShoulder, 46, 14);
  return [
    mat(216),
    place(gymBall(42), [0, -42]),
    therapist.draw({
      worn: therapistBadge(therapist),
      left: { to: shift(hands, 5, 5), hand: "flat", angle: -75 },
    }),
    kid.draw({
      left: { to: shift(kid.leftShoulder, -54, 4), hand: "open" },
      right: { to: hands, hand: "relaxed" },
    }),
  ];
}

function reachingForBall({ child, adult }: Stage): Art {
  const kid = child({ pose: "sit-side", face: "happy" });
  const therapist = adult({ pose: "kneel", flip: true, at: [158, 0] });
  return [
    mat(254),
    therapist.draw({
      worn: therapistBadge(therapist),
      between: place(gymBall(40), [82, -100]),
      left: { to: [112, -80], hand: "open", angle: -60 },
    }),
    kid.draw({
      left: { to: [44, -88], hand: "open", angle: 55 },
      right: { to: [50, -104], hand: "flat", behind: true },
    }),
  ];
}

export const SESSION_SCENES: Drawings = {
  "occupational-therapy": ({ child, adult }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.6, gaze: [1, 0.3] });
    const therapist = adult({
      pose: "close-up",
      at: [112, 0],
      turn: -0.6,
      tilt: -6,
      gaze: [-1, 0.8],
    });
    const hand: Point = [50, -128];
    return [
      therapist.draw({ worn: therapistBadge(therapist) }),
      kid.draw({
        between: [
          place(tableTop(212), [54, kid.base]),
          place(pegBoard(), [108, kid.base + 5], { scale: 1.3 }),
        ],
        left: {
          to: [-6, kid.base - 6],
          hand: "pinch",
          angle: 100,
          elbow: [-32, kid.base - 12],
          holds: bead([11, kid.base - 5], 0),
        },
        right: {
          to: hand,
          hand: "pinch",
          angle: 68,
          elbow: [40, -96],
          holds: beadString(shift(hand, 8, -9), [64, kid.base + 4]),
        },
      }),
    ];
  },

  physiotherapy: (stage) => (stage.wheelchair ? reachingForBall(stage) : balancingOnBall(stage)),

  "take-turns": ({ child, friend }) => {
    const kid = child({ pose: "close-up", turn: 0.7, gaze: [1, 0.3] });
    const pal = friend({
      pose: "close-up",
      face: "happy",
      at: [112, 0],
      turn: -0.7,
      gaze: [-1, 0.3],
    });
    return [
      pal.draw({ left: { to: [66, -56], hand: "flat", angle: -90, elbow: [91, -64] } }),
      kid.draw({
        right: {
          to: [40, -74],
          hand: "grip",
          angle: 70,
          elbow: [22, -66],
          holds: place(teddy(), [56, -58], { scale: 1.25 }),
        },
      }),
      arrow([14, -206], [100, -206], COLOURS.green, 22, 6.5),
      arrow([92, -188], [20, -188], COLOURS.orange, 18, 6.5),
    ];
  },

  wait: ({ child, wheelchair }) => {
    const kid = child({ pose: "sit", face: "content", turn: 0.4, gaze: [1, 0.3] });
    return [
      kid.draw({
        left: { to: shift(kid.lap, -4, 0), hand: "flat", angle: 110, elbow: "out" },
        right: {
          to: shift(kid.lap, 5, -1),
          hand: "flat",
          angle: wheelchair ? 120 : -110,
          elbow: wheelchair ? "in" : "out",
          behind: wheelchair,
        },
      }),
      place(hourglass(), [wheelchair ? 112 : 88, 0], { scale: 1.15 }),
    ];
  },
};
