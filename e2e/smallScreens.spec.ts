import type { Locator, Page } from "@playwright/test";

import { boardCard, button, checkbox, expect, test, textbox } from "./support/fixtures";
import { buildByHand, saveToHome } from "./support/flows";
import { atRest, doubleTextSize, tour } from "./support/tour";

test.use({ viewport: { width: 320, height: 568 } });

/** Text that reaches out of the box around it. */
const spilling = (page: Page) =>
  page.locator("[dir=auto]:not(input, textarea)").evaluateAll((texts) =>
    texts
      .filter((text) => {
        const box = text.parentElement!.closest("div:not([style*=contents]), button")!;
        const [inner, outer] = [text, box].map((each) => each.getBoundingClientRect());
        const shown = inner.width > 0 && outer.width > 1;
        return shown && (inner.left < outer.left - 1 || inner.right > outer.right + 1);
      })
      .map((text) => text.textContent),
  );

for (const name of [
  "home",
  "profile",
  "new-board",
  "editor-options",
  "picker",
  "suggest",
  "suggest-failed",
  "export",
  "settings",
]) {
  test(`${name} keeps 200% text inside its controls`, async ({ page }) => {
    await doubleTextSize(page);
    await tour[name](page);
    await atRest(page);
    expect(await spilling(page)).toEqual([]);
  });
}

test("the core job can be done at 200% text", async ({ page }) => {
  await doubleTextSize(page);
  await page.goto("/");
  await buildByHand(page, "get dressed, breakfast");
  await expect(textbox(page, "Step 1 label")).toHaveCSS("font-size", "32px");
  await button(page, "Step 2 picture").click();
  await textbox(page, "Search pictures").fill("toast");
  await button(page, /^Toast/)
    .first()
    .click();
  await saveToHome(page);
  await boardCard(page, "Routine").click();
  for (const label of ["Get dressed", "Breakfast"]) {
    await page.waitForTimeout(600);
    await checkbox(page, label).click();
  }
  await expect(page.getByText("All done")).toBeInViewport();
});

const uncovered = (control: Locator) =>
  control.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
  });

// The page asks a phone's browser to shrink it for the keyboard, which a smaller window stands for.
for (const [screen, field, action] of [
  ["editor", "Add steps", "Save"],
  ["editor", "Step 6 label", "Save"],
  ["editor", "Title", "Save"],
  ["profile", "Name", "Save"],
  ["suggest", "Sentence", "Suggest"],
  ["picker", "Search pictures", "Back"],
  ["editor-step", "Spoken text", "Close"],
]) {
  test(`the keyboard covers neither ${field} nor ${action}`, async ({ page }) => {
    await tour[screen](page);
    await textbox(page, field).click();
    await page.setViewportSize({ width: 320, height: 310 });
    await atRest(page);
    await page.keyboard.type("a");
    await expect.poll(() => uncovered(textbox(page, field))).toBe(true);
    expect(await uncovered(button(page, action))).toBe(true);
  });
}
