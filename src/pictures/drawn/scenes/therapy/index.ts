import type { Drawings } from "../../kit";
import { CARE_SCENES } from "./careScenes";
import { CHECK_UP_SCENES } from "./checkUpScenes";
import { CLINIC_SCENES } from "./clinicScenes";
import { MOVEMENT_SCENES } from "./movementScenes";
import { SESSION_SCENES } from "./sessionScenes";
import { TALKING_SCENES } from "./talkingScenes";

export const THERAPY: Drawings = {
  ...TALKING_SCENES,
  ...SESSION_SCENES,
  ...CLINIC_SCENES,
  ...CHECK_UP_SCENES,
  ...CARE_SCENES,
  ...MOVEMENT_SCENES,
};
