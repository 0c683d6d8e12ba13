import {
  blank,
  box,
  capsule,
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
  mirrored,
  patch,
  place,
  puff,
  shift,
  shine,
  solid,
  sparkle,
  times,
  tube,
  xy,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { scatter, seam, texture } from "./details";

const { red, yellow, green, leaf, blue, pink, purple, wood, steel, grey, china, charcoal } =
  COLOURS;

const feather = (angle: number, length: number, colour: string): Art =>
  place(
    [
      edged(
        solid(
          colour,
          `M0 0C-14-${length * 0.5} -11-${length * 0.9} 0-${length}C11-${length * 0.9} 14-${length * 0.5} 0 0Z`,
        ),
      ),
      seam(colour, `M0-6V-${length * 0.85}`),
      texture(colour, ...times(5, (index) => `M-6 ${-length * (0.5 + index * 0.09)}l6 5l6-5`)),
    ],
    [0, 0],
    { angle },
  );

const featherDuster = (): Art => [
  [-36, 36, -18, 18, 0].map((angle, index) =>
    feather(angle, 54 - Math.abs(angle) * 0.25, index === 2 || index === 3 ? purple : pink),
  ),
  inked(solid(blue, capsule([0, 0], [0, 46], 3, 4.4))),
  solid(yellow, "M-8-6H8L5 7H-5Z"),
];

const mowerWheel = (x: number, radius: number): Art => [
  solid(charcoal, circle(x, -radius, radius)),
  solid(china, circle(x, -radius, radius * 0.5)),
  fine(patch(grey, circle(x, -radius, 2))),
];

const STEP_COUNT = 5;

export const UPKEEP: Drawings = {
  duster: () => [
    mirrored(solid(darker(wood, 0.2), "M30 8H38V26Z")),
    solid(wood, box(-54, 0, 108, 9, 2)),
    texture(wood, "M-46 3h36m10 3h40"),
    solid(steel, puff(-38, -11, 11, 7, 7)),
    patch(
      grey,
      ...scatter(7, [-42, -32], 11, 10).map(([x, y], index) =>
        circle(x, y, 1.2 + (index % 2) * 0.7),
      ),
    ),
    place(featherDuster(), [18, -48], { angle: -146 }),
    sparkle(42, -14, 8),
  ],

  "lawn-mower": () => [
    solid(leaf, box(-58, -3, 126, 10, 4)),
    inked(solid(green, "M44 0L45-20L50-8L54-26L58-8L66-21L66 0Z")),
    tube(grey, 4, "M-14-26L-44-78"),
    tube(charcoal, 6, "M-43-77L-56-80"),
    greyed(solid(darker(grey, 0.2), "M-16-34L-44-38Q-50-38-50-32L-47-18Q-46-13-40-13H-16Z")),
    texture(grey, "M-44-31l24 3M-43-25l24 2M-42-19l22 1"),
    solid(charcoal, box(-3, -46, 28, 20, 5)),
    solid(steel, box(2, -51, 18, 7, 3)),
    blank(line(steel, 1.3, "M4-39h14M4-35h14")),
    solid(red, "M-22-10V-24Q-22-31-14-31H22Q38-30 43-16V-10Z"),
    shine(1.8, "M-14-27H20"),
    mowerWheel(-14, 12),
    mowerWheel(30, 10),
    fine(line(green, 2, "M46-34l3-5M56-36l4-3M38-42l1-5")),
  ],

  stairs: () => {
    const corner = (index: number): Point => [-50 + index * 20, -16 - index * 16];
    const outline = times(STEP_COUNT, (index) => `V${corner(index)[1]}h20`).join("");
    return [
      groundShadow(0, 112),
      tube(
        darker(wood, 0.2),
        3,
        ...times(STEP_COUNT, (index) => `M${xy(shift(corner(index), 10, 0))}v-30`),
      ),
      tube(darker(wood, 0.35), 5, "M-46-41L46-115"),
      solid(lighter(wood, 0.35), `M-50 0${outline}V0Z`),
      texture(wood, "M-44-6h40m10-1h36M-22-22h30m8-1h28M-2-38h44M18-54h26"),
      times(STEP_COUNT, (index) => solid(red, box(...shift(corner(index), -3, -1), 23, 5, 2))),
    ];
  },
};
