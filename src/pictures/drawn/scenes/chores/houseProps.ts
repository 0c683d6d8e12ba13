import {
  ball,
  blank,
  bowl,
  box,
  circle,
  COLOURS,
  cup,
  darker,
  edged,
  faint,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  patch,
  pictogramOnly,
  place,
  puff,
  rich,
  shine,
  solid,
  spoon,
  star,
  times,
  within,
  type Art,
} from "../../kit";

const { white, steel, red, blue, yellow, green, wood, brown, charcoal, sky, grey, navy } = COLOURS;

const WIDE_TOP = "M-66 0H66Q69 0 70 3L80 44Q81 47 77 47H-77Q-81 47-80 44L-70 3Q-69 0-66 0Z";

/**
 * Seen from high enough to show what lies on it, with its far edge on the origin. It has no legs,
 * because the child behind it has none.
 */
export const wideTable = (): Art => [
  solid(darker(wood, 0.3), box(-80, 42, 160, 14, 3)),
  solid(darker(wood, 0.2), WIDE_TOP),
  rich(faint(0.35, line(darker(wood, 0.52), 0.6, "M-66 4H66M-74 43H74"))),
];

/** The same table under a cloth, which hangs to the picture's lower edge. */
export const clothedTable = (): Art => [
  solid(darker(navy, 0.16), `M-80 44H80L84 68${"q-10.5 7-21 0".repeat(8)}Z`),
  line(darker(navy, 0.45), 1.2, "M-62 56l-1 11M-21 56v11M21 56v11M62 56l1 11"),
  solid(navy, WIDE_TOP),
  rich(faint(0.35, line(lighter(navy), 0.6, "M-66 4H66M-74 43H74"))),
];

/** Plates with scraps and a cup on top, resting on the origin. */
export const dirtyDishes = (): Art => [
  times(3, (index) =>
    place(edged(solid(index === 1 ? white : sky, "M-33-8H33Q27 0 17 0H-17Q-27 0-33-8Z")), [
      index % 2 ? 2 : 0,
      -index * 8,
    ]),
  ),
  place(spoon(), [-6, -36], { angle: 20, scale: 0.8 }),
  place(bowl(blue), [-12, -22], { scale: 0.8 }),
  place(cup(yellow, darker(yellow, 0.2)), [19, -23], { scale: 0.9 }),
  fine(patch(brown, "M-20-24h12q0 7-2.4 7t-2.4-3q-2.4 6-4.8 3t-2.4-7Z", circle(10, -12, 1.8))),
];

/** Centred on the origin, with its nozzle to the left. */
export const sprayBottle = (): Art => [
  solid(COLOURS.lilac, "M-5-16H5Q5-6 11 0V17Q11 21 7 21H-7Q-11 21-11 17V0Q-5-6-5-16Z"),
  line(COLOURS.purple, 2.4, "M-8-20q0 6-4 9"),
  inked(solid(COLOURS.purple, "M-15-28H5Q10-26 8-20L5-15H-5V-20H-15Z")),
  fine(patch(white, box(-7, 3, 14, 12, 3))),
  shine(1.4, "M-7 8v8"),
];

/** Standing on the origin, 18 square. */
const toyBlock = (colour: string): Art => [
  solid(colour, box(-9, -18, 18, 18, 2.4)),
  patch(white, star(0, -8.6, 5.4)),
];

/** Standing on the origin, 76 wide. */
export const toyBox = (): Art => [
  place(ball(15), [-18, -48], { angle: -20 }),
  place(toyBlock(COLOURS.purple), [7, -42], { angle: 12 }),
  solid(yellow, "M16-42L27-64L37-42Z"),
  solid(blue, box(-36, -42, 72, 42, 4)),
  solid(darker(blue, 0.15), box(-39, -45, 78, 8, 3)),
  patch(yellow, "M-20-12v-8q0-3 4-3l5-8h16l6 8q9 0 9 6v5Z"),
  inked(solid(charcoal, circle(-10, -11, 4.4), circle(11, -11, 4.4))),
  blank(patch(white, "M-9-28h5v5h-8ZM-1-28h5l3 5h-8Z")),
  shine(1.6, "M-31-32V-8"),
];

/** Standing on the origin with its lid up, 92 to its rim. */
export const wheelieBin = (): Art => [
  groundShadow(0, 68),
  place(solid(darker(green, 0.3), box(-60, -4, 62, 7, 3), box(-42, -9, 24, 7, 3)), [30, -92], {
    angle: 62,
  }),
  solid(darker(green, 0.12), "M-28-86H28L22-4Q22 0 18 0H-18Q-22 0-22-4Z"),
  solid(darker(green, 0.3), box(-32, -92, 64, 9, 3)),
  line(darker(green, 0.42), 2, "M-13-72L-11-20M0-72V-20M13-72L12-28"),
  solid(charcoal, circle(21, -10, 10)),
  blank(patch(steel, circle(21, -10, 3.6))),
  shine(1.8, "M-22-76L-19-36"),
];

