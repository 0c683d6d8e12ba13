import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  greyed,
  inked,
  lighter,
  line,
  patch,
  place,
  puff,
  rich,
  solid,
  tube,
  type Art,
  type Point,
} from "../../kit";

const { red, yellow, green, leaf, blue, purple, orange, brown, wood, water, steel, charcoal } =
  COLOURS;

/** Standing on the origin, with a trunk 44 wide that a child can hide behind. */
export const broadTree = (height: number): Art => [
  greyed(solid(brown, `M-30 0Q-21-8-21-30V${-height}H21V-30Q21-8 30 0Z`)),
  fine(line(darker(brown, 0.3), 1.6, "M-9-20v-34M8-48v-40M-6-84v-36")),
  solid(green, puff(0, -height - 18, 62, 27, 11)),
  fine(
    line(
      leaf,
      2.4,
      `M-36 ${-height - 18}q6 7 13 1M4 ${-height - 30}q6 7 13 1M18 ${-height - 8}q6 7 13 1`,
    ),
  ),
];

/** Centred on the origin, about 170 wide. */
export const puddle = (): Art => [
  greyed(
    solid(
      water,
      "M-84 2C-90-10-56-13-36-12C-10-18 40-16 56-10C92-10 94 8 62 11C50 21 0 20-20 16C-50 19-80 14-84 2Z",
    ),
  ),
  blank(line(lighter(water, 0.6), 2.2, "M-62 3q10 6 24 6M30 11q16 0 26-7")),
];

/** Water thrown up to the right of the origin. */
export const splash = (): Art => [
  greyed(solid(water, "M-8 4Q2-10 2-26Q10-20 10-10Q18-22 30-24Q28-12 20-6Q28-8 36-4Q24 6 8 6Z")),
  [
    place(solid(water, drop(0, 0, 4.6)), [12, -44], { angle: 200 }),
    place(solid(water, drop(0, 0, 4.6)), [38, -38], { angle: 225 }),
  ],
];

/** With the ankle on the origin and the toe to the right. */
export const wellington = (): Art => [
  inked(solid(red, "M-9-22H9L8-3Q18-1 18 6V9H-9Z")),
  fine(solid(darker(red, 0.3), box(-9.5, 6.5, 28, 3.4, 1.5), box(-10, -24, 20, 4, 2))),
];

const HOLD_COLOURS = [red, blue, green, purple, orange];

export const climbingHold = (at: Point, index: number): Art =>
  place(
    [
      inked(
        solid(
          HOLD_COLOURS[index % HOLD_COLOURS.length]!,
          "M-9 2Q-10-5-2-5Q1-8 6-5Q11-3 9 3Q0 9-9 2Z",
        ),
      ),
      fine(patch(charcoal, circle(0, 0, 1.1))),
    ],
    at,
    { angle: (index % 3) * 24 - 24, scale: 1.15 },
  );

/** Standing on a crash mat on the origin, 190 wide. */
export const climbingWall = (height: number): Art => [
  solid(
    lighter(steel, 0.4),
    `M-92 0L-98 ${-height * 0.55}L-88 ${-height}H90L98 ${-height * 0.62}L92 0Z`,
  ),
  rich(line(steel, 0.8, `M-98 ${-height * 0.55}L98 ${-height * 0.62}M0 0V${-height}`)),
  solid(blue, box(-104, -4, 208, 16, 5)),
];

/** A hoop that hangs by its strap from the bar at `top`, with its lowest point at `grip`. */
export const gymRing = ([x, y]: Point, top: number): Art => [
  tube(yellow, 4, `M${x} ${top}V${y - 28}`),
  tube(wood, 5, circle(x, y - 14, 14)),
];

/** Held at the origin, with its tip 64 above. */
export const feather = (): Art => [
  edged(
    solid(
      COLOURS.pink,
      "M0-14C-12-20-14-30-12-38L-6-34L-11-44Q-8-58 2-64Q12-54 12-42L6-37L12-35C12-26 8-18 0-14Z",
    ),
  ),
  line(darker(COLOURS.pink, 0.35), 1.8, "M0 6V-52"),
];
