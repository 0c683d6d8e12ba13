import type { Drawings } from "../../kit";

export const PORTRAITS: Drawings = {};
