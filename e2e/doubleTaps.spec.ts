import type { Locator, Page } from "@playwright/test";

import { openWith, storedData } from "./support/data";
import { button, expect, test } from "./support/fixtures";
import { buildByHand } from "./support/flows";
import { atRest, family } from "./support/tour";

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

const [first] = family.profiles;
const others = Array.from({ length: 7 }, (_, n) => ({
  ...first,
  id: crypto.randomUUID(),
  name: `Pupil ${n + 2}`,
}));
const classroom = { ...family, profiles: [first, ...others] };

/** Taps twice in one place, 300 ms apart by the page's clock, and names what the second tap hit. */
async function doubleTap(page: Page, control: Locator) {
  await control.scrollIntoViewIfNeeded();
  await atRest(page);
  const { x, y, width, height } = (await control.boundingBox())!;
  const point = [x + width / 2, y + height / 2] as const;
  const tapAt = async (time: number) => {
    await page.evaluate((now) => {
      const stop = () => (performance.now = () => now);
      addEventListener("click", stop, { capture: true, once: true });
    }, time);
    await page.touchscreen.tap(...point);
    await page.evaluate(() => Reflect.deleteProperty(performance, "now"));
    await atRest(page);
  };
  const start = await page.evaluate(() => performance.now());
  await tapAt(start);
  const hit = await page.evaluate(
    ([left, top]) => document.elementFromPoint(left, top)!.closest("[aria-label]")!.ariaLabel,
    point,
  );
  await tapAt(start + 300);
  return hit;
}

test("a double tap on Delete profile does not confirm it", async ({ page }) => {
  await openWith(page, classroom);
  await button(page, "Switch profile").click();
  await button(page, "Edit profile").click();
  expect(await doubleTap(page, button(page, "Delete profile"))).toBe("Delete");
  expect((await storedData(page)).profiles).toHaveLength(8);
  await button(page, "Delete").tap();
  await expect.poll(async () => (await storedData(page)).profiles.length).toBe(7);
});

test("a double tap on Duplicate gives nobody a copy, and a real copy is announced", async ({
  page,
}) => {
  await openWith(page, classroom);
  await button(page, "More for Morning").click();
  expect(await doubleTap(page, button(page, "Duplicate"))).toMatch(/^Pupil/);
  expect((await storedData(page)).boards).toEqual(family.boards);
  await button(page, "Pupil 2").click();
  await expect(page.getByRole("status")).toContainText("Copied to Pupil 2.");
});

test("a double tap on Save stays on Home", async ({ page }) => {
  await page.goto("/");
  await buildByHand(page, "shoes, bus");
  expect(await doubleTap(page, button(page, "Save"))).toBe("New board");
  await expect(button(page, "More for Routine")).toBeVisible();
});
