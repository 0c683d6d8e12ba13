import { text } from "node:stream/consumers";

import { loadFinder } from "@/pictures/search";

async function main(): Promise<void> {
  const [finder, input] = await Promise.all([loadFinder("en"), text(process.stdin)]);
  const lines = input.split(/\r\n|\r|\n/);
  if (lines.at(-1) === "") lines.pop();
  const rows = lines.map((line) => {
    const concept = finder.match(line);
    // A tab inside a label would shift the columns.
    return `${line.replaceAll("\t", " ")}\t${concept?.key ?? ""}\t${concept?.name ?? ""}\n`;
  });
  process.stdout.write(rows.join(""));
}

void main();
