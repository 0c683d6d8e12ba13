import { createStore, del, get, keys, set } from "idb-keyval";

import type { ImageKind } from "@/lib/imageKind";

import { newId } from "./ids";

const files = createStore("visual-schedule-pictures", "files");

// A file never changes once written, so its address lasts until it is deleted.
const addresses = new Map<string, string>();

const load = (path: string): Promise<Uint8Array<ArrayBuffer> | undefined> => get(path, files);

export async function writePictureFile(bytes: Uint8Array, extension: ImageKind): Promise<string> {
  const path = `pictures/${newId()}.${extension}`;
  // A view would be stored with the whole of the buffer behind it.
  await set(path, new Uint8Array(bytes), files);
  return path;
}

export async function readPictureFile(path: string): Promise<Uint8Array> {
  const bytes = await load(path);
  if (!bytes) throw new Error(`There is no picture file ${path}`);
  return bytes;
}

export async function pictureFileSize(path: string): Promise<number | null> {
  return (await load(path))?.length ?? null;
}

export async function deletePictureFile(path: string): Promise<void> {
  await del(path, files);
  const address = addresses.get(path);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(path);
}

export async function listPictureFiles(): Promise<string[]> {
  return keys<string>(files);
}

export async function pictureUri(path: string): Promise<string | null> {
  if (!addresses.has(path)) {
    const bytes = await load(path);
    if (bytes && !addresses.has(path)) addresses.set(path, URL.createObjectURL(new Blob([bytes])));
  }
  return addresses.get(path) ?? null;
}
