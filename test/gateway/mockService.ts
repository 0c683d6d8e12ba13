import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

export type MockCall = {
  path: string;
  headers: IncomingHttpHeaders;
  body: any;
  /** Settles when the reply has gone, or the caller has hung up. */
  closed: Promise<unknown>;
};
export type MockHandler = (reply: ServerResponse, call: MockCall) => unknown;
export type MockService = {
  url: string;
  calls: MockCall[];
  nextCall(): Promise<MockCall>;
  close(): Promise<void>;
};

/** A loopback server that records its calls and answers as `handler` says. */
export async function startMockService(handler: MockHandler): Promise<MockService> {
  const calls: MockCall[] = [];
  const server = createServer(async (request, reply) => {
    const closed = once(reply, "close");
    const body = await text(request).catch(() => "");
    const { url = "", headers } = request;
    const call = { path: url, headers, body: body ? JSON.parse(body) : undefined, closed };
    calls.push(call);
    server.emit("call", call);
    handler(reply, call);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    nextCall: async () => (await once(server, "call"))[0],
    async close() {
      server.closeAllConnections();
      await new Promise((closed) => server.close(closed));
    },
  };
}

export function json(body: unknown, status = 200, headers = {}): MockHandler {
  const payload = Buffer.from(JSON.stringify(body));
  return (reply) =>
    reply.writeHead(status, { "Content-Type": "application/json", ...headers }).end(payload);
}

export function completion(content: string | null, finishReason = "stop"): MockHandler {
  const message = { role: "assistant", content };
  return json({ choices: [{ index: 0, message, finish_reason: finishReason }] });
}

export function labelsCompletion(labels: unknown): MockHandler {
  return completion(JSON.stringify({ labels }));
}

export function generation(image: Buffer): MockHandler {
  return json({ created: 0, data: [{ b64_json: image.toString("base64") }] });
}

/** A body that never ends and declares no length. */
export const endless: MockHandler = (reply) => {
  const chunk = Buffer.alloc(64 * 1024, " ");
  const write = (): unknown => reply.write(chunk);
  reply.on("drain", write);
  write();
};

export const silent: MockHandler = () => {};
