import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  inked,
  lighter,
  line,
  oval,
  patch,
  puff,
  rich,
  shine,
  solid,
  star,
  times,
  tube,
  type Art,
} from "../../kit";

const { red, blue, yellow, green, sky, charcoal, white, wood, pink, purple, orange } = COLOURS;
const SAND = "#F3D07F";

/** Facing right, standing on the origin, 56 long. The pictogram shows its silhouette. */
export const toyTrain = (): Art => [
  inked(
    solid(yellow, "M12-24L10-38H22L20-24Z"),
    solid(blue, box(-6, -27, 32, 19, 7)),
    solid(red, box(-26, -38, 22, 30, 2)),
    solid(green, box(-29, -42, 28, 6, 3)),
  ),
  blank(patch(sky, box(-21, -33, 12, 11, 2))),
  fine(solid(yellow, box(-28, -13, 57, 6, 3))),
  blank(solid(charcoal, circle(-15, -8, 8), circle(4, -5.5, 5.5), circle(19, -5.5, 5.5))),
  fine(patch(white, circle(-15, -8, 3), circle(4, -5.5, 2), circle(19, -5.5, 2))),
  shine(1.4, "M0-23H18"),
];

/** Facing right, centred on the origin, 54 long. The pictogram shows its silhouette. */
export const toyPlane = (): Art => [
  inked(
    solid(red, "M-25-2L-29-15H-22L-13-4Z", "M-2-4L-10-22H-2L13-4Z"),
    solid(yellow, "M-26-5L10-7C32-7 32 7 10 7Q-10 6-26 0Z"),
    solid(red, "M-2 1H13L-4 22H-12Z"),
  ),
  blank(patch(blue, "M14-4.6Q21-4 23-1H14Z")),
  shine(1.2, "M-16-2L2-4"),
];

/** Standing on the origin, 22 tall. */
export const brick = (colour: string, mark?: string, width = 22): Art => [
  solid(colour, box(-width / 2, -22, width, 22, 2.4)),
  mark !== undefined && patch(white, mark),
  rich(line(darker(colour, 0.25), 0.6, box(-width / 2 + 2, -20, width - 4, 18, 1.4))),
];
export const BRICK_MARKS = {
  star: star(0, -10.6, 6.4),
  dot: circle(0, -11, 4.8),
  peak: "M0-17L6-6H-6Z",
};

export const roofBrick = (): Art =>
  inked(solid(red, "M-14 0Q-16 0-14.5-2L-1-18Q0-19 1-18L14.5-2Q16 0 14 0Z"));

/** A tub standing on the origin, with dough bulging out of it. */
export const doughTub = (colour: string): Art => [
  inked(solid(colour, puff(0, -25, 10, 7, 5))),
  solid(yellow, "M-13-22H13L11-2Q11 0 8 0H-8Q-11 0-11-2Z"),
  solid(lighter(yellow, 0.3), box(-14.5, -24, 29, 5, 2)),
  fine(patch(colour, star(0, -9.5, 6))),
  shine(1.2, "M-9-15l1 10"),
];

/** Rolled flat, centred on the origin, with a star cut out. */
export const rolledDough = (): Art => [
  inked(
    solid(
      pink,
      "M-26-14C-14-24 2-17 12-20C34-22 40-8 33 0C44 14 22 17 14 17C2 26-10 17-20 19C-42 18-34 6-36 2C-44-8-34-12-26-14Z",
    ),
  ),
  blank(patch(lighter(wood, 0.15), star(0, 10, 7.5))),
];

export const rollingPin = (): Art => [
  tube(yellow, 5, "M-45 0H45"),
  solid(blue, box(-22, -5.5, 44, 11, 4)),
  shine(1.6, "M-16-3H14"),
];

/** A snail of rolled dough, sitting on the origin. */
export const doughSnail = (): Art => [
  tube(green, 7, "M-15-3.5H10Q17-4 17-15"),
  line(green, 1.8, "M15-17l-3-8M19-17l3-8"),
  solid(orange, circle(-2, -16, 11.5)),
  line(darker(orange, 0.35), 1.4, "M-2-16a2 2 0 0 1 4 0a4.4 4.4 0 0 1-8.8 0a7 7 0 0 1 13-3"),
];

/** Standing on the origin, 56 wide and 74 tall. */
export const sandcastle = (): Art => {
  const tower = (x: number, top: number): string =>
    `M${x - 12} 0L${x - 10} ${top}h5v4.5h2.5v-4.5h5v4.5h2.5v-4.5h5L${x + 12} 0Z`;
  return [
    line(COLOURS.brown, 1.8, "M0-48V-73"),
    inked(solid(red, "M0-73L17-67L0-61Z")),
    edged(solid(darker(SAND, 0.07), tower(0, -52))),
    edged(solid(SAND, tower(-18, -34), tower(18, -34), box(-18, -24, 36, 24))),
    patch(darker(SAND, 0.4), "M-6 0V-9a6 6 0 0 1 12 0V0Z", box(-2, -42, 4, 8, 2)),
    rich(
      patch(
        darker(SAND, 0.3),
        ...times(22, (index) => circle(((index * 19) % 50) - 25, -3 - ((index * 7) % 19), 0.5)),
      ),
    ),
  ];
};

/** A tray of sand for a close-up, with its surface about the origin. */
export const sandTray = (): Art => [
  solid(SAND, "M-76 8Q-70-9-50-7Q-30-13-10-7Q20-12 44-8Q70-10 76 8Z"),
  patch(
    darker(SAND, 0.3),
    ...times(12, (index) => circle(index * 11 - 62, ((index * 5) % 7) - 4, 0.9)),
  ),
  solid(wood, box(-80, 6, 160, 16, 3)),
  rich(faint(0.35, line(darker(wood, 0.5), 0.6, "M-70 11h50m14 2h60M-56 17h70"))),
];

/** Held at the origin, with its blade 34 above. */
export const spade = (): Art => [
  tube(red, 4.4, "M0 10V-18M-5 11H5"),
  inked(solid(red, "M-10-16H10V-27Q9-36 0-39Q-9-36-10-27Z")),
  shine(1.2, "M-6-20v-8"),
];

/** Held at the origin, with the middle of its ring 24 above. */
export const bubbleWand = (): Art => [
  solid(lighter(sky, 0.25), circle(0, -24, 8)),
  tube(purple, 3, "M0 8V-16", circle(0, -24, 8)),
];

/** Centred on the origin. */
export const bubbleMix = (): Art => [
  solid(pink, box(-9, -11, 18, 26, 4), box(-5.5, -17, 11, 8, 1.5)),
  fine(patch(white, circle(2, 2, 4), circle(5, -5, 1.8))),
];

/** Standing on the origin, 44 wide, with `contents` about the middle of its rim at y = -36. */
export const bucket = (colour: string, contents?: Art): Art => [
  solid(colour, "M-21-36H21L16-3Q0 3-16-3Z"),
  solid(lighter(colour, 0.3), oval(0, -36, 22.5, 6)),
  fine(patch(darker(colour, 0.4), oval(0, -36, 19, 3.8))),
  contents,
  line(white, 2.2, "M-20-30C-16-10 16-10 20-30"),
  shine(1.8, "M-14-17l2 10"),
];
