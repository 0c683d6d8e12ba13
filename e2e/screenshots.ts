// Writes a PNG of every screen, and an overview per size, to out/screenshots.
// Options: --size phone,tablet  --only home,editor (name prefixes)  --out DIR
import { chromium } from "@playwright/test";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import sharp from "sharp";

import { launchOptions } from "./support/browser";
import { startServer } from "./support/server";
import { atRest, doubleTextSize, tour } from "./support/tour";

const SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  small: { width: 320, height: 568 },
  "large-text": { width: 360, height: 740 },
  sideways: { width: 844, height: 390 },
};
const GAP = 16;
const OVERVIEW = { width: 2060, height: 1750 };

const { values } = parseArgs({
  options: {
    size: { type: "string", default: Object.keys(SIZES).join() },
    only: { type: "string", default: "" },
    out: { type: "string", default: "out/screenshots" },
  },
});

async function writeOverviews(files: string[], viewport: typeof SIZES.phone, stem: string) {
  const scale = viewport.height > 1000 ? 0.6 : 1;
  const [width, height] = [Math.round(viewport.width * scale), Math.round(viewport.height * scale)];
  const columns = Math.min(files.length, Math.floor(OVERVIEW.width / (width + GAP)));
  const perSheet = columns * Math.floor(OVERVIEW.height / (height + GAP));
  for (let first = 0; first < files.length; first += perSheet) {
    const tiles = await Promise.all(
      files.slice(first, first + perSheet).map(async (file, index) => ({
        input: await sharp(file).resize(width, height).toBuffer(),
        left: GAP + (index % columns) * (width + GAP),
        top: GAP + Math.floor(index / columns) * (height + GAP),
      })),
    );
    const size = {
      width: GAP + columns * (width + GAP),
      height: GAP + Math.ceil(tiles.length / columns) * (height + GAP),
    };
    await sharp({ create: { ...size, channels: 3, background: "#d9d9e1" } })
      .composite(tiles)
      .toFile(`${stem}-${first / perSheet + 1}.png`);
  }
}

async function main() {
  const server = await startServer();
  const browser = await chromium.launch(launchOptions);
  const stops = Object.entries(tour).filter(([name]) =>
    values.only.split(",").some((prefix) => name.startsWith(prefix)),
  );
  try {
    for (const [size, viewport] of Object.entries(SIZES)) {
      if (!values.size.split(",").includes(size)) continue;
      mkdirSync(join(values.out, size), { recursive: true });
      const files = [];
      for (const [name, reach] of stops) {
        const page = await browser.newPage({
          viewport,
          baseURL: server.url,
          locale: "en-GB",
          serviceWorkers: "block",
        });
        if (size === "large-text") await doubleTextSize(page);
        await reach(page);
        await atRest(page);
        const path = join(values.out, size, `${name}.png`);
        await page.screenshot({ path });
        await page.close();
        files.push(path);
      }
      await writeOverviews(files, viewport, join(values.out, size));
      console.log(`${files.length} screens in ${join(values.out, size)}`);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
