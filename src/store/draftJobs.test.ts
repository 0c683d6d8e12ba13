import * as fc from "fast-check";
import { randomUUID } from "node:crypto";

import { sampleData } from "../../test/boards";
import { disk } from "../../test/phone/disk";
import { drain, fakeGateway, GATEWAY_URL, PNG } from "../../test/phone/gateway";
import { install } from "../../test/phone/install";
import { closeDraft, useDraft } from "./draft";
import {
  askForBoard,
  askForPicture,
  boardJob,
  cancelBoardJob,
  finishWithBuiltInPictures,
  pictureJob,
} from "./draftJobs";
import { choosePhoto, removeStep, saveDraft } from "./draftSteps";
import { savedData } from "./saved";

const TYPED = {
  sentence: "shoes, coat",
  language: "en",
  style: "pictogram",
  boardType: "routine",
} as const;
const FIVE = ["Shoes", "Coat", "Bus", "Apple", "Banana"];

let calls: ReturnType<typeof fakeGateway>;
const open = () => calls.filter((call) => call.open);
const job = () => boardJob.useJob.getState();
const steps = () => useDraft.getState().draft.steps;

async function start(labels?: string[], sentence: string = TYPED.sentence) {
  askForBoard({ ...TYPED, sentence });
  boardJob.confirm();
  await drain();
  if (labels) calls.at(-1).reply({ labels });
  await drain();
}

async function answer(call, status = 200) {
  call.reply(PNG, status);
  await drain();
}

beforeEach(() => {
  jest.useFakeTimers();
  cancelBoardJob();
  install({ data: sampleData([]), files: new Map() });
  calls = fakeGateway();
});
afterEach(() => jest.useRealTimers());

test("three pictures load at a time, each with its own 60 seconds from when it is sent", async () => {
  await start(FIVE);
  expect(open().map(({ body }) => body.label)).toEqual(["Shoes", "Coat", "Bus"]);
  await jest.advanceTimersByTimeAsync(50_000);
  await answer(open()[0]);
  expect(steps()[0].picture).toMatchObject({ kind: "generated", style: "pictogram" });

  await jest.advanceTimersByTimeAsync(10_000);
  expect(job().slots.map(({ status }) => status)).toEqual([
    "ready",
    "timeout",
    "timeout",
    "waiting",
    "waiting",
  ]);
  await jest.advanceTimersByTimeAsync(49_000);
  for (const call of open()) await answer(call);
  expect(job().state).toBe("failed");
  expect(steps().map(({ picture }) => picture !== null)).toEqual([true, false, false, true, true]);
});

test.each([
  ["getting ready for bed", "getting ready for bed"],
  ["the dentist is after school and she is scared", "Routine"],
])("a draft from %j is titled %j", async (sentence, title) => {
  await start(FIVE, sentence);
  expect(useDraft.getState().draft.title).toBe(title);
});

test("labels time out too, and built-in pictures then finish the job on the device", async () => {
  await start();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(job()).toMatchObject({ state: "failed", error: "timeout" });
  finishWithBuiltInPictures();
  await drain();
  expect(job().state).toBe("done");
  expect(steps().map(({ picture }) => picture.builtinKey)).toEqual(["shoes", "coat"]);
});

test("a cancel at any moment aborts, sends no more and leaves no file", async () => {
  for (let turns = 0; turns < 40; turns++) {
    calls = fakeGateway();
    await start(FIVE);
    await answer(open()[0]);
    open()[0].reply(PNG);
    for (let turn = 0; turn < turns; turn++) await Promise.resolve();
    cancelBoardJob();
    const sent = calls.length;
    await drain();
    expect([job().state, open(), calls.length, disk.documents()]).toEqual([
      "cancelled",
      [],
      sent,
      [],
    ]);
  }
});

test("a late picture never replaces one that the user chose, or outlives its step", async () => {
  await start(["Shoes", "Coat"]);
  choosePhoto(steps()[0].id, "pictures/mine.jpg");
  removeStep(steps()[1].id);
  for (const call of open()) await answer(call);
  expect(steps().map(({ picture }) => picture.kind)).toEqual(["photo"]);
  expect(disk.documents()).toEqual([]);
});

test("a picture that cannot be written fails alone, and Save gives it the built-in match", async () => {
  await start(["Shoes", "Coat"]);
  disk.failWrite(1);
  for (const call of open()) await answer(call);
  expect(job().slots.map(({ status }) => status)).toEqual(["storage", "ready"]);
  expect(await saveDraft()).toBe("saved");
  expect(savedData().pictures.map(({ kind, builtinKey }) => builtinKey ?? kind)).toEqual([
    "shoes",
    "generated",
  ]);
  expect(disk.documents()).toHaveLength(1);
});

test("no profile name, photo or other board reaches a request", async () => {
  // No other word in these requests starts with a Z.
  const word = fc.stringMatching(/^Z[a-zéñü]{2,7}$/);
  const names = fc.array(fc.array(word, { minLength: 1, maxLength: 2 }), {
    minLength: 1,
    maxLength: 3,
  });
  const typedAs = fc.constantFrom<(name: string) => string>(
    (name) => name,
    (name) => name.toUpperCase(),
    (name) => `${name.toLowerCase()}’s`,
    (name) => `(${name.normalize("NFD")})`,
    (name) => name.normalize("NFD").replace(/\p{M}/gu, ""),
  );
  await fc.assert(
    fc.asyncProperty(names, typedAs, async (people, typed) => {
      closeDraft();
      const data = sampleData([{ title: "Zsecret", steps: ["Zprivate"] }], {
        name: people[0].join(" "),
      });
      data.profiles.push(
        ...people
          .slice(1)
          .map((name) => ({ ...data.profiles[0], id: randomUUID(), name: name.join("-") })),
      );
      install({ data, files: new Map() });
      calls = fakeGateway();
      const words = people.flat().map(typed);

      await start(
        words.map((name) => `Hug ${name}`),
        `hug ${words.join(", hug ")}`,
      );
      while (open().length > 0) await answer(open()[0]);
      choosePhoto(steps()[0].id, "pictures/zphoto.jpg");
      askForPicture(steps()[0].id, "realistic");
      pictureJob.confirm();
      await drain();

      expect(calls).toHaveLength(words.length + 2);
      expect(JSON.stringify(calls.map(({ body }) => body))).not.toMatch(/z/i);
      expect(calls.filter(({ url }) => !url.startsWith(`${GATEWAY_URL}/v1/`))).toEqual([]);
    }),
    { seed: 5, numRuns: 40 },
  );
});
