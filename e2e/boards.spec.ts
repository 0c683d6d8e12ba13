import { openWith, sampleData, storedData } from "./support/data";
import {
  boardCard,
  button,
  checkbox,
  expect,
  radio,
  test,
  textbox,
  toggle,
} from "./support/fixtures";
import { buildByHand, expectLabels, fromBoardMenu, saveToHome } from "./support/flows";

const morning = () =>
  sampleData([
    {
      title: "Morning",
      steps: [
        ["Toilet", "toilet"],
        ["Shoes", "shoes"],
        ["Bus", "bus"],
      ],
    },
  ]);

async function savedSteps(page) {
  const { steps, pictures } = await storedData(page);
  return steps.map(({ label, pictureId }) => ({
    label,
    ...pictures.find(({ id }) => id === pictureId),
  }));
}

test("acceptance 1: a first launch has a profile, no boards and no sign-in", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("No boards yet")).toBeVisible();
  await expect(button(page, "Create")).toBeVisible();
  await expect(page.getByText(/sign in|log in/i)).toHaveCount(0);
  expect((await storedData(page)).profiles).toHaveLength(1);
});

test("one line and four taps make a routine that survives a reload and plays through", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "New board").click();
  await button(page, "Build myself").click();
  await expect(textbox(page, "Add steps")).toBeFocused();
  await page.keyboard.type("breakfast, brush teeth, shoes, swimming");
  await button(page, "Save").click();
  await expect(boardCard(page, "Routine")).toBeVisible();
  const keys = (await savedSteps(page)).map(({ builtinKey }) => builtinKey);
  expect(keys).toEqual(["eat-breakfast", "brush-teeth", "shoes", "swim"]);

  await page.reload();
  await boardCard(page, "Routine").click();
  for (const label of ["Breakfast", "Brush teeth", "Shoes", "Swimming"]) {
    await page.waitForTimeout(600);
    await checkbox(page, label).click();
  }
  await expect(page.getByText("All done")).toBeVisible();
});

test("acceptance 2: a first/then board built by hand shows two panels", async ({ page }) => {
  await page.goto("/");
  await buildByHand(page, "first homework then tablet", "First/then");
  await button(page, "Step 2 picture").click();
  await textbox(page, "Search pictures").fill("banana");
  await button(page, "Banana").click();
  await saveToHome(page);
  expect((await savedSteps(page)).map(({ builtinKey }) => builtinKey)).toEqual([
    "homework",
    "banana",
  ]);

  await boardCard(page, "First/then").click();
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  await expect(checkbox(page, "Homework")).toBeVisible();
  await expect(checkbox(page, "Tablet")).toBeVisible();
});

test("acceptance 3: a third step blocks saving a first/then board", async ({ page }) => {
  await openWith(page, sampleData([{ title: "Out", type: "firstThen", steps: ["Shoes", "Park"] }]));
  await fromBoardMenu(page, "Out", "Edit");
  await textbox(page, "Add steps").fill("ice cream");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("exactly 2 steps. Remove 1 step.");
  await expectLabels(page, ["Shoes", "Park", "Ice cream"]);
  expect((await storedData(page)).steps).toHaveLength(2);
});

test("a pasted list keeps its lines", async ({ page }) => {
  await page.goto("/");
  await buildByHand(page, "- Fish and chips\r\n- After school club\r\n\r\n- Bath\r\n");
  await expectLabels(page, ["Fish and chips", "After school club", "Bath"]);
  await expect(textbox(page, "Add steps")).toHaveValue("");
});

test("every way back asks before discarding", async ({ page }) => {
  await openWith(page, morning());
  await fromBoardMenu(page, "Morning", "Edit");
  await textbox(page, "Step 1 label").fill("Potty");
  await button(page, "Step 1 picture").click();
  await expect(page.getByText("Matches")).toBeVisible();
  await page.goBack();

  const ways = [
    () => button(page, "Back").click(),
    () => page.evaluate(() => history.back()),
    () => page.evaluate(() => history.forward()),
    () => page.evaluate(() => history.back()),
  ];
  for (const goBack of ways) {
    await expectLabels(page, ["Potty", "Shoes", "Bus"]);
    await goBack();
    await button(page, "Keep editing").click();
  }
  await page.evaluate(() => history.back());
  await button(page, "Discard").click();
  await expect(boardCard(page, "Morning")).toBeVisible();
  expect((await savedSteps(page))[0].label).toBe("Toilet");
});

