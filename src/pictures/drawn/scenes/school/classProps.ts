import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  inked,
  line,
  mirrored,
  oval,
  patch,
  rich,
  shine,
  skinShape,
  solid,
  star,
  tube,
  type Art,
  type Stage,
} from "../../kit";

const { red, yellow, blue, wood, steel, charcoal, white } = COLOURS;

/** A round rug on the floor, centred on the origin. */
export const roundRug = (): Art => [
  solid(blue, oval(0, 0, 146, 80)),
  fine(patch(yellow, oval(0, 0, 130, 67))),
  fine(patch(COLOURS.cream, oval(0, 0, 88, 44))),
  fine(patch(red, oval(0, 0, 30, 15))),
  rich(faint(0.6, line(white, 1.2, oval(0, 0, 138, 73), oval(0, 0, 23, 11)))),
];

/** A school hall's platform under bunting, with the middle of its front edge on the origin. */
export const hallStage = (): Art => [
  fine(
    solid(COLOURS.cream, box(-92, -150, 184, 150, 6)),
    mirrored([patch(red, "M88-148L64-140L81-121Z"), patch(blue, "M62-140L38-137L53-116Z")]),
  ),
  solid(wood, box(-96, -2, 192, 12, 3)),
  rich(faint(0.35, line(darker(wood, 0.5), 0.7, "M-88 2h70m20 4h80"))),
];

/** Standing on the origin, with a microphone. */
export const lectern = (): Art => [
  fine(
    line(charcoal, 2, "M-24-48Q-32-68-23-78"),
    patch(charcoal, capsule([-23, -78], [-19, -82], 4)),
  ),
  solid(darker(wood, 0.14), "M-23-46H23L18 0H-18Z"),
  solid(wood, box(-30, -52, 60, 9, 3)),
  fine(patch(yellow, star(0, -22, 9))),
];

/** Held at the origin, with the middle of its head 22 above. */
export const microphone = (): Art => [
  solid(charcoal, capsule([0, 17], [0, -14], 3, 4.6)),
  solid(steel, circle(0, -22, 9)),
  { ...line(COLOURS.grey, 0.8, "M-8-25H8M-8-19H8M-3-30V-14M3-30V-14"), thin: true },
  shine(1.4, "M-6-24q1-4 4-4.5"),
];

/** Centred on the origin, lying across. */
export const dumbbell = (): Art => [
  tube(steel, 4, "M-12 0H12"),
  inked(mirrored(solid(COLOURS.purple, box(9, -11, 10, 22, 4)))),
];

/** An ear on the right of a head, centred on the origin, 44 tall. */
export const bigEar = (look: Stage["look"]): Art => [
  edged(skinShape(look, "M-13-8C-13-28 17-28 17-7C17 4 9 7 7 14C4 25-11 24-12 13Z")),
  {
    ...line(darker(look.skin, 0.42), 2, "M-7-8C-6-19 11-19 10-6Q9 0 4 3M-7-3Q2-4 0 4Q-1 9-6 9"),
    print: look.featurePrint,
  },
];

/** Shut, standing on the origin, 88 by 216. */
export const door = (): Art => [
  solid(darker(COLOURS.sky, 0.3), box(-44, -216, 88, 216, 4)),
  solid(COLOURS.sky, box(-37, -209, 74, 209, 2)),
  fine(line(darker(COLOURS.sky, 0.2), 1.6, box(-26, -196, 52, 76, 3), box(-26, -82, 52, 68, 3))),
  inked(solid(charcoal, circle(26, -101, 5))),
];
