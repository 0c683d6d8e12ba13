import type { ReactElement } from "react";

import type { Likeness } from "@/constants/likeness";
import { builtinPicture } from "@/lib/boards/lookup";

import { PictureCard } from "./PictureCard";

const PORTRAIT = builtinPicture("portrait", "illustration");

export function Avatar({ likeness }: { likeness: Likeness | null }): ReactElement {
  return <PictureCard round picture={PORTRAIT} label="" likeness={likeness} size={36} />;
}
