import { HOUR, kioskPin, SECOND } from '@doorplate/core';
import { compare } from 'bcryptjs';
import type { DoorContext } from './context';

const FREE_TRIES = 5;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = HOUR;

const lockEnd = (wrong: number, now: number) =>
  wrong < FREE_TRIES ? 0 : now + Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (wrong - FREE_TRIES));

/** Checks the administrator's PIN on the tablet, so it works offline too. */
export function createPinLock({ records, store, clock }: DoorContext) {
  async function readTries() {
    const tries = (await records.pinTries.read()) ?? { wrong: 0, lockedUntil: 0 };
    const latest = lockEnd(tries.wrong, clock.now());
    if (tries.lockedUntil <= latest) return tries;
    // A clock that was set back must not lock the tablet for years.
    await records.pinTries.write({ ...tries, lockedUntil: latest });
    return { ...tries, lockedUntil: latest };
  }

  return {
    lockedUntil: async () => (await readTries()).lockedUntil,

    async unlock(typed: string): Promise<boolean> {
      const hash = store.getState().snapshot?.settings.kioskPinHash;
      const tries = await readTries();
      if (!hash || clock.now() < tries.lockedUntil) return false;

      // Counted first, so that a restart during the slow comparison gives no free try.
      const wrong = tries.wrong + 1;
      await records.pinTries.write({ wrong, lockedUntil: lockEnd(wrong, clock.now()) });
      const pin = kioskPin.safeParse(typed);
      const right = pin.success && (await compare(pin.data, hash));
      if (right) await records.pinTries.remove();
      return right;
    },
  };
}
