import type { Drawings } from "../../kit";
import { BODY_FEELINGS } from "./body";
import { MANNERS } from "./manners";
import { MOODS } from "./moods";

export const FEELINGS: Drawings = { ...MOODS, ...BODY_FEELINGS, ...MANNERS };
