import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  greyed,
  inked,
  lighter,
  line,
  oval,
  patch,
  pictogramOnly,
  puff,
  rich,
  shine,
  solid,
  tube,
  within,
  type Art,
} from "../../kit";

const { white, steel, red, green, leaf, yellow, cream, wood, brown, blue, sky, water } = COLOURS;
const CRUST = darker(wood, 0.22);

/** Held at the origin, with its tines 38 above. */
export const fork = (): Art => [
  solid(
    steel,
    "M-8-28H8Q8-20 2.2-18L3 11Q0 15-3 11L-2.2-18Q-8-20-8-28Z",
    ...[-8, -1.6, 4.8].map((x) => box(x, -38, 3.2, 12, 1.6)),
  ),
  shine(1, "M-.6-10V-22"),
];

/** A table knife held at the origin, with its round tip 38 above. */
export const knife = (): Art => [
  solid(steel, "M3 11Q0 15-3 11L-2.4-13Q-6-14-6-18V-31Q-6-38-1-38Q3-38 3-34Z"),
  shine(1, "M-2.6-18V-32"),
];

/** A triangle with its filling showing, centred on the origin, 56 wide. */
export const sandwich = (): Art => [
  solid(CRUST, "M-28 10H28V16Q28 19 25 19H-25Q-28 19-28 16Z"),
  fine(solid(red, box(-26, 8, 52, 5, 2.5))),
  inked(solid(green, `M-30 4H30V8${"q-5 6-10 0".repeat(6)}Z`)),
  solid(CRUST, "M-28 1L-3-15Q0-17 3-15L28 1V4Q28 6 25 6H-25Q-28 6-28 4Z"),
  fine(patch(cream, "M-23 1L0-13.6L23 1Z")),
  rich(patch(darker(cream, 0.18), circle(-6, -3, 0.7), circle(2, -7, 0.7), circle(8, -2, 0.7))),
];

/** Centred on the origin, 32 wide, with a bite out of its left side. */
export const bittenApple = (): Art => [
  line(brown, 2.2, "M0-10Q0-16-3-19"),
  inked(solid(green, "M1-14Q4-23 13-20Q10-12 1-14Z")),
  solid(
    red,
    "M0-11C10-17 19-9 16 4C14 13 7 18 0 15C-5 17-10 15-13 10Q-7 9-8 4Q-3 0-8-3Q-7-9-14-8Q-9-15 0-11Z",
  ),
  fine(solid(cream, "M-13 10Q-7 9-8 4Q-3 0-8-3Q-7-9-14-8Q-4-12-3-5Q2 0-3 5Q-3 13-13 10Z")),
  fine(line(lighter(red, 0.55), 1.8, "M8-8Q12-6 12-1")),
];

/** Standing on the origin with its lid up, 48 wide. */
export const openLunchbox = (): Art => [
  tube(darker(blue, 0.3), 3, "M-8-42V-48H8V-42"),
  solid(darker(blue, 0.14), box(-22, -43, 44, 28, 5)),
  fine(patch(lighter(blue, 0.55), box(-18, -39, 36, 22, 3))),
  solid(yellow, "M-19-16Q-21-30-13-36L-10-33Q-13-25-6-16Z"),
  line(brown, 1.6, "M9-29l1-5"),
  solid(red, circle(9, -21, 9)),
  solid(blue, box(-24, -19, 48, 19, 4)),
  solid(yellow, box(-4, -19, 8, 7, 2)),
  shine(1.4, "M-20-14V-6"),
];

/** A full plate, centred on the origin, 76 wide. */
export const hotDinner = (): Art => [
  solid(white, oval(0, 0, 38, 12)),
  fine(line(steel, 0.9, oval(0, 0, 30, 8.4))),
  solid(cream, "M-12-3C-16-12-9-16-5-16C-2-23 8-22 10-15C17-14 18-6 14-3Z"),
  fine(solid(yellow, box(-2, -19, 7, 4, 1))),
  solid(white, capsule([12, -3], [27, -11], 2), circle(27, -13, 2.6), circle(29, -9.6, 2.6)),
  solid(darker(COLOURS.orange, 0.25), "M20-9C12-12-2-10-2-1C-1 8 14 6 22-5Z"),
  shine(1.2, "M3-4q4-4 9-3"),
  fine(solid(leaf, box(-21, -4, 6, 8, 2))),
  inked(solid(green, puff(-18, -7, 8, 5, 7))),
  fine(solid(COLOURS.orange, oval(-10, 4, 4, 2.4), oval(-26, 2, 3.6, 2.2))),
];

/** Tipped for drinking, with its rim on the origin and its base raised. The water lies level. */
export function tippedGlass(): Art {
  const glass = "M-3-7L32-16Q35-16.6 36-13.6L39-4Q40-1 37 0L4 15Z";
  return [
    edged(solid(lighter(sky, 0.55), glass)),
    within(glass, greyed(patch(water, box(-4, -3, 52, 20)))),
    pictogramOnly(line(water, 1, glass)),
    fine(line(white, 1.6, "M6-5.6L19-9")),
    rich(line(darker(sky, 0.3), 0.6, "M-3-7Q4 3 4 15M32-15L37-1")),
  ];
}

/** Worn with the middle of its band on the origin. */
export const chefsHat = (): Art => [
  solid(
    white,
    circle(-19, -22, 12),
    circle(0, -27, 14),
    circle(19, -22, 12),
    box(-22, -20, 44, 16),
  ),
  solid(white, "M-24-9Q0-13 24-9V2Q0-2-24 2Z"),
  fine(line(steel, 1, "M-10-14l-2-9M10-14l2-9M0-15v-9")),
];

/** Standing on the origin, 58 tall. */
export const medicineBottle = (): Art => [
  solid(
    darker(COLOURS.orange, 0.35),
    "M-7-50H7V-46Q16-44 16-36V-5Q16 0 11 0H-11Q-16 0-16-5V-36Q-16-44-7-46Z",
  ),
  solid(white, box(-10, -59, 20, 10, 2)),
  fine(line(steel, 0.8, "M-5-57v6M0-57v6M5-57v6"), solid(white, box(-13, -35, 26, 26, 3))),
  patch(green, box(-3, -31, 6, 18, 1), box(-9, -25, 18, 6, 1)),
  shine(1.4, "M-11-41l4-2"),
];
