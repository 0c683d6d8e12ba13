import {
  bubble,
  COLOURS,
  fine,
  place,
  ripples,
  shift,
  tableTop,
  teddy,
  type Arm,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { bothArms } from "../feelings/gestures";
import { craftTable } from "../school/artProps";
import {
  brick,
  BRICK_MARKS,
  bubbleMix,
  bubbleWand,
  bucket,
  doughSnail,
  doughTub,
  rolledDough,
  rollingPin,
  roofBrick,
  sandcastle,
  sandTray,
  spade,
  toyPlane,
  toyTrain,
} from "./toys";

const { blue, green, yellow, purple, orange } = COLOURS;

export const TABLE_PLAY: Drawings = {
  "play-toys": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy", turn: 0.3, gaze: [0.9, -0.4], tilt: -5 });
    const raised = shift(kid.rightShoulder, 42, -30);
    return kid.draw({
      between: [
        place(tableTop(168), [12, kid.base + 6]),
        place(teddy(), [-46, kid.base + 13], { scale: 1.25 }),
        place(toyTrain(), [60, kid.base + 12], { scale: 1.05 }),
      ],
      left: { to: [-4, kid.base - 1], hand: "flat", angle: 120, elbow: [-22, kid.base - 14] },
      right: {
        to: raised,
        hand: "grip",
        angle: 20,
        holds: place(toyPlane(), shift(raised, 17, -19), { angle: -24, scale: 1.1 }),
      },
    });
  },

  "build-blocks": ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", turn: 0.6, gaze: [1, 0], tilt: -4 });
    const foot: Point = [68, kid.base + 10];
    const stack = (art: Art, dx: number, level: number): Art =>
      place(art, shift(foot, dx, level * -22));
    const { star: starred, dot, peak } = BRICK_MARKS;
    return kid.draw({
      between: [
        place(tableTop(164), [24, kid.base + 2]),
        stack(brick(blue, dot), -12, 0),
        stack(brick(green, peak), 12, 0),
        stack(brick(yellow, undefined, 40), 0, 1),
        stack(brick(purple, starred), 1, 2),
      ],
      left: {
        to: [-14, kid.base - 8],
        hand: "grip",
        angle: 100,
        elbow: shift(kid.leftShoulder, -15, 23),
        holds: place(brick(orange, starred), [1, kid.base + 6]),
      },
      right: {
        to: shift(foot, -13, -73),
        hand: "relaxed",
        angle: 50,
        holds: stack(roofBrick(), 2, 3),
      },
    });
  },

  "play-dough": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy" });
    const pin: Point = [0, kid.base + 10];
    return [
      kid.draw({
        between: [place(craftTable(), [0, kid.base]), place(rolledDough(), [0, kid.base + 18])],
        ...bothArms(kid, (shoulder, side) => ({
          to: shift(pin, side * 33, -3),
          elbow: shift(shoulder, side * 13, 21),
          hand: "grip",
          angle: side * 185,
          holds: side < 0 ? place(rollingPin(), pin) : [],
        })),
      }),
      place(doughTub(purple), [-61, kid.base + 42], { scale: 1.15 }),
      place(doughSnail(), [59, kid.base + 43], { scale: 1 }),
    ];
  },

  "sand-play": ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", turn: 0.4, gaze: [0.8, 0.6] });
    const grip = shift(kid.leftShoulder, 6, 14);
    return [
      kid.draw({
        between: place(sandTray(), [12, kid.base + 2]),
        left: {
          to: grip,
          elbow: shift(kid.leftShoulder, -14, 22),
          hand: "grip",
          angle: 60,
          holds: place(spade(), grip, { angle: 152, scale: 0.9 }),
        },
        right: { to: [34, kid.base - 22], hand: "flat", angle: 70 },
      }),
      place(sandcastle(), [56, kid.base + 5], { scale: 1.1 }),
      place(bucket(blue), [-49, kid.base + 6], { scale: 0.76 }),
    ];
  },

  "blow-bubbles": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "raised", mouth: "blow" },
      turn: 0.9,
      gaze: [1, -0.2],
    });
    const ring = shift(kid.mouth, 42, 2);
    const grip = shift(ring, 0, 24);
    const pot = shift(kid.tummy, 0, -8);
    const bubbles = [
      [30, -16, 14],
      [12, -42, 10],
      [32, 16, 9],
      [38, -48, 7],
    ] as const;
    return [
      kid.draw({
        left: {
          to: shift(pot, -8, 3),
          elbow: shift(kid.leftShoulder, -9, 25),
          hand: "grip",
          angle: 85,
          holds: place(bubbleMix(), pot),
        },
        right: {
          to: grip,
          elbow: shift(kid.rightShoulder, 14, 25),
          hand: "grip",
          angle: 40,
          holds: place(bubbleWand(), grip),
        },
      }),
      bubbles.map(([dx, dy, radius]) => [
        bubble(...shift(ring, dx, dy), radius),
        fine(ripples(shift(ring, dx, dy), 135, radius * 0.62, COLOURS.water, 1)),
      ]),
    ];
  },

  "play-together": ({ child, friend }) => {
    const kid = child({ pose: "close-up", face: "happy", turn: 0.7, gaze: [1, 0] });
    const pal = friend({ pose: "close-up", face: "excited", at: [120, 0], turn: -0.7 });
    const foot: Point = [60, kid.base + 12];
    const tower = [
      brick(blue, BRICK_MARKS.dot),
      brick(yellow),
      brick(purple, BRICK_MARKS.star),
      roofBrick(),
    ];
    const building = (side: number, height: number): Arm => ({
      to: shift(foot, side * 18, -height),
      hand: "flat",
      angle: side * -70,
    });
    return kid.draw({
      between: pal.draw({
        between: [
          place(tableTop(196), [60, kid.base + 4]),
          tower.map((piece, level) => place(piece, shift(foot, 0, level * -22))),
        ],
        left: building(1, 34),
      }),
      right: building(-1, 52),
    });
  },
};
