import { BREAK, type Word } from "./words";

/** What it takes to find the verb of a German clause. */
export type VerbRules = {
  /** The infinitives that a word could be a form of, listed or not. */
  infinitives(text: string): string[];
  isListed(text: string): boolean;
  /** False for the articles and prepositions that end as a verb does: "den", "in". */
  mayBeVerb(text: string): boolean;
  isParticle(text: string): boolean;
  isDeterminer(text: string): boolean;
  endsClause(text: string): boolean;
};

const SUBJECTS = ["ich", "du", "er", "sie", "wir", "bitte", "jetzt"];

function withVerbLast(clause: Word[], rules: VerbRules): Word[] {
  const at = SUBJECTS.includes(clause[0]?.text ?? "") ? 1 : 0;
  const [verb, next, last] = [clause[at], clause[at + 1], clause.at(-1)];
  if (!verb || !next || !last || verb.capitalised || !rules.mayBeVerb(verb.text)) return clause;
  const infinitives = rules.infinitives(verb.text);
  const rest = clause.filter((word) => word !== verb);

  const separable = infinitives.map((text) => last.text + text).find(rules.isListed);
  if (separable && rules.isParticle(last.text)) {
    return [...rest.slice(0, -1), { ...last, text: separable }];
  }
  const plain = infinitives.find(rules.isListed);
  const isFinite = at > 0 || rules.isDeterminer(next.text);
  return plain && isFinite ? [...rest, { ...verb, text: plain }] : clause;
}

/** Reads "Zieh die Jacke an" as "die Jacke anziehen", the order in which German phrases are listed. */
export function withVerbsLast(words: Word[], rules: VerbRules): Word[] {
  const end = words.findIndex(({ text }) => text === BREAK || rules.endsClause(text));
  if (end < 0) return withVerbLast(words, rules);
  return [
    ...withVerbLast(words.slice(0, end), rules),
    ...words.slice(end, end + 1),
    ...withVerbsLast(words.slice(end + 1), rules),
  ];
}
