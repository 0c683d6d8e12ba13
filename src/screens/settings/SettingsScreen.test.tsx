import { fireEvent } from "@testing-library/react-native";

import { mergeData } from "@/lib/backup/combine";
import { readBackup } from "@/lib/backup/read";
import { filesOf } from "@/lib/boards/lookup";
import { newId } from "@/platform/ids";
import * as pictureFiles from "@/platform/pictureFiles";

import { photoAlbum, sample } from "../../../test/backupData";
import { sampleData } from "../../../test/boards";
import { launch, screen, stored, tap, type } from "../../../test/phone/app";
import { storage } from "../../../test/phone/device";
import { disk } from "../../../test/phone/disk";
import { chooseDocument, lastShared } from "../../../test/phone/documents";
import { install } from "../../../test/phone/install";

async function openSettings(data = sampleData([{ title: "Morning", steps: ["Shoes"] }])) {
  await launch(data);
  await tap("Settings");
}
const titles = () => stored().boards.map(({ title }) => title);

beforeEach(disk.reset);
afterEach(() => jest.spyOn(pictureFiles, "pictureFileSize").mockRestore());

test("a drag of the speech rate is saved on release, and the buttons stop at the limit", async () => {
  await openSettings();
  const slider = await screen.findByLabelText("Speech rate");
  fireEvent(slider, "valueChange", 1.3999999761581421);
  expect(screen.getByText("1.4×")).toBeTruthy();
  expect(stored().settings.speechRate).toBe(1);

  fireEvent(slider, "slidingComplete", 1.3999999761581421);
  expect(stored().settings.speechRate).toBe(1.4);
  await tap("Faster");
  await tap("Faster");
  expect(stored().settings.speechRate).toBe(1.5);
});

test("a setting that cannot be saved says so and stays as it was", async () => {
  await openSettings();
  await screen.findByRole("switch", { name: "Voice" });
  storage.writesLeft = 0;
  await tap("Voice", "switch");

  expect(screen.getByText(/^Couldn't save/)).toBeTruthy();
  expect(screen.getByRole("switch", { name: "Voice" })).toBeChecked();
});

test("Restore shows both sides' counts and changes nothing until Merge", async () => {
  await openSettings();
  chooseDocument(sample("ok-clean.zip"));
  await tap("Restore");

  expect(await screen.findByText("1 profile, 1 board, 2 photos")).toBeTruthy();
  expect(screen.getByText("1 profile, 1 board, 0 photos")).toBeTruthy();
  expect([titles(), disk.documents()]).toEqual([["Morning"], []]);

  await tap("Merge");
  await screen.findByText(/^The backup is added/);
  expect(titles()).toEqual(["Morning", "Outing 1"]);
});

test("Delete all data waits for the word, however it is typed", async () => {
  await openSettings();
  await tap("Delete all data");
  const confirm = () => screen.getAllByRole("button", { name: "Delete all data" }).at(-1)!;
  await type("Type DELETE to confirm", "delet");
  expect(confirm()).toBeDisabled();

  await type("Type DELETE to confirm", "Delete ");
  fireEvent.press(confirm());
  await screen.findByText("All data was deleted.");
  expect(titles()).toEqual([]);
});

test("data too large for one file is offered as a file for each profile", async () => {
  const data = mergeData(photoAlbum(2, "Sam"), photoAlbum(1, "Noor"), newId);
  const paths = [...filesOf(data.pictures)];
  install({ data, files: new Map(paths.map((path) => [path, Uint8Array.of(255, 216, 255)])) });
  jest.spyOn(pictureFiles, "pictureFileSize").mockResolvedValue(100_000_000);
  await openSettings(data);

  await tap("Back up");
  expect(await screen.findByText("Too large for one file")).toBeTruthy();
  await tap("Noor");
  await screen.findByText(/^Keep the backup file/);

  const backup = await readBackup(lastShared().bytes, { language: "en" });
  expect(lastShared().name).toMatch(/-2-Noor\.zip$/);
  expect(backup.data).toMatchObject({
    profiles: [{ name: "Noor" }],
    steps: [{ label: "Photo 1" }],
  });
});
