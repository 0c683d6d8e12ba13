import { WORDS_ONLY_KEY } from "@/constants/pictures";
import { i18n } from "@/i18n";
import type { ShownBoard, ShownStep } from "@/lib/boards/lookup";
import { boardMarkup, type PageLayout, type PrintJob, type PrintPicture } from "@/lib/print/markup";
import { loadPicture, scopeIds } from "@/pictures/draw";
import { printPages, savePdf, sharePages } from "@/platform/printing";
import { devicePaper } from "@/platform/printingPaper";

import { readStoredPicture } from "./backupFiles";

const ACTIONS = { pdf: savePdf, print: printPages, share: sharePages };
export type ExportAction = keyof typeof ACTIONS;

/** Only "saved" is certain: the print and share dialogs do not tell what the user chose. */
export async function exportBoard(
  shown: ShownBoard,
  layout: PageLayout,
  action: ExportAction,
): Promise<"saved" | "failed" | null> {
  try {
    return (await ACTIONS[action](await printJob(shown, layout))) ? "saved" : null;
  } catch {
    return "failed";
  }
}

async function printJob(
  { board, steps, likeness }: ShownBoard,
  layout: PageLayout,
): Promise<PrintJob> {
  const pictureOf = async ({ id, picture }: ShownStep): Promise<PrintPicture> => {
    if (picture.kind !== "builtin") {
      const bytes = await readStoredPicture(picture.localPath);
      return bytes && { bytes };
    }
    const key = picture.builtinKey ?? WORDS_ONLY_KEY;
    const svg = await loadPicture({ key, style: picture.style ?? board.style, likeness });
    return svg === null ? null : { svg: scopeIds(svg, id) };
  };
  const cards = await Promise.all(
    steps.map(async (step) => ({ label: step.label, picture: await pictureOf(step) })),
  );

  const paper = devicePaper();
  const headings = { first: i18n.t("exporting.first"), then: i18n.t("exporting.then") };
  const html = boardMarkup({ ...board, steps: cards }, { layout, paper, headings });
  return { html, title: board.title, paper };
}