test("browser Back leaves an unchanged board without a question", async ({ page }) => {
  await openWith(page, morning());
  await fromBoardMenu(page, "Morning", "Edit");
  await expectLabels(page, ["Toilet", "Shoes", "Bus"]);
  await page.evaluate(() => history.back());
  await expect(boardCard(page, "Morning")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a finger drags a step by its handle", async ({ page }) => {
    await openWith(page, morning());
    await fromBoardMenu(page, "Morning", "Edit");
    const handle = page.getByRole("img", { name: "Drag to reorder step 1" });
    await handle.hover();
    const { x, y } = await handle.boundingBox();
    const screen = await page.context().newCDPSession(page);
    const touch = (type, down?) =>
      screen.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: down ? [{ x: x + 20, y: y + down }] : [],
      });
    await touch("touchStart", 30);
    for (let down = 40; down <= 220; down += 10) {
      await page.waitForTimeout(30);
      await touch("touchMove", down);
    }
    await touch("touchEnd");
    await expectLabels(page, ["Shoes", "Bus", "Toilet"]);
  });
});

test("a board's style redraws its pictures, one step can differ, and the next board starts in it", async ({
  page,
}) => {
  await openWith(page, morning());
  await fromBoardMenu(page, "Morning", "Edit");
  await button(page, "Board options").click();
  await radio(page, "Pictogram").click();
  await toggle(page, "One-step mode").click();
  await button(page, "Done").click();
  await button(page, "Step 3 picture").click();
  await button(page, "Picture options").click();
  await radio(page, "Realistic").click();
  await button(page, "Done").click();
  await button(page, "Back").click();
  await saveToHome(page);
  expect((await savedSteps(page)).map(({ style }) => style)).toEqual([
    "pictogram",
    "pictogram",
    "realistic",
  ]);
  expect((await storedData(page)).boards[0]).toMatchObject({
    style: "pictogram",
    oneStepMode: true,
  });

  await page.reload();
  await buildByHand(page, "bath");
  await expect(button(page, "Board options")).toHaveAccessibleDescription(/Pictogram/);
});

test("a likeness redraws the profile's boards at once", async ({ page }) => {
  await openWith(page, sampleData([{ title: "Teeth", steps: [["Teeth", "brush-teeth"]] }]));
  const picture = boardCard(page, "Teeth").locator("svg");
  const before = await picture.screenshot();
  await button(page, "Switch profile").click();
  await button(page, "Edit profile").click();
  await toggle(page, "Likeness").click();
  await radio(page, "Dark").click();
  await radio(page, "Wheelchair").click();
  await saveToHome(page);
  expect((await picture.screenshot()).equals(before)).toBe(false);
  expect((await storedData(page)).profiles[0].likeness).toEqual({
    skinTone: "dark",
    hairColour: null,
    hairStyle: null,
    glasses: null,
    mobilityAid: "wheelchair",
  });
});

test("a long label shows whole, and Enter ends its editing", async ({ page }) => {
  await page.goto("/");
  await buildByHand(page, "shoes");
  const label = textbox(page, "Step 1 label");
  await label.fill("Wait in the waiting room with a big book");
  await label.press("Enter");
  await expect(label).not.toBeFocused();
  await expect(label).not.toHaveValue(/\n/);
  const hidden = await label.evaluate((field) => [
    field.scrollWidth - field.clientWidth,
    field.scrollHeight - field.clientHeight,
  ]);
  expect(hidden).toEqual([0, 0]);
});

test("an empty profile says when other profiles have boards", async ({ page }) => {
  await openWith(page, sampleData([{ title: "Morning", steps: ["Bus"] }]));
  await button(page, "Switch profile").click();
  await button(page, "Add profile").click();
  await textbox(page, "Name").fill("Second");
  await saveToHome(page);
  await expect(page.getByText("Other profiles have boards.")).toBeVisible();
});
