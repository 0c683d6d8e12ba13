import type { Grammar } from "./grammar";
import { toWords } from "./words";

const STEP_WORD = "(?:step|paso|[ée]tape|schritt|passo)";
/** "1.", "2)", "(3)", "4 -", "#5", "Step 6" or "b)", but not "1.5" or "7:30". */
const NUMBER = new RegExp(
  `(?<=^|[ ,;:])(?:${[
    `(?:${STEP_WORD} ?|#)(\\d{1,3})(?![\\d])(?: ?[.):–-])?`,
    "\\(?(\\p{Nd}{1,3})(?:\\.?\\)|[º°]|\\.-|[.:、．）](?!\\d)| ?[–-](?! ?\\d|min|hour|sec|year|step|piece))",
    "\\(?([a-z])(?:\\)|\\.(?= ))",
  ].join("|")})`,
  "giu",
);
const BARE_NUMBER = /(?<=^|[\n ,;:])(\d{1,3}) (?=([^\s\d,;]+))/g;

function positionOf([, step, digits, letter]: RegExpMatchArray): number {
  return letter ? letter.toLowerCase().charCodeAt(0) - 96 : Number(step ?? digits);
}

/** Cuts one line at its numbers. They must count upwards, so "count to 10. rest" keeps its 10. */
export function splitNumbered(line: string, isOneOfMany: boolean): string[] {
  const marks: RegExpExecArray[] = [];
  for (const match of line.matchAll(NUMBER)) {
    const previous = marks.at(-1);
    const opens = match.index === 0 || positionOf(match) === 1;
    if (previous ? positionOf(match) === positionOf(previous) + 1 : opens) marks.push(match);
  }
  const [first] = marks;
  const last = marks.at(-1);
  // Numbers that end their steps belong to them: "Year 1. Year 2."
  if (!first || !last || (first.index > 0 && last.index + last[0].length === line.length))
    return [line];
  if (marks.length === 1) {
    // A lone "M." is more likely an initial than the thirteenth point of a list.
    const isInitial = /^[a-z]\.$/i.test(first[0]) && (!isOneOfMany || positionOf(first) > 12);
    if (first.index > 0 || isInitial) return [line];
  }
  const ends = [...marks.map((mark) => mark.index), line.length];
  return [
    line.slice(0, first.index),
    ...marks.map((mark, index) => line.slice(mark.index + mark[0].length, ends[index + 1])),
  ];
}

/** Gives "1 wake up 2 toilet" its full stops, and leaves the amounts in "1 apple, 2 crackers". */
export function punctuateBareNumbers(text: string, grammar: Grammar): string {
  const marks = new Set<number>();
  let countsThings = true;
  for (const { index, 1: digits, 2: following = "" } of text.matchAll(BARE_NUMBER)) {
    if (Number(digits) !== marks.size + 1) continue;
    if (
      marks.size === 0 &&
      /[^\n:] ?$/.test(text.slice(Math.max(0, index - 2), index).replace(/ $/, ""))
    ) {
      return text;
    }
    marks.add(index);
    const [word] = toWords(following);
    const isAmount =
      /[^su]s$|^(?:min|hour|cup|tb?sp)/i.test(following) &&
      !grammar.activities.has(word?.key ?? "");
    if (marks.size > 1 ? !isAmount : grammar.verbs.has(word?.key ?? "")) countsThings = false;
  }
  if (marks.size < 2 || countsThings) return text;
  return text.replace(BARE_NUMBER, (match, digits, _following, index: number) =>
    marks.has(index) ? `${digits}. ` : match,
  );
}
