import { randomInt } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { PICTURE_STYLES, type PictureStyle } from "@/constants/pictures";
import { drawOwnPicture } from "@/pictures/drawn";
import { GROUPS } from "@/pictures/drawn/library";

import { writeSheet, type Tile } from "./sheet-image";
import { readLikeness, SAMPLE_LIKENESSES } from "./sheet-likeness";

type Draw = (key: string, style: PictureStyle) => Promise<string | null> | string | null;

const SHEET_WIDTH = 1800;

const { values: options } = parseArgs({
  options: {
    keys: { type: "string" },
    group: { type: "string" },
    size: { type: "string", default: "256" },
    likeness: { type: "string" },
    likenesses: { type: "boolean" },
    unnamed: { type: "boolean" },
    out: { type: "string", default: "out/sheets" },
  },
});
const size = Number(options.size);
const likeness = options.likeness ? readLikeness(options.likeness) : null;
const columns = Math.max(1, Math.floor(SHEET_WIDTH / (size * 1.08 + 8)));
const file = (name: string): string => join(options.out, name);

function chunks<T>(items: T[], length: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );
}

async function writePages(name: string, tiles: Tile[], across: number): Promise<void> {
  const rows = 3 * Math.max(1, Math.floor(columns / 3));
  for (const [index, page] of chunks(tiles, across * rows).entries()) {
    await writeSheet(file(`${name}-${index + 1}.png`), page, size, across);
  }
}

/** Each picture in its three styles, side by side. */
async function writeNamed(name: string, keys: string[], draw: Draw): Promise<void> {
  const tiles = keys.flatMap((key) =>
    PICTURE_STYLES.map(async (style) => ({
      svg: await draw(key, style),
      label: style === "illustration" ? key : "",
    })),
  );
  await writePages(name, await Promise.all(tiles), Math.max(3, columns - (columns % 3)));
}

/** Shuffled afresh for each style, so that one sheet does not give away another. */
async function writeUnnamed(name: string, keys: string[], draw: Draw): Promise<void> {
  for (const style of PICTURE_STYLES) {
    const left = [...keys];
    const order = keys.flatMap(() => left.splice(randomInt(left.length), 1));
    const tiles = order.map(async (key, index) => ({
      svg: await draw(key, style),
      label: `${index + 1}`,
    }));
    await writePages(`${name}-${style}`, await Promise.all(tiles), columns);
    writeFileSync(
      file(`${name}-${style}-answers.txt`),
      order.map((key, index) => `${index + 1}\t${key}\n`).join(""),
    );
  }
}

async function writeLikenesses(keys: string[]): Promise<void> {
  for (const key of keys) {
    const tiles = SAMPLE_LIKENESSES.flatMap((words) =>
      PICTURE_STYLES.map((style) => ({
        svg: drawOwnPicture(key, style, readLikeness(words)),
        label: style === "illustration" ? words : "",
      })),
    );
    await writePages(`likeness-${key}`, tiles, Math.max(3, columns - (columns % 3)));
  }
}

function chosenKeys(): string[] | undefined {
  if (!options.group) return options.keys?.split(",");
  const groups = new Map(Object.entries(GROUPS));
  return options.group.split(",").flatMap((name) => {
    const group = groups.get(name);
    if (!group) throw new Error(`Unknown group "${name}". Use ${[...groups.keys()].join(", ")}.`);
    return Object.keys(group);
  });
}

async function main(): Promise<void> {
  if (!Number.isInteger(size) || size < 16)
    throw new Error("--size takes pixels, such as 64, 256 or 512.");
  mkdirSync(options.out, { recursive: true });
  const write = options.unnamed ? writeUnnamed : writeNamed;
  const keys = chosenKeys();
  if (keys) {
    const unknown = keys.filter((key) => !drawOwnPicture(key, "pictogram", null));
    if (unknown.length > 0) throw new Error(`We draw no picture called ${unknown.join(", ")}.`);
    if (options.likenesses) return writeLikenesses(keys);
    return write(options.group?.replaceAll(",", "-") ?? "keys", keys, (key, style) =>
      drawOwnPicture(key, style, likeness),
    );
  }

  // Loaded late, so that working on a drawing needs neither the catalogue nor its generated art.
  const { CONCEPTS } = await import("@/pictures/catalogue");
  const { loadPicture } = await import("@/pictures/draw");
  for (const category of new Set(CONCEPTS.map((concept) => concept.category))) {
    const members = CONCEPTS.filter((concept) => concept.category === category).map(
      ({ key }) => key,
    );
    await write(category, members, (key, style) => loadPicture({ key, style, likeness }));
  }
  await writeLikenesses(["portrait", "portrait-full", "brush-teeth"]);
}

main().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
