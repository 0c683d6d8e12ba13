import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

const root = resolve(__dirname, "../..");

export const webBuild = resolve(root, process.env.WEB_BUILD ?? "dist/web");

/** Runs the gateway on a free loopback port, serving the web build in `app`. */
export async function startServer(
  env: Record<string, string> = {},
  app = webBuild,
): Promise<{ url: string; stop(): Promise<void> }> {
  // A developer's own AI service and keys stay out of the tests.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith("GATEWAY_"));
  const server = spawn(process.execPath, ["--import", "tsx", "gateway/main.ts", "--app", app], {
    cwd: root,
    env: {
      ...(Object.fromEntries(inherited) as NodeJS.ProcessEnv),
      HOST: "127.0.0.1",
      PORT: "0",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");

  const url = await new Promise<string>((found, failed) => {
    let printed = "";
    server.stdout.on("data", (text) => {
      printed += text;
      const address = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(printed)?.[1];
      if (address) found(address);
    });
    exited.then(([code]) => failed(new Error(`The gateway exited with code ${code}.`)), failed);
  });

  return {
    url,
    async stop() {
      server.kill("SIGKILL");
      await exited;
    },
  };
}
