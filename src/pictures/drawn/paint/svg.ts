import type { PictureStyle } from "@/constants/pictures";

import { warp } from "./arrange";
import { measure, type Bounds } from "./contours";
import { clipped, SIDE, type Sheet } from "./markup";
import { PAINTERS } from "./painters";
import { flatten, type Art, type Shape } from "./shapes";

/** Room for the boldest outline. */
const MARGIN = 36;

function extent(shapes: Shape[]): Bounds {
  const all = shapes
    .filter(({ clip }) => !clip)
    .map(({ contours, width }) => ({ ...measure(contours), reach: width / 2 }));
  return {
    left: Math.min(...all.map(({ left, reach }) => left - reach)),
    top: Math.min(...all.map(({ top, reach }) => top - reach)),
    right: Math.max(...all.map(({ right, reach }) => right + reach)),
    bottom: Math.max(...all.map(({ bottom, reach }) => bottom + reach)),
  };
}

/** Paints a drawing of any size centred in a square that it fills, so nothing is ever clipped. */
export function paintSvg(art: Art, style: PictureStyle): string {
  const shapes = flatten(art).filter(
    ({ styles, contours }) => styles.includes(style) && contours.length > 0,
  );
  const { left, top, right, bottom } = extent(shapes);
  const zoom = (SIDE - 2 * MARGIN) / Math.max(right - left, bottom - top);
  const fitted = warp(
    shapes,
    ([x, y]) => [
      SIDE / 2 + (x - (left + right) / 2) * zoom,
      SIDE / 2 + (y - (top + bottom) / 2) * zoom,
    ],
    zoom,
  );

  const ids = new Map<string, string>();
  let definitions = "";
  const define: Sheet["define"] = (tag, attributes, content) => {
    const signature = tag + attributes + content;
    if (!ids.has(signature)) {
      const id = `d${ids.size}`;
      ids.set(signature, id);
      definitions += `<${tag} id="${id}"${attributes}>${content}</${tag}>`;
    }
    return `url(#${ids.get(signature)})`;
  };
  const sheet = { zoom, define };
  const body = fitted.map((shape) => {
    const markup = PAINTERS[style](shape, sheet);
    return shape.clip ? clipped(shape.clip, markup, sheet) : markup;
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${definitions && `<defs>${definitions}</defs>`}<g stroke-linecap="round" stroke-linejoin="round">${body.join("")}</g></svg>`;
}
