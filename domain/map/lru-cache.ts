/** Holds at most `capacity` values and evicts the least recently used. */
export class LruCache<Value> {
  /** A Map iterates in insertion order, so the first key is the least recently used. */
  private readonly values = new Map<string, Value>();

  constructor(private readonly capacity: number) {}

  getOrCreate(key: string, createValue: () => Value): Value {
    const value = this.values.get(key) ?? createValue();
    this.values.delete(key);
    this.values.set(key, value);
    const oldestKey = this.values.keys().next().value;
    if (this.values.size > this.capacity && oldestKey !== undefined) this.delete(oldestKey);
    return value;
  }

  delete(key: string): void {
    this.values.delete(key);
  }
}
