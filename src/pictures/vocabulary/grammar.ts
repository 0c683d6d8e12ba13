/** Splits a list written with spaces. */
export const list = (words: string): string[] => words.trim().split(/\s+/);

/** Splits a list of `typed>listed` pairs. */
export const pairs = (words: string): [string, string][] =>
  list(words).map((pair) => {
    const [typed = "", listed = ""] = pair.split(">");
    return [typed, listed];
  });

/** Splits a list of `infinitive:form,form` into pairs of a form and its infinitive. */
export const conjugations = (verbs: string): [string, string][] =>
  list(verbs).flatMap((verb) => {
    const [infinitive = "", forms = ""] = verb.split(":");
    return forms.split(",").map((form): [string, string] => [form, infinitive]);
  });

/** Each word as it is and with each ending, which takes the place of a final "o". */
export const declined = (words: string, endings: string): string[] =>
  list(words).flatMap((word) => [word, ...list(endings).map((end) => word.replace(/o?$/, end))]);
