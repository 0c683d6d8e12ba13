import type { Likeness } from "@/constants/likeness";
import { currentProfile, profileOf } from "@/lib/boards/lookup";
import { useSaved } from "@/store/saved";

/** The likeness of a profile, or of the current one. */
export function useLikeness(profileId = ""): Likeness | null {
  return useSaved(({ data }) => (profileOf(data, profileId) ?? currentProfile(data)).likeness);
}
