import type { Grammar } from "./lexicon";

export type Word = {
  /** In lower case, without accents or a possessive ending. */
  text: string;
  /** Capitalised where the words around it are not, as a name is. */
  capitalised: boolean;
  possessive: boolean;
  /** Part of a typed word that the reader split, as "bath" is of "bathtime". */
  isHalf?: boolean;
};

/** Stands for punctuation that ends a clause. */
export const BREAK = ",";

/** No label or query is nearly this long, and the limit bounds the work on a pasted page. */
const MAX_CHARACTERS = 240;

const EMOJI = /^[\u2300-\u2bff\u{1f000}-\u{1faff}]/u;
/** An emoji with any that are joined to it, a word with its apostrophes, or a clause break. */
const PIECES =
  /[\u2300-\u2bff\u{1f000}-\u{1faff}](?:\u200d.)*|[\p{L}\d]+(?:'\p{L}+)*'?|[,;:.!?()/>|]|\s[-–—]\s/gu;
const INVISIBLE = /[\u0300-\u036f\u00ad\u200b\u2060\ufeff\ufe0f]|\ud83c[\udffb-\udfff]/g;
const CLOCK_TIME = /\b\d{1,2}(?:[:.h]\d\d(?: ?[ap]\.?m\b\.?)?| ?[ap]\.?m\b\.?|h\b)/gi;
const NUMBER_WITH_UNIT = /\b(\d+)(min(?:ute)?s?|sec(?:ond)?s?|hrs?|hours?|x|ml|mg)\b/gi;
/** "x2", which says how many. */
const TIMES_NUMBER = /\bx(\d+)\b/gi;
const ELISION = /(^|[^\p{L}'])([cdjlmnst]|qu)'(?=\p{L}{2})/giu;
/** "P.E." and "T.V" */
const DOTTED_INITIALS = /\b([a-z])\.([a-z])\b\.?/gi;
/** "Buddy (dog)" */
const GLOSS = /(\p{L}+) ?\(((?:\p{L}+ )?\p{L}+)\)/gu;

export const isEmoji = (text: string): boolean => EMOJI.test(text);

/** One listed in capitals matches only in capitals. */
const wholeWord = (word: string): RegExp =>
  new RegExp(`\\b${word}(?![a-zA-Z\\d])`, word === word.toLowerCase() ? "gi" : "g");

function fold(text: string, respellings: Grammar["respellings"]): string {
  return respellings
    .reduce(
      (result, [from, to]) => result.replace(wholeWord(from), to),
      text.slice(0, MAX_CHARACTERS).normalize("NFC"),
    )
    .replace(/[’‘`´ʼ]/g, "'")
    .normalize("NFKD")
    .replace(INVISIBLE, "")
    .replace(/ß/g, "ss")
    .replace(/œ/gi, "oe")
    .replace(/[&+]/g, " and ")
    .replace(CLOCK_TIME, " ")
    .replace(NUMBER_WITH_UNIT, "$1 $2")
    .replace(TIMES_NUMBER, "x $1")
    .replace(DOTTED_INITIALS, "$1$2")
    .replace(ELISION, "$1$2 ");
}

/** Brackets that say who a name is belong to its clause. */
function openGlosses(text: string, names: string[]): string {
  return text.replace(GLOSS, (whole, name: string, gloss: string, at: number) =>
    names.includes(name.toLowerCase()) || (at > 0 && /^[A-Z][a-z]/.test(name))
      ? `${name} ${gloss}`
      : whole,
  );
}

/** Splits text as people type it into plain words, emoji and clause breaks. */
export function splitWords(text: string, { respellings, names }: Grammar): Word[] {
  const pieces = openGlosses(fold(text, respellings), names).match(PIECES) ?? [];
  const hasLowerCaseWord = pieces.some((piece) => /^[a-z]/.test(piece));
  return pieces.map((piece, place) => {
    const isBreak = !isEmoji(piece) && !/^[\p{L}\d]/u.test(piece);
    const lower = piece.toLowerCase();
    return {
      text: isBreak ? BREAK : lower.replace(/'s$|'/g, ""),
      capitalised: place > 0 && hasLowerCaseWord && /^[A-Z][a-z]/.test(piece),
      possessive: /'s$|s'$/.test(lower),
    };
  });
}
