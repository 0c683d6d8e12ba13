// Usage: node scripts/build-web.mjs [--out DIR]
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { quietExpo, root, runStep, tool, typeScript } from "./setup/run.mjs";

const { values } = parseArgs({ options: { out: { type: "string" } } });
const out = resolve(values.out ?? join(root, "dist/web"));

if (!existsSync(join(root, "src/pictures/generated")))
  await runStep("Building the pictures", typeScript("scripts/pictures/build.ts"));
mkdirSync(join(root, "dist"), { recursive: true });
const staging = mkdtempSync(join(root, "dist/staging-"));
try {
  await runStep(
    "Building the web app",
    [...tool("expo"), "export", "--platform", "web", "--max-workers", "2", "--output-dir", staging],
    { ...quietExpo, NODE_ENV: "production" },
  );
  rmSync(join(out, "_expo"), { recursive: true, force: true });
  cpSync(staging, out, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
