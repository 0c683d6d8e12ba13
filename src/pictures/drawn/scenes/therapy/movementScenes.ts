import {
  arrow,
  box,
  COLOURS,
  darker,
  groundShadow,
  inked,
  line,
  mirrored,
  place,
  rich,
  ripples,
  shift,
  solid,
  times,
  warp,
  type Art,
  type Drawings,
  type Figure,
} from "../../kit";
import { exerciseMat } from "../calm/comfortProps";
import { bothArms } from "../feelings/gestures";
import { floorStrip } from "../floor";
import { gymBall } from "./sessionProps";

const { wood, blue, orange, steel, cream } = COLOURS;

const BRICK = "#D9765A";
const COURSE = 22;

/** Standing on the origin and running to the right of it. */
function brickWall(courses: number): Art {
  const joints = times(courses, (row) => {
    const y = -row * COURSE;
    return `${row ? `M0 ${y}h60` : ""}${row % 2 ? `M15 ${y}v${-COURSE}M45 ${y}v${-COURSE}` : `M30 ${y}v${-COURSE}`}`;
  });
  return [
    solid(BRICK, box(0, -courses * COURSE, 60, courses * COURSE, 2)),
    line(cream, 1.8, ...joints),
  ];
}

/** Standing on the origin, with its top at `-height`. */
const beam = (height: number): Art => [
  mirrored(inked(solid(blue, `M62 ${6 - height}H74L84 0H74L68 ${-height / 2}L62 0H52Z`))),
  solid(wood, box(-104, -height, 208, 13, 4)),
  rich(line(darker(wood, 0.3), 0.7, `M-92 ${4 - height}h60m20 4h80`)),
];

const armsOut = (kid: Figure) =>
  bothArms(kid, (shoulder, side) => ({
    to: shift(shoulder, side * 53, side * 7 - 4),
    hand: "open",
    angle: side * 85,
  }));

export const MOVEMENT_SCENES: Drawings = {
  "wall-push": ({ child, wheelchair }) => {
    const face = { eyes: "open", brows: "level", mouth: "teeth" } as const;
    const kid = child({
      pose: "walk",
      face,
      lean: 22,
      tilt: -20,
      feet: [
        [-42, -10],
        [10, -8],
      ],
    });
    const wall = wheelchair ? 75 : kid.rightShoulder[0] + 40;
    return [
      floorStrip(steel, -66, wall + 70),
      place(brickWall(9), [wall, 0]),
      kid.draw({
        right: { to: [wall - 5, kid.rightShoulder[1] - 6], hand: "flat", angle: 10, behind: true },
        left: { to: [wall - 17, kid.leftShoulder[1] + 12], hand: "flat", angle: 40 },
      }),
      arrow([wall - 48, kid.crown[1] - 18], [wall - 5, kid.crown[1] - 18], COLOURS.green, 0, 7),
    ];
  },

  // A wheelchair user balances sitting on the beam, as they do in therapy.
  "balance-beam": ({ child, wheelchair }) => {
    const height = wheelchair ? 58 : 44;
    const kid = wheelchair
      ? child({
          pose: "sit-side",
          at: [-8, -17],
          turn: 0.3,
          lean: 4,
          ownSeat: true,
          transferred: true,
        })
      : child({
          pose: "walk",
          at: [0, -height],
          turn: 0.5,
          lean: 5,
          gaze: [0.6, 0.8],
          ownSeat: true,
        });
    const arms = armsOut(kid);
    return [
      place(exerciseMat(226), [0, 6]),
      beam(height),
      kid.draw(arms),
      ripples(arms.left.to, -80, 21, orange),
      ripples(arms.right.to, 100, 21, orange),
    ];
  },

  "therapy-ball": ({ child, wheelchair }) => {
    if (wheelchair) {
      const kid = child({ pose: "sit-side", face: "happy", lean: 14, gaze: [1, 0.5] });
      return [
        groundShadow(116, 80),
        place(gymBall(52), [116, -52]),
        kid.draw({ right: { to: [78, -96], hand: "flat", angle: 70 } }),
        arrow([92, -122], [148, -118], orange, 16),
      ];
    }
    const kid = child({
      pose: "sit-side",
      face: "excited",
      turn: 0.4,
      at: [0, -21],
      ownSeat: true,
    });
    return [
      groundShadow(0, 96),
      warp(place(gymBall(38), [-12, -38]), ([x, y]) => [x * 1.1, y * 0.88]),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({ to: shift(shoulder, side * 46, -12), hand: "open" })),
      ),
      arrow([-74, -52], [-74, -90], orange),
      arrow([-74, -52], [-74, -16], orange),
    ];
  },
};
