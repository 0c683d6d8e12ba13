import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts characters as people see them: a flag or an accented letter is one. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}

/** Cuts to `max` visible characters, never inside an emoji or an accent. */
export function clip(text: string, max: number): string {
  if (text.length <= max) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === max) break;
    kept.push(character);
  }
  return kept.join("");
}

/** One trimmed line with single spaces, composed accents and no control or zero-width blanks. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b\u2060\u00ad\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}
