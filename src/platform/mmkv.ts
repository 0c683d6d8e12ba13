import { createMMKV } from "react-native-mmkv";

import type { KeyValue } from "@/lib/storage/copy";

export function openMmkv(id: string): KeyValue {
  const mmkv = createMMKV({ id });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    keys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
