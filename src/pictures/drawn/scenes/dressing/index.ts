import type { Drawings } from "../../kit";

export const DRESSING: Drawings = {};
