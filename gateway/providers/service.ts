import { parseJson, readBody } from "@/lib/suggestions/readBody";

import type { ServiceConfig } from "../config";
import { GatewayError } from "../errors";
import type { Allowance } from "../guards/limits";
import { createQueue, createTurns, isBusy } from "./queue";

const READING = {
  text: { maxReplyBytes: 256 * 1024, repliesAtOnce: Infinity },
  // Reading one picture takes several copies of it, so the rest wait in their sockets.
  image: { maxReplyBytes: 16 * 1024 * 1024, repliesAtOnce: 2 },
};
const MAX_REDIRECTS = 3;
const MAX_ERROR_BYTES = 64 * 1024;
const RETRY_AFTER = { fallback: 10, max: 3600 };
/** Error bodies differ between servers, so they are only searched for a moderation verdict. */
const MODERATION = /content[ _-]?(policy|filter)|moderation|safety[ _](system|filter)|nsfw/i;

/** One AI service. Its key, and the user's words, go to its own origin and nowhere else. */
export type Service = {
  model: string;
  /**
   * A paid call: queued, and counted against the daily cap. It keeps its turn until `digest` has
   * dealt with the reply's JSON, so that large replies cannot pile up in memory.
   */
  post<Result>(
    path: string,
    body: object,
    signal: AbortSignal,
    digest: (reply: unknown) => Result | Promise<Result>,
  ): Promise<Result>;
  download(address: string, signal: AbortSignal): Promise<Uint8Array>;
  failure(problem: string): GatewayError;
};

export function createService(
  name: "text" | "image",
  config: ServiceConfig,
  cap: Allowance,
): Service {
  const { model, key } = config;
  const { maxReplyBytes, repliesAtOnce } = READING[name];
  const base = new URL(config.url);
  const queue = createQueue(config.concurrency);
  const inTurn = createTurns(repliesAtOnce);

  function failure(problem: string): GatewayError {
    return new GatewayError("service_failed", { note: `the ${name} service ${problem}` });
  }

  function onOwnOrigin(address: string, from: URL): URL {
    const url = URL.canParse(address, from.href) ? new URL(address, from) : null;
    if (url?.protocol === base.protocol && url.host === base.host) return url;
    throw failure("pointed to another origin, which is never followed");
  }

  async function send(url: URL, body: string | undefined, signal: AbortSignal): Promise<Response> {
    const headers = {
      ...(body && { "Content-Type": "application/json" }),
      ...(key && { Authorization: `Bearer ${key}` }),
    };
    const method = body ? "POST" : "GET";
    const redirects = body ? [307, 308] : [301, 302, 303, 307, 308];
    for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
      const response = await fetch(url, { method, headers, body, signal, redirect: "manual" });
      const location = response.headers.get("Location");
      if (!location || !redirects.includes(response.status)) return response;
      await response.body?.cancel();
      url = onOwnOrigin(location, url);
    }
    throw failure("redirected too often");
  }

  async function rejection(response: Response): Promise<GatewayError> {
    const { status, headers } = response;
    const text = new TextDecoder().decode((await readBody(response, MAX_ERROR_BYTES)) ?? undefined);
    const note = `the ${name} service answered ${status}`;
    if (status === 429 || status === 503) {
      const retryAfterSeconds = secondsToWait(headers.get("Retry-After") ?? "");
      return new GatewayError("service_busy", { note, retryAfterSeconds });
    }
    if (status === 408 || status === 504) return new GatewayError("service_timeout", { note });
    if (status < 500 && MODERATION.test(text)) return new GatewayError("refused");
    return failure(`answered ${status}`);
  }

  function unreachable(error: unknown): never {
    if (error instanceof GatewayError) throw error;
    const code = (error as { cause?: { code?: string } }).cause?.code;
    throw failure(`could not be reached or broke off (${code ?? "no error code"})`);
  }

  async function receive(response: Response): Promise<Uint8Array> {
    const bytes = await readBody(response, maxReplyBytes).catch(unreachable);
    if (!bytes) throw failure("sent too large a reply");
    return bytes;
  }

  return {
    model,
    failure,
    async download(address, signal) {
      const response = await send(onOwnOrigin(address, base), undefined, signal).catch(unreachable);
      const bytes = await receive(response);
      // Never "busy": queueing the call again would pay for the picture twice.
      if (!response.ok) throw failure(`answered ${response.status} to a download`);
      return bytes;
    },
    post(path, body, signal, digest) {
      const url = new URL(base);
      url.pathname = base.pathname.replace(/\/*$/, path);
      return queue(async () => {
        await cap.spend("paid");
        const response = await send(url, JSON.stringify(body), signal).catch(unreachable);
        if (response.ok) return inTurn(() => receive(response).then(parseJson).then(digest));

        const error = await rejection(response).catch(unreachable);
        if (isBusy(error)) await cap.refund("paid");
        throw error;
      }, signal);
    },
  };
}

function secondsToWait(header: string): number {
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return Math.min(seconds > 0 ? Math.ceil(seconds) : RETRY_AFTER.fallback, RETRY_AFTER.max);
}
