import { openWith, sampleData } from "./support/data";
import { boardCard, button, checkbox, expect, test, textbox } from "./support/fixtures";
import { atRest, family, tour } from "./support/tour";

test.use({ serviceWorkers: "block" });

test("Home works before any artwork or other screen has loaded", async ({ page }) => {
  const startUp: Promise<string>[] = [];
  await page.route("**/*.js", async (route) => {
    if (!/\/(entry|__common|__expo-metro-runtime)-/.test(route.request().url())) return;
    const response = await route.fetch();
    startUp.push(response.text());
    await route.fulfill({ response });
  });
  await openWith(page, family);
  await expect(boardCard(page, "Morning")).toBeVisible();
  await expect(page.locator("svg")).toHaveCount(0);
  expect((await Promise.all(startUp)).join()).not.toMatch(/<path |brush-hair/);
});

test("pictures on one screen share no id, and each refers to its own", async ({ page }) => {
  const twice = ["brush-teeth", "brush-teeth", "apple", "apple", "bus", "bus"];
  const steps = twice.map((key, index): [string, string] => [`Step ${index}`, key]);
  await openWith(page, sampleData([{ title: "Twice", style: "realistic", steps }]));
  await boardCard(page, "Twice").click();
  await expect(page.getByRole("checkbox").locator("svg")).toHaveCount(6);
  const ids = await page.locator("svg [id]").evaluateAll((all) => all.map(({ id }) => id));
  expect(ids.length).toBeGreaterThan(20);
  expect(new Set(ids).size).toBe(ids.length);
  const strays = await page
    .locator("svg")
    .evaluateAll((pictures) =>
      pictures.flatMap((svg) =>
        [...svg.innerHTML.matchAll(/url\((#[^)]+)\)/g)].filter(([, id]) => !svg.querySelector(id)),
      ),
    );
  expect(strays).toEqual([]);
});

test("a key from a later release shows its words", async ({ page }) => {
  await openWith(page, sampleData([{ title: "New", steps: [["Moon walk", "not-a-key"]] }]));
  await expect(boardCard(page, "New").locator('[data-picture-text="Moon walk"]')).toBeVisible();
  await boardCard(page, "New").click();
  await expect(checkbox(page, "Moon walk")).toHaveText(/Moon walk/);
  await expect(checkbox(page, "Moon walk").locator("svg")).toHaveCount(0);
});

test("the picker lists every match once typing pauses, and picks the one shown", async ({
  page,
}) => {
  await tour.picker(page);
  await textbox(page, "Search pictures").pressSequentially("play");
  await atRest(page);
  expect(
    await page
      .getByRole("button")
      .filter({ has: page.locator("svg") })
      .count(),
  ).toBeGreaterThan(12);
  await textbox(page, "Search pictures").fill("banana");
  await button(page, "Banana").click();
  await expect(button(page, "Step 5 picture")).toHaveAccessibleDescription("Banana");
});
