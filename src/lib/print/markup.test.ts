import { fileName } from "./fileName";
import { boardMarkup, type PageLayout, type PrintBoard } from "./markup";
import { A4, LETTER, paperFor } from "./paper";

const board = (changes: Partial<PrintBoard> = {}): PrintBoard => ({
  title: "Morning",
  type: "routine",
  language: "en",
  steps: [
    { label: "Shoes", picture: { svg: "<svg><path/></svg>" } },
    { label: "Park", picture: { bytes: Uint8Array.of(255, 216, 255) } },
  ],
  ...changes,
});
const markup = (changes?: Partial<PrintBoard>, layout: PageLayout = "onePage") =>
  boardMarkup(board(changes), { layout, paper: A4, headings: { first: "First", then: "Then" } });

test("pictures are inline", () => {
  expect(markup()).toContain("<svg><path/></svg>");
  expect(markup()).toContain('src="data:image/jpeg;base64,/9j/"');
});

test("a file that is no picture prints as words alone", () => {
  const html = markup({ steps: [{ label: "Park", picture: { bytes: Uint8Array.of(1) } }] });
  expect(html).toContain("Park");
  expect(html).not.toContain("<img");
});

test.each(["onePage", "stepPerPage"] as const)("only first/then has headings on %s", (layout) => {
  expect(markup({ type: "firstThen" }, layout)).toMatch(/<h2>First<.*Shoes.*<h2>Then<.*Park/s);
  expect(markup({ type: "choice" }, layout)).not.toContain("<h2>");
});

test("markup in a title or label stays text", () => {
  const text = `</title><u a="1">&amp;`;
  const html = markup({ title: text, steps: [{ label: text, picture: null }] });
  expect(html).not.toContain("<u");
  expect(html.split("&#60;/title&#62;&#60;u a=&#34;1&#34;&#62;&#38;amp;")).toHaveLength(4);
});

test.each([
  ["ar-EG", "rtl"],
  ["he", "rtl"],
  ["pa-Arab", "rtl"],
  ["ug-Latn", "ltr"],
  ["arn", "ltr"],
])("a board in %s runs %s", (language, direction) => {
  expect(markup({ language })).toContain(`<html lang="${language}" dir="${direction}">`);
});

test.each([
  ["US", LETTER],
  ["mx", LETTER],
  ["GB", A4],
  [null, A4],
])("the paper follows the region %s", (region, paper) => {
  expect(paperFor(region)).toBe(paper);
});

test.each([
  ["../../a\\b: c?", "a-b-c.pdf"],
  ["सुबह का काम", "सुबह-का-काम.pdf"],
  ["☀️ 🎒", "board.pdf"],
  ["𠮷".repeat(70), `${"𠮷".repeat(60)}.pdf`],
])("the title %s makes a safe file name", (title, expected) => {
  expect(fileName(title, "pdf")).toBe(expected);
});
