import type { AsPlainObject, Options } from "minisearch";

/** The small words and word endings of one language. Words are folded as `splitWords` folds them. */
export type Grammar = {
  /** Articles and possessives, which may stand anywhere inside a phrase. */
  determiners: string[];
  /** The determiners that stand before a verb, as "se" does. Any other is followed by a noun. */
  reflexives: string[];
  /** "And" and its kin: they may stand inside a phrase, and they end a negation. */
  joins: string[];
  /** Prepositions. A phrase never reaches across one that it does not hold itself. */
  links: string[];
  /** The links that make one thing of two nouns, as in "pasta de dientes" and "pâte à sel". */
  compoundLinks: string[];
  /** The words for "of the", as in "el agua del pez". */
  ownerLinks: string[];
  /** One of these verbs with one of these links puts a thing somewhere, and not on the body. */
  putting: { verbs: string[]; links: string[] };
  /** Words such as "on" that may come before or after their noun. */
  particles: string[];
  /** Words that say nothing about which picture is meant. */
  filler: string[];
  negators: string[];
  /** "After", "when" and their kin: what follows them is another step. */
  otherStep: string[];
  /** Verbs that mean something else with an object: "slide the tray in", "goûter la soupe". */
  intransitives: string[];
  /** Words such as "outside", which say where and give way to what. */
  directions: string[];
  /** With a number or letter, these name a part of the timetable or building: "Block 2". */
  slots: string[];
  /** What follows one of these is somebody's name. */
  titles: string[];
  /** First names that are also, or are close to, a picture's word. */
  names: string[];
  /** Nouns that may end a compound written as one word, as "Hose" ends "Matschhose". */
  compoundHeads: string[];
  /** Words that may begin such a compound and leave its meaning alone, as in "Lieblingslied". */
  compoundStarts: string[];
  /** Pairs of endings, as typed and as listed. */
  numberEndings: [string, string][];
  verbEndings: [string, string][];
  /** Pairs of a verb's form that no ending explains and its infinitive. */
  irregularVerbs: [string, string][];
  /** Irregular forms, and words that would become another if their accents were folded. */
  respellings: [string, string][];
  /** Whether "apple juice" is juice, as in English, or apple, as in Spanish. */
  headLast: boolean;
  /** Whether a verb follows its object, as in "Zähne putzen". */
  verbLast: boolean;
};

/**
 * `sure` names its picture wherever it stands, and `command` only as a verb that opens a clause,
 * as in "ring the chemist". `vague` gives way to a sure phrase. `alone` also needs every other word of
 * the label to be understood, and `whole` must be the entire label.
 */
export type Strength = "command" | "sure" | "vague" | "alone" | "whole";

/**
 * How a picture's words behave in a sentence. Scenes and tasks are named by verbs. An occasion is a
 * scene whose name also describes other steps, as in "bedtime snack".
 */
export type Role = "scene" | "task" | "occasion" | "person" | "thing";

/** A phrase whose concept is `NO_PICTURE` hides the words in it: a "hot tub" is not a bath. */
export type Phrase = [otherWords: string[], concept: number, strength: Strength];
export const NO_PICTURE = -1;

/** Everything that the build prepares for one language. Concepts are places in `CONCEPTS`. */
export type Lexicon = {
  grammar: Grammar;
  phrasesByFirstWord: [string, Phrase[]][];
  /** Every word of every phrase. */
  words: string[];
  /** Those that are not this language's own, as in "fromage frais". */
  borrowed: string[];
  roles: Role[];
  /** Real words that look like typos of ours; null where we have no dictionary to tell. */
  lookalikes: string[] | null;
  index: AsPlainObject;
};

export const INDEX_OPTIONS: Options = { fields: ["name", "words", "related"] };
