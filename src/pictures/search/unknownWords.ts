import type { Candidate } from "./candidates";
import { type Context, isInThisStep } from "./doubts";
import type { Grammar } from "./lexicon";
import { ANY_NAME, isContent, type Token } from "./reader";

// Outside English our vocabulary is thin, so a word that we don't know may well be the subject.

const MAX_SMALL_WORDS = 2;

const isNoun = (token: Token): boolean => isContent(token) || token.kind === "name";
const isBoundary = ({ kind }: Token): boolean => kind === "break" || kind === "joins";

/** The preposition whose phrase holds this word, as "en" holds "rincón" in "en el rincón". */
function linkBefore(tokens: Token[], place: number, { verbLast }: Grammar): Token | undefined {
  // A German noun closes its phrase, while Spanish goes on to its adjectives.
  const opener = tokens
    .slice(0, place)
    .filter((token) => token.kind === "links" || isBoundary(token) || (verbLast && isNoun(token)))
    .at(-1);
  return opener?.kind === "links" ? opener : undefined;
}

function isInfinitive(token: Token | undefined, { verbEndings }: Grammar): boolean {
  return token?.kind === "content" && verbEndings.some(([, ending]) => token.text.endsWith(ending));
}

/** "Ballen" ends as a verb does, but we know it only as a form of "Ball". */
const isListedInfinitive = (token: Token | undefined, grammar: Grammar): boolean =>
  token?.forms.get(token.text) === "exact" && isInfinitive(token, grammar);

/** Whether the two places are where a verb and its direct object stand. */
function governs(verb: number, object: number, tokens: Token[], grammar: Grammar): boolean {
  const { verbLast, reflexives } = grammar;
  if (verbLast) {
    return object < verb && tokens.slice(object + 1, verb).every(({ kind }) => kind === "filler");
  }
  const before = tokens[verb - 1];
  const [article, ...adjectives] = tokens.slice(verb + 1, object);
  return (
    article?.kind === "determiners" &&
    adjectives.every(({ kind }) => kind === "filler") &&
    (before?.kind !== "determiners" || reflexives.includes(before.text))
  );
}

/** "Con Marta", "Tante Moni", "abuela Carmen". */
function isSomebody(place: number, phrase: Candidate, tokens: Token[], grammar: Grammar): boolean {
  const before = tokens[place - 1];
  const link = linkBefore(tokens, place, grammar);
  // German capitalises every noun, so there the phrase must also be a firm one.
  const mayBeGermanName = before === link && phrase.strength !== "alone";
  const followsLink = link !== undefined && (!grammar.verbLast || mayBeGermanName);
  const followsPerson = phrase.role === "person" && place === phrase.end + 1;
  const followsTitle = grammar.titles.includes(before?.text ?? "");
  return tokens[place]?.kind === "name" && (followsLink || followsPerson || followsTitle);
}

/** Whether an unknown word leaves the phrase's meaning alone. */
function isHarmless(place: number, phrase: Candidate, tokens: Token[], grammar: Grammar): boolean {
  const { role, strength, places, start, end, hasTypo } = phrase;
  const isAction = role === "scene" || role === "occasion";
  const isVagueAction = strength === "vague" && isAction;
  if (hasTypo || (strength !== "sure" && !isVagueAction)) return false;

  const link = linkBefore(tokens, place, grammar);
  const follows = place > end;
  const between = follows ? tokens.slice(end + 1, place) : tokens.slice(place + 1, start);
  if (between.some(isBoundary)) return follows || places.length > 1;
  // It makes another thing of it, as in "cama de clavos".
  const isCompound = between.length === 1 && grammar.compoundLinks.includes(link?.text ?? "");
  // So may its owner: a "termômetro das emoções" takes no temperature.
  const isOwned = places.length === 1 && grammar.ownerLinks.includes(between[0]?.text ?? "");
  if (follows && (isCompound || isOwned) && !(isAction && strength === "sure")) return false;
  if (places.length > 1) return true;
  // It says where or how: "leer en la terraza", "im Hof schaukeln".
  if (link && (follows ? between.includes(link) : !linkBefore(tokens, start, grammar))) return true;
  if (isVagueAction) return false;
  // It describes the thing: "la toalla áspera".
  if (place === end + 1 && !grammar.verbLast) return true;
  // A definite action takes any object, and a definite thing any verb: "desinfectar el biberón".
  const isVerb =
    role !== "thing" && (!grammar.verbLast || isListedInfinitive(tokens[start], grammar));
  if (isVerb && governs(start, place, tokens, grammar)) return true;
  if (role === "scene") return false;
  if (isInfinitive(tokens[place], grammar) && governs(place, start, tokens, grammar)) return true;
  // It belongs to the task: "le fauteuil du dentiste".
  return !follows && role === "task" && grammar.ownerLinks.includes(between[0]?.text ?? "");
}

/** Whether a word of many meanings has an object or an owner: "levantar la tapa", "el agua del pez". */
function isQualified(
  { strength, role, end }: Candidate,
  tokens: Token[],
  grammar: Grammar,
): boolean {
  const next = tokens[end + 1];
  if (strength === "sure" || role === "person" || !next) return false;
  const isAlone = strength === "alone";
  const links = [...grammar.compoundLinks, ...(isAlone ? grammar.ownerLinks : [])];
  if (!links.includes(next.text)) return isAlone && next.kind === "determiners";
  // A vague thing is doubted only in a compound: "mesa de luz".
  return isAlone
    ? tokens.slice(end + 1).some(isContent)
    : role === "thing" && tokens[end + 2]?.kind === "content";
}

/** Whether the rest of the label could change what the phrase means, or be the real subject. */
export function isPoorlyUnderstood(phrase: Candidate, context: Context, grammar: Grammar): boolean {
  const { tokens } = context;
  // One word of many meanings does not vouch for another.
  const known = phrase.strength === "alone" ? context.trusted : context.understood;
  if (isQualified(phrase, tokens, grammar)) return true;
  // Small words add up: "ver se a água está morna" is no drink.
  const small = tokens.filter(
    ({ kind, text }) => (kind === "filler" || kind === "links") && !/\d/.test(text),
  );
  if (phrase.strength === "alone" && small.length > MAX_SMALL_WORDS) return true;
  // "Nach dem Essen Mund abwischen" is not the meal, even when nothing else matches.
  if (tokens[phrase.start]?.inOtherStep && tokens.some(isInThisStep)) return true;
  return tokens.some(
    (token, place) =>
      isNoun(token) &&
      !(known.has(place) || phrase.places.includes(place)) &&
      !(token.inOtherStep || token.negated || token.forms.has(ANY_NAME)) &&
      !isSomebody(place, phrase, tokens, grammar) &&
      !isHarmless(place, phrase, tokens, grammar),
  );
}
