import { unwrap } from "./items";

const SPELLINGS = new Map(
  "TV PE OT PT AAC ABA PECS DVD PC RE ICT PSHE SLT EPS ABC PJs iPad iPhone iPod YouTube"
    .split(" ")
    .map((word) => [word.toLowerCase(), word]),
);

export function isShouted(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function lowerVoice(label: string): string {
  return label.replace(/[^ ()"“”:,/]+/g, (word) => {
    const lower = word.replace(/İ/g, "i").toLowerCase();
    if (/^(?:DR|MR|MRS|MS)\.?$/.test(word)) return word.charAt(0) + lower.slice(1);
    return /^(?:I|(?:[A-Z][.&])+[A-Z]?|[B-DF-HJ-NP-TV-XZ]{2,}\d*)$/.test(word)
      ? word
      : (SPELLINGS.get(lower) ?? lower);
  });
}

/** Gives a step its capital. Capitals throughout are lowered, unless they may be an acronym. */
export function toLabel(step: string, isTextShouted: boolean): string {
  const typed = unwrap(step);
  const shouts = isShouted(typed) && (isTextShouted || /[^ .]{5}/.test(typed));
  return (shouts ? lowerVoice(typed) : typed).replace(/[\p{L}\p{N}][^ ]*/u, (word) => {
    const [first = "", ...rest] = word;
    const tail = rest.join("");
    // "iPad" keeps its shape, and Georgian has no capitals in running text.
    if (tail !== tail.toLowerCase() || /[\u10d0-\u10ff]/.test(first)) return word;
    const spelling = word === "re" ? undefined : SPELLINGS.get(word.toLowerCase());
    return (
      spelling ?? (/^(?:[a-z]\.){2,}$/.test(word) ? word.toUpperCase() : first.toUpperCase() + tail)
    );
  });
}
