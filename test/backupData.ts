import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import * as fc from "fast-check";

import { BOARD_TYPES, STEP_LIMITS } from "../src/constants/boards";
import { HAIR_STYLES, SKIN_TONES, UNSET_LIKENESS } from "../src/constants/likeness";
import { PICTURE_STYLES } from "../src/constants/pictures";
import type { Picture, SavedData } from "../src/lib/schema";

export const MOMENT = "2027-01-04T08:00:00.000Z";
const SAMPLES = join(__dirname, "samples/backups");

export const sampleNames = (prefix: "ok-" | "bad-"): string[] =>
  readdirSync(SAMPLES).filter((name) => name.startsWith(prefix));
export const samplePath = (name: string): string => join(SAMPLES, name);
export const sample = (name: string): Uint8Array => new Uint8Array(readFileSync(samplePath(name)));

/** Everything a device holds: its records, and its picture files by path. */
export type Device = { data: SavedData; files: Map<string, Uint8Array> };

const text = (maxLength: number) =>
  fc.string({ unit: "grapheme", minLength: 1, maxLength }).filter((value) => value.trim() !== "");
const style = fc.constantFrom(...PICTURE_STYLES);
const jpeg = fc.uint8Array({ maxLength: 40 }).map((rest) => Uint8Array.of(255, 216, 255, ...rest));

const picture = fc.record({
  kind: fc.constantFrom("builtin", "photo", "generated"),
  style: fc.option(style),
  bytes: jpeg,
});
const step = fc.record({ label: text(40), speechText: fc.option(text(80)), picture: fc.nat() });
const board = fc.constantFrom(...BOARD_TYPES).chain((type) =>
  fc.record({
    type: fc.constant(type),
    title: text(60),
    oneStepMode: fc.boolean(),
    source: fc.constantFrom("manual", "ai"),
    language: fc.constantFrom("en", "pt-BR", "zh-Hans"),
    style,
    steps: fc.array(step, { minLength: STEP_LIMITS[type].min, maxLength: 2 }),
  }),
);
const profile = fc.record({
  name: text(40),
  likeness: fc.option(
    fc
      .record({
        skinTone: fc.constantFrom(...SKIN_TONES),
        hairStyle: fc.constantFrom(...HAIR_STYLES),
      })
      .map((set) => ({ ...UNSET_LIKENESS, ...set })),
  ),
  boards: fc.array(board, { maxLength: 3 }),
});

/** Valid devices. Ids are counted from 1, so any two of them clash; steps share pictures. */
export const anyDevice: fc.Arbitrary<Device> = fc
  .record({
    profiles: fc.array(profile, { minLength: 1, maxLength: 3 }),
    pictures: fc.array(picture, { minLength: 1, maxLength: 5 }),
    voiceOn: fc.boolean(),
    speechRate: fc.constantFrom(0.5, 0.9, 1.5),
  })
  .map(({ profiles, pictures, voiceOn, speechRate }) => {
    const id = (index: number) => `00000000-0000-4000-8000-${String(index + 1).padStart(12, "0")}`;
    const settings = { voiceOn, speechRate, rememberConsent: false, currentProfileId: id(0) };
    const data: SavedData = { profiles: [], boards: [], steps: [], pictures: [], settings };
    const files = new Map<string, Uint8Array>();

    const usePicture = (choice: number): string => {
      const index = choice % pictures.length;
      const { bytes, ...rest } = pictures[index]!;
      if (!data.pictures.some((record) => record.id === id(index))) {
        const builtin = rest.kind === "builtin";
        const localPath = builtin ? "" : `pictures/${id(index)}.jpg`;
        data.pictures.push({
          ...rest,
          id: id(index),
          localPath,
          builtinKey: builtin ? "bus" : null,
        });
        if (!builtin) files.set(localPath, bytes);
      }
      return id(index);
    };

    for (const { boards, ...person } of profiles) {
      const profileId = id(data.profiles.length);
      data.profiles.push({ ...person, id: profileId, createdAt: MOMENT });
      for (const { steps, ...rest } of boards) {
        const boardId = id(data.boards.length);
        data.boards.push({ ...rest, id: boardId, profileId, createdAt: MOMENT, updatedAt: MOMENT });
        steps.forEach(({ picture: choice, ...words }, position) => {
          const pictureId = usePicture(choice);
          data.steps.push({ ...words, id: id(data.steps.length), boardId, position, pictureId });
        });
      }
    }
    return { data, files };
  });

/** The records with each file's bytes in place of its path, which a restore renews. */
export function withBytes({ data, files }: Device) {
  const pictures = data.pictures.map(({ localPath, ...rest }) => ({
    ...rest,
    bytes: localPath && Buffer.from(files.get(localPath)!).toString("hex"),
  }));
  return { ...data, pictures };
}

/** What a user would see: each profile with its boards, steps and pictures, and no ids. */
export function asSeen(device: Device) {
  const { profiles, boards, steps, pictures } = withBytes(device);
  const noIds = { id: null, profileId: null, boardId: null, pictureId: null };
  const stepsOf = (boardId: string) =>
    steps
      .filter((item) => item.boardId === boardId)
      .map((item) => ({ ...pictures.find(({ id }) => id === item.pictureId), ...item, ...noIds }));
  return profiles.map((person) => ({
    ...person,
    ...noIds,
    boards: boards
      .filter(({ profileId }) => profileId === person.id)
      .map((item) => ({ ...item, ...noIds, steps: stepsOf(item.id) })),
  }));
}

/** One profile whose routines hold `count` photos, ten to a board. */
export function photoAlbum(count: number, name = "Album"): SavedData {
  const profileId = randomUUID();
  const pictures = Array.from({ length: count }, (): Picture => {
    const id = randomUUID();
    return { id, kind: "photo", style: null, localPath: `pictures/${id}.jpg`, builtinKey: null };
  });
  const boards = Array.from({ length: Math.ceil(count / 10) }, (_, index) => ({
    ...({ type: "routine", source: "manual", style: "illustration" } as const),
    id: randomUUID(),
    profileId,
    title: `Board ${index + 1}`,
    oneStepMode: false,
    language: "en",
    createdAt: MOMENT,
    updatedAt: MOMENT,
  }));
  const steps = pictures.map(({ id: pictureId }, index) => ({
    id: randomUUID(),
    boardId: boards[Math.floor(index / 10)]!.id,
    position: index % 10,
    label: `Photo ${index + 1}`,
    speechText: null,
    pictureId,
  }));
  return {
    profiles: [{ id: profileId, name, likeness: null, createdAt: MOMENT }],
    boards,
    steps,
    pictures,
    settings: { voiceOn: true, speechRate: 1, rememberConsent: false, currentProfileId: profileId },
  };
}
