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

/** After a link or a bookmark, Back would leave the page without an event to catch. */
function putHomeUnderneath(): void {
  const entry = window.navigation?.currentEntry;
  if (!entry || window.navigation.entries()[entry.index - 1]?.sameDocument) return;
  const [state, address] = [history.state, location.href];
  history.replaceState(null, "", "/");
  history.pushState(state, "", address);
}

/** Keeps the browser on `path` whatever Back and Forward do, until the result is called. */
export function holdBrowserHistory(hold: HistoryHold): () => void {
  if (location.pathname === hold.path) putHomeUnderneath();
  current = hold;
  returning = false;
  return () => {
    if (current === hold) current = null;
  };
}
