import type { Drawings } from "../../kit";
import { MOVING_SCENES } from "./movingScenes";
import { TRAVEL_SCENES } from "./travelScenes";

export const OUTINGS: Drawings = { ...MOVING_SCENES, ...TRAVEL_SCENES };
