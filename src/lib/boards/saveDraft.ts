import { WORDS_ONLY_KEY } from "@/constants/pictures";

import { boardSchema, type SavedData, stepSchema } from "../schema";
import { tidy } from "../text";
import { putBoard, type StepContent } from "./changes";
import type { Draft } from "./draft";
import { builtinPicture, currentProfile, profileOf } from "./lookup";

const contentSchema = stepSchema.omit({ boardId: true, position: true, pictureId: true });

/** Loads the validators, which would otherwise hold up the first Save. */
export function warmSaving(): void {
  for (const schema of [boardSchema, contentSchema]) schema.safeParse({});
}

/** Throws on a draft that would not pass the schemas, so that nothing invalid is ever stored. */
export function withDraftSaved(
  data: SavedData,
  draft: Draft,
  now: string,
  newId: () => string,
): SavedData {
  const stored = data.boards.find(({ id }) => id === draft.id);
  // Another tab saved this board meanwhile. Both versions are kept.
  const forked = stored !== undefined && stored.updatedAt !== draft.basedOn;

  const board = boardSchema.parse({
    ...draft,
    id: forked ? newId() : draft.id,
    profileId: (profileOf(data, draft.profileId) ?? currentProfile(data)).id,
    title: tidy(draft.title),
    createdAt: stored && !forked ? stored.createdAt : now,
    updatedAt: now,
  });
  const contents = draft.steps.map((step): StepContent => ({
    ...contentSchema.parse({
      id: forked ? newId() : step.id,
      label: tidy(step.label),
      speechText: tidy(step.speechText) || null,
      ...(step.matchedFor !== null && { autoPicture: true }),
    }),
    picture: step.picture ?? builtinPicture(WORDS_ONLY_KEY, draft.style),
  }));
  return putBoard(data, board, contents, newId);
}
