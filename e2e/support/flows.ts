import type { Page } from "@playwright/test";

import { button, expect, radio, textbox } from "./fixtures";

export async function buildByHand(page: Page, steps: string, type = "Routine"): Promise<void> {
  await button(page, "New board").click();
  await radio(page, type).click();
  await button(page, "Build myself").click();
  await textbox(page, "Add steps").fill(steps);
  await textbox(page, "Add steps").press("Enter");
}

/** Stops at the consent sheet. */
export async function askForDraft(page: Page, sentence: string, type = "Routine"): Promise<void> {
  await button(page, "New board").click();
  await radio(page, type).click();
  await button(page, "Suggest from a sentence").click();
  await textbox(page, "Sentence").fill(sentence);
  await button(page, "Suggest").click();
}

export async function fromBoardMenu(page: Page, title: string, action: string): Promise<void> {
  await button(page, `More for ${title}`).click();
  await button(page, action).click();
}

export async function saveToHome(page: Page): Promise<void> {
  await button(page, "Save").click();
  await expect(button(page, "New board")).toBeVisible();
}

export async function expectLabels(page: Page, labels: string[]): Promise<void> {
  const fields = textbox(page, /^Step \d+ label$/);
  await expect
    .poll(() =>
      fields.evaluateAll((inputs) => inputs.map((input) => (input as HTMLInputElement).value)),
    )
    .toEqual(labels);
}
