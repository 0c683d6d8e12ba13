import { existsSync } from "node:fs";
import { join } from "node:path";
import { npm, readJson, root, runStep } from "./run.mjs";

/** True when every package that the lock file requires is there, at its version. */
export function isInstalled(folder) {
  // npm writes this file last, so an install that was cut short has none.
  if (!existsSync(join(folder, "node_modules/.package-lock.json"))) return false;

  const { packages } = readJson(join(folder, "package-lock.json"));
  return Object.entries(packages).every(([path, { version, optional }]) => {
    if (path === "") return true;
    const manifest = join(folder, path, "package.json");
    return existsSync(manifest) ? readJson(manifest).version === version : optional === true;
  });
}

export async function installPackages() {
  if (isInstalled(root)) return;

  // `npm ci` starts by deleting node_modules, which a running server may be using.
  const action = existsSync(join(root, "node_modules")) ? ["install", "--no-save"] : ["ci"];
  await runStep("Installing packages", [
    ...npm,
    ...action,
    // These undo what NODE_ENV=production and an outer `npm -s`, `-g` or `--dry-run` pass down.
    "--include=dev",
    "--include=optional",
    "--loglevel=error",
    "--global=false",
    "--dry-run=false",
    // No package needs its install script, and our own `prepare` would start this set-up again.
    "--ignore-scripts",
  ]);
}
