import {
  arrow,
  COLOURS,
  fine,
  place,
  shift,
  tableTop,
  teddy,
  type Art,
  type Drawings,
  type Point,
  type Stage,
} from "../../kit";
import { exerciseMat } from "../calm/comfortProps";
import { dumbbell } from "../school/classProps";
import {
  bead,
  beadString,
  gymBall,
  hourglass,
  pegBoard,
  therapistBadge,
  TUNIC,
} from "./sessionProps";

function liftingLeg({ child, adult, style }: Stage): Art {
  const reach = style === "realistic" ? 12 : 0;
  const kid = child({
    pose: "sit-side",
    ownSeat: true,
    face: "happy",
    at: [0, -8],
    // The near leg is the raised one, because the body would hide half of the far one.
    feet: [
      [62 + reach, -62],
      [30 + reach / 2, -10],
    ],
  });
  const therapist = adult({ pose: "kneel", flip: true, at: [150 + reach, 0], outfit: TUNIC });
  return [
    place(exerciseMat(252 + reach), [66 + reach / 2, 6]),
    place(gymBall(29), [-9, -29]),
    kid.draw({
      left: { to: shift(kid.leftShoulder, -44, 20), hand: "open" },
      right: { to: shift(kid.rightShoulder, 46, -10), hand: "open", behind: true },
    }),
    therapist.draw({
      worn: therapistBadge(therapist),
      left: { to: shift(kid.leftFoot, 37, -4), hand: "flat", angle: -50 },
    }),
    arrow([70 + reach, -12], [70 + reach, -42], COLOURS.green),
  ];
}

function liftingArm({ child, adult }: Stage): Art {
  const kid = child({ pose: "sit-side", face: "happy" });
  const therapist = adult({ pose: "kneel", flip: true, at: [130, 0], outfit: TUNIC });
  const elbow = shift(kid.rightShoulder, 29, 3);
  const hand = shift(elbow, 18, -22);
  return [
    place(exerciseMat(262), [70, 6]),
    place(gymBall(34), [172, -36]),
    kid.draw({
      right: { to: hand, elbow, hand: "grip", angle: 10, holds: place(dumbbell(), hand) },
    }),
    therapist.draw({
      worn: therapistBadge(therapist),
      left: { to: shift(elbow, 12, 9), hand: "flat", angle: -85 },
    }),
    arrow(shift(hand, 2, -20), shift(hand, 2, -58), COLOURS.green, 0, 6),
  ];
}

export const SESSION_SCENES: Drawings = {
  "occupational-therapy": ({ child, adult }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.6, gaze: [1, 0.3] });
    const therapist = adult({
      pose: "close-up",
      at: [122, 0],
      outfit: TUNIC,
      turn: -0.6,
      tilt: -6,
      gaze: [-1, 0.8],
    });
    const hand: Point = [56, -124];
    return [
      therapist.draw({ worn: therapistBadge(therapist) }),
      kid.draw({
        between: [
          place(tableTop(222), [59, kid.base]),
          fine(place(pegBoard(), [120, kid.base + 5], { scale: 1.2 })),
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
          elbow: [44, -95],
          holds: beadString(shift(hand, 8, -9), [68, kid.base + 4]),
        },
      }),
    ];
  },

  physiotherapy: (stage) => (stage.wheelchair ? liftingArm(stage) : liftingLeg(stage)),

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
