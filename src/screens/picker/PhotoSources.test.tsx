import { launchCameraAsync } from "expo-image-picker";
import { Linking } from "react-native";

import { showBoard } from "@/lib/boards/lookup";
import { readPictureFile } from "@/platform/pictureFiles";

import { sampleData } from "../../../test/boards";
import { launch, screen, stored, tap, type } from "../../../test/phone/app";
import { disk } from "../../../test/phone/disk";
import { picker } from "../../../test/phone/photos";
import { describePhoto, sidewaysPhoto, UPRIGHT_SQUARE } from "../../../test/photo";

const photo = async () => ({ bytes: await sidewaysPhoto(), mimeType: "image/jpeg" });

async function openPicker() {
  await launch(sampleData([{ title: "Outing", steps: ["Grandad", "Go there"] }]));
  await tap("More for Outing");
  await tap("Edit");
  await tap(/^Step 1 picture/);
}

async function savedPictures() {
  await tap("Save");
  await screen.findByRole("button", { name: "New board" });
  return showBoard(stored(), stored().boards[0]!.id)!.steps.map(({ picture }) => picture);
}

beforeEach(() => {
  disk.reset();
  picker.reset();
  jest.clearAllMocks();
});

test("acceptance 8: a denied camera is explained with a Settings link, and the other sources work", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  picker.cameraAllowed = false;
  await openPicker();

  await tap("Camera");
  expect(await screen.findByText(/^Camera access is off\. The app needs it/)).toBeTruthy();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await tap("Open Settings", "link");
  expect(openSettings).toHaveBeenCalledTimes(1);

  picker.next = await photo();
  await tap("Photo library");
  await tap(/^Step 2 picture/);
  await tap("Camera");
  await screen.findByRole("link", { name: "Open Settings" });
  await type("Search pictures", "bus");
  await tap(/^bus$/i);

  const [first, second] = await savedPictures();
  expect(await describePhoto(await readPictureFile(first!.localPath))).toEqual(UPRIGHT_SQUARE);
  expect([first!.kind, second!.builtinKey]).toEqual(["photo", "bus"]);
});

test("an unreadable image gets a message, and the camera still works", async () => {
  await openPicker();
  picker.next = { bytes: Buffer.from("not a photo"), mimeType: "image/jpeg" };
  await tap("Photo library");
  expect(await screen.findByText(/^This image couldn't be read/)).toBeTruthy();
  expect(screen.queryByRole("link")).toBeNull();

  picker.next = await photo();
  await tap("Camera");
  const [first] = await savedPictures();
  expect(disk.documents()).toEqual([first!.localPath]);
});
