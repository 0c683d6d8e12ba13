import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { browserCopies, memoryStore, sampleData } from "../../../test/boards";
import { savedDataSchema } from "../schema";
import { decodeHeader, encodeHeader } from "./copy";
import { twoCopies } from "./twoCopies";

const SEEDED = { seed: 2027, numRuns: 25 };
const WRITES_PER_COMMIT = 12;

const states = fc
  .array(
    fc.record({
      title: fc.string({ unit: "binary" }),
      steps: fc.array(fc.string(), { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((boards) => sampleData(boards));

/** The nth write is refused, cut short, or wipes its instance as a killed MMKV can. */
const FAULTS = ["refused", "cut", "wiped"] as const;

function commitWithFault(entries, next, fault, nth) {
  let writes = 0;
  const faulty = (prefix) => {
    const store = memoryStore(entries, prefix);
    const set = (key, value) => {
      if (writes++ < nth) return store.set(key, value);
      if (fault === "cut") store.set(key, value.slice(0, value.length >> 1));
      if (fault === "wiped") store.clear();
      throw new Error(fault);
    };
    return { ...store, set };
  };
  try {
    twoCopies([faulty("copy-a\\"), faulty("copy-b\\")]).commit(() => next);
    return true;
  } catch {
    return false;
  }
}

function storedAs(...history) {
  const entries = new Map<string, string>();
  for (const data of history) browserCopies(entries).commit(() => data);
  return entries;
}

test.each(FAULTS)(
  "with each write %s in turn, the state that loads is the one reported",
  (fault) => {
    fc.assert(
      fc.property(states, states, (old, next) => {
        const outcomes = new Set();
        for (let nth = 0; nth <= WRITES_PER_COMMIT; nth++) {
          const entries = storedAs(old);
          const saved = commitWithFault(entries, next, fault, nth);
          expect(browserCopies(entries).load().data).toEqual(saved ? next : old);
          outcomes.add(saved);
        }
        expect(outcomes.size).toBe(2);
      }),
      SEEDED,
    );
  },
);

test("faults in a row never lose the last whole state", () => {
  const attempt = fc.tuple(states, fc.constantFrom(...FAULTS), fc.nat(WRITES_PER_COMMIT));
  fc.assert(
    fc.property(states, fc.array(attempt, { minLength: 4, maxLength: 10 }), (first, attempts) => {
      const entries = storedAs(first);
      let whole = first;
      for (const [next, fault, nth] of attempts) {
        if (commitWithFault(entries, next, fault, nth)) whole = next;
        expect(browserCopies(entries).load().data).toEqual(whole);
      }
    }),
    SEEDED,
  );
});

test("with each key of each copy corrupted in turn, the newest state loads and the next save mends it", () => {
  fc.assert(
    fc.property(states, states, fc.nat(), (old, newest, at) => {
      for (const [key, text] of storedAs(old, newest)) {
        const index = at % text.length;
        const flipped =
          text.slice(0, index) +
          String.fromCharCode(text.charCodeAt(index) ^ 1) +
          text.slice(index + 1);
        for (const damaged of [flipped, "", "null"]) {
          const entries = storedAs(old, newest).set(key, damaged);
          const storage = browserCopies(entries);
          expect(storage.load().data).toEqual(newest);
          storage.commit((data) => data);
          expect(entries).toEqual(storedAs(old, newest, newest));
        }
      }
    }),
    { ...SEEDED, numRuns: 8 },
  );
});

test.each(FAULTS)("a first launch whose write is %s is still a first launch", (fault) => {
  for (let nth = 0; nth < WRITES_PER_COMMIT / 2; nth++) {
    const entries = new Map();
    commitWithFault(entries, sampleData([]), fault, nth);
    expect(browserCopies(entries).load().status).toBe("empty");
  }
});

test("data that cannot be read is reported and never overwritten", () => {
  const entries = storedAs(sampleData([{ title: "Morning", steps: ["Shoes"] }]));
  memoryStore(entries, "copy-a\\").clear();
  entries.delete("copy-b\\header");
  const before = new Map(entries);
  expect(browserCopies(entries).load().status).toBe("unreadable");
  expect(() => browserCopies(entries).commit(() => sampleData([]))).toThrow("unreadable");
  expect(entries).toEqual(before);
});

test("data from a newer version is left alone", () => {
  const entries = storedAs(sampleData([]));
  entries.set(
    "copy-b\\header",
    encodeHeader({ ...decodeHeader(entries.get("copy-b\\header")), version: 2 }),
  );
  expect(browserCopies(entries).load().status).toBe("newer");
  expect(() => browserCopies(entries).commit((data) => data)).toThrow("newer");
});

test("what format 1 stored opens whole", () => {
  const entries = JSON.parse(readFileSync("test/samples/stored-format-1.json", "utf8"));
  const { data } = browserCopies(new Map(Object.entries(entries))).load();
  expect(savedDataSchema.parse(data)).toEqual(data);
  expect(data.profiles[0].likeness.mobilityAid).toBe("wheelchair");
  expect(data.steps.map(({ label }) => label)).toEqual([
    "Brush teeth",
    "Café 🥐",
    "Homework",
    "TV",
  ]);
});
