import { disk } from "../../test/phone/disk";
import {
  deletePictureFile,
  listPictureFiles,
  pictureFileSize,
  pictureUri,
  readPictureFile,
  writePictureFile,
} from "./pictureFiles";

const bytes = Uint8Array.of(1, 2, 3, 4);

beforeEach(disk.reset);

test("each write makes a new file with a relative path", async () => {
  expect(await listPictureFiles()).toEqual([]);
  const paths = [await writePictureFile(bytes, "jpg"), await writePictureFile(bytes, "jpg")];

  expect(paths[0]).toMatch(/^pictures\/[\da-f-]{36}\.jpg$/);
  expect(await listPictureFiles()).toEqual(paths);
  expect(await pictureFileSize(paths[1]!)).toBe(4);
});

test("a failed write leaves nothing behind", async () => {
  disk.failWrite(1);
  await expect(writePictureFile(bytes, "png")).rejects.toThrow("No space");
  expect(disk.documents()).toEqual([]);
});

test("photos still load after the document folder moves", async () => {
  const path = await writePictureFile(bytes, "jpg");
  const oldUri = await pictureUri(path);
  disk.moveDocuments();

  expect(disk.read(oldUri!)).toBeNull();
  expect(disk.read((await pictureUri(path))!)).toEqual(bytes);
  expect(await readPictureFile(path)).toEqual(bytes);
});

test("a deleted file has no address or size, and deleting it again is fine", async () => {
  const path = await writePictureFile(bytes, "jpg");
  await deletePictureFile(path);
  await deletePictureFile(path);

  expect(await pictureUri(path)).toBeNull();
  expect(await pictureFileSize(path)).toBeNull();
});
