import { repeatTapFilter } from "./repeatTaps";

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
