import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

import { clearCache } from "./documentsCache";

/**
 * Re-encodes the middle square at up to `pixels` across, which drops the location that Android
 * copies into its crop and turns HEIC into JPEG. No copy of the original stays in the cache.
 */
export async function squarePhoto(asset: ImagePickerAsset, pixels: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    // Measured once upright: the picker may report the sides before rotation.
    const upright = await context.renderAsync();
    const side = Math.min(upright.width, upright.height);
    const originX = Math.floor((upright.width - side) / 2);
    const originY = Math.floor((upright.height - side) / 2);
    upright.release();

    const width = Math.min(side, pixels);
    context.crop({ originX, originY, width: side, height: side }).resize({ width, height: width });
    const square = await context.renderAsync();
    // JPEG would turn a drawing's transparent ground black.
    const format = /png|gif|webp/.test(asset.mimeType ?? "") ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await square.saveAsync({ format, compress: 0.85 });
    square.release();
    return await new File(uri).bytes();
  } finally {
    context.release();
    clearCache(["ImagePicker", "ImageManipulator"]);
  }
}
