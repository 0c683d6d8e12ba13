import { Directory, File, Paths } from "expo-file-system";

import { listPictureFiles, readPictureFile } from "@/platform/pictureFiles";
import { loadSavedData, savedData } from "@/store/saved";

import type { Device } from "../backupData";
import { browserCopies } from "../boards";
import { storage } from "./device";
import { disk } from "./disk";

/** Makes the fake phone hold exactly these records and picture files. */
export function install({ data, files }: Device): void {
  disk.reset();
  new Directory(Paths.document, "pictures").create();
  for (const [path, bytes] of files) new File(Paths.document, path).write(bytes);
  storage.entries.clear();
  storage.writesLeft = Infinity;
  browserCopies(storage.entries).commit(() => data);
  loadSavedData();
}

/** What the phone holds after a restart. */
export async function restarted(): Promise<Device> {
  loadSavedData();
  const files = new Map<string, Uint8Array>();
  for (const path of await listPictureFiles()) files.set(path, await readPictureFile(path));
  return { data: savedData(), files };
}
