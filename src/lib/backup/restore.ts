import { filesOf } from "@/lib/boards/lookup";
import type { ImageKind } from "@/lib/imageKind";
import type { SavedData } from "@/lib/schema";

import type { CheckedBackup } from "./read";
import type { ReportProgress } from "./zipStream";

/**
 * Writes each picture to a new file, then commits the records once. If anything fails, the new
 * files go again and nothing else has been touched. An entry's name is never used as a path.
 */
export async function restoreBackup(
  backup: CheckedBackup,
  options: {
    writeFile: (bytes: Uint8Array, kind: ImageKind) => Promise<string>;
    deleteFile: (path: string) => Promise<void>;
    /** Must throw when the records were not saved. */
    commit: (restored: SavedData) => void;
    onProgress?: ReportProgress;
  },
): Promise<void> {
  const { writeFile, deleteFile, commit, onProgress } = options;
  const entries = [...filesOf(backup.data.pictures)];
  const written = new Map<string, string>();
  try {
    for (const entry of entries) {
      await onProgress?.(written.size / entries.length);
      const { bytes, kind } = await backup.readPicture(entry);
      written.set(entry, await writeFile(bytes, kind));
    }
    // The last chance for a caller to stop it.
    await onProgress?.(1);
    const pictures = backup.data.pictures.map((picture) => ({
      ...picture,
      localPath: written.get(picture.localPath) ?? "",
    }));
    commit({ ...backup.data, pictures });
  } catch (error) {
    await Promise.allSettled([...written.values()].map(deleteFile));
    throw error;
  }
}
