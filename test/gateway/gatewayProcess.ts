import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

export type GatewayProcess = {
  child: ChildProcess;
  /** Null if it exited without listening. */
  url: string | null;
  output(): string;
  exitCode: Promise<number | null>;
};

/** Runs the gateway on a free port, with none of this shell's gateway settings. */
export async function spawnGateway(
  settings: Record<string, string>,
  nodeArguments = ["--import", "tsx", "gateway/main.ts"],
): Promise<GatewayProcess> {
  const env = { PATH: process.env.PATH, NODE_ENV: "production" as const, PORT: "0", ...settings };
  const child = spawn(process.execPath, nodeArguments, { env });
  const exitCode = once(child, "close").then(([code]) => code);
  let output = "";
  const url = await new Promise<string | null>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const address = /listening on (\S+) /.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void exitCode.then(() => resolve(null));
  });
  return { child, url, output: () => output, exitCode };
}
