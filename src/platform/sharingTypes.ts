export const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  html: { mimeType: "text/html", UTI: "public.html" },
} as const;

/** A file to hand over. `fill` writes its bytes in order, so that a large one can be streamed. */
export type OutgoingFile = {
  name: string;
  type: keyof typeof FILE_TYPES;
  fill: (write: (chunk: Uint8Array) => void) => void | Promise<void>;
};
