import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  oval,
  patch,
  place,
  rich,
  shine,
  solid,
  times,
  within,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { scatter, seam, texture } from "./details";
import { CRUST, GOLDEN } from "./foodProps";

const { red, orange, yellow, blue, pink, wood, white, steel, cream } = COLOURS;

const nugget = (at: Point, angle: number): Art =>
  place(
    [
      edged(
        solid(GOLDEN, "M-15-4Q-16-12-7-12Q0-9 7-12Q17-12 16-2Q17 9 7 10Q0 13-8 10Q-17 7-15-4Z"),
      ),
      patch(CRUST, ...scatter(6, [0, 0], 11, 7).map(([x, y]) => circle(x, y, 0.95))),
      rich(patch(cream, ...scatter(17, [1, -1], 13, 9).map(([x, y]) => circle(x, y, 0.5)))),
    ],
    at,
    { angle },
  );

const crisp = (at: Point, angle: number): Art =>
  place(
    [
      edged(
        solid(
          lighter(yellow, 0.25),
          "M-15 2C-16-9-4-12 3-9C10-12 17-5 15 2C12 11 3 8-2 10C-8 12-14 8-15 2Z",
        ),
      ),
      { ...line(darker(yellow, 0.2), 1.1, "M-8-4q3 4 1 9M-1-5q3 5 1 10M6-5q3 4 1 9"), thin: true },
    ],
    at,
    { angle },
  );

const crimp = (width: number, y: number, way: number): string =>
  times(
    8,
    (index) =>
      `L${way * (-width / 2 + ((index + 1) * width) / 8)} ${y + (index % 2 ? 0 : -4 * way)}`,
  ).join("");

export const SNACKS: Drawings = {
  "chicken-nuggets": () => [
    groundShadow(0, 104, 36),
    solid(white, oval(0, 2, 58, 38)),
    fine(line(steel, 0.9, oval(0, 2, 49, 30))),
    nugget([-8, -22], -12),
    nugget([-32, -6], -35),
    nugget([-4, -3], 15),
    nugget([-21, 16], 12),
    nugget([13, 18], -14),
    solid(white, "M15-17H51L47 1Q33 8 19 1Z"),
    solid(white, oval(33, -17, 18, 8)),
    patch(red, oval(33, -17, 14.5, 5.6)),
    shine(1.2, "M24-18q4-3 9-2"),
    nugget([38, -31], -62),
  ],

  crisps: () => [
    groundShadow(8, 104, 4),
    solid(darker(steel, 0.2), oval(0, -78, 30, 7)),
    crisp([-14, -84], -40),
    crisp([14, -86], 35),
    crisp([0, -92], -80),
    solid(
      red,
      `M-33-76${crimp(66, -76, 1)}Q29-66 33-54Q37-34 32-14L34 0${crimp(68, 0, -1)}L-32-14Q-37-34-33-54Q-29-66-33-76Z`,
    ),
    seam(red, "M-31-7H31M-30-69H30"),
    texture(red, "M-30-60l9 5M30-18l-9-4M-30-16l8-5"),
    inked(solid(blue, oval(0, -39, 25, 21))),
    blank(crisp([-5, -43], -20), crisp([6, -34], 15)).filter(({ kind }) => kind === "solid"),
    shine(2.2, "M-29-52Q-31-38-29-26"),
    crisp([42, -16], 55),
    crisp([46, -2], -8),
  ],

  "ice-lolly": () => {
    const ice =
      "M-23 18V-32Q-23-54 0-54Q4-54 7-53Q4-44 12-42Q13-33 23-34V18Q23 24 17 24H-17Q-23 24-23 18Z";
    return place(
      [
        solid(lighter(wood, 0.3), box(-6, 18, 12, 38, 6)),
        texture(wood, "M-2 28v20M2 32v16"),
        solid(orange, ice),
        fine(
          within(
            ice,
            patch(pink, "M-25-56H25V-22q-6 5-12 0t-13 0t-13 0t-12 0Z"),
            patch(yellow, "M-25 26V4q6 5 12 0t13 0t13 0t12 0V26Z"),
          ),
        ),
        line(darker(orange, 0.25), 3, "M-8-28V10M8-24V10"),
        shine(2.4, "M-17-12V-32q0-10 7-14"),
        solid(yellow, drop(17, 36, 3.6)),
      ],
      [0, 0],
      { angle: 16 },
    );
  },
};
