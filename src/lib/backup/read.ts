import { filesOf } from "@/lib/boards/lookup";
import { type ImageKind, imageKind } from "@/lib/imageKind";
import type { SavedData } from "@/lib/schema";

import { MANIFEST_NAME, openArchive } from "./archive";
import { InvalidBackup } from "./InvalidBackup";
import { decodeManifest } from "./manifest";
import type { ReportProgress } from "./zipStream";

/** A backup that passed every check. Each `localPath` in `data` still names a zip entry. */
export type CheckedBackup = {
  data: SavedData;
  exportedAt: string;
  readPicture(entry: string): Promise<{ bytes: Uint8Array; kind: ImageKind }>;
};

/** Checks a whole backup, holding one picture at a time. Throws InvalidBackup; changes nothing. */
export async function readBackup(
  bytes: Uint8Array,
  { language, onProgress }: { language: string; onProgress?: ReportProgress },
): Promise<CheckedBackup> {
  const readEntry = await openArchive(bytes);
  const manifest = await readEntry(MANIFEST_NAME);
  if (!manifest) throw new InvalidBackup("noManifest");
  const { data, exportedAt } = decodeManifest(manifest, language);

  const readPicture: CheckedBackup["readPicture"] = async (entry) => {
    const picture = await readEntry(entry);
    if (!picture) throw new InvalidBackup("pictureMissing", entry);
    const kind = imageKind(picture);
    if (!kind) throw new InvalidBackup("notPicture", entry);
    return { bytes: picture, kind };
  };

  const entries = [...filesOf(data.pictures)];
  for (const [index, entry] of entries.entries()) {
    await readPicture(entry);
    await onProgress?.((index + 1) / entries.length);
  }
  return { data, exportedAt, readPicture };
}
