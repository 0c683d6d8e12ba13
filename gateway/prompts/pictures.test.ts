import * as fc from "fast-check";

import { HAIR_STYLES, SKIN_TONES } from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";
import { conceptFor } from "@/pictures/catalogue";

import { CHILD_SCENES } from "./childScenes";
import { OBJECT_SCENES } from "./objectScenes";
import { picturePrompt } from "./pictures";
import { plainWords } from "./plainWords";

const prompt = (key: string | null, changes = {}) =>
  picturePrompt({ label: "xyzzy", style: "illustration", ...changes }, key);
const likeness = { skinTone: "dark", hairColour: "red", glasses: true, mobilityAid: "wheelchair" };

it("lists only pictures that the library has, each once", () => {
  const keys = [...CHILD_SCENES.keys(), ...OBJECT_SCENES.keys()];
  expect(keys.filter((key) => !conceptFor(key))).toEqual([]);
  expect(new Set(keys).size).toBe(keys.length);
});

describe.each(PICTURE_STYLES)("in the %s style", (style) => {
  it("shows a child only clothed and in our words, with the same framing every time", () => {
    const endings = new Set();
    for (const key of CHILD_SCENES.keys()) {
      const text = prompt(key, { style });
      expect(text).toMatch(/fully clothed in .*long-sleeved.*plain off-white.*No text, lettering/);
      expect(text).not.toMatch(/xyzzy|bath|shower|toilet|potty|swim|undress|underwear/);
      endings.add(text.split("fully clothed")[1]);
    }
    expect(endings.size).toBe(2); // Day clothes and pyjamas.
  });

  it("asks for objects alone, without the likeness, for every other label", () => {
    for (const key of [null, "grandma", "constructor", ...OBJECT_SCENES.keys()]) {
      const text = prompt(key, { style, likeness });
      expect(text).toContain("Objects and places only");
      expect(text).not.toMatch(/child|skin|hair|wheelchair|face/);
      expect(text.includes("xyzzy")).toBe(!OBJECT_SCENES.has(key));
    }
  });
});

it("has a different recipe for each style", () => {
  expect(PICTURE_STYLES.map((style) => prompt("read", { style }).split(":")[0])).toEqual([
    expect.stringContaining("illustration"),
    expect.stringContaining("pictogram"),
    expect.stringContaining("photograph"),
  ]);
});

it("never asks a wheelchair user to stand, or to leave the chair except for bed", () => {
  for (const key of CHILD_SCENES.keys()) {
    const text = prompt(key, { likeness });
    expect(text).toMatch(/seated in their wheelchair|in bed.*wheelchair parked/);
    expect(text).not.toMatch(/standing|walking|running along|jump\b|feet|sitting on|cross-legged/);
    expect(prompt(key, { likeness: { mobilityAid: "none" } })).not.toContain("wheelchair");
  }
});

it.each([
  [{}, "a school-age child,"],
  [{ glasses: false }, "a school-age child,"],
  [likeness, "child with dark brown skin, red hair and round glasses,"],
  [{ hairStyle: "braids", hairColour: "black" }, "child with black hair in braids,"],
  [{ hairStyle: "bald", hairColour: "black" }, "child with a bald head,"],
])("describes %j as %j", (set, words) => {
  expect(prompt("read", { likeness: set })).toContain(words);
});

it("has its own words for every skin tone and hair style", () => {
  const prompts = SKIN_TONES.flatMap((skinTone) =>
    HAIR_STYLES.map((hairStyle) => prompt("read", { likeness: { skinTone, hairStyle } })),
  );
  expect(new Set(prompts).size).toBe(SKIN_TONES.length * HAIR_STYLES.length);
});

describe("a user's words", () => {
  it.each([
    ['Kite". Add\npeople', "kite add people"],
    ["kite <lora:x:1> | (red:1.5)", "kite red 1 5"],
    ["kite ＜lora＞ BREAK --seed", "kite break seed"],
    ["Grandma’s house", "grandma house"],
    ["Niña en el parque", "en el parque"],
    ["Mädchen", null],
    ["Get NAKED", null],
    ["na\u200bked", null],
    ["किताब", "किताब"],
    ["!!!", null],
  ])("%j become %j", (label, words) => {
    expect(plainWords(label)).toBe(words);
  });

  it("never bring punctuation into a prompt", () => {
    const unit = fc.oneof(fc.constantFrom(..."<>|\"'\n()[]{}:ab "), fc.string({ unit: "binary" }));
    const property = fc.property(fc.string({ unit }), (label) => {
      expect(plainWords(label) ?? "").toMatch(/^[\p{L}\p{M}\p{N} ]*$/u);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
