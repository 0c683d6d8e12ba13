import type { Drawings } from "../../kit";
import { CLINIC_SCENES } from "./clinicScenes";
import { SESSION_SCENES } from "./sessionScenes";
import { TALKING_SCENES } from "./talkingScenes";

export const THERAPY: Drawings = { ...TALKING_SCENES, ...SESSION_SCENES, ...CLINIC_SCENES };
