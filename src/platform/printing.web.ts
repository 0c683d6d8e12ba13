import { fileName } from "@/lib/print/fileName";
import type { PrintJob } from "@/lib/print/markup";

import { clearCache, PRINT_FRAME_ID } from "./documentsCache.web";
import { shareFile } from "./sharing";

export const MAKES_PDF_FILES: boolean = false;

/** The print dialog offers "Save as PDF", and never tells what the user chose. */
export async function savePdf(job: PrintJob): Promise<boolean> {
  await printPages(job);
  return false;
}

/** expo-print would print the app's own page, so the markup is printed from a frame. */
export async function printPages({ html }: PrintJob): Promise<void> {
  // Phone browsers read the frame after print() returns, so it stays until the next one.
  clearCache();
  const frame = Object.assign(document.createElement("iframe"), { id: PRINT_FRAME_ID });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Downloads the pages as one HTML file that opens and prints anywhere. */
export async function sharePages({ html, title }: PrintJob): Promise<void> {
  const bytes = new TextEncoder().encode(html);
  await shareFile({ name: fileName(title, "html"), type: "html", fill: (write) => write(bytes) });
}
