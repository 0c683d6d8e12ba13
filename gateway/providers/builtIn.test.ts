import sharp from "sharp";

import { PICTURE_STYLES } from "@/constants/pictures";

import { gatewayWith } from "../../test/gateway/harness";

it("splits a sentence into steps", async () => {
  expect((await (await gatewayWith()).labels()).json).toEqual({ labels: ["Homework", "TV"] });
});

it("refuses what it cannot understand or match, and never guesses", async () => {
  const gateway = await gatewayWith();
  const replies = [
    await gateway.labels({ sentence: "?!?!" }),
    ...(await Promise.all(["xqzvw", "pain", "Bad"].map((label) => gateway.picture({ label })))),
  ];
  expect(replies.map(({ status }) => status)).toEqual([422, 422, 422, 422]);
});

it("draws each style and likeness differently, on the picture card", async () => {
  const gateway = await gatewayWith();
  const drawings = new Set();
  for (const style of PICTURE_STYLES) {
    for (const likeness of [undefined, { skinTone: "dark" }]) {
      const { bytes } = await gateway.picture({ style, likeness });
      const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
      expect([info.width, info.height, data.toString("hex", 0, 3)]).toEqual([512, 512, "faf8f0"]);
      drawings.add(bytes.toString("base64"));
    }
  }
  expect(drawings.size).toBe(6);
});
