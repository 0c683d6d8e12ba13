/** Lets the first screen and the code that it preloads have the network first. */
const headStartMs = 1000;

/** Stores the whole app for use without a connection, and asks the browser to keep the boards. */
export function prepareOfflineUse(): void {
  if (__DEV__) return;

  setTimeout(() => {
    // Both are missing over plain HTTP and may be refused. The app then still works online.
    void Promise.allSettled([
      navigator.serviceWorker?.register("/sw.js"),
      navigator.storage?.persist?.(),
    ]);
  }, headStartMs);
}
