import { openWith, sampleData, storedData } from "./support/data";
import { boardCard, button, expect, test, textbox } from "./support/fixtures";
import { buildByHand, expectLabels, fromBoardMenu, saveToHome } from "./support/flows";

const morning = () => sampleData([{ title: "Morning", steps: ["Toilet", "Shoes"] }]);
const titles = async (page) => (await storedData(page)).boards.map(({ title }) => title).sort();

test("a full disk keeps the edits on screen and the stored data as it was", async ({ page }) => {
  const data = morning();
  await openWith(page, data);
  await buildByHand(page, "bath, story");
  await page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {}
    }
  });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Couldn't save");
  await expectLabels(page, ["Bath", "Story"]);
  expect(await storedData(page)).toEqual(data);

  await page.evaluate(() => localStorage.removeItem("filler"));
  await saveToHome(page);
  expect(await titles(page)).toEqual(["Morning", "Routine"]);
});

test("a browser that denies storage is told that it couldn't save", async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Denied", "SecurityError");
      },
    });
  });
  await page.goto("/");
  await buildByHand(page, "bath");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Couldn't save");
});

test("unreadable data is reported, and kept when the user starts again", async ({ page }) => {
  await openWith(page, morning());
  await page.evaluate(() =>
    ["a", "b"].forEach((copy) => localStorage.setItem(`copy-${copy}\\boards`, "[{")),
  );
  const damaged = await page.evaluate(() => ({ ...localStorage }));
  await page.reload();
  await expect(page.getByText("Your boards can't be read")).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(damaged);

  await button(page, "Keep it and start again").click();
  await expect(page.getByText("No boards yet")).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toEqual(
    expect.arrayContaining(Object.values(damaged)),
  );
});

test("two tabs never lose each other's saves, even of one board", async ({ page, context }) => {
  await openWith(page, morning());
  const other = await context.newPage();
  await other.goto("/");
  await buildByHand(page, "bath");
  await buildByHand(other, "apple or banana", "Choice");
  await saveToHome(page);
  await saveToHome(other);
  await expect(boardCard(page, "Choice")).toBeVisible();

  for (const tab of [page, other]) await fromBoardMenu(tab, "Morning", "Edit");
  await textbox(page, "Title").fill("School day");
  await textbox(other, "Title").fill("Weekend");
  await saveToHome(page);
  await saveToHome(other);
  await expect.poll(() => titles(page)).toEqual(["Choice", "Routine", "School day", "Weekend"]);
});

test("an unexpected error shows a calm screen with a way back", async ({ page }) => {
  const data = morning();
  await page.route("**/deferred-*.js", (route) => route.abort());
  await openWith(page, data, "/settings");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Back to boards").click();
  await fromBoardMenu(page, "Morning", "Edit");
  await expectLabels(page, ["Toilet", "Shoes"]);
  expect(await storedData(page)).toEqual(data);
});
