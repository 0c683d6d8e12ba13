import MiniSearch from "minisearch";

import { SEARCH_LANGUAGES, type SearchLanguage } from "@/constants/pictures";
import { categories } from "@/i18n/en/categories";
import {
  INDEX_OPTIONS,
  type Lexicon,
  NO_PICTURE,
  type Phrase,
  type Role,
} from "@/pictures/search/lexicon";
import { smallWords } from "@/pictures/search/reader";
import { GRAMMARS, TRANSLATED_COLUMNS, TRANSLATIONS, WITHOUT_PICTURE } from "@/pictures/vocabulary";

import { emojiWords } from "./emojiWords";
import { ENTRIES, type Entry, readTable } from "./entries";
import { dataModule, type Files } from "./output";
import { type Listed, plainWords, readPhrases, withoutRepeats } from "./phrases";
import { isEnglishWord, lookalikesOf } from "./realWords";

const TASK_CATEGORIES = ["hygiene", "chores", "sport", "calm", "talk", "school", "health"];
/** Elsewhere Unicode's name is often a word of many meanings, and serves only the picker's search. */
const PLAINLY_NAMED = ["animals", "food"];
const OCCASIONS = /^(eat-.*|sleep|nap|wave-goodbye)$/;
/** Found only by their own words, so that "take" or "tablet" never offers them. */
const MEDICINES = ["take-medicine", "pill", "inhaler", "injection"];
/** Unicode's name for these is no name for a relative: "el niño" is the child, not a brother. */
const RELATIVES_ART = ["boy", "girl", "child"];

function roleOf({ key, art, category }: Entry): Role {
  if (category === "feelings" || OCCASIONS.test(key)) return "occasion";
  if (category === "people") return "person";
  if (art === "scene") return "scene";
  return TASK_CATEGORIES.includes(category) ? "task" : "thing";
}

/** As Germans type on a keyboard without them: "Zaehne". */
const spellUmlauts = (text: string): string => text.normalize("NFD").replaceAll("\u0308", "e");

/** The phrases that we wrote for a language. No two concepts may share one. */
export function ownPhrases(language: SearchLanguage): Listed[] {
  const grammar = GRAMMARS[language];
  const blocked = readPhrases(WITHOUT_PICTURE[language], NO_PICTURE, grammar);
  if (language === "en") {
    return [...ENTRIES.flatMap(({ words }, n) => readPhrases(words, n, grammar)), ...blocked];
  }
  const translated = readTable(TRANSLATIONS).flatMap(([key, ...cells]) => {
    const concept = ENTRIES.findIndex((entry) => entry.key === key);
    if (concept < 0 || cells.length !== TRANSLATED_COLUMNS.length) {
      throw new Error(`The translation "${key}" needs a catalogue key and a cell per language`);
    }
    const cell = cells[TRANSLATED_COLUMNS.indexOf(language)] ?? "";
    return readPhrases(
      language === "de" ? `${cell},${spellUmlauts(cell)}` : cell,
      concept,
      grammar,
    );
  });
  return [...translated, ...blocked];
}

function buildLexicon(language: SearchLanguage): Lexicon {
  const grammar = GRAMMARS[language];
  const wordsFor = emojiWords(language);
  const unicode = ENTRIES.map(({ art }) => wordsFor(art));
  const each = (cells: (string | undefined)[]): Listed[] =>
    cells.flatMap((cell, concept) => readPhrases(cell ?? "", concept, grammar));

  const names = ENTRIES.map(({ name, art }, n) => {
    if (language === "en") return name.replaceAll(" or ", ",");
    return RELATIVES_ART.includes(art) ? undefined : unicode[n]?.label.replace(/[,/]/g, " ");
  });
  const keys = language === "en" ? ENTRIES.map(({ key }) => key) : [];
  const own = [...ownPhrases(language), ...each(keys)];
  const emoji = [
    ...each(unicode.map((found) => found?.emoji)).filter(({ words }) => !/\w/.test(words.join(""))),
    ...ownPhrases("en").filter(({ words }) => !/\w/.test(words.join(""))),
  ];
  // Nobody chose Unicode's names for a schedule: a "Schlange" is more often a queue than a snake.
  const named = each(names).flatMap((phrase): Listed[] => {
    if (language === "en") return [phrase];
    const isPlain = PLAINLY_NAMED.includes(ENTRIES[phrase.concept]?.category ?? "");
    return isPlain ? [{ ...phrase, strength: "alone" }] : [];
  });
  const phrases = withoutRepeats([...own, ...named, ...emoji]);

  const byFirstWord = new Map<string, Phrase[]>();
  for (const { words, concept, strength, isStandIn } of phrases) {
    const [first = "", ...rest] = words;
    // A stand-in leads to its picture only through the search index below.
    const phrase: Phrase = [rest, isStandIn ? NO_PICTURE : concept, strength];
    byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), phrase]);
  }

  const index = new MiniSearch(INDEX_OPTIONS);
  const text = (words: string[]): string => [...new Set(words)].join(" ");
  ENTRIES.forEach(({ key, category }, id) => {
    const listed = own.filter(({ concept }) => concept === id).map(({ words }) => words);
    const terms = listed.filter((words) => words.length === 1).flat();
    if (MEDICINES.includes(key)) return index.add({ id, words: text(terms) });
    const name = plainWords(names[id] ?? listed[0]?.join(" ") ?? "", grammar);
    const tags = language === "en" ? [categories[category]] : (unicode[id]?.tags ?? []);
    const related = [...listed.flat(), ...tags.flatMap((tag) => plainWords(tag, grammar))];
    index.add({ id, name: text(name), words: text(terms), related: text(related) });
  });

  const words = [...new Set(phrases.flatMap((phrase) => phrase.words))];
  const isBorrowed = (word: string): boolean =>
    !isEnglishWord(word) && !byFirstWord.get(word)?.some(([rest]) => rest.length === 0);
  return {
    grammar,
    phrasesByFirstWord: [...byFirstWord],
    words,
    borrowed: language === "en" ? words.filter(isBorrowed) : [],
    roles: ENTRIES.map(roleOf),
    lookalikes:
      language === "en" ? lookalikesOf(new Set([...words, ...smallWords(grammar)])) : null,
    index: index.toJSON(),
  };
}

/** One self-contained module per language, and the table that loads them. */
export function lexiconFiles(): Files {
  const typeImport = 'import type { Lexicon } from "../../search/lexicon";\n';
  const loaders = SEARCH_LANGUAGES.map((code) => `  ${code}: () => import("./words/${code}"),\n`);
  return new Map([
    ...SEARCH_LANGUAGES.map((code): [string, string] => [
      `words/${code}.ts`,
      dataModule("LEXICON", "Lexicon", buildLexicon(code), typeImport),
    ]),
    ["lexicons.ts", `export const LEXICON_LOADERS = {\n${loaders.join("")}};\n`],
  ]);
}
