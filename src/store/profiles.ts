import { putProfile, removeProfile, selectProfile } from "@/lib/boards/changes";
import { type Profile, profileSchema } from "@/lib/schema";
import { tidy } from "@/lib/text";

import { commit } from "./saved";

/** The saved profile becomes the current one. */
export function saveProfile(profile: Profile): boolean {
  return commit((data) =>
    putProfile(data, profileSchema.parse({ ...profile, name: tidy(profile.name) })),
  );
}

export function switchProfile(profileId: string): boolean {
  return commit((data) => selectProfile(data, profileId));
}

export function deleteProfile(profileId: string): boolean {
  return commit((data) => removeProfile(data, profileId));
}
