import type { Grammar } from "./grammar";
import { toText, type Word } from "./words";

/**
 * Puts commas into a list that was dictated without any: "wake up toilet get dressed".
 * Gives `null` unless three steps or more each open with a verb or are an activity.
 */
export function punctuateDictation(words: readonly Word[], grammar: Grammar): string | null {
  const steps: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const step = steps.at(-1) ?? [];
    const last = step.at(-1)?.key ?? "";
    const opens = grammar.verbs.has(word.key) || grammar.activities.has(word.key);
    const awaitsObject =
      (step.length === 1 && grammar.verbs.has(last)) ||
      grammar.articles.has(last) ||
      (grammar.links.has(last) && !grammar.particles.has(last));
    const takesParticle = grammar.particles.has(words[index + 1]?.key ?? "");
    if (index === 0 && !opens) return null;
    if (index === 0 || ((opens || takesParticle) && !awaitsObject && word.key !== "time"))
      steps.push([word]);
    else step.push(word);
  }
  const isList = steps.length >= 3 && steps.every((step) => step.length <= 4);
  return isList ? steps.map(toText).join(", ") : null;
}
