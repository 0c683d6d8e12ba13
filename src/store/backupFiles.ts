import { filesOf } from "@/lib/boards/lookup";
import type { SavedData } from "@/lib/schema";
import { pictureFileSize, readPictureFile } from "@/platform/pictureFiles";

/** Null only for a file that is gone. One that fails to read rejects, so it is never left out. */
export async function readStoredPicture(path: string): Promise<Uint8Array | null> {
  return (await pictureFileSize(path)) === null ? null : readPictureFile(path);
}

export async function storedPictureSizes(data: SavedData): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const path of filesOf(data.pictures)) sizes.set(path, (await pictureFileSize(path)) ?? 0);
  return sizes;
}
