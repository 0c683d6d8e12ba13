import { SEARCH_LANGUAGES, type SearchLanguage } from "@/constants/pictures";

import { addPhrases, phraseAt, phrases, wordSet, type Phrases } from "../phrases";
import { toWords, type Role, type Word } from "../words";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import type { WordLists } from "./lists";
import { pt } from "./pt";

type PhraseList = "leadIns" | "subjects" | "offers" | "tails";
type WordList = Exclude<
  keyof WordLists,
  PhraseList | "joins" | "fixed" | "verbEnding" | "verbLast" | "atTime"
>;

export type Grammar = Record<PhraseList, Phrases> &
  Record<WordList, Set<string>> &
  Pick<WordLists, "verbLast" | "atTime"> & {
    /** Cuts text into words, each joining or fixed phrase as one word. */
    read: (text: string) => Word[];
    isVerb: (word: Word | undefined) => boolean;
  };

const LISTS: Record<SearchLanguage, WordLists> = { en, es, fr, de, pt };
const PUNCTUATION: [Role, string][] = [
  ["comma", ", | ، | 、 | ， | ፣ | ၊ | ; | ； | ؛"],
  ["colon", ": | ： | ="],
  ["stop", ". | ! | ? | ¿ | ¡ | … | 。 | ！ | ？ | ؟ | ۔ | । | ॥ | ։ | ። | ။ | ។"],
];

function compile(lists: WordLists | undefined): Grammar {
  const joins: Phrases<Role | "fixed"> = { next: new Map() };
  for (const [role, list] of [...PUNCTUATION, ...Object.entries(lists?.joins ?? {})]) {
    addPhrases(joins, list, role as Role);
  }
  addPhrases(joins, lists?.fixed ?? "", "fixed");
  const and = toWords(lists?.joins.and ?? "&")[0]?.key ?? "&";
  const phraseList = (name: PhraseList): Phrases => phrases(lists?.[name] ?? "");
  const wordList = (name: WordList): Set<string> => wordSet(lists?.[name] ?? "");
  const verbs = wordList("verbs");

  function read(text: string): Word[] {
    const typed = toWords(text).map((word) =>
      word.key === "&" || word.key === "+" ? { ...word, key: and } : word,
    );
    const words: Word[] = [];
    for (let index = 0; index < typed.length;) {
      const { length, value } = phraseAt(joins, typed, index);
      const group = typed.slice(index, (index += length || 1));
      words.push({
        text: group.map((word) => word.text).join(""),
        key: group.map((word) => word.key).join(" "),
        role: value === "fixed" ? undefined : value,
      });
    }
    return words;
  }

  function isVerb(word: Word | undefined): boolean {
    const [key = ""] = word && !word.role ? word.key.split(" ", 1) : [];
    if (verbs.has(key) || lists?.verbEnding.test(key.slice(0, 40))) return true;
    // "Sam brushes teeth" reaches us as "brushes teeth".
    const stems = [key.replace(/s$/, ""), key.replace(/es$/, ""), key.replace(/ies$/, "y")];
    return lists === en && stems.some((stem) => verbs.has(stem));
  }

  return {
    read,
    isVerb,
    verbs,
    verbLast: lists?.verbLast,
    atTime: lists?.atTime ?? "@",
    leadIns: phraseList("leadIns"),
    subjects: phraseList("subjects"),
    offers: phraseList("offers"),
    tails: phraseList("tails"),
    particles: wordList("particles"),
    activities: wordList("activities"),
    articles: wordList("articles"),
    links: wordList("links"),
    headings: wordList("headings"),
    titles: wordList("titles"),
    feelings: wordList("feelings"),
    finished: wordList("finished"),
    body: wordList("body"),
    company: wordList("company"),
    denials: wordList("denials"),
    copulas: wordList("copulas"),
  };
}

/** The tag's base language, if we have its words. */
export function knownLanguage(tag: string): SearchLanguage | undefined {
  const [base] = tag.toLowerCase().split(/[-_]/);
  return SEARCH_LANGUAGES.find((language) => language === base);
}

const compiled = new Map<SearchLanguage | undefined, Grammar>();

/** Any other language gets a grammar of punctuation alone. */
export function grammarFor(tag: string): Grammar {
  const language = knownLanguage(tag);
  const grammar = compiled.get(language) ?? compile(language && LISTS[language]);
  compiled.set(language, grammar);
  return grammar;
}
