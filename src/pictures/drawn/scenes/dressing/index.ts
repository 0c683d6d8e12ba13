import type { Drawings } from "../../kit";
import { CHANGING } from "./changing";
import { GOING_OUT } from "./goingOut";

export const DRESSING: Drawings = { ...CHANGING, ...GOING_OUT };
