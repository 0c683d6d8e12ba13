import { type Context, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { secureHeaders } from "hono/secure-headers";

import { api } from "./api";
import type { Config } from "./config";
import { GatewayError } from "./errors";
import { rateLimit } from "./guards/limits";
import { originGuard } from "./guards/origin";
import type { Providers } from "./providers/types";
import { standInRoutes } from "./standIn";
import { webApp } from "./webApp";

const MAX_BODY_BYTES = 16 * 1024;
const OWN_CONTENT = ["'self'", "blob:", "data:"];

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles inline, and so does the print frame.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: OWN_CONTENT,
    fontSrc: OWN_CONTENT,
    connectSrc: OWN_CONTENT,
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'self'"],
  },
  // With no-referrer, some browsers send "Origin: null" on the app's own calls.
  referrerPolicy: "same-origin",
  // That promise belongs to whoever holds the certificate.
  strictTransportSecurity: false,
});

export type AppOptions = {
  config: Config;
  providers: Providers;
  log: (line: string) => void;
  appDirectory?: string;
};

export function createApp({ config, providers, log, appDirectory }: AppOptions): Hono {
  function errorReply(thrown: Error, c: Context): Response {
    const error = asGatewayError(thrown, c);
    const { note, retryAfterSeconds } = error.details;
    if (error.status >= 500 || error.code === "daily_cap" || note) {
      log(`${new Date().toISOString()} ${error.status} ${error.code}${note ? `: ${note}` : ""}`);
    }
    if (retryAfterSeconds !== undefined) {
      c.header("Retry-After", String(Math.max(1, retryAfterSeconds)));
    }
    // The rest of an oversize body is never read, so the connection cannot be used again.
    if (error.code === "too_large") c.header("Connection", "close");
    return c.json({ error: { code: error.code, message: error.message } }, error.status);
  }

  const app = new Hono()
    .onError(errorReply)
    .notFound((c) => errorReply(new GatewayError("not_found"), c))
    .use(securityHeaders)
    .get("/healthz", (c) => c.json({ status: "ok" }))
    .use(
      "/v1/*",
      originGuard(config.GATEWAY_ALLOWED_ORIGINS),
      rateLimit(config.GATEWAY_RATE_LIMIT, config.GATEWAY_TRUSTED_PROXIES),
      bodyLimit({
        maxSize: MAX_BODY_BYTES,
        onError: (c) => errorReply(new GatewayError("too_large"), c),
      }),
    );
  if (config.GATEWAY_STAND_IN) app.route("/", standInRoutes(config.GATEWAY_STAND_IN, log));
  app.route("/", api(providers, config.GATEWAY_TIMEOUT_SECONDS));
  if (appDirectory !== undefined) app.route("/", webApp(appDirectory));
  return app;
}

function asGatewayError(thrown: Error, c: Context): GatewayError {
  if (thrown instanceof GatewayError) return thrown;
  if (c.req.raw.signal.aborted) return new GatewayError("client_left");
  // An unexpected error's message may quote a user's words, so only its place is logged.
  const place = thrown.stack?.split(thrown.message).at(-1)?.match(/at .+/)?.[0];
  return new GatewayError("internal", { note: `${thrown.name} ${place ?? ""}`.trim() });
}
