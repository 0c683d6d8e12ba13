import type { Candidate } from "./candidates";
import { isContent, type Token } from "./reader";
import { isEmoji } from "./words";

// The reasons to distrust a phrase that a label does hold.

export type Context = {
  tokens: Token[];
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
export function standsAlone({ places, start, end }: Candidate, context: Context): boolean {
  const { tokens, trusted, allUnderstood } = context;
  // Two such words side by side, as in "cold tap", mean something that neither does.
  const leansOnDoubt = [start - 1, end + 1].some(
    (place) => tokens[place]?.kind === "content" && !trusted.has(place),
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
