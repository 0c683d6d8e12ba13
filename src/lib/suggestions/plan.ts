import { DEFAULT_PROFILE_NAME } from "@/constants/boards";
import type { PictureStyle } from "@/constants/pictures";

import type { Profile } from "../schema";
import { tidy } from "../text";
import {
  type LabelsRequest,
  labelsRequestSchema,
  type PictureRequestBody,
  pictureRequestSchema,
  type SetLikeness,
  setLikeness,
} from "./contract";
import { removeNames } from "./removeNames";

/** All that a job may send. The consent sheet shows this, and the job sends nothing else. */
export type Plan = {
  /** Null when one picture is generated again. */
  labelsRequest: LabelsRequest | null;
  /** The sentence, or the one label, exactly as it is sent. */
  text: string;
  style: PictureStyle;
  likeness: SetLikeness | undefined;
  removedWords: string[];
};

function withoutNames(text: string, profiles: Profile[]): { text: string; removed: string[] } {
  const given = profiles.map(({ name }) => name).filter((name) => name !== DEFAULT_PROFILE_NAME);
  return removeNames(text, given);
}

/** Null when too little is left to send once names are removed. */
export function planDraft(typed: LabelsRequest, owner: Profile, profiles: Profile[]): Plan | null {
  // Line breaks separate steps, so they are kept.
  const lines = typed.sentence
    .split(/\r\n?|\n/)
    .map(tidy)
    .filter(Boolean);
  const { text, removed } = withoutNames(lines.join("\n"), profiles);
  const { data } = labelsRequestSchema.safeParse({ ...typed, sentence: text });
  if (!data) return null;
  const likeness = setLikeness(owner.likeness);
  return { labelsRequest: data, text, style: data.style, likeness, removedWords: removed };
}

export function planPicture(
  typed: { label: string; style: PictureStyle },
  owner: Profile,
  profiles: Profile[],
): Plan | null {
  const { text, removed } = withoutNames(tidy(typed.label), profiles);
  const likeness = setLikeness(owner.likeness);
  const plan = { labelsRequest: null, text, style: typed.style, likeness, removedWords: removed };
  return pictureRequest(plan, text, profiles) && plan;
}

/** A suggested label can hold a name too, so each one is cleared before it is sent back. */
export function pictureRequest(
  { style, likeness }: Plan,
  label: string,
  profiles: Profile[],
): PictureRequestBody | null {
  const request = {
    label: withoutNames(label, profiles).text,
    style,
    ...(likeness && { likeness }),
  };
  return pictureRequestSchema.safeParse(request).data ?? null;
}
