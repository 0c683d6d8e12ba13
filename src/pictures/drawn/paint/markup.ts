import { writePath, type Contour } from "./contours";
import type { Shape } from "./shapes";

/** The side of every picture. It is large so that whole numbers are fine enough. */
export const SIDE = 1000;

export type Sheet = {
  /** Picture units to one drawing unit. */
  zoom: number;
  /** Adds a definition once, and gives the `url(#id)` that refers to it. */
  define: (tag: string, attributes: string, content: string) => string;
};
export type Painter = (shape: Shape, sheet: Sheet) => string;

export const fill = (contours: Contour[], paint: string, extra = ""): string =>
  `<path d="${writePath(contours)}" fill="${paint}"${extra}/>`;

export const stroke = (contours: Contour[], paint: string, width: number, extra = ""): string =>
  contours.length === 0
    ? ""
    : `<path d="${writePath(contours)}" fill="none" stroke="${paint}" stroke-width="${Math.max(1, Math.round(width))}"${extra}/>`;

/** Drawn under a shape, so that merged paths get one outline and thin things stay open. */
export const outline = ({ rim, contours, width }: Shape, colour: string, weight: number): string =>
  stroke(rim ?? contours, colour, width + 2 * weight);

export function plain({ kind, contours, width, opacity }: Shape, paint: string): string {
  const extra = opacity < 1 ? ` opacity="${opacity}"` : "";
  return kind === "line" || kind === "tube"
    ? stroke(contours, paint, width, extra)
    : fill(contours, paint, extra);
}

export const clipped = (contours: Contour[], markup: string, { define }: Sheet): string =>
  `<g clip-path="${define("clipPath", "", `<path d="${writePath(contours)}"/>`)}">${markup}</g>`;

export const hasBody = ({ kind }: Shape): boolean => kind === "solid" || kind === "tube";
