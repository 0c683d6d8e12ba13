import type { Locator, Page } from "@playwright/test";
import axe from "axe-core";

import type { SampleBoard } from "../test/boards";
import { openWith, sampleData } from "./support/data";
import { boardCard, button, checkbox, expect, radio, test } from "./support/fixtures";

const four: [string, string][] = [
  ["Toilet", "toilet"],
  ["Brush teeth", "brush-teeth"],
  ["Apple", "apple"],
  ["Banana", "banana"],
];
const twenty = Array.from({ length: 20 }, (_, n): [string, string] => [`Job ${n + 1}`, "apple"]);
const awkward: SampleBoard["steps"] = [
  ["Put your reading book in your school bag", "apple"],
  ["W".repeat(40), "banana"],
  ["歯をみがいて、顔を洗う。".repeat(4).slice(0, 40), "toilet"],
  ["😀".repeat(40), "apple"],
  "Wait quietly until the big hand is on 12",
  "Donaudampfschifffahrtsgesellschaftskapit",
];
const formats: Record<string, Partial<SampleBoard>> = {
  "first/then": { type: "firstThen" },
  strip: {},
  "one step": { oneStepMode: true },
  choice: { type: "choice" },
  calm: { type: "calm" },
};

async function open(page: Page, board: Partial<SampleBoard> = {}) {
  const { type, steps = four } = board;
  const kept = type === "firstThen" ? steps.slice(0, 2) : steps;
  await openWith(page, sampleData([{ title: "Morning", ...board, steps: kept }]));
  await boardCard(page, "Morning").click();
  await expect(button(page, "Exit")).toBeVisible();
}

const cards = (page: Page) => page.getByRole("checkbox").or(page.getByRole("radio"));
const allDone = (page: Page) => page.getByText("All done", { exact: true });
const box = async (locator: Locator) => (await locator.boundingBox())!;
const outlastGuard = (page: Page) => page.waitForTimeout(550);

async function slowly(locator: Locator) {
  await locator.click();
  await outlastGuard(locator.page());
}

async function expectHome(page: Page) {
  await expect(button(page, "New board")).toBeVisible();
  await expect(button(page, "Exit")).toHaveCount(0);
  await expect(page).toHaveURL("/");
}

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
