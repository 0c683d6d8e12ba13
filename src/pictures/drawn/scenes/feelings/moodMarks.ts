import {
  blank,
  box,
  capsule,
  circle,
  cloud,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  inked,
  lighter,
  line,
  mirrored,
  mix,
  oval,
  patch,
  place,
  puff,
  shine,
  solid,
  star,
  times,
  towards,
  type Art,
} from "../../kit";

const { water, white, red, steel, charcoal, blue, yellow, orange, pink, purple, green } = COLOURS;

/** A tear or a bead of sweat, with its round part on the origin. */
export const droplet = (radius: number): Art => [
  solid(water, drop(0, 0, radius)),
  fine(patch(white, oval(-radius * 0.35, 0, radius * 0.2, radius * 0.34))),
];

export const rainCloud = (): Art => [
  cloud(mix(steel, COLOURS.navy, 0.25)),
  line(water, 2.6, "M-11 18l-2 6M1 18l-3 11M13 18l-2 6"),
];

/** A jet that leaves the origin to the upper right. */
export const steam = (): Art => [
  solid(white, "M0 0Q7-6 8-15L19-7Q8-6 0 0Z", puff(17, -17, 9, 8, 6)),
  fine(line(steel, 1, "M13-17q2-5 7-3")),
];

export const bolt = (): Art => inked(solid(red, "M-1-13H8L3-3H9L-5 14L-1 2H-7Z"));

/** A small spider centred on the origin, with its thread above. */
export const spider = (): Art => [
  { ...line(COLOURS.grey, 1, "M0-8V-38"), thin: true },
  mirrored(line(charcoal, 1.9, "M5-5Q11-14 15-8M7-2Q15-7 18 0M7 2Q15 1 16 9M5 5Q11 7 10 14")),
  solid(charcoal, oval(0, 0, 8.5, 9.5)),
  blank(patch(white, circle(-3.4, 1, 2.8), circle(3.4, 1, 2.8))),
  patch(charcoal, circle(-4, 1.6, 1.3), circle(2.8, 1.6, 1.3)),
  shine(1.2, "M-5-5q2-2 5-2"),
];

/** Centred on the origin, 64 by 52, trailing to the lower left. */
export const thoughtCloud = (contents: Art): Art => [
  solid(white, puff(0, 0, 28, 22, 9)),
  solid(white, circle(-19, 31, 4.2)),
  solid(white, circle(-27, 39, 2.4)),
  contents,
];

export const tangle = (): Art =>
  line(
    purple,
    2.1,
    "M-20 7C-8 16 16 8 12-6C9-18-14-14-13-1C-12 13 14 15 18 2C21-10-2-14-5-2C-8 10 9 9 6-3C3-14-19-10-18-1C-16 8 8 2 20-9",
  );

export const exclamationMark = (): Art => [
  inked(solid(orange, capsule([0, -15], [0, 6], 5.4, 2.8), circle(0, 17, 4))),
  shine(1.4, "M-2-16v8"),
];

/** Shivers to the right of the origin. */
export const shivers = (colour: string): Art =>
  line(colour, 2, "M0-13l4 5l-4 5l4 5l-4 5l4 5M9-8l3.4 4l-3.4 4l3.4 4l-3.4 4");

export const snowflake = (): Art =>
  times(6, (index) =>
    place(line(blue, 2, "M0 0V-15M-4-13L0-9L4-13"), [0, 0], { angle: index * 60 }),
  );

/** An arch of stars and streamers over the origin. */
export const confetti = (radius: number): Art =>
  [yellow, pink, orange, blue, yellow, green, orange].map((colour, index) => {
    const angle = (index - 3) * 23;
    const piece =
      index % 2 ? line(colour, 2.6, "M0 6q-5-3 0-6t0-7") : inked(solid(colour, star(0, 0, 8)));
    return place(piece, towards([0, 0], angle, radius), { angle });
  });

/** A sticking plaster centred on the origin, 30 long. */
export const plaster = (): Art => [
  edged(solid(lighter(yellow, 0.25), box(-15, -5.5, 30, 11, 5.5))),
  patch(red, box(-4.5, -4, 9, 8, 1.5)),
  fine(mirrored(patch(COLOURS.brown, circle(8, -2, 0.8), circle(8, 2, 0.8), circle(11.4, 0, 0.8)))),
];

/** A thermometer that reads high, standing on the origin, 70 tall. */
export const temperatureGauge = (): Art => [
  solid(white, capsule([0, -12], [0, -62], 7), circle(0, -11, 11)),
  patch(red, capsule([0, -12], [0, -54], 3), circle(0, -11, 7)),
  line(charcoal, 2, "M13-60h7M13-50h5M13-40h7"),
  shine(1.4, "M-4.4-11q0-4 3-4.6"),
];

/** A queasy spiral centred on the origin. */
export const swirl = (): Art =>
  line(
    darker(COLOURS.leaf, 0.2),
    2.4,
    "M0 0a2 2 0 0 1 4 0a4.4 4.4 0 0 1-8.8 0a6.8 6.8 0 0 1 13.6 0a9 9 0 0 1-9 9",
  );
