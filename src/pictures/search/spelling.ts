import SearchableMap from "minisearch/SearchableMap";

export type Speller = {
  /** The listed words that `typed` could be a slip for: the likeliest, and any within `slack`. */
  corrections(typed: string, slack?: number): string[];
  /** The two listed words that `typed` runs together, as in "bathtime". */
  halves(typed: string): [string, string] | null;
};

const MIN_HALF = 3;
const KEYBOARD = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];

const undoubled = (word: string): string => word.replace(/(.)\1+/g, "$1");

/** Spelling by ear: "skool" and "school", or "sope" and "soap", come out alike. */
function sound(word: string): string {
  const consonants = word
    .replace(/ph/g, "f")
    .replace(/x/g, "ks")
    .replace(/^wr/, "r")
    .replace(/^wh/, "w")
    .replace(/igh/g, "i")
    .replace(/sch/g, "sk")
    .replace(/t?ch/g, "C")
    .replace(/c(?=[eiy])|z/g, "s")
    .replace(/ck|[cq]/g, "k")
    .replace(/([^aeiou])e$/, "$1");
  return undoubled(consonants.replace(/[aeiouy]+/g, "a"));
}

function isSwap(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, place) => letter !== word[place]);
  return typed === `${word.slice(0, at)}${word[at + 1]}${word[at]}${word.slice(at + 2)}`;
}

function isNeighbouringKey(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, place) => letter !== word[place]);
  const pairs = [`${typed[at]}${word[at]}`, `${word[at]}${typed[at]}`];
  return KEYBOARD.some((row) => pairs.some((pair) => row.includes(pair)));
}

/** How unlikely the slip is, or null where it is more likely another word altogether. */
function slipCost(typed: string, word: string, edits: number, cautious: boolean): number | null {
  const { length } = typed;
  const isPlainSlip = undoubled(typed) === undoubled(word) || isSwap(typed, word);
  if (cautious) {
    if (isPlainSlip && length >= 7) return 1;
    return (isPlainSlip || edits === 1) && length >= 5 ? 2 : null;
  }
  if (isPlainSlip) return length >= (word.length > 3 ? 4 : 3) ? 1 : null;
  const soundsAlike = sound(typed) === sound(word);
  if (edits === 1 && soundsAlike && length >= 4) return 2;
  if (edits === 1 && length < word.length) {
    return length >= 4 || !/[aeiou]/.test(typed) || word === `${typed}e` ? 2.5 : null;
  }
  if (edits === 1 && length > word.length) return length >= 5 ? 3 : null;
  if (edits === 1) return length >= 6 || (length >= 4 && isNeighbouringKey(typed, word)) ? 3 : null;
  if (soundsAlike) return length >= (sound(typed).endsWith("a") ? 6 : 4) ? 4 : null;
  return edits === 2 && length >= 8 ? 5 : null;
}

/** `cautious` is for a language with no dictionary, where any unlisted word may be a real one. */
export function createSpeller(words: Set<string>, cautious: boolean): Speller {
  // People rarely get the first letter wrong, and one small tree a letter is quick to build.
  const trees = new Map<string, SearchableMap<true>>();
  function treeFor(initial: string): SearchableMap<true> {
    const tree =
      trees.get(initial) ??
      SearchableMap.from(
        [...words].filter((word) => word[0] === initial).map((word) => [word, true] as const),
      );
    trees.set(initial, tree);
    return tree;
  }

  function corrections(typed: string, slack = 0): string[] {
    if (!/^[a-z]{3,20}$/.test(typed)) return [];
    // With no dictionary, one wrong letter is only a guess: a "bandeira" is no "banheira".
    const dearest = cautious ? 1 + slack : Infinity;
    const slips = [...treeFor(typed.charAt(0)).fuzzyGet(typed, 2)].flatMap(([word, [, edits]]) => {
      const cost = word.length < 3 ? null : slipCost(typed, word, edits, cautious);
      return cost === null || cost > dearest ? [] : [{ word, cost }];
    });
    const least = Math.min(...slips.map(({ cost }) => cost));
    return slips.filter(({ cost }) => cost <= least + slack).map(({ word }) => word);
  }

  function halves(typed: string): [string, string] | null {
    const shortest = cautious ? MIN_HALF + 1 : MIN_HALF;
    for (let at = shortest; at <= typed.length - shortest; at++) {
      const pair: [string, string] = [typed.slice(0, at), typed.slice(at)];
      if (pair.every((half) => words.has(half) && !/\d/.test(half))) return pair;
    }
    return null;
  }

  return { corrections, halves };
}
