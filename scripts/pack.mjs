// npm's `prepare` hook: builds what the package ships, for `npm pack` and installs from git.
import { realpathSync } from "node:fs";
import { readJson, root } from "./setup/run.mjs";
import { needWebBuild } from "./setup/steps.mjs";

// npm also calls the hook after installing this checkout's own dependencies.
const installingDependencies =
  !["pack", "publish"].includes(process.env.npm_command) &&
  process.env.npm_config_global !== "true" &&
  realpathSync(process.env.npm_config_local_prefix ?? root) === realpathSync(root);

if (!installingDependencies) {
  await needWebBuild();
  const { build } = await import("esbuild");
  await build({
    absWorkingDir: root,
    entryPoints: ["gateway/main.ts"],
    outfile: "dist/gateway.cjs",
    bundle: true,
    minify: true,
    platform: "node",
    target: "node20",
    external: Object.keys(readJson(`${root}/package.json`).dependencies),
  });
}
