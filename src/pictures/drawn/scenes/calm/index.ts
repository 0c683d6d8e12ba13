import type { Drawings } from "../../kit";
import { BEANBAG } from "./beanbag";
import { COMFORTS } from "./comforts";
import { COPING } from "./coping";
import { STRATEGIES } from "./strategies";

export const CALM: Drawings = { ...STRATEGIES, ...COMFORTS, ...BEANBAG, ...COPING };
