import { fallThroughFilter, repeatTapFilter } from "./repeatTaps";

const counted = (...taps: [place: string, time: number, y?: number][]) => {
  const counts = repeatTapFilter();
  return taps.map(([place, time, y]) =>
    counts({ place, time, point: y === undefined ? null : { x: 100, y } }),
  );
};

test("a repeat on the same control is ignored for 500 ms, wherever on it the finger lands", () => {
  expect(counted(["a", 0, 10], ["a", 499, 300], ["a", 500, 10])).toEqual([true, false, true]);
});

test("two steps tapped quickly both count, and neither is then undone", () => {
  expect(counted(["a", 0, 10], ["b", 80, 120], ["a", 160, 10])).toEqual([true, true, false]);
});

test("whatever has moved under the finger is not hit", () => {
  expect(counted(["a", 0, 200], ["b", 150, 215])).toEqual([true, false]);
});

test("keys have no point, so only their control matters", () => {
  expect(counted(["a", 0], ["b", 50], ["b", 100])).toEqual([true, true, false]);
});

test.each([
  ["another control in the same place", { place: "delete", time: 300 }, true],
  ["the same control", { time: 300 }, false],
  ["another control a moment later", { place: "delete", time: 500 }, false],
  ["a neighbour", { place: "delete", time: 300, point: { x: 100, y: 150 } }, false],
  ["a key press", { place: "delete", time: 300, point: null }, false],
])("a second tap on %s falls through: %j is %s", (_, second, expected) => {
  const fallsThrough = fallThroughFilter();
  const first = { place: "ask", time: 0, point: { x: 100, y: 100 } };
  expect(fallsThrough(first)).toBe(false);
  expect(fallsThrough({ ...first, ...second })).toBe(expected);
});
