import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  faint,
  fine,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
  rich,
  shine,
  solid,
  sun,
  tube,
  type Art,
} from "../../kit";

const { white, red, blue, green, yellow, orange, steel, wood } = COLOURS;

/** A table seen from high enough to show the work on it. Its far edge is on the origin. */
export const craftTable = (): Art => [
  solid(darker(wood, 0.16), box(-78, 42, 156, 11, 3)),
  solid(lighter(wood, 0.15), "M-64-6H64q3 0 4 3L78 43q0 3-3 3H-75q-3 0-3-3L-68-3q1-3 4-3Z"),
  rich(
    faint(
      0.35,
      line(darker(wood, 0.5), 0.6, "M-62 2h40m50 2h34M-68 20h30m70 3h36M-70 39h50m20 3h66"),
    ),
  ),
];

/** Held at the origin, with its point 22 above. */
export const crayon = (colour: string): Art => [
  inked(solid(colour, "M-3.8-12L-1.3-21Q0-23 1.3-21L3.8-12Z")),
  solid(colour, box(-4.8, -13, 9.6, 35, 1.6)),
  fine(patch(lighter(colour, 0.45), box(-4.8, -9, 9.6, 27))),
  line(darker(colour, 0.4), 1.2, "M-4.2-7h8.4M-4.2 16h8.4"),
];

/** Standing on the origin. */
export const crayonBox = (): Art => [
  [blue, green, COLOURS.purple].map((colour, index) =>
    place(crayon(colour), [index * 9 - 9, -25 - (index % 2) * 3], { scale: 0.85 }),
  ),
  solid(yellow, box(-15, -24, 30, 25, 2.5)),
  fine(patch(orange, "M-15-16L0-8L15-16V-10L0-2L-15-10Z")),
];

/** A child's picture of a flower and the sun, centred on the origin. */
export const flowerPicture = (): Art => [
  solid(white, "M-37-21H37L43 21H-43Z"),
  fine(place(sun(), [-25, -7], { scale: 0.55 })),
  line(green, 2.4, "M4 2V16M4 14q-7 0-9-6q7 0 9 6"),
  fine(line(COLOURS.leaf, 2, "M-36 17l4-6l2 6l4-6l2 6l4-6l2 6M14 17l4-6l2 6l4-6l2 6l4-6l2 6")),
  solid(red, puff(4, -6, 8.5, 8, 6)),
  patch(yellow, circle(4, -6, 3.8)),
];

/** Standing on the origin with a rainbow on its canvas, whose middle is 124 above. */
export const easel = (): Art => [
  fine(tube(darker(wood, 0.2), 5, "M0-164V-4")),
  tube(wood, 6, "M-32 0L-4-170M32 0L4-170"),
  solid(white, box(-40, -158, 80, 68, 2)),
  [red, yellow, blue].map((colour, index) => {
    const r = 29 - index * 8;
    const bow = `M${-r} -106a${r} ${r + 6} 0 0 1 ${2 * r} 0`;
    return [fine(line(colour, 7, bow)), pictogramOnly(line(colour, 3.6, bow))];
  }),
  solid(wood, box(-45, -92, 90, 8, 2.5), box(-10, -163, 20, 8, 2)),
  rich(faint(0.4, line(darker(wood, 0.5), 0.6, "M-40-89h34m8 2h34"))),
];

/** Held at the origin, with its tip 40 above. */
export const paintbrush = (): Art => [
  solid(COLOURS.brown, capsule([0, 15], [0, -20], 1.8, 2.8)),
  solid(steel, box(-3.2, -25, 6.4, 7, 1)),
  inked(solid(red, "M-3-25C-8-31-3-35 0-42C3-35 8-31 3-25Z")),
];

export const palette = (): Art => [
  solid(COLOURS.china, "M-27 0C-27-20 27-22 28-3C28 5 17 2 15 8C13 18-27 19-27 0Z"),
  [red, yellow, blue].map((colour, index) =>
    patch(colour, circle(-7 + index * 12, index === 1 ? -9 : -6, 4.8)),
  ),
  fine(patch(green, circle(3, 5, 4.8))),
];

/** Open, with the pivot on the origin, the tips 36 above and the finger rings 22 below. */
export const scissors = (colour: string = red): Art => [
  mirrored([
    fine(solid(lighter(steel, 0.2), "M-5 7L-3.6-4L13-36Q14-20 4 1L-1 9Z")),
    // Outlined blades are too thin to tell from the outline of what they cut.
    pictogramOnly(patch(steel, "M-5 7L-3.6-4L14-38Q14-20 4 1L-1 9Z")),
    shine(0.9, "M2-8L11-28"),
    fine(tube(colour, 4.2, "M-3 8L-6 14", oval(-10, 22, 7, 8.5))),
    pictogramOnly(line(colour, 3.4, "M-3 8L-6 14", oval(-10, 22, 7, 8.5))),
  ]),
  patch(COLOURS.charcoal, circle(0, 0, 1.8)),
];

/** Standing on the origin, 62 tall. */
export const glueBottle = (): Art => [
  inked(solid(orange, "M-4.5-46L-1.8-62H1.8L4.5-46Z", box(-8, -48, 16, 9, 2))),
  solid(white, "M-15-28Q-15-40-6-40H6Q15-40 15-28V-4Q15 0 11 0H-11Q-15 0-15-4Z"),
  fine(patch(blue, box(-15, -28, 30, 21))),
  solid(white, drop(0, -15, 4.6)),
  shine(1.6, "M-11-25V-10"),
];
