import { SECOND } from '@doorplate/core';
import type { DeviceClock } from './ports';

/** The door looks at its clock every second. */
const LEAP = 3 * SECOND;
const LONGEST_DOUBT = 3 * SECOND;

/** After a leap of its clock, only the server can tell a tablet whether it slept or was set. */
export function createClockDoubt(device: DeviceClock) {
  let lookedAt = device.now();
  let doubtedAt: number | undefined;

  return {
    /** Looks at the clock, and says whether it has leapt forward since the last look. */
    hasLeapt(): boolean {
      const before = lookedAt;
      lookedAt = device.now();
      return lookedAt - before >= LEAP;
    },
    raise: () => void (doubtedAt ??= device.now()),
    settle: () => void (doubtedAt = undefined),
    lasts: () => doubtedAt !== undefined && device.now() - doubtedAt < LONGEST_DOUBT,
  };
}
