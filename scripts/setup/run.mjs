// Everything under scripts/setup runs before `npm ci`, so it imports only Node's own modules.
import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { constants } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

export const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

/** The command line for an installed package's program, with no shell or PATH involved. */
export function tool(packageName, program = packageName) {
  const folder = join(root, "node_modules", packageName);
  const { bin } = readJson(join(folder, "package.json"));
  return [process.execPath, join(folder, typeof bin === "string" ? bin : bin[program])];
}

const npmCli = process.env.npm_execpath;
export const npm = npmCli?.endsWith("npm-cli.js") ? [process.execPath, npmCli] : ["npm"];

export const typeScript = (file) => [process.execPath, "--import", "tsx", join(root, file)];

/** Without these, Expo's CLI contacts its makers and announces itself on the local network. */
export const quietExpo = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

const stopSignals = ["SIGINT", "SIGTERM", "SIGHUP"];
const npmShell = process.env.npm_lifecycle_event ? process.ppid : undefined;

/** Resolves to the command's exit code. A signal to us goes to it, and then ends us too. */
export function run([program, ...args], { env, stdio = "inherit" } = {}) {
  const child = spawn(program, args, { cwd: root, env: { ...process.env, ...env }, stdio });
  let stopping = false;
  const forward = (signal) => {
    stopping = true;
    child.kill(signal);
  };
  stopSignals.forEach((signal) => process.on(signal, forward));
  // npm signals only the shell that it started us with, and Debian's dies without passing it on.
  const orphanWatch = setInterval(() => {
    if (npmShell && process.ppid !== npmShell && !stopping) forward("SIGTERM");
  }, 50);

  return new Promise((resolve, reject) => {
    child.on("error", reject);
    child.on("exit", (code, signal) => {
      const status = code ?? 128 + constants.signals[signal];
      if (stopping) process.exit(status);
      resolve(status);
    });
  }).finally(() => {
    clearInterval(orphanWatch);
    stopSignals.forEach((signal) => process.off(signal, forward));
  });
}

/** Set-up leaves stdin and stdout to the command that the user asked for. */
export async function runStep(name, command, env) {
  console.error(`${name}…`);
  const status = await run(command, { env, stdio: ["ignore", 2, 2] });
  if (status !== 0) throw new Error(`${name} failed with exit code ${status}.`);
}
