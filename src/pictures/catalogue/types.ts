/** In browse order. Their titles are in src/i18n/en/categories.ts. */
export const CATEGORIES = [
  "home",
  "hygiene",
  "clothes",
  "meals",
  "food",
  "school",
  "play",
  "sport",
  "calm",
  "feelings",
  "talk",
  "chores",
  "health",
  "people",
  "places",
  "travel",
  "work",
  "animals",
  "nature",
  "celebrations",
  "basics",
] as const;
export type Category = (typeof CATEGORIES)[number];

export type Concept = {
  /** Stored in boards, so never renamed or reused. */
  key: string;
  /** What a screen reader says, in English: four words at most. */
  name: string;
  category: Category;
};
