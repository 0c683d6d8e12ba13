import type { Drawings } from "../../kit";

export const SCHOOL: Drawings = {};
