import {
  box,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  patch,
  pictogramOnly,
  place,
  rich,
  shine,
  solid,
  times,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { tShirt } from "../scenes/dressing/props";
import { dial, feet, panel, steam, texture } from "./details";

const { red, orange, yellow, green, blue, navy, sky, purple, white, china, steel, grey, charcoal } =
  COLOURS;

/** Standing on the origin with its point to the left, 100 long. */
const iron = (): Art => [
  line(charcoal, 2.4, "M44-36C62-40 50-12 60-8"),
  solid(steel, "M-53-8H44V-3q0 3-3 3H-48Q-54-1-53-8Z"),
  tube(purple, 10, "M-20-34C-12-54-4-56 8-56H30Q38-56 39-46L40-28"),
  solid(purple, "M-51-8C-46-28-28-38-8-36H44V-8Z"),
  fine(
    patch(COLOURS.lilac, "M-51-8Q-49-15-45-20H44V-8Z"),
    patch(sky, "M-26-25Q-16-32-4-31H14V-25Z"),
  ),
  pictogramOnly(line(grey, 1.6, "M-45-19H44")),
  inked(solid(orange, box(-6, -66, 13, 6, 2.5), box(4, -42, 16, 6, 2))),
  fine(patch(red, circle(32, -28, 2.6))),
  texture(steel, ...times(9, (index) => `M${index * 9 - 38}-4h3`)),
  shine(2, "M-15-45Q-9-57 4-58H26"),
  place(steam(), [-42, -44], { scale: 0.8, angle: -14 }),
];

export const LAUNDRY: Drawings = {
  "washing-machine": () => [
    feet(30),
    edged(solid(darker(china, 0.08), box(-42, -100, 84, 97, 7))),
    fine(patch(navy, "M-42-79V-93q0-7 7-7H35q7 0 7 7V-79Z")),
    pictogramOnly(line(steel, 1.4, "M-41-79H41")),
    panel(sky, box(-35, -94, 24, 9, 2.5)),
    dial(4, -89.5, 6, steel),
    patch(green, circle(21, -89.5, 2.6)),
    patch(red, circle(31, -89.5, 2.6)),
    solid(grey, circle(0, -42, 32)),
    panel(lighter(sky, 0.3), circle(0, -42, 25)),
    fine(within(circle(0, -42, 25), patch(blue, "M-26-42q13-9 26 0t26 0V-14H-26Z"))),
    place(inked(tShirt(red)), [-4, -56], { scale: 0.58, angle: -16 }),
    fine(
      patch(
        white,
        circle(-16, -32, 3.2),
        circle(-9, -24, 2.2),
        circle(17, -36, 2.6),
        circle(9, -61, 2.2),
      ),
    ),
    inked(solid(charcoal, box(27, -50, 5, 16, 2.5))),
    rich(line(steel, 0.8, box(24, -14, 12, 7, 1.5))),
    shine(2.2, "M-20-49q3-10 12-14"),
  ],

  iron: () => [
    groundShadow(4, 76),
    tube(grey, 3.6, "M-20-40L32-2M28-40L-24-2"),
    solid(blue, "M-54-44Q-50-50-30-50H50q4 0 4 4v3q0 4-4 4H-30Q-50-39-54-44Z"),
    fine(solid(yellow, box(-26, -52, 56, 20, 3))),
    place(iron(), [2, -53], { scale: 0.78 }),
  ],
};
