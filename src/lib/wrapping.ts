import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Text that stays on one line if it can, as the width of each character in ems. */
export type Run = { ems: number[]; length: number; spaceAfter: number };

export const BREAKS_ANYWHERE =
  /^[\u3000-\u9fff\uff00-\uffef\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

export function measureRuns(text: string, emsWide: (character: string) => number): Run[] {
  const runs: Run[] = [];
  let open = false;
  for (const character of splitGraphemes(text)) {
    const last = runs[runs.length - 1];
    const width = emsWide(character);
    if (character === " ") {
      if (last) last.spaceAfter += width;
      open = false;
      continue;
    }
    const alone = character > "~" && BREAKS_ANYWHERE.test(character);
    if (last && open && !alone) {
      last.ems.push(width);
      last.length += width;
    } else runs.push({ ems: [width], length: width, spaceAfter: 0 });
    open = !alone;
  }
  return runs;
}

/** The lines that text takes at `room` ems wide. A run longer than that is split. */
export function countLines(runs: Run[], room: number): number {
  let lines = 1;
  let used = 0;
  for (const { ems, length, spaceAfter } of runs) {
    if (used > 0 && used + length > room) [lines, used] = [lines + 1, 0];
    for (const width of length <= room ? [length] : ems) {
      if (used + width > room) [lines, used] = [lines + 1, 0];
      used += width;
    }
    used += spaceAfter;
  }
  return lines;
}
