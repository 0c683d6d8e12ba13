import * as fc from "fast-check";

import { BOARD_TYPES, STEP_LIMITS } from "@/constants/boards";
import { UNSET_LIKENESS } from "@/constants/likeness";

import { visibleLength } from "../text";
import { fitLabels, setLikeness } from "./contract";

describe("setLikeness", () => {
  it("keeps what is set, including no glasses and no mobility aid", () => {
    const set = { skinTone: "dark", glasses: false, mobilityAid: "none" } as const;
    expect(setLikeness({ ...UNSET_LIKENESS, ...set })).toStrictEqual(set);
  });

  it("is undefined when nothing is set", () => {
    expect(setLikeness(null)).toBeUndefined();
    expect(setLikeness(UNSET_LIKENESS)).toBeUndefined();
  });
});

describe("fitLabels", () => {
  it("tidies, and does not count blanks as dropped", () => {
    expect(fitLabels(["  Wake\n up ", "", "\u200b", "\u200f ", "Eat"], "firstThen")).toStrictEqual({
      labels: ["Wake up", "Eat"],
    });
  });

  it("cuts between characters as people see them", () => {
    expect(fitLabels(["👩‍👩‍👧".repeat(41), `${"a".repeat(39)} b`], "routine").labels).toEqual([
      "👩‍👩‍👧".repeat(40),
      "a".repeat(39),
    ]);
  });

  it.each([
    ["firstThen", 2],
    ["choice", 6],
    ["calm", 10],
    ["routine", 20],
  ] as const)("keeps the first of a %s board's labels", (type, max) => {
    const labels = Array.from({ length: 25 }, (_, index) => `Step ${index}`);
    expect(fitLabels(labels, type)).toEqual({ labels: labels.slice(0, max), dropped: 25 - max });
  });

  it("gives labels that fit, and that the client's second pass leaves alone", () => {
    const lists = fc.array(fc.string({ unit: "grapheme", maxLength: 60 }), { maxLength: 25 });
    const property = fc.property(lists, fc.constantFrom(...BOARD_TYPES), (list, type) => {
      const { labels } = fitLabels(list, type);
      expect(labels.length).toBeLessThanOrEqual(STEP_LIMITS[type].max);
      expect(labels.filter((label) => !label || visibleLength(label) > 40)).toEqual([]);
      expect(fitLabels(labels, type)).toEqual({ labels });
    });
    fc.assert(property, { seed: 4 });
  });
});
