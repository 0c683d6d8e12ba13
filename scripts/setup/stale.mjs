import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const isTest = (path) => /\.test\.\w+$/.test(path);

function listFiles(folder, path) {
  const entry = statSync(join(folder, path), { throwIfNoEntry: false });
  if (!entry || isTest(path)) return [];
  if (!entry.isDirectory()) return [path];
  return readdirSync(join(folder, path))
    .sort()
    .flatMap((name) => listFiles(folder, `${path}/${name}`));
}

function hashFiles(folder, files) {
  const hash = createHash("sha256");
  for (const file of files) hash.update(`\0${file}\0`).update(readFileSync(join(folder, file)));
  return hash.digest("hex");
}

/** Calls `build` unless its inputs, settings and output are all as its last success left them. */
export async function buildIfStale(folder, { name, inputs, settings = [], output, build }) {
  const sources = inputs
    .flatMap((path) => listFiles(folder, path))
    .filter((file) => !file.startsWith(`${output}/`));
  // Hashed before the build, so that an edit made during it counts as a change.
  const source = [hashFiles(folder, sources), ...settings];
  const describe = () => JSON.stringify([...source, hashFiles(folder, listFiles(folder, output))]);

  const stamps = join(folder, "dist/stamps");
  const stamp = join(stamps, `${name}.json`);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === describe()) return;

  await build();
  mkdirSync(stamps, { recursive: true });
  writeFileSync(stamp, describe());
}
