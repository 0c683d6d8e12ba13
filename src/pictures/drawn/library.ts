import type { Drawings } from "./kit";
import { OBJECTS } from "./objects";
import { CALM } from "./scenes/calm";
import { CHORES } from "./scenes/chores";
import { DRESSING } from "./scenes/dressing";
import { FEELINGS } from "./scenes/feelings";
import { HOME } from "./scenes/home";
import { HYGIENE } from "./scenes/hygiene";
import { OUTINGS } from "./scenes/outings";
import { PLAY } from "./scenes/play";
import { PORTRAITS } from "./scenes/portraits";
import { SCHOOL } from "./scenes/school";
import { THERAPY } from "./scenes/therapy";

export const GROUPS = {
  hygiene: HYGIENE,
  dressing: DRESSING,
  home: HOME,
  chores: CHORES,
  school: SCHOOL,
  therapy: THERAPY,
  outings: OUTINGS,
  play: PLAY,
  calm: CALM,
  feelings: FEELINGS,
  portraits: PORTRAITS,
  objects: OBJECTS,
} satisfies Record<string, Drawings>;

export const DRAWINGS = new Map(Object.values(GROUPS).flatMap((group) => Object.entries(group)));
