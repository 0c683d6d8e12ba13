import type { Drawings } from "../../kit";

export const PLAY: Drawings = {};
