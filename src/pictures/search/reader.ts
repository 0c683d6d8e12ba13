import { type VerbRules, withVerbsLast } from "./clauses";
import type { Grammar, Lexicon, Phrase } from "./lexicon";
import { createSpeller } from "./spelling";
import { BREAK, isEmoji, splitWords, type Word } from "./words";

/** How the typed word differs from the listed one. A guess counts only within a longer phrase. */
export type Form = "exact" | "plural" | "singular" | "verb" | "typo" | "guess";

const SMALL_KINDS = ["determiners", "joins", "otherStep", "links", "negators", "filler"] as const;
type Kind = (typeof SMALL_KINDS)[number] | "content" | "name" | "break";

export type Token = Word & {
  kind: Kind;
  isParticle: boolean;
  /** The listed words that this may stand for. */
  forms: Map<string, Form>;
  negated: boolean;
  /** Part of "after dinner" and the like. */
  inOtherStep: boolean;
};

/** Stands for a first name in a phrase, as in "play with someone". */
export const ANY_NAME = "someone";
/** Stands for any other name, as in "watch something". */
const ANY_TITLE = "something";
const GUESS_SLACK = 1;
const MIN_COMPOUND_START = 3;

export const isContent = ({ kind }: Token): boolean => kind === "content";

export function smallWords(grammar: Grammar): string[] {
  return [...SMALL_KINDS.flatMap((kind) => grammar[kind]), ...grammar.particles];
}

function withEndings(word: string, endings: [string, string][]): string[] {
  return endings
    .filter(([typed]) => word.endsWith(typed) && word.length - typed.length >= 2)
    .map(([typed, listed]) => word.slice(0, word.length - typed.length) + listed)
    .filter((form) => form.length >= 3 || word.length <= 3);
}

/** Whether the other step opened at `place` runs to the end of its clause. */
function fillsClause(tokens: Token[], place: number): boolean {
  const comma = tokens.findIndex(({ kind }, at) => at > place && kind === "break");
  const trails = tokens
    .slice(0, place)
    .some((token) => isContent(token) || token.kind === "links" || token.isParticle);
  return trails || (comma > 0 && tokens.slice(comma).some(isContent));
}

/** Marks what "no" and "after" reach. */
function markScopes(tokens: Token[]): Token[] {
  let negated = false;
  let inOtherStep = false;
  let toClauseEnd = false;
  return tokens.map((token, place) => {
    if (token.kind === "break" || token.kind === "joins") negated = inOtherStep = false;
    const marked = { ...token, negated, inOtherStep };
    // "After dinner brush teeth": with no comma, the other step ends with its first full word.
    if (token.kind === "content" && !toClauseEnd) inOtherStep = false;
    if (token.kind === "otherStep") [inOtherStep, toClauseEnd] = [true, fillsClause(tokens, place)];
    const followsContent = tokens[place - 1]?.kind === "content" && token.text === "stop";
    if (token.kind === "negators" && !followsContent) negated = true;
    return marked;
  });
}

