import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { isIP } from "node:net";

import { GatewayError } from "../errors";

/** An address or a local name: nobody outside can point one at this machine (DNS rebinding). */
export function isLocalName(hostname: string): boolean {
  return (
    isIP(hostname.replace(/^\[|\]$/g, "")) !== 0 ||
    !hostname.includes(".") ||
    /\.(localhost|local)$/.test(hostname)
  );
}

function isOwnPage(origin: string, host?: string, fetchSite?: string): boolean {
  if (!URL.canParse(origin)) return false;
  const page = new URL(origin);
  // The gateway speaks plain HTTP, so an HTTPS page on its origin came through the operator's
  // proxy and cannot have been rebound. That proxy may have rewritten Host.
  const trustedName = page.protocol === "https:" || isLocalName(page.hostname);
  return trustedName && (page.host === host || fetchSite === "same-origin");
}

/** Lets in the gateway's own pages, the listed origins, and native apps, which send no Origin. */
export function originGuard(allowedOrigins: string[]): MiddlewareHandler {
  const shareWithListed = cors({
    origin: allowedOrigins,
    allowMethods: ["POST"],
    allowHeaders: ["Content-Type"],
    exposeHeaders: ["Retry-After"],
    maxAge: 3600,
  });
  return (c, next) => {
    const origin = c.req.header("Origin");
    if (origin === undefined) return next();
    if (allowedOrigins.includes(origin)) return shareWithListed(c, next);
    if (isOwnPage(origin, c.req.header("Host"), c.req.header("Sec-Fetch-Site"))) return next();
    throw new GatewayError("forbidden_origin");
  };
}
