import svgpath from "svgpath";

import { remembered } from "../../remembered";
import { between, distance, times, type Point } from "./points";

export type Curve = readonly [from: Point, pull: Point, push: Point, to: Point];
/** Every path is held as cubic curves, so that it can be moved, bent, cut and measured. */
export type Contour = { curves: Curve[]; closed: boolean };
export type Bounds = { left: number; top: number; right: number; bottom: number };

const straight = (from: Point, to: Point): Curve => [from, from, to, to];

function parsePath(data: string): Contour[] {
  const parsed = svgpath(data);
  const { err } = parsed as unknown as { err: string };
  if (err) throw new Error(`${err} in "${data}"`);

  const contours: Contour[] = [];
  parsed
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _index, x, y) => {
      const from: Point = [x, y];
      if (segment[0] === "M") contours.push({ curves: [], closed: false });
      const contour = contours[contours.length - 1]!;
      const pair = (at: number): Point => [segment[at] as number, segment[at + 1] as number];
      const add = (curve: Curve): void => void contour.curves.push(curve);
      if (segment[0] === "Z") {
        const start = contour.curves[0]?.[0] ?? from;
        if (distance(from, start) > 0.01) add(straight(from, start));
        contour.closed = true;
      }
      if (segment[0] === "L") add(straight(from, pair(1)));
      if (segment[0] === "H") add(straight(from, [segment[1], y]));
      if (segment[0] === "V") add(straight(from, [x, segment[1]]));
      if (segment[0] === "C") add([from, pair(1), pair(3), pair(5)]);
      if (segment[0] === "Q") {
        add([from, between(from, pair(1), 2 / 3), between(pair(3), pair(1), 2 / 3), pair(3)]);
      }
    });
  return contours.filter(({ curves }) => curves.length > 0);
}

const paths = remembered<Contour[]>(1000);

/** Faces, hands and props use the same path text again and again. */
export const readPath = (data: string): Contour[] => paths(data, () => parsePath(data));

export const mapContours = (contours: Contour[], move: (point: Point) => Point): Contour[] =>
  contours.map(({ curves, closed }) => ({
    curves: curves.map((curve) => [move(curve[0]), move(curve[1]), move(curve[2]), move(curve[3])]),
    closed,
  }));

/** One coordinate of the point that lies a share `t` along a curve. */
function along([a, b, c, d]: Curve, axis: 0 | 1, t: number): number {
  const u = 1 - t;
  return u * u * (u * a[axis] + 3 * t * b[axis]) + t * t * (3 * u * c[axis] + t * d[axis]);
}

const sample = (curve: Curve, steps: number): Point[] =>
  times(steps + 1, (step) => [along(curve, 0, step / steps), along(curve, 1, step / steps)]);

// Plain loops, because this runs over every curve of every picture.
export function measure(contours: Contour[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { curves } of contours) {
    for (const curve of curves) {
      for (let t = 0; t <= 1; t += 0.25) {
        const x = along(curve, 0, t);
        const y = along(curve, 1, t);
        if (x < left) left = x;
        if (x > right) right = x;
        if (y < top) top = y;
        if (y > bottom) bottom = y;
      }
    }
  }
  return { left, top, right, bottom };
}

const cross = (a: Point, b: Point): number => a[0] * b[1] - b[0] * a[1];

/** Overlapping contours merge only when they run the same way round; otherwise they leave holes. */
export function clockwise(contour: Contour): Contour {
  const area = contour.curves.reduce((sum, [a, b, c, d], index, all) => {
    const next = all[(index + 1) % all.length]![0];
    return sum + cross(a, b) + cross(b, c) + cross(c, d) + cross(d, next);
  }, 0);
  if (area >= 0) return contour;
  const curves = contour.curves.map(([a, b, c, d]): Curve => [d, c, b, a]).reverse();
  return { ...contour, curves };
}

/** Presses whatever lies below the level flat against it. */
export function cutContours(contours: Contour[], level: number): Contour[] {
  const lift = ([x, y]: Point): Point => [x, Math.min(y, level)];
  const cut = (curve: Curve): Curve[] => {
    if (curve.every(([, y]) => y <= level)) return [curve];
    const points = sample(curve, 10);
    return points.slice(1).flatMap((to, index) => {
      const from = points[index]!;
      if (from[1] > level && to[1] > level) return [];
      if (from[1] <= level && to[1] <= level) return [straight(from, to)];
      const crossing = lift(between(from, to, (level - from[1]) / (to[1] - from[1])));
      return [from[1] > level ? straight(crossing, to) : straight(from, crossing)];
    });
  };
  return contours
    .map(({ curves, closed }) => ({ curves: curves.flatMap(cut), closed }))
    .filter(({ curves }) => curves.length > 0);
}

const { round } = Math;
const whole = (point: Point): string => `${round(point[0])} ${round(point[1])}`;
const meet = (a: Point, b: Point): boolean =>
  round(a[0]) === round(b[0]) && round(a[1]) === round(b[1]);

export function writePath(contours: Contour[]): string {
  let data = "";
  for (const { curves, closed } of contours) {
    let pen = curves[0]![0];
    data += `M${whole(pen)}`;
    for (const { 0: from, 1: pull, 2: push, 3: to } of curves) {
      if (!meet(from, pen)) data += `L${whole(from)}`;
      if (!meet(from, pull) || !meet(push, to))
        data += `C${whole(pull)} ${whole(push)} ${whole(to)}`;
      else if (!meet(from, to)) data += `L${whole(to)}`;
      pen = to;
    }
    if (closed) data += "Z";
  }
  return data;
}
