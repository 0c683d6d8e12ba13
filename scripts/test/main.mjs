// Usage: npm test [-- CHECK…]. Every check runs, even after one fails.
import { existsSync, mkdirSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { readJson, root, run, tool } from "../setup/run.mjs";
import { needBrowser, needPictures, needWebBuild } from "../setup/steps.mjs";
import { exportPhoneBundles } from "./phone-bundles.mjs";
import { countJest, countPlaywright, tally } from "./tally.mjs";

const report = join(root, `out/report-${process.pid}.json`);

async function check(command, { env, count } = {}) {
  const status = await run(command, { env: { NODE_ENV: "test", ...env } });
  const counts = count && existsSync(report) ? count(readJson(report)) : undefined;
  rmSync(report, { force: true });
  return tally(status === 0, counts);
}

const checks = {
  lint: () => check([...tool("eslint"), "--max-warnings", "0", "."]),
  format: () => check([...tool("prettier"), "--check", "."]),
  types: () => check([...tool("typescript", "tsc"), "--noEmit"]),
  unit() {
    const workers = `--maxWorkers=${Math.min(availableParallelism(), 4)}`;
    return check([...tool("jest"), "--ci", workers, "--json", `--outputFile=${report}`], {
      count: countJest,
    });
  },
  async browser() {
    await needWebBuild();
    await needBrowser();
    return check([...tool("@playwright/test", "playwright"), "test", "--reporter=list,json"], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report, WEB_BUILD: "dist/web" },
      count: countPlaywright,
    });
  },
  async phone() {
    await exportPhoneBundles();
    return tally(true);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
if (!chosen.every((name) => Object.hasOwn(checks, name))) {
  console.error(`Usage: npm test [-- ${Object.keys(checks).join(" | ")}]`);
  process.exit(2);
}

function asFailure(error) {
  console.error(error.message);
  return tally(false);
}

const results = [];
try {
  await needPictures();
  mkdirSync(join(root, "out"), { recursive: true });
  for (const name of chosen) {
    console.log(`\n── ${name} ──`);
    results.push({ name, ...(await checks[name]().catch(asFailure)) });
  }
} catch (error) {
  results.push({ name: "set-up", ...asFailure(error) });
}

const total = (field) => results.reduce((sum, result) => sum + result[field], 0);
console.log();
for (const { name, passed, failed } of results) {
  console.log(`${failed ? "FAIL" : "ok  "} ${name} (${passed} of ${passed + failed})`);
}
console.log(`${total("passed")} passed, ${total("failed")} failed`);
process.exitCode = total("failed") > 0 ? 1 : 0;
