import { test as base, expect, type Page } from "@playwright/test";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { startServer, webBuild } from "./support/server";

const scripts = "_expo/static/js/web";

/** Serves a copy of the build, so that a test can replace it or take the server away. */
const test = base.extend<{ site: { url: string; folder: string; stop(): Promise<void> } }>({
  site: async ({ page }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), "offline-"));
    cpSync(webBuild, folder, { recursive: true });
    const server = await startServer({ GATEWAY_STAND_IN: "ok" }, folder);
    await page.goto(server.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await provide({ ...server, folder });
    await server.stop();
    rmSync(folder, { recursive: true });
  },
});
test.use({ serviceWorkers: "allow" });

const listScripts = (folder: string) =>
  readdirSync(join(folder, scripts)).map((name) => `/${scripts}/${name}`);

const storedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** A second release: every script has a new name, and the old names are gone from the server. */
async function release(page: Page, folder: string) {
  const rename = (text: string) => text.replace(/-[\da-f]{4}([\da-f]{28}\.js)/g, "-0000$1");
  const edit = (file: string, change: (text: string) => string) =>
    writeFileSync(join(folder, file), change(readFileSync(join(folder, file), "utf8")));
  for (const file of listScripts(folder)) {
    edit(file, rename);
    renameSync(join(folder, file), join(folder, rename(file)));
  }
  edit("index.html", (html) => rename(html).replace("<body", '<body data-release="2"'));

  const rewrite = `import("./scripts/web/build.mjs").then((m) => m.writeServiceWorker(process.argv[1]))`;
  execFileSync(process.execPath, ["--eval", rewrite, folder], { cwd: resolve(__dirname, "..") });

  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const changed = new Promise((done) => serviceWorker.addEventListener("controllerchange", done));
    await (await serviceWorker.ready).update();
    await changed;
  });
}

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function buildAndOpenBoard(page: Page) {
  await button(page, "New board").click();
  await button(page, "Build myself").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Morning");
  await page.getByRole("textbox", { name: "Add steps" }).fill("breakfast, brush teeth");
  await button(page, "Save").click();
  await page.getByRole("button", { name: /^Morning/ }).click();
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  for (const step of await page.getByRole("checkbox").all()) {
    await expect(step.locator("svg path, img").first()).toBeAttached();
  }
}

test("one visit stores the whole build, and a board is made with the server gone", async ({
  page,
  site,
}) => {
  const files = readdirSync(site.folder, { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile() && entry.name !== "sw.js",
  );
  expect(await storedPaths(page)).toHaveLength(files.length);

  await site.stop();
  await page.reload();
  await buildAndOpenBoard(page);

  await page.reload();
  await expect(page.getByRole("checkbox")).toHaveCount(2);
});

test("the gateway is never answered from the cache", async ({ page, site }) => {
  const before = await storedPaths(page);
  const paths = ["/healthz", "/v1/labels", "/stand-in/log"];
  for (const path of paths) {
    const response = await page.goto(site.url + path);
    expect(response?.fromServiceWorker(), path).toBe(false);
  }
  expect(await storedPaths(page)).toEqual(before);
});

test("an update leaves a board in use alone, and shows at the next load", async ({
  context,
  page,
  site,
}) => {
  await buildAndOpenBoard(page);
  await page.getByRole("checkbox").first().click();
  const oldScripts = listScripts(site.folder);

  await release(page, site.folder);
  await site.stop();

  const secondTab = await context.newPage();
  await secondTab.goto(site.url);
  await expect(secondTab.locator("body")).toHaveAttribute("data-release", "2");
  await expect(secondTab.getByRole("button", { name: /^Morning/ })).toBeVisible();

  await expect(page.locator("body")).not.toHaveAttribute("data-release");
  await expect(page.getByRole("checkbox").first()).toBeChecked();
  const loaded = await page.evaluate(
    (paths) => Promise.all(paths.map(async (path) => (await fetch(path, { cache: "reload" })).ok)),
    oldScripts,
  );
  expect(loaded).toEqual(oldScripts.map(() => true));

  // With no tab left on the old build, the next visit frees its files.
  await Promise.all([page.close(), secondTab.close()]);
  await expect(async () => {
    const visit = await context.newPage();
    await visit.goto(site.url);
    await expect(button(visit, "New board")).toBeVisible();
    const stored = (await storedPaths(visit)).filter((path) => path.endsWith(".js"));
    await visit.close();
    expect(stored.sort()).toEqual(listScripts(site.folder).sort());
  }).toPass();
});

test("asks the browser to keep the boards, and can be installed", async ({ page, site }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.persist = "asked"));
  });
  await page.goto(site.url);
  await expect(page.locator("body")).toHaveAttribute("data-persist", "asked");

  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data ?? "");
  expect(display).toBe("standalone");
  for (const { src } of icons) expect(await storedPaths(page)).toContain(src);
});
