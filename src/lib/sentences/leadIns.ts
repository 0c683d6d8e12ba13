import type { Grammar } from "./grammar";
import { hasContent } from "./items";
import { phraseAt } from "./phrases";
import type { Reading } from "./reading";
import type { Word } from "./words";

const LONGEST_TAIL = 4;

/** Where a step starts after "we need to" and the like, and how far such words reach. */
export function leadInAt(
  words: readonly Word[],
  from: number,
  { grammar, isOffer }: Pick<Reading, "grammar" | "isOffer">,
): { start: number; reach: number } {
  let start = from;
  let reach = from;
  while (reach - from < 12) {
    const certain = Math.max(
      phraseAt(grammar.leadIns, words, reach).length,
      isOffer && !grammar.particles.has(words[reach + 1]?.key ?? "")
        ? phraseAt(grammar.offers, words, reach).length
        : 0,
    );
    const subject = phraseAt(grammar.subjects, words, reach).length;
    if (!certain && !subject) break;
    // "We have" must not take the "have" from "we have to".
    const longer = phraseAt(grammar.leadIns, words, reach + subject).length + subject > certain;
    const isCertain = certain >= subject && !(subject && longer);
    reach += isCertain ? certain : subject;
    if (isCertain || grammar.isVerb(words[reach])) start = reach;
  }
  return { start, reach };
}

/** Drops joining words and punctuation that are left at either end of a step. */
export function trimJoins(words: readonly Word[]): Word[] {
  const isLoose = ({ role, text }: Word): boolean =>
    role === "and" ||
    role === "or" ||
    role === "but" ||
    (!hasContent(text) && !/["“”«»$£€%]/.test(text));
  let start = 0;
  let end = words.length;
  while (start < end && isLoose(words[start] as Word)) start++;
  while (end > start && isLoose(words[end - 1] as Word)) end--;
  return words.slice(start, end);
}

function withoutTail(words: Word[], grammar: Grammar): Word[] {
  for (let start = Math.max(1, words.length - LONGEST_TAIL); start < words.length; start++) {
    if (phraseAt(grammar.tails, words, start).length === words.length - start) {
      return words.slice(0, start);
    }
  }
  return words;
}

/** The step inside a piece of a sentence: "do you want the swing please" gives "swing". */
export function bareStep(piece: readonly Word[], reading: Reading): Word[] {
  const { grammar } = reading;
  const words = trimJoins(piece);
  const { start, reach } = leadInAt(words, 0, reading);
  // On its own, "today" or "please" may well be a card, unless the text is a spoken sentence.
  if (reach === words.length) return reach > 1 || reading.isSequence ? [] : words;
  const step = withoutTail(words.slice(start), grammar);
  const [first, second] = step;
  if (!first || !second || !grammar.articles.has(first.key)) return step;
  const isTitle = !grammar.verbLast && /^ ?[A-Z][a-z]* [A-Z][a-z]/.test(first.text + second.text);
  return isTitle ? step : step.slice(1);
}
