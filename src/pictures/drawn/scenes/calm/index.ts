import type { Drawings } from "../../kit";
import { BEANBAG } from "./beanbag";
import { COMFORTS } from "./comforts";
import { STRATEGIES } from "./strategies";

export const CALM: Drawings = { ...STRATEGIES, ...COMFORTS, ...BEANBAG };
