import { clip, tidy, visibleLength } from "./text";

const FAMILY = "👨‍👩‍👧";

test("lengths count characters as people see them", () => {
  expect([FAMILY, "🇬🇧", "e\u0301", "abc"].map(visibleLength)).toEqual([1, 1, 1, 3]);
});

test("a cut never splits an emoji or an accent", () => {
  expect(clip(`ab${FAMILY}cd`, 3)).toBe(`ab${FAMILY}`);
  expect(clip("cafe\u0301s", 4)).toBe("cafe\u0301");
});

test("pasted text becomes one clean line and keeps the joiners that words need", () => {
  expect(tidy("\ufeff  Brush\u00a0\tte\u200beth\r\n")).toBe("Brush teeth");
  expect(tidy(`cafe\u0301 ${FAMILY} می\u200cروم`)).toBe(`café ${FAMILY} می\u200cروم`);
});
