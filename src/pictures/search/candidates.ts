import type { Phrase, Role, Strength } from "./lexicon";
import type { Form, Token } from "./reader";

/** One phrase found in a label. */
export type Candidate = {
  concept: number;
  role: Role;
  strength: Exclude<Strength, "action">;
  /** Places of its tokens, in the label's order. */
  places: number[];
  start: number;
  end: number;
  /** Zero when typed as listed; grows with inflections, reordering and typos. */
  distance: number;
  hasTypo: boolean;
};

const FORM_DISTANCE: Record<Form, number> = { exact: 0, plural: 1, singular: 1, verb: 2, typo: 4 };
const LOOSE_DISTANCE = 3;
/** How many tokens may lie between two words of a phrase. */
const MAX_GAP = 3;
const MIN_JOINED = 6;

/** Each way to give `words` a token apiece, near those already placed. */
function placings(tokens: Token[], words: string[], placed: number[]): number[][] {
  const [word, ...rest] = words;
  if (word === undefined) return [placed];
  const last = placed.at(-1) ?? 0;
  return tokens.flatMap((token, place) =>
    token.forms.has(word) && !placed.includes(place) && Math.abs(place - last) <= MAX_GAP + 1
      ? placings(tokens, rest, [...placed, place])
      : [],
  );
}

/** How far a placing is from the listed wording, or null where it no longer means the same. */
function looseness(tokens: Token[], placing: number[], strength: Strength): number | null {
  const own = placing.flatMap((place) => tokens[place] ?? []);
  const between = tokens.filter(
    (_, at) => at > Math.min(...placing) && at < Math.max(...placing) && !placing.includes(at),
  );
  const inOrder = placing.every((place, n) => n === 0 || place > (placing[n - 1] ?? 0));
  const extra = between.filter(({ kind }) => kind !== "determiners" && kind !== "joins");
  if (inOrder && extra.length === 0) return 0;

  // "Put on your new shoes" holds "shoes on", but "play at school" holds no "school play".
  const canReorder =
    own[0]?.kind === "content" &&
    own.every(({ kind, isParticle }) => kind === "content" || isParticle) &&
    between.every(({ kind }) => kind !== "joins");
  const isHarmless = ({ kind, forms, possessive }: Token): boolean =>
    possessive || kind === "filler" || kind === "name" || (kind === "content" && forms.size === 0);
  const holds =
    (strength === "sure" || strength === "action") &&
    own.some(({ kind }) => kind === "content") &&
    (inOrder || canReorder) &&
    extra.every(isHarmless);
  return holds ? LOOSE_DISTANCE : null;
}

/** In "splash water on your face", "on" belongs to the face, so no water is turned on. */
function endsInPreposition(tokens: Token[], placing: number[]): boolean {
  const end = placing.at(-1) ?? 0;
  const [last, next] = [tokens[end], tokens[end + 1]];
  if (!last?.isParticle || last.kind !== "links" || end !== Math.max(...placing)) return false;
  return placing.length > 1 && (next?.kind === "determiners" || next?.kind === "content");
}

/** Every listed phrase that the tokens hold. */
export function findCandidates(
  tokens: Token[],
  phrases: Map<string, Phrase[]>,
  roles: Role[],
): Candidate[] {
  const found: Candidate[] = [];
  function add([, concept, listed]: Phrase, placing: number[], forms: Form[], gap: number): void {
    const role = listed === "action" ? "scene" : (roles[concept] ?? "thing");
    const strength = listed === "action" ? "sure" : listed;
    // "Reading" is "read", but "training" is no train and "booking" is no book.
    const isNoun = role === "thing" || role === "person";
    if (forms.join() === "verb" && (isNoun || strength === "alone" || strength === "whole")) return;
    if (forms.join() === "singular" && strength === "alone") return;
    const places = [...placing].sort((a, b) => a - b);
    found.push({
      concept,
      role,
      // One "chip" or one "brief" is often not what the listed plural means.
      strength: isNoun && strength === "sure" && forms.join() === "singular" ? "alone" : strength,
      places,
      start: Math.min(...places),
      end: Math.max(...places),
      distance: forms.reduce((sum, form) => sum + FORM_DISTANCE[form], gap),
      hasTypo: forms.includes("typo"),
    });
  }

  tokens.forEach((token, place) => {
    for (const first of token.forms.keys()) {
      for (const phrase of phrases.get(first) ?? []) {
        const [rest, , strength] = phrase;
        for (const placing of placings(tokens, rest, [place])) {
          const gap = looseness(tokens, placing, strength);
          if (gap === null || endsInPreposition(tokens, placing)) continue;
          const forms = [first, ...rest].flatMap(
            (word, n) => tokens[placing[n] ?? 0]?.forms.get(word) ?? [],
          );
          add(phrase, placing, forms, gap);
        }
      }
    }
    // "Tooth brush" for "toothbrush".
    const next = tokens[place + 1];
    const joined = token.text + (next?.text ?? "");
    const canJoin = [token, next].every((one) => one?.kind === "content" || one?.kind === "filler");
    if (!canJoin || joined.length < MIN_JOINED) return;
    for (const phrase of phrases.get(joined) ?? []) {
      if (phrase[0].length === 0) add(phrase, [place, place + 1], ["exact"], 1);
    }
  });
  return found;
}
