import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  fine,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  shift,
  solid,
  xy,
  type Art,
  type Figure,
  type Outfit,
  type Point,
} from "../../kit";

const { yellow, green, blue, navy, sky, wood, white, china, steel, grey, charcoal } = COLOURS;

export const WHITE_COAT: Outfit = { cut: "coat", top: china, trousers: navy, shoes: charcoal };

/** Centred on the origin, 44 tall. */
export const tooth = (): Art => [
  solid(
    white,
    "M0-17C10-25 23-21 22-6C21 4 17 7 16 14C14 26 7 25 5 14Q0 2-5 14C-7 25-14 26-16 14C-17 7-21 4-22-6C-23-21-10-25 0-17Z",
  ),
  fine(line(steel, 1.4, "M0-17q4 3 8 2")),
];

/** For `onHead`. */
export const faceMask = (): Art => [
  fine(line(white, 1.6, "M-22 14L-29 6M15 14L29 6M13 26L24 21")),
  solid(sky, "M-23 13Q-4 8 16 13V25Q-4 38-21 25Z"),
  fine(line(darker(sky, 0.2), 1, "M-16 18H10M-14 24H8")),
];

/** Held at the origin, with its glass 38 above on a neck that bends towards -x. */
export const dentalMirror = (): Art => [
  line(grey, 2.6, "M0 0V-27L-6-35"),
  line(grey, 4.4, "M0 16V-16"),
  place(
    [
      solid(grey, oval(0, 0, 5.6, 8)),
      fine(patch(lighter(sky, 0.3), oval(0, 0, 3.8, 6.2))),
      { ...line(white, 1.2, "M-1.6 2.4L1.6-2.4"), thin: true },
    ],
    [-9, -39],
    { angle: -40 },
  ),
];

/** Hanging from the neck, which is the origin. */
export const bib = (): Art => [
  solid(white, "M-9 0Q0 12 9 0L18 4L21 33Q0 38-21 33L-18 4Z"),
  fine(line(sky, 2, "M-17 28Q0 32 17 28")),
];

/** Runs from round the neck to a chest piece at `end`. */
export function stethoscope({ neck }: Figure, end: Point): Art {
  const join = shift(neck, 0, 30);
  return [
    line(
      charcoal,
      3,
      `M${xy(shift(neck, -11, 1))}c-6 38 28 38 22 0`,
      `M${xy(join)}C${xy(shift(join, 0, 46))} ${xy(shift(end, 4, 34))} ${xy(end)}`,
    ),
    inked(solid(charcoal, circle(...end, 9))),
    blank(patch(china, circle(...end, 5.4))),
  ];
}

/** Centred on the origin, 44 across. */
export const healthSign = (): Art => [
  inked(solid(green, circle(0, 0, 22))),
  blank(patch(white, box(-4.6, -14, 9.2, 28, 1.6), box(-14, -4.6, 28, 9.2, 1.6))),
];

const optotype = (at: Point, scale: number, angle: number): Art =>
  place(patch(charcoal, "M-10-10H10V-6H-5V-2H8V2H-5V6H10V10H-10Z"), at, { scale, angle });

/** Centred on the origin, 70 by 120, with an eye above rows that shrink. */
export const eyeChart = (): Art => [
  solid(white, box(-35, -60, 70, 120, 5)),
  line(charcoal, 2.6, "M-23-38Q0-62 23-38Q0-16-23-38Z"),
  patch(blue, circle(0, -38.5, 8.4)),
  fine(patch(charcoal, circle(0, -38.5, 4.2))),
  blank(patch(white, circle(2.6, -41, 2))),
  optotype([0, -5], 1.3, 0),
  [180, 90].map((angle, index) => optotype([index * 28 - 14, 25], 0.85, angle)),
  [270, 0, 180].map((angle, index) => optotype([index * 19 - 19, 47], 0.55, angle)),
];

/** The back and arms of a chair behind a close-up, with its lower edge on the origin. */
export const armchair = (colour: string, height: number): Art => [
  solid(colour, `M-40 0V${22 - height}q0-22 22-22h36q22 0 22 22V0Z`),
  mirrored(solid(darker(colour, 0.14), "M34 0V-20a9 9 0 0 1 18 0V0Z")),
];

/** A happy face and a sad one, side by side about the origin. */
export const twoFeelings = (): Art =>
  [-1, 1].map((side) =>
    place(
      [
        solid(side < 0 ? yellow : sky, circle(0, 0, 13)),
        patch(charcoal, circle(-4.4, -3.6, 1.8), circle(4.4, -3.6, 1.8)),
        line(charcoal, 1.8, side < 0 ? "M-6 3q6 7 12 0" : "M-5 7q5-6 10 0"),
      ],
      [side * 16, 0],
    ),
  );

/** Centred on the origin. */
export const clipboard = (): Art => [
  solid(wood, box(-16, -21, 32, 42, 3)),
  fine(patch(white, box(-12.5, -16, 25, 33, 1))),
  line(grey, 1.6, "M-8-7H8M-8 0H8"),
  patch(charcoal, box(-7, -23, 14, 7, 2)),
];
