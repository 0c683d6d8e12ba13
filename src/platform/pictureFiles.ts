import { Directory, File, Paths } from "expo-file-system";

import type { ImageKind } from "@/lib/imageKind";

import { newId } from "./ids";

const FOLDER = "pictures";

// iOS moves the document folder on an app update, so it is looked up for every use.
const fileAt = (path: string): File => new File(Paths.document, path);

/** Always a new file, because overwriting is not atomic. Resolves to its relative path. */
export async function writePictureFile(bytes: Uint8Array, extension: ImageKind): Promise<string> {
  const path = `${FOLDER}/${newId()}.${extension}`;
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
  try {
    fileAt(path).write(bytes);
  } catch (error) {
    await deletePictureFile(path);
    throw error;
  }
  return path;
}

export async function readPictureFile(path: string): Promise<Uint8Array> {
  return fileAt(path).bytes();
}

/** In bytes, or null when the file is missing. */
export async function pictureFileSize(path: string): Promise<number | null> {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

export async function deletePictureFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

export async function listPictureFiles(): Promise<string[]> {
  const folder = new Directory(Paths.document, FOLDER);
  return folder.exists ? folder.list().map((file) => `${FOLDER}/${file.name}`) : [];
}

/** An address that expo-image can show today, or null when the file is missing. Never store it. */
export async function pictureUri(path: string): Promise<string | null> {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}
