import { type Context, Hono } from "hono";
import type * as z from "zod";

import {
  fitLabels,
  LABELS_PATH,
  labelsRequestSchema,
  PICTURE_PATH,
  pictureRequestSchema,
} from "@/lib/suggestions/contract";
import { parseJson } from "@/lib/suggestions/readBody";

import { GatewayError } from "./errors";
import type { Provider, Providers } from "./providers/types";

/** Names only our own fields: an unknown field's name is the sender's text. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join(".") || "The body";
  if (issue.code === "unrecognized_keys") return `${field} has an unknown field.`;
  if (issue.code === "custom") return `${field} ${issue.message}.`;
  return `${field} ${issue.path.length > 0 ? "is missing or not valid" : "must be a JSON object"}.`;
}

async function validBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  const parsed = schema.safeParse(parseJson(await c.req.text()));
  if (parsed.success) return parsed.data;
  const message = parsed.error.issues.map(describeIssue).join(" ");
  throw new GatewayError("invalid_request", { message });
}

/** The two calls that the app makes. */
export function api(providers: Providers, timeoutSeconds: number): Hono {
  /** Answers, and stops the provider, as soon as the client leaves or time is up. */
  function ask<Request, Reply>(
    provider: Provider<Request, Reply>,
    request: Request,
    client: AbortSignal,
  ): Promise<Reply> {
    const call = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<Reply>((resolve, reject) => {
      const stop = (code: "client_left" | "service_timeout"): void => {
        reject(new GatewayError(code));
        call.abort();
      };
      if (client.aborted) return stop("client_left");
      client.addEventListener("abort", () => stop("client_left"));
      timer = setTimeout(() => stop("service_timeout"), timeoutSeconds * 1000);
      provider.suggest(request, call.signal).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  return new Hono()
    .post(LABELS_PATH, async (c) => {
      const request = await validBody(c, labelsRequestSchema);
      const labels = await ask(providers.labels, request, c.req.raw.signal);
      const reply = fitLabels(labels, request.boardType);
      if (reply.labels.length === 0) throw new GatewayError("nothing_to_suggest");
      return c.json(reply, 200, { "Cache-Control": "no-store" });
    })
    .post(PICTURE_PATH, async (c) => {
      const request = await validBody(c, pictureRequestSchema);
      const { bytes, mediaType } = await ask(providers.picture, request, c.req.raw.signal);
      const headers = { "Content-Type": mediaType, "Cache-Control": "no-store" };
      return c.body(new Uint8Array(bytes), 200, headers);
    });
}
