import { randomUUID } from "node:crypto";

import type { BoardType } from "@/constants/boards";
import type { Likeness } from "@/constants/likeness";
import { type PictureStyle, WORDS_ONLY_KEY } from "@/constants/pictures";
import { freshData, putBoard } from "@/lib/boards/changes";
import { builtinPicture } from "@/lib/boards/lookup";
import type { SavedData } from "@/lib/schema";
import type { KeyValue } from "@/lib/storage/copy";
import { twoCopies } from "@/lib/storage/twoCopies";

export type SampleBoard = {
  title: string;
  type?: BoardType;
  oneStepMode?: boolean;
  style?: PictureStyle;
  language?: string;
  /** "Label" for a words-only card, or [label, picture key, spoken text]. */
  steps: (string | [string, string, string?])[];
};

const EDITED = Date.parse("2027-01-04T08:00:00Z");

/** One profile with these boards. The first is the newest, so Home lists them in this order. */
export function sampleData(
  boards: SampleBoard[],
  profile: { name?: string; likeness?: Likeness } = {},
): SavedData {
  const profileId = randomUUID();
  let data = freshData(profileId, new Date(EDITED).toISOString());
  data = { ...data, profiles: data.profiles.map((each) => ({ ...each, ...profile })) };
  boards.forEach(({ steps, ...fields }, index) => {
    const at = new Date(EDITED - index * 60_000).toISOString();
    const board = {
      id: randomUUID(),
      profileId,
      type: "routine" as const,
      oneStepMode: false,
      source: "manual" as const,
      language: "en-GB",
      style: "illustration" as const,
      createdAt: at,
      updatedAt: at,
      ...fields,
    };
    const contents = steps.map((step) => {
      const [label, key, speechText = null] =
        typeof step === "string" ? [step, WORDS_ONLY_KEY] : step;
      return { id: randomUUID(), label, speechText, picture: builtinPicture(key, board.style) };
    });
    data = putBoard(data, board, contents, randomUUID);
  });
  return data;
}

/** The spec's in-memory stand-in for one MMKV instance. */
export function memoryStore(entries = new Map<string, string>(), prefix = ""): KeyValue {
  const keys = () => [...entries.keys()].filter((key) => key.startsWith(prefix));
  return {
    get: (key) => entries.get(prefix + key),
    set: (key, value) => void entries.set(prefix + key, value),
    keys: () => keys().map((key) => key.slice(prefix.length)),
    clear: () => keys().forEach((key) => entries.delete(key)),
  };
}

/** Both copies, under the keys that MMKV uses in a browser's localStorage. */
export function browserCopies(entries: Map<string, string>) {
  return twoCopies([memoryStore(entries, "copy-a\\"), memoryStore(entries, "copy-b\\")]);
}
