import { FILE_TYPES, type OutgoingFile } from "./sharingTypes";

// Some browsers ask before they start to read a download.
const KEEP_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, type, fill }: OutgoingFile): Promise<void> {
  const chunks: Uint8Array[] = [];
  await fill((chunk) => void chunks.push(chunk));
  const blob = new Blob(chunks as BlobPart[], { type: FILE_TYPES[type].mimeType });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
