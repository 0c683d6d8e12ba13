import { FORMAT_VERSION } from "@/constants/boards";

import type { SavedData } from "../schema";
import {
  byKey,
  type Collection,
  COLLECTIONS,
  COPY_KEYS,
  type CopyText,
  decode,
  decodeHeader,
  encode,
  type Encoded,
  encodeHeader,
  type Header,
  type KeyValue,
  readCopy,
} from "./copy";

export type StorageProblem = "unreadable" | "newer";
export type Loaded =
  { status: "loaded"; data: SavedData } | { status: "empty" | StorageProblem; data?: undefined };

export type TwoCopies = {
  load(): Loaded;
  /**
   * Applies `change` to what is stored now, which another tab may have written. It throws, with
   * the stored data untouched, unless one copy was written whole. `mirrored` says both were.
   */
  commit(change: (stored: SavedData | undefined) => SavedData): {
    data: SavedData;
    mirrored: boolean;
  };
};

type Copy = { store: KeyValue; text: CopyText; header: Header | null };

/** MMKV has no transactions, so one copy always stays whole while the other is written. */
export function twoCopies(stores: [KeyValue, KeyValue]): TwoCopies {
  const latest: Partial<Record<Collection, Encoded>> = {};

  function dataOf({ text, header }: Copy): SavedData | null {
    if (!header) return null;
    for (const name of COLLECTIONS) {
      const known = latest[name];
      if (known?.checksum === header.checksums[name] && known.text === text[name]) continue;
      const decoded = decode(text[name], header.checksums[name]);
      if (!decoded) return null;
      latest[name] = decoded;
    }
    return byKey(COLLECTIONS, (name) => latest[name]?.value) as SavedData;
  }

  function survey(): { loaded: Loaded; writeOrder: Copy[]; sequence: number } {
    const copies = stores
      .map((store): Copy => {
        const text = readCopy(store);
        return { store, text, header: decodeHeader(text.header) };
      })
      .sort((a, b) => (b.header?.sequence ?? 0) - (a.header?.sequence ?? 0));
    const found = { writeOrder: copies, sequence: copies[0]?.header?.sequence ?? 0 };

    if (copies.some(({ header }) => header && header.version > FORMAT_VERSION)) {
      return { ...found, loaded: { status: "newer" } };
    }
    for (const copy of copies) {
      const data = dataOf(copy);
      if (!data) continue;
      const writeOrder = [...copies.filter((other) => other !== copy), copy];
      return { ...found, writeOrder, loaded: { status: "loaded", data } };
    }
    return { ...found, loaded: { status: neverCommitted(copies) ? "empty" : "unreadable" } };
  }

  return {
    load() {
      try {
        return survey().loaded;
      } catch {
        return { status: "unreadable" };
      }
    },

    commit(change) {
      const { loaded, writeOrder, sequence } = survey();
      if (loaded.status === "unreadable" || loaded.status === "newer") {
        throw new Error(`Stored data is ${loaded.status} and is never overwritten`);
      }
      const data = change(loaded.data);
      const encoded = byKey(COLLECTIONS, (name) =>
        latest[name]?.value === data[name] ? latest[name] : encode(data[name]),
      );
      const header = encodeHeader({
        version: FORMAT_VERSION,
        sequence: sequence + 1,
        checksums: byKey(COLLECTIONS, (name) => encoded[name].checksum),
      });

      let written = 0;
      try {
        for (const { store, text } of writeOrder) {
          for (const key of COPY_KEYS) {
            const next = key === "header" ? header : encoded[key].text;
            if (text[key] !== next) store.set(key, next);
          }
          written += 1;
        }
      } catch (error) {
        if (written === 0) throw error;
      }
      Object.assign(latest, encoded);
      return { data, mirrored: written === writeOrder.length };
    },
  };
}

/** True for a fresh install, and for one whose first write, which holds no board, was cut off. */
function neverCommitted(copies: Copy[]): boolean {
  return (
    copies.every(({ header, text }) => !header && "[]".startsWith(text.boards ?? "")) &&
    copies.some(({ text }) => COPY_KEYS.every((key) => text[key] === undefined))
  );
}
