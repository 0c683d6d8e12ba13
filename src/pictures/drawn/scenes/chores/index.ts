import type { Drawings } from "../../kit";

export const CHORES: Drawings = {};
