import {
  arrow,
  box,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  looseHand,
  mirrored,
  oval,
  patch,
  place,
  shine,
  solid,
  times,
  tube,
  type Art,
  type Drawings,
} from "../kit";
import { folds, panel, texture } from "./details";

const { red, orange, yellow, green, leaf, blue, navy, purple, pink, wood, white, steel } = COLOURS;

/** Centred on the origin. */
const fallenLeaf = (colour: string): Art => [
  solid(colour, "M0-13C11-6 10 6 0 11C-10 6-11-6 0-13Z"),
  line(darker(colour, 0.4), 1.2, "M0-6V15"),
];

/** These two stand on the origin. */
const tin = (colour: string): Art => [
  solid(steel, box(-8, -22, 16, 22, 2)),
  patch(colour, box(-8, -17, 16, 12)),
];
const carton = (colour: string): Art => [
  solid(colour, box(-10, -27, 20, 27, 1.5)),
  panel(white, circle(0, -14, 5)),
];

const peg = (x: number, y: number): Art => inked(solid(yellow, box(x - 2, y - 6, 4, 13, 1.5)));

export const AROUND_THE_HOUSE: Drawings = {
  "step-stool": () => [
    groundShadow(0, 124, 4),
    solid(darker(blue, 0.2), "M8 10V-28L24-42V-72L50-88V-12Z"),
    solid(blue, box(-36, -72, 60, 30)),
    greyed(solid(yellow, "M-36-72L-10-88H50L24-72Z")),
    patch(darker(blue, 0.55), box(-17, -63, 24, 7, 3.5)),
    solid(blue, "M-54-28H8V10H-4Q-4-8-23-8T-42 10H-54Z"),
    greyed(solid(yellow, "M-54-28L-36-42H24L8-28Z")),
    fine(line(darker(yellow, 0.25), 1.4, "M-40-33H4M-33-38H11M-22-77H22M-14-82H30")),
    arrow([-58, -44], [-44, -84], green, 12),
  ],

  dummy: () =>
    place(
      [
        solid(lighter(orange, 0.5), "M-7-8C-7-22-17-26-17-40C-17-62 17-62 17-40C17-26 7-22 7-8Z"),
        shine(2.4, "M-10-40q0-9 7-11"),
        tube(yellow, 7, circle(0, 32, 19)),
        solid(lighter(blue, 0.4), box(-13, 0, 26, 20, 8)),
        greyed(solid(blue, "M-40-2C-40-16 40-16 40-2C40 12-40 12-40-2Z")),
        mirrored(patch(darker(blue, 0.5), oval(26, -2, 4, 2.6))),
      ],
      [0, 0],
      { angle: 40 },
    ),

  rake: () => [
    groundShadow(6, 116),
    place(
      [
        tube(wood, 5.4, "M0-36V-116"),
        texture(wood, "M0-50V-104"),
        line(green, 3, ...times(7, (tine) => `M0-40L${tine * 9 - 27}-4v5`), "M-16-18Q0-14 16-18"),
        inked(solid(darker(green, 0.2), box(-4.5, -48, 9, 14, 2))),
      ],
      [-8, -10],
      { angle: -24 },
    ),
    [orange, red, yellow, red, orange, yellow].map((colour, index) =>
      place(
        fallenLeaf(colour),
        [20 + (index % 3) * 15 + (index > 2 ? 0 : 6), index > 2 ? -10 : -26],
        {
          angle: index * 67,
        },
      ),
    ),
    place(fallenLeaf(red), [40, -70], { angle: 40 }),
  ],

  shelves: ({ look }) => [
    groundShadow(0, 116),
    solid(wood, box(-54, -114, 108, 114, 3)),
    texture(wood, "M-44-111h36M8-75h38M-40-3h50"),
    times(3, (row) => panel(lighter(wood, 0.6), box(-48, -108 + row * 36, 96, 31))),
    [-35, -12].map((x) => place(carton(orange), [x, -77])),
    [13, 35].map((x) => place(carton(purple), [x, -77])),
    [-36, -17, 2].map((x) => place(tin(red), [x, -41])),
    [-35, -12].map((x) => place(carton(blue), [x, -5])),
    [15, 35].map((x) => place(tin(green), [x, -5])),
    place(tin(red), [26, -43], { angle: 8 }),
    place(looseHand(look, "grip"), [46, -52], { angle: -85, scale: 1.4 }),
  ],

  "washing-line": () => [
    fine(solid(leaf, box(-66, -8, 132, 14, 7))),
    mirrored(tube(wood, 5, "M60-2V-96")),
    line(COLOURS.grey, 1.8, "M-60-90Q0-76 60-90"),
    solid(red, "M-44-86H-18L-8-74L-15-67L-19-71V-42H-43V-71L-47-67L-54-74Z"),
    folds(red, "M-36-74v26M-26-70v22"),
    greyed(solid(navy, "M-4-83H24L27-26H14L10-62L6-26H-7Z")),
    edged(solid(pink, "M38-86H50V-62Q50-58 46-56L36-52Q29-53 31-59L38-64Z")),
    [peg(-41, -86), peg(-21, -84), peg(0, -83), peg(20, -84), peg(44, -87)],
  ],
};
