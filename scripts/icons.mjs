// Usage: node scripts/icons.mjs. Renders assets/icon.svg into the committed PNG icons.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { readJson, root } from "./setup/run.mjs";

const background = readJson(join(root, "app.json")).expo.backgroundColor;
const drawing = readFileSync(join(root, "assets/icon.svg"));

// `scale` keeps the drawing inside the circle that Android and browsers may crop to.
const icons = [
  { file: "assets/icon.png", size: 1024, scale: 1, opaque: true },
  { file: "assets/adaptive-icon.png", size: 1024, scale: 0.66 },
  { file: "assets/splash.png", size: 1024, scale: 0.75 },
  { file: "public/icon-192.png", size: 192, scale: 1, opaque: true },
  { file: "public/icon-512.png", size: 512, scale: 0.875, opaque: true },
];

for (const { file, size, scale, opaque } of icons) {
  const input = await sharp(drawing)
    .resize(Math.round(size * scale))
    .png()
    .toBuffer();
  const create = {
    width: size,
    height: size,
    channels: 4,
    background: opaque ? background : "#0000",
  };
  const icon = await sharp({ create }).composite([{ input }]).png().toBuffer();
  // The App Store refuses an icon with an alpha channel.
  await sharp(icon)
    .flatten(opaque ?? false)
    .png({ palette: true })
    .toFile(join(root, file));
}
