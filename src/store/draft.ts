import { create } from "zustand";

import type { BoardType } from "@/constants/boards";
import { DEFAULT_STYLE, type PictureStyle } from "@/constants/pictures";
import { i18n } from "@/i18n";
import { type Draft, draftOf, unusedTitle } from "@/lib/boards/draft";
import { currentProfile, newestFirst, showBoard } from "@/lib/boards/lookup";
import { newId } from "@/platform/ids";
import { deviceLanguage } from "@/platform/language";

import { cameraStash, STASH_KEY } from "./cameraStash";
import { releaseFiles, savedData } from "./saved";

type DraftState = {
  draft: Draft | null;
  /** The draft as it was opened. Null when all of it is unsaved work. */
  opened: Draft | null;
  /** Picture files written for this draft. Those that it does not save are deleted. */
  files: string[];
};

const CLOSED: DraftState = { draft: null, opened: null, files: [] };

export const useDraft = create<DraftState>(() => CLOSED);

let styleLastChosen: PictureStyle | undefined;

export function rememberStyle(style: PictureStyle): void {
  styleLastChosen = style;
}

export function lastUsedStyle(): PictureStyle {
  return styleLastChosen ?? newestFirst(savedData().boards)[0]?.style ?? DEFAULT_STYLE;
}

export function blankDraft(type: BoardType): Draft {
  const data = savedData();
  const profileId = currentProfile(data).id;
  const titles = data.boards
    .filter((board) => board.profileId === profileId)
    .map(({ title }) => title);
  return {
    id: newId(),
    profileId,
    title: unusedTitle(i18n.t(`boardTypes.${type}.name`), new Set(titles)),
    type,
    oneStepMode: false,
    source: "manual",
    language: deviceLanguage(),
    style: lastUsedStyle(),
    steps: [],
    entry: "",
    basedOn: null,
  };
}

export function closeDraft(): void {
  const { files } = useDraft.getState();
  useDraft.setState(CLOSED);
  clearStash();
  void releaseFiles(files);
}

export function openDraft(draft: Draft, opened: Draft | null = draft): void {
  closeDraft();
  useDraft.setState({ draft, opened });
}

export function openSavedBoard(boardId: string): void {
  const shown = showBoard(savedData(), boardId);
  if (shown) openDraft(draftOf(shown));
}

export function editDraft(change: (draft: Draft) => Draft): void {
  useDraft.setState(({ draft }) => ({ draft: draft && change(draft) }));
}

export function hasUnsavedChanges(): boolean {
  const { draft, opened } = useDraft.getState();
  return JSON.stringify(draft) !== JSON.stringify(opened);
}

/** Keeps the draft on disk while the camera is open for `stepId`. */
export function stashDraft(stepId: string): void {
  try {
    cameraStash.set(STASH_KEY, JSON.stringify({ state: useDraft.getState(), stepId }));
  } catch {
    // A full disk must not stop the camera. The draft is still in memory.
  }
}

export function clearStash(): void {
  if (cameraStash.get(STASH_KEY) !== undefined) cameraStash.clear();
}

/** Reopens the draft that was stashed when the app was killed, and names the camera's step. */
export function reopenStashedDraft(): string | null {
  try {
    const { state, stepId } = JSON.parse(cameraStash.get(STASH_KEY) ?? "");
    useDraft.setState(state);
    return stepId;
  } catch {
    return null;
  } finally {
    clearStash();
  }
}
