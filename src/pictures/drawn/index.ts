import { UNSET_LIKENESS, type Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";

import { remembered } from "../remembered";
import { makeStage } from "./figure/stage";
import { DRAWINGS, GROUPS } from "./library";
import { paintSvg } from "./paint/svg";

export const DRAWN_KEYS: string[] = [...DRAWINGS.keys()];

/** The drawings that show the child. */
export const SCENE_KEYS: string[] = DRAWN_KEYS.filter((key) => !(key in GROUPS.objects));

/** Room for the whole library on one child, and what other screens show. */
const pictures = remembered<string>(DRAWINGS.size + 50);

/** A whole square SVG on a transparent ground, or null for a key that we do not draw. */
export function drawOwnPicture(
  key: string,
  style: PictureStyle,
  likeness: Likeness | null,
): string | null {
  const drawing = DRAWINGS.get(key);
  if (!drawing) return null;
  return pictures(JSON.stringify([key, style, likeness]), () =>
    paintSvg(drawing(makeStage(style, likeness ?? UNSET_LIKENESS)), style),
  );
}
