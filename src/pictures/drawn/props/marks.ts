import { COLOURS, darker, lighter } from "../paint/colours";
import { box, circle, oval, puff, star, through, xy } from "../paint/paths";
import { bearing, between, times, towards, type Point } from "../paint/points";
import { fine, glow, inked, line, patch, rich, solid, type Art } from "../paint/shapes";

const { yellow, sky, water, white, grey, blue } = COLOURS;

/** `bend` bows the shaft to one side, or to the other when negative. */
export function arrow(
  from: Point,
  to: Point,
  colour: string = COLOURS.green,
  bend = 0,
  width = 5,
): Art {
  const control = towards(between(from, to), bearing(from, to) - 90, bend);
  const heading = bearing(control, to);
  const neck = towards(to, heading, -width * 2);
  const head = `${through(to, towards(neck, heading + 90, width * 1.4), towards(neck, heading - 90, width * 1.4))}Z`;
  return [
    line(colour, width, `M${xy(from)}Q${xy(control)} ${xy(neck)}`),
    patch(colour, head),
    line(colour, width * 0.4, head),
  ];
}

/** Short strokes fanning out from a point in the direction `angle`: noise, pain or surprise. */
export function burst(
  at: Point,
  angle: number,
  radius: number,
  colour: string = COLOURS.orange,
  length = 9,
): Art {
  const rays = [-32, 0, 32].map((turn) =>
    through(towards(at, angle + turn, radius), towards(at, angle + turn, radius + length)),
  );
  return line(colour, 2.8, ...rays);
}

/** Arcs round a point in the direction `angle`: waving, shaking or sound. */
export function ripples(
  at: Point,
  angle: number,
  radius: number,
  colour: string = grey,
  count = 2,
): Art {
  const arcs = times(count, (index) => {
    const r = radius + index * 6;
    return `M${xy(towards(at, angle - 24, r))}A${r} ${r} 0 0 1 ${xy(towards(at, angle + 24, r))}`;
  });
  return line(colour, 2.2, ...arcs);
}

/** Lines trailing to the left of the origin. */
export const speedLines = (): Art => line(COLOURS.steel, 3, "M0-12H-18M-5 0H-29M0 12H-18");

/** Air curling to the right from the origin. */
export const breeze = (colour: string = water): Art =>
  line(
    colour,
    2.8,
    "M0-4C10-5 20-7 27-11C35-16 29-25 23-20M2 1H39C48 1 48-10 41-9M0 6C10 7 20 8 27 12C34 17 28 24 23 20",
  );

export const bubble = (x: number, y: number, radius: number): Art => [
  solid(lighter(sky, 0.25), circle(x, y, radius)),
  fine(patch(white, circle(x - radius * 0.32, y - radius * 0.34, radius * 0.28))),
  rich(
    line(
      COLOURS.lilac,
      radius * 0.14,
      `M${x + radius * 0.7} ${y}q0 ${radius * 0.7} ${-radius * 0.7} ${radius * 0.7}`,
    ),
  ),
];

export const foam = (x: number, y: number, rx: number, ry: number): Art =>
  solid(white, puff(x, y, rx, ry, 7));

export const sparkle = (x: number, y: number, radius: number, colour: string = yellow): Art =>
  patch(colour, star(x, y, radius, 4, 0.36));

export const sun = (): Art => [
  glow(yellow, 0.6, circle(0, 0, 21)),
  line(
    darker(yellow, 0.06),
    3,
    ...times(8, (index) =>
      through(towards([0, 0], index * 45, 16.5), towards([0, 0], index * 45, 21)),
    ),
  ),
  { ...solid(yellow, circle(0, 0, 11.5)), smooth: true, trueColour: true },
];

export const moon = (): Art => [
  solid(yellow, "M3-16A16 16 0 1 0 15 6A13.5 13.5 0 0 1 3-16Z"),
  rich(patch(darker(yellow, 0.2), circle(-9, 1, 1.8), circle(-3, 10, 1.4))),
];

export const cloud = (colour: string = white): Art =>
  solid(colour, box(-22, -2, 44, 14, 7), circle(-7, -3, 10), circle(7, -1, 8));

export const heart = (colour: string = COLOURS.red): Art =>
  inked(solid(colour, "M0 10C-16 0-11-12-4-10Q-1-9 0-6Q1-9 4-10C11-12 16 0 0 10Z"));

export const tick = (): Art => line(COLOURS.green, 6, "M-11 0L-3 9L12-10");

export const musicNote = (colour: string = COLOURS.purple): Art => [
  line(colour, 2.4, "M3 7V-11Q5-5 11-4"),
  patch(colour, oval(-1, 7.5, 5.2, 4.2)),
];

export const questionMark = (colour: string = blue): Art => [
  line(colour, 4.4, "M-7-8C-7-18 8-18 8-8C8-2 0-2 0 5"),
  patch(colour, circle(0, 13, 2.8)),
];

/** Rising to the right from the origin. */
export const snores = (): Art => line(blue, 2.6, "M0-7h7l-7 7h7M12-22h10l-10 10h10");

/** Centred on the origin, 52 by 36, with its tail to the lower left. */
export const speechBubble = (): Art =>
  solid(white, box(-26, -18, 52, 36, 14), "M-18 12L-26 27L-4 16Z");

/** Water from the side with its surface at y = 0, centred on the origin. */
export function waves(crests: number, depth: number): Art {
  const half = crests * 12;
  const surface = `M${-half} 0${"q6 6 12 1t12-1".repeat(crests)}`;
  return [
    solid(water, `${surface}V${depth - 9}q0 9-9 9H${9 - half}q-9 0-9-9Z`),
    line(
      lighter(water, 0.6),
      2.2,
      ...times(
        crests - 3,
        (index) => `M${-half + 12 + index * 40} ${depth * (index % 2 ? 0.68 : 0.5)}q5 4 10 0t10 0`,
      ).slice(0, Math.ceil(crests / 2)),
    ),
  ];
}
