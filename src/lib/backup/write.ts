import { WORDS_ONLY_KEY } from "@/constants/pictures";
import { filesOf } from "@/lib/boards/lookup";
import { imageKind } from "@/lib/imageKind";
import type { Picture, SavedData } from "@/lib/schema";

import { MANIFEST_NAME } from "./archive";
import { InvalidBackup } from "./InvalidBackup";
import { BACKUP_LIMITS } from "./limits";
import { decodeManifest, encodeManifest } from "./manifest";
import { drain, newZip, type ReportProgress } from "./zipStream";

type WriteOptions = {
  /** Resolves to null for a missing file. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  write: (chunk: Uint8Array) => void;
  exportedAt: string;
  onProgress?: ReportProgress;
};

/** How much of the progress bar the look at each file takes. */
const SURVEY_SHARE = 0.25;

/**
 * Streams a backup to `write`. A picture whose file is gone or is no image becomes the words-only
 * card, so that it cannot block the backup of the rest; the result counts those.
 */
export async function writeBackup(
  saved: SavedData,
  options: WriteOptions,
): Promise<{ lostPictures: number }> {
  const paths = [...filesOf(saved.pictures)];
  const lost = new Set<string>();
  let size = 0;
  for (const [index, path] of paths.entries()) {
    const bytes = await options.readFile(path);
    if (bytes && imageKind(bytes)) size += bytes.length;
    else lost.add(path);
    await options.onProgress?.((index / paths.length) * SURVEY_SHARE);
  }

  const kept = paths.filter((path) => !lost.has(path));
  const pictures = saved.pictures.map((picture) =>
    lost.has(picture.localPath) ? wordsOnly(picture.id) : picture,
  );
  const manifest = encodeManifest({ ...saved, pictures }, options.exportedAt);

  // Never write what a restore would refuse.
  decodeManifest(manifest, "en");
  if (size + manifest.length > BACKUP_LIMITS.bytes) throw new InvalidBackup("tooLarge");
  if (kept.length + 1 > BACKUP_LIMITS.entries) throw new InvalidBackup("tooManyEntries");

  await streamZip(manifest, kept, options);
  return { lostPictures: lost.size };
}

/** jszip keeps all that it is given, so each entry is a promise kept only when its turn comes. */
async function streamZip(
  manifest: Uint8Array,
  paths: string[],
  { readFile, write, onProgress }: WriteOptions,
): Promise<void> {
  const zip = (await newZip()).file(MANIFEST_NAME, manifest);
  const waiting: { path: string; supply: (bytes: Uint8Array) => void }[] = [];
  for (const path of paths) {
    const bytes = new Promise<Uint8Array>((supply) => waiting.push({ path, supply }));
    zip.file(path, bytes, { createFolders: false });
  }
  // Pictures are compressed already.
  const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
  for (const path of paths) zip.remove(path);

  let lastSupplied = MANIFEST_NAME;
  async function supplyNext(): Promise<void> {
    const next = waiting.shift();
    lastSupplied = next?.path ?? "";
    await onProgress?.(1 - ((1 - SURVEY_SHARE) * waiting.length) / (paths.length + 1));
    if (!next) return;
    const bytes = await readFile(next.path);
    if (!bytes) throw new Error(`${next.path} was deleted during the backup`);
    next.supply(bytes);
  }

  await drain(stream, (chunk, entry) => {
    write(chunk);
    return entry === lastSupplied ? supplyNext() : undefined;
  });
}

function wordsOnly(id: string): Picture {
  return { id, kind: "builtin", style: null, localPath: "", builtinKey: WORDS_ONLY_KEY };
}
