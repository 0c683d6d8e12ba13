import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { clearCache } from "./documentsCache";

const CHUNK_BYTES = 4_000_000;

/** Lets the user choose a file, and reads it unless it is past `maxBytes`. Null when cancelled. */
export async function pickDocument(maxBytes: number): Promise<Uint8Array | "tooLarge" | null> {
  // Zips arrive under several media types, so any file may be chosen.
  const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
  if (!asset) return null;
  try {
    const file = new File(asset.uri);
    return file.size > maxBytes ? "tooLarge" : readInChunks(file);
  } finally {
    clearCache(["DocumentPicker"]);
  }
}

/** `file.bytes()` would hold a second copy on Android's small Java heap. */
function readInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open();
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - at)), at);
    }
    return bytes;
  } finally {
    handle.close();
  }
}
