import { loadFinder } from "@/pictures/search";

import { scoreLabels } from "./score";

test.each(["test/samples/labels.tsv", "test/pictures/tuning.tsv"])(
  "at least 97%% of %s get the right picture, and at most 1%% a wrong one",
  async (path) => {
    const { right, total, wrong } = scoreLabels(path, await loadFinder("en"));
    expect(total).toBeGreaterThan(100);
    expect(right / total).toBeGreaterThanOrEqual(0.97);
    expect(wrong.slice(Math.floor(total / 100))).toEqual([]);
  },
);
