export type RecentCache<Value> = {
  /** The cached value, or the one that `make` gives, which is then kept. */
  obtain: (key: string, make: () => Value) => Value;
  forget: (key: string) => void;
  clear: () => void;
};

/** Keeps the most recently used values. `release` frees those that hold native memory. */
export function createRecentCache<Value>(capacity: number, release?: (value: Value) => void): RecentCache<Value> {
  const values = new Map<string, Value>();
  function forget(key: string): void {
    if (values.has(key)) release?.(values.get(key) as Value);
    values.delete(key);
  }
  return {
    obtain(key, make) {
      const value = values.has(key) ? (values.get(key) as Value) : make();
      values.delete(key);
      values.set(key, value);
      if (values.size > capacity) forget(values.keys().next().value as string);
      return value;
    },
    forget,
    clear: () => [...values.keys()].forEach(forget),
  };
}
