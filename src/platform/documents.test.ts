import { randomBytes } from "node:crypto";

import { disk } from "../../test/phone/disk";
import { chooseDocument } from "../../test/phone/documents";
import { pickDocument } from "./documents";

beforeEach(disk.reset);

test("a file of several chunks is read whole, and its cached copy goes", async () => {
  const bytes = randomBytes(9_000_001);
  chooseDocument(bytes);

  expect(bytes.equals((await pickDocument(bytes.length)) as Uint8Array)).toBe(true);
  expect(disk.cached()).toEqual([]);
});

test("a file past the limit is refused, and its cached copy goes", async () => {
  chooseDocument(new Uint8Array(11));
  expect(await pickDocument(10)).toBe("tooLarge");
  expect(disk.cached()).toEqual([]);
});

test("cancelling gives nothing", async () => {
  expect(await pickDocument(10)).toBeNull();
});
