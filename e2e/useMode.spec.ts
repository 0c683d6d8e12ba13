import type { Page } from "@playwright/test";
import axe from "axe-core";

import { openWith, sampleData } from "./support/data";
import { boardCard, button, checkbox, expect, radio, test } from "./support/fixtures";
import {
  allDone,
  awkward,
  box,
  cards,
  formats,
  four,
  open,
  slowly,
  twenty,
} from "./support/useMode";

test("acceptance 9: one step shows at a time, and All done follows the fourth", async ({
  page,
}) => {
  await open(page, { oneStepMode: true });
  for (const [label] of four) {
    await expect(cards(page)).toHaveAccessibleName(label);
    await expect(allDone(page)).toHaveCount(0);
    await slowly(checkbox(page, label));
  }
  await expect(allDone(page)).toBeVisible();
  await button(page, "Previous").click();
  await expect(checkbox(page, "Banana")).not.toBeChecked();
  await button(page, "Reset").click();
  await expect(checkbox(page, "Toilet")).toBeVisible();
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`Then grows when First is done (motion: ${reducedMotion})`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await open(page, formats["first/then"]);
    const heights = await checkbox(page, "Brush teeth").evaluateHandle((card) => {
      const seen: number[] = [];
      new ResizeObserver(() => seen.push(card.clientHeight)).observe(card);
      return seen;
    });
    await slowly(checkbox(page, "Toilet"));
    await expect
      .poll(() => heights.evaluate((seen) => seen.at(-1)! / seen[0]!))
      .toBeGreaterThan(1.3);
    const seen = await heights.jsonValue();
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    if (reducedMotion === "reduce") expect(seen).toHaveLength(2);
  });
}

test.describe("double taps", () => {
  // A busy machine must not stretch a double tap into two taps.
  const stopTime = (page: Page) =>
    page.evaluate(() => {
      const now = performance.now();
      performance.now = () => now;
    });

  test("neither undo a step nor block a different one", async ({ page }) => {
    await open(page);
    await stopTime(page);
    await checkbox(page, "Toilet").dblclick();
    await checkbox(page, "Brush teeth").click();
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
  });

  test("skip no step", async ({ page }) => {
    await open(page, { oneStepMode: true });
    await stopTime(page);
    await cards(page).dblclick();
    await expect(cards(page)).toHaveAccessibleName("Brush teeth");
  });

  test("do not hit the step that All done moves under the finger", async ({ page }) => {
    await open(page);
    for (const label of ["Toilet", "Apple", "Banana"]) await slowly(checkbox(page, label));
    await stopTime(page);
    await checkbox(page, "Brush teeth").dblclick({ delay: 50 });
    await expect(allDone(page)).toBeVisible();
  });

  test("on Home mark nothing", async ({ page }) => {
    await openWith(page, sampleData([{ title: "Morning", steps: four }]));
    await boardCard(page, "Morning").click();
    await button(page, "Exit").waitFor();
    await button(page, "Exit").press("Enter");
    await stopTime(page);
    await boardCard(page, "Morning").click();
    await button(page, "Exit").waitFor();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await expect(page.getByRole("checkbox", { checked: false })).toHaveCount(4);
  });
});

for (const [name, language, width, height] of [
  ["upright", "en", 320, 568],
  ["sideways and right to left", "ar", 844, 390],
] as const) {
  test(`a long strip keeps the current step in view, ${name}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await open(page, { steps: twenty, language });
    await expect(checkbox(page, "Job 20").locator("svg")).toHaveCount(0);
    for (const [label] of twenty.slice(0, 7)) {
      await expect(checkbox(page, label)).toBeInViewport({ ratio: 1 });
      await expect(checkbox(page, label)).toHaveAttribute("aria-current", "step");
      await expect(checkbox(page, label).locator("svg")).toBeVisible();
      await checkbox(page, label).dispatchEvent("click");
    }
    const [done, current] = [
      await box(checkbox(page, "Job 7")),
      await box(checkbox(page, "Job 8")),
    ];
    expect(language === "ar" ? done.x - current.x : current.y - done.y).toBeGreaterThan(0);

    await page.setViewportSize({ width: height, height: width });
    await expect(checkbox(page, "Job 8")).toBeInViewport({ ratio: 1 });
    await button(page, "Reset").click();
    await expect(checkbox(page, "Job 1")).toBeInViewport({ ratio: 1 });
  });
}

test("Speak waits for a local voice, and says the chosen option with it", async ({ page }) => {
  const said: string[] = [];
  await page.exposeFunction("heard", (words: string) => said.push(words));
  await page.addInitScript(`
    window.voices = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => voices;
    speechSynthesis.speak = ({ text, voice }) => heard(voice.voiceURI + ": " + text);`);
  await open(page, formats.choice);
  await radio(page, "Apple").click();
  await expect(button(page, "Speak")).toHaveCount(0);
  await page.evaluate(`
    voices = [false, true].map((localService) =>
      ({ lang: "en-GB", localService, voiceURI: localService ? "local" : "remote" }));
    speechSynthesis.dispatchEvent(new Event("voiceschanged"));`);
  await button(page, "Speak").click();
  await expect.poll(() => said).toEqual(["local: Apple"]);
});

/** Labels that leave their card, and controls that are too small. */
const misfits = (page: Page) =>
  cards(page)
    .or(page.getByRole("button"))
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const card = control.getBoundingClientRect();
        const text = document.createRange();
        text.selectNodeContents(control.querySelector("[lang]") ?? control);
        const { left, right, top, bottom } = text.getBoundingClientRect();
        const inside =
          left >= card.left && right <= card.right && top >= card.top && bottom <= card.bottom;
        return inside && Math.min(card.width, card.height) >= 64 ? [] : [control.ariaLabel];
      }),
    );

for (const [name, format] of Object.entries(formats)) {
  test(`${name}: awkward labels fit every screen, and axe finds nothing`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await open(page, { ...format, steps: awkward });
    await page.evaluate(axe.source);
    const count = name === "first/then" ? 2 : awkward.length;
    for (let tapped = 0; tapped <= count; tapped++) {
      for (const size of [
        [320, 568],
        [390, 844],
        [820, 1180],
      ].flatMap((s) => [s, [s[1], s[0]]])) {
        await page.setViewportSize({ width: size[0]!, height: size[1]! });
        await page.waitForTimeout(100);
        await expect.poll(() => misfits(page), { message: `at ${size}` }).toEqual([]);
      }
      if (tapped <= 1 || tapped === count) {
        const found = "axe.run().then((r) => r.violations.map((v) => v.id + v.nodes[0].html))";
        expect(await page.evaluate(found)).toEqual([]);
      }
      if (tapped === count) break;
      await cards(page)
        .nth((await cards(page).count()) > 1 ? tapped : 0)
        .click();
    }
    await expect(allDone(page)).toHaveCount(name === "choice" ? 0 : 1);
  });
}
