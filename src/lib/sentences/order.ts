import { splitConjunctions } from "./conjunctions";
import { bareStep, leadInAt, trimJoins } from "./leadIns";
import { phraseAt } from "./phrases";
import type { Reading } from "./reading";
import { hasRole, splitWhere, type Role, type Word } from "./words";

/** The words between two commas. `endsList` when a "then" or a full stop comes next. */
export type Piece = { words: Word[]; endsList: boolean };

const mentions = (words: readonly Word[], keys: Set<string>): boolean =>
  words.some((word) => keys.has(word.key));

/** Where the main part starts in "(before) dinner wash hands", which has no comma to say so. */
function mainPartAt(words: Word[], role: Role, isLast: boolean, reading: Reading): number {
  const { grammar } = reading;
  const opening = leadInAt(words, 0, reading).reach;
  const isFree = (index: number): boolean => {
    const previous = words[index - 1];
    if (index <= opening || !previous || previous.role) return false;
    if (phraseAt(grammar.subjects, words, index - 1).length > 0) return false;
    if (grammar.particles.has(previous.key) && index > opening + 1) return true;
    return !grammar.articles.has(previous.key) && !grammar.links.has(previous.key);
  };
  const rules: ((word: Word, index: number) => boolean)[] = [
    (word, index) => {
      const { start } = leadInAt(words, index, reading);
      // "Is tidy" and "to eat" carry on the first part.
      const carriesOn = grammar.links.has(word.key) || grammar.copulas.has(word.key);
      return start > index && start < words.length && !carriesOn;
    },
    (word, index) =>
      grammar.verbLast
        ? index === 1 && (isLast || words.length > 2)
        : (role === "when" ? grammar.verbs.has(word.key) : grammar.isVerb(word)) &&
          !grammar.finished.has(word.key) &&
          (isLast || index < words.length - 1),
    (word, index) =>
      grammar.activities.has(words[index - 1]?.key ?? "") &&
      !word.role &&
      word.key !== "time" &&
      (grammar.activities.has(word.key) || (isLast && !grammar.links.has(word.key))),
  ];
  const found = rules
    .map((rule) => words.findIndex((word, index) => isFree(index) && rule(word, index)))
    .find((index) => index > 0);
  return found ?? words.length;
}

/** Reads "A after B", "A before B", "A when B is done" and "no A until B" within one piece. */
function inOrder(words: Word[], hasOthers: boolean, reading: Reading): Word[][] {
  const { grammar, boardType } = reading;
  const turn = words.findIndex((word) => hasRole([word], "when", "until", "before"));
  const [main, condition] = [words.slice(0, turn), words.slice(turn + 1)];
  if (turn > 1 && grammar.denials.has(main[0]?.key ?? "")) {
    return [condition, main.slice(grammar.links.has(main[1]?.key ?? "") ? 2 : 1)];
  }
  if (turn > 0 && words[turn]?.role === "when") {
    if (mentions(condition, grammar.feelings) && hasOthers) return [main];
    if (mentions(condition, grammar.finished) || boardType === "firstThen")
      return [condition, main];
  }
  const isTurn = ({ role }: Word, index: number): boolean =>
    (role === "after" || role === "before") && !/^\d/.test(words[index + 1]?.key ?? "");
  const turns = words.filter(isTurn);
  const earlier: Word[][] = [];
  const later: Word[][] = [];
  splitWhere(words, isTurn).forEach((part, index) => {
    // With "first" in the text, "first homework after tablet" is already in order.
    const comesEarlier = turns[index - 1]?.role === "after" && !reading.hasFirst;
    (comesEarlier ? earlier : later).push(part);
  });
  return [...earlier.reverse(), ...later];
}

/** Turns the pieces of one sentence into steps, in the order in which they are done. */
export function orderSteps(pieces: Piece[], reading: Reading): Word[][] {
  const { grammar } = reading;
  const groups: Word[][][] = [];
  const postponed: Word[][][] = [];

  pieces.forEach(({ words: typed, endsList }, index) => {
    const toSteps = (words: Word[], isWhole = endsList): Word[][] =>
      inOrder(words, pieces.length > 1 || reading.isOffer, reading)
        .flatMap((part, _, parts) => splitConjunctions(part, isWhole || parts.length > 1, reading))
        .map((step) => bareStep(step, reading))
        .filter((step) => step.length > 0);
    const words = trimJoins(typed);
    const opening = leadInAt(words, 0, reading).reach;
    const role = words[opening]?.role;
    const rest = words.slice(opening + 1);
    if (
      (role !== "after" && role !== "before" && role !== "when") ||
      /^\d/.test(rest[0]?.key ?? "")
    ) {
      // "Homework and after TV" is in order as it stands.
      const parts = splitWhere(
        words,
        (word, at) => word.role === "after" && words[at - 1]?.role === "and",
      );
      groups.push(parts.flatMap((part) => toSteps(part)));
      return;
    }

    const isLast = index === pieces.length - 1;
    const cut = mainPartAt(rest, role, isLast, reading);
    const [anchor, main] = [toSteps(rest.slice(0, cut), true), toSteps(rest.slice(cut))];
    const trails = isLast && main.length === 0;
    const previous = groups.at(-1)?.at(-1) ?? [];
    const [only] = anchor.length === 1 ? anchor : [];
    if (trails && index === 0) groups.push([words]);
    else if (role === "when" && mentions(rest.slice(0, cut), grammar.feelings)) groups.push(main);
    else if (role === "before") {
      groups.push(main);
      postponed.push(anchor);
    } else if (only?.every(({ key }) => previous.slice(-8).some((word) => word.key === key))) {
      // "Dinner, and after dinner a bath" has one dinner.
      groups.push(main);
    } else if (
      trails &&
      !reading.hasFirst &&
      typed[0]?.role !== "and" &&
      !pieces[index - 1]?.endsList &&
      index === 1
    ) {
      groups.unshift(anchor);
    } else groups.push(anchor, main);
  });
  return [...groups, ...postponed].flat();
}
