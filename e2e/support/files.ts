import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { button } from "./fixtures";

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** Presses a button that opens the file chooser, and chooses `file`. */
export async function upload(page: Page, name: string, file: Upload): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

/** Presses a button that downloads a file. */
export async function download(
  page: Page,
  name: string,
): Promise<{ name: string; buffer: Buffer }> {
  const started = page.waitForEvent("download");
  await button(page, name).click();
  const file = await started;
  return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
}

/** The picture files that the web build keeps in IndexedDB, by path. */
export async function storedFiles(page: Page): Promise<Map<string, Uint8Array>> {
  const entries = await page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const name = "visual-schedule-pictures";
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
    const files = (await result(indexedDB.open(name))).transaction("files").objectStore("files");
    const [paths, contents] = await Promise.all([
      result(files.getAllKeys()),
      result(files.getAll()),
    ]);
    return paths.map((path, index) => [path, contents[index]] as [string, Uint8Array]);
  });
  return new Map(entries);
}

/** From Home, opens the Picture Picker for a board's first step. */
export async function openPicker(page: Page, title: string): Promise<void> {
  await button(page, `More for ${title}`).click();
  await button(page, "Edit").click();
  await button(page, /^Step 1 picture/).click();
}

/** Chooses a photo in the Picture Picker and saves the board. */
export async function savePhoto(
  page: Page,
  buffer: Buffer,
  mimeType = "image/jpeg",
): Promise<void> {
  await upload(page, "Photo library", { name: "photo", mimeType, buffer });
  await button(page, "Save").click();
  await button(page, "New board").waitFor();
}
