import { MAX_LENGTH } from "@/constants/boards";
import { i18n } from "@/i18n";
import { copyBoard, removeBoards } from "@/lib/boards/changes";
import { profileOf } from "@/lib/boards/lookup";
import { clip } from "@/lib/text";
import { newId } from "@/platform/ids";

import { commit } from "./saved";

export function duplicateBoard(boardId: string, profileId: string): boolean {
  return commit((data) => {
    const source = data.boards.find(({ id }) => id === boardId);
    if (!source || !profileOf(data, profileId)) return data;
    const suffix = profileId === source.profileId ? i18n.t("home.copySuffix") : "";
    const title = clip(source.title, MAX_LENGTH.title - suffix.length) + suffix;
    const now = new Date().toISOString();
    const copy = { ...source, id: newId(), profileId, title, createdAt: now, updatedAt: now };
    return copyBoard(data, boardId, copy, newId);
  });
}

export function deleteBoard(boardId: string): boolean {
  return commit((data) => removeBoards(data, ({ id }) => id === boardId));
}
