import type { Grammar, Strength } from "@/pictures/search/lexicon";
import { BREAK, splitWords } from "@/pictures/search/words";
import { ENGLISH } from "@/pictures/vocabulary/english";

export type Listed = { words: string[]; concept: number; strength: Strength; isStandIn: boolean };

const MARKS: Record<string, Strength> = {
  "^": "command",
  "~": "vague",
  "=": "alone",
  "!": "whole",
};
/** Marks a phrase that its picture only stands in for. One of the other marks may follow it. */
const STAND_IN = "?";
/** Left out of English phrases, since a label may have them or not. */
const OPTIONAL = ["a", "an", "the", "and"];

export function plainWords(text: string, grammar: Grammar): string[] {
  const words = splitWords(text, grammar)
    .map((word) => word.text)
    .filter((word) => word !== BREAK);
  if (grammar !== ENGLISH) return words;
  const needed = words.filter((word) => !OPTIONAL.includes(word));
  return needed.join("").length > 1 ? needed : words;
}

/** Reads a cell such as `loo, ~wash, cut/trim nails`, giving one phrase for each alternative. */
export function readPhrases(cell: string, concept: number, grammar: Grammar): Listed[] {
  return cell
    .split(",")
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .flatMap((written) => {
      const isStandIn = written.startsWith(STAND_IN);
      const phrase = written.slice(isStandIn ? 1 : 0);
      const marked = MARKS[phrase.charAt(0)];
      return phrase
        .slice(marked ? 1 : 0)
        .split(/\s+/)
        .reduce(
          (starts, slot) => starts.flatMap((s) => slot.split("/").map((word) => `${s} ${word}`)),
          [""],
        )
        .map((text) => ({
          words: plainWords(text, grammar),
          concept,
          strength: marked ?? "sure",
          isStandIn,
        }));
    })
    .filter(({ words }) => words.length > 0);
}

/** A command does not take its word from another picture: "ring" is also jewellery. */
export const wordingOf = ({ words, strength }: Listed): string =>
  `${strength === "command" ? "^" : ""}${words.join(" ")}`;

/** Keeps the first listing of each wording. */
export function withoutRepeats(phrases: Listed[]): Listed[] {
  const seen = new Set<string>();
  return phrases.filter((phrase) => !seen.has(wordingOf(phrase)) && seen.add(wordingOf(phrase)));
}
