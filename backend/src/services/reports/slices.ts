import type { DayRun } from '@doorplate/core/usage';
import { setImmediate } from 'node:timers/promises';
import { batchesOf } from '../../db/rows';

const ROOMS_PER_SLICE = 100;

/**
 * Cuts rooms × days into slices of at most `size`, and lets other requests in before each. SQLite
 * holds the event loop for a whole query, so a slice should be a few milliseconds of work.
 */
export async function* slicesOf(roomIds: string[], run: DayRun, size: number) {
  for (let first = run.first; first <= run.last; first += size) {
    const last = Math.min(run.last, first + size - 1);
    const rooms = Math.min(ROOMS_PER_SLICE, Math.floor(size / (last - first + 1)));
    for (const batch of batchesOf(roomIds, rooms)) {
      await setImmediate();
      yield { roomIds: batch, run: { first, last } };
    }
  }
}
