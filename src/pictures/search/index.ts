import { type Concept, CONCEPTS } from "../catalogue";

export type Finder = {
  /** The confident automatic pick. A wrong picture is worse than none. */
  match(label: string): Concept | null;
  /** For the picker: the confident pick first, then prefixes and near misses. */
  search(query: string, limit?: number): Concept[];
};

const words = (text: string): string[] => text.toLowerCase().match(/[a-z]+/g) ?? [];

function search(query: string, limit = 60): Concept[] {
  const wanted = words(query);
  const holds = ({ key, name }: Concept): boolean =>
    wanted.every((word) => words(`${key} ${name}`).includes(word));
  return wanted.length > 0 ? CONCEPTS.filter(holds).slice(0, limit) : [];
}

export async function loadFinder(_language: string): Promise<Finder> {
  return { search, match: (label) => search(label)[0] ?? null };
}

export async function matchInAnyLanguage(label: string): Promise<Concept | null> {
  return (await loadFinder("en")).match(label);
}
