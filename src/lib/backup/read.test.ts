import * as fc from "fast-check";
import JSZip from "jszip";

import { UNSET_LIKENESS } from "@/constants/likeness";

import { sample, sampleNames } from "../../../test/backupData";
import { InvalidBackup } from "./InvalidBackup";
import { BACKUP_LIMITS } from "./limits";
import { readBackup } from "./read";

const PHOTO = "pictures/abf1ee6b-8b6e-4a0c-b8a6-9b58c8d50e49.png";
const STRANGER = "11111111-1111-4111-8111-111111111111";

const read = (bytes: Uint8Array) => readBackup(bytes, { language: "fr" });
const verdict = (bytes: Uint8Array) =>
  read(bytes).then(
    () => "accepted",
    (error) =>
      error instanceof InvalidBackup ? `${error.problem} ${error.subject}`.trim() : error,
  );

/** The clean sample, zipped again after a change to its manifest or entries. */
async function altered(
  change: (manifest: any, entries: Map<string, Uint8Array | string>) => unknown,
  rename = (name: string) => name,
) {
  const entries = new Map<string, Uint8Array | string>([["manifest.json", "unchanged"]]);
  const source = await JSZip.loadAsync(sample("ok-clean.zip"));
  for (const file of source.file(/\.png$/)) entries.set(file.name, await file.async("uint8array"));
  const manifest = JSON.parse(await source.file("manifest.json")!.async("string"));
  change(manifest, entries);
  if (entries.get("manifest.json") === "unchanged") {
    entries.set("manifest.json", JSON.stringify(manifest));
  }
  const zip = new JSZip();
  for (const [name, bytes] of entries) zip.file(rename(name), bytes, { createFolders: false });
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

/** Overwrites a field of the photo's record in the zip's directory. */
function declare(zip: Buffer, field: "checksum" | "size", value: number) {
  zip.writeUInt32LE(value, zip.lastIndexOf(PHOTO) - 46 + { checksum: 16, size: 24 }[field]);
  return zip;
}

test.each(sampleNames("ok-"))("%s is read, with a language and style filled in", async (name) => {
  const { data, readPicture } = await read(sample(name));

  expect(data.boards).toMatchObject([{ title: "Outing 1", language: "fr", style: "illustration" }]);
  expect(data.steps.map(({ label }) => label)).toEqual(["Shoes", "Park"]);
  expect(await readPicture(PHOTO)).toMatchObject({ kind: "png", bytes: { length: 177 } });
});

test.each([
  ["bad-cut-short.zip", "notZip"],
  ["bad-newer-version.zip", "newerVersion"],
  ["bad-picture-missing.zip", `pictureMissing ${PHOTO}`],
])("%s is refused as %s", async (name, expected) => {
  expect(await verdict(sample(name))).toBe(expected);
});

test.each([
  ["Windows backslashes", (name: string) => `My backup/${name}`.replaceAll("/", "\\")],
  ["a leading dot", (name: string) => `./${name}`],
  ["two folders", (name: string) => `Downloads/Sauvegarde d’été/${name}`],
])("entry names with %s are read", async (_, rename) => {
  expect(await verdict(await altered(() => {}, rename))).toBe("accepted");
});

test("a picture whose accents a Mac decomposed is found", async () => {
  const zip = await altered((manifest, entries) => {
    manifest.pictures[0].localPath = "pictures/é.png";
    entries.set("pictures/e\u0301.png", entries.get(PHOTO)!);
  });
  expect(await verdict(zip)).toBe("accepted");
});

test("a likeness with missing keys has them not set, and unknown fields are dropped", async () => {
  const { data } = await read(
    await altered(({ profiles }) => (profiles[0].likeness = { glasses: true, hat: "red" })),
  );
  expect(data.profiles[0]!.likeness).toEqual({ ...UNSET_LIKENESS, glasses: true });
});

test.each<[string, Parameters<typeof altered>[0]]>([
  ["noManifest", (_, entries) => entries.delete("manifest.json")],
  ["notJson", (_, entries) => entries.set("manifest.json", "")],
  ["notJson", (_, entries) => entries.set("manifest.json", Buffer.from('"café"', "latin1"))],
  ["badField version", (_, entries) => entries.set("manifest.json", "[]")],
  ["badField version", (manifest) => (manifest.version = "1")],
  ["badField profiles", (manifest) => (manifest.profiles = [])],
  ["badField steps[1].label", ({ steps }) => (steps[1].label = "x".repeat(41))],
  ["badField settings.speechRate", ({ settings }) => (settings.speechRate = 9)],
  ["badField pictures[0].builtinKey", ({ pictures }) => (pictures[0].kind = "builtin")],
  ["badField pictures[0].localPath", ({ pictures }) => (pictures[0].localPath = "")],
  ["repeated steps[1].id", ({ steps }) => (steps[1].id = steps[0].id)],
  ["repeated steps[1].position", ({ steps }) => (steps[1].position = 0)],
  ["brokenReference steps[0].pictureId", ({ steps }) => (steps[0].pictureId = STRANGER)],
  ["brokenReference steps[0].boardId", ({ steps }) => (steps[0].boardId = STRANGER)],
  ["brokenReference boards[0].profileId", ({ boards }) => (boards[0].profileId = STRANGER)],
  ["brokenReference settings.currentProfileId", ({ profiles }) => (profiles[0].id = STRANGER)],
  ["stepCount Outing 1", (manifest) => (manifest.steps = [])],
  [`notPicture ${PHOTO}`, (_, entries) => entries.set(PHOTO, "<svg/>")],
  [`notPicture ${PHOTO}`, (_, entries) => entries.set(PHOTO, "")],
  ["pictureMissing ../mmkv/a", ({ pictures }) => (pictures[0].localPath = "../mmkv/a")],
  ["unsafeName x/../manifest.json", (_, entries) => entries.set("x/../manifest.json", "{}")],
])("a backup is refused as %s", async (expected, change) => {
  expect(await verdict(await altered(change))).toBe(expected);
});

test("a zip of two backups is refused, since either could be meant", async () => {
  const zip = await altered(
    (_, entries) => entries.set("b/manifest.json", "{}"),
    (name) => `a/${name}`,
  );
  expect(await verdict(zip)).toBe("severalManifests");
});

test.each([
  ["checksum", 1, `damaged ${PHOTO}`],
  ["size", 178, `damaged ${PHOTO}`],
  ["size", BACKUP_LIMITS.bytes, "tooLarge"],
  ["size", 3_000_000_000, "tooLarge"],
] as const)("a declared %s of %d is refused as %s", async (field, value, expected) => {
  expect(await verdict(declare(await altered(() => {}), field, value))).toBe(expected);
});

test("an entry that inflates past its declared size is refused", async () => {
  const zip = await altered((_, entries) => entries.set(PHOTO, new Uint8Array(20_000_000)));
  expect(await verdict(declare(zip, "size", 177))).toBe(`damaged ${PHOTO}`);
});

test.each([
  [BACKUP_LIMITS.entries, "accepted"],
  [BACKUP_LIMITS.entries + 1, "tooManyEntries"],
])("%d entries: %s", async (count, expected) => {
  const zip = await altered((_, entries) => {
    while (entries.size < count) entries.set(`extra-${entries.size}`, "");
  });
  expect(await verdict(zip)).toBe(expected);
});

test("a file with any byte changed is refused, or gives the same data", async () => {
  const clean = sample("ok-clean.zip");
  const expected = (await read(clean)).data;
  const flips = [fc.nat(clean.length - 1), fc.integer({ min: 1, max: 255 })] as const;
  await fc.assert(
    fc.asyncProperty(...flips, async (at, mask) => {
      await read(clean.map((byte, index) => (index === at ? byte ^ mask : byte))).then(
        ({ data }) => expect(data).toEqual(expected),
        (error) => expect(error).toBeInstanceOf(InvalidBackup),
      );
    }),
    { seed: 5, numRuns: 1000 },
  );
});
