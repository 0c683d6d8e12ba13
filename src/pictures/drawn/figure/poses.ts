import type { Point } from "../paint/points";

/** Knee and ankle from the hip, for a leg 60 long, and the tilt of the shoe. */
export type Leg = { knee: Point; ankle: Point; shoe?: number };

export type Pose = {
  /** The left and right of the picture. A pose without legs ends at the waist or chest. */
  legs?: [Leg, Leg];
  /** The height of the hips where they rest on something. Otherwise the legs decide it. */
  seat?: number;
  /** How far the feet are off the floor. */
  lift?: number;
  /** Seen three-quarters on, facing right. */
  side?: boolean;
  lean?: number;
  /** Where idle hands go, from each shoulder, for an arm 52 long. */
  hands?: [Point, Point];
};

const SEAT = 50;
const pair = ({ knee, ankle, shoe = 0 }: Leg): [Leg, Leg] => [
  { knee: [-knee[0], knee[1]], ankle: [-ankle[0], ankle[1]], shoe: -shoe },
  { knee, ankle, shoe },
];
const LAP_FRONT: [Point, Point] = [
  [0, 49],
  [0, 49],
];
const LAP_SIDE: [Point, Point] = [
  [22, 38],
  [16, 36],
];

const poses = {
  "close-up": { seat: SEAT },
  bust: { seat: SEAT },
  bed: { seat: SEAT },
  water: { seat: SEAT },
  stand: { legs: pair({ knee: [11, 30], ankle: [12, 60] }) },
  "stand-side": {
    side: true,
    legs: [
      { knee: [-6, 30], ankle: [-9, 60] },
      { knee: [10, 30], ankle: [10, 60] },
    ],
  },
  walk: {
    side: true,
    lean: 3,
    legs: [
      { knee: [-11, 29], ankle: [-28, 51], shoe: 28 },
      { knee: [18, 27], ankle: [25, 56], shoe: -10 },
    ],
    hands: [
      [-20, 48],
      [26, 42],
    ],
  },
  run: {
    side: true,
    lean: 12,
    lift: 7,
    legs: [
      { knee: [-14, 27], ankle: [-43, 24], shoe: 85 },
      { knee: [31, 14], ankle: [30, 45], shoe: -5 },
    ],
    hands: [
      [-30, 26],
      [36, 4],
    ],
  },
  jump: {
    lift: 14,
    legs: pair({ knee: [21, 27], ankle: [36, 52], shoe: 12 }),
    hands: [
      [-42, -38],
      [42, -38],
    ],
  },
  sit: { seat: SEAT, legs: pair({ knee: [14, 11], ankle: [12, 42] }), hands: LAP_FRONT },
  "sit-side": {
    seat: SEAT,
    side: true,
    legs: [
      { knee: [28, 3], ankle: [27, 42] },
      { knee: [37, 1], ankle: [40, 41] },
    ],
    hands: LAP_SIDE,
  },
  floor: {
    seat: 20,
    legs: pair({ knee: [36, 3], ankle: [-9, 12], shoe: 0 }),
    hands: [
      [-7, 41],
      [7, 41],
    ],
  },
  "floor-side": {
    seat: 11,
    side: true,
    legs: [
      { knee: [27, 0], ankle: [52, 4], shoe: -65 },
      { knee: [30, -17], ankle: [52, 3] },
    ],
    hands: LAP_SIDE,
  },
  kneel: {
    seat: 28,
    side: true,
    legs: [
      { knee: [20, 19], ankle: [-16, 22], shoe: 150 },
      { knee: [31, 18], ankle: [-4, 22], shoe: 150 },
    ],
    hands: LAP_SIDE,
  },
  wheelchair: {
    seat: 56,
    side: true,
    legs: [
      { knee: [30, 2], ankle: [34, 35] },
      { knee: [38, -1], ankle: [45, 34] },
    ],
    hands: [
      [-1, 46],
      [16, 36],
    ],
  },
} satisfies Record<string, Pose>;

export type PoseName = keyof typeof poses;
export const POSES: Record<PoseName, Pose> = poses;
