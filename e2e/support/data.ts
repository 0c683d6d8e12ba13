import type { Page } from "@playwright/test";

import type { SavedData } from "@/lib/schema";

import { browserCopies } from "../../test/boards";

export { sampleData } from "../../test/boards";

/** Opens Home with `data` stored. A reload keeps whatever the test has saved since. */
export async function openWith(page: Page, data: SavedData, url = "/"): Promise<void> {
  const entries = new Map<string, string>();
  browserCopies(entries).commit(() => data);
  await page.addInitScript(
    (stored) => {
      if (window !== top || localStorage.length > 0) return;
      for (const [key, value] of stored) localStorage.setItem(key, value);
    },
    [...entries],
  );
  await page.goto(url);
}

export async function storedData(page: Page): Promise<SavedData> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const { data, status } = browserCopies(new Map(entries)).load();
  if (!data) throw new Error(`Stored data is ${status}`);
  return data;
}
