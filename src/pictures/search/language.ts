import MiniSearch from "minisearch";

import { type Concept, CONCEPTS } from "../catalogue";
import { findCandidates } from "./candidates";
import { choose } from "./choose";
import { INDEX_OPTIONS, type Lexicon } from "./lexicon";
import { createReader } from "./reader";

/** Matching and search in one language. */
export type Language = {
  match(label: string): Concept | null;
  /** Whether every word of the label is one of this language's listed words. */
  knowsEveryWord(label: string): boolean;
  search(query: string): Concept[];
};

const BOOST = { name: 3, words: 2, related: 0.5 };
const MAX_QUERY_WORDS = 6;
const MIN_FUZZY_LENGTH = 4;

export function createLanguage(lexicon: Lexicon): Language {
  const read = createReader(lexicon);
  const phrases = new Map(lexicon.phrasesByFirstWord);
  const index = MiniSearch.loadJS(lexicon.index, INDEX_OPTIONS);
  const realWords = new Set(lexicon.lookalikes);

  function match(label: string): Concept | null {
    const tokens = read(label);
    const candidates = findCandidates(tokens, phrases, lexicon.roles);
    const chosen = choose(candidates, tokens, lexicon.grammar.headLast);
    return chosen === null ? null : (CONCEPTS[chosen] ?? null);
  }

  function knowsEveryWord(label: string): boolean {
    return read(label).every(
      ({ kind, forms }) => kind !== "content" || [...forms.values()].some((f) => f !== "typo"),
    );
  }

  function search(query: string): Concept[] {
    const tokens = read(query).filter(({ kind }) => kind !== "break");
    const content = tokens.filter(({ kind }) => kind === "content" || kind === "name");
    const wanted = (content.length > 0 ? content : tokens).slice(0, MAX_QUERY_WORDS);
    // Only the last word can still be half typed.
    const queries = wanted.flatMap((token) => [
      { queries: [token.text], prefix: token === tokens.at(-1) },
      ...[...token.forms.keys()].filter((form) => form !== token.text),
    ]);
    let results = index.search({ queries }, { boost: BOOST });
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

  return { match, knowsEveryWord, search };
}
