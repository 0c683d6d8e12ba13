import * as fc from "fast-check";

import {
  canGoNext,
  currentIndex,
  type Format,
  formatOf,
  FRESH_SESSION,
  type Move,
  play,
  wordsToSpeak,
} from "./session";

const steps = [
  { id: "a", label: "Shoes", speechText: null },
  { id: "b", label: "Coat", speechText: "Put your coat on" },
  { id: "c", label: "Bus", speechText: " " },
];

const after = (format: Format, ...moves: (number | "previous" | "next" | "reset")[]) =>
  moves
    .map((move): Move => (typeof move === "number" ? { kind: "tap", index: move } : { kind: move }))
    .reduce((session, move) => play(format, steps, session, move), FRESH_SESSION);

test("one-step mode applies only to routines", () => {
  expect(formatOf({ type: "routine", oneStepMode: true }, 3)).toBe("oneStep");
  expect(formatOf({ type: "routine", oneStepMode: false }, 3)).toBe("strip");
  expect(formatOf({ type: "choice", oneStepMode: true }, 3)).toBe("choice");
  expect(formatOf({ type: "firstThen", oneStepMode: true }, 2)).toBe("firstThen");
});

test("a first/then board without two steps still shows them all", () => {
  expect(formatOf({ type: "firstThen", oneStepMode: false }, 3)).toBe("strip");
});

test("a strip is marked in any order, and a second tap undoes", () => {
  expect(currentIndex("strip", steps, after("strip", 2))).toBe(0);
  expect(currentIndex("strip", steps, after("strip", 2, 0, 1))).toBe(3);
  expect(after("strip", 2, 0, 1, 0).doneStepIds).toEqual(["c", "b"]);
});

test("Previous undoes one step, also from All done, and stops at the start", () => {
  expect(after("oneStep", 0, 1, 2).page).toBe(3);
  expect(after("oneStep", 0, 1, 2, "previous")).toEqual(after("oneStep", 0, 1));
  expect(after("oneStep", 0, "previous", "previous")).toEqual(FRESH_SESSION);
});

test("a late tap on a card that has gone changes nothing", () => {
  expect(after("oneStep", 0, 0)).toEqual(after("oneStep", 0));
});

test("a choice is changed but never cleared or finished", () => {
  expect(after("choice", 0, 1, 2, 2)).toEqual({ ...FRESH_SESSION, chosenStepId: "c" });
});

test("calm cards are browsed without being marked", () => {
  expect(after("calm", "next", "next", "next")).toEqual({ ...FRESH_SESSION, page: 2 });
  expect(after("calm", 0, "previous")).toMatchObject({ page: 0, doneStepIds: ["a"] });
  expect(after("calm", 0, "previous", 0)).toEqual(FRESH_SESSION);
});

test("calm cards return to one that was passed, and finish only when all are done", () => {
  expect(after("calm", "next", 1, 2).page).toBe(0);
  expect(after("calm", "next", 1, 2, 0).page).toBe(3);
  expect(canGoNext(steps, after("calm", 0, 1, 2))).toBe(false);
  expect(after("calm", 0, 1, 2, "previous", "next").page).toBe(3);
});

test("Speak says the spoken text, else the label", () => {
  expect(wordsToSpeak("strip", steps, after("strip"))).toBe("Shoes");
  expect(wordsToSpeak("oneStep", steps, after("oneStep", 0))).toBe("Put your coat on");
  expect(wordsToSpeak("calm", steps, after("calm", "next", "next"))).toBe("Bus");
  expect(wordsToSpeak("strip", steps, after("strip", 0, 1, 2))).toBe("");
});

test("Speak reads every option until one is chosen", () => {
  expect(wordsToSpeak("choice", steps, after("choice"))).toBe("Shoes. Put your coat on. Bus");
  expect(wordsToSpeak("choice", steps, after("choice", 2))).toBe("Bus");
});

test.each([
  ["strip", []],
  ["oneStep", ["previous"]],
  ["calm", ["previous", "next"]],
] as const)("%s never says All done early, and Reset always starts again", (format, buttons) => {
  const moves = fc.array(fc.constantFrom<number | "previous" | "next">(0, 1, 2, ...buttons));
  fc.assert(
    fc.property(moves, (list) => {
      const session = after(format, ...list);
      expect(new Set(session.doneStepIds).size).toBe(session.doneStepIds.length);
      if (currentIndex(format, steps, session) === 3) expect(session.doneStepIds).toHaveLength(3);
      expect(after(format, ...list, "reset")).toEqual(FRESH_SESSION);
    }),
    { seed: 9, numRuns: 300 },
  );
});
