// What a command can need. Each step first makes sure of those before it.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { installPackages } from "./install.mjs";
import { withLock } from "./lock.mjs";
import { quietExpo, root, runStep, tool, typeScript } from "./run.mjs";
import { buildIfStale } from "./stale.mjs";

const alone = (name, work) => withLock(join(root, `dist/stamps/${name}.lock`), work);
const refresh = (target) => alone(target.name, () => buildIfStale(root, target));

export const needPackages = () => alone("packages", installPackages);

export async function needPictures() {
  await needPackages();
  await refresh({
    name: "pictures",
    inputs: ["package-lock.json", "scripts/pictures", "src/pictures", "src/lib", "src/constants"],
    output: "src/pictures/generated",
    build: () => runStep("Building the pictures", typeScript("scripts/pictures/build.ts")),
  });
}

export async function needWebBuild() {
  await needPictures();
  await refresh({
    name: "web",
    inputs: [
      ...["src", "public", "assets", "scripts/web", "package-lock.json", "app.json"],
      ...["babel.config.js", "metro.config.js", "tsconfig.json"],
      ...[".env", ".env.local", ".env.production", ".env.production.local"],
    ],
    settings: [process.env.EXPO_PUBLIC_GATEWAY_URL ?? ""],
    output: "dist/web",
    build: async () => (await import("../web/build.mjs")).buildWeb(join(root, "dist/web")),
  });
}

export async function needBrowser() {
  await needPackages();
  await alone("browser", () => runStep("Finding Chromium", typeScript("scripts/chromium.ts")));
}

export async function needNativeProject(platform) {
  await needPictures();
  // Prebuild lists Expo and React Native under "dependencies", which would add them to every
  // install of our package. Autolinking finds them just as well under "devDependencies".
  const manifest = join(root, "package.json");
  const original = readFileSync(manifest);
  const restore = () => writeFileSync(manifest, original);
  process.once("exit", restore);
  const prebuild = [
    ...tool("expo"),
    "prebuild",
    "--no-install",
    "--no-clean",
    "--platform",
    platform,
  ];
  await runStep(`Generating the ${platform} project`, prebuild, quietExpo);
  process.off("exit", restore);
  restore();
}
