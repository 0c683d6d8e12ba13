import type { Page } from "@playwright/test";

import { openWith, sampleData } from "./data";
import { boardCard, button, checkbox, radio, textbox } from "./fixtures";
import { askForDraft, buildByHand, fromBoardMenu } from "./flows";

const morning: [string, string][] = [
  ["Wake up", "wake-up"],
  ["Toilet", "toilet"],
  ["Get dressed", "get-dressed"],
  ["Breakfast", "eat-breakfast"],
  ["Brush teeth", "brush-teeth"],
  ["Shoes on", "shoes-on"],
];

export const family = sampleData(
  [
    { title: "Morning", steps: morning },
    {
      title: "Homework, then TV",
      type: "firstThen",
      style: "realistic",
      steps: [
        ["Homework", "homework"],
        ["TV", "watch-tv"],
      ],
    },
    {
      title: "Snack",
      type: "choice",
      steps: [
        ["Apple", "apple"],
        ["Banana", "banana"],
        ["Crackers", "crackers"],
        ["Yogurt", "yogurt"],
      ],
    },
    {
      title: "Calm",
      type: "calm",
      style: "pictogram",
      steps: [
        ["Deep breaths", "deep-breaths"],
        ["Headphones", "wear-headphones"],
        ["Hug teddy", "cuddle-toy"],
      ],
    },
    {
      title: "Bedtime",
      oneStepMode: true,
      steps: [
        ["Bath", "bath"],
        ["Brush hair", "brush-hair"],
        ["Story", "bedtime-story"],
        ["Sleep", "sleep"],
      ],
    },
  ],
  {
    name: "Sam",
    likeness: {
      skinTone: "brown",
      hairColour: "black",
      hairStyle: "curly",
      glasses: true,
      mobilityAid: null,
    },
  },
);

type Move = (page: Page) => Promise<unknown>;

const tap =
  (name: string): Move =>
  (page) =>
    button(page, name).click();
const menu =
  (action: string): Move =>
  (page) =>
    fromBoardMenu(page, "Morning", action);
const open =
  (title: string): Move =>
  (page) =>
    boardCard(page, title).click();
const mark =
  (label: string): Move =>
  async (page) => {
    await checkbox(page, label).click();
    // Longer than the repeat-tap guard.
    await page.waitForTimeout(600);
  };
const fill =
  (name: string, text: string): Move =>
  (page) =>
    textbox(page, name).fill(text);
const see =
  (text: string | RegExp): Move =>
  (page) =>
    page.getByText(text).first().waitFor();
const picker = [menu("Edit"), tap("Step 5 picture"), see("Matches")];
const suggest = [tap("New board"), tap("Suggest from a sentence")];
const consent: Move = (page) => askForDraft(page, "Sam gets ready for bed");
const profile = [tap("Switch profile"), tap("Edit profile")];

const fromHome: Record<string, Move[]> = {
  home: [],
  "home-profiles": [tap("Switch profile")],
  "home-menu": [tap("More for Morning")],
  "home-delete": [menu("Delete")],
  profile,
  "profile-discard": [...profile, fill("Name", "Sammy"), tap("Back")],
  "new-board": [tap("New board")],
  "editor-empty": [tap("New board"), tap("Build myself")],
  editor: [menu("Edit")],
  "editor-limit": [(page) => buildByHand(page, "shoes, park, 12B", "First/then")],
  "editor-options": [menu("Edit"), tap("Board options")],
  "editor-step": [menu("Edit"), tap("Step 2 options")],
  picker,
  "picker-search": [...picker, fill("Search pictures", "ball")],
  "picker-options": [...picker, tap("Picture options")],
  suggest: [...suggest, fill("Sentence", "Sam gets ready for bed")],
  "suggest-language": [...suggest, (page) => button(page, /^Language/).click()],
  "suggest-offline": [
    ...suggest,
    see("Picture style"),
    (page) => page.context().setOffline(true),
    see(/need a connection/),
  ],
  consent: [consent],
  "suggest-failed": [
    (page) => askForDraft(page, "shoes, coat, room 12B, bus"),
    tap("Share and generate"),
    see(/didn't arrive/),
  ],
  "use-first-then": [open("Homework, then TV"), mark("Homework")],
  "use-routine": [open("Morning"), mark("Wake up")],
  "use-one-step": [open("Bedtime"), mark("Bath")],
  "use-all-done": [open("Bedtime"), ...["Bath", "Brush hair", "Story", "Sleep"].map(mark)],
  "use-choice": [open("Snack"), (page) => radio(page, "Banana").click()],
  "use-calm": [open("Calm")],
  export: [menu("Export")],
  settings: [tap("Settings")],
  "settings-delete": [tap("Settings"), tap("Delete all data")],
};

/** Every screen and sheet, and how a fresh page gets there. */
export const tour: Record<string, Move> = {
  "home-empty": (page) => page.goto("/"),
  ...Object.fromEntries(
    Object.entries(fromHome).map(([name, moves]): [string, Move] => [
      name,
      async (page) => {
        await openWith(page, family);
        for (const move of moves) await move(page);
      },
    ]),
  ),
  async unreadable(page) {
    await openWith(page, family);
    await page.evaluate(() =>
      ["a", "b"].forEach((copy) => localStorage.setItem(`copy-${copy}\\steps`, "?")),
    );
    await page.reload();
  },
};

/** Waits for artwork, fonts and a sliding sheet. */
export async function atRest(page: Page): Promise<void> {
  await page.getByRole("button").first().waitFor();
  await page.waitForLoadState("networkidle");
  await page.waitForTimeout(700);
}

/** What a reader sets in the browser's appearance settings. */
export async function doubleTextSize(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: 32, fixed: 26 } });
}
