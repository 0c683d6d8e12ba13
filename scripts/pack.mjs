// npm's `prepare` hook: builds what the package ships, for `npm pack` and installs from git.
import { existsSync, realpathSync } from "node:fs";
import { basename, join } from "node:path";
import { npm, readJson, root, runStep } from "./setup/run.mjs";
import { needWebBuild } from "./setup/steps.mjs";

const manifest = readJson(join(root, "package.json"));
const isGlobal = process.env.npm_config_global === "true";
const isRoot = (path) => existsSync(path) && realpathSync(path) === realpathSync(root);

async function bundleGateway() {
  const { build } = await import("esbuild");
  await build({
    absWorkingDir: root,
    entryPoints: ["gateway/main.ts"],
    outfile: "dist/gateway.cjs",
    bundle: true,
    minify: true,
    platform: "node",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
}

/**
 * With `-g`, npm links its temporary git clone into the global folder, unpacks our files
 * through that link, then deletes the clone. A copy in the link's place keeps them.
 */
async function replaceLinkToTemporaryClone() {
  const modules = process.platform === "win32" ? "node_modules" : "lib/node_modules";
  const installed = join(process.env.npm_config_global_prefix, modules, manifest.name);
  // npm sets _PACOTE_NO_PREPARE_ during the nested install that makes the link.
  const linkIsDone = !process.env._PACOTE_NO_PREPARE_;
  if (linkIsDone && basename(root).startsWith("git-clone") && isRoot(installed)) {
    const asCopy = ["install", "--global", "--install-links", "--ignore-scripts", root];
    await runStep("Installing a copy", [...npm, ...asCopy], { _PACOTE_NO_PREPARE_: root });
  }
}

// npm also calls the hook after installing this checkout's own dependencies.
const isOwnInstall =
  !["pack", "publish"].includes(process.env.npm_command) &&
  !isGlobal &&
  isRoot(process.env.npm_config_local_prefix ?? root);

if (!isOwnInstall) {
  await needWebBuild();
  await bundleGateway();
  if (isGlobal) await replaceLinkToTemporaryClone();
}
