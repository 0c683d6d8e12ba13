export type Point = readonly [x: number, y: number];

export const shift = ([x, y]: Point, dx: number, dy: number): Point => [x + dx, y + dy];

export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: Point, b: Point, share = 0.5): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Angles are degrees clockwise from straight up: 90 is right, 180 down and -90 left. */
export const bearing = (from: Point, to: Point): number =>
  (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;

export function rotate([x, y]: Point, angle: number): Point {
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** The point that lies `length` away in the direction `angle`. */
export const towards = (from: Point, angle: number, length: number): Point =>
  shift(from, ...rotate([0, -length], angle));

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
