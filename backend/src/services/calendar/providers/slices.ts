import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 3;

/** Cuts long work into slices, so that tablets are answered in between. */
export class Slices {
  private startedAt = performance.now();

  get isSpent(): boolean {
    return performance.now() - this.startedAt > SLICE_MS;
  }

  async next(): Promise<void> {
    await setImmediate();
    this.startedAt = performance.now();
  }
}
