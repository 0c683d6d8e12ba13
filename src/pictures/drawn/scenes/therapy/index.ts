import type { Drawings } from "../../kit";

export const THERAPY: Drawings = {};
