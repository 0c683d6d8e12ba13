import * as fc from "fast-check";

import { advance, IDLE_JOB, type JobEvent } from "./job";

const plan = {
  labelsRequest: { sentence: "a, b", language: "en", style: "pictogram", boardType: "routine" },
  text: "a, b",
  style: "pictogram",
  likeness: undefined,
  removedWords: [],
} as const;
const slots = ["a", "b"].map((label) => ({ stepId: label, label, status: "waiting" as const }));

const ask = { type: "ask", plan, slots: [] };
const confirm = { type: "confirm" };
const labels = { type: "labelsArrived", slots, dropped: 0 };
const labelsFailed = { type: "labelsFailed", failure: "timeout" };
const settled = (stepId, status) => ({ type: "pictureSettled", stepId, status });
const retry = (stepId) => ({ type: "retry", stepId });
const cancel = { type: "cancel" };
const useBuiltIn = { type: "useBuiltIn" };

const after = (...events) => events.reduce(advance, IDLE_JOB);
const statesOf = (...events) =>
  events.map((_, index) => after(...events.slice(0, index + 1)).state);

const replies = [
  labels,
  labelsFailed,
  settled("a", "ready"),
  settled("b", "ready"),
  settled("b", "busy"),
  retry("b"),
  useBuiltIn,
];
const anyEvents = fc.array(
  fc.constantFrom(ask, confirm, cancel, ...replies) as fc.Arbitrary<JobEvent>,
  { size: "medium" },
);

test("a job runs from consent through labels and images to done", () => {
  expect(statesOf(ask, confirm, labels, settled("b", "ready"), settled("a", "ready"))).toEqual([
    "consent",
    "labels",
    "images",
    "images",
    "done",
  ]);
});

test("a failed picture lets the others finish, keeps the labels and can be retried", () => {
  const failing = [ask, confirm, labels, settled("a", "timeout"), settled("b", "ready")];
  expect(statesOf(...failing, retry("a"), settled("a", "ready")).slice(3)).toEqual([
    "images",
    "failed",
    "images",
    "done",
  ]);
  expect(after(...failing).slots).toMatchObject([
    { label: "a", status: "timeout" },
    { label: "b", status: "ready" },
  ]);
  expect(after(...failing, retry("b")).state).toBe("failed");
});

test("labels that fail or come back empty fail the job", () => {
  expect(after(ask, confirm, labelsFailed)).toMatchObject({ state: "failed", error: "timeout" });
  expect(after(ask, confirm, { ...labels, slots: [] })).toMatchObject({
    state: "failed",
    error: "refused",
  });
});

test("built-in pictures finish a slow or failed job at once", () => {
  for (const sofar of [
    [],
    [labelsFailed],
    [labels],
    [labels, settled("a", "busy"), settled("b", "busy")],
  ]) {
    expect(after(ask, confirm, ...sofar, useBuiltIn)).toMatchObject({ state: "done", error: null });
  }
});

test("cancel works in every state, and late replies change nothing", () => {
  fc.assert(
    fc.property(anyEvents, fc.array(fc.constantFrom(confirm, ...replies)), (before, late) => {
      expect(after(...before, cancel, ...late)).toEqual({ ...IDLE_JOB, state: "cancelled" });
    }),
    { seed: 4 },
  );
});

test("no event but confirm starts a job that is waiting for consent", () => {
  const onePicture = { type: "ask", plan: { ...plan, labelsRequest: null }, slots };
  for (const asking of [ask, onePicture]) {
    for (const event of replies) expect(after(asking, event).state).toBe("consent");
  }
  expect(after(onePicture, confirm).state).toBe("images");
});
