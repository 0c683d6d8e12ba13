import { splitGraphemes } from "unicode-segmenter/grapheme";

import { tidy } from "../text";

type Span = { start: number; end: number };
/** Text as it is compared, with the typed position of each of its code units. */
type Folded = { text: string; typed: Span[] };

/** Scripts that put no space after a name: Thai to Myanmar, Khmer, kana, Han and Hangul. */
const UNSPACED =
  "\\u0e00-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}";
const LETTER = `(?:(?![${UNSPACED}])[\\p{L}\\p{M}])`;
const IS_LETTER = new RegExp(`^${LETTER}`, "u");
const NAME_PART = new RegExp(
  `${LETTER}+|[${UNSPACED}]+|\\p{N}+|[\\u{1f1e6}-\\u{1f1ff}]{2}|\\p{So}`,
  "gu",
);
const INITIAL = /^[a-z]$/;
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u093c\u00ad\u200c-\u200f\u202a-\u202e\u2066-\u2069\ufe00-\ufe0f\u{1f3fb}-\u{1f3ff}]/gu;
/** Letters that people swap although Unicode does not call the difference an accent. */
const PLAIN_LETTERS: Record<string, string> = Object.fromEntries(
  "ßss æae œoe þth øo łl đd ðd ħh ıi ςσ ىي یي کك ةه"
    .split(" ")
    .map((pair) => [pair.charAt(0), pair.slice(1)]),
);

