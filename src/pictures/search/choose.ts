import type { Candidate } from "./candidates";
import {
  contextOf,
  isInUnknownCompound,
  isWholeLabel,
  namesSlot,
  standsAlone,
  withoutDirections,
} from "./doubts";
import { type Grammar, NO_PICTURE } from "./lexicon";
import { isContent, type Token } from "./reader";
import { isPoorlyUnderstood } from "./unknownWords";
import { isEmoji } from "./words";

const RANK = { sure: 6, misspelt: 5, vague: 4, fillerOnly: 3, emoji: 2, aside: 1 };

const tokensOf = ({ places }: Candidate, tokens: Token[]): Token[] =>
  places.flatMap((place) => tokens[place] ?? []);

const isScene = ({ role }: Candidate): boolean => role === "scene" || role === "occasion";

const isVagueVerb = (candidate: Candidate): boolean =>
  isScene(candidate) && candidate.strength !== "sure";

/** Where two phrases want the same word, the one that says more keeps it. */
function withoutOverlaps(candidates: Candidate[], tokens: Token[]): Candidate[] {
  const contentWords = (candidate: Candidate): number =>
    tokensOf(candidate, tokens).filter(isContent).length;
  const bestFirst = [...candidates].sort(
    (a, b) =>
      contentWords(b) - contentWords(a) ||
      b.places.length - a.places.length ||
      a.distance - b.distance ||
      a.start - b.start ||
      Number(b.strength === "sure") - Number(a.strength === "sure") ||
      // Of two corrections, the everyday action is likelier: "breth" is breath, not broth.
      Number(isScene(b)) - Number(isScene(a)) ||
      a.concept - b.concept,
  );
  // "Homework folder in bag": "homework" describes the folder, even when "folder in bag" wins.
  const describers = candidates
    .filter(
      (one) =>
        one.distance === 0 &&
        one.places.length === 2 &&
        contentWords(one) === 2 &&
        one.role !== "scene",
    )
    .map(({ start }) => start);
  const taken = new Set<number>();
  return bestFirst
    .filter(({ places, start }) => places.length > 1 || !describers.includes(start))
    .filter(({ places }) => {
      if (places.some((place) => taken.has(place))) return false;
      places.forEach((place) => taken.add(place));
      return true;
    })
    .sort((a, b) => a.start - b.start);
}

/** A noun used as a verb, as in "train the puppy". */
function isNounAsVerb({ role, strength, places, start }: Candidate, tokens: Token[]): boolean {
  const isNoun = role === "thing" || (role === "task" && strength === "alone");
  const isLoneNoun = isNoun && places.length === 1 && !tokens[start]?.possessive;
  return isLoneNoun && start === 0 && tokens[1]?.kind === "determiners";
}

function rankOf(candidate: Candidate, tokens: Token[], headLast: boolean): number {
  const own = tokensOf(candidate, tokens);
  if (own[0]?.inOtherStep || (headLast && isNounAsVerb(candidate, tokens))) return RANK.aside;
  if (own.every(({ text }) => isEmoji(text))) return RANK.emoji;
  if (!own.some(isContent)) {
    // Small words can make a set phrase, as in "show and tell".
    const isSetPhrase = candidate.strength === "sure" && own.length > 1 && candidate.distance === 0;
    return isSetPhrase ? RANK.vague : RANK.fillerOnly;
  }
  if (candidate.strength !== "sure") return candidate.hasTypo ? RANK.fillerOnly : RANK.vague;
  // A misspelt word may be a name that we don't know, unless it is the opening verb.
  const isOpeningVerb = candidate.start === 0 && candidate.role === "scene";
  return candidate.hasTypo && own.length === 1 && !isOpeningVerb ? RANK.misspelt : RANK.sure;
}

/** Whether the later of two equal phrases is what the label is about. */
function yieldsTo(first: Candidate, next: Candidate, tokens: Token[], headLast: boolean): boolean {
  const between = tokens.slice(first.end + 1, next.start);
  const isObject = between.every(
    ({ kind }) => kind === "determiners" || kind === "name" || kind === "filler",
  );
  // "Flush the feeding tube" has nothing to do with the toilet.
  if (isObject && next.concept === NO_PICTURE && first.places.length === 1) return true;
  // In "jugar tranquilo", the feeling only says how.
  if (!headLast && next.role === "occasion" && next.strength !== "sure") return false;
  // "Eat an orange" is the orange, while "draw a dog" is drawing.
  if (isVagueVerb(first)) return isObject && next.role !== "person";
  if (first.role === "scene") return false;
  // "Aus dem Bett aufstehen": the verb may come last.
  if (!headLast) return isObject && next.role === "scene" && next.strength === "sure";
  // The last noun of a compound is its subject, but "petrol in the car" is no compound.
  if (tokens[next.start]?.kind === "links") return false;
  // "Mummy does your hair" is about the hair.
  if (first.role === "person" && isObject && next.places.length === 1) return true;
  return between.every(isContent) && !isVagueVerb(next);
}

/** The phrase that a label is about, or null where that is in doubt. */
export function choose(found: Candidate[], tokens: Token[], grammar: Grammar): Candidate | null {
  const { headLast } = grammar;
  const possible = found.filter(
    (candidate) =>
      !tokens[candidate.start]?.negated &&
      !namesSlot(candidate, tokens, grammar) &&
      (candidate.strength !== "whole" || isWholeLabel(candidate, tokens)),
  );
  const context = contextOf(possible, tokens);
  const hasNegation = tokens.some((token) => token.negated && isContent(token));

  const phrases = withoutOverlaps(
    possible.filter((one) => one.strength !== "alone" || standsAlone(one, context)),
    tokens,
  );
  const ranked = withoutDirections(phrases, tokens, grammar)
    .filter((candidate) => !headLast || !isInUnknownCompound(candidate, context))
    .map((candidate) => ({ candidate, rank: rankOf(candidate, tokens, headLast) }))
    .filter(({ rank }) => rank > RANK.emoji || !hasNegation)
    .filter(({ rank }) => rank > RANK.fillerOnly || rank === RANK.emoji || context.allUnderstood);

  const top = Math.max(...ranked.map(({ rank }) => rank));
  const [first, ...later] = ranked.filter(({ rank }) => rank === top).map((one) => one.candidate);
  if (!first) return null;
  const chosen = later.reduce(
    (best, next) => (yieldsTo(best, next, tokens, headLast) ? next : best),
    first,
  );
  const isInDoubt = !headLast && top !== RANK.emoji && isPoorlyUnderstood(chosen, context, grammar);
  return chosen.concept === NO_PICTURE || isInDoubt ? null : chosen;
}
