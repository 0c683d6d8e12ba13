import type { Drawings } from "../../kit";

export const CALM: Drawings = {};
