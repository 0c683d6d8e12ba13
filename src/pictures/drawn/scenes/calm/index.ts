import type { Drawings } from "../../kit";
import { COMFORTS } from "./comforts";
import { STRATEGIES } from "./strategies";

export const CALM: Drawings = { ...STRATEGIES, ...COMFORTS };
