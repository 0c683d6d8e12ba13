import { toWords, type Word } from "./words";

/** A tree of words, so that looking a phrase up costs the same however many there are. */
export type Phrases<Value = true> = { value?: Value; next: Map<string, Phrases<Value>> };

/** Adds a list in which "|" or a new line ends a phrase and "mum/dad" is either word. */
export function addPhrases<Value>(tree: Phrases<Value>, list: string, value: Value): void {
  for (const phrase of list.split(/[|\n]/)) {
    if (!phrase.trim()) continue;
    let ends = [tree];
    for (const choices of phrase.trim().split(" ")) {
      const starts = ends;
      ends = choices.split("/").flatMap((choice) => {
        const words = toWords(choice);
        return starts.map((start) => words.reduce(branch<Value>, start));
      });
    }
    for (const end of ends) end.value = value;
  }
}

function branch<Value>(tree: Phrases<Value>, { key }: Word): Phrases<Value> {
  const child = tree.next.get(key) ?? { next: new Map() };
  tree.next.set(key, child);
  return child;
}

export function phrases(list: string): Phrases {
  const tree: Phrases = { next: new Map() };
  addPhrases(tree, list, true);
  return tree;
}

/** The longest phrase that starts at `start`; its length is 0 when there is none. */
export function phraseAt<Value>(
  tree: Phrases<Value>,
  words: readonly Word[],
  start: number,
): { length: number; value?: Value } {
  let found: { length: number; value?: Value } = { length: 0 };
  let node: Phrases<Value> | undefined = tree;
  for (let index = start; node && index < words.length; index++) {
    node = node.next.get(words[index]?.key ?? "");
    if (node?.value !== undefined) found = { length: index - start + 1, value: node.value };
  }
  return found;
}

export function hasPhrase(tree: Phrases, words: readonly Word[]): boolean {
  return words.some((_, index) => phraseAt(tree, words, index).length > 0);
}

export function wordSet(list: string): Set<string> {
  return new Set(toWords(list.replace(/\s+/g, " ")).map((word) => word.key));
}
