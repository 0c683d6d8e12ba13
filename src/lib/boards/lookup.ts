import type { Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";
import { WORDS_ONLY_KEY } from "@/constants/pictures";

import type { Board, Picture, PictureSource, Profile, SavedData, Step } from "../schema";

export type ShownStep = Step & { picture: PictureSource };
export type ShownBoard = { board: Board; steps: ShownStep[]; likeness: Likeness | null };

export function builtinPicture(key: string, style: PictureStyle): PictureSource {
  return { kind: "builtin", style, localPath: "", builtinKey: key };
}

/** Collections are replaced, never changed, so an index lasts as long as its collection. */
function indexed<Source extends object, Index>(
  build: (source: Source) => Index,
): (source: Source) => Index {
  const indexes = new WeakMap<Source, Index>();
  return (source) => {
    if (!indexes.has(source)) indexes.set(source, build(source));
    return indexes.get(source) as Index;
  };
}

const stepsByBoard = indexed((steps: Step[]) => {
  const groups = new Map<string, Step[]>();
  for (const step of steps) {
    const group = groups.get(step.boardId);
    if (group) group.push(step);
    else groups.set(step.boardId, [step]);
  }
  return groups;
});

const picturesById = indexed(
  (pictures: Picture[]) => new Map(pictures.map((picture) => [picture.id, picture])),
);

/** A board's steps in order, each with its picture in the style that it is drawn in. */
export function stepsOf(data: Pick<SavedData, "steps" | "pictures">, board: Board): ShownStep[] {
  const pictures = picturesById(data.pictures);
  return (stepsByBoard(data.steps).get(board.id) ?? [])
    .map((step): ShownStep => {
      const stored = pictures.get(step.pictureId);
      if (stored && stored.kind !== "builtin") {
        const { kind, style, localPath } = stored;
        return { ...step, picture: { kind, style, localPath, builtinKey: null } };
      }
      const key = stored?.builtinKey ?? WORDS_ONLY_KEY;
      return { ...step, picture: builtinPicture(key, stored?.style ?? board.style) };
    })
    .sort((a, b) => a.position - b.position);
}

export function profileOf(data: SavedData, id: string): Profile | undefined {
  return data.profiles.find((profile) => profile.id === id);
}

export function currentProfile(data: SavedData): Profile {
  return profileOf(data, data.settings.currentProfileId) ?? (data.profiles[0] as Profile);
}

export function showBoard(data: SavedData, boardId: string): ShownBoard | null {
  const board = data.boards.find(({ id }) => id === boardId);
  if (!board) return null;
  const likeness = profileOf(data, board.profileId)?.likeness ?? null;
  return { board, steps: stepsOf(data, board), likeness };
}

export function newestFirst(boards: Board[]): Board[] {
  return boards
    .map((board) => ({ board, edited: Date.parse(board.updatedAt) }))
    .sort((a, b) => b.edited - a.edited)
    .map(({ board }) => board);
}

export function boardsOf(boards: Board[], profileId: string): Board[] {
  return newestFirst(boards.filter((board) => board.profileId === profileId));
}

export function filesOf(pictures: Picture[]): Set<string> {
  return new Set(pictures.map(({ localPath }) => localPath).filter(Boolean));
}
