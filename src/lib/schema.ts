import * as z from "zod";

import { BOARD_TYPES, MAX_LENGTH, SPEECH_RATE } from "@/constants/boards";
import { HAIR_COLOURS, HAIR_STYLES, MOBILITY_AIDS, SKIN_TONES } from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";

import { visibleLength } from "./text";

export function textSchema(min: number, max: number): z.ZodString {
  return z
    .string()
    .refine((text) => visibleLength(text.trim()) >= min, `needs at least ${min} characters`)
    .refine((text) => visibleLength(text) <= max, `is longer than ${max} characters`);
}

const id = z.guid();
const moment = z.iso.datetime({ offset: true });

export const styleSchema = z.enum(PICTURE_STYLES);
export const boardTypeSchema = z.enum(BOARD_TYPES);
export const languageSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-z\d]{1,8})*$/i, "is not a BCP-47 language tag");

export const likenessSchema = z.object({
  skinTone: z.enum(SKIN_TONES).nullable(),
  hairColour: z.enum(HAIR_COLOURS).nullable(),
  hairStyle: z.enum(HAIR_STYLES).nullable(),
  glasses: z.boolean().nullable(),
  mobilityAid: z.enum(MOBILITY_AIDS).nullable(),
});

export const profileSchema = z.object({
  id,
  name: textSchema(1, MAX_LENGTH.name),
  likeness: likenessSchema.nullable(),
  createdAt: moment,
});

export const boardSchema = z.object({
  id,
  profileId: id,
  title: textSchema(1, MAX_LENGTH.title),
  type: boardTypeSchema,
  oneStepMode: z.boolean(),
  source: z.enum(["manual", "ai"]),
  language: languageSchema,
  style: styleSchema,
  createdAt: moment,
  updatedAt: moment,
});

export const stepSchema = z.object({
  id,
  boardId: id,
  position: z.int().min(0),
  label: textSchema(1, MAX_LENGTH.label),
  speechText: textSchema(0, MAX_LENGTH.speechText).nullable(),
  pictureId: id,
  /** Present when the app picked the picture, so that a new label may pick again. */
  autoPicture: z.literal(true).optional(),
});

export const pictureSchema = z.object({
  id,
  kind: z.enum(["builtin", "photo", "generated"]),
  style: styleSchema.nullable(),
  localPath: z.string(),
  builtinKey: z.string().nullable(),
});

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max),
  rememberConsent: z.boolean(),
  currentProfileId: id,
});

export const savedDataSchema = z.object({
  profiles: z.array(profileSchema).min(1),
  boards: z.array(boardSchema),
  steps: z.array(stepSchema),
  pictures: z.array(pictureSchema),
  settings: settingsSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type Board = z.infer<typeof boardSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Picture = z.infer<typeof pictureSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SavedData = z.infer<typeof savedDataSchema>;

/** What it takes to show a picture, stored or not. */
export type PictureSource = Omit<Picture, "id">;
