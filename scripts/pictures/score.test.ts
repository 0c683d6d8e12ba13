import { loadFinder } from "@/pictures/search";

import { scoreLabels } from "./score";

test.each([
  ["test/samples/labels.tsv", "en"],
  ["test/pictures/tuning.tsv", "en"],
  ...["es", "fr", "de", "pt"].map((language) => [`test/pictures/tuning-${language}.tsv`, language]),
])(
  "at least 97%% of %s get the right picture, and at most 1%% a wrong one",
  async (path, language) => {
    const { right, total, wrong } = scoreLabels(path, await loadFinder(language));
    expect(total).toBeGreaterThan(50);
    expect(right / total).toBeGreaterThanOrEqual(0.97);
    expect(wrong.slice(Math.floor(total / 100))).toEqual([]);
  },
);
