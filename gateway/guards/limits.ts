import { getConnInfo } from "@hono/node-server/conninfo";
import type { MiddlewareHandler } from "hono";
import { expandIPv6 } from "hono/utils/ipaddr";
import { isIP, isIPv6 } from "node:net";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { GatewayError } from "../errors";

export type Allowance = {
  /** Throws a 429 once the allowance is used up. */
  spend(key: string): Promise<void>;
  refund(key: string): Promise<void>;
};

function createAllowance(
  code: "rate_limited" | "daily_cap",
  calls: number,
  seconds: number,
): Allowance {
  const counter = new RateLimiterMemory({ points: calls, duration: seconds });
  const refund = async (key: string): Promise<void> => void (await counter.reward(key));
  return {
    async spend(key) {
      const { consumedPoints, msBeforeNext } = await counter.penalty(key);
      if (consumedPoints <= calls) return;
      await refund(key);
      throw new GatewayError(code, { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    },
    refund,
  };
}

export function dailyCap(calls: number): Allowance {
  return createAllowance("daily_cap", calls, 24 * 60 * 60);
}

/** Who a request counts against. Only the entries that our own proxies appended are believed. */
export function clientKey(peer: string, forwardedFor: string, trustedProxies: number): string {
  const entry = trustedProxies > 0 ? forwardedFor.split(",").at(-trustedProxies) : undefined;
  const forwarded = entry?.trim().replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, "$1$2") ?? "";
  const address = (isIP(forwarded) ? forwarded : peer).replace(/^::ffff:(?=\d+\.)/i, "");
  // One IPv6 subscriber holds a whole /64.
  return isIPv6(address) ? expandIPv6(address.toLowerCase()).split(":", 4).join(":") : address;
}

export function rateLimit(callsPerMinute: number, trustedProxies: number): MiddlewareHandler {
  const allowance = createAllowance("rate_limited", callsPerMinute, 60);
  return async (c, next) => {
    const peer = getConnInfo(c).remote.address ?? "";
    await allowance.spend(clientKey(peer, c.req.header("X-Forwarded-For") ?? "", trustedProxies));
    await next();
  };
}
