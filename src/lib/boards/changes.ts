import { DEFAULT_PROFILE_NAME } from "@/constants/boards";

import type { Board, PictureSource, Profile, SavedData, Step } from "../schema";

export type StepContent = Pick<Step, "id" | "label" | "speechText" | "autoPicture"> & {
  picture: PictureSource;
};

export function freshData(profileId: string, now: string): SavedData {
  return {
    profiles: [{ id: profileId, name: DEFAULT_PROFILE_NAME, likeness: null, createdAt: now }],
    boards: [],
    steps: [],
    pictures: [],
    settings: { voiceOn: true, speechRate: 1, rememberConsent: false, currentProfileId: profileId },
  };
}

function upsert<Item extends { id: string }>(items: Item[], next: Item): Item[] {
  return items.some(({ id }) => id === next.id)
    ? items.map((item) => (item.id === next.id ? next : item))
    : [...items, next];
}

function withoutUnusedPictures(data: SavedData): SavedData {
  const used = new Set(data.steps.map(({ pictureId }) => pictureId));
  const pictures = data.pictures.filter(({ id }) => used.has(id));
  return pictures.length === data.pictures.length ? data : { ...data, pictures };
}

function samePicture(a: PictureSource, b: PictureSource): boolean {
  return (
    a.builtinKey === b.builtinKey &&
    a.localPath === b.localPath &&
    a.style === b.style &&
    a.kind === b.kind
  );
}

/** Adds or replaces a board. Steps that show the same picture share its record. */
export function putBoard(
  data: SavedData,
  board: Board,
  contents: StepContent[],
  newId: () => string,
): SavedData {
  let { pictures } = data;
  const steps = contents.map(({ picture, ...content }, position): Step => {
    let record = pictures.find((stored) => samePicture(stored, picture));
    if (!record) {
      record = { ...picture, id: newId() };
      pictures = [...pictures, record];
    }
    return { ...content, boardId: board.id, position, pictureId: record.id };
  });
  return withoutUnusedPictures({
    ...data,
    boards: upsert(data.boards, board),
    steps: data.steps.filter(({ boardId }) => boardId !== board.id).concat(steps),
    pictures,
  });
}

export function copyBoard(
  data: SavedData,
  sourceId: string,
  copy: Board,
  newId: () => string,
): SavedData {
  const steps = data.steps
    .filter(({ boardId }) => boardId === sourceId)
    .map((step) => ({ ...step, id: newId(), boardId: copy.id }));
  return { ...data, boards: [...data.boards, copy], steps: data.steps.concat(steps) };
}

export function removeBoards(data: SavedData, matches: (board: Board) => boolean): SavedData {
  const removed = new Set(data.boards.filter(matches).map(({ id }) => id));
  return withoutUnusedPictures({
    ...data,
    boards: data.boards.filter(({ id }) => !removed.has(id)),
    steps: data.steps.filter(({ boardId }) => !removed.has(boardId)),
  });
}

export function selectProfile(data: SavedData, profileId: string): SavedData {
  if (!data.profiles.some(({ id }) => id === profileId)) return data;
  return { ...data, settings: { ...data.settings, currentProfileId: profileId } };
}

export function putProfile(data: SavedData, profile: Profile): SavedData {
  return selectProfile({ ...data, profiles: upsert(data.profiles, profile) }, profile.id);
}

export function removeProfile(data: SavedData, profileId: string): SavedData {
  const profiles = data.profiles.filter(({ id }) => id !== profileId);
  const [first] = profiles;
  if (!first) throw new Error("The last profile cannot be deleted");
  const rest = removeBoards({ ...data, profiles }, (board) => board.profileId === profileId);
  return data.settings.currentProfileId === profileId ? selectProfile(rest, first.id) : rest;
}