function foldCharacter(character: string): string {
  return character
    .replace(/[’‘`´ʼʻ′]/g, "'")
    .replace(/[™®・･·]/g, " ")
    .replace(/[\u2010\u2011]/g, "-")
    .replace(/[\u2060\ufeff]/g, "\u200b")
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .normalize("NFC")
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60))
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** "Jürgen" is also typed "Juergen", and "Søren" "Soeren". */
function foldSpeltOut(character: string): string {
  return foldCharacter(
    character
      .normalize("NFC")
      .replace(/[äöüø]/i, "$&e")
      .replace(/å/i, "aa"),
  );
}

function foldText(text: string, fold: (character: string) => string): Folded {
  const folded: Folded = { text: "", typed: [] };
  let start = 0;
  for (const character of splitGraphemes(text)) {
    const plain = fold(character);
    const span = { start, end: start + character.length };
    folded.text += plain;
    for (let unit = 0; unit < plain.length; unit++) folded.typed.push(span);
    start = span.end;
  }
  return folded;
}

function besideNeighbours(words: string[], index: number): string[] {
  return [words.slice(Math.max(0, index - 1), index + 1), words.slice(index, index + 2)]
    .filter((pair) => pair.length === 2)
    .map((pair) => pair.join(" "));
}

/** Every way that a folded name, or one word of it, can stand in a sentence. */
function wordsOf(name: string): string[] {
  const whole = name.match(NAME_PART)?.join("");
  if (!whole) return name.split(/\s+/);
  const written = name
    .split(/[\s,/&+()]+/)
    .map((word) => word.replace(/'s$/, "").match(NAME_PART) ?? []);
  const joined = written.map((parts) => parts.join("")).filter(Boolean);
  const words = [
    // An initial counts only beside its name, or "Mia A" would take the "a" out of every sentence.
    ...joined.flatMap((word, index) =>
      INITIAL.test(word) ? besideNeighbours(joined, index) : word,
    ),
    // The "O" of "O'Brien" and the "2" of "Sam2" are no names on their own.
    ...written.flat().filter((part) => !/^(?:[a-z]|\d+)$/.test(part)),
  ];
  // A Chinese, Japanese or Korean full name has no space before the given name.
  const halves = words
    .flatMap((word) => word.match(/[\u3400-\u9fff\uac00-\ud7af]{2,}|[\u3040-\u30ff]{2,}/g) ?? [])
    .flatMap((run) => (/^[\u3040-\u30ff]/.test(run) ? [run] : [run.slice(0, 2), run.slice(-2)]));
  return [whole, ...words, ...halves];
}

function spell(word: string): string {
  return [...word]
    .map((letter) => letter.replace(/[\\^$.*+?()[\]{}|/]/, "\\$&"))
    .join("\u200b*['.-]?");
}

function patternFor(word: string): string {
  if (/^[а-я]{3,}$/.test(word)) {
    // Cyrillic marks the possessive with a case ending.
    const stem = spell(word.replace(/[аяиь]$/, ""));
    return `(?<!${LETTER})${stem}(?:[аяыиеуюь]|[ое][мийю]|(?:ин|ов)[аыоу]?)?(?!${LETTER})`;
  }
  if (/^[\u0561-\u0587\u0980-\u0dff\u10d0-\u10ff]{3,}$/.test(word)) {
    // So do Armenian, Georgian and most scripts of South Asia, with too many endings to list.
    return `(?<!${LETTER})${spell(word)}${LETTER}{0,5}(?!${LETTER})`;
  }
  const letters = [...word];
  const edge = (letter = ""): string =>
    IS_LETTER.test(letter) ? LETTER : /\d/.test(letter) ? "\\d" : "[]";
  // French "d'", and the one-letter words that Arabic and Hebrew attach to a name.
  const prefix = "(?:(?:[dl]|qu)'|[وفبلכלבושמ]{1,2})?";
  // "Don't" is a word of its own, not Don's.
  const ending = `(?!(?<=n)'t(?!${LETTER}))(?:'${LETTER}{1,4}${letters.length > 1 ? "|s" : ""}|(?<=[sxz])')?`;
  // A lone letter is also the end of "don't" and the start of "T-shirt".
  const parts = word.split(" ");
  const before = INITIAL.test(parts[0]!) ? `(?<!${LETTER}')` : "";
  const after = INITIAL.test(parts.at(-1)!) ? `(?!-${LETTER})` : "";
  return `(?<!${edge(letters[0])})${prefix}${before}${spell(word)}${after}${ending}(?!${edge(letters.at(-1))})`;
}

function findNames(text: string, names: readonly string[]): Span[] {
  const found = [foldCharacter, foldSpeltOut].flatMap((fold) => {
    const sentence = foldText(text, fold);
    const bare = sentence.text.replace(/['.\u200b-]/g, "");
    const words = new Set(names.flatMap((name) => wordsOf(foldText(tidy(name), fold).text)));
    return [...words]
      .filter((word) => word && bare.includes(word.replace(/['.-]/g, "").slice(0, 2)))
      .flatMap((word) => [...sentence.text.matchAll(new RegExp(patternFor(word), "gu"))])
      .map(({ index, 0: match }) => ({
        start: sentence.typed[index]?.start ?? 0,
        end: sentence.typed[index + match.length - 1]?.end ?? text.length,
      }));
  });
  const merged: Span[] = [];
  for (const span of found.sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
    else merged.push(span);
  }
  return merged;
}

/** Joins the text on both sides of a name, without the punctuation that only served the name. */
function closeGap(before: string, after: string): string {
  let left = before.replace(/[@#_-]$/, "").replace(/[^\S\r\n]+$/, "");
  let right = after.replace(/^(?:_|-(?=\S))/, "").replace(/^[^\S\r\n]+/, "");
  if (/^(?:\(\)|\[\]|""|''|“”|‘’|«»|「」|（）)$/.test(left.slice(-1) + right.charAt(0))) {
    return closeGap(left.slice(0, -1), right.slice(1));
  }
  if (/^(?:$|[\r\n.!?)。])/.test(right)) left = left.replace(/(?:[,;:&、，،–—-]|[^\S\r\n])+$/, "");
  if (/(?:^|[\r\n,;:.!?(、，。،])$/.test(left)) {
    right = right.replace(/^(?:[,;:!?&、，。：،–—-]|\.(?!\S)|[^\S\r\n])+/, "");
  }
  const touches =
    /(?:^|[\r\n(“«、，。])$/.test(left) || /^(?:$|[\r\n,;:.!?)”»、，。،])/.test(right);
  return left + (touches ? "" : " ") + right;
}

/** Takes each word of every name out of `text`. `removed` holds those words as they were typed. */
export function removeNames(
  text: string,
  names: readonly string[],
): { text: string; removed: string[] } {
  const removed = new Map<string, string>();
  let rest = text;
  // Closing a gap can bring a name together, so look again until none is left.
  for (let spans = findNames(rest, names); spans.length > 0; spans = findNames(rest, names)) {
    let kept = rest.slice(0, spans[0]?.start);
    for (const [index, { start, end }] of spans.entries()) {
      const word = rest.slice(start, end);
      const key = foldText(word, foldCharacter).text;
      if (!removed.has(key)) removed.set(key, word);
      const next = spans[index + 1];
      // A letter stands in for the next name, so that its own punctuation waits for its turn.
      kept = next
        ? closeGap(kept, `${rest.slice(end, next.start)}x`).slice(0, -1)
        : closeGap(kept, rest.slice(end));
    }
    rest = kept.trim();
  }
  return { text: rest, removed: [...removed.values()] };
}
