import { SEARCH_LANGUAGES } from "@/constants/pictures";
import { loadFinder } from "@/pictures/search";
import { TRANSLATED_COLUMNS } from "@/pictures/vocabulary";

import { ENTRIES, isOwnArt } from "./entries";
import { ownPhrases } from "./lexicon";
import { wordingOf } from "./phrases";

test.each(SEARCH_LANGUAGES)("in %s, no phrase is listed for two pictures", (language) => {
  const phrases = ownPhrases(language).map((phrase) => [wordingOf(phrase), phrase.concept]);
  const owners = new Map(phrases);
  expect(phrases.filter(([text, concept]) => owners.get(text) !== concept)).toEqual([]);
});

test("every stand-in is offered by the search and never picked", async () => {
  const { match, search } = await loadFinder("en");
  const standIns = ownPhrases("en")
    .filter(({ isStandIn }) => isStandIn)
    .map(({ words, concept }) => ({ label: words.join(" "), key: ENTRIES[concept].key }));
  expect(standIns).toContainEqual({ label: "day out", key: "map" });
  expect(standIns.filter(({ label }) => match(label))).toEqual([]);
  expect(
    standIns.filter(({ label, key }) => !search(label).some((found) => found.key === key)),
  ).toEqual([]);
});

test.each(TRANSLATED_COLUMNS)("in %s, every picture that we draw has words", (language) => {
  const withWords = new Set(ownPhrases(language).map(({ concept }) => concept));
  const without = ENTRIES.filter((entry, concept) => isOwnArt(entry) && !withWords.has(concept));
  expect(without).toEqual([]);
});
