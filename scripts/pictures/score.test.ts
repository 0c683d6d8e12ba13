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

// Never tune on these files: they stand for the labels that we have not seen.
test("of the fresh English labels, 90% get the right picture and at most 4% a wrong one", async () => {
  const { right, total, wrong } = scoreLabels("test/pictures/fresh-en.tsv", await loadFinder("en"));
  expect(right / total).toBeGreaterThanOrEqual(0.9);
  expect(wrong.length / total).toBeLessThanOrEqual(0.04);
});

test("of the fresh labels in other languages, 85% get the right picture and at most 4% a wrong one", async () => {
  const sum = { total: 0, right: 0, wrong: 0 };
  for (const language of ["es", "fr", "de", "pt"]) {
    const score = scoreLabels(`test/pictures/fresh-${language}.tsv`, await loadFinder(language));
    sum.total += score.total;
    sum.right += score.right;
    sum.wrong += score.wrong.length;
  }
  expect(sum.right / sum.total).toBeGreaterThanOrEqual(0.85);
  expect(sum.wrong / sum.total).toBeLessThanOrEqual(0.04);
});
