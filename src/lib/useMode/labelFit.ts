import { BREAKS_ANYWHERE, countLines, measureRuns, type Run } from "../wrapping";
import type { Size } from "./geometry";

export const LINE_HEIGHT = 1.25;
export const SMALLEST_FONT = 11;
export const READABLE_FONT = 17;

export type MeasuredLabel = Run[];

/** In ems. Keeping a longer word on one line would make it too small to read. */
const LONGEST_WHOLE_WORD = 13;

/** Measuring on screen would cost a second layout, so these are upper bounds for bold system type. */
function emsWide(character: string): number {
  if (character === " ") return 0.3;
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

export const measureLabel = (text: string): MeasuredLabel => measureRuns(text, emsWide);

/** The height that the tallest of `labels` needs, and whether an ordinary word is split. */
export function wrapLabels(
  labels: MeasuredLabel[],
  width: number,
  fontSize: number,
): { height: number; splitsWord: boolean } {
  const room = width / fontSize;
  const lines = Math.max(1, ...labels.map((runs) => countLines(runs, room)));
  const splitsWord = labels.some((runs) =>
    runs.some(({ length }) => length > room && length <= LONGEST_WHOLE_WORD),
  );
  return { height: lines * lineHeightOf(fontSize), splitsWord };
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
