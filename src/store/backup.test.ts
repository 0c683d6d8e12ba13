import { shareAsync } from "expo-sharing";
import * as fc from "fast-check";

import { filesOf } from "@/lib/boards/lookup";
import * as pictureFiles from "@/platform/pictureFiles";

import {
  anyDevice,
  asSeen,
  type Device,
  photoAlbum,
  sample,
  sampleNames,
  withBytes,
} from "../../test/backupData";
import { storage } from "../../test/phone/device";
import { disk } from "../../test/phone/disk";
import { chooseDocument, lastShared } from "../../test/phone/documents";
import { install, restarted } from "../../test/phone/install";
import { backUp, chooseBackup, deleteAllData, restoreChecked } from "./backup";
import { cancelTask, dismissBackup, useBackup } from "./backupTask";
import { loadSavedData, setUnreadableDataAside, useSaved } from "./saved";

const RUNS = { seed: 5, numRuns: 12 };
const outcome = () => useBackup.getState().outcome;

function album(count: number): Device {
  const data = photoAlbum(count);
  const paths = [...filesOf(data.pictures)];
  return { data, files: new Map(paths.map((path, n) => [path, Uint8Array.of(255, 216, 255, n)])) };
}

async function backupOf(device: Device) {
  install(device);
  await backUp();
  return lastShared().bytes;
}

async function restore(zip: Uint8Array, mode: "replace" | "merge") {
  chooseDocument(zip);
  await chooseBackup();
  await restoreChecked(mode);
}

beforeEach(() => {
  dismissBackup();
  jest.clearAllMocks();
});

test("backing up, deleting all data and restoring gives back the same data", async () => {
  await fc.assert(
    fc.asyncProperty(anyDevice, async (device) => {
      const zip = await backupOf(device);
      await deleteAllData();
      await restore(zip, "replace");
      disk.moveDocuments();
      expect(withBytes(await restarted())).toEqual(withBytes(device));
    }),
    RUNS,
  );
});

test("Replace deletes the old picture files, and Merge keeps them", async () => {
  const zip = await backupOf(album(2));
  const device = album(3);

  install(device);
  await restore(zip, "merge");
  expect(disk.documents()).toEqual(expect.arrayContaining([...device.files.keys()]));
  expect(disk.documents()).toHaveLength(5);

  await restore(zip, "replace");
  expect(disk.documents()).toEqual([...filesOf((await restarted()).data.pictures)].sort());
  expect(disk.documents()).toHaveLength(2);
});

test.each(["replace", "merge"] as const)(
  "a failure at any write of a %s leaves the old data whole",
  async (mode) => {
    const faults = [disk.failWrite, (nth: number) => void (storage.writesLeft = nth - 1)];
    await fc.assert(
      fc.asyncProperty(anyDevice, anyDevice, async (source, device) => {
        const zip = await backupOf(source);
        for (const failAt of faults) {
          for (let nth = 1; ; nth++) {
            install(device);
            failAt(nth);
            await restore(zip, mode);
            if (outcome()?.kind !== "restoreFailed") break;
            expect(await restarted()).toEqual(device);
          }
          const kept = mode === "merge" ? asSeen(device) : [];
          expect(asSeen(await restarted())).toEqual([...kept, ...asSeen(source)]);
        }
      }),
      RUNS,
    );
  },
);

test("a full disk at any write of a backup shares nothing and leaves no file", async () => {
  let nth = 0;
  do {
    install(album(2));
    expect(shareAsync).not.toHaveBeenCalled();
    disk.failWrite(++nth);
    await backUp();
  } while (outcome()?.kind === "packFailed" && disk.cached().length === 0);

  expect(nth).toBeGreaterThan(6);
  expect(outcome()).toEqual({ kind: "packed", lostPictures: 0 });
  expect(lastShared().name).toMatch(/^boards-backup-\d{4}-\d\d-\d\d\.zip$/);
});

test("a picture that fails to read stops the backup, and is not left out", async () => {
  install(album(1));
  jest.spyOn(pictureFiles, "readPictureFile").mockRejectedValueOnce(new Error("Busy"));
  await backUp();

  expect(outcome()).toEqual({ kind: "packFailed" });
  expect(shareAsync).not.toHaveBeenCalled();
});

test("cancelling a restore leaves the old data and no new file", async () => {
  const zip = await backupOf(album(3));
  const device = album(1);
  install(device);
  chooseDocument(zip);
  await chooseBackup();

  const restoring = restoreChecked("replace");
  cancelTask();
  await restoring;

  expect(useBackup.getState()).toMatchObject({ task: null, outcome: null, checked: null });
  expect(await restarted()).toEqual(device);
});

test("a long task reports its progress, and a second press starts nothing", async () => {
  install(album(5));
  let now = 0;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (now += 1000));
  const seen: number[] = [];
  const stop = useBackup.subscribe(({ task }) => task && seen.push(task.progress));
  await Promise.all([backUp(), backUp()]);
  stop();
  clock.mockRestore();

  expect(seen).toEqual([...seen].sort());
  expect([seen[0], seen.at(-1), seen.length > 10]).toEqual([0, 1, true]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each(sampleNames("ok-"))("%s restores, without turning consent on", async (name) => {
  install(album(1));
  await restore(sample(name), "replace");

  const { data, files } = await restarted();
  expect(data.steps.map(({ label }) => label)).toEqual(["Shoes", "Park"]);
  expect(data.pictures.map(({ localPath }) => files.get(localPath)?.length)).toEqual([177, 179]);
  expect(data.settings.rememberConsent).toBe(false);
});

test.each(sampleNames("bad-"))("%s is refused and changes nothing", async (name) => {
  const device = album(1);
  install(device);
  const before = new Map(storage.entries);
  await restore(sample(name), "replace");

  expect(outcome()?.kind).toBe("refused");
  expect(storage.entries).toEqual(before);
  expect(await restarted()).toEqual(device);
  expect(disk.cached()).toEqual([]);
});

test("a backup restores after unreadable data is set aside, whose files stay", async () => {
  const device = album(1);
  install(device);
  for (const key of storage.entries.keys()) storage.entries.set(key, "damaged");
  loadSavedData();
  expect(useSaved.getState().problem).toBe("unreadable");
  setUnreadableDataAside();
  await restore(sample("ok-clean.zip"), "replace");

  expect((await restarted()).data.boards).toMatchObject([{ title: "Outing 1" }]);
  expect(disk.documents()).toEqual(expect.arrayContaining([...device.files.keys()]));
});

test("Delete all data leaves no old record, picture or cached export", async () => {
  await backupOf(album(2));
  disk.putInCache("Print/board.pdf", Uint8Array.of(1));
  disk.putInCache("ImagePicker/photo.jpg", Uint8Array.of(1));
  await deleteAllData();

  expect([...storage.entries.values()].join()).not.toMatch(/Album|Photo|Board/);
  expect([...disk.documents(), ...disk.cached()]).toEqual([]);
  expect((await restarted()).data).toMatchObject({ profiles: [{ name: "Profile 1" }], boards: [] });
});
