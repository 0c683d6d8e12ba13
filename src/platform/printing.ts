import { Directory, File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import { fileName } from "@/lib/print/fileName";
import type { PrintJob } from "@/lib/print/markup";

import { clearCache } from "./documentsCache";
import { shareFile } from "./sharing";
import { FILE_TYPES } from "./sharingTypes";

const POINTS_PER_MM = 72 / 25.4;

// The system's dialogs reject with these when the user closes them.
const CANCELLED = ["ERR_PRINT_INCOMPLETE", "ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

/** False on the web, where only the browser's print dialog can make a PDF. */
export const MAKES_PDF_FILES: boolean = true;

/** Saves the PDF in a folder that the user picks. Resolves to whether a file is known to be saved. */
export async function savePdf(job: PrintJob): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(ignoreCancel);
  if (!folder) return false;
  const bytes = await (await makePdf(job)).bytes();

  const taken = new Set(folder.list().map(({ name }) => name.normalize("NFC").toLowerCase()));
  let name = fileName(job.title, "pdf");
  for (let copy = 2; taken.has(name.toLowerCase()); copy++) {
    name = fileName(job.title, `${copy}.pdf`);
  }
  const file = folder.createFile(name, FILE_TYPES.pdf.mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return true;
}

export async function printPages(job: PrintJob): Promise<void> {
  await printAsync({ uri: (await makePdf(job)).uri }).catch(ignoreCancel);
}

export async function sharePages(job: PrintJob): Promise<void> {
  const bytes = await (await makePdf(job)).bytes();
  await shareFile({ name: fileName(job.title, "pdf"), type: "pdf", fill: (write) => write(bytes) });
}

async function makePdf({ html, paper }: PrintJob): Promise<File> {
  // Android reads a PDF after printAsync resolves, so each one stays until the next is made.
  clearCache(["Print"]);
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(paper.widthMm * POINTS_PER_MM),
    height: Math.round(paper.heightMm * POINTS_PER_MM),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android would otherwise apply the system's font scale and overflow the cards.
    textZoom: 100,
  });
  return new File(uri);
}

function ignoreCancel(error: { code?: string }): null {
  if (CANCELLED.includes(error.code ?? "")) return null;
  throw error;
}
