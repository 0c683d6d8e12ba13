import { getRequestListener } from "@hono/node-server";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { type AppOptions, createApp } from "./app";
import { SetupError } from "./errors";

/** Under the ten seconds that container runtimes wait before they kill. */
const SHUTDOWN_GRACE_MS = 8000;

export type RunningGateway = {
  url: string;
  /** Stops listening, lets calls in progress finish, and cuts off those that take too long. */
  close(graceMs?: number): Promise<void>;
};

export async function startGateway(options: AppOptions): Promise<RunningGateway> {
  const { HOST, PORT } = options.config;
  const server = createServer(
    // A body is 16 kB at most. Idle connections outlast a proxy's usual 60 seconds.
    { requestTimeout: 30_000, headersTimeout: 20_000, keepAliveTimeout: 65_000 },
    getRequestListener(createApp(options).fetch),
  );
  try {
    await once(server.listen(PORT, HOST), "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === "EADDRINUSE" ? "the port is in use" : code;
    throw new SetupError(`Cannot listen on ${HOST} port ${PORT}: ${reason}. Set PORT or HOST.`);
  }

  const { address, family, port } = server.address() as AddressInfo;
  return {
    url: `http://${family === "IPv6" ? `[${address}]` : address}:${port}`,
    async close(graceMs = SHUTDOWN_GRACE_MS) {
      // Node closes only the connections that are idle now, not those that finish later.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((closed) => server.close(closed));
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
