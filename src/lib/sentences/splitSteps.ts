import type { BoardType } from "@/constants/boards";
import { tidy } from "@/lib/text";

import { isHeading, isTitle, readSentences, settleRoles } from "./clauses";
import { grammarFor } from "./grammar";
import { hasContent, splitItems, type Item } from "./items";
import { isShouted, toLabel } from "./label";
import { trimJoins } from "./leadIns";
import type { Reading } from "./reading";
import { hasRole, toText, type Word } from "./words";

type ReadItem = Item & { words: Word[] };

/** One line or point of a laid-out list is one step as typed, unless it is a list itself. */
function readItem(
  { words: typed, isPoint }: ReadItem,
  isLaidOut: boolean,
  reading: Reading,
): Word[][] {
  const words = settleRoles(typed, isLaidOut, reading);
  if (!isLaidOut) {
    const steps = readSentences(words, reading);
    // With nothing to split, "Time to go" is a label and has no lead-in.
    if (steps.length !== 1 || hasRole(words, "comma", "colon", "stop")) return steps;
  }
  const marked = trimJoins(words);
  const opensWithOrder = hasRole(marked.slice(0, 1), "first", "then");
  const step = trimJoins(opensWithOrder ? marked.slice(1) : marked);
  const isList = hasRole(step, "then") || (!isPoint && hasRole(step, "comma", "stop"));
  return isList ? readSentences(words, reading) : [step];
}

function isHeadingItem(items: ReadItem[], index: number, { grammar }: Reading): boolean {
  const [item, following] = [items[index], items[index + 1]];
  if (!item || !following) return false;
  if (item.words.at(-1)?.role === "colon") return isHeading(item.words, grammar);
  const standsAbove = index === 0 && !item.isPoint && following.isPoint;
  return standsAbove && isTitle(item.words, grammar);
}

/**
 * Turns a typed or pasted list into step labels, in the user's own words. Labels are neither cut
 * nor counted. `boardType` settles what the words leave open, such as "tea or milk" in mid-list.
 */
export function splitSteps(text: string, language: string, boardType?: BoardType): string[] {
  const grammar = grammarFor(language);
  const items = splitItems(text, grammar).map((item) => ({
    ...item,
    words: grammar.read(item.text),
  }));
  const words = items.flatMap((item) => item.words);
  // Further down a laid-out list, "First recess" is a name.
  const opening = items.slice(0, items[0]?.words.at(-1)?.role === "colon" ? 2 : 1);
  const hasFirst =
    opening.some((item) => hasRole(item.words, "first")) && hasRole(words, "then", "next", "after");
  const isSequence = hasFirst || hasRole(words, "then");
  const isOffer =
    boardType === "choice" || boardType === "calm" || (hasRole(words, "or") && !isSequence);
  const isTextShouted = isShouted(text);

  function read(keepsHalves: boolean): string[] {
    const reading = { grammar, boardType, isSequence, hasFirst, isOffer, keepsHalves };
    const body = items.filter((_, index) => !isHeadingItem(items, index, reading));
    return body
      .flatMap((item) => readItem(item, body.length > 1, reading))
      .map((step) => toLabel(toText(step), isTextShouted))
      .filter(hasContent);
  }

  const steps = read(false);
  // Text made only of joining words, such as "Next", is still what the user wants on a card.
  if (steps.length === 0) return hasContent(text) ? [toLabel(tidy(text), isTextShouted)] : [];
  const halves = boardType === "firstThen" && steps.length > 2 ? read(true) : steps;
  return halves.length === 2 ? halves : steps;
}
