import { filesOf } from "@/lib/boards/lookup";
import type { Board, Profile, SavedData } from "@/lib/schema";

import { BACKUP_LIMITS, type BackupLimits } from "./limits";
import { encodeManifest } from "./manifest";

/** One profile's file. `number` counts from 1 to `total`, its profile's number of files. */
export type BackupPart = { data: SavedData; profileName: string; number: number; total: number };

/** Whether `data`, with files of these sizes, stays within what a restore accepts. */
export function fitsOneFile(
  data: SavedData,
  fileSizes: Map<string, number>,
  limits: BackupLimits = BACKUP_LIMITS,
): boolean {
  const paths = [...filesOf(data.pictures)];
  const manifest = encodeManifest(data, new Date(0).toISOString());
  const bytes = paths.reduce((sum, path) => sum + (fileSizes.get(path) ?? 0), manifest.length);
  return paths.length + 1 <= limits.entries && bytes <= limits.bytes;
}

/** One backup for each profile, and several for a profile that is too large by itself. */
export function splitByProfile(data: SavedData, fits: (part: SavedData) => boolean): BackupPart[] {
  const split = (profile: Profile, boards: Board[]): SavedData[] => {
    const part = keepOnly(data, profile, boards);
    if (boards.length <= 1 || fits(part)) return [part];
    const half = Math.ceil(boards.length / 2);
    return [...split(profile, boards.slice(0, half)), ...split(profile, boards.slice(half))];
  };

  return data.profiles.flatMap((profile) => {
    const boards = data.boards.filter(({ profileId }) => profileId === profile.id);
    return split(profile, boards).map((part, index, parts) => ({
      data: part,
      profileName: profile.name,
      number: index + 1,
      total: parts.length,
    }));
  });
}

function keepOnly(data: SavedData, profile: Profile, boards: Board[]): SavedData {
  const boardIds = new Set(boards.map(({ id }) => id));
  const steps = data.steps.filter(({ boardId }) => boardIds.has(boardId));
  const pictureIds = new Set(steps.map(({ pictureId }) => pictureId));
  return {
    profiles: [profile],
    boards,
    steps,
    pictures: data.pictures.filter(({ id }) => pictureIds.has(id)),
    settings: { ...data.settings, currentProfileId: profile.id },
  };
}
