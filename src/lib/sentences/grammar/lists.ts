/**
 * One language's words. In a phrase list, "|" or a new line ends a phrase and "mum/dad" is either
 * word. A word list is divided by spaces. Case, apostrophes and most accents are ignored.
 */
export type WordLists = {
  /** Phrases that join steps. The first "and" is what "&" and "+" stand for. */
  joins: {
    and: string;
    or: string;
    but: string;
    first: string;
    /** Order words that may also be part of a step, as in "next page". */
    next: string;
    then: string;
    after: string;
    before: string;
    when: string;
    until: string;
  };
  /** Phrases that hold a joining word or a full stop and are never split. */
  fixed: string;
  /** Phrases that introduce a step and are no part of it. */
  leadIns: string;
  /** Phrases that are lead-ins only where a verb follows: "I wash", but "I am safe". */
  subjects: string;
  /** Phrases that are lead-ins only ahead of options: "pick tea or milk", but "pick a book". */
  offers: string;
  /** Phrases that trail a step and are no part of it. */
  tails: string;
  verbs: string;
  verbEnding: RegExp;
  /** The verb ends a step, as in "Zähne putzen". */
  verbLast?: true;
  /** Words that end a step in place of a verb, as in "shoes on". */
  particles: string;
  /** Nouns that are a step on their own. */
  activities: string;
  articles: string;
  /** Possessives and prepositions: the word after one belongs with it. */
  links: string;
  /** Words that make a heading of the text before a colon. */
  headings: string;
  /** Words that make a heading without a colon. */
  titles: string;
  feelings: string;
  finished: string;
  body: string;
  /** "With": what follows it belongs to one step, as in "play with cars and trains". */
  company: string;
  /** The "no" of "no TV until homework is done". */
  denials: string;
  /** What leads from a title to its list: "our routine is …". */
  copulas: string;
  /** Regular expression for the words that may come before a clock time. */
  atTime: string;
};
