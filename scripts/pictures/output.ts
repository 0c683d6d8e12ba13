import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";

/** File contents by path. */
export type Files = Map<string, string>;

/** An exported constant as JSON text, which engines and tsc read faster than a literal. */
export function dataModule(name: string, type: string, value: unknown, imports = ""): string {
  const json = JSON.stringify(value).replace(/[\\']/g, "\\$&");
  return `${imports}export const ${name}: ${type} = JSON.parse('${json}');\n`;
}

/** Makes `folder` hold exactly `files`, without a running bundler seeing half of one. */
export function writeFolder(folder: string, files: Files): void {
  for (const [name, body] of files) {
    const path = join(folder, name);
    const text = `// Written by scripts/pictures/build.ts.\n${body}`;
    if (existsSync(path) && readFileSync(path, "utf8") === text) continue;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(`${path}.${process.pid}`, text);
    renameSync(`${path}.${process.pid}`, path);
  }
  for (const name of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    const isStale = name.endsWith(".ts") && !files.has(name.replaceAll("\\", "/"));
    if (isStale) rmSync(join(folder, name), { force: true });
  }
}
