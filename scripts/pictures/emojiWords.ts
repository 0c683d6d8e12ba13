import { chars, icons } from "@iconify-json/noto";
import { readFileSync } from "node:fs";

import type { SearchLanguage } from "@/constants/pictures";

export type EmojiWords = { emoji: string; label: string; tags: string[] };
type Row = { hexcode: string; unicode: string; label: string; tags?: string[] };

const bare = (hexcode: string): string =>
  hexcode.toLowerCase().replaceAll("-fe0f", "").replace(/^0+/, "");

/** Unicode's name and keywords for each icon, by the icon's name in the sets. */
export function emojiWords(language: SearchLanguage): (art: string) => EmojiWords | undefined {
  const path = require.resolve(`emojibase-data/${language}/compact.json`);
  const rows = JSON.parse(readFileSync(path, "utf8")) as Row[];
  const artByCode = new Map(Object.entries(chars).map(([code, art]) => [bare(code), art]));
  const byArt = new Map(
    rows.map(({ hexcode, unicode, label, tags = [] }) => [
      artByCode.get(bare(hexcode)),
      { emoji: unicode, label, tags },
    ]),
  );
  return (art) => byArt.get(icons.aliases?.[art]?.parent ?? art);
}
