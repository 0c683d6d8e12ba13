import type { Grammar } from "./grammar";
import { leadInAt, trimJoins } from "./leadIns";
import { orderSteps, type Piece } from "./order";
import type { Reading } from "./reading";
import { hasRole, splitWhere, type Word } from "./words";

const isAttached = (word: Word | undefined, grammar: Grammar): boolean =>
  !!word &&
  !grammar.particles.has(word.key) &&
  (grammar.articles.has(word.key) || grammar.links.has(word.key) || /^\d+$/.test(word.key));

/** Leaves a role only on the words that really order steps: not on "the next page". */
export function settleRoles(words: Word[], isLaidOut: boolean, reading: Reading): Word[] {
  const { grammar } = reading;
  return words.map((word, index) => {
    const [previous, following] = [words[index - 1], words[index + 1]];
    const plain = { ...word, role: undefined };
    if (word.role === "comma") {
      // "Count 1, 2, 3" is one step.
      const counts = /^\d+$/.test(previous?.key ?? "") && /^\d+$/.test(following?.key ?? "");
      const next = words[index + 2];
      return counts && (!next || next.role) && !/^\d+$/.test(words[0]?.key ?? "") ? plain : word;
    }
    if (word.role !== "first" && word.role !== "next") return word;
    if (isAttached(previous, grammar) && !leadInAt(words, Math.max(0, index - 2), reading).start)
      return plain;
    const opens = !previous || !!previous.role;
    const announces =
      following?.role === "colon" ||
      (following?.role === "comma" && !previous) ||
      leadInAt(words, index + 1, reading).start > index + 1;
    if (word.role === "first") {
      const orders =
        reading.isSequence || hasRole(words.slice(Math.max(0, index - 12), index), "but");
      const opensList = !isLaidOut && index === 0 && hasRole(words, "comma", "and");
      return orders || opensList || (opens && announces) ? word : plain;
    }
    const namesStep = grammar.isVerb(following) || grammar.activities.has(following?.key ?? "");
    const orders = reading.hasFirst || (opens && (announces || (namesStep && !isLaidOut)));
    if (!orders) return plain;
    // "Shoes last" ends its step, where "last shoes" starts one.
    return { ...word, role: following && !following.role ? "then" : "first" };
  });
}

export function isHeading(words: readonly Word[], grammar: Grammar): boolean {
  const [first] = words;
  if (!first || hasRole(words, "then", "comma")) return false;
  return (
    hasRole([first], "after", "before", "when") ||
    grammar.links.has(first.key) ||
    words.some(({ key }) =>
      [grammar.headings, grammar.titles, grammar.feelings].some((set) => set.has(key)),
    )
  );
}

/** Drops "Morning routine:" or "our routine is" from the front of a list. */
function withoutHeading(words: Word[], reading: Reading): Word[] {
  const { grammar } = reading;
  const isList = (rest: Word[]): boolean => hasRole(rest, "comma", "then", "and", "or", "stop");
  const colon = words.findIndex((word) => word.role === "colon");
  const [head, rest] = [words.slice(0, colon), words.slice(colon + 1)];
  // In "Monday: swim, Tuesday: piano" each colon belongs to its step.
  const isOnlyColon = reading.isSequence || !hasRole(rest, "colon");
  if (colon > 0 && isOnlyColon && isList(rest) && !hasRole(head, "comma", "then")) {
    return isHeading(head, grammar) || reading.isOffer ? rest : words;
  }
  const title = words.findIndex((word) => !!word.role || grammar.titles.has(word.key));
  const following = words[title + 1];
  if (title < 0 || words[title]?.role || !following || grammar.verbs.has(words[0]?.key ?? ""))
    return words;
  if (grammar.copulas.has(following.key)) return words.slice(title + 2);
  return grammar.isVerb(following) || following.role === "first" ? words.slice(title + 1) : words;
}

/** "TV, but homework first" and "after school, first homework" are read from their "first". */
function fromFirst(words: Word[]): Word[] {
  const first = words.findIndex((word) => word.role === "first");
  const but = words.findIndex((word) => word.role === "but");
  if (but > 0 && first > but) {
    return [...words.slice(but + 1), { text: "", key: "", role: "then" }, ...words.slice(0, but)];
  }
  const opensStep = !!words[first + 1] && !words[first + 1]?.role;
  const setsScene = hasRole(words.slice(0, 1), "after", "before") && first > 0 && opensStep;
  return setsScene && hasRole(words.slice(first), "then") ? words.slice(first) : words;
}

function toPieces(sentence: Word[], reading: Reading): Piece[] {
  const words = fromFirst(withoutHeading(sentence, reading)).filter(
    (word) => word.role !== "first",
  );
  return splitWhere(words, (word) => word.role === "then").flatMap((clause) => {
    const hasCommas = hasRole(trimJoins(clause), "comma");
    const isOnlyColon = clause.filter((word) => word.role === "colon").length === 1;
    return splitWhere(
      clause,
      ({ role }) => role === "comma" || (role === "colon" && hasCommas && isOnlyColon),
    )
      .filter((piece) => trimJoins(piece).length > 0)
      .map((piece, index, all) => ({ words: piece, endsList: index === all.length - 1 }));
  });
}

/** The steps in running text. */
export function readSentences(words: Word[], reading: Reading): Word[][] {
  const sentences = splitWhere(words, (word) => word.role === "stop").filter(
    (run) => run.length > 0,
  );
  return sentences.flatMap((sentence, index) => {
    // "Morning routine. Wake up, toilet" and "Morning: wake up. Toilet." open with a heading too.
    const hasMore = index === 0 && sentences.length > 1;
    const colon = hasMore ? sentence.findIndex((word) => word.role === "colon") : -1;
    if (hasMore && isTitle(sentence, reading.grammar)) return [];
    const start = colon > 0 && isHeading(sentence.slice(0, colon), reading.grammar) ? colon + 1 : 0;
    return orderSteps(toPieces(sentence.slice(start), reading), reading);
  });
}

/** "Morning routine", but not the step "check schedule". */
export function isTitle(words: readonly Word[], grammar: Grammar): boolean {
  return (
    words.every((word) => !word.role) &&
    words.some((word) => grammar.titles.has(word.key)) &&
    !grammar.verbs.has(words[0]?.key ?? "")
  );
}
