import { describePhoto, sidewaysPhoto, transparentDrawing, UPRIGHT_SQUARE } from "../test/photo";
import { openWith, sampleData } from "./support/data";
import { openPicker, savePhoto, storedFiles, upload } from "./support/files";
import { boardCard, button, expect, test } from "./support/fixtures";

test.beforeEach(async ({ page }) => {
  await openWith(page, sampleData([{ title: "Outing", steps: ["Grandad"] }]));
  await openPicker(page, "Outing");
});

test("a photo is stored upright, square and with no location, and survives a reload", async ({
  page,
}) => {
  await savePhoto(page, await sidewaysPhoto());
  await page.reload();
  await expect(boardCard(page, "Outing")).toBeVisible();
  await expect(page.locator("img[src^='blob:']")).toHaveJSProperty("naturalWidth", 768);

  const files = [...(await storedFiles(page)).values()];
  expect(await Promise.all(files.map(describePhoto))).toEqual([UPRIGHT_SQUARE]);
});

test("a transparent drawing gets a white ground", async ({ page }) => {
  await savePhoto(page, await transparentDrawing(), "image/png");
  const [bytes] = (await storedFiles(page)).values();
  expect(await describePhoto(bytes!)).toMatchObject({ width: 200, height: 200, top: "white" });
});

for (const mimeType of ["image/heic", "application/pdf"]) {
  test(`an unreadable ${mimeType} gets a message and stores nothing`, async ({ page }) => {
    await upload(page, "Photo library", { name: "photo", mimeType, buffer: Buffer.from("no") });

    await expect(page.getByRole("alert")).toContainText("This image couldn't be read");
    await expect(button(page, "Photo library")).toBeEnabled();
    expect((await storedFiles(page)).size).toBe(0);
  });
}
