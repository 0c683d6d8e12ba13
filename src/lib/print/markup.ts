import { fromByteArray } from "base64-js";

import type { BoardType } from "@/constants/boards";
import { IMAGE_MEDIA_TYPES, imageKind } from "@/lib/imageKind";

import { readsRightToLeft } from "../direction";
import { arrangeCards, type Box, CARD_GAP, type CardLayout, fitFontSize, LINE_HEIGHT } from "./fit";
import type { Paper } from "./paper";

export const PAGE_LAYOUTS = ["onePage", "stepPerPage"] as const;
export type PageLayout = (typeof PAGE_LAYOUTS)[number];

/** `svg` is the app's own artwork and goes in as markup. Null is the words-only card. */
export type PrintPicture = { svg: string } | { bytes: Uint8Array } | null;

export type PrintBoard = {
  title: string;
  type: BoardType;
  language: string;
  steps: { label: string; picture: PrintPicture }[];
};

export type PrintJob = { html: string; title: string; paper: Paper };

type PrintOptions = { layout: PageLayout; paper: Paper; headings: { first: string; then: string } };

// In millimetres. A page is shorter than its paper, since one that fills it adds a blank page.
const PAGE = { width: 180, top: 14, spare: 40 };
const TITLE = { height: 14, gap: 4, size: 9 };
const HEADING_HEIGHT = 13;

/** A whole HTML document that needs no other file. */
export function boardMarkup(board: PrintBoard, { layout, paper, headings }: PrintOptions): string {
  const height = paper.heightMm - PAGE.spare;
  const area = { width: PAGE.width, height: height - PAGE.top - TITLE.height - TITLE.gap };
  const isFirstThen = board.type === "firstThen";
  const perPage = layout === "onePage" ? board.steps.length : 1;
  const grid = arrangeCards(perPage, area, isFirstThen ? HEADING_HEIGHT : 0);

  const cards = board.steps.map((step, index) => {
    const heading = index === 0 ? headings.first : headings.then;
    const number = board.type === "routine" ? `<b>${index + 1}</b>` : "";
    const card = `<div class="card">${cardContents(step, grid)}${number}</div>`;
    return `<div>${isFirstThen ? `<h2>${escapeText(heading)}</h2>` : ""}${card}</div>`;
  });
  const title = fitted("h1", board.title, { width: PAGE.width, height: TITLE.height }, TITLE.size);
  const pages = (layout === "onePage" ? [cards.join("")] : cards).map(
    (contents) => `<section>${title}<div class="cards">${contents}</div></section>`,
  );

  const direction = readsRightToLeft(board.language) ? "rtl" : "ltr";
  return `<!DOCTYPE html>
<html lang="${escapeText(board.language)}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=760">
<title>${escapeText(board.title)}</title>
<style>${styleSheet(paper, height, grid)}</style>
</head>
<body>${pages.join("\n")}</body>
</html>`;
}

function cardContents({ label, picture }: PrintBoard["steps"][number], grid: CardLayout): string {
  const art = pictureMarkup(picture);
  if (art) {
    const words = fitted("p", label, grid.label, grid.label.height * 0.45);
    return `<div class="picture">${art}</div>${words}`;
  }
  const whole = { width: grid.label.width, height: grid.picture + grid.label.height };
  // Clear of the step's number in the corner.
  return fitted("p", label, { ...whole, height: whole.height * 0.65 }, grid.picture * 0.22);
}

function pictureMarkup(picture: PrintPicture): string | null {
  if (!picture) return null;
  if ("svg" in picture) return picture.svg;
  const kind = imageKind(picture.bytes);
  // iOS ignores local files when it prints, so pictures are inline.
  const source = kind && `data:${IMAGE_MEDIA_TYPES[kind]};base64,${fromByteArray(picture.bytes)}`;
  return source && `<img alt="" src="${source}">`;
}

function fitted(tag: "h1" | "p", text: string, box: Box, largest: number): string {
  const style = `height:${mm(box.height)};font-size:${mm(fitFontSize(text, box, largest))}`;
  return `<${tag} style="${style}"><span dir="auto">${escapeText(text)}</span></${tag}>`;
}

function styleSheet(paper: Paper, height: number, grid: CardLayout): string {
  const { columns, padding, picture, label } = grid;
  const number = Math.max(5, picture * 0.11);
  return `
@page { size: ${paper.name} portrait; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { background: #fff; color: #232738; -webkit-text-size-adjust: none }
body { font-family: system-ui, sans-serif; line-height: ${LINE_HEIGHT} }
section { width: ${mm(PAGE.width)}; height: ${mm(height)}; margin: 0 auto;
  padding-top: ${mm(PAGE.top)}; overflow: hidden; break-inside: avoid }
section + section { break-before: page; page-break-before: always }
h1, p, b { display: flex; align-items: center; justify-content: center; text-align: center;
  font-weight: 700; overflow-wrap: anywhere }
h1 { margin-bottom: ${mm(TITLE.gap)} }
h2 { height: ${mm(HEADING_HEIGHT)}; font-size: 8mm; text-align: center }
.cards { display: grid; grid-template-columns: repeat(${columns}, ${mm(label.width + 2 * padding)});
  gap: ${mm(CARD_GAP)}; justify-content: center }
.card { position: relative; display: flex; flex-direction: column; align-items: center;
  justify-content: center; height: ${mm(picture + label.height + 2 * padding)};
  border: 0.4mm solid #71769b; border-radius: ${mm(padding * 1.5)} }
.card p { width: ${mm(label.width)} }
.picture > * { display: block; width: ${mm(picture)}; height: ${mm(picture)} }
img { object-fit: cover; border-radius: ${mm(padding * 0.75)} }
b { position: absolute; top: ${mm(padding / 2)}; inset-inline-start: ${mm(padding / 2)};
  width: ${mm(number)}; height: ${mm(number)}; font-size: ${mm(number * 0.56)};
  border: 0.3mm solid #71769b; border-radius: 50%; background: #fff;
  -webkit-print-color-adjust: exact; print-color-adjust: exact }
`;
}

function mm(length: number): string {
  return `${Math.floor(length * 100) / 100}mm`;
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
