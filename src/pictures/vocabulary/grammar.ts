/** Splits a list written with spaces. */
export const list = (words: string): string[] => words.trim().split(/\s+/);

/** Splits a list of `typed>listed` pairs. */
export const pairs = (words: string): [string, string][] =>
  list(words).map((pair) => {
    const [typed = "", listed = ""] = pair.split(">");
    return [typed, listed];
  });
