export const PRINT_FRAME_ID = "print-frame";

/** Exports go straight to the browser, so the frame that was last printed is the only copy. */
export function clearCache(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}
