import { str as crc32 } from "crc-32";

import type { SavedData } from "../schema";

export type KeyValue = {
  get(key: string): string | undefined;
  /** Throws when the write fails. */
  set(key: string, value: string): void;
  keys(): string[];
  clear(): void;
};

export const COLLECTIONS = ["profiles", "boards", "steps", "pictures", "settings"] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** The header goes last, so a copy is not valid until all of it is written. */
export const COPY_KEYS = [...COLLECTIONS, "header"] as const;
export type CopyText = Record<(typeof COPY_KEYS)[number], string | undefined>;

export type Header = { version: number; sequence: number; checksums: Record<Collection, number> };

/** A collection in both of its forms, so that an unchanged one is not converted again. */
export type Encoded = { text: string; checksum: number; value: SavedData[Collection] };

export function byKey<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

export function readCopy(store: KeyValue): CopyText {
  return byKey(COPY_KEYS, (key) => store.get(key));
}

export function encode(value: SavedData[Collection]): Encoded {
  const text = JSON.stringify(value);
  return { text, checksum: crc32(text), value };
}

export function decode(text: string | undefined, checksum: number): Encoded | null {
  if (text === undefined || crc32(text) !== checksum) return null;
  return { text, checksum, value: JSON.parse(text) };
}

export function encodeHeader(header: Header): string {
  return JSON.stringify({ ...header, seal: crc32(JSON.stringify(header)) });
}

export function decodeHeader(text: string | undefined): Header | null {
  try {
    const { seal, ...header } = JSON.parse(text ?? "");
    return seal === crc32(JSON.stringify(header)) ? header : null;
  } catch {
    return null;
  }
}
