import type { Page } from "@playwright/test";
import { PDFDocument } from "pdf-lib";

import { boardMarkup, PAGE_LAYOUTS } from "@/lib/print/markup";
import { A4, LETTER } from "@/lib/print/paper";

import type { SampleBoard } from "../test/boards";
import { sidewaysPhoto } from "../test/photo";
import { openWith, sampleData } from "./support/data";
import { download, openPicker, savePhoto } from "./support/files";
import { button, expect, radio, test } from "./support/fixtures";

const PAPERS = [
  { locale: "en-GB", points: [595, 842] },
  { locale: "en-US", points: [612, 792] },
];

const routine = (count: number): SampleBoard => ({
  title: `Routine of ${count}`,
  steps: Array.from({ length: count }, (_, index) => [
    `Step ${index + 1}`,
    index % 2 ? "bus" : "brush-teeth",
  ]),
});

async function openExport(page: Page, title: string) {
  await button(page, `More for ${title}`).click();
  await button(page, "Export").click();
}

/** Presses a button, and returns the markup of the frame that Chromium is then asked to print. */
async function printed(page: Page, name: string): Promise<string> {
  const markup = await page.evaluateHandle(() => ({
    ready: new Promise<string>((resolve) => {
      // Captured, so that it runs before the app's own load handler prints.
      const listen = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow!.addEventListener("beforeprint", () => resolve(target.srcdoc));
      };
      document.addEventListener("load", listen, true);
    }),
  }));
  await button(page, name).click();
  return markup.evaluate(({ ready }) => ready);
}

/** The size in points of each page of a real PDF. */
async function pdfPages(page: Page, html: string): Promise<number[][]> {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await PDFDocument.load(await paper.pdf({ preferCSSPageSize: true }));
  await paper.close();
  return pdf.getPages().map((sheet) => [sheet.getWidth(), sheet.getHeight()].map(Math.round));
}

test("acceptance 11: a PDF has a page for each of 1, 4 and 20 steps, on A4 and Letter", async ({
  browser,
  baseURL,
}) => {
  for (const { locale, points } of PAPERS) {
    const page = await (await browser.newContext({ locale, baseURL })).newPage();
    await openWith(page, sampleData([1, 4, 20].map(routine)));
    for (const count of [1, 4, 20]) {
      await openExport(page, `Routine of ${count}`);
      expect(await pdfPages(page, await printed(page, "Print"))).toEqual([points]);

      await radio(page, "One step per page").click();
      const pages = await pdfPages(page, await printed(page, "Save PDF"));
      expect(pages).toEqual(Array(count).fill(points));
      await button(page, "Back").click();
    }
    await page.context().close();
  }
});

test("Share downloads pages with the photo inline and markup kept as text", async ({ page }) => {
  const label = "<img src=x> & <b>bold</b>";
  await openWith(page, sampleData([{ title: "Tea/TV", type: "firstThen", steps: ["Tea", label] }]));
  await openPicker(page, "Tea/TV");
  await savePhoto(page, await sidewaysPhoto());
  await openExport(page, "Tea/TV");
  const { name, buffer } = await download(page, "Share");

  const file = await page.context().newPage();
  await file.setContent(buffer.toString());
  expect(name).toBe("Tea-TV.html");
  await expect(file.locator("h1, h2, p")).toHaveText(["Tea/TV", "First", "Tea", "Then", label]);
  await expect(file.locator("img[src^='data:']")).toHaveJSProperty("naturalWidth", 768);
});

test("the longest labels of each script stay inside their cards and on the page", async ({
  page,
}) => {
  const labels = ["W", "m i ", "Щ", "ش ", "ज्ञा", "ஔ", "刷", "한", "ก้", "🙂", "Zähne putzen "].map(
    (text) =>
      [...new Intl.Segmenter().segment(text.repeat(40))]
        .slice(0, 40)
        .map(({ segment }) => segment)
        .join(""),
  );
  const headings = { first: "First", then: "Then" };
  for (const paper of [A4, LETTER]) {
    for (const layout of PAGE_LAYOUTS) {
      for (let count = 1; count <= 20; count++) {
        const steps = Array.from({ length: count }, (_, index) => ({
          label: labels[(index + count) % labels.length]!,
          picture: index % 3 === 2 ? null : { svg: "<svg></svg>" },
        }));
        const type = count === 2 ? "firstThen" : "routine";
        const board = { title: steps[0]!.label, type, language: "en", steps } as const;
        await page.setContent(boardMarkup(board, { layout, paper, headings }));

        const spilled = await page.locator("span, .card").evaluateAll((elements) =>
          elements.flatMap((element) => {
            const inner = element.getBoundingClientRect();
            const outer = element.parentElement!.closest("h1, p, section")!.getBoundingClientRect();
            const spills = inner.bottom > outer.bottom + 1 || inner.right > outer.right + 1;
            return spills ? [element.textContent] : [];
          }),
        );
        expect.soft(spilled, `${count} steps, ${layout}, ${paper.name}`).toEqual([]);
      }
    }
  }
});

test("a board that is gone says so", async ({ page }) => {
  await openWith(page, sampleData([]), "/export?boardId=gone");
  await expect(page.getByRole("alert")).toContainText("no longer on this device");
});
