import { WORDS_ONLY_KEY } from "@/constants/pictures";
import { filesOf } from "@/lib/boards/lookup";
import { imageKind } from "@/lib/imageKind";
import type { Picture, SavedData } from "@/lib/schema";

import { MANIFEST_NAME } from "./archive";
import { InvalidBackup } from "./InvalidBackup";
import { BACKUP_LIMITS } from "./limits";
import { decodeManifest, encodeManifest } from "./manifest";
import { drain, newZip, type ReportProgress } from "./zipStream";

/**
 * Streams a backup to `write`. A picture whose file is gone or is no image becomes the words-only
 * card, so that it cannot block the backup of the rest; the result counts those.
 */
export async function writeBackup(
  saved: SavedData,
  options: {
    /** Resolves to null for a missing file. */
    readFile: (path: string) => Promise<Uint8Array | null>;
    write: (chunk: Uint8Array) => void;
    exportedAt: string;
    onProgress?: ReportProgress;
  },
): Promise<{ lostPictures: number }> {
  const { readFile, write, exportedAt, onProgress } = options;
  const zip = await newZip();
  const paths = [...filesOf(saved.pictures)];
  const lost = new Set<string>();
  let size = 0;
  const add = (name: string, bytes: Uint8Array): void => {
    size += bytes.length;
    if (size > BACKUP_LIMITS.bytes) throw new InvalidBackup("tooLarge");
    zip.file(name, bytes, { createFolders: false });
  };

  for (const [index, path] of paths.entries()) {
    const bytes = await readFile(path);
    if (bytes && imageKind(bytes)) add(path, bytes);
    else lost.add(path);
    await onProgress?.((index + 1) / paths.length / 2);
  }

  const pictures = saved.pictures.map((picture) =>
    lost.has(picture.localPath) ? wordsOnly(picture.id) : picture,
  );
  const manifest = encodeManifest({ ...saved, pictures }, exportedAt);
  // Never write what a restore would refuse.
  decodeManifest(manifest, "en");
  add(MANIFEST_NAME, manifest);
  if (paths.length - lost.size + 1 > BACKUP_LIMITS.entries) {
    throw new InvalidBackup("tooManyEntries");
  }

  // Pictures are compressed already.
  const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
  await drain(stream, (chunk, fraction) => {
    write(chunk);
    return onProgress?.(0.5 + fraction / 2);
  });
  return { lostPictures: lost.size };
}

function wordsOnly(id: string): Picture {
  return { id, kind: "builtin", style: null, localPath: "", builtinKey: WORDS_ONLY_KEY };
}
