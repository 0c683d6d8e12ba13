import { Directory, Paths } from "expo-file-system";

/** Where a family's photos and boards can linger: our own folder, then those of Expo's modules. */
const FOLDERS = ["Exports", "Print", "DocumentPicker", "ImagePicker", "ImageManipulator"] as const;
type CacheFolder = (typeof FOLDERS)[number];

export function clearCache(folders: readonly CacheFolder[] = FOLDERS): void {
  for (const name of folders) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
