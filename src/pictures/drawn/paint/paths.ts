import { bearing, distance, times, towards, type Point } from "./points";

/** A point as path text. Fixed decimals keep exponents out of it. */
export const xy = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const oval = (x: number, y: number, rx: number, ry: number): string =>
  `M${xy([x - rx, y])}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

export const circle = (x: number, y: number, radius: number): string => oval(x, y, radius, radius);

/** A rectangle from its top left corner. */
export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const r = Math.min(radius, width / 2, height / 2);
  const [w, h] = [width - 2 * r, height - 2 * r];
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return `M${x + r} ${y}h${w}${corner(r, r)}v${h}${corner(-r, r)}h${-w}${corner(-r, -r)}v${-h}${corner(r, -r)}Z`;
}

/** An open run of straight lines. Add "Z" to close it. */
export const through = (...points: Point[]): string => `M${points.map(xy).join("L")}`;

/** The two sides and round tip of a tapered bar, open at `from`. Filled, it starts flat. */
export function finger(from: Point, to: Point, fromRadius: number, toRadius = fromRadius): string {
  const angle = bearing(from, to);
  const side = (at: Point, turn: number, r: number): string => xy(towards(at, angle + turn, r));
  return `M${side(from, -90, fromRadius)}L${side(to, -90, toRadius)}A${toRadius} ${toRadius} 0 0 1 ${side(to, 90, toRadius)}L${side(from, 90, fromRadius)}`;
}

/** A tapered bar with two round ends. */
export function capsule(from: Point, to: Point, fromRadius: number, toRadius = fromRadius): string {
  const start = towards(from, bearing(from, to) - 90, fromRadius);
  return `${finger(from, to, fromRadius, toRadius)}A${fromRadius} ${fromRadius} 0 0 1 ${xy(start)}Z`;
}

/** An oval with a scalloped edge: foam, a cloud, a tree top or curls. */
export function puff(x: number, y: number, rx: number, ry: number, bumps: number): string {
  const at = (index: number): Point => {
    const [dx, dy] = towards([0, 0], ((index + 0.5) * 360) / bumps, 1);
    return [x + dx * rx, y + dy * ry];
  };
  const arcs = times(bumps, (index) => {
    const radius = distance(at(index), at(index + 1)) * 0.58;
    return `A${radius} ${radius} 0 0 1 ${xy(at(index + 1))}`;
  });
  return `M${xy(at(0))}${arcs.join("")}Z`;
}

export function star(x: number, y: number, radius: number, tips = 5, waist = 0.5): string {
  const corners = times(tips * 2, (index) =>
    towards([x, y], (index * 180) / tips, index % 2 ? radius * waist : radius),
  );
  return `${through(...corners)}Z`;
}

/** A falling drop whose round part is centred on the point. */
export const drop = (x: number, y: number, r: number): string =>
  `M${x} ${y - 2 * r}q${r} ${r * 1.3} ${r} ${2 * r}a${r} ${r} 0 0 1 ${-2 * r} 0q0 ${-0.7 * r} ${r} ${-2 * r}Z`;
