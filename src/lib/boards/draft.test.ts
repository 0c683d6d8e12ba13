import { randomUUID } from "node:crypto";

import { sampleData } from "../../../test/boards";
import { copyBoard, putProfile, removeBoards, removeProfile } from "./changes";
import {
  draftOf,
  firstProblem,
  moved,
  placeholderStep,
  restyled,
  surplusSteps,
  unusedTitle,
} from "./draft";
import { showBoard } from "./lookup";
import { withDraftSaved } from "./saveDraft";

const NOW = "2027-01-06T07:00:00.000Z";
const PHOTO = {
  kind: "photo",
  style: null,
  localPath: "pictures/a.jpg",
  builtinKey: null,
} as const;

function opened() {
  const data = sampleData([
    {
      title: "Morning",
      steps: [
        ["Shoes", "shoes"],
        ["Bus", "bus"],
      ],
    },
  ]);
  return { data, draft: draftOf(showBoard(data, data.boards[0].id)) };
}

test.each([
  ["firstThen", 1, -1],
  ["firstThen", 2, 0],
  ["firstThen", 3, 1],
  ["choice", 0, -2],
  ["choice", 6, 0],
  ["choice", 7, 1],
  ["routine", 0, -1],
  ["routine", 20, 0],
  ["routine", 23, 3],
  ["calm", 1, 0],
  ["calm", 10, 0],
  ["calm", 11, 1],
] as const)("a %s board with %i steps has a surplus of %i", (type, count, surplus) => {
  expect(surplusSteps({ type, steps: Array(count).fill(placeholderStep("", "")) })).toBe(surplus);
});

test("text limits count visible characters", () => {
  const { draft } = opened();
  const withStep = (patch) => ({
    ...draft,
    steps: [draft.steps[0], { ...draft.steps[1], ...patch }],
  });
  expect(firstProblem(withStep({ label: "👨‍👩‍👧".repeat(40) }))).toBeNull();
  for (const patch of [
    { label: "a".repeat(41) },
    { label: " \u200b" },
    { speechText: "a".repeat(81) },
  ]) {
    expect(firstProblem(withStep(patch))).toEqual({ kind: "step", index: 1 });
  }
  expect(firstProblem({ ...draft, title: "  " })).toEqual({ kind: "title" });
});

test("a new style redraws built-in pictures and leaves photos alone", () => {
  const { draft } = opened();
  draft.steps[1].picture = PHOTO;
  expect(restyled(draft, "pictogram").steps.map(({ picture }) => picture.style)).toEqual([
    "pictogram",
    null,
  ]);
});

test("saving tidies the text, keeps the order and drops pictures that nothing shows", () => {
  const { data, draft } = opened();
  const steps = moved(
    [{ ...draft.steps[0], label: " New  shoes ", picture: PHOTO }, draft.steps[1]],
    1,
    0,
  );
  const saved = withDraftSaved(data, { ...draft, steps }, NOW, randomUUID);
  expect(saved.boards).toEqual([{ ...data.boards[0], updatedAt: NOW }]);
  expect(showBoard(saved, draft.id).steps.map(({ label }) => label)).toEqual(["Bus", "New shoes"]);
  expect(saved.pictures.map(({ builtinKey }) => builtinKey)).toEqual(["bus", null]);
});

test("a board saved elsewhere meanwhile is kept beside this version", () => {
  const { data, draft } = opened();
  const theirs = withDraftSaved(data, { ...draft, title: "Theirs" }, NOW, randomUUID);
  const both = withDraftSaved(theirs, { ...draft, title: "Mine" }, NOW, randomUUID);
  expect(both.boards.map(({ title }) => title)).toEqual(["Theirs", "Mine"]);
  expect(new Set(both.steps.map(({ id }) => id)).size).toBe(4);
});

test("deleting a profile takes its boards and only the pictures that nothing else uses", () => {
  const { data, draft } = opened();
  const other = { ...data.profiles[0], id: randomUUID() };
  const copy = { ...data.boards[0], id: randomUUID(), profileId: other.id };
  const shared = copyBoard(putProfile(data, other), draft.id, copy, randomUUID);
  expect(removeProfile(shared, other.id)).toEqual(data);
  expect(removeBoards(shared, () => true).pictures).toEqual([]);
  expect(() => removeProfile(data, draft.profileId)).toThrow("last profile");
});

test("an untyped title is numbered when it is taken", () => {
  expect(unusedTitle("Routine", new Set(["Routine", "Routine 2"]))).toBe("Routine 3");
});
