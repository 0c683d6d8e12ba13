import { countLines, measureRuns } from "../wrapping";

/** Lengths are in millimetres. */
export type Box = { width: number; height: number };

export const CARD_GAP = 4;
export const LINE_HEIGHT = 1.3;

export type CardLayout = { columns: number; padding: number; picture: number; label: Box };

/** The grid that gives `count` cards the most room. `extra` is height used by a heading. */
export function arrangeCards(count: number, area: Box, extra: number): CardLayout {
  const candidates = Array.from({ length: Math.max(count, 1) }, (_, index): CardLayout => {
    const columns = index + 1;
    const rows = Math.ceil(count / columns);
    const width = (area.width - CARD_GAP * (columns - 1)) / columns;
    const height = (area.height - CARD_GAP * (rows - 1)) / rows - extra;
    const padding = Math.min(width, height) * 0.05;
    const labelHeight = Math.max(11, Math.min(width, height) * 0.22);
    const picture = Math.min(width, height - labelHeight) - 2 * padding;
    const labelWidth = Math.min(width - 2 * padding, picture * 1.5);
    return { columns, padding, picture, label: { width: labelWidth, height: labelHeight } };
  });
  const room = ({ picture, label }: CardLayout): number =>
    picture > 0 ? picture * label.width : 0;
  return candidates.reduce((best, next) => (room(next) > room(best) ? next : best));
}

/**
 * The largest font size, up to `largest`, at which `text` fits `box`. The print engine's fonts are
 * unknown here, so widths are generous guesses. Words stay whole unless that makes them tiny.
 */
export function fitFontSize(text: string, box: Box, largest: number): number {
  const runs = measureRuns(text, emsWide);
  let size = largest;
  for (; size > 1; size *= 0.95) {
    const room = box.width / size;
    const brokeWord = runs.some(({ length }) => length > room);
    const fits = countLines(runs, room) * size * LINE_HEIGHT <= box.height;
    if (fits && (!brokeWord || size < largest * 0.6)) break;
  }
  return size;
}

function emsWide(character: string): number {
  if (character === " ") return 0.35;
  if (/^[ijl.,:;'!]$/.test(character)) return 0.4;
  if (/^[mwMW@%]/.test(character)) return 1.1;
  if (/^[سشصضЖШЩЮжшщюÆŒ]/.test(character)) return 1.45;
  if (/^[a-z\d\u00df-\u00e5\u00e7-\u00ff]/.test(character)) return 0.7;
  if (/^[\u0021-\u007e\p{Script=Arabic}\p{Script=Hebrew}]/u.test(character)) return 0.85;
  if (/^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]/u.test(character)) return 1;
  if (/^[\p{Script=Tamil}\p{Script=Malayalam}]/u.test(character)) return 2.2;
  if (/^[\p{Extended_Pictographic}\p{Regional_Indicator}]/u.test(character)) return 1.4;
  // A font that lacks a cluster's joined form, or its script, sets each sign side by side.
  return 0.4 + 0.7 * [...character].length;
}
