import type { Locator, Page } from "@playwright/test";
import axe from "axe-core";

import { openWith } from "./support/data";
import { boardCard, button, checkbox, expect, test, textbox } from "./support/fixtures";
import { fromBoardMenu } from "./support/flows";
import { atRest, family, tour } from "./support/tour";

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, reach] of Object.entries(tour)) {
  test(`${name} at 320 wide: axe finds nothing, and every target is large enough`, async ({
    page,
  }) => {
    await reach(page);
    await atRest(page);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => (window as any).axe.run());
    expect(
      violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html.slice(0, 300))]),
    ).toEqual([]);

    const least = name.startsWith("use-") ? 64 : 48;
    const controls = page.locator(
      "button, input, textarea, [role=radio], [role=switch], [role=checkbox], [role=link]",
    );
    const small = await controls
      .filter({ visible: true })
      .evaluateAll(
        (all: HTMLElement[], side) =>
          all
            .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < side)
            .map((each) => each.outerHTML.slice(0, 200)),
        least,
      );
    expect(small).toEqual([]);
  });
}

async function byKeyboard(page: Page, control: Locator, key = "Enter") {
  await control.waitFor();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < 40 && !(await focused()); tabs++) await page.keyboard.press("Tab");
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test("the core job can be done by keyboard alone, with reduced motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/");
  await byKeyboard(page, button(page, "New board"));
  await byKeyboard(page, page.getByRole("radio", { name: "First/then" }), "Space");
  await byKeyboard(page, button(page, "Build myself"));
  await expect(textbox(page, "Add steps")).toBeFocused();
  await page.keyboard.type("park, shoes\n");
  await byKeyboard(page, button(page, "Step 2 options"));
  await byKeyboard(page, button(page, "Move up"));
  await expect(textbox(page, "Step 1 label")).toHaveValue("Shoes");
  await byKeyboard(page, button(page, "Save"));
  await byKeyboard(page, boardCard(page, "First/then"));
  await byKeyboard(page, checkbox(page, "Shoes"), "Space");
  await page.waitForTimeout(600);
  await byKeyboard(page, checkbox(page, "Park"), "Space");
  await expect(page.getByText("All done")).toBeVisible();
  await byKeyboard(page, button(page, "Exit"));
  await expect(button(page, "New board")).toBeVisible();
});

test("a sheet holds focus and gives it back", async ({ page }) => {
  await openWith(page, family);
  await byKeyboard(page, button(page, "More for Morning"));
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeVisible();
  for (const key of [...Array(8).fill("Tab"), ...Array(8).fill("Shift+Tab")]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(":focus")).toHaveRole("button");
  }
  await page.keyboard.press("Escape");
  await expect(button(page, "More for Morning")).toBeFocused();
});

test("the keyboard keeps its place in the editor while a picture is chosen", async ({ page }) => {
  await openWith(page, family);
  await fromBoardMenu(page, "Morning", "Edit");
  await byKeyboard(page, button(page, "Step 3 picture"));
  await byKeyboard(page, button(page, "Words only"));
  await expect(button(page, "Step 3 picture")).toBeFocused();
});

test("a control's detail reaches a screen reader as its description", async ({ page }) => {
  await openWith(page, family);
  await expect(button(page, "Switch profile")).toHaveAccessibleDescription("Sam");
  await fromBoardMenu(page, "Morning", "Edit");
  await expect(button(page, "Board options")).toHaveAccessibleDescription(
    /^Routine · Illustration/,
  );
});
