import { openWith, sampleData, storedData } from "./support/data";
import { boardCard, button, checkbox, expect, radio, test, textbox } from "./support/fixtures";
import { askForDraft, expectLabels, saveToHome } from "./support/flows";

const pictureFiles = (page) =>
  page.evaluate(async () => {
    let count = 0;
    for (const { name } of await indexedDB.databases()) {
      const open = indexedDB.open(name);
      await new Promise((done) => (open.onsuccess = done));
      for (const store of open.result.objectStoreNames) {
        const counting = open.result.transaction(store).objectStore(store).count();
        count += await new Promise<number>(
          (done) => (counting.onsuccess = () => done(counting.result)),
        );
      }
      open.result.close();
    }
    return count;
  });

const kinds = async (page) => {
  const { steps, pictures } = await storedData(page);
  return steps
    .map(({ pictureId }) => pictures.find(({ id }) => id === pictureId))
    .map(({ kind, builtinKey }) => builtinKey ?? kind);
};

test("a sentence goes through consent and the gateway, and plays through", async ({ page }) => {
  await page.goto("/");
  await askForDraft(page, "First homework then TV", "First/then");
  await button(page, "Share and generate").click();
  await expectLabels(page, ["Homework", "TV"]);
  expect((await storedData(page)).boards).toEqual([]);
  await saveToHome(page);
  expect(await kinds(page)).toEqual(["generated", "generated"]);

  await page.reload();
  await boardCard(page, "First homework then TV").click();
  await expect(checkbox(page, "TV").locator("img")).toHaveJSProperty("complete", true);
  await checkbox(page, "Homework").click();
  await page.waitForTimeout(600);
  await checkbox(page, "TV").click();
  await expect(page.getByText("All done")).toBeVisible();
});

test("a failed picture can be retried or chosen, and is never saved grey", async ({ page }) => {
  await page.route("**/v1/picture", (route) => route.fulfill({ status: 502 }));
  await page.goto("/");
  await askForDraft(page, "shoes, coat, bus");
  await button(page, "Share and generate").click();
  await expect(button(page, "Retry")).toHaveCount(3);
  await page.unrouteAll();
  await button(page, "Retry").first().click();
  await expect(page.getByText("1 of 3 pictures")).toBeVisible();

  await button(page, "Choose picture").first().click();
  await textbox(page, "Search pictures").fill("banana");
  await button(page, "Banana").click();
  await expect(button(page, "Retry")).toHaveCount(1);
  await saveToHome(page);
  expect(await kinds(page)).toEqual(["generated", "banana", "bus"]);
});

test("Cancel and Discard leave no file, and Cancel returns to the sentence as typed", async ({
  page,
}) => {
  await page.route("**/v1/picture", (route) => {
    if (route.request().postDataJSON().label !== "Bus") void route.continue();
  });
  await page.goto("/");
  await askForDraft(page, "shoes,  coat, bus");
  await button(page, "Share and generate").click();
  await expect(page.getByText("2 of 3 pictures")).toBeVisible();
  const aborted = page.waitForEvent("requestfailed");
  await button(page, "Cancel").click();
  await aborted;
  await expect(textbox(page, "Sentence")).toHaveValue("shoes,  coat, bus");
  await expect.poll(() => pictureFiles(page)).toBe(0);

  await button(page, "Suggest").click();
  await button(page, "Share and generate").click();
  await expect(page.getByText("2 of 3 pictures")).toBeVisible();
  await button(page, "Use built-in pictures").click();
  await expectLabels(page, ["Shoes", "Coat", "Bus"]);
  expect(await pictureFiles(page)).toBe(2);
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(page.getByText("No boards yet")).toBeVisible();
  await expect.poll(() => pictureFiles(page)).toBe(0);
});

test("one picture is generated again, in any style, behind the same consent", async ({ page }) => {
  await openWith(page, sampleData([{ title: "Out", steps: ["Sam's shoes"] }], { name: "Sam" }));
  const sent = [];
  page.on("request", (request) => request.method() === "POST" && sent.push(request.postDataJSON()));
  await button(page, "More for Out").click();
  await button(page, "Edit").click();
  await button(page, "Step 1 picture").click();
  await button(page, "Picture options").click();
  await radio(page, "Realistic").click();
  await button(page, "Generate with AI").click();
  await expect(page.getByText("Removed before sending: Sam's")).toBeVisible();
  expect(sent).toEqual([]);
  await button(page, "Share and generate").click();
  await saveToHome(page);
  expect(sent).toEqual([{ label: "shoes", style: "realistic" }]);
  expect((await storedData(page)).pictures).toMatchObject([
    { kind: "generated", style: "realistic" },
  ]);
});

test("steps past the board's limit are said to be left out", async ({ page }) => {
  await page.goto("/");
  await askForDraft(page, "shoes, coat, bus", "First/then");
  await button(page, "Share and generate").click();
  await expectLabels(page, ["Shoes", "Coat"]);
  await expect(page.getByText("1 more step was left out")).toBeVisible();
});
