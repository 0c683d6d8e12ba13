import type { Grammar, Lexicon, Phrase, Role, Strength } from "./lexicon";
import { type Form, isContent, type Token } from "./reader";

/** One phrase found in a label. */
export type Candidate = {
  concept: number;
  role: Role;
  strength: Exclude<Strength, "command">;
  /** Places of its tokens, in the label's order. */
  places: number[];
  start: number;
  end: number;
  /** Zero when typed as listed; grows with inflections, reordering and typos. */
  distance: number;
  hasTypo: boolean;
};

const FORM_DISTANCE: Record<Form, number> = {
  exact: 0,
  plural: 1,
  singular: 1,
  verb: 2,
  typo: 4,
  guess: 5,
};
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
function looseness(tokens: Token[], placing: number[], isSure: boolean, role: Role): number | null {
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
    own.every((token) =>
      isContent(token) ? !token.possessive : token.isParticle && token === own.at(-1),
    ) &&
    between.every(({ kind }) => kind !== "joins") &&
    // Nor does "lay out work clothes" hold "work out".
    !(
      own.some(({ isParticle }) => isParticle) &&
      tokens[Math.max(...placing) + 1]?.kind === "content"
    );
  // "Water the tomato plants", "turn off the hall light": one word may describe the object.
  const startsWithVerb = inOrder
    ? role === "scene" && own.every(isContent)
    : own.at(-1)?.isParticle;
  const hasObject = startsWithVerb === true && between[0]?.kind === "determiners";
  const isHarmless = (token: Token): boolean =>
    token.possessive ||
    token.kind === "filler" ||
    token.kind === "name" ||
    (isContent(token) && (token.forms.size === 0 || (hasObject && token === between.at(-1))));
  const holds = isSure && own.some(isContent) && (inOrder || canReorder) && extra.every(isHarmless);
  return holds ? LOOSE_DISTANCE : null;
}

/** "Licht im Bad ausmachen": where or how may stand between a German noun and its verb. */
function enclosesPlace(tokens: Token[], [noun = 0, verb = 0, ...more]: number[]): boolean {
  const between = tokens.slice(noun + 1, verb);
  return (
    more.length === 0 &&
    verb === tokens.length - 1 &&
    tokens[noun]?.kind === "content" &&
    between[0]?.kind === "links" &&
    between.every(({ kind }) => kind !== "joins" && kind !== "break")
  );
}

/** In "splash water on your face", "on" belongs to the face, so no water is turned on. */
function endsInPreposition(tokens: Token[], placing: number[]): boolean {
  const end = placing.at(-1) ?? 0;
  const [last, next] = [tokens[end], tokens[end + 1]];
  if (!last?.isParticle || last.kind !== "links" || end !== Math.max(...placing)) return false;
  return placing.length > 1 && (next?.kind === "determiners" || next?.kind === "content");
}

/** "Poner el pijama en el cajón" is not putting it on. */
function isPutSomewhere(
  tokens: Token[],
  verb: string,
  placing: number[],
  { putting }: Grammar,
): boolean {
  const next = tokens[Math.max(...placing) + 1]?.text ?? "";
  return placing.length === 2 && putting.verbs.includes(verb) && putting.links.includes(next);
}

/** Whether the word opens its clause and has an object, as "ring" does in "ring the chemist". */
function isCommand(tokens: Token[], place: number): boolean {
  const [before, next] = [tokens[place - 1], tokens[place + 1]];
  const opens = !before || before.kind === "break" || before.kind === "joins";
  return (
    opens && (next?.kind === "determiners" || next?.kind === "content" || next?.kind === "name")
  );
}

/** Whether only words such as "je" and "ahora" come before this one in its clause. */
function opensClause(tokens: Token[], place: number): boolean {
  const before = tokens[place - 1];
  if (!before || before.kind === "break" || before.kind === "joins") return true;
  return before.kind === "filler" && opensClause(tokens, place - 1);
}

/** How firmly one word names its picture in the form typed, or null where it does not. */
function strengthOfWord(
  form: Form,
  strength: Candidate["strength"],
  role: Role,
): Candidate["strength"] | null {
  const isNoun = role === "thing" || role === "person";
  const isWeak = strength === "alone" || strength === "whole";
  if (form === "guess") return null;
  // "Reading" is "read", but "training" is no train and "booking" is no book.
  if (form === "verb" && (isNoun || isWeak)) return null;
  // One "chip" or one "tear" is often not what the listed plural means.
  if (form === "singular" && strength !== "whole") return isWeak ? null : "alone";
  // What somebody does says more than who they are.
  return role === "person" && strength === "sure" ? "vague" : strength;
}

/** Every listed phrase that the tokens hold. */
export function findCandidates(
  tokens: Token[],
  phrases: Map<string, Phrase[]>,
  { roles, grammar }: Lexicon,
): Candidate[] {
  const found: Candidate[] = [];
  function add([, concept, listed]: Phrase, placing: number[], forms: Form[], gap: number): void {
    const role = listed === "command" ? "scene" : (roles[concept] ?? "thing");
    const firmness = listed === "command" ? "sure" : listed;
    const [form, ...more] = forms;
    // "Recoge" and "je range" are the listed verb, however weakly it is listed.
    const isConjugated =
      form === "verb" && !grammar.headLast && role !== "person" && role !== "thing";
    const isWord =
      form && more.length === 0 && !(isConjugated && opensClause(tokens, placing[0] ?? 0));
    const strength = isWord ? strengthOfWord(form, firmness, role) : firmness;
    if (strength === null) return;
    const places = [...placing].sort((a, b) => a - b);
    found.push({
      concept,
      role,
      strength,
      places,
      start: Math.min(...places),
      end: Math.max(...places),
      distance: forms.reduce((sum, each) => sum + FORM_DISTANCE[each], gap),
      hasTypo: forms.includes("typo"),
    });
  }

  tokens.forEach((token, place) => {
    // A word that is listed as typed is no form of another: "wipe" is not one of the "wipes".
    const isListed = phrases
      .get(token.text)
      ?.some(([rest, , how]) => rest.length === 0 && how !== "command");
    const isMisused =
      grammar.intransitives.includes(token.text) && tokens[place + 1]?.kind === "determiners";
    for (const first of token.forms.keys()) {
      for (const phrase of phrases.get(first) ?? []) {
        const [rest, concept, strength] = phrase;
        if (rest.length === 0 && (isMisused || (isListed && first !== token.text))) continue;
        if (strength === "command" && !(first === token.text && isCommand(tokens, place))) continue;
        for (const placing of placings(tokens, rest, [place])) {
          const gap =
            looseness(tokens, placing, strength === "sure", roles[concept] ?? "thing") ??
            (grammar.verbLast && enclosesPlace(tokens, placing) ? LOOSE_DISTANCE : null);
          if (gap === null || endsInPreposition(tokens, placing)) continue;
          if (isPutSomewhere(tokens, first, placing, grammar)) continue;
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
