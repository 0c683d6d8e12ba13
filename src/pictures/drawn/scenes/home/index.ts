import type { Drawings } from "../../kit";

export const HOME: Drawings = {};
