import { recoverPendingPhoto } from "@/platform/photos";

import { reopenStashedDraft, useDraft } from "./draft";
import { choosePhoto } from "./draftSteps";
import { sweepStrayFiles } from "./saved";

/**
 * Picks up after the last run: reopens a draft that was killed behind the camera, and deletes
 * files that nothing uses. True when there is a draft to show.
 */
export async function resumeAfterRestart(): Promise<boolean> {
  const stepId = useDraft.getState().draft ? null : reopenStashedDraft();
  await sweepStrayFiles((path) => useDraft.getState().files.includes(path)).catch(() => {});
  if (stepId === null) return false;
  const photo = await recoverPendingPhoto().catch(() => null);
  if (photo) choosePhoto(stepId, photo);
  return true;
}
