import { readFileSync } from "node:fs";

import type { Finder } from "@/pictures/search";

export type Score = { total: number; right: number; wrong: string[]; missed: string[] };

/**
 * Scores a file laid out as test/samples/labels.tsv. A label is right when its picture's name holds
 * one of the last cell's wordings as whole words, or when one of them is "-" and it gets no picture.
 */
export function scoreLabels(path: string, finder: Finder): Score {
  const rows = readFileSync(path, "utf8").trim().split("\n").slice(1);
  const score: Score = { total: rows.length, right: 0, wrong: [], missed: [] };
  for (const cells of rows.map((row) => row.split("\t"))) {
    const [label = "", accepted = ""] = [cells[0], cells.at(-1)];
    const name = finder.match(label)?.name;
    const wordings = accepted.split("|");
    const names = wordings.filter((wording) => wording !== "-");
    const isRight = name
      ? names.some((wording) => new RegExp(`\\b${wording}\\b`, "i").test(name))
      : wordings.includes("-");
    if (isRight) score.right++;
    else if (name) score.wrong.push(`${label} → ${name}`);
    else score.missed.push(label);
  }
  return score;
}
