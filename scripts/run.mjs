// Behind package.json's scripts: sets up what a command needs, then runs it.
import { join } from "node:path";
import { quietExpo, root, run, tool, typeScript } from "./setup/run.mjs";
import { needBrowser, needNativeProject, needPictures, needWebBuild } from "./setup/steps.mjs";

const script = (file, ...args) => ({ command: () => [...typeScript(file), ...args] });
const expo = (action) => ({ command: () => [...tool("expo"), action], env: quietExpo });

const commands = {
  start: { needs: [needWebBuild], ...script("gateway/main.ts", "--app", join(root, "dist/web")) },
  gateway: { needs: [needPictures], ...script("gateway/main.ts") },
  dev: { needs: [needPictures], ...expo("start") },
  android: { needs: [() => needNativeProject("android")], ...expo("run:android") },
  ios: { needs: [() => needNativeProject("ios")], ...expo("run:ios") },
  bench: { needs: [needWebBuild, needBrowser], ...script("scripts/bench/run.ts") },
  screenshots: { needs: [needWebBuild, needBrowser], ...script("e2e/screenshots.ts") },
  "pictures:match": { needs: [needPictures], ...script("scripts/pictures/match.ts") },
  "pictures:sheet": { needs: [needPictures], ...script("scripts/pictures/sheet.ts") },
};

const [name, ...args] = process.argv.slice(2);
const { needs, command, env } = commands[name];

try {
  for (const need of needs) await need();
  process.exitCode = await run([...command(), ...args], { env });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
