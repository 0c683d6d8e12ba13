import type { SearchLanguage } from "@/constants/pictures";

import { ANIMALS } from "./animals";
import { BASICS } from "./basics";
import { CALM } from "./calm";
import { CELEBRATIONS } from "./celebrations";
import { CHORES } from "./chores";
import { CLOTHES } from "./clothes";
import { FEELINGS } from "./feelings";
import { FOOD } from "./food";
import { HEALTH } from "./health";
import { HOME } from "./home";
import { HYGIENE } from "./hygiene";
import { MEALS } from "./meals";
import { NATURE } from "./nature";
import { PEOPLE } from "./people";
import { PLACES } from "./places";
import { PLAY } from "./play";
import { SCHOOL } from "./school";
import { SPORT } from "./sport";
import { TALK } from "./talk";
import { TRAVEL } from "./travel";
import { WORK } from "./work";

/** Each row of `TRANSLATIONS` is a key, then one cell of phrases for each of these. */
export const TRANSLATED_COLUMNS: SearchLanguage[] = ["es", "fr", "de", "pt"];

export const TRANSLATIONS = [
  ANIMALS,
  BASICS,
  CALM,
  CELEBRATIONS,
  CHORES,
  CLOTHES,
  FEELINGS,
  FOOD,
  HEALTH,
  HOME,
  HYGIENE,
  MEALS,
  NATURE,
  PEOPLE,
  PLACES,
  PLAY,
  SCHOOL,
  SPORT,
  TALK,
  TRAVEL,
  WORK,
].join("");
