import type { Candidate } from "./candidates";
import { NO_PICTURE } from "./lexicon";
import type { Token } from "./reader";
import { isEmoji } from "./words";

const RANK = { sure: 6, misspelt: 5, vague: 4, fillerOnly: 3, emoji: 2, aside: 1 };

const tokensOf = ({ places }: Candidate, tokens: Token[]): Token[] =>
  places.flatMap((place) => tokens[place] ?? []);

const isContent = ({ kind }: Token): boolean => kind === "content";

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
  const taken = new Set<number>();
  return bestFirst
    .filter(({ places }) => {
      if (places.some((place) => taken.has(place))) return false;
      places.forEach((place) => taken.add(place));
      return true;
    })
    .sort((a, b) => a.start - b.start);
}

function isWholeLabel({ places }: Candidate, tokens: Token[]): boolean {
  return tokens.every(
    ({ kind, text }, place) =>
      places.includes(place) || kind === "break" || kind === "determiners" || isEmoji(text),
  );
}

/** A noun that is not the subject: "chicken" in "chicken pox", or "train" in "train the puppy". */
function partPlayed(candidate: Candidate, tokens: Token[]): "modifier" | "verb" | "subject" {
  const [token, next] = [tokens[candidate.end], tokens[candidate.end + 1]];
  if (candidate.role !== "thing" || candidate.places.length > 1 || !next || token?.possessive) {
    return "subject";
  }
  if (next.kind === "determiners" && candidate.start === 0) return "verb";
  return next.kind === "content" && next.forms.size === 0 ? "modifier" : "subject";
}

function rankOf(candidate: Candidate, tokens: Token[], headLast: boolean): number {
  const own = tokensOf(candidate, tokens);
  if (own[0]?.inOtherStep || (headLast && partPlayed(candidate, tokens) === "verb"))
    return RANK.aside;
  if (own.every(({ text }) => isEmoji(text))) return RANK.emoji;
  if (!own.some(isContent)) return RANK.fillerOnly;
  if (candidate.strength !== "sure") return candidate.hasTypo ? RANK.fillerOnly : RANK.vague;
  return candidate.hasTypo && own.length === 1 ? RANK.misspelt : RANK.sure;
}

/** Whether the later of two equal phrases is what the label is about. */
function yieldsTo(first: Candidate, next: Candidate, tokens: Token[], headLast: boolean): boolean {
  const between = tokens.slice(first.end + 1, next.start);
  const isObject = between.every(({ kind }) => kind === "determiners");
  // "Flush the feeding tube" has nothing to do with the toilet.
  if (isObject && next.concept === NO_PICTURE && first.places.length === 1) return true;
  // "Eat an orange" is the orange, while "draw a dog" is drawing.
  if (isVagueVerb(first)) return isObject && next.role !== "person";
  if (first.role === "scene" || !headLast) return false;
  return between.every(isContent) && (!isVagueVerb(next) || first.role === "person");
}

/** The phrase that a label is about, or null where that is in doubt. */
export function choose(found: Candidate[], tokens: Token[], headLast: boolean): Candidate | null {
  const possible = found.filter(
    (candidate) =>
      !tokens[candidate.start]?.negated &&
      (candidate.strength !== "whole" || isWholeLabel(candidate, tokens)),
  );
  const allUnderstood = tokens.every(
    (token, place) =>
      !isContent(token) ||
      token.inOtherStep ||
      possible.some(({ places }) => places.includes(place)),
  );
  const hasNegation = tokens.some((token) => token.negated && isContent(token));

  const ranked = withoutOverlaps(
    possible.filter(({ strength }) => strength !== "alone" || allUnderstood),
    tokens,
  )
    .filter((candidate) => !headLast || partPlayed(candidate, tokens) !== "modifier")
    .map((candidate) => ({ candidate, rank: rankOf(candidate, tokens, headLast) }))
    .filter(({ rank }) => rank > RANK.emoji || !hasNegation)
    .filter(({ rank }) => rank > RANK.fillerOnly || rank === RANK.emoji || allUnderstood);

  const top = Math.max(...ranked.map(({ rank }) => rank));
  const [first, ...later] = ranked.filter(({ rank }) => rank === top).map((one) => one.candidate);
  if (!first) return null;
  const chosen = later.reduce(
    (best, next) => (yieldsTo(best, next, tokens, headLast) ? next : best),
    first,
  );
  return chosen.concept === NO_PICTURE ? null : chosen;
}
