import type { Drawings } from "../../kit";
import { BEDROOM } from "./bedroom";
import { KITCHEN } from "./kitchen";
import { MEALS } from "./meals";

export const HOME: Drawings = { ...BEDROOM, ...MEALS, ...KITCHEN };
