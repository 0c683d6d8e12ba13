import type { ImagePickerAsset } from "expo-image-picker";

/** A canvas keeps only the pixels, upright. It also lets a transparent ground become white. */
export async function squarePhoto(asset: ImagePickerAsset, pixels: number): Promise<Uint8Array> {
  const image = Object.assign(new Image(), { src: asset.uri });
  await image.decode().finally(() => URL.revokeObjectURL(asset.uri));

  const side = Math.min(image.naturalWidth, image.naturalHeight);
  const width = Math.min(side, pixels);
  const canvas = new OffscreenCanvas(width, width);
  const context = canvas.getContext("2d")!;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, width);
  context.imageSmoothingQuality = "high";
  const [x, y] = [(image.naturalWidth - side) / 2, (image.naturalHeight - side) / 2];
  context.drawImage(image, x, y, side, side, 0, 0, width, width);

  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
