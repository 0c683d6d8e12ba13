import { CONCEPT_ROWS } from "../generated/concepts";
import { CATEGORIES, type Concept } from "./types";

export { CATEGORIES, type Category, type Concept } from "./types";

/** Every built-in picture, in browse order. The build takes them from ./data. */
export const CONCEPTS: readonly Concept[] = CATEGORIES.flatMap((category) =>
  CONCEPT_ROWS[category].map(([key, name]) => ({ key, name, category })),
);

const byKey = new Map(CONCEPTS.map((concept) => [concept.key, concept]));

export function conceptFor(key: string): Concept | undefined {
  return byKey.get(key);
}
