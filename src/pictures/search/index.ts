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

/** English picture words that mean something else in a language written with the same letters. */
const FALSE_FRIENDS =
  /^\W*(bad|boot|camera|cane|car|chair|chat|coin|cola|cot|dad|den|fart|gift|hat|hen|hug|ill|lake|mad|mama|man|nap|pain|pan|pen|pet|pie|pin|rock|run|sad|salsa|sand|sing|ski|slide|stop|sun|ten|tie|toe|tub|van|vest|wall|war)\W*$/i;

const languages = new Map<SearchLanguage, Language>();
const finders = new Map<string, Finder>();

/** Only successes are kept, so a failed download is tried again. */
async function loadLanguage(code: SearchLanguage): Promise<Language> {
  const { LEXICON } = await LEXICON_LOADERS[code]();
  const language = languages.get(code) ?? createLanguage(LEXICON);
  languages.set(code, language);
  return language;
}

/** Plenty of people type English, or English brand names, on a phone set to another language. */
function matchAsEnglish(english: Language, label: string): Concept | null {
  return english.knowsEveryWord(label) && !FALSE_FRIENDS.test(label) ? english.match(label) : null;
}

function createFinder(english: Language, own: Language | undefined): Finder {
  function match(label: string): Concept | null {
    const concept = own?.match(label) ?? null;
    if (concept || own?.knowsEveryWord(label)) return concept;
    return matchAsEnglish(english, label);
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
  const all = await Promise.all(SEARCH_LANGUAGES.map(loadLanguage));
  // A language that knows every word outranks one that has only recognised a part.
  const fluent = all.filter((language) => language.knowsEveryWord(label));
  const readers = fluent.length > 0 ? fluent : all;
  const [only, ...others] = new Set(readers.flatMap((language) => language.match(label) ?? []));
  return others.length === 0 ? (only ?? null) : null;
}
