import type { Locator, Page } from "@playwright/test";

import type { SampleBoard } from "../../test/boards";
import { openWith, sampleData } from "./data";
import { boardCard, button, expect } from "./fixtures";

export const four: [string, string][] = [
  ["Toilet", "toilet"],
  ["Brush teeth", "brush-teeth"],
  ["Apple", "apple"],
  ["Banana", "banana"],
];
export const twenty = Array.from({ length: 20 }, (_, n): [string, string] => [
  `Job ${n + 1}`,
  "apple",
]);
export const awkward: SampleBoard["steps"] = [
  ["Put your reading book in your school bag", "apple"],
  ["W".repeat(40), "banana"],
  ["歯をみがいて、顔を洗う。".repeat(4).slice(0, 40), "toilet"],
  ["😀".repeat(40), "apple"],
  "Wait quietly until the big hand is on 12",
  "Donaudampfschifffahrtsgesellschaftskapit",
];
export const formats: Record<string, Partial<SampleBoard>> = {
  "first/then": { type: "firstThen" },
  strip: {},
  "one step": { oneStepMode: true },
  choice: { type: "choice" },
  calm: { type: "calm" },
};

export async function open(page: Page, board: Partial<SampleBoard> = {}) {
  const { type, steps = four } = board;
  const kept = type === "firstThen" ? steps.slice(0, 2) : steps;
  await openWith(page, sampleData([{ title: "Morning", ...board, steps: kept }]));
  await boardCard(page, "Morning").click();
  await expect(button(page, "Exit")).toBeVisible();
}

export const cards = (page: Page) => page.getByRole("checkbox").or(page.getByRole("radio"));
export const allDone = (page: Page) => page.getByText("All done", { exact: true });
export const box = async (locator: Locator) => (await locator.boundingBox())!;
export const outlastGuard = (page: Page) => page.waitForTimeout(550);

export async function slowly(locator: Locator) {
  await locator.click();
  await outlastGuard(locator.page());
}

export async function expectHome(page: Page) {
  await expect(button(page, "New board")).toBeVisible();
  await expect(button(page, "Exit")).toHaveCount(0);
  await expect(page).toHaveURL("/");
}
