import { MAX_LENGTH } from "@/constants/boards";
import { i18n } from "@/i18n";
import { copyBoard, removeBoards } from "@/lib/boards/changes";
import { profileOf } from "@/lib/boards/lookup";
import type { SavedData } from "@/lib/schema";
import { clip } from "@/lib/text";
import { newId } from "@/platform/ids";

import { commit } from "./saved";

function withCopy(data: SavedData, boardId: string, profileId: string): SavedData {
  const source = data.boards.find(({ id }) => id === boardId);
  if (!source || !profileOf(data, profileId)) return data;
  const suffix = profileId === source.profileId ? i18n.t("home.copySuffix") : "";
  const title = clip(source.title, MAX_LENGTH.title - suffix.length) + suffix;
  const now = new Date().toISOString();
  const copy = { ...source, id: newId(), profileId, title, createdAt: now, updatedAt: now };
  return copyBoard(data, boardId, copy, newId);
}

/** Every profile gets its copy, or none does. */
export function duplicateBoard(boardId: string, profileIds: string[]): boolean {
  return commit((data) => profileIds.reduce((next, id) => withCopy(next, boardId, id), data));
}

export function deleteBoard(boardId: string): boolean {
  return commit((data) => removeBoards(data, ({ id }) => id === boardId));
}
