import type { Drawings } from "../../kit";
import { CARING } from "./caring";
import { CLEANING } from "./cleaning";
import { LAUNDRY } from "./laundry";
import { MEALTIME } from "./mealtime";

export const CHORES: Drawings = { ...MEALTIME, ...CLEANING, ...LAUNDRY, ...CARING };
