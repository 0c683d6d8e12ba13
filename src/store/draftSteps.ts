import { type PictureStyle, WORDS_ONLY_KEY } from "@/constants/pictures";
import {
  type DraftStep,
  ENTRY_LIMITS,
  firstProblem,
  moved,
  needsMatch,
  placeholderStep,
  restyled,
  withoutPlaceholder,
} from "@/lib/boards/draft";
import { builtinPicture } from "@/lib/boards/lookup";
import { withDraftSaved } from "@/lib/boards/saveDraft";
import type { PictureSource } from "@/lib/schema";
import { splitSteps } from "@/lib/sentences/splitSteps";
import { tidy } from "@/lib/text";
import { loadFinder } from "@/pictures/search";
import { newId } from "@/platform/ids";

import { closeDraft, editDraft, rememberStyle, useDraft } from "./draft";
import { commit, releaseFiles } from "./saved";

function editSteps(change: (step: DraftStep, style: PictureStyle) => DraftStep): void {
  editDraft((draft) => ({ ...draft, steps: draft.steps.map((step) => change(step, draft.style)) }));
}

function editStep(id: string, change: (step: DraftStep, style: PictureStyle) => DraftStep): void {
  editSteps((step, style) => (step.id === id ? change(step, style) : step));
}

export function draftStep(id: string): DraftStep | undefined {
  return useDraft.getState().draft?.steps.find((step) => step.id === id);
}

/** Picks a built-in picture for each step whose label is new and whose picture nobody chose. */
export async function matchPictures(): Promise<void> {
  const { draft } = useDraft.getState();
  if (!draft?.steps.some(needsMatch)) return;
  const finder = await loadFinder(draft.language).catch(() => null);
  editSteps((step, style) => {
    if (!needsMatch(step)) return step;
    const key = finder?.match(step.label)?.key ?? WORDS_ONLY_KEY;
    const picture = builtinPicture(key, step.picture?.style ?? style);
    return { ...step, picture, matchedFor: finder ? step.label : "" };
  });
}

export type EntryProblem = "tooMuchText" | "noStepsInText";

/** Turns the text in "Add steps" into steps. Text that is refused stays in the field. */
export function addTypedSteps(): EntryProblem | null {
  const { draft } = useDraft.getState();
  if (!draft || !tidy(draft.entry)) return null;
  if (draft.entry.length > ENTRY_LIMITS.characters) return "tooMuchText";
  const labels = splitSteps(draft.entry, draft.language, draft.type);
  if (labels.length === 0) return "noStepsInText";
  if (draft.steps.length + labels.length > ENTRY_LIMITS.steps) return "tooMuchText";

  const added = labels.map((label) =>
    withoutPlaceholder(placeholderStep(newId(), label), draft.style),
  );
  editDraft(() => ({ ...draft, entry: "", steps: [...draft.steps, ...added] }));
  void matchPictures();
  return null;
}

/** A picture on its way was asked for with the old label, so a new label gives it up. */
export function setStepLabel(id: string, label: string): void {
  editStep(id, (step, style) => ({ ...withoutPlaceholder(step, style), label }));
}

export function setSpokenText(id: string, speechText: string): void {
  editStep(id, (step) => ({ ...step, speechText }));
}

export function choosePicture(id: string, picture: PictureSource): void {
  if (!draftStep(id)) return void releaseFiles([picture.localPath].filter(Boolean));
  if (picture.localPath)
    useDraft.setState(({ files }) => ({ files: [...files, picture.localPath] }));
  editStep(id, (step) => ({ ...step, picture, matchedFor: null }));
}

export function choosePhoto(id: string, localPath: string): void {
  choosePicture(id, { kind: "photo", style: null, localPath, builtinKey: null });
}

export function setStepStyle(id: string, style: PictureStyle): void {
  editStep(id, (step) =>
    step.picture?.kind === "builtin" ? { ...step, picture: { ...step.picture, style } } : step,
  );
}

export function moveStep(from: number, to: number): void {
  editDraft((draft) => ({ ...draft, steps: moved(draft.steps, from, to) }));
}

export function removeStep(id: string): void {
  editDraft((draft) => ({ ...draft, steps: draft.steps.filter((step) => step.id !== id) }));
}

export function setBoardStyle(style: PictureStyle): void {
  rememberStyle(style);
  editDraft((draft) => restyled(draft, style));
}

/** Labels mean other things in another language, so the app's own picks are made again. */
export function setBoardLanguage(language: string): void {
  editDraft((draft) => ({ ...draft, language }));
  editSteps((step) => (step.matchedFor === null ? step : { ...step, matchedFor: "" }));
  void matchPictures();
}

export function replacePlaceholders(): Promise<void> {
  editSteps(withoutPlaceholder);
  return matchPictures();
}

export type SaveOutcome = "saved" | "blocked" | "failed" | EntryProblem;

/** Includes text still being typed. Anything but "saved" leaves the draft open. */
export async function saveDraft(): Promise<SaveOutcome> {
  const entryProblem = addTypedSteps();
  if (entryProblem) return entryProblem;
  const typed = useDraft.getState().draft;
  if (!typed || firstProblem(typed)) return "blocked";

  await replacePlaceholders();
  const { draft } = useDraft.getState();
  if (draft?.id !== typed.id || firstProblem(draft)) return "blocked";
  if (!commit((data) => withDraftSaved(data, draft, new Date().toISOString(), newId)))
    return "failed";
  rememberStyle(draft.style);
  closeDraft();
  return "saved";
}
