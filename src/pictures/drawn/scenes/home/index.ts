import type { Drawings } from "../../kit";
import { BEDROOM } from "./bedroom";
import { KITCHEN } from "./kitchen";
import { MEALS } from "./meals";
import { NAP } from "./nap";

export const HOME: Drawings = { ...BEDROOM, ...NAP, ...MEALS, ...KITCHEN };
