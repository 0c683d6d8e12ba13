import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

let locksTaken = 0;

/** A device that is saving power may refuse, and then the screen just sleeps as usual. */
function takeLock(): () => void {
  const tag = `use-mode-${++locksTaken}`;
  const taken = activateKeepAwakeAsync(tag);
  taken.catch(() => {});
  return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => {});
}

/** Keeps the screen on until the result is called. */
export function keepScreenAwake(): () => void {
  let release = takeLock();
  // A browser drops the lock whenever its tab is hidden.
  const returns = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    release();
    release = takeLock();
  });
  return () => {
    returns.remove();
    release();
  };
}
