import * as z from "zod";

import { type BoardType, MAX_LENGTH, MIN_SENTENCE_LENGTH, STEP_LIMITS } from "@/constants/boards";
import {
  HAIR_COLOURS,
  HAIR_STYLES,
  type Likeness,
  MOBILITY_AIDS,
  SKIN_TONES,
} from "@/constants/likeness";

import { boardTypeSchema, languageSchema, styleSchema, textSchema } from "../schema";
import { clip, tidy } from "../text";

export const LABELS_PATH = "/v1/labels";
export const PICTURE_PATH = "/v1/picture";

const setLikenessSchema = z.strictObject({
  skinTone: z.enum(SKIN_TONES).optional(),
  hairColour: z.enum(HAIR_COLOURS).optional(),
  hairStyle: z.enum(HAIR_STYLES).optional(),
  glasses: z.boolean().optional(),
  mobilityAid: z.enum(MOBILITY_AIDS).optional(),
});

export const labelsRequestSchema = z.strictObject({
  sentence: textSchema(MIN_SENTENCE_LENGTH, MAX_LENGTH.sentence),
  language: languageSchema,
  style: styleSchema,
  boardType: boardTypeSchema,
});

export const pictureRequestSchema = z.strictObject({
  label: textSchema(1, MAX_LENGTH.label),
  style: styleSchema,
  likeness: setLikenessSchema.optional(),
});

/** Not strict, so that an installed app still works when a newer gateway says more. */
export const labelsReplySchema = z.object({
  labels: z.array(z.string()),
  dropped: z.int().min(0).optional(),
});

export type SetLikeness = z.infer<typeof setLikenessSchema>;
export type LabelsRequest = z.infer<typeof labelsRequestSchema>;
export type PictureRequestBody = z.infer<typeof pictureRequestSchema>;
export type LabelsReply = z.infer<typeof labelsReplySchema>;
export type PictureReply = { bytes: Uint8Array; extension: "png" | "jpg" | "webp" };

export type SuggestionFailure = "offline" | "timeout" | "refused" | "busy" | "unavailable";

export class SuggestionError extends Error {
  readonly failure: SuggestionFailure;

  constructor(failure: SuggestionFailure) {
    super(`The suggestion failed: ${failure}`);
    this.name = "SuggestionError";
    this.failure = failure;
  }
}

/** A call rejects with a SuggestionError, or with an error named AbortError once cancelled. */
export interface SuggestionClient {
  labels(request: LabelsRequest, signal: AbortSignal): Promise<LabelsReply>;
  picture(request: PictureRequestBody, signal: AbortSignal): Promise<PictureReply>;
}

/** Only the attributes that are set, or undefined when there are none. */
export function setLikeness(likeness: Likeness | SetLikeness | null): SetLikeness | undefined {
  const attributes = setLikenessSchema
    .keyof()
    .options.map((name) => [name, likeness?.[name] ?? null] as const)
    .filter(([, value]) => value !== null);
  return attributes.length > 0 ? Object.fromEntries(attributes) : undefined;
}

/** Makes any list of labels fit a board. `dropped` counts those past the board's limit. */
export function fitLabels(labels: readonly string[], boardType: BoardType): LabelsReply {
  const usable = labels
    .map((label) => clip(tidy(label), MAX_LENGTH.label).trimEnd())
    .filter((label) => /[^\s\p{Cf}]/u.test(label));
  const kept = usable.slice(0, STEP_LIMITS[boardType].max);
  const dropped = usable.length - kept.length;
  return dropped > 0 ? { labels: kept, dropped } : { labels: kept };
}
