import {
  blank,
  box,
  capsule,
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
  mix,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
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
import { grid, panel, scatter, seam, steam } from "./details";

const {
  white,
  china,
  steel,
  red,
  blue,
  sky,
  water,
  yellow,
  orange,
  green,
  leaf,
  pink,
  navy,
  cream,
} = COLOURS;
const [CRUST, GOLDEN, OATS] = ["#B36A2E", "#EBAE55", "#F0D9A8"];

/** Centred on the origin, 22 wide. */
const strawberry = (): Art => [
  solid(red, "M0-9C14-13 14 4 0 13C-14 4-14-13 0-9Z"),
  patch(cream, ...scatter(7, [0, 1], 6.5, 7).map(([x, y]) => oval(x, y, 0.7, 1.1))),
  inked(solid(green, "M0-14L2-11L8-11L5-7L2-8L0-4L-2-8L-5-7L-8-11L-2-11Z")),
];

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
        glow(blue, 0.7, oval(20, -20, 20, 44)),
      ),
      patch(white, drop(0, -25, 9.5)),
      fine(line(white, 2.4, "M-16-50q3 8 0 16V-10")),
      rich(line(white, 0.8, "M12-48h5M13-40h3M12-32h5M14-14h3")),
      inked(solid(orange, box(-17, -89, 34, 15, 4))),
      seam(orange, ...times(6, (index) => `M${index * 5 - 12.5}-85v7`)),
    ];
  },

  yogurt: () => [
    groundShadow(0, 70),
    solid(lighter(steel, 0.4), "M-34-62C-52-76-44-100-24-99Q-6-98-2-84L-8-64Z"),
    seam(steel, "M-33-69C-43-79-38-93-25-93"),
    solid(white, "M-34-60H34L27-6Q26 0 19 0H-19Q-26 0-27-6Z"),
    fine(
      patch(lighter(pink, 0.2), "M-32-46Q0-38 32-46L28-12Q0-4-28-12Z"),
      patch(white, circle(0, -25, 14.5)),
    ),
    place(strawberry(), [0, -24.5], { scale: 0.95 }),
    solid(china, oval(0, -61, 38, 11)),
    panel(lighter(pink, 0.55), oval(0, -61, 31, 7)),
    solid(blue, "M6-60Q5-68 14-72L32-99a4.6 4.6 0 0 1 7.6 5L20-69Q22-63 19-59Z"),
    fine(
      patch(lighter(pink, 0.55), "M2-61q5-3 10-1t11 0v5H2Z"),
      line(white, 1.6, "M-21-61q9-4 18-1"),
    ),
    shine(2, "M-27-40L-24-16"),
  ],

  toast: () => {
    const slice = "M-34-14C-52-24-44-46 0-46S52-24 34-14V36Q34 42 28 42H-28Q-34 42-34 36Z";
    return place(
      [
        fine(place(solid(darker(CRUST, 0.2), slice), [6, 4])),
        inked(solid(CRUST, slice)),
        pictogramOnly(blank(place(patch(white, slice), [0, -1], { scale: 0.86 }))),
        fine(place(patch(GOLDEN, slice), [0, -1], { scale: 0.86 })),
        pictogramOnly(line(CRUST, 2.4, "M-26-22l12-11M-20-12L2-33M2 30L21 11M16 31l6-6")),
        glow(CRUST, 0.85, oval(0, 0, 31, 38)),
        fine(
          line(
            mix(GOLDEN, CRUST, 0.55),
            3.4,
            "M-26-22l12-11M-20-10L4-33M-20 30l8-8M2 30L21 11M16 31l6-6M15-22l8-8",
          ),
        ),
        rich(patch(CRUST, ...scatter(60, [0, -2], 27, 35).map(([x, y]) => oval(x, y, 0.9, 0.6)))),
        fine(patch(yellow, "M-17 0C-18-12-4-14 4-12S20-6 18 4S10 12 6 17S-8 16-11 12S-17 8-17 0Z")),
        place(solid("#FFEE9C", box(-10, -9, 20, 17, 3)), [0, 0], { angle: 18 }),
        shine(1.4, "M-5-7l8 2.6"),
      ],
      [0, 0],
      { angle: -6 },
    );
  },

  porridge: () => [
    groundShadow(0, 70),
    place(steam(), [-10, -72]),
    solid(lighter(blue, 0.55), oval(0, -46, 49, 16)),
    solid(steel, capsule([22, -50], [45, -84], 2.6, 4.4)),
    edged(solid(OATS, puff(0, -47, 41, 13, 13))),
    patch(
      darker(OATS, 0.25),
      ...scatter(18, [0, -47], 38, 11).map(([x, y]) => oval(x, y, 2.2, 1.1)),
    ),
    rich(patch(white, ...scatter(41, [1, -48], 37, 11).map(([x, y]) => oval(x, y, 1.5, 0.7)))),
    fine(
      line("#E8A020", 2.4, "M-26-46q6-9 10-3t9-3"),
      edged(solid(navy, circle(4, -52, 4.2), circle(12, -48, 4.2), circle(3, -44, 4.2))),
    ),
    solid(blue, "M-49-46C-44-26 44-26 49-46C50-22 36-9 20-5V0H-20V-5C-36-9-50-22-49-46Z"),
    fine(line(white, 2.4, "M-42-27C-26-14 26-14 42-27")),
    shine(2, "M-28-14q5 4 12 5"),
  ],

  crackers: () => [
    place(cracker(), [-22, -22], { angle: -16 }),
    place(cracker(), [26, -10], { angle: 20 }),
    place(cracker(), [-6, 22], { angle: -6 }),
    fine(patch(GOLDEN, circle(36, 42, 2.6), circle(44, 35, 1.8), circle(44, 47, 1.5))),
  ],

  "fish-fingers": () => [
    solid(white, oval(0, 6, 56, 45)),
    fine(line(lighter(steel, 0.3), 1.2, oval(0, 6, 47, 37))),
    [-28, -5, 18].map((x, index) =>
      place(fishFinger(), [x, index * 3], { angle: 12, scale: 0.98 }),
    ),
    solid(red, puff(39, 14, 6, 8, 6)),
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
