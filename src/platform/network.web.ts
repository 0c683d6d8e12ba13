/** netinfo's web build misses the browser's own events wherever `navigator.connection` exists. */
export function watchOffline(onChange: (offline: boolean) => void): () => void {
  const report = (): void => onChange(!navigator.onLine);
  const listening = new AbortController();
  window.addEventListener("online", report, { signal: listening.signal });
  window.addEventListener("offline", report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
