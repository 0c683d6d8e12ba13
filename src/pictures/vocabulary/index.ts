import type { SearchLanguage } from "@/constants/pictures";

import type { Grammar } from "../search/lexicon";
import { ENGLISH, ENGLISH_WITHOUT_PICTURE } from "./english";
import { FRENCH, FRENCH_WITHOUT_PICTURE } from "./french";
import { GERMAN, GERMAN_WITHOUT_PICTURE } from "./german";
import { PORTUGUESE, PORTUGUESE_WITHOUT_PICTURE } from "./portuguese";
import { SPANISH, SPANISH_WITHOUT_PICTURE } from "./spanish";

// Only the build reads this folder. The app loads what it makes of it, one language at a time.

export { TRANSLATED_COLUMNS, TRANSLATIONS } from "./translations";

export const GRAMMARS: Record<SearchLanguage, Grammar> = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  pt: PORTUGUESE,
};

export const WITHOUT_PICTURE: Record<SearchLanguage, string> = {
  en: ENGLISH_WITHOUT_PICTURE,
  es: SPANISH_WITHOUT_PICTURE,
  fr: FRENCH_WITHOUT_PICTURE,
  de: GERMAN_WITHOUT_PICTURE,
  pt: PORTUGUESE_WITHOUT_PICTURE,
};
