import { randomUUID } from "node:crypto";

import * as fc from "fast-check";
import JSZip from "jszip";

import { filesOf } from "@/lib/boards/lookup";

import {
  anyDevice,
  asSeen,
  type Device,
  MOMENT,
  photoAlbum,
  withBytes,
} from "../../../test/backupData";
import { mergeData, replaceData } from "./combine";
import { BACKUP_LIMITS } from "./limits";
import { decodeManifest, encodeManifest } from "./manifest";
import { fitsOneFile, splitByProfile } from "./plan";
import { readBackup } from "./read";
import { restoreBackup } from "./restore";
import { writeBackup } from "./write";

const RUNS = { seed: 5, numRuns: 60 };
const JPEG = Uint8Array.of(255, 216, 255);

async function backUp({ data, files }: Device) {
  const chunks: Uint8Array[] = [];
  const { lostPictures } = await writeBackup(data, {
    readFile: async (path) => files.get(path) ?? null,
    write: (chunk) => chunks.push(chunk),
    exportedAt: MOMENT,
  });
  return { zip: Buffer.concat(chunks), lostPictures };
}

async function restore(zip: Uint8Array, onto: Device, combine: typeof mergeData): Promise<Device> {
  const device = { data: onto.data, files: new Map(onto.files) };
  await restoreBackup(await readBackup(zip, { language: "xx" }), {
    writeFile: async (bytes, kind) => {
      const path = `pictures/${randomUUID()}.${kind}`;
      device.files.set(path, bytes);
      return path;
    },
    deleteFile: async (path) => void device.files.delete(path),
    commit: (restored) => (device.data = combine(device.data, restored, randomUUID)),
  });
  return device;
}

const album = (count: number, bytes = JPEG): Device => {
  const data = photoAlbum(count);
  return { data, files: new Map([...filesOf(data.pictures)].map((path) => [path, bytes])) };
};

test("a backup holds the spec's manifest and a pictures folder", async () => {
  const device = album(1);
  const zip = await JSZip.loadAsync((await backUp(device)).zip, { checkCRC32: true });

  expect(Object.keys(zip.files).sort()).toEqual(["manifest.json", ...device.files.keys()]);
  expect(JSON.parse(await zip.file("manifest.json")!.async("string"))).toEqual({
    version: 1,
    exportedAt: MOMENT,
    ...device.data,
  });
});

test("backup then restore is the identity", async () => {
  await fc.assert(
    fc.asyncProperty(anyDevice, anyDevice, async (source, other) => {
      const restored = await restore((await backUp(source)).zip, other, replaceData);
      expect(withBytes(restored)).toEqual(withBytes(source));
    }),
    RUNS,
  );
});

test("a merge loses nothing, even when the same backup is merged twice", async () => {
  await fc.assert(
    fc.asyncProperty(anyDevice, anyDevice, async (source, device) => {
      const { zip } = await backUp(source);
      const merged = await restore(zip, await restore(zip, device, mergeData), mergeData);

      expect(asSeen(merged)).toEqual([...asSeen(device), ...asSeen(source), ...asSeen(source)]);
      expect(merged.data.settings).toEqual(device.data.settings);
      // Decoding checks that ids are unique and that every reference holds.
      expect(decodeManifest(encodeManifest(merged.data, MOMENT), "xx").data).toEqual(merged.data);
    }),
    RUNS,
  );
});

test("a merge keeps ids that do not clash", () => {
  const [device, backup] = [photoAlbum(1), photoAlbum(1)];
  expect(mergeData(device, backup, randomUUID).steps).toEqual([...device.steps, ...backup.steps]);
});

test.each([
  [false, true, false],
  [true, false, false],
  [true, true, true],
])("remembered consent %s replaced by %s is %s", (before, inBackup, after) => {
  const [device, backup] = [photoAlbum(0), photoAlbum(0)];
  device.settings.rememberConsent = before;
  backup.settings.rememberConsent = inBackup;
  expect(replaceData(device, backup).settings.rememberConsent).toBe(after);
});

test("a missing or damaged picture file becomes a words-only card and is counted", async () => {
  const device = album(3);
  const [gone, damaged] = [...filesOf(device.data.pictures)];
  device.files.delete(gone!);
  device.files.set(damaged!, new Uint8Array(9));
  const { zip, lostPictures } = await backUp(device);

  const { data } = await readBackup(zip, { language: "xx" });
  expect(lostPictures).toBe(2);
  expect(data.steps).toEqual(device.data.steps);
  expect(data.pictures.map((item) => item.builtinKey)).toEqual(["words-only", "words-only", null]);
});

test("a picture that goes while the backup is written fails it", async () => {
  const device = album(2);
  const readOnce = (path: string) => (device.files.delete(path) ? JPEG : null);
  const options = { readFile: async (path: string) => readOnce(path), write() {} };
  await expect(writeBackup(device.data, { ...options, exportedAt: MOMENT })).rejects.toThrow(
    "deleted during the backup",
  );
});

test("a backup that a restore would refuse is never written", async () => {
  const large = new Uint8Array(BACKUP_LIMITS.bytes / 100);
  large.set(JPEG);
  const broken = album(1);
  broken.data.boards = [];

  await expect(backUp(album(100, large))).rejects.toMatchObject({ problem: "tooLarge" });
  await expect(backUp(album(10_000))).rejects.toMatchObject({ problem: "tooManyEntries" });
  await expect(backUp(broken)).rejects.toMatchObject({ problem: "brokenReference" });
});

test("what fits one file counts the manifest's bytes and its entry", () => {
  const data = photoAlbum(2);
  const sizes = new Map([...filesOf(data.pictures)].map((path) => [path, 100]));
  const bytes = 200 + encodeManifest(data, MOMENT).length;

  expect(fitsOneFile(data, sizes, { bytes, entries: 3 })).toBe(true);
  expect(fitsOneFile(data, sizes, { bytes: bytes - 1, entries: 3 })).toBe(false);
  expect(fitsOneFile(data, sizes, { bytes, entries: 2 })).toBe(false);
});

test("the parts of a split backup each fit and restore, and together hold every board", async () => {
  await fc.assert(
    fc.asyncProperty(anyDevice, async (source) => {
      const parts = splitByProfile(source.data, ({ boards }) => boards.length <= 2);
      let device = album(0);
      for (const { data } of parts) {
        expect([data.profiles.length, data.boards.length <= 2]).toEqual([1, true]);
        device = await restore((await backUp({ ...source, data })).zip, device, mergeData);
      }
      const boardsOf = (from: Device) => asSeen(from).flatMap(({ boards }) => boards);
      expect(boardsOf(device)).toEqual(boardsOf(source));
    }),
    RUNS,
  );
});
