import type { Page } from "@playwright/test";

import { sampleNames, samplePath, withBytes } from "../test/backupData";
import { sidewaysPhoto } from "../test/photo";
import { openWith, sampleData, storedData } from "./support/data";
import { download, openPicker, savePhoto, storedFiles, upload } from "./support/files";
import { boardCard, button, expect, test, textbox } from "./support/fixtures";

const held = async (page: Page) => ({
  data: await storedData(page),
  files: await storedFiles(page),
});

test.beforeEach(async ({ page }) => {
  const boards = [
    {
      title: "Morning",
      steps: [["Brush teeth", "brush-teeth", "Time for teeth"] as [string, string, string]],
    },
    { title: "Outing", steps: ["Grandad", "Park"] },
  ];
  await openWith(page, sampleData(boards, { name: "Sam" }));
});

test("acceptance 10: two boards and a photo return unchanged after a backup, delete and restore", async ({
  page,
}) => {
  await openPicker(page, "Outing");
  await savePhoto(page, await sidewaysPhoto());
  const before = await held(page);
  expect([...before.files.values()].map(({ length }) => length > 1000)).toEqual([true]);

  await button(page, "Settings").click();
  const backup = await download(page, "Back up");

  await button(page, "Delete all data").click();
  await textbox(page, "Type DELETE to confirm").fill("DELETE");
  await button(page.getByRole("dialog"), "Delete all data").click();
  await expect(page.getByText("All data was deleted.")).toBeVisible();
  expect((await storedFiles(page)).size).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Sam|Outing|Grandad/);

  await upload(page, "Restore", { ...backup, mimeType: "application/x-zip-compressed" });
  await expect(page.getByText("1 profile, 2 boards, 1 photo")).toBeVisible();
  await button(page, "Replace").click();
  await expect(page.getByText("The backup is restored.")).toBeVisible();

  await page.goto("/");
  await expect(boardCard(page, "Morning")).toBeVisible();
  await expect(boardCard(page, "Outing")).toBeVisible();
  await expect(page.locator("img[src^='blob:']")).toHaveJSProperty("naturalWidth", 768);
  expect(withBytes(await held(page))).toEqual(withBytes(before));
});

test("each valid sample merges, and nothing is lost", async ({ page }) => {
  await button(page, "Settings").click();
  const names = sampleNames("ok-");
  for (const name of names) {
    await upload(page, "Restore", samplePath(name));
    await button(page, "Merge").click();
    await expect(page.getByText("The backup is added.")).toBeVisible();
  }

  const { data, files } = await held(page);
  const merged = names.map(() => "Outing 1");
  expect(data.boards.map(({ title }) => title)).toEqual(["Morning", "Outing", ...merged]);
  expect(files.size).toBe(2 * names.length);
  expect(data.settings.rememberConsent).toBe(false);
});

test("each invalid sample is refused with its cause, and changes nothing", async ({ page }) => {
  await button(page, "Settings").click();
  const before = await held(page);
  const messages: Record<string, RegExp> = {
    "bad-cut-short.zip": /This file isn't a valid backup\. .* cut short/,
    "bad-newer-version.zip": /made by a newer version of the app/,
    "bad-picture-missing.zip":
      /This file isn't a valid backup\. The picture “pictures\/.*” is missing/,
  };
  for (const name of sampleNames("bad-")) {
    await upload(page, "Restore", samplePath(name));
    await expect(page.getByRole("alert")).toContainText(messages[name]!);
  }
  expect(await held(page)).toEqual(before);
});

test("the zip library loads only when it is needed", async ({ page }) => {
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .map(({ name }) => name)
        .join(),
    );
  await button(page, "Settings").click();
  await expect(button(page, "Back up")).toBeVisible();
  expect(await loaded()).not.toContain("jszip");

  await download(page, "Back up");
  expect(await loaded()).toContain("jszip");
});

test("a backup restores after unreadable data is set aside", async ({ page }) => {
  await expect(boardCard(page, "Morning")).toBeVisible();
  await page.evaluate(() => Object.keys(localStorage).forEach((key) => (localStorage[key] += "?")));
  await page.reload();
  await button(page, "Keep it and start again").click();
  await button(page, "Settings").click();
  await upload(page, "Restore", samplePath("ok-clean.zip"));
  await button(page, "Replace").click();
  await expect(page.getByText("The backup is restored.")).toBeVisible();

  await button(page, "Back").click();
  await expect(boardCard(page, "Outing 1")).toBeVisible();
});
