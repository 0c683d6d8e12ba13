/** What a word or phrase does between the steps of a list. */
export type Role =
  | "and"
  | "or"
  | "but"
  | "first"
  | "next"
  | "then"
  | "after"
  | "before"
  | "when"
  | "until"
  | "comma"
  | "colon"
  | "stop";

/** `text` is as typed, with the space before it; `key` is what word lists are compared with. */
export type Word = { text: string; key: string; role?: Role };

const MARKS = ',;:.!?¿¡…、，。；：！？،؛؟۔।॥։።፣၊။។()"“”«»„&+=';
const TOKEN = new RegExp(
  ` ?(?:${[
    // Brackets and quotations are one word, so that nothing inside them is split.
    '\\([^()]{1,80}\\)|（[^（）]{1,80}）|"[^"]{1,80}"|[“„][^“”]{1,80}[”“]|«[^»]{1,80}»|「[^」]{1,80}」',
    "‘[^‘’]{1,80}’|(?<= )'[^']{1,80}'(?![a-z])",
    "(?:https?://|www\\.)[^ ,;]+|[a-z\\d]{1,30}\\.(?:com|org|net|co\\.uk)\\b",
    "(?:[a-z]\\.){2,}|[a-z]\\.[a-z]\\b|[a-z]&[a-z]s?\\b",
    "(?:[cdjlmnst]|qu)['’](?=[^ ])",
    `(?:[^ ${MARKS}]|(?<=\\d)[.,:+=](?=\\d))+`,
    "[^ ]",
  ].join("|")})`,
  "giu",
);

function keyOf(text: string): string {
  const lower = text
    .trim()
    .toLowerCase()
    .replace(/['’´`]/g, "");
  // In the shortest words the accent is the meaning: "e" and "é", "ou" and "où".
  if (lower.length <= 2) return lower;
  return lower
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/\//g, "-");
}

export function toWords(text: string): Word[] {
  return (text.match(TOKEN) ?? []).map((token) => ({ text: token, key: keyOf(token) }));
}

export function toText(words: readonly Word[]): string {
  return words
    .map((word) => word.text)
    .join("")
    .trim();
}

/** The runs of words between those that `isBreak` picks, empty runs included. */
export function splitWhere(
  words: readonly Word[],
  isBreak: (word: Word, index: number) => boolean,
): Word[][] {
  const runs: Word[][] = [[]];
  words.forEach((word, index) => (isBreak(word, index) ? runs.push([]) : runs.at(-1)?.push(word)));
  return runs;
}

export function hasRole(words: readonly Word[], ...roles: Role[]): boolean {
  return words.some(({ role }) => role !== undefined && roles.includes(role));
}
