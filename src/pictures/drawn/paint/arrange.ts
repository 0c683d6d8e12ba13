import { cutContours, mapContours, type Contour } from "./contours";
import { bearing, rotate, type Point } from "./points";
import { flatten, type Art, type Shape } from "./shapes";

export type Placing = { scale?: number; angle?: number; flip?: boolean };

function reshape(art: Art, change: (contours: Contour[]) => Contour[], scale = 1): Shape[] {
  return flatten(art).map((shape) => ({
    ...shape,
    contours: change(shape.contours),
    rim: shape.rim && change(shape.rim),
    clip: shape.clip && change(shape.clip),
    width: shape.width * scale,
  }));
}

/** Moves every point, for squashing and bending. `scale` applies to line widths. */
export const warp = (art: Art, move: (point: Point) => Point, scale = 1): Shape[] =>
  reshape(art, (contours) => mapContours(contours, move), scale);

/** Flips, scales and turns a drawing about its origin, then puts that origin at a point. */
export function place(art: Art, at: Point, { scale = 1, angle = 0, flip }: Placing = {}): Shape[] {
  const [cos, sin] = rotate([scale, 0], angle);
  const sign = flip ? -1 : 1;
  const move = (point: Point): Point => [
    at[0] + sign * point[0] * cos - point[1] * sin,
    at[1] + sign * point[0] * sin + point[1] * cos,
  ];
  return warp(art, move, scale);
}

/** Places something that is drawn pointing up so that it points from `at` to `target`. */
export const aim = (art: Art, at: Point, target: Point, placing: Placing = {}): Shape[] =>
  place(art, at, { ...placing, angle: bearing(at, target) });

/** A drawing with its mirror image across the upright line at `x`. */
export const mirrored = (art: Art, x = 0): Art => [art, place(art, [2 * x, 0], { flip: true })];

/** Ends a drawing in a flat edge, such as a waist or a waterline. */
export const cutBelow = (level: number, ...art: Art[]): Shape[] =>
  reshape(art, (contours) => cutContours(contours, level)).filter(
    ({ contours, clip }) => contours.length > 0 && clip?.length !== 0,
  );
