import type { Drawings } from "../../kit";
import { BODY_FEELINGS } from "./body";
import { BORED } from "./bored";
import { MANNERS } from "./manners";
import { MOODS } from "./moods";

export const FEELINGS: Drawings = { ...MOODS, ...BORED, ...BODY_FEELINGS, ...MANNERS };
