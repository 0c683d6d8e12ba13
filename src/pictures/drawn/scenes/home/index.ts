import type { Drawings } from "../../kit";
import { BEDROOM } from "./bedroom";
import { KITCHEN } from "./kitchen";
import { MEALS } from "./meals";
import { NAP } from "./nap";
import { TASTING } from "./tasting";

export const HOME: Drawings = { ...BEDROOM, ...NAP, ...MEALS, ...TASTING, ...KITCHEN };
