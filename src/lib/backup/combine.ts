import type { SavedData } from "@/lib/schema";

/** The backup takes the device's place, except that it never turns remembered consent on. */
export function replaceData(device: SavedData, backup: SavedData): SavedData {
  const rememberConsent = device.settings.rememberConsent && backup.settings.rememberConsent;
  return { ...backup, settings: { ...backup.settings, rememberConsent } };
}

/** Adds the backup beside the device's data and settings. A clashing id gets a new one. */
export function mergeData(device: SavedData, backup: SavedData, newId: () => string): SavedData {
  const renamer = (existing: { id: string }[]): ((id: string) => string) => {
    const taken = new Set(existing.map(({ id }) => id));
    const renamed = new Map<string, string>();
    return (id) => {
      if (taken.has(id) && !renamed.has(id)) renamed.set(id, newId());
      return renamed.get(id) ?? id;
    };
  };
  const profileId = renamer(device.profiles);
  const boardId = renamer(device.boards);
  const stepId = renamer(device.steps);
  const pictureId = renamer(device.pictures);

  const profiles = backup.profiles.map((profile) => ({ ...profile, id: profileId(profile.id) }));
  const pictures = backup.pictures.map((picture) => ({ ...picture, id: pictureId(picture.id) }));
  const boards = backup.boards.map((board) => ({
    ...board,
    id: boardId(board.id),
    profileId: profileId(board.profileId),
  }));
  const steps = backup.steps.map((step) => ({
    ...step,
    id: stepId(step.id),
    boardId: boardId(step.boardId),
    pictureId: pictureId(step.pictureId),
  }));
  return {
    profiles: [...device.profiles, ...profiles],
    boards: [...device.boards, ...boards],
    steps: [...device.steps, ...steps],
    pictures: [...device.pictures, ...pictures],
    settings: device.settings,
  };
}
