import sharp from "sharp";

import { imageKind } from "./imageKind";

const square = () => sharp({ create: { width: 4, height: 4, channels: 3, background: "red" } });

test.each([
  ["png", "png"],
  ["jpeg", "jpg"],
  ["webp", "webp"],
  ["gif", null],
  ["tiff", null],
] as const)("a real %s file is %s", async (format, kind) => {
  expect(imageKind(await square().toFormat(format).toBuffer())).toBe(kind);
});

test.each(["", "<svg/>", "RIFF\0\0\0\0WAVE", "\x89PN"])("%j is no picture", (text) => {
  expect(imageKind(Buffer.from(text, "latin1"))).toBeNull();
});