/** Returns the function that turns a label into tokens. */
export function createReader(
  lexicon: Lexicon,
  phrases: Map<string, Phrase[]>,
): (label: string) => Token[] {
  const { grammar, words, lookalikes } = lexicon;
  const kinds = new Map<string, Kind>([[BREAK, "break"]]);
  for (const word of grammar.particles) kinds.set(word, "filler");
  for (const kind of [...SMALL_KINDS].reverse()) {
    for (const word of grammar[kind]) kinds.set(word, kind);
  }
  const listed = new Set([...words, ...smallWords(grammar)]);
  const realWords = new Set(lookalikes);
  const names = new Set(grammar.names);
  const irregular = new Map(grammar.irregularVerbs);
  const speller = createSpeller(listed, lookalikes === null);

  function inflections(text: string): Map<string, Form> {
    const forms = new Map<string, Form>();
    if (kinds.get(text) === undefined || kinds.get(text) === "filler") {
      for (const form of withEndings(text, grammar.verbEndings)) forms.set(form, "verb");
    }
    if (!kinds.has(text)) {
      for (const form of withEndings(text, grammar.numberEndings)) {
        forms.set(form, form.length > text.length ? "singular" : "plural");
      }
    }
    forms.set(irregular.get(text) ?? text, "exact").set(text, "exact");
    return new Map([...forms].filter(([form]) => listed.has(form)));
  }

  const mayBeSlip = ({ text }: Word): boolean =>
    !realWords.has(text) &&
    !names.has(text) &&
    !listed.has(text) &&
    [...inflections(text)].every(([form, how]) => how === "verb" || kinds.has(form));

  function isName(word: Word, place: number, all: Word[]): boolean {
    const before = all.slice(0, place).filter(({ text }) => text !== BREAK);
    if (grammar.titles.includes(before.at(-1)?.text ?? "") && !kinds.has(word.text)) return true;
    if (!names.has(word.text)) return word.capitalised && inflections(word.text).size === 0;
    return word.capitalised || word.possessive || !listed.has(word.text);
  }

  const isArticle = (word: Word | undefined): boolean =>
    word !== undefined &&
    kinds.get(word.text) === "determiners" &&
    !grammar.reflexives.includes(word.text);

  function toToken(word: Word, place: number, all: Word[]): Token {
    const { text } = word;
    const named = isName(word, place, all);
    const forms = named ? new Map<string, Form>() : inflections(text);
    // "Les jetons" are counters, though "jetons" is also a form of "jeter".
    if (!grammar.headLast && isArticle(all[place - 1])) {
      for (const [form, how] of forms)
        if (how === "verb" || form === irregular.get(text)) forms.delete(form);
    }
    // German capitalises every noun, so a capital marks a name only in English.
    const mayCorrect = mayBeSlip(word) && !word.possessive && !(named && grammar.headLast);
    for (const correction of mayCorrect ? speller.corrections(text) : []) {
      for (const form of inflections(correction).keys()) forms.set(form, forms.get(form) ?? "typo");
    }

    const readings = [...forms.keys()];
    const isFiller =
      /^\d+$/.test(text) ||
      isEmoji(text) ||
      (readings.length > 0 && readings.every((form) => kinds.has(form)));
    const kind =
      kinds.get(text) ?? (isFiller ? "filler" : named && !forms.size ? "name" : "content");
    // "Hans" is nearer to "hens", but "wash hans" is about hands.
    const guesses = kind === "content" && mayCorrect ? speller.corrections(text, GUESS_SLACK) : [];
    for (const guess of guesses) forms.set(guess, forms.get(guess) ?? "guess");
    if (kind === "name") forms.set(names.has(text) ? ANY_NAME : ANY_TITLE, "exact");
    const isParticle = grammar.particles.includes(text);
    return { ...word, kind, isParticle, forms, negated: false, inOtherStep: false };
  }

  /** "Matschhose" is trousers, while "Klavierstunde", whose head says nothing, is the piano. */
  function splitCompound(text: string): string[] | null {
    const aside = grammar.compoundStarts.find((word) => text.startsWith(word));
    const rest = aside && text.slice(aside.length);
    if (rest && listed.has(rest) && !kinds.has(rest)) return [rest];
    const head = grammar.compoundHeads.find(
      (noun) => text.endsWith(noun) && text.length >= noun.length + MIN_COMPOUND_START,
    );
    if (head === undefined) return null;
    if (!kinds.has(head)) return [head];
    // The halves may be joined by an "s", and a verb loses its ending: "Lesezeit".
    const start = text.slice(0, -head.length);
    const spellings = [start, start.replace(/s$/, ""), `${start}en`, `${start}n`, `${start}e`];
    return [spellings.find((spelling) => listed.has(spelling)) ?? start, head];
  }

  /** "Brushteeth" and "bathtime" mean what their halves do. "Lockdown" does not. */
  const readsApart = ([first, second]: [string, string]): boolean =>
    phrases.get(first)?.some(([rest]) => rest[0] === second) ||
    (grammar.headLast && kinds.get(second) === "filler" && !grammar.particles.includes(second));

  function unglue(word: Word): Word[] {
    if (!mayBeSlip(word)) return [word];
    const halves = word.capitalised ? null : speller.halves(word.text);
    const isGlued = halves && readsApart(halves) && speller.corrections(word.text).length === 0;
    const parts = splitCompound(word.text) ?? (isGlued ? halves : null);
    return parts?.map((text) => ({ ...word, text, isHalf: true })) ?? [word];
  }

  const verbRules: VerbRules = {
    infinitives: (text) =>
      [irregular.get(text) ?? text, ...withEndings(text, grammar.verbEndings)].filter((form) =>
        form.endsWith("n"),
      ),
    isListed: (text) => listed.has(text),
    mayBeVerb: (text) => (kinds.get(text) ?? "filler") === "filler",
    isParticle: (text) => grammar.particles.includes(text),
    isDeterminer: (text) => kinds.get(text) === "determiners",
    endsClause: (text) => kinds.get(text) === "joins",
  };

  return (label) => {
    const typed = splitWords(label, grammar);
    const ordered = grammar.verbLast ? withVerbsLast(typed, verbRules) : typed;
    return markScopes(ordered.flatMap(unglue).map(toToken));
  };
}
