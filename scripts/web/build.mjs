import { build } from "esbuild";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { getManifest } from "workbox-build";
import { quietExpo, root, runStep, tool } from "../setup/run.mjs";

/** Writes sw.js, which lists every other file in the folder. */
export async function writeServiceWorker(folder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ["**/*"],
    // Workbox's default would skip fonts, which Expo exports under assets/node_modules.
    globIgnores: ["sw.js"],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));

  await build({
    entryPoints: [join(root, "scripts/web/service-worker.js")],
    outfile: join(folder, "sw.js"),
    bundle: true,
    minify: true,
    define: { "self.__WB_MANIFEST": JSON.stringify(manifestEntries) },
  });
}

export async function buildWeb(out) {
  if (existsSync(out) && readdirSync(out).length > 0 && !existsSync(join(out, "_expo"))) {
    throw new Error(`${out} holds something other than a web build. Choose another folder.`);
  }

  // Built aside, so that a failure leaves the last good build in place.
  mkdirSync(join(root, "dist"), { recursive: true });
  const staging = mkdtempSync(join(root, "dist/staging-"));
  const clearStaging = () => rmSync(staging, { recursive: true, force: true });
  process.once("exit", clearStaging);

  await runStep(
    "Building the web app",
    [...tool("expo"), "export", "--platform", "web", "--max-workers", "2", "--output-dir", staging],
    { ...quietExpo, NODE_ENV: "production" },
  );
  rmSync(join(staging, "metadata.json"));
  await writeServiceWorker(staging);

  for (const hashed of ["_expo", "assets"]) {
    rmSync(join(out, hashed), { recursive: true, force: true });
  }
  cpSync(staging, out, { recursive: true });
  clearStaging();
}
