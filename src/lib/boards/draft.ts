import { MAX_LENGTH, STEP_LIMITS } from "@/constants/boards";
import { type PictureStyle, WORDS_ONLY_KEY } from "@/constants/pictures";

import type { Board, PictureSource } from "../schema";
import { tidy, visibleLength } from "../text";
import { builtinPicture, type ShownBoard } from "./lookup";

export type DraftStep = {
  id: string;
  label: string;
  speechText: string;
  /** Null while a generated picture is on its way or has failed. */
  picture: PictureSource | null;
  /** The label that the app picked the picture for. Null when it must not pick again. */
  matchedFor: string | null;
};

export type Draft = Omit<Board, "createdAt" | "updatedAt"> & {
  steps: DraftStep[];
  /** Text in "Add steps" that has not become steps yet. */
  entry: string;
  /** The saved board's `updatedAt` when editing began. Null for a new board. */
  basedOn: string | null;
};

/** Far above any board's limit, so that a stray paste cannot freeze the editor. */
export const ENTRY_LIMITS = { characters: 5000, steps: 100 } as const;

export function draftOf({ board, steps }: ShownBoard): Draft {
  const { createdAt, updatedAt, ...fields } = board;
  return {
    ...fields,
    entry: "",
    basedOn: updatedAt,
    steps: steps.map(({ id, label, speechText, picture, autoPicture }) => ({
      id,
      label,
      speechText: speechText ?? "",
      picture,
      matchedFor: autoPicture ? label : null,
    })),
  };
}

export function placeholderStep(id: string, label: string): DraftStep {
  return { id, label, speechText: "", picture: null, matchedFor: null };
}

/** Hands a placeholder to automatic matching. It shows its words until a match is found. */
export function withoutPlaceholder(step: DraftStep, style: PictureStyle): DraftStep {
  if (step.picture) return step;
  return { ...step, picture: builtinPicture(WORDS_ONLY_KEY, style), matchedFor: "" };
}

export function needsMatch(step: DraftStep): boolean {
  return step.matchedFor !== null && step.matchedFor !== step.label;
}

export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(Math.max(to, 0), 0, ...rest.splice(from, 1));
  return rest;
}

/** Redraws built-in pictures. Photos and generated pictures stay as they are. */
export function restyled(draft: Draft, style: PictureStyle): Draft {
  const steps = draft.steps.map((step) =>
    step.picture?.kind === "builtin" ? { ...step, picture: { ...step.picture, style } } : step,
  );
  return { ...draft, style, steps };
}

/** How many visible characters `text` is over `max` once tidied. */
export function excess(text: string, max: number): number {
  return Math.max(0, visibleLength(tidy(text)) - max);
}

/** Positive: steps to remove. Negative: steps to add. */
export function surplusSteps({ type, steps }: Pick<Draft, "type" | "steps">): number {
  const { min, max } = STEP_LIMITS[type];
  return steps.length > max ? steps.length - max : Math.min(0, steps.length - min);
}

export type DraftProblem = { kind: "title" | "count" } | { kind: "step"; index: number };

export function firstProblem(draft: Draft): DraftProblem | null {
  const unfit = (text: string, max: number): boolean => !tidy(text) || excess(text, max) > 0;
  if (surplusSteps(draft) !== 0) return { kind: "count" };
  if (unfit(draft.title, MAX_LENGTH.title)) return { kind: "title" };
  const index = draft.steps.findIndex(
    ({ label, speechText }) =>
      unfit(label, MAX_LENGTH.label) || excess(speechText, MAX_LENGTH.speechText) > 0,
  );
  return index < 0 ? null : { kind: "step", index };
}

/** "Routine", then "Routine 2", so that boards saved without typing a title can be told apart. */
export function unusedTitle(name: string, taken: Set<string>): string {
  let title = name;
  for (let number = 2; taken.has(title); number += 1) title = `${name} ${number}`;
  return title;
}
