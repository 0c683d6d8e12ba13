import { WORDS_ONLY_KEY } from "@/constants/pictures";
import type { Draft } from "@/lib/boards/draft";
import { newestFirst, stepsOf } from "@/lib/boards/lookup";
import type { SavedData } from "@/lib/schema";
import { CATEGORIES, type Category, conceptFor, CONCEPTS } from "@/pictures/catalogue";
import type { Finder } from "@/pictures/search";

/** A heading and the picture keys under it. */
export type Shelf = {
  heading: "picker.matches" | "picker.recent" | `categories.${Category}`;
  keys: string[];
};

const RECENT_COUNT = 12;
const LABEL_MATCHES = 11;
const QUERY_MATCHES = 47;

/** Pictures of this draft and of the boards edited last, so no history needs to be stored. */
export function recentKeys(draft: Draft, data: SavedData): string[] {
  const saved = newestFirst(data.boards)
    .slice(0, RECENT_COUNT)
    .flatMap((board) => stepsOf(data, board));
  const keys = [...[...draft.steps].reverse(), ...saved].map(
    ({ picture }) => picture?.builtinKey ?? "",
  );
  return [...new Set(keys)].filter(conceptFor).slice(0, RECENT_COUNT);
}

function categoryShelf(category: Category): Shelf {
  const keys = CONCEPTS.filter((concept) => concept.category === category).map(({ key }) => key);
  return { heading: `categories.${category}`, keys };
}

export function shelvesFor({
  finder,
  query,
  category,
  label,
  recent,
}: {
  finder: Finder | null;
  query: string;
  category: Category | null;
  label: string;
  recent: string[];
}): Shelf[] {
  if (!query && category) return [categoryShelf(category)];
  const found = finder?.search(query || label, query ? QUERY_MATCHES : LABEL_MATCHES) ?? [];
  const matches: Shelf = {
    heading: "picker.matches",
    keys: [...found.map(({ key }) => key), WORDS_ONLY_KEY],
  };
  if (query) return [matches];
  return [matches, { heading: "picker.recent", keys: recent }, ...CATEGORIES.map(categoryShelf)];
}
