import { openWith, sampleData, storedData } from "./support/data";
import { button, expect, test as base, textbox, toggle } from "./support/fixtures";
import { askForDraft, expectLabels, saveToHome } from "./support/flows";

/** `sent` gives what the stand-in has logged since the test began. */
const test = base.extend<{ sent: () => Promise<{ path: string; body: unknown }[]> }>({
  async sent({ request }, provide) {
    const log = async () => (await request.get("/stand-in/log")).json();
    const earlier = (await log()).length;
    await provide(async () => (await log()).slice(earlier));
  },
});
test.use({ gatewayEnv: { GATEWAY_STAND_IN: "ok" } });

const LABELS = ["Wake up", "Get dressed", "Breakfast", "Brush teeth"];

test("acceptance 4: Cancel on the consent sheet sends nothing", async ({ page, sent }) => {
  await page.goto("/");
  await askForDraft(page, "getting ready for school");
  await toggle(page, "Remember").click();
  await button(page, "Cancel").click();
  await expect(textbox(page, "Sentence")).toHaveValue("getting ready for school");

  await button(page, "Suggest").click();
  await expect(page.getByText("“getting ready for school”")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await sent()).toEqual([]);
});

test("acceptance 5: requests hold the sentence, options and likeness, and no name or image", async ({
  page,
  sent,
}) => {
  const likeness = {
    skinTone: "brown",
    hairColour: null,
    hairStyle: "curly",
    glasses: true,
    mobilityAid: null,
  } as const;
  await openWith(
    page,
    sampleData([{ title: "Private", steps: ["Secret"] }], { name: "Sam", likeness }),
  );
  await askForDraft(page, "SAM gets ready for Sam's school");
  await expect(page.getByText("“gets ready for school”")).toBeVisible();
  await button(page, "Share and generate").click();
  await expectLabels(page, LABELS);

  const [labels, ...pictures] = await sent();
  expect(labels).toEqual({
    path: "/v1/labels",
    body: {
      sentence: "gets ready for school",
      language: "en-GB",
      style: "illustration",
      boardType: "routine",
    },
  });
  const picture = (label) => ({
    path: "/v1/picture",
    body: {
      label,
      style: "illustration",
      likeness: { skinTone: "brown", hairStyle: "curly", glasses: true },
    },
  });
  expect(new Set(pictures)).toEqual(new Set(LABELS.map(picture)));
});

test("acceptance 6: a draft's step is renamed and dragged to the top", async ({ page }) => {
  await page.goto("/");
  await askForDraft(page, "our morning");
  await button(page, "Share and generate").click();
  await textbox(page, "Step 3 label").fill("Eat toast");

  const handle = (number) => page.getByRole("img", { name: `Drag to reorder step ${number}` });
  const top = await handle(1).boundingBox();
  await handle(3).hover();
  await page.mouse.down();
  await page.mouse.move(top.x + 20, top.y + 10, { steps: 25 });
  await page.mouse.up();
  const order = ["Eat toast", "Wake up", "Get dressed", "Brush teeth"];
  await expectLabels(page, order);

  await saveToHome(page);
  const { steps } = await storedData(page);
  expect(steps.map(({ position, label }) => [position, label])).toEqual([...order.entries()]);
});

test("acceptance 7: offline shows the message, and its link carries the sentence over", async ({
  page,
  context,
  sent,
}) => {
  await page.goto("/");
  await button(page, "New board").click();
  await expect(button(page, "Build myself")).toBeVisible();
  await context.setOffline(true);
  await button(page, "Suggest from a sentence").click();
  await expect(
    page.getByText("Suggestions need a connection. You can build the board yourself."),
  ).toBeVisible();
  await textbox(page, "Sentence").fill("bath then story");
  await page.getByRole("link", { name: "Build myself" }).click();
  await expectLabels(page, ["Bath", "Story"]);
  await context.setOffline(false);
  expect(await sent()).toEqual([]);
});
