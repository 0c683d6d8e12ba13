import type { Drawings } from "../../kit";
import { BODY_FEELINGS } from "./body";
import { BORED } from "./bored";
import { MANNERS } from "./manners";
import { MOODS } from "./moods";
import { SELF_CONSCIOUS } from "./selfConscious";

export const FEELINGS: Drawings = {
  ...MOODS,
  ...BORED,
  ...BODY_FEELINGS,
  ...MANNERS,
  ...SELF_CONSCIOUS,
};
