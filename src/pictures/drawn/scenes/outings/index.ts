import type { Drawings } from "../../kit";

export const OUTINGS: Drawings = {};
