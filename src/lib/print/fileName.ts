const MAX_CODE_POINTS = 60;

/** A name that every file system takes: the letters and digits of `text`, joined by hyphens. */
export function fileName(text: string, extension: string): string {
  const words = text.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ["board"];
  return `${[...words.join("-")].slice(0, MAX_CODE_POINTS).join("")}.${extension}`;
}
