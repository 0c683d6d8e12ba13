import type { SearchLanguage } from "@/constants/pictures";

import type { Grammar } from "../search/lexicon";
import { ENGLISH, ENGLISH_WITHOUT_PICTURE } from "./english";
import { FRENCH, GERMAN, PORTUGUESE, SPANISH } from "./otherLanguages";
import { AT_HOME } from "./translationsAtHome";
import { OUT_AND_ABOUT } from "./translationsOut";

// Only the build reads this folder. The app loads what it makes of it, one language at a time.

export const GRAMMARS: Record<SearchLanguage, Grammar> = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  pt: PORTUGUESE,
};

export const WITHOUT_PICTURE: Record<SearchLanguage, string> = {
  en: ENGLISH_WITHOUT_PICTURE,
  es: "vino, cerveza, fumar",
  fr: "vin, bière, fumer",
  de: "wein, bier, rauchen",
  pt: "vinho, cerveja, fumar",
};

/** Each row of `TRANSLATIONS` is a key, then one cell of phrases for each of these. */
export const TRANSLATED_COLUMNS: SearchLanguage[] = ["es", "fr", "de", "pt"];
export const TRANSLATIONS = AT_HOME + OUT_AND_ABOUT;
