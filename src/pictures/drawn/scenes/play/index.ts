import type { Drawings } from "../../kit";
import { ACTIVE_PLAY } from "./active";
import { APPARATUS_PLAY } from "./apparatus";
import { GAMES } from "./games";
import { SCREEN_PLAY } from "./screens";
import { TABLE_PLAY } from "./tabletop";
import { WATER_PLAY } from "./water";

export const PLAY: Drawings = {
  ...TABLE_PLAY,
  ...ACTIVE_PLAY,
  ...SCREEN_PLAY,
  ...WATER_PLAY,
  ...GAMES,
  ...APPARATUS_PLAY,
};
