import type { Drawings } from "../../kit";
import { CARE } from "./care";
import { HAIR } from "./hair";
import { TEETH } from "./teeth";
import { WASHING } from "./washing";

export const HYGIENE: Drawings = { ...TEETH, ...WASHING, ...HAIR, ...CARE };
