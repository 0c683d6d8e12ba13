import {
  box,
  COLOURS,
  darker,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  patch,
  place,
  shine,
  solid,
  sparkle,
  through,
  times,
  warp,
  within,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { panel, seam, texture } from "./details";

const { red, green, blue, sky, pink, white, cream, steel, grey } = COLOURS;

const LIP = "#E8707A";

/** Centred on the origin, 52 wide, in their own colour so that balm is not lipstick. */
const lips = (): Art => [
  solid(LIP, "M-26 0Q-12-15-4-12L0-10L4-12Q12-15 26 0Q14 15 0 15T-26 0Z"),
  line(darker(LIP, 0.45), 1.6, "M-24 0Q-10 0 0 2Q10 0 24 0"),
  shine(1.8, "M-8 9q7 2 14 0"),
];

/** A row of teeth with a bracket on each and a wire through them, all curved into a smile. */
function bracedTeeth(top: number, height: number): Art {
  const middle = top + height / 2;
  const centres = times(6, (index) => -37.5 + index * 15);
  const row = [
    centres.map((x) => solid(white, box(x - 7.5, top, 15, height, 4))),
    line(grey, 1.8, through(...[-46, ...centres, 46].map((x): Point => [x, middle]))),
    centres.map((x) => [
      patch(blue, box(x - 3.8, middle - 3.8, 7.6, 7.6, 1.8)),
      fine(patch(steel, box(x - 1.7, middle - 1.7, 3.4, 3.4, 0.8))),
    ]),
  ];
  return warp(row, ([x, y]) => [x, y - (x * x) / 260]);
}

export const MOUTH_CARE: Drawings = {
  "lip-balm": () => [
    groundShadow(-20, 44),
    solid(lighter(cream, 0.2), "M-31-62V-76Q-31-82-20-82T-9-76V-62Z"),
    solid(white, box(-33, -68, 26, 12, 2)),
    solid(green, box(-35, -58, 30, 48, 2)),
    panel(white, box(-35, -48, 30, 28)),
    inked(place(lips(), [-20, -35], { scale: 0.42 })),
    solid(white, box(-35, -11, 30, 11, 2.5)),
    seam(steel, ...times(7, (index) => `M${-32 + index * 4} -9v7`)),
    shine(1.8, "M-31-55v5M-27-76v5"),
    place(lips(), [32, -44], { scale: 1.15 }),
  ],

  braces: () => {
    const opening = "M-48-20Q-24-18 0-19Q24-18 48-20C44 10 24 24 0 24S-44 10-48-20Z";
    return [
      solid(LIP, "M-57-24Q-26-36-8-31L0-29L8-31Q26-36 57-24C54 16 30 35 0 35S-54 16-57-24Z"),
      patch(darker(red, 0.7), opening),
      within(opening, bracedTeeth(3, 20), bracedTeeth(-20, 22)),
      line(darker(LIP, 0.4), 1.2, opening),
      shine(2.2, "M-14 29q14 3 28 0"),
      fine(sparkle(54, 24, 9), sparkle(-52, 22, 6)),
    ];
  },

  retainer: () => {
    const tooth =
      "M-11-8C-11-17-3-15 0-13C3-15 11-17 11-8C11 0 9 12 5 12C2 12 3 3 0 3S-2 12-5 12C-9 12-11 0-11-8Z";
    const plate =
      "M-27-4Q0 14 27-4Q31 2 26 7Q29 14 22 18Q22 26 13 26Q9 33 0 30Q-9 33-13 26Q-22 26-22 18Q-29 14-26 7Q-31 2-27-4Z";
    return [
      solid(darker(blue, 0.14), "M-46-16V-26C-46-66 46-66 46-26V-16Z"),
      fine(patch(lighter(blue, 0.35), "M-40-20V-26C-40-58 40-58 40-26V-20Z")),
      place(solid(white, tooth), [0, -33], { scale: 0.85 }),
      solid(blue, "M-48-18H48V10C48 66-48 66-48 10Z"),
      fine(patch(lighter(sky, 0.5), "M-42-13H42V10C42 58-42 58-42 10Z")),
      mirrored(
        line(
          grey,
          2.2,
          "M24-2Q37-6 36 3Q35 9 26 8M0 40Q14 40 22 33L18 28Q22 20 27 25L30 26Q35 18 24 15",
        ),
      ),
      greyed(solid(pink, plate)),
      texture(pink, "M0 8V26M-12 14q6 6 12 4q6 2 12-4"),
      shine(1.6, "M-19 7q1 7 6 12"),
    ];
  },
};
