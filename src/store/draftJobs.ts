import type { PictureStyle } from "@/constants/pictures";
import { type Draft, placeholderStep } from "@/lib/boards/draft";
import { currentProfile, profileOf } from "@/lib/boards/lookup";
import type { LabelsRequest } from "@/lib/suggestions/contract";
import { planDraft, planPicture } from "@/lib/suggestions/plan";
import { tidy, visibleLength } from "@/lib/text";

import { blankDraft, closeDraft, openDraft, rememberStyle, useDraft } from "./draft";
import { addTypedSteps, choosePicture, draftStep, replacePlaceholders } from "./draftSteps";
import { savedData } from "./saved";
import { createJobRunner } from "./suggestion";

/** The title is printed for the child, so a sentence serves only if the editor shows all of it. */
const TITLE_IN_SIGHT = 32;

/** The sentence with its names still in. It may title the draft, and never leaves the device. */
let asked: LabelsRequest | null = null;

function draftFor({ boardType, language, style }: LabelsRequest): Draft {
  rememberStyle(style);
  return { ...blankDraft(boardType), language, style };
}

/** A whole board from a sentence. Its steps live in the draft from the moment they arrive. */
export const boardJob = createJobRunner({
  onLabels(slots) {
    if (!asked) return;
    const draft = draftFor(asked);
    const sentence = tidy(asked.sentence);
    const title = visibleLength(sentence) <= TITLE_IN_SIGHT ? sentence : draft.title;
    const steps = slots.map(({ stepId, label }) => placeholderStep(stepId, label));
    openDraft({ ...draft, title, source: "ai", steps }, null);
  },
  onPicture(stepId, picture) {
    const waiting = draftStep(stepId)?.picture === null;
    if (waiting) choosePicture(stepId, picture);
    return waiting;
  },
});

/** One picture again, from the Picture Picker. */
export const pictureJob = createJobRunner({
  onPicture(stepId, picture) {
    choosePicture(stepId, picture);
    return true;
  },
});

// Saving or discarding a draft ends the work on it.
useDraft.subscribe(({ draft }, before) => {
  if (draft || !before.draft) return;
  boardJob.cancel();
  pictureJob.cancel();
});

/** False when too little is left to send. */
export function askForBoard(typed: LabelsRequest): boolean {
  const data = savedData();
  const plan = planDraft(typed, currentProfile(data), data.profiles);
  if (!plan) return false;
  closeDraft();
  asked = typed;
  boardJob.ask(plan);
  return true;
}

export function askForPicture(stepId: string, style: PictureStyle): boolean {
  const data = savedData();
  const owner = profileOf(data, useDraft.getState().draft?.profileId ?? "") ?? currentProfile(data);
  const plan = planPicture({ label: draftStep(stepId)?.label ?? "", style }, owner, data.profiles);
  if (plan) pictureJob.ask(plan, [{ stepId, label: plan.text, status: "waiting" }]);
  return plan !== null;
}

export function cancelBoardJob(): void {
  boardJob.cancel();
  closeDraft();
}

/** Opens the manual builder with the sentence already split into steps, on the device. */
export function buildByHand(typed: LabelsRequest): void {
  const blank = draftFor(typed);
  openDraft({ ...blank, entry: typed.sentence }, blank);
  addTypedSteps();
}

export function finishWithBuiltInPictures(): void {
  if (useDraft.getState().draft) void replacePlaceholders();
  else if (asked) buildByHand(asked);
  boardJob.finishEarly();
}
