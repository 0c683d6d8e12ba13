import { tidy } from "@/lib/text";

// Some servers refuse nothing and some models ignore "no people", so the words that would bring
// a child or a body into a picture are kept from them. Both lists cover the search's languages.
const CHILD_WORD =
  /^(child(ren)?|kids?|boys?|girls?|bab(y|ies)|toddlers?|teen(ager)?s?|sons?|daughters?|(nin|chic|hij|menin|filh|garot)[ao]s?|bebes?|enfants?|garcons?|fill(e|ette)s?|kind(er)?|jungen?|madchen|criancas?)$/;
const BODY_WORD =
  /^(naked|nud(e|es|ity)|topless|shirtless|unclothed|undress\w*|nsfw|sex[yo]?|sexu\w+|porn\w*|eroti\w+|genital\w*|desnud\w+|nu[ae]?s?|nackt\w*|pelad[ao]s?)$/;

const unaccented = (word: string): string => word.normalize("NFD").replace(/\p{M}/gu, "");

/**
 * A label as lower-case words and nothing else, or null where none are fit to send. Servers read
 * commands from <…>, |, brackets, colons, --flags and capitals such as BREAK.
 */
export function plainWords(label: string): string | null {
  const words =
    tidy(label.normalize("NFKC"))
      .toLowerCase()
      .replace(/<[^>]*>/g, " ")
      .replace(/['’]s\b/g, "")
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  if (words.some((word) => BODY_WORD.test(unaccented(word)))) return null;
  return words.filter((word) => !CHILD_WORD.test(unaccented(word))).join(" ") || null;
}
