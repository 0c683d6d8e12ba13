export { openMmkv as openStorage } from "./mmkv";

/** A phone runs one copy of the app, so nothing else writes. */
export function watchOtherWriters(_onWrite: () => void): void {}

export async function isOnlyWriter(): Promise<boolean> {
  return true;
}
