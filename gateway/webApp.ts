import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { SetupError } from "./errors";

/** Expo names an exported file after the MD5 of its content. */
const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const NOT_A_ROUTE = /^\/(_expo|assets|v1|stand-in)(\/|$)|\.\w+$/;

const cacheHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const lasting = c.res.ok && HASHED_FILE.test(c.req.path);
  c.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
};

/** Serves the exported single-page web build. */
export function webApp(directory: string): Hono {
  if (!existsSync(join(directory, "index.html"))) {
    throw new SetupError(`--app needs an exported web build, and ${directory} has no index.html.`);
  }
  const page = serveStatic({ root: directory, path: "index.html" });
  return new Hono().get(
    "*",
    cacheHeaders,
    compress(),
    serveStatic({ root: directory }),
    // A missing script must fail as missing, not be parsed, or cached, as HTML.
    (c, next) => (NOT_A_ROUTE.test(c.req.path) ? next() : page(c, next)),
  );
}
