import type { HistoryHold } from "./browserHistory";

let current: HistoryHold | null = null;
let returning = false;
let movedForward = false;
let direction = 1;

window.navigation?.addEventListener("currententrychange", ({ from }) => {
  movedForward = from.index < (window.navigation.currentEntry?.index ?? 0);
});

// The router resets its whole state on popstate, skipping its own guard, so this listens first.
// It walks back to the held entry, because Chrome lets Back skip entries pushed without a tap.
window.addEventListener(
  "popstate",
  (event) => {
    if (!current) return;
    const arrived = location.pathname === current.path;
    if (returning || !arrived) event.stopImmediatePropagation();
    if (!arrived) {
      if (!returning) direction = movedForward ? -1 : 1;
      history.go(direction);
    } else if (returning) current.onBlocked();
    returning = !arrived;
  },
  { capture: true },
);

window.addEventListener("beforeunload", (event) => {
  if (current?.warnsOnClose()) event.preventDefault();
});

/** Keeps the browser on `path` whatever Back and Forward do, until the result is called. */
export function holdBrowserHistory(hold: HistoryHold): () => void {
  current = hold;
  returning = false;
  return () => {
    if (current === hold) current = null;
  };
}
