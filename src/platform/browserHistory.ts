export type HistoryHold = { path: string; onBlocked: () => void; warnsOnClose: () => boolean };

/** A phone has no browser: the navigator sees every way back. */
export function holdBrowserHistory(_hold: HistoryHold): () => void {
  return () => {};
}
