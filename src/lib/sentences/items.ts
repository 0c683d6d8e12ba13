import { tidy } from "@/lib/text";

import type { Grammar } from "./grammar";
import { punctuateBareNumbers, splitNumbered } from "./numbering";
import { splitAtTimes } from "./times";
import { hasRole } from "./words";

/** A part of the text that its layout sets apart. A numbered or bulleted one is one step. */
export type Item = { text: string; isPoint: boolean };

const BULLET = /^(?:(?:[-–—*+>#·・]+|o(?= [A-Z])|\[[ xX✓]?\]|\( ?\)) ?){1,4}(?!\d°)/;
const INLINE_BULLET =
  /[•◦‣⁃∙▪▫■□●○◆◇☐☑☒✓✔✅⬜🔲\uf0a7\uf0b7①-⑳❶-❿🔟]\ufe0f?|\d\ufe0f?\u20e3|\[[ xX]?\]/u;
const DIVIDER = /[-=–—]{0,3}>{1,3}|[→⇒⇨➔➜➝➞➡⟶►▶←＞|｜;；؛]\ufe0f?| · /u;
const DASH = /(?<!\d) [-–—*]{1,2} | [-–—*]{1,2} (?!\d)|—|(?<=[^\s\d-])- (?!und |oder |and |or )/;
const SLASH = /(?<=[^\s\d/]{2}) ?\/ ?(?=[^\s\d/]{2})/;
const WRAPPED =
  /^(?:"([^"]*)"|“([^“”]*)”|„([^„“]*)“|«([^«»]*)»|‘([^‘]*)’|'((?:[^']|\b'\b)*)'|\[([^[\]]{2,})\]|\(([^()]{4,})\)|「([^「」]*)」)[.!]?$/;

/** Takes off quotes or brackets that hold the whole text. */
export function unwrap(text: string): string {
  return WRAPPED.exec(text)?.slice(1).join("").trim() ?? text;
}

/** Dashes and slashes divide a list only where nothing plainer does. */
function splitLoneLine(line: string, grammar: Grammar): string[] {
  const dashed = line.split(DASH);
  const hasCommas = /[,、，،]/.test(line);
  if (dashed.length === 2 && hasRole(grammar.read(line), "comma", "or", "then")) {
    return [dashed[0]?.includes(",") ? line : dashed.join(": ")];
  }
  if (dashed.length > 1) return dashed;
  const slashed = line.split(SLASH);
  const isOneStep = slashed.length === 2 && line.includes(" ") && !line.includes(" / ");
  return hasCommas || isOneStep || /:\/\/|www\./.test(line) ? [line] : slashed;
}

function splitLine(line: string, isOneOfMany: boolean, grammar: Grammar): Item[] {
  const bare = line.replace(BULLET, "");
  const points = bare
    .split(INLINE_BULLET)
    .flatMap((part) => splitNumbered(part.trim(), isOneOfMany));
  return points.flatMap((point, index) => {
    const timed = point
      .split(DIVIDER)
      .flatMap((part) => splitAtTimes(unwrap(part.trim()), grammar))
      .map(tidy);
    const isAlone = !isOneOfMany && points.length === 1 && timed.length === 1;
    const isPoint = (index > 0 || bare !== line) && !isAlone;
    return (isAlone ? timed.flatMap((part) => splitLoneLine(part, grammar)) : timed).map(
      (text) => ({ text, isPoint }),
    );
  });
}

/** Cuts text at lines, bullets, numbers, arrows and times, and leaves those marks out. */
export function splitItems(text: string, grammar: Grammar): Item[] {
  const cleaned = text
    .split(/[\n\r\t\v\f\u0085\u2028\u2029]/)
    .map((line) => tidy(line.replace(/[\u200e\u200f\u202a-\u202e]|\*\*/g, "")))
    .filter(Boolean)
    .join("\n");
  const lines = punctuateBareNumbers(unwrap(cleaned), grammar).split("\n");
  return lines
    .flatMap((line, index) => {
      // A spreadsheet's column of row numbers.
      if (
        /^\d+$/.test(line) &&
        Number(line) === index / 2 + 1 &&
        lines.length > 3 &&
        !/^\d+$/.test(lines[1] ?? "")
      )
        return [];
      const isHeading = /^#+ /.test(line) && index < lines.length - 1;
      return splitLine(isHeading ? `${line}:` : line, lines.length > 1, grammar);
    })
    .filter((item) => hasContent(item.text));
}

/** A letter, a digit or an emoji. */
export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}\p{So}]/u.test(text);
}
