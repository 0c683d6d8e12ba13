import type { Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";

export const SCENE_KEYS: string[] = [];
export const DRAWN_KEYS: string[] = [];

/** A whole square SVG on a transparent ground, or null for a key that we do not draw. */
export function drawOwnPicture(
  key: string,
  style: PictureStyle,
  likeness: Likeness | null,
): string | null {
  return null;
}
