import type { Page } from "@playwright/test";

import { openWith, sampleData } from "./support/data";
import { boardCard, button, checkbox, expect, test } from "./support/fixtures";
import { cards, expectHome, four, open, outlastGuard } from "./support/useMode";

test.describe("leaving", () => {
  test("a tap shows the hint, and a hold leaves", async ({ page }) => {
    await open(page);
    await button(page, "Exit").click();
    await expect(page.getByText("Hold to exit")).toBeVisible();
    await expect(page.getByText("Hold to exit")).toBeHidden();
    await page.mouse.down();
    await expectHome(page);
    await page.mouse.up();
    await outlastGuard(page);
    await expect(button(page, "Add profile")).toHaveCount(0);
    await button(page, "Switch profile").click();
    await expect(button(page, "Add profile")).toBeVisible();
  });

  test.describe("by touch", () => {
    test.use({ hasTouch: true, isMobile: true });

    test("a trembling hold leaves, and its release presses nothing", async ({ page }) => {
      await open(page);
      await button(page, "Exit").tap();
      await expect(page.getByText("Hold to exit")).toBeVisible();
      const finger = await page.context().newCDPSession(page);
      const send = (type: "touchStart" | "touchMove" | "touchEnd", ...xs: number[]) =>
        finger.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: xs.map((x) => ({ x, y: 44 })),
        });
      await send("touchStart", 34);
      await send("touchMove", 54);
      await expectHome(page);
      await send("touchEnd");
      await outlastGuard(page);
      await expect(button(page, "Add profile")).toHaveCount(0);
      await boardCard(page, "Morning").tap();
      await checkbox(page, "Apple").tap();
      await expect(checkbox(page, "Apple")).toBeChecked();
    });
  });

  test("a keyboard plays the board and leaves, and so does a screen reader", async ({ page }) => {
    await open(page, { oneStepMode: true });
    await cards(page).press("Space");
    await outlastGuard(page);
    await page.keyboard.press("Enter");
    await expect(checkbox(page, "Apple")).toBeFocused();
    await button(page, "Exit").press("Space");
    await expectHome(page);

    await boardCard(page, "Morning").press("Enter");
    await expect(checkbox(page, "Toilet")).toBeVisible();
    await button(page, "Exit").evaluate((exit: HTMLElement) => exit.click());
    await expectHome(page);
  });

  const arrivals: Record<string, (page: Page) => Promise<unknown>> = {
    "from Home": (page) => open(page),
    "after a reload": (page) => open(page).then(() => page.reload()),
    "from a link": (page) => {
      const data = sampleData([{ title: "Morning", steps: four }]);
      return openWith(page, data, `/use?boardId=${data.boards[0]!.id}`);
    },
  };
  for (const [how, arrive] of Object.entries(arrivals)) {
    test(`the browser's Back does nothing, however often, ${how}`, async ({ page }) => {
      await arrive(page);
      await checkbox(page, "Toilet").click();
      const address = page.url();
      for (const gap of [300, 300, 30, 30, 30, 0, 0, 0, 600]) {
        await page.evaluate(() => history.back());
        await page.waitForTimeout(gap);
      }
      await expect(page).toHaveURL(address);
      await expect(checkbox(page, "Toilet")).toBeChecked();
      await button(page, "Exit").press("Enter");
      await expectHome(page);
      await boardCard(page, "Morning").click();
      await expect(checkbox(page, "Toilet")).not.toBeChecked();
    });
  }

  test("an unknown board goes Home", async ({ page }) => {
    await page.goto("/use?boardId=gone");
    await expectHome(page);
  });
});
