import { readFileSync } from "node:fs";

import { WORDS_ONLY_KEY } from "@/constants/pictures";
import { categories } from "@/i18n/en/categories";

import { DRAWN_KEYS, SCENE_KEYS } from "../drawn";
import { OWN_KEYS } from "../generated/directory";
import { CATEGORIES, CONCEPTS, conceptFor } from ".";
import { ROWS } from "./data";

const keys = CONCEPTS.map(({ key }) => key);

test("holds at least 750 concepts under unique kebab-case keys", () => {
  expect(keys.length).toBeGreaterThanOrEqual(750);
  expect(new Set(keys).size).toBe(keys.length);
  expect(keys.filter((key) => !/^[a-z\d]+(-[a-z\d]+)*$/.test(key))).toEqual([]);
  expect(keys).not.toContain(WORDS_ONLY_KEY);
});

test("keeps every key that a saved board may hold", () => {
  // Add a new key to this file. Never take one out.
  const pinned = readFileSync("test/pictures/keys.txt", "utf8").trim().split("\n");
  expect([...keys].sort()).toEqual(pinned.sort());
});

test("gives each concept its own name of four words at most", () => {
  const names = CONCEPTS.map(({ name }) => name);
  expect(names.filter((name) => name.split(/[\s-]+/).length > 4)).toEqual([]);
  expect(names.filter((name, place) => names.indexOf(name) !== place)).toEqual([]);
});

test("has a title and pictures for every category", () => {
  expect(Object.keys(categories)).toEqual([...CATEGORIES]);
  expect([...new Set(CONCEPTS.map(({ category }) => category))]).toEqual([...CATEGORIES]);
});

test("finds a concept by key, and nothing for any other text", () => {
  expect(conceptFor("bath")).toEqual({ key: "bath", name: "Bath", category: "hygiene" });
  expect(
    ["", "constructor", "__proto__", "portrait"].flatMap((key) => conceptFor(key) ?? []),
  ).toEqual([]);
});

test("lists exactly the pictures that we draw", () => {
  expect([...OWN_KEYS].sort()).toEqual([...DRAWN_KEYS].sort());
});

const rows = Object.values(ROWS)
  .flatMap((table) => table.trim().split("\n"))
  .map((row) => row.split("|").map((cell) => cell.trim()))
  .map(([key, , art]) => ({ key, art: art || key }));

test("marks as scenes exactly the drawings that show the child", () => {
  const scenes = rows.filter(({ art }) => art === "scene").map(({ key }) => key);
  expect(scenes.sort()).toEqual(SCENE_KEYS.filter((key) => !key.startsWith("portrait")).sort());
});

test("takes nothing unfit from the sets, and no child or face in place of our figure", () => {
  const unfit =
    /beer|wine|cocktail|tumbler|sake|clinking|cork|tropical-drink|cigarette|smoking|pistol|knife$|dagger|sword|bomb|axe|bow-and|middle-finger|skull|^(boy|girl|child|baby)$|-face$|^face-|^(person|people|man|woman)-\w+ing\b(?!-turban)/;
  const taken = rows.filter(({ art }) => art !== "fork-and-knife" && unfit.test(art));
  // These children are other people, so they do not follow the likeness.
  expect(taken.map(({ key }) => key)).toEqual(["brother", "sister", "baby", "cousin"]);
});
