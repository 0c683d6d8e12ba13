import type { PictureStyle } from "@/constants/pictures";

import { brightness, darker, INK, lighter, mix, PAPER } from "./colours";
import { mapContours, measure } from "./contours";
import { clipped, fill, hasBody, outline, plain, stroke, type Painter } from "./markup";
import { clamp, shift } from "./points";

/** Brighter than this, a colour is lost on the card without an edge. */
const PALE = 0.88;
/** Darker than this, a solid is black in the pictogram. */
const DEEP = 0.3;

const illustration: Painter = (shape, { zoom }) => {
  const pale = brightness(shape.colour) > PALE;
  const weight = clamp(zoom * 0.8, 4.5, 8) * (pale && !shape.trueColour ? 1.5 : 1);
  const needsEdge = hasBody(shape) && (shape.edged || pale);
  const edge = needsEdge ? outline(shape, darker(shape.colour, pale ? 0.27 : 0.22), weight) : "";
  return edge + plain(shape, shape.colour);
};

const pictogram: Painter = (shape, { zoom }) => {
  const weight = clamp(zoom * 2.3, 15, 26);
  if (shape.kind === "patch") return plain(shape, shape.print ?? INK);
  if (shape.kind === "line") {
    return stroke(
      shape.contours,
      shape.print ?? INK,
      Math.max(shape.width, weight * (shape.thin ? 0.3 : 0.55)),
    );
  }
  const inside = shape.print ?? (brightness(shape.colour) < DEEP ? INK : PAPER);
  // A white core thinner than its outline only reads as a smudge.
  if (shape.kind === "tube" && shape.width < weight * 1.1) {
    return stroke(shape.contours, INK, Math.max(shape.width * 1.2, weight));
  }
  return outline(shape, INK, inside === INK ? weight * 0.6 : weight) + plain(shape, inside);
};

const stop = (offset: number, colour: string, opacity = 1): string =>
  `<stop offset="${offset}" stop-color="${colour}"${opacity < 1 ? ` stop-opacity="${opacity}"` : ""}/>`;

/** Light falls from the upper left: a lit side, a shadow side and a fine tonal contour. */
const realistic: Painter = (shape, sheet) => {
  const { colour, contours, kind, width } = shape;
  if (kind === "glow") {
    const fade = stop(0, colour) + stop(0.5, colour, 0.55) + stop(1, colour, 0);
    return plain(shape, sheet.define("radialGradient", "", fade));
  }
  if (!hasBody(shape)) return plain(shape, colour);

  const level = brightness(colour);
  // Skin and the extremes are true already; the palette's bright colours are toned down.
  const isTrue = shape.trueColour || level > PALE || level < DEEP;
  const base = isTrue ? colour : mix(colour, "#77706C", level > 0.7 ? 0.05 : 0.13);
  const edge = outline(shape, darker(base, level > PALE ? 0.4 : 0.45), level > PALE ? 5 : 3);
  if (kind === "tube") {
    const ridge = mapContours(contours, (point) => shift(point, -width * 0.14, -width * 0.14));
    return (
      edge +
      plain(shape, darker(base, 0.2)) +
      stroke(ridge, base, width * 0.58) +
      stroke(ridge, lighter(base, 0.35), width * 0.18)
    );
  }

  const light = lighter(base, 0.06 + level * 0.2);
  const tones =
    stop(0, light) + stop(0.5, base) + stop(1, darker(base, level > PALE ? 0.12 : 0.24));
  const lit = sheet.define("radialGradient", ' cx="36%" cy="28%" r="85%"', tones);
  const { left, right, top, bottom } = measure(contours);
  const girth = Math.min(right - left, bottom - top);
  if (shape.smooth || girth < 70) return edge + plain(shape, lit);

  // The shape less a copy of itself nudged towards the light leaves the shadow side.
  const depth = clamp(girth * 0.09, 8, 24);
  const nudged = mapContours(contours, (point) => shift(point, -depth, -depth * 0.6));
  const shadowSide = fill(contours, darker(base, level > PALE ? 0.17 : 0.3));
  return edge + shadowSide + clipped(contours, fill(nudged, lit), sheet);
};

export const PAINTERS: Record<PictureStyle, Painter> = { illustration, pictogram, realistic };
