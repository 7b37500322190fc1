import { HOUR } from '@doorplate/core';

/** What an adapter remembers of each calendar. One that is no longer read is forgotten. */
export class CalendarMemory<Value> {
  private readonly kept = new Map<string, { value: Value; at: number }>();

  get(key: string): Value | undefined {
    return this.kept.get(key)?.value;
  }

  set(key: string, value: Value): void {
    const now = performance.now();
    this.kept.delete(key);
    this.kept.set(key, { value, at: now });
    for (const [oldest, { at }] of this.kept) {
      if (now - at < HOUR) break;
      this.kept.delete(oldest);
    }
  }
}
