import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { startServer } from "./server";

export { expect };

/** `gatewayEnv` sets the gateway's variables. Any page error or outside request fails the test. */
export const test = base.extend<
  { watch: void },
  { gatewayEnv: Record<string, string>; server: { url: string } }
>({
  gatewayEnv: [{}, { scope: "worker", option: true }],
  server: [
    async ({ gatewayEnv }, provide) => {
      const server = await startServer(gatewayEnv);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  watch: [
    async ({ context, server }, provide) => {
      const faults: string[] = [];
      context.on("weberror", (failure) => faults.push(String(failure.error().stack)));
      context.on("request", (request) => {
        const url = request.url().replace(/^blob:/, "");
        if (/^(http|ws)/.test(url) && new URL(url).origin !== server.url)
          faults.push(`Contacted ${url}`);
      });
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

const byRole =
  (role: Parameters<Page["getByRole"]>[0]) =>
  (within: Page | Locator, name: string | RegExp): Locator =>
    within.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const textbox = byRole("textbox");
export const radio = byRole("radio");
export const checkbox = byRole("checkbox");
export const toggle = byRole("switch");

/** A board's card on Home. */
export const boardCard = (page: Page, title: string): Locator =>
  page
    .getByRole("button", { name: `${title}, ` })
    .and(page.locator(`[aria-label^=${JSON.stringify(title)}]`));
