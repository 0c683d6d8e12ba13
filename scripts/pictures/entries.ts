import { ROWS } from "@/pictures/catalogue/data";
import { CATEGORIES, type Concept } from "@/pictures/catalogue/types";

export type Entry = Concept & {
  /** "scene" (our figure), "object" (our drawing), or an icon's name in the three sets. */
  art: string;
  words: string;
};

export const isOwnArt = ({ art }: Entry): boolean => art === "scene" || art === "object";

/** Splits a table with one row a line and `|` between its cells. */
export function readTable(table: string): string[][] {
  return table
    .split("\n")
    .filter((line) => line.trim())
    .map((line) => line.split("|").map((cell) => cell.trim()));
}

export const ENTRIES: Entry[] = CATEGORIES.flatMap((category) =>
  readTable(ROWS[category]).map(([key, name, art, words = "", ...extra]) => {
    if (!key || !name || art === undefined || extra.length > 0) {
      throw new Error(`The row "${key}" in ${category} must read: key | name | art | words`);
    }
    return { key, name, category, art: art || key, words };
  }),
);
