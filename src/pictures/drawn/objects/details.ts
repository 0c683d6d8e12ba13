import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  groundShadow,
  inked,
  line,
  mirrored,
  patch,
  pictogramOnly,
  rich,
  solid,
  times,
  towards,
  type Art,
  type Point,
} from "../kit";

const { white, charcoal } = COLOURS;

/** A join or crease in something of this colour. The pictogram leaves it out. */
export const seam = (colour: string, ...paths: string[]): Art =>
  fine(line(darker(colour, 0.24), 1.1, ...paths));

/** Soft creases in cloth. Realistic only. */
export const folds = (colour: string, ...paths: string[]): Art =>
  rich(faint(0.3, line(darker(colour, 0.55), 1.3, ...paths)));

/** Hairlines for wood grain, knitting or stitches. Realistic only. */
export const texture = (colour: string, ...paths: string[]): Art =>
  rich(faint(0.4, line(darker(colour, 0.5), 0.5, ...paths)));

/** Flat colour that the pictogram outlines and the realistic style leaves unshaded: a label or screen. */
export const panel = (colour: string, ...paths: string[]): Art => [
  fine(patch(colour, ...paths)),
  pictogramOnly(blank(solid(colour, ...paths))),
];

export const grid = <T>(
  columns: number,
  rows: number,
  make: (column: number, row: number) => T,
): T[] => times(columns * rows, (index) => make(index % columns, Math.floor(index / columns)));

/** Points spread evenly over an oval, as seeds lie in a sunflower: crumbs, oats or pile. */
export const scatter = (count: number, [x, y]: Point, rx: number, ry: number): Point[] =>
  times(count, (index) => {
    const [dx, dy] = towards([0, 0], index * 137.5, Math.sqrt((index + 0.5) / count));
    return [x + dx * rx, y + dy * ry];
  });

/** Three wisps rising 20 from the origin. */
export const steam = (): Art =>
  line(COLOURS.steel, 2.6, ...[-14, 0, 14].map((x) => `M${x} ${x ? 0 : -3}q-5-5 0-10t0-10`));

/** An appliance's feet, `x` either side of the origin. */
export const feet = (x: number): Art => [
  groundShadow(0, x * 2 + 24),
  mirrored(solid(charcoal, box(x - 5, -5, 10, 5, 1.5))),
];

export const dial = (x: number, y: number, radius: number, colour: string = charcoal): Art => [
  inked(solid(colour, circle(x, y, radius))),
  blank(line(white, radius * 0.28, `M${x} ${y}v${-radius * 0.65}`)),
];
