/** Holds at most `capacity` values and evicts the least recently used. */
export class LruCache<Value> {
  /** A Map iterates in insertion order, so the first key is the least recently used. */
  private readonly values = new Map<string, Value>();

  constructor(private readonly capacity: number) {}

  getOrCreate(key: string, createValue: () => Value): Value {
    const value = this.values.get(key) ?? createValue();
    this.values.delete(key);
    this.values.set(key, value);
    if (this.values.size > this.capacity) this.evictLeastRecentlyUsed();
    return value;
  }

  /** Returns the value for `key` without changing the eviction order. */
  peek(key: string): Value | undefined {
    return this.values.get(key);
  }

  delete(key: string): void {
    this.values.delete(key);
  }

  private evictLeastRecentlyUsed(): void {
    const oldestKey = this.values.keys().next().value;
    if (oldestKey !== undefined) this.delete(oldestKey);
  }
}
