import type { Candidate } from "./candidates";
import type { Grammar } from "./lexicon";
import { isContent, type Token } from "./reader";
import { isEmoji } from "./words";

// The reasons to distrust a phrase that a label does hold.

export type Context = {
  tokens: Token[];
  candidates: Candidate[];
  /** Places of the words that some phrase accounts for. */
  understood: Set<number>;
  /** The same, leaving out the phrases that must stand alone. */
  trusted: Set<number>;
  allUnderstood: boolean;
};

const placesOf = (candidates: Candidate[]): Set<number> =>
  new Set(candidates.flatMap(({ places }) => places));

export const isInThisStep = (token: Token): boolean => isContent(token) && !token.inOtherStep;

export function contextOf(candidates: Candidate[], tokens: Token[]): Context {
  const understood = placesOf(candidates);
  return {
    tokens,
    candidates,
    understood,
    trusted: placesOf(candidates.filter(({ strength }) => strength !== "alone")),
    allUnderstood: tokens.every((token, place) => !isInThisStep(token) || understood.has(place)),
  };
}

export function isWholeLabel({ places }: Candidate, tokens: Token[]): boolean {
  return tokens.every(
    ({ kind, text }, place) =>
      places.includes(place) || kind === "break" || kind === "determiners" || isEmoji(text),
  );
}

/** Whether nothing else in the label could give a word of many meanings another one. */
export function standsAlone(candidate: Candidate, context: Context): boolean {
  const { concept, places, start, end } = candidate;
  const { tokens, candidates, trusted, allUnderstood } = context;
  // Two such words side by side, as in "cold tap", mean something that neither does,
  // unless both name the one picture, as in "snip snip".
  const agreeing = placesOf(candidates.filter((other) => other.concept === concept));
  const leansOnDoubt = [start - 1, end + 1].some(
    (place) => tokens[place]?.kind === "content" && !trusted.has(place) && !agreeing.has(place),
  );
  // "Turn" is taking turns only when there is nothing to turn.
  const isOutweighed =
    places.every((place) => tokens[place]?.kind !== "content") && tokens.some(isInThisStep);
  return allUnderstood && !leansOnDoubt && !isOutweighed;
}

/** Whether the phrase is part of an English compound that we don't know. */
export function isInUnknownCompound(candidate: Candidate, context: Context): boolean {
  const { role, strength, places, start, end } = candidate;
  const { tokens, understood } = context;
  const isUnexplained = (place: number): boolean =>
    tokens[place]?.kind === "content" && !understood.has(place);

  // "Put on foot powder" is not "on foot".
  if (places.length > 1)
    return tokens[start]?.isParticle === true && end === start + 1 && isUnexplained(end + 1);
  // "Mum's orchids"
  if (tokens[start]?.possessive) return isUnexplained(start + 1);
  // A plural describes nothing: "get our passports checked".
  if (role === "person" || [...(tokens[start]?.forms.values() ?? [])].join() === "plural")
    return false;
  // "Musical chairs"
  if (strength === "vague" && isUnexplained(start - 1)) return true;
  // "The TV stand"
  if (tokens[start - 1]?.kind === "determiners") return isUnexplained(start + 1);
  // "Chicken pox". An opening "read" or "swim" is a verb, and may take any object.
  const isNoun = role === "thing" || (role !== "scene" && start > 0);
  return isNoun && isUnexplained(start + 1) && tokens[start + 1]?.forms.size === 0;
}

/** "Block 2" and "table B" name a slot, and are no toy or furniture. */
export function namesSlot({ places, end }: Candidate, tokens: Token[], grammar: Grammar): boolean {
  const [mark, next] = [tokens[end + 1]?.text ?? "", tokens[end + 2]];
  // A lone letter may be a word, as in "block a shot".
  const isMark =
    /^\d+[a-z]?$/.test(mark) || (/^[a-z]$/.test(mark) && (!next || next.kind === "break"));
  return places.length === 1 && isMark && grammar.slots.includes(tokens[end]?.text ?? "");
}

/** "Take your cup downstairs" is about the cup, while "outside with Dad" is about going outside. */
export function withoutDirections(
  candidates: Candidate[],
  tokens: Token[],
  { directions }: Grammar,
): Candidate[] {
  const subjectsOf = ({ places }: Candidate): Token[] =>
    places.flatMap((place) => tokens[place] ?? []).filter(isInThisStep);
  const isDirection = (candidate: Candidate): boolean =>
    candidate.strength !== "sure" &&
    subjectsOf(candidate).some(({ text }) => directions.includes(text));
  const subjects = candidates.filter(
    (one) => one.role !== "person" && !isDirection(one) && subjectsOf(one).length > 0,
  );
  // "Home then snack" is two steps, and the first counts.
  const sharesClause = (a: Candidate, b: Candidate): boolean =>
    tokens
      .slice(Math.min(a.start, b.start), Math.max(a.start, b.start))
      .every(({ kind }) => kind !== "joins" && kind !== "break");
  return candidates.filter(
    (one) => !isDirection(one) || !subjects.some((subject) => sharesClause(one, subject)),
  );
}
