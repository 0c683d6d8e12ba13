import {
  box,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  oval,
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
import { sandwich } from "../scenes/home/foodProps";
import { grid, scatter, seam } from "./details";
import { CRUST, GOLDEN } from "./foodProps";

const { red, orange, yellow, green, leaf, teal, blue, navy, sky, water, white } = COLOURS;

/** Centred on the origin, 56 square. */
function cracker(): Art {
  const side = (dx: number, dy: number): string => `a4.8 4.8 0 0 1 ${dx} ${dy}`.repeat(7);
  return [
    edged(solid("#F3CB80", `M-28-28${side(8, 0)}${side(0, 8)}${side(-8, 0)}${side(0, -8)}Z`)),
    grid(2, 2, (column, row) => glow(CRUST, 0.45, circle(column * 15 - 7.5, row * 15 - 7.5, 8))),
    patch(CRUST, ...grid(3, 3, (column, row) => circle(column * 15 - 15, row * 15 - 15, 2.1))),
    rich(patch(white, ...scatter(18, [0, 0], 25, 25).map(([x, y]) => box(x, y, 1.2, 1.2)))),
  ];
}

/** Lying up and down, centred on the origin, 54 long. */
const fishFinger = (): Art => [
  fine(patch(CRUST, box(-7, -25, 18, 55, 4))),
  solid("#F2A031", box(-9, -27, 18, 54, 4)),
  patch(darker(orange, 0.25), ...scatter(7, [0, 0], 6, 24).map(([x, y]) => circle(x, y, 1))),
  rich(
    patch(lighter(yellow, 0.3), ...scatter(46, [0, 0], 7.5, 26).map(([x, y]) => circle(x, y, 0.7))),
  ),
];

export const FOOD: Drawings = {
  lunchbox: () => [
    groundShadow(0, 100),
    tube(navy, 5, "M-15-76V-83q0-5 5-5H10q5 0 5 5V-76"),
    solid(blue, box(-46, -78, 92, 52, 10)),
    fine(patch(lighter(blue, 0.6), box(-40, -72, 80, 44, 6))),
    place(sandwich(), [-17, -46], { angle: -6 }),
    line(COLOURS.brown, 2.4, "M26-54q0-6 2-9"),
    solid(leaf, "M28-59q3-9 12-7q-2 9-12 7Z"),
    solid(red, "M26-54C44-64 48-28 26-27C4-28 8-64 26-54Z"),
    shine(2, "M16-47q1-4 5-5"),
    solid(blue, "M-48-31H48V-11Q48 0 37 0H-37Q-48 0-48-11Z"),
    solid(darker(blue, 0.18), box(-50, -33, 100, 7, 3.5)),
    inked(solid(yellow, box(-8, -32, 16, 15, 3.5))),
    shine(2, "M-42-21v9q0 5 5 6"),
  ],

  "water-bottle": () => {
    const body =
      "M-14-76H14Q23-72 23-60V-50Q19-42 23-34V-8Q23 0 15 0H-15Q-23 0-23-8V-34Q-19-42-23-50V-60Q-23-72-14-76Z";
    return [
      groundShadow(0, 56),
      tube(darker(orange, 0.12), 3.4, "M12-84C26-104 40-82 16-80"),
      solid(white, box(-5, -101, 10, 14, 3), box(-7.5, -94, 15, 6, 2)),
      edged(solid(lighter(sky, 0.45), body)),
      within(
        body,
        fine(patch(water, "M-25-58q12-6 25 0t25 0V2H-25Z")),
        pictogramOnly(line(water, 1.6, "M-25-58q12-6 25 0t25 0")),
        glow(navy, 0.6, oval(24, -24, 20, 54)),
        glow(white, 0.6, oval(-10, -36, 12, 40)),
      ),
      patch(white, drop(0, -25, 9.5)),
      fine(line(white, 2.4, "M-16-50q3 8 0 16V-10")),
      rich(line(white, 0.8, "M12-48h5M13-40h3M12-32h5M14-14h3")),
      inked(solid(orange, box(-17, -89, 34, 15, 4))),
      seam(orange, ...times(6, (index) => `M${index * 5 - 12.5}-85v7`)),
    ];
  },

  crackers: () => [
    place(cracker(), [-22, -22], { angle: -16 }),
    place(cracker(), [26, -10], { angle: 20 }),
    place(cracker(), [-6, 22], { angle: -6 }),
    fine(patch(GOLDEN, circle(36, 42, 2.6), circle(44, 35, 1.8), circle(44, 47, 1.5))),
  ],

  "fish-fingers": () => [
    solid(teal, oval(0, 6, 57, 46)),
    fine(patch(white, oval(0, 6, 49, 38.5))),
    [-28, -5, 18].map((x, index) =>
      place(fishFinger(), [x, index * 3], { angle: 12, scale: 0.98 }),
    ),
    fine(solid(red, "M35 6C44 0 48 12 44 20S30 24 33 16Z")),
    fine(solid(green, ...times(5, (index) => circle(index * 6.4 - 26, 35 + (index % 2) * 4, 3.2)))),
    place(
      [
        solid(blue, "M-20 0C-10-15 6-13 13-3L23-10Q20 0 23 10L13 3C6 13-10 15-20 0Z"),
        patch(white, circle(-11, -2, 2.2)),
        seam(blue, "M-5-7q4 7 0 14"),
      ],
      [30, -45],
      { angle: 12, scale: 1.1 },
    ),
  ],
};
