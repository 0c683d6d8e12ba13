import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { FILE_TYPES, type OutgoingFile } from "./sharingTypes";

/**
 * Opens the share sheet. It resolves the same when the user cancels, so never claim that the file
 * was saved. The file stays in the cache, because the receiving app may read it later.
 */
export async function shareFile({ name, type, fill }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, "Exports");
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await fill((chunk) => handle.writeBytes(chunk));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}
