import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { Size } from "./geometry";

export const LINE_HEIGHT = 1.25;
export const SMALLEST_FONT = 11;
export const READABLE_FONT = 17;

/** The runs of a label that stay on one line, as the width of each character in ems. */
export type MeasuredLabel = { ems: number[]; length: number; spaceAfter: number }[];

const SPACE = 0.3;
/** In ems. Keeping a longer word on one line would make it too small to read. */
const LONGEST_WHOLE_WORD = 13;
const BREAKS_ANYWHERE =
  /^[\u3000-\u9fff\uff00-\uffef\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

/** Measuring on screen would cost a second layout, so these are upper bounds for bold system type. */
function emsWide(character: string): number {
  if (character.length === 1 && character <= "~") {
    if ("ijlI.,:;'!".includes(character)) return 0.34;
    if ("frt-()".includes(character)) return 0.44;
    if ("mwMW@%".includes(character)) return 1.02;
    return character >= "a" || (character >= "0" && character <= "9") ? 0.64 : 0.8;
  }
  if (/^[\u00df-\u00e5\u00e7-\u00ff\u0590-\u06ff]/.test(character)) return 0.72;
  if (/^[жфшщымюæœ]/i.test(character)) return 1.2;
  if (/^[\u00a0-\u058f\u1e00-\u1fff]/.test(character)) return 0.85;
  if (/^[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/.test(character)) return 1.05;
  if (BREAKS_ANYWHERE.test(character)) return 1.4;
  // Each sign of an Indic cluster may add width.
  return Math.min(0.6 + 0.4 * character.length, 2.4);
}

export function measureLabel(text: string): MeasuredLabel {
  const runs: MeasuredLabel = [];
  let open = false;
  for (const character of splitGraphemes(text)) {
    const last = runs[runs.length - 1];
    if (character === " ") {
      if (last) last.spaceAfter += SPACE;
      open = false;
      continue;
    }
    const alone = character > "~" && BREAKS_ANYWHERE.test(character);
    const width = emsWide(character);
    if (last && open && !alone) {
      last.ems.push(width);
      last.length += width;
    } else runs.push({ ems: [width], length: width, spaceAfter: 0 });
    open = !alone;
  }
  return runs;
}

/** The height that the tallest of `labels` needs, and whether an ordinary word is split. */
export function wrapLabels(
  labels: MeasuredLabel[],
  width: number,
  fontSize: number,
): { height: number; splitsWord: boolean } {
  const room = width / fontSize;
  let [most, splitsWord] = [1, false];
  for (const runs of labels) {
    let [lines, used] = [1, 0];
    for (const { ems, length, spaceAfter } of runs) {
      if (used > 0 && used + length > room) [lines, used] = [lines + 1, 0];
      if (length <= room) used += length;
      else {
        splitsWord ||= length <= LONGEST_WHOLE_WORD;
        for (const em of ems) {
          if (used + em > room) [lines, used] = [lines + 1, 0];
          used += em;
        }
      }
      used += spaceAfter;
    }
    most = Math.max(most, lines);
  }
  return { height: most * lineHeightOf(fontSize), splitsWord };
}

export function lineHeightOf(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT);
}

/** Whole font sizes from `largest` down to the smallest, in steps too small to notice. */
export function fontSizesFrom(largest: number): number[] {
  const sizes = [];
  for (let size = Math.round(largest); size > SMALLEST_FONT; size = Math.floor(size * 0.94)) {
    sizes.push(size);
  }
  return [...sizes, SMALLEST_FONT];
}

/** The largest size at which a label fits `box`. Words stay whole unless that halves the size. */
export function fitLabel(label: MeasuredLabel, box: Size, largest: number): number {
  let withSplitWord = 0;
  for (const size of fontSizesFrom(largest)) {
    if (size < withSplitWord / 2) break;
    const { height, splitsWord } = wrapLabels([label], box.width, size);
    if (height > box.height) continue;
    if (!splitsWord) return size;
    withSplitWord ||= size;
  }
  return withSplitWord || SMALLEST_FONT;
}
