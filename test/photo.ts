import sharp from "sharp";

/**
 * A phone's photo: stored on its side, with an orientation tag and a location. Upright it is
 * 1200 wide and 1600 high, with a red top half and a blue bottom half.
 */
export async function sidewaysPhoto(): Promise<Buffer> {
  const redHalf = { create: { width: 800, height: 1200, channels: 3, background: "red" } } as const;
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: "blue" } })
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
}

/** What matters about a stored photo. Colours are read at the top right and the bottom left. */
export async function describePhoto(bytes: Uint8Array) {
  const image = sharp(Buffer.from(bytes));
  const { format, width, height, exif } = await image.metadata();
  const colourAt = async (left: number, top: number) => {
    const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    if (pixel[3] === 0) return "transparent";
    const rounded = [...pixel.subarray(0, 3)].map((value) => Math.round(value / 255)).join("");
    return { "100": "red", "001": "blue", "111": "white" }[rounded] ?? rounded;
  };
  const [top, bottom] = [await colourAt(width - 2, 1), await colourAt(1, height - 2)];
  return { format, width, height, hasMetadata: !!exif, top, bottom };
}

export const UPRIGHT_SQUARE = {
  format: "jpeg",
  width: 768,
  height: 768,
  hasMetadata: false,
  top: "red",
  bottom: "blue",
};

export function transparentDrawing(): Promise<Buffer> {
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  return sharp({ create: { width: 300, height: 200, channels: 4, background: clear } })
    .png()
    .toBuffer();
}
