import type { Drawings } from "../../kit";
import { ART_SCENES } from "./artScenes";
import { CLASS_SCENES } from "./classScenes";
import { DESK_SCENES } from "./deskScenes";
import { GROUP_SCENES } from "./groupScenes";
import { SHARING } from "./sharing";

export const SCHOOL: Drawings = {
  ...DESK_SCENES,
  ...ART_SCENES,
  ...CLASS_SCENES,
  ...GROUP_SCENES,
  ...SHARING,
};
