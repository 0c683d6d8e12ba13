import { buf as crc32 } from "crc-32";
import type JSZip from "jszip";

import { InvalidBackup } from "./InvalidBackup";
import { BACKUP_LIMITS } from "./limits";
import { drain, newZip } from "./zipStream";

export const MANIFEST_NAME = "manifest.json";

/** Reads an entry by its name beside the manifest, checksum verified. Null when there is none. */
export type ReadEntry = (name: string) => Promise<Uint8Array | null>;

/** Opens a zip without inflating anything. The backup may sit in a folder, as re-zipped ones do. */
export async function openArchive(bytes: Uint8Array): Promise<ReadEntry> {
  if (listsTooManyEntries(bytes)) throw new InvalidBackup("tooManyEntries");
  const zip = await (await newZip()).loadAsync(bytes).catch(() => {
    throw new InvalidBackup("notZip");
  });

  const all = Object.values(zip.files);
  if (all.length > BACKUP_LIMITS.entries) throw new InvalidBackup("tooManyEntries");
  const files = all.filter((entry) => !entry.dir);
  if (files.reduce((sum, entry) => sum + declared(entry).size, 0) > BACKUP_LIMITS.bytes) {
    throw new InvalidBackup("tooLarge");
  }
  for (const { unsafeOriginalName = "" } of files) {
    // jszip resolves "x/../manifest.json", which would then stand in for the real manifest.
    if (plainName(unsafeOriginalName).split("/").includes("..")) {
      throw new InvalidBackup("unsafeName", unsafeOriginalName);
    }
  }

  const entries = new Map(files.map((entry) => [plainName(entry.name), entry]));
  const folder = manifestFolder([...entries.keys()]);
  return async (name) => {
    const entry = entries.get(folder + plainName(name));
    return entry ? inflate(entry) : null;
  };
}

/** Windows zips may use backslashes, and a Mac decomposes accents. */
function plainName(name: string): string {
  return name.replaceAll("\\", "/").normalize("NFC");
}

function manifestFolder(names: string[]): string {
  if (names.includes(MANIFEST_NAME)) return "";
  const [only, another] = names.filter(
    (name) => name.endsWith(`/${MANIFEST_NAME}`) && !name.startsWith("__MACOSX/"),
  );
  if (!only) throw new InvalidBackup("noManifest");
  if (another) throw new InvalidBackup("severalManifests");
  return only.slice(0, -MANIFEST_NAME.length);
}

/** Counts the directory's records back from the end, so that jszip never parses millions. */
function listsTooManyEntries(bytes: Uint8Array): boolean {
  let count = 0;
  for (let at = bytes.lastIndexOf(0x50); at > 0; at = bytes.lastIndexOf(0x50, at - 1)) {
    const signature = String.fromCharCode(...bytes.subarray(at, at + 4));
    if (signature === "PK\x03\x04") break;
    if (signature === "PK\x01\x02" && ++count > BACKUP_LIMITS.entries) return true;
  }
  return false;
}

/**
 * What the zip's directory says of an entry, which jszip keeps in a private field (unset for an
 * empty file). Its own checksum option would inflate everything before any size is checked.
 */
function declared(entry: JSZip.JSZipObject): { size: number; checksum: number } {
  const { _data } = entry as unknown as { _data: { uncompressedSize?: number; crc32?: number } };
  // jszip reads these as signed, which makes a size past 2 GB negative.
  return { size: (_data.uncompressedSize ?? 0) >>> 0, checksum: (_data.crc32 ?? 0) | 0 };
}

/** Stops at the first byte past the declared size, so real bytes never exceed the checked total. */
async function inflate(entry: JSZip.JSZipObject): Promise<Uint8Array> {
  const { size, checksum } = declared(entry);
  const streaming = entry as unknown as {
    internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
  };
  const bytes = new Uint8Array(size);
  let filled = 0;
  const whole = await drain(streaming.internalStream("uint8array"), (chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }).then(
    () => filled === size && crc32(bytes) === checksum,
    () => false,
  );
  if (!whole) throw new InvalidBackup("damaged", entry.name);
  return bytes;
}
