import type { KeyValue } from "@/lib/storage/copy";

import { openMmkv } from "./mmkv";

const TAB_LOCK = "open-tab";

export function openStorage(id: string): KeyValue {
  const storage = openMmkv(id);
  return {
    ...storage,
    set(key, value) {
      // Reading this throws where the browser denies storage. MMKV would write to memory instead.
      if (!window.localStorage) throw new Error("The browser denies storage");
      storage.set(key, value);
    },
  };
}

export function watchOtherWriters(onWrite: () => void): void {
  window.addEventListener("storage", ({ key }) => {
    if (key?.endsWith("header")) onWrite();
  });
}

// Each tab holds a share of the lock until it closes.
const announced = new Promise((resolve, reject) => {
  navigator.locks
    .request(TAB_LOCK, { mode: "shared" }, () => new Promise(() => resolve(true)))
    .catch(reject);
}).catch(() => false);

/** False while another tab, whose unsaved board may hold picture files, could be open. */
export async function isOnlyWriter(): Promise<boolean> {
  if (!(await announced)) return false;
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}
