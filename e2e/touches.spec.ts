import type { Locator, Page } from "@playwright/test";

import { openWith, sampleData } from "./support/data";
import { boardCard, button, checkbox, expect, test } from "./support/fixtures";
import { box, cards, expectHome, open, outlastGuard, twenty } from "./support/useMode";

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true });

const done = (page: Page) => page.getByRole("checkbox", { checked: true });

/** Sends one finger's events at heights down the middle of the screen. */
async function finger(page: Page) {
  const screen = await page.context().newCDPSession(page);
  return (type: "touchStart" | "touchMove" | "touchEnd", y?: number) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: y ? [{ x: 195, y }] : [],
    });
}

test("a step is marked as the finger lifts, with no click to wait for", async ({ page }) => {
  await open(page);
  const clicks = await page.evaluateHandle(() => {
    const seen: Event[] = [];
    addEventListener("click", (event) => seen.push(event), { capture: true });
    return seen;
  });
  await checkbox(page, "Toilet").tap();
  await expect(checkbox(page, "Toilet")).toBeChecked();
  await outlastGuard(page);
  expect(await clicks.evaluate((seen) => seen.length)).toBe(0);
  await checkbox(page, "Toilet").tap();
  await expect(done(page)).toHaveCount(0);
});

test("a finger's double tap skips no step", async ({ page }) => {
  await open(page, { oneStepMode: true });
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  await cards(page).tap();
  await cards(page).tap();
  await outlastGuard(page);
  await expect(cards(page)).toHaveAccessibleName("Brush teeth");
});

test("scrolling the steps marks none, even when the finger comes back", async ({ page }) => {
  await open(page, { steps: twenty });
  await expect(cards(page)).toHaveCount(20);
  const touch = await finger(page);
  const before = await box(checkbox(page, "Job 1"));
  await touch("touchStart", 500);
  for (const y of [470, 400, 300]) await touch("touchMove", y);
  await expect.poll(async () => (await box(checkbox(page, "Job 1"))).y).toBeLessThan(before.y);
  await touch("touchMove", 500);
  await touch("touchEnd");
  await outlastGuard(page);
  await expect(done(page)).toHaveCount(0);
});

test("a touch on a list that is still moving is left to the browser", async ({ page }) => {
  await open(page, { steps: twenty });
  const answered = await checkbox(page, "Job 2").evaluate((card) => {
    const touch = new Touch({ identifier: 1, target: card });
    const send = (type: string, touches: Touch[]) =>
      card.dispatchEvent(
        new TouchEvent(type, { touches, changedTouches: [touch], bubbles: true, cancelable: true }),
      );
    card.parentElement!.dispatchEvent(new Event("scroll"));
    send("touchstart", [touch]);
    return !send("touchend", []);
  });
  expect(answered).toBe(false);
  await expect(done(page)).toHaveCount(0);
});

test("a mouse can hold Exit straight after a finger has marked a step", async ({ page }) => {
  await open(page);
  await checkbox(page, "Toilet").tap();
  await expect(done(page)).toHaveCount(1);
  await button(page, "Exit").hover();
  await page.mouse.down();
  await expectHome(page);
});

test("a double tap on a board, too slow for the browser to count, marks no step", async ({
  page,
}) => {
  await openWith(page, sampleData([{ title: "Morning", steps: ["Toilet", "Shoes"] }]));
  const { y, height } = await box(boardCard(page, "Morning"));
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  const point = { clientX: 195, clientY: y + height / 2, detail: 1, pointerType: "touch" };
  const tap = (control: Locator) =>
    control.evaluate(
      (element, init) =>
        element.dispatchEvent(new PointerEvent("click", { ...init, bubbles: true })),
      point,
    );
  await tap(boardCard(page, "Morning"));
  await tap(checkbox(page, "Toilet"));
  await checkbox(page, "Shoes").click();
  await expect(done(page)).toHaveAccessibleName("Shoes");
});
