import { openWith, sampleData, storedData } from "./support/data";
import { button, expect, test, textbox, toggle } from "./support/fixtures";

test.beforeEach(async ({ page }) => {
  await openWith(page, sampleData([{ title: "Morning", steps: ["Shoes"] }]));
  await button(page, "Settings").click();
});

test("voice, speech rate and remembered consent survive a reload", async ({ page }) => {
  await toggle(page, "Voice").click();
  await toggle(page, "Remember consent").click();
  const slider = page.getByRole("slider", { name: "Speech rate" });
  await slider.click({ position: { x: 2, y: 24 } });
  await button(page, "Faster").click();
  await page.reload();

  await expect(toggle(page, "Voice")).not.toBeChecked();
  await expect(toggle(page, "Remember consent")).toBeChecked();
  await expect(slider).toHaveAttribute("aria-valuenow", "0.6");
});

test("the notice and the picture credits are shown", async ({ page }) => {
  for (const text of ["not medical advice", "Fluent Emoji", "Noto Emoji", "Unicode", "Ionicons"]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test("nothing is deleted without the typed word, or after Cancel", async ({ page }) => {
  await button(page, "Delete all data").click();
  const sheet = page.getByRole("dialog");
  await expect(button(sheet, "Delete all data")).toBeDisabled();
  await textbox(sheet, "Type DELETE to confirm").fill("delete");
  await expect(button(sheet, "Delete all data")).toBeEnabled();
  await button(sheet, "Cancel").click();

  await expect(sheet).toBeHidden();
  expect((await storedData(page)).boards).toHaveLength(1);
});
