import { icons as flat } from "@iconify-json/fluent-emoji-flat";
import { icons as highContrast } from "@iconify-json/fluent-emoji-high-contrast";
import { icons as noto } from "@iconify-json/noto";

import { PICTURE_STYLES, type PictureStyle } from "@/constants/pictures";

import { cleanSvg, INK } from "./clean";
import { ENTRIES, isOwnArt } from "./entries";
import { dataModule, type Files } from "./output";

const SETS = { illustration: flat, pictogram: highContrast, realistic: noto };
const PICTURES_PER_SHARD = 16;
/** On each side, as a share of the icon's width. */
const MARGIN = 1 / 16;
/** Drawn by src/pictures/drawn for the Profile Editor, and not offered in the picker. */
const PORTRAITS = ["portrait", "portrait-full"];

const RING = `<circle cx="16" cy="16" r="14" fill="none" stroke="${INK}" stroke-width="2"/>`;

function setPicture(art: string, style: PictureStyle): string {
  // The pictogram set hatches its colours, and nobody can tell red from blue by that.
  const isOutlinedColour = style === "pictogram" && art.endsWith("-circle");
  const set = isOutlinedColour ? flat : SETS[style];
  const icon = set.icons[set.aliases?.[art]?.parent ?? art];
  if (!icon) throw new Error(`${set.prefix} has no picture named "${art}"`);
  const width = icon.width ?? set.width ?? 0;
  const height = icon.height ?? set.height ?? 0;
  const side = Math.max(width, height) * (1 + 2 * MARGIN);
  const body = icon.body + (isOutlinedColour ? RING : "");
  const viewBox = [(width - side) / 2, (height - side) / 2, side, side].join(" ");
  return cleanSvg(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`);
}

/** The shards, cut in browse order so that a screenful needs few, and the table that finds them. */
export function artworkFiles(): Files {
  const fromSets = ENTRIES.filter((entry) => !isOwnArt(entry));
  const shards = Array.from({ length: Math.ceil(fromSets.length / PICTURES_PER_SHARD) }, (_, n) =>
    fromSets.slice(n * PICTURES_PER_SHARD, (n + 1) * PICTURES_PER_SHARD),
  );

  const files: Files = new Map();
  for (const style of PICTURE_STYLES) {
    shards.forEach((shard, n) => {
      const artwork = Object.fromEntries(
        shard.map(({ key, art }) => [key, setPicture(art, style)]),
      );
      files.set(`art/${style}-${n}.ts`, dataModule("ARTWORK", "Record<string, string>", artwork));
    });
  }

  const ownKeys = [...ENTRIES.filter(isOwnArt).map(({ key }) => key), ...PORTRAITS];
  const shardOf = shards.flatMap((shard, n) => shard.map(({ key }) => [key, n]));
  const loaders = PICTURE_STYLES.map((style) => {
    const imports = shards.map((_, n) => `    () => import("./art/${style}-${n}"),\n`);
    return `  ${style}: [\n${imports.join("")}  ],\n`;
  });
  return files.set(
    "directory.ts",
    `export const OWN_KEYS = new Set<string>(${JSON.stringify(ownKeys)});\n` +
      `export const SHARD_OF = new Map<string, number>(${JSON.stringify(shardOf)});\n` +
      `export const LOADERS = {\n${loaders.join("")}};\n`,
  );
}
