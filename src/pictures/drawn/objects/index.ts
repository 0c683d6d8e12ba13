import type { Drawings } from "../kit";

export const OBJECTS: Drawings = {};
