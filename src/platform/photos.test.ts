import { launchCameraAsync } from "expo-image-picker";

import { disk } from "../../test/phone/disk";
import { picker } from "../../test/phone/photos";
import { describePhoto, sidewaysPhoto, transparentDrawing, UPRIGHT_SQUARE } from "../../test/photo";
import { pickPhoto, type PhotoResult, recoverPendingPhoto } from "./photos";
import { readPictureFile } from "./pictureFiles";

const photo = async () => ({ bytes: await sidewaysPhoto(), mimeType: "image/jpeg" });
const stored = async (result: PhotoResult) =>
  describePhoto(await readPictureFile((result as { localPath: string }).localPath));

beforeEach(() => {
  disk.reset();
  picker.reset();
  jest.clearAllMocks();
});

test.each(["camera", "library"] as const)(
  "a %s photo is stored upright, square and with no location, and leaves no copy",
  async (source) => {
    picker.next = await photo();
    expect((await describePhoto(picker.next.bytes)).hasMetadata).toBe(true);

    expect(await stored(await pickPhoto(source))).toEqual(UPRIGHT_SQUARE);
    expect(disk.cached()).toEqual([]);
  },
);

test("a small transparent drawing is neither enlarged nor blackened", async () => {
  picker.next = { bytes: await transparentDrawing(), mimeType: "image/png" };
  const result = await stored(await pickPhoto("library"));
  expect(result).toMatchObject({ width: 200, height: 200, top: "transparent" });
});

test("the caller is told before the camera opens with a square crop", async () => {
  const before = jest.fn(() => expect(launchCameraAsync).not.toHaveBeenCalled());
  expect(await pickPhoto("camera", { onBeforeCamera: before })).toBeNull();

  expect(before).toHaveReturnedTimes(1);
  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

test("a denied camera never opens", async () => {
  picker.cameraAllowed = false;
  expect(await pickPhoto("camera")).toEqual({ problem: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ["library", "ERR_USER_REJECTED_PERMISSIONS", "denied"],
  ["library", "ERR_FAILED_TO_READ_IMAGE", "unreadable"],
  ["camera", "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "noCamera"],
] as const)("the %s failing with %s is reported as %s", async (source, code, problem) => {
  picker.next = Object.assign(new Error(code), { code });
  expect(await pickPhoto(source)).toEqual({ problem });
});

test("a file that is no image is refused and leaves nothing", async () => {
  picker.next = { bytes: Buffer.from("not a photo"), mimeType: "image/jpeg" };
  expect(await pickPhoto("library")).toEqual({ problem: "unreadable" });
  expect([...disk.cached(), ...disk.documents()]).toEqual([]);
});

test("a full disk is reported and leaves nothing", async () => {
  picker.next = await photo();
  disk.failWrite(1);
  expect(await pickPhoto("library")).toEqual({ problem: "notSaved" });
  expect([...disk.cached(), ...disk.documents()]).toEqual([]);
});

test("a photo taken while Android had ended the app is recovered, once", async () => {
  picker.pending = await photo();
  expect(await stored({ localPath: (await recoverPendingPhoto())! })).toEqual(UPRIGHT_SQUARE);
  expect(await recoverPendingPhoto()).toBeNull();
});
