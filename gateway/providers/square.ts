import sharp, { type Sharp } from "sharp";

import type { Picture } from "./types";

const SIDE = 512;
const DRAWING_MARGIN = 24;
const CARD_COLOUR = "#FAF8F0";
const MAX_PIXELS = 4096 * 4096;

// No picture is seen twice, and users' pictures should not linger in memory.
sharp.cache(false);

/** Sharp writes no metadata unless asked to. Padding, not cropping, keeps the subject whole. */
function onCard(image: Sharp, side: number): Sharp {
  return image
    .resize(side, side, { fit: "contain", background: CARD_COLOUR })
    .flatten({ background: CARD_COLOUR });
}

/** Our own SVG as a PNG, which keeps flat colour and outlines crisp. */
export async function squareDrawing(svg: string): Promise<Picture> {
  const bytes = await onCard(sharp(Buffer.from(svg)), SIDE - 2 * DRAWING_MARGIN)
    .extend({
      top: DRAWING_MARGIN,
      bottom: DRAWING_MARGIN,
      left: DRAWING_MARGIN,
      right: DRAWING_MARGIN,
      background: CARD_COLOUR,
    })
    .png()
    .toBuffer();
  return { bytes, mediaType: "image/png" };
}

/** A model's picture as a JPEG, a fraction of the size of the same shading as a PNG. */
export async function squareImage(image: Uint8Array): Promise<Picture> {
  const source = sharp(image, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  const bytes = await onCard(source, SIDE)
    .jpeg({ quality: 85, chromaSubsampling: "4:4:4" })
    .toBuffer();
  return { bytes, mediaType: "image/jpeg" };
}
