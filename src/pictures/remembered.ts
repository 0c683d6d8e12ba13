import QuickLRU from "quick-lru";

/** Makes each key's value once, and keeps between `count` and twice that many of the latest. */
export function remembered<Value>(count: number): (key: string, make: () => Value) => Value {
  const values = new QuickLRU<string, Value>({ maxSize: count });
  return (key, make) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = make()));
    return value;
  };
}
