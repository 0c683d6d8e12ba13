import sharp from "sharp";

import { gatewayBefore, mockService } from "../../test/gateway/harness";
import { generation, json, silent } from "../../test/gateway/mockService";

const red = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "red" } });
let png: Buffer;
beforeAll(async () => (png = await red(64, 64).png().toBuffer()));

it.each(["png", "jpeg", "webp"] as const)("makes a wide %s a small bare square", async (format) => {
  const tagged = red(900, 600).withExif({ IFD0: { ImageDescription: "the prompt" } });
  const { gateway } = await gatewayBefore(generation(await tagged.toFormat(format).toBuffer()));
  const { bytes, headers } = await gateway.picture();
  const { width, height, exif, icc, xmp } = await sharp(bytes).metadata();
  expect({ width, height, exif, icc, xmp }).toEqual({ width: 512, height: 512 });
  expect(headers["content-type"]).toBe("image/jpeg");
  expect(bytes.includes("the prompt")).toBe(false);
});

it.each([
  [{}, { size: "1024x1024" }],
  [{ GATEWAY_IMAGE_SIZE: "none" }, {}],
  [
    { GATEWAY_IMAGE_SIZE: "512x512", GATEWAY_IMAGE_RESPONSE_FORMAT: "b64_json" },
    { size: "512x512", response_format: "b64_json" },
  ],
])("with %j sends %j", async (settings, fields) => {
  const { gateway, service } = await gatewayBefore(generation(png), settings);
  await gateway.picture();
  const prompt = expect.any(String);
  expect(service.calls[0].body).toEqual({ model: "image-model", n: 1, prompt, ...fields });
});

it("asks for a child only when the label matches a listed scene", async () => {
  const { gateway, service } = await gatewayBefore(generation(png));
  for (const label of ["Brush teeth", "Bath", "お風呂"]) {
    await gateway.picture({ label, likeness: { skinTone: "dark" } });
  }
  const [teeth, ...others] = service.calls.map(({ body }) => body.prompt);
  expect(teeth).toContain("child with dark brown skin, brushing their teeth");
  expect(others).toHaveLength(2);
  for (const prompt of others) expect(prompt).not.toMatch(/child|skin/);
});

it("pays for nothing when a label has no words fit to send", async () => {
  const { gateway, service } = await gatewayBefore(silent);
  expect((await gateway.picture({ label: "<xq:1>" })).status).toBe(422);
  expect(service.calls).toEqual([]);
});

it.each([
  ["an address on its own origin", (host) => `http://${host}/made/1.png`],
  ["a relative address", () => "/made/1.png"],
  ["a data address", () => `data:image/png;base64,${png.toString("base64")}`],
])("takes a picture given as %s", async (_name, address) => {
  const { gateway } = await gatewayBefore((reply, call) =>
    call.path === "/made/1.png"
      ? reply.end(png)
      : json({ data: [{ url: address(call.headers.host) }] })(reply, call),
  );
  expect((await gateway.picture()).status).toBe(200);
});

it("never pays twice for a picture whose download is turned away", async () => {
  const { gateway, service } = await gatewayBefore((reply, call) =>
    (call.body ? json({ data: [{ url: "/made/1.png" }] }) : json({}, 503))(reply, call),
  );
  const replies = await Promise.all([gateway.picture(), gateway.picture()]);
  expect(replies.map(({ status }) => status)).toEqual([502, 502]);
  expect(service.calls.filter(({ body }) => body)).toHaveLength(2);
});

it.each(["directly", "by a redirect"])("fetches nothing from another origin %s", async (how) => {
  const other = await mockService((reply) => reply.end(png));
  const pointer = json({ data: [{ url: how === "directly" ? other.url : "/hop" }] });
  const redirect = json({}, 302, { Location: other.url });
  const { gateway } = await gatewayBefore((reply, call) =>
    (call.path === "/hop" ? redirect : pointer)(reply, call),
  );
  expect((await gateway.picture()).status).toBe(502);
  expect(other.calls).toEqual([]);
});

it.each([
  ["an SVG", async () => Buffer.from('<svg width="9" height="9"/>')],
  ["half a PNG", async () => png.subarray(0, png.length / 2)],
  ["too many pixels", () => red(4097, 4096).png().toBuffer()],
])("answers %s with 502", async (_name, image) => {
  const { gateway } = await gatewayBefore(generation(await image()));
  expect((await gateway.picture()).status).toBe(502);
});

it("gets a whole draft from a service that draws one picture at a time", async () => {
  let drawing = false;
  const { gateway } = await gatewayBefore((reply, call) => {
    if (drawing) return json({}, 503)(reply, call);
    drawing = true;
    setTimeout(() => {
      drawing = false;
      generation(png)(reply, call);
    }, 50);
  });
  const replies = await Promise.all(Array.from({ length: 6 }, () => gateway.picture()));
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
});
