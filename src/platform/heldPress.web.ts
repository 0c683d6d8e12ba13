/** A browser may aim the end of a long press at whatever has since appeared under the finger. */
export function ignoreRestOfPress(): void {
  const over = new AbortController();
  const options = { capture: true, signal: over.signal };
  const swallow = (event: MouseEvent): void => {
    const fromScreenReader = event.type === "click" && event.detail === 0;
    if (fromScreenReader) return;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener("click", swallow, options);
  window.addEventListener("contextmenu", swallow, options);
  window.addEventListener("pointerdown", () => over.abort(), options);
  window.addEventListener("keydown", () => over.abort(), options);
}
