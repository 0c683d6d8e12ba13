import { tidy } from "@/lib/text";

/** Turns a typed or pasted list into step labels, in the user's own words. */
export function splitSteps(text: string, language: string): string[] {
  const joins = language.startsWith("en")
    ? /\b(?:first|then|and|or)\b:?/i
    : /\b(?:primero|luego|puis|erst|dann|depois)\b/i;
  return text
    .split(/[\n\r\t,;>]|[.!?](?:\s|$)/)
    .flatMap((part) => part.split(joins))
    .map(tidy)
    .filter(Boolean)
    .map((label) => label.charAt(0).toUpperCase() + label.slice(1));
}
