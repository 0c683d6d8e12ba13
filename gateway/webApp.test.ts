import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { gatewayWith } from "../test/gateway/harness";

const HASH = "0123456789abcdef".repeat(2);
const SCRIPT = "console.log(1);".repeat(200);
const folder = mkdtempSync(join(tmpdir(), "web-app-"));
const appDirectory = join(folder, "app");
const serve = () => gatewayWith({}, { appDirectory });

beforeAll(() => {
  mkdirSync(join(appDirectory, "_expo"), { recursive: true });
  writeFileSync(join(folder, "outside.txt"), "outside");
  writeFileSync(join(appDirectory, "index.html"), "<p>app");
  writeFileSync(join(appDirectory, "sw.js"), SCRIPT);
  writeFileSync(join(appDirectory, `_expo/[id]-${HASH}.js`), SCRIPT);
});
afterAll(() => rmSync(folder, { recursive: true }));

it.each(["/", "/index.html", "/settings", "/use/1?step=2"])(
  "serves the page at %s",
  async (path) => {
    const { bytes, headers } = await (await serve()).send(path);
    expect(String(bytes)).toBe("<p>app");
    expect(headers).toMatchObject({
      "cache-control": "no-cache",
      "content-security-policy": expect.stringContaining("default-src 'self'"),
      "x-content-type-options": "nosniff",
    });
  },
);

it("compresses files, and lets only hashed ones be kept", async () => {
  const gateway = await serve();
  const headers = { "Accept-Encoding": "gzip" };
  const script = await gateway.send(`/_expo/%5Bid%5D-${HASH}.js`, { headers });
  expect(String(gunzipSync(script.bytes))).toBe(SCRIPT);
  expect(script.headers["cache-control"]).toContain("immutable");
  expect((await gateway.send("/sw.js")).headers["cache-control"]).toBe("no-cache");
});

it.each([
  `/_expo/gone-${HASH}.js`,
  "/assets/gone",
  "/favicon.ico",
  "/v1/labels",
  "/stand-in/log",
  "/../outside.txt",
  "/..%2foutside.txt",
])("answers %s with a 404 that is not kept", async (path) => {
  const { status, headers } = await (await serve()).send(path);
  expect([status, headers["cache-control"]]).toEqual([404, "no-cache"]);
});

it("will not start on a folder that holds no build", async () => {
  await expect(gatewayWith({}, { appDirectory: folder })).rejects.toThrow("has no index.html");
});
