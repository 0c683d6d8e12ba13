import type { Drawings } from "../../kit";

export const HYGIENE: Drawings = {};
