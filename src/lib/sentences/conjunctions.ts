import type { Grammar } from "./grammar";
import { leadInAt, trimJoins } from "./leadIns";
import type { Reading } from "./reading";
import { hasRole, splitWhere, type Word } from "./words";

const isNumber = (word: Word | undefined): boolean => /^\d+$/.test(word?.key ?? "");

function isActivity(words: readonly Word[], grammar: Grammar): boolean {
  const [first, second] = words;
  const opens = grammar.activities.has(first?.key ?? "") && grammar.links.has(second?.key ?? "");
  return opens || grammar.activities.has(words.at(-1)?.key ?? "");
}

/** The words say what to do, and do not only name a thing. */
function isAction(words: readonly Word[], reading: Reading): boolean {
  const { grammar } = reading;
  if (leadInAt(words, 0, reading).start > 0) return true;
  // Alone, "paints" and "writing" are things.
  const key = words[0]?.key ?? "";
  if (words.length === 1 && /(?:s|ing)$/.test(key)) return grammar.verbs.has(key);
  return grammar.isVerb(words[0]) || endsInAction(words, grammar);
}

function endsInAction(words: readonly Word[], grammar: Grammar): boolean {
  const last = words.at(-1);
  return grammar.particles.has(last?.key ?? "") || (!!grammar.verbLast && grammar.isVerb(last));
}

/** Whether the two sides of an "and" or "or" share one verb: "wash hands and face". */
function sharesVerb(left: Word[], right: Word[], reading: Reading): boolean {
  const { grammar } = reading;
  const step = left.slice(leadInAt(left, 0, reading).start);
  if (!isAction(step, reading) && !isActivity(step, grammar)) {
    // "Hat and coat on", "Hände und Gesicht waschen".
    const opensWithVerb = grammar.isVerb(right[0]) || grammar.links.has(right[0]?.key ?? "");
    if (right.length > 1 && endsInAction(right, grammar) && !opensWithVerb) return true;
  }
  if (isAction(right, reading)) return false;
  const last = step.at(-1)?.key ?? "";
  const hasObject = step.length > 1 && grammar.isVerb(step[0]);
  if (grammar.body.has(last)) return hasObject && grammar.body.has(right.at(-1)?.key ?? "");
  if (isActivity(right, grammar) || endsInAction(step, grammar)) return false;
  if (step.some((word) => grammar.company.has(word.key))) return true;
  // "Eat breakfast and shoes" and "swimming lesson and shops" are two steps.
  return hasObject && !grammar.activities.has(last);
}

function splitAt(
  role: "and" | "or",
  words: Word[],
  divides: (left: Word[], right: Word[]) => boolean,
): Word[][] {
  const joins = words.filter((word) => word.role === role);
  const runs = splitWhere(words, (word) => word.role === role);
  const steps: Word[][] = [];
  runs.forEach((right, index) => {
    const [step, left = [], join] = [steps.at(-1), runs[index - 1], joins[index - 1]];
    const isAmount = isNumber(left.at(-1)) && isNumber(right[0]) && left.length + right.length > 2;
    // Only a step's opening decides, which also keeps a long chain of "and"s quick.
    if (step && join && (isAmount || !divides(step.length < 20 ? step : left, right))) {
      step.push(join, ...right);
    } else steps.push([...right]);
  });
  return steps;
}

/**
 * Splits one piece of a list at "and" and "or". In the list's last piece they stand for a comma.
 * Earlier, the commas show where steps end, so only a new action starts a new step.
 */
export function splitConjunctions(piece: Word[], endsList: boolean, reading: Reading): Word[][] {
  const words = trimJoins(piece);
  if (reading.keepsHalves) return [words];
  const { boardType, isSequence } = reading;
  const listsOptions = boardType === "choice" || boardType === "calm";
  const splitsOr = hasRole(words, "or") && (listsOptions || (endsList && !isSequence));
  const options = splitsOr ? splitAt("or", words, () => true) : [words];
  return options.flatMap((option) =>
    splitAt("and", option, (left, right) => {
      if (splitsOr && boardType === "choice") return false;
      if (sharesVerb(left, right, reading)) return false;
      return (endsList && !splitsOr) || isAction(right, reading);
    }),
  );
}
