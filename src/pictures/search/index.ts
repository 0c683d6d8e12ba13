import { SEARCH_LANGUAGES, type SearchLanguage } from "@/constants/pictures";

import type { Concept } from "../catalogue";
import { LEXICON_LOADERS } from "../generated/lexicons";
import { createLanguage, type Language } from "./language";

export type Finder = {
  /** The confident automatic pick. A wrong picture is worse than none. */
  match(label: string): Concept | null;
  /** For the picker: the confident pick first, then prefixes and near misses. */
  search(query: string, limit?: number): Concept[];
};

const DEFAULT_LIMIT = 60;
/** Reached when every word is listed, as it is or inflected. */
const FLUENT = 0.8;

/** English picture words that mean something else in a language written with the same letters. */
const FALSE_FRIENDS =
  /^\W*(band|blind|block|boot|box|bra|camera|cane|car|chair|chat|coin|crane|date|den|dose|doze|gift|hat|hen|jet|lake|latte|lime|mad|man|mate|mince|mist|pain|pan|pet|pie|point|red|rock|sad|salon|sang|stick|taste|ten|top|van)\W*$/i;
const ACCENTED = /[\u00c0-\u00ff]/;

const languages = new Map<SearchLanguage, Language>();
const finders = new Map<string, Finder>();

/** Only successes are kept, so a failed download is tried again. */
async function loadLanguage(code: SearchLanguage): Promise<Language> {
  const { LEXICON } = await LEXICON_LOADERS[code]();
  const language = languages.get(code) ?? createLanguage(LEXICON);
  languages.set(code, language);
  return language;
}

function createFinder(english: Language, own: Language | undefined): Finder {
  function match(label: string): Concept | null {
    if (own === english) return english.match(label)?.concept ?? null;
    // Plenty of people type English, or English brand names, on a phone set to another language.
    const fluency = english.fluency(label);
    // One word with an English-looking ending proves little: "cornes" are horns, not corn.
    const needed = /\s/.test(label.trim()) || !own ? FLUENT : 1;
    const isEnglish =
      fluency >= needed &&
      (own?.fluency(label) ?? 0) < FLUENT &&
      !FALSE_FRIENDS.test(label) &&
      !(own && ACCENTED.test(label.normalize("NFC")));
    return (isEnglish ? english : own)?.match(label)?.concept ?? null;
  }

  function search(query: string, limit = DEFAULT_LIMIT): Concept[] {
    const results = [...new Set([own, english])].flatMap((each) => each?.search(query) ?? []);
    return [...new Set([match(query) ?? [], results].flat())].slice(0, limit);
  }

  return { match, search };
}

/** Takes any BCP-47 tag. A language without keywords is searched in English. */
export async function loadFinder(language: string): Promise<Finder> {
  const base = language.toLowerCase().split(/[-_]/)[0];
  const code = SEARCH_LANGUAGES.find((known) => known === base);
  const [english, own] = await Promise.all([loadLanguage("en"), code && loadLanguage(code)]);
  const finder = finders.get(code ?? "other") ?? createFinder(english, own);
  finders.set(code ?? "other", finder);
  return finder;
}

/** For a label of unknown language. Null where our languages disagree, as on "pain". */
export async function matchInAnyLanguage(label: string): Promise<Concept | null> {
  const [english, all] = await Promise.all([
    loadLanguage("en"),
    Promise.all(SEARCH_LANGUAGES.map(loadLanguage)),
  ]);
  const best = Math.max(...all.map((language) => language.fluency(label)));
  const readers = all.filter((language) => language.fluency(label) === best);
  // English lists the most words, so when it knows these and picks nothing ("bad"), that counts.
  if (readers.includes(english) && !english.match(label)) return null;
  const picks = readers.flatMap((language) => language.match(label) ?? []);
  // A language that knows the whole phrase, as in "tee-shirt", beats one that knows a word of it.
  const longest = Math.max(...picks.map(({ words }) => words));
  const [only, ...others] = new Set(
    picks.filter(({ words }) => words === longest).map(({ concept }) => concept),
  );
  return others.length === 0 ? (only ?? null) : null;
}
