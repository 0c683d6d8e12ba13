import { mergeData, replaceData } from "@/lib/backup/combine";
import { InvalidBackup } from "@/lib/backup/InvalidBackup";
import { MAX_BACKUP_FILE_BYTES } from "@/lib/backup/limits";
import { type BackupPart, fitsOneFile, splitByProfile } from "@/lib/backup/plan";
import { readBackup } from "@/lib/backup/read";
import { restoreBackup } from "@/lib/backup/restore";
import { writeBackup } from "@/lib/backup/write";
import type { ReportProgress } from "@/lib/backup/zipStream";
import { fileName } from "@/lib/print/fileName";
import type { SavedData } from "@/lib/schema";
import { pickDocument } from "@/platform/documents";
import { clearCache } from "@/platform/documentsCache";
import { newId } from "@/platform/ids";
import { deviceLanguage } from "@/platform/language";
import { deletePictureFile, writePictureFile } from "@/platform/pictureFiles";
import { shareFile } from "@/platform/sharing";

import { readStoredPicture, storedPictureSizes } from "./backupFiles";
import { type Outcome, runTask, useBackup } from "./backupTask";
import { commit, eraseSavedData, savedData } from "./saved";

/** Hands over one file, or offers a file per profile when that one would be too large. */
export function backUp(): Promise<void> {
  return runTask("packing", async (report) => {
    clearCache(["Exports"]);
    const data = savedData();
    const sizes = await storedPictureSizes(data);
    const fits = (part: SavedData): boolean => fitsOneFile(part, sizes);
    if (!fits(data)) return { parts: splitByProfile(data, fits) };
    return { outcome: await shareBackup(data, "", report) };
  });
}

export function backUpPart(part: BackupPart): Promise<void> {
  // Two profiles may have the same name, so its place in the list tells the files apart.
  const place = (useBackup.getState().parts?.indexOf(part) ?? 0) + 1;
  return runTask("packing", async (report) => ({
    outcome: await shareBackup(part.data, `${place} ${part.profileName}`, report),
  }));
}

async function shareBackup(
  data: SavedData,
  suffix: string,
  onProgress: ReportProgress,
): Promise<Outcome> {
  const now = new Date();
  const localDay = new Date(+now - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  let lostPictures = 0;
  await shareFile({
    name: fileName(`boards backup ${localDay} ${suffix}`, "zip"),
    type: "zip",
    async fill(write) {
      const options = { readFile: readStoredPicture, exportedAt: now.toISOString() };
      ({ lostPictures } = await writeBackup(data, { ...options, write, onProgress }));
    },
  });
  return { kind: "packed", lostPictures };
}

/** Opens the file chooser and checks the file. Nothing changes until `restoreChecked`. */
export async function chooseBackup(): Promise<void> {
  // Outside the task, because some browsers never report a chooser that was closed.
  const file = await pickDocument(MAX_BACKUP_FILE_BYTES).catch(() => "unreadable" as const);
  if (!file) return;
  await runTask("checking", async (onProgress) => {
    if (file === "unreadable") return { outcome: { kind: "openFailed" } };
    try {
      if (file === "tooLarge") throw new InvalidBackup("tooLarge");
      return { checked: await readBackup(file, { language: deviceLanguage(), onProgress }) };
    } catch (reason) {
      if (reason instanceof InvalidBackup) return { outcome: { kind: "refused", reason } };
      throw reason;
    }
  });
}

export async function restoreChecked(mode: "replace" | "merge"): Promise<void> {
  const { checked } = useBackup.getState();
  if (!checked) return;
  await runTask("restoring", async (onProgress) => {
    await restoreBackup(checked, {
      writeFile: writePictureFile,
      deleteFile: deletePictureFile,
      onProgress,
      commit(restored) {
        const combine = mode === "merge" ? mergeData : replaceData;
        if (!commit((device) => combine(device, restored, newId))) throw new Error("Not saved");
      },
    });
    return { outcome: { kind: mode === "merge" ? "merged" : "replaced" } };
  });
}

export function deleteAllData(): Promise<void> {
  return runTask("erasing", async () => {
    const erased = await eraseSavedData();
    clearCache();
    return { outcome: { kind: erased ? "erased" : "eraseFailed" } };
  });
}
