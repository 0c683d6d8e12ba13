import { execFile } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), "setup-"))));
afterEach(() => rmSync(folder, { recursive: true }));

function write(path, content) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), JSON.stringify(content));
}

/** The set-up scripts are plain Node modules, so they are tested in plain Node. */
async function evaluate(file, body) {
  const source = `import * as fs from "node:fs";
    import * as subject from "${pathToFileURL(join(__dirname, file))}";
    console.log(JSON.stringify(await (async () => { ${body} })()));`;
  const args = ["--input-type=module", "--eval", source];
  return JSON.parse((await promisify(execFile)(process.execPath, args, { cwd: folder })).stdout);
}

describe("buildIfStale", () => {
  const rebuilds = ({ setting = "", during = "" } = {}) =>
    evaluate(
      "stale.mjs",
      `let built = false;
      await subject.buildIfStale(".", {
        name: "test", inputs: ["src"], output: "src/made", settings: ["${setting}"],
        build() {
          fs.mkdirSync("src/made", { recursive: true });
          fs.writeFileSync("src/made/out.js", "");
          ${during};
          built = true;
        },
      });
      return built;`,
    );

  beforeEach(async () => {
    write("src/a.ts", 1);
    expect(await rebuilds()).toBe(true);
  });

  it("ignores file dates and tests", async () => {
    utimesSync(join(folder, "src/a.ts"), 1, 1);
    write("src/a.test.ts", 1);
    expect(await rebuilds()).toBe(false);
  });

  it.each([
    ["an edited input", () => write("src/a.ts", 2)],
    ["a new input", () => write("src/deep/b.ts", 1)],
    ["a deleted input", () => rmSync(join(folder, "src/a.ts"))],
    ["an edited output", () => write("src/made/out.js", 1)],
    ["a deleted output", () => rmSync(join(folder, "src/made"), { recursive: true })],
  ])("builds once after %s", async (_, change) => {
    change();
    expect([await rebuilds(), await rebuilds()]).toEqual([true, false]);
  });

  it("builds after a changed setting, a failed build, and an edit during a build", async () => {
    await expect(rebuilds({ setting: "b", during: "throw Error('no')" })).rejects.toThrow("no");
    expect(await rebuilds({ setting: "b", during: "fs.writeFileSync('src/a.ts', '')" })).toBe(true);
    expect(await rebuilds({ setting: "b" })).toBe(true);
  });
});

describe("isInstalled", () => {
  const isInstalled = () => evaluate("install.mjs", `return subject.isInstalled(".")`);

  beforeEach(() => {
    const packages = {
      "": {},
      "node_modules/a": { version: "1.0.0" },
      "node_modules/for-another-system": { version: "1.0.0", optional: true },
    };
    write("package-lock.json", { packages });
    write("node_modules/.package-lock.json", {});
    write("node_modules/a/package.json", { version: "1.0.0" });
  });

  it("accepts a tree that matches the lock file", async () => {
    expect(await isInstalled()).toBe(true);
  });

  it.each([
    ["another version", () => write("node_modules/a/package.json", { version: "0.9.0" })],
    ["a missing package", () => rmSync(join(folder, "node_modules/a/package.json"))],
    ["an install cut short", () => rmSync(join(folder, "node_modules/.package-lock.json"))],
  ])("refuses %s", async (_, change) => {
    change();
    expect(await isInstalled()).toBe(false);
  });
});

it("runs set-ups one at a time, and takes over a lock whose owner died", async () => {
  mkdirSync(join(folder, "lock"));
  utimesSync(join(folder, "lock"), 1, 1);
  const events = await evaluate(
    "lock.mjs",
    `const events = [];
    const work = async () => {
      events.push("start");
      await new Promise(setImmediate);
      events.push("end");
    };
    await Promise.all([subject.withLock("lock", work), subject.withLock("lock", work)]);
    return events;`,
  );
  expect(events).toEqual(["start", "end", "start", "end"]);
});

it("counts a crashed check, and a suite that did not load, as failures", async () => {
  const counts = await evaluate(
    "../test/tally.mjs",
    `const { tally, countJest, countPlaywright } = subject;
    return [
      tally(true),
      tally(false),
      tally(false, { passed: 7, failed: 0 }),
      tally(false, countJest({ numPassedTests: 5, numFailedTests: 2, numRuntimeErrorTestSuites: 1 })),
      tally(false, countPlaywright({ stats: { expected: 4, unexpected: 1, flaky: 1 }, errors: [] })),
    ].map(({ passed, failed }) => passed + "/" + failed);`,
  );
  expect(counts).toEqual(["1/0", "0/1", "7/1", "5/3", "4/2"]);
});
