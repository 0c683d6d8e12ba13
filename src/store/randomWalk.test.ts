import * as fc from "fast-check";
import { randomUUID } from "node:crypto";

import { BOARD_TYPES } from "@/constants/boards";
import { PICTURE_STYLES } from "@/constants/pictures";
import { surplusSteps } from "@/lib/boards/draft";
import { filesOf, showBoard } from "@/lib/boards/lookup";
import { savedDataSchema } from "@/lib/schema";
import { writePictureFile } from "@/platform/pictureFiles";

import { browserCopies, memoryStore, sampleData } from "../../test/boards";
import { storage } from "../../test/phone/device";
import { disk } from "../../test/phone/disk";
import { drain, fakeGateway, PNG } from "../../test/phone/gateway";
import { install } from "../../test/phone/install";
import { deleteBoard, duplicateBoard } from "./boards";
import { blankDraft, closeDraft, editDraft, openDraft, openSavedBoard, useDraft } from "./draft";
import { askForBoard, boardJob } from "./draftJobs";
import {
  addTypedSteps,
  choosePhoto,
  moveStep,
  removeStep,
  saveDraft,
  setBoardStyle,
} from "./draftSteps";
import { deleteProfile, saveProfile, switchProfile } from "./profiles";
import { resumeAfterRestart } from "./resume";
import { eraseSavedData, loadSavedData, savedData, updateSettings } from "./saved";

let calls: ReturnType<typeof fakeGateway>;
const pick = (items, n) => items[n % items.length];
const draft = () => useDraft.getState().draft;
const someStep = (n) => pick(draft()?.steps ?? [], n)?.id ?? "";
const someBoard = (n) => pick(savedData().boards, n)?.id ?? "";
const someProfile = (n) => pick(savedData().profiles, n).id;
const stored = () => browserCopies(storage.entries).load().data;
/** As in the app, Home's actions happen with no editor open. */
const onHome = (action) => (n) => {
  closeDraft();
  return action(n);
};

async function restart() {
  useDraft.setState({ draft: null, opened: null, files: [] });
  loadSavedData();
  await resumeAfterRestart();
}

const actions = {
  start: (n) => openDraft(blankDraft(pick(BOARD_TYPES, n))),
  edit: (n) => openSavedBoard(someBoard(n)),
  type() {
    if (!draft()) openDraft(blankDraft("routine"));
    editDraft((open) => ({ ...open, entry: "shoes, bus" }));
    addTypedSteps();
  },
  photo: async (n) => choosePhoto(someStep(n), await writePictureFile(PNG, "png")),
  move: (n) => draft()?.steps.length && moveStep(n % draft().steps.length, 0),
  remove: (n) => removeStep(someStep(n)),
  restyle: (n) => setBoardStyle(pick(PICTURE_STYLES, n)),
  async suggest() {
    askForBoard({
      sentence: "bath, bed",
      language: "en",
      style: "realistic",
      boardType: "routine",
    });
    boardJob.confirm();
    await drain();
    calls.at(-1).reply({ labels: ["Bath", "Bed"] });
  },
  reply: (n) => calls.find(({ open }) => open)?.reply(PNG, n % 4 ? 200 : 502),
  async save() {
    const [before, saving] = [stored(), draft()];
    if ((await saveDraft()) !== "saved")
      return expect([stored(), draft()?.id]).toEqual([before, saving?.id]);
    expect(showBoard(stored(), saving.id).steps.map(({ label }) => label)).toEqual(
      saving.steps.map(({ label }) => label),
    );
  },
  discard: closeDraft,
  duplicate: onHome((n) => duplicateBoard(someBoard(n), [someProfile(n)])),
  deleteBoard: onHome((n) => deleteBoard(someBoard(n))),
  addProfile: onHome(() => saveProfile({ ...savedData().profiles[0], id: randomUUID() })),
  switchProfile: onHome((n) => switchProfile(someProfile(n))),
  deleteProfile: onHome((n) => deleteProfile(someProfile(n))),
  restart,
};
const MAY_DELETE = ["deleteBoard", "deleteProfile"];

function expectEveryRule() {
  const data = savedDataSchema.parse(stored());
  expect(savedData()).toEqual(data);
  const ids = (records) => new Set(records.map(({ id }) => id));
  expect(ids(data.steps).size).toBe(data.steps.length);
  expect(new Set(data.steps.map(({ boardId }) => boardId))).toEqual(ids(data.boards));
  expect(new Set(data.steps.map(({ pictureId }) => pictureId))).toEqual(ids(data.pictures));
  for (const { profileId } of [...data.boards, { profileId: data.settings.currentProfileId }]) {
    expect(ids(data.profiles)).toContain(profileId);
  }
  for (const board of data.boards) {
    const { steps } = showBoard(data, board.id);
    expect(steps.map(({ position }) => position)).toEqual([...steps.keys()]);
    expect(surplusSteps({ ...board, steps } as never)).toBe(0);
  }
  const shown = filesOf([
    ...data.pictures,
    ...(draft()?.steps.flatMap(({ picture }) => picture ?? []) ?? []),
  ] as never);
  expect(disk.documents()).toEqual(expect.arrayContaining([...shown]));
}

beforeEach(() => {
  closeDraft();
  calls = fakeGateway();
});

test("a random walk with storage faults and restarts keeps every rule", async () => {
  const move = fc.record({
    name: fc.constantFrom(
      ...Object.keys(actions),
      "type",
      "type",
      "edit",
      "edit",
      "edit",
      "photo",
      "photo",
      "photo",
      "save",
      "save",
      "save",
      "reply",
    ),
    n: fc.nat(99),
    writesLeft: fc.oneof(
      { weight: 3, arbitrary: fc.constant(Infinity) },
      { weight: 1, arbitrary: fc.nat(8) },
    ),
  });
  const savedFiles = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 60, maxLength: 80 }), async (moves) => {
      install({ data: sampleData([]), files: new Map() });
      for (const { name, n, writesLeft } of moves) {
        const boards = stored().boards.map(({ id }) => id);
        storage.writesLeft = writesLeft;
        await actions[name](n);
        await drain();
        expectEveryRule();
        for (const path of filesOf(stored().pictures)) savedFiles.add(path);
        if (!MAY_DELETE.includes(name))
          expect(stored().boards.map(({ id }) => id)).toEqual(expect.arrayContaining(boards));
      }
      await restart();
      expect(new Set(disk.documents())).toEqual(filesOf(stored().pictures));
    }),
    { seed: 6, numRuns: 30, endOnFailure: true },
  );
  // The walk must reach saved picture files, or the file rules above held for nothing.
  expect(savedFiles.size).toBeGreaterThan(10);
});

test("photos are never swept once their records are lost, until all data is deleted", async () => {
  install({ data: sampleData([]), files: new Map([["pictures/only-copy.png", PNG]]) });
  for (const copy of ["copy-a\\", "copy-b\\"]) memoryStore(storage.entries, copy).clear();
  await restart();
  updateSettings({ voiceOn: false });
  await restart();
  expect(disk.documents()).toEqual(["pictures/only-copy.png"]);
  await eraseSavedData();
  expect(disk.documents()).toEqual([]);
});
