import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  puff,
  ripples,
  shine,
  skinShape,
  solid,
  through,
  times,
  towards,
  tube,
  xy,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { seam, texture } from "./details";

const { white, china, steel, grey, charcoal, red, yellow, green, blue, navy, orange, sky, water } =
  COLOURS;

const bearingRing = ([x, y]: Point, colour: string): Art => [
  inked(solid(colour, circle(x, y, 12.5))),
  solid(steel, circle(x, y, 8)),
  fine(patch(china, circle(x, y, 4.6))),
  shine(1.2, `M${x - 10} ${y - 2}q1-6 7-8`),
];

export const AIDS: Drawings = {
  "fidget-toy": () => {
    const edge = times(3, (index) => {
      const at = (turn: number, radius: number): string =>
        xy(towards([0, 0], index * 120 + turn, radius));
      return `A19 19 0 1 1 ${at(33, 27)}A15 15 0 0 0 ${at(87, 27)}`;
    });
    return [
      solid(blue, `M${xy(towards([0, 0], -33, 27))}${edge.join("")}Z`),
      [red, yellow, green].map((colour, index) =>
        bearingRing(towards([0, 0], index * 120, 34.5), colour),
      ),
      solid(navy, circle(0, 0, 12)),
      fine(patch(lighter(navy, 0.3), circle(0, 0, 7.5))),
      times(3, (index) => ripples([0, 0], index * 120 + 60, 42, steel)),
    ];
  },

  "visual-timer": () => [
    groundShadow(0, 92, 50),
    mirrored(solid(charcoal, box(20, 42, 16, 8, 3))),
    inked(solid(red, box(-12, -53, 24, 10, 3.5))),
    solid(blue, box(-46, -46, 92, 92, 17)),
    solid(white, circle(0, 0, 39)),
    patch(red, `M0 0V-30A30 30 0 0 0 ${xy(towards([0, 0], -135, 30))}Z`),
    line(
      charcoal,
      1.8,
      ...times(12, (index) =>
        through(towards([0, 0], index * 30, 33), towards([0, 0], index * 30, 36.5)),
      ),
    ),
    texture(
      grey,
      ...times(60, (index) =>
        through(towards([0, 0], index * 6, 34.5), towards([0, 0], index * 6, 37)),
      ),
    ),
    line(charcoal, 3, through([0, 0], towards([0, 0], -135, 28))),
    solid(charcoal, circle(0, 0, 6)),
    blank(patch(white, circle(0, 0, 2))),
    shine(2.2, "M-41-26q1-13 14-15"),
  ],

  inhaler: () => [
    place(
      [
        solid(steel, box(-12, -72, 24, 34, 5)),
        fine(patch(green, box(-12, -62, 24, 8))),
        shine(1.8, "M-7-67V-48"),
      ],
      [-22, 22],
      { angle: -10 },
    ),
    solid(darker(blue, 0.22), box(0, 18, 25, 24, 5)),
    solid(blue, "M-44-19L-14-25Q-12-25-11-22L-5 11Q-4 15 0 15H9V45H-22Q-33 45-35 34Z"),
    patch(darker(blue, 0.6), oval(22, 30, 2, 8)),
    fine(
      place(patch(white, box(-8, -13, 16, 24, 3)), [-24, 2], { angle: -10 }),
      place(patch(blue, box(-1.8, -6, 3.6, 12), box(-6, -1.8, 12, 3.6)), [-24, 1], { angle: -10 }),
    ),
    texture(blue, "M-24 36h16M-23 39h15"),
    shine(2, "M-39-13L-32 30"),
    solid(lighter(sky, 0.3), puff(52, 27, 10, 15, 7)),
    line(water, 2, "M29 23l7-4M30 30h6M29 37l7 3"),
  ],

  "hearing-aid": ({ look }) => [
    edged(
      skinShape(look, "M-26-16C-28-52 26-56 28-16C29 6 14 14 9 28C3 46-22 44-23 26Q-31 6-26-16Z"),
    ),
    line(
      look.style === "pictogram" ? charcoal : darker(look.skin, 0.3),
      2.6,
      "M-17-18C-15-41 18-42 19-16Q19-4 11 6M-8-16C4-26 15-10 5 2M-20 2q9 6 5 16q8 7 15-4",
    ),
    tube(china, 3.4, "M12-48C-12-60-34-40-22-16Q-16-6-9 3"),
    inked(solid(blue, oval(-7, 6, 8.5, 9.5))),
    inked(solid(blue, "M10-54C36-56 50-28 46 2C45 18 26 18 28 2C32-20 26-38 10-43Q6-48 10-54Z")),
    blank(patch(white, capsule([38, -20], [39, -11], 2.4), circle(29, -40, 1.6))),
    seam(blue, "M29 1q8 4 16 1"),
    shine(1.8, "M16-50q10 1 16 7M-11 3q1-3 4-3"),
    ripples([-14, 2], -90, 27, orange, 3),
  ],
};
