// Usage: node scripts/build-web.mjs [--out DIR]
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { needPictures, needWebBuild } from "./setup/steps.mjs";

const { out } = parseArgs({ options: { out: { type: "string" } } }).values;

if (out) {
  await needPictures();
  const { buildWeb } = await import("./web/build.mjs");
  await buildWeb(resolve(out));
} else {
  await needWebBuild();
}
