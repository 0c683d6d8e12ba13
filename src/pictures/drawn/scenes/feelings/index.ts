import type { Drawings } from "../../kit";

export const FEELINGS: Drawings = {};
