import MiniSearch from "minisearch";

import { type Concept, CONCEPTS } from "../catalogue";
import { findCandidates } from "./candidates";
import { choose } from "./choose";
import { INDEX_OPTIONS, type Lexicon } from "./lexicon";
import { ANY_NAME, createReader, type Form, type Token } from "./reader";

/** Matching and search in one language. */
export type Language = {
  /** The confident pick, and how many of the label's words name it. */
  match(label: string): { concept: Concept; words: number } | null;
  /** How much the label looks like this language: 1 when every word is one of its listed words. */
  fluency(label: string): number;
  search(query: string): Concept[];
};

const BOOST = { name: 3, words: 2, related: 0.5 };
const FAMILIARITY: Record<Form, number> = {
  exact: 1,
  plural: 0.9,
  singular: 0.9,
  verb: 0.8,
  typo: 0.5,
  guess: 0,
};
/** A capitalised word that we don't know may be a name, or another language's noun. */
const UNKNOWN_NAME = 0.7;
const MAX_QUERY_WORDS = 6;
const MIN_FUZZY_LENGTH = 4;

export function createLanguage(lexicon: Lexicon): Language {
  const phrases = new Map(lexicon.phrasesByFirstWord);
  const readAnew = createReader(lexicon, phrases);
  const index = MiniSearch.loadJS(lexicon.index, INDEX_OPTIONS);
  const realWords = new Set(lexicon.lookalikes);
  const borrowed = new Set(lexicon.borrowed);

  // One keystroke asks for the same label's fluency, match and search.
  let last = { label: "", tokens: [] as Token[] };
  function read(label: string): Token[] {
    if (label !== last.label) last = { label, tokens: readAnew(label) };
    return last.tokens;
  }

  function match(label: string): ReturnType<Language["match"]> {
    const tokens = read(label);
    const candidates = findCandidates(tokens, phrases, lexicon);
    const chosen = choose(candidates, tokens, lexicon.grammar);
    const concept = chosen && CONCEPTS[chosen.concept];
    return concept ? { concept, words: chosen.places.length } : null;
  }

  function familiarity({ kind, forms, isHalf }: Token): number {
    if (kind === "name") return UNKNOWN_NAME;
    const scores = [...forms].map(([word, form]) =>
      borrowed.has(word) ? FAMILIARITY.typo : FAMILIARITY[form],
    );
    return Math.max(0, ...scores) * (isHalf ? FAMILIARITY.verb : 1);
  }

  function fluency(label: string): number {
    const scores = read(label)
      .filter(
        ({ text, kind, forms }) =>
          /^\p{L}/u.test(text) && !(kind === "name" && forms.has(ANY_NAME)),
      )
      .map(familiarity);
    return scores.length > 0 ? scores.reduce((sum, score) => sum + score) / scores.length : 1;
  }

  function search(query: string): Concept[] {
    const tokens = read(query).filter(({ kind }) => kind !== "break");
    const content = tokens.filter(({ kind }) => kind === "content" || kind === "name");
    const wanted = (content.length > 0 ? content : tokens).slice(0, MAX_QUERY_WORDS);
    // Only the last word can still be half typed.
    const queries = wanted.flatMap((token) => [
      { queries: [token.text], prefix: token === tokens.at(-1) },
      ...[...token.forms.keys()].filter((form) => form !== token.text && token.kind !== "name"),
    ]);
    // One letter starts hundreds of words, which are slow to rank and say little.
    const onlyNames = /^\p{L}$/u.test(query.trim()) && { fields: ["name"] };
    let results = index.search({ queries }, { boost: BOOST, ...onlyNames });
    if (results.length === 0) {
      const unknown = wanted.filter(
        ({ text }) => text.length >= MIN_FUZZY_LENGTH && !realWords.has(text),
      );
      results = index.search(
        { queries: unknown.map(({ text }) => text) },
        { boost: BOOST, fuzzy: 0.3, maxFuzzy: 2 },
      );
    }
    return results.flatMap(({ id }) => CONCEPTS[id as number] ?? []);
  }

  return { match, fluency, search };
}
