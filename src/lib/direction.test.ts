import { readsRightToLeft } from "./direction";

test.each(["ar", "he-IL", "FA", "pa-Arab-PK"])("%s reads right to left", (tag) => {
  expect(readsRightToLeft(tag)).toBe(true);
});

test.each(["en", "es-AR", "arn", "sd-Deva"])("%s reads left to right", (tag) => {
  expect(readsRightToLeft(tag)).toBe(false);
});
