import { calendarLink, type ProviderName } from '@doorplate/core';
import pLimit from 'p-limit';
import { Lanes } from '../../lib/lanes';
import { providerFor, type ProviderOptions } from './providers';
import type { Provider } from './providers/provider';

export const isReadOnly = (provider: ProviderName | null): boolean => provider === 'ics';

const ROOMS_AT_ONCE = 16;

/** What this process remembers of the groupware. Losing it costs only a few extra reads. */
export class CalendarState {
  readonly imports = new Lanes<boolean>();
  readonly writes = new Lanes();
  readonly checks = new Lanes();
  /** Separate bounds, so that a long import of every room delays no check and no write. */
  readonly slots = {
    imports: pLimit(ROOMS_AT_ONCE),
    writes: pLimit(ROOMS_AT_ONCE),
    checks: pLimit(ROOMS_AT_ONCE),
  };
  /** By room: until when the groupware has asked us to stay away. */
  readonly pausedUntil = new Map<string, number>();
  /** By room: what its calendar looked like when it was last imported, and when it was checked. */
  readonly marks = new Map<string, string>();
  readonly checkedAt = new Map<string, number>();
  /** By room: the last read that was merged, and the revision at which it left the room. */
  readonly lastMerges = new Map<string, { mark: string; revision: number }>();
  /** The share of the usual rate of checks. Throttling halves it, and it recovers by itself. */
  checkPace = 1;

  readonly #providers = new Map<string, { sealedLink: string; provider: Promise<Provider> }>();

  constructor(readonly providerOptions: ProviderOptions) {}

  /** The same adapter for as long as the link is unchanged, since it caches tokens. */
  providerOf(orgId: string, sealedLink: string, unseal: () => Promise<unknown>) {
    let known = this.#providers.get(orgId);
    if (known?.sealedLink !== sealedLink) {
      const provider = unseal().then((link) =>
        providerFor(calendarLink.parse(link), this.providerOptions),
      );
      known = { sealedLink, provider };
      this.#providers.set(orgId, known);
      this.marks.clear();
      this.pausedUntil.clear();
    }
    return known.provider;
  }
}