/** Held by its neck at the origin, 60 long. */
export const rubbishBag = (): Art => [
  solid(
    charcoal,
    "M-3 0L-11-14Q-4-16 0-11Q5-17 12-13L3 0V7C20 14 27 32 25 46Q23 61 0 60Q-24 61-25 46C-27 30-18 14-3 7Z",
  ),
  blank(line(grey, 1.4, "M-5 14Q-14 24-15 36M5 14Q12 22 13 30")),
  shine(1.4, "M-19 42q0 8 5 11"),
];

/** Joined to its handle at the origin, with bristles 36 below. */
export const broomHead = (): Art => [
  solid(yellow, "M-10 4H10Q21 18 27 44L-22 28Q-18 14-10 4Z"),
  line(darker(yellow, 0.3), 1.2, "M-7 15L-11 31M1 15L1 35M9 15L14 39"),
  rich(line(darker(yellow, 0.4), 0.5, "M-10 13L-17 29M-3 13L-5 33M5 13L7 37M12 14L21 41")),
  inked(solid(red, "M-6-3H6L13 9H-13Z")),
];

/** A heap on the origin with a puff rising from it. */
export const dust = (): Art => [
  solid(lighter(brown, 0.4), "M-15 0Q-10-9-3-9Q2-15 8-8Q14-7 16 0Z"),
  patch(brown, circle(-12, -20, 2), circle(12, -18, 1.8), circle(21, -5, 1.8), circle(0, -5, 1.3)),
  fine(patch(lighter(steel, 0.4), puff(2, -30, 9, 5, 6))),
];

/** A cylinder cleaner standing on the origin, whose hose joins at (6, -42). */
export const vacuumCleaner = (): Art => [
  groundShadow(0, 66),
  solid(charcoal, circle(19, -5, 5), box(0, -48, 12, 10, 2)),
  solid(red, "M-30-10V-22C-30-52 24-48 30-16Q31-6 22-6H-26Q-30-6-30-10Z"),
  line(darker(red, 0.4), 1.6, "M7-26h11M7-20h14M7-14h16"),
  solid(charcoal, circle(-13, -14, 14)),
  blank(patch(steel, circle(-13, -14, 6.5))),
  shine(2, "M-22-33q6-7 14-7"),
];

/** Standing on the origin, 76 by 96. */
export const washingMachine = (): Art => [
  groundShadow(0, 84),
  solid(white, box(-38, -96, 76, 96, 6)),
  line(steel, 1.4, "M-38-77H38"),
  patch(grey, circle(25, -86.5, 4.6), circle(12, -86.5, 2.4), box(-30, -89, 20, 5, 2)),
  solid(steel, circle(0, -42, 27)),
  solid(sky, circle(0, -42, 20)),
  fine(
    within(circle(0, -42, 20), patch(COLOURS.water, "M-22-42q6-6 11 0t11 0t11 0t11 0V-18H-22Z")),
  ),
  pictogramOnly(line(sky, 1, "M-19-42q5-6 10 0t10 0t9 0t9 0")),
  shine(2, "M-14-49q3-7 10-9"),
];

/** Lying on the origin, 42 wide. The top of a pile shows its collar. */
export const foldedTop = (colour: string, onTop: boolean): Art => [
  solid(colour, onTop ? "M-16-20H16L21-6Q22 0 16 0H-16Q-22 0-21-6Z" : box(-21, -11, 42, 11, 5)),
  onTop && line(darker(colour, 0.35), 1.4, "M-7-19Q0-10 7-19"),
  fine(line(darker(colour, 0.25), 1, "M-10-5H20")),
];

/** Heaped with suds and standing on the origin, 80 wide. */
export const washingUpBowl = (): Art => [
  solid(white, puff(0, -23, 33, 6, 11)),
  solid(blue, "M-38-20H38L34-4Q33 0 28 0H-28Q-33 0-34-4Z", box(-41, -23, 82, 6, 3)),
  shine(1.6, "M-31-14l2 8"),
];

/** Joined to its pipe at the origin, with crumbs ahead of it. */
export const vacuumHead = (): Art => [
  inked(
    solid(red, "M-24 8Q-24-1-14-2L-6-7H4L14-2Q26-1 26 8Z"),
    solid(charcoal, box(-26, 5, 54, 4, 2)),
  ),
  shine(1.2, "M-19 2q2-2 6-2"),
  patch(brown, circle(33, 7, 2.4), circle(39, 1, 2), circle(43, 8, 2.2)),
];
