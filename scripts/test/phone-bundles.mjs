import { statSync } from "node:fs";
import { join } from "node:path";
import { quietExpo, readJson, root, runStep, tool } from "../setup/run.mjs";

// Hermes publishes no compiler for Linux on Arm.
const bytecode = !(process.platform === "linux" && process.arch.startsWith("arm"));

/** Catches imports that only the web accepts, and prints each bundle's size. */
export async function exportPhoneBundles() {
  const out = join(root, "out/phone");
  await runStep(
    "Exporting for iOS and Android",
    [
      ...tool("expo"),
      ...["export", "--platform", "ios", "--platform", "android", "--output-dir", out],
      ...(bytecode ? [] : ["--no-bytecode"]),
    ],
    { ...quietExpo, NODE_ENV: "production" },
  );

  const { fileMetadata } = readJson(join(out, "metadata.json"));
  for (const platform of ["ios", "android"]) {
    const megabytes = (statSync(join(out, fileMetadata[platform].bundle)).size / 1e6).toFixed(2);
    console.log(`${platform}: ${megabytes} MB of ${bytecode ? "Hermes bytecode" : "JavaScript"}`);
  }
}
