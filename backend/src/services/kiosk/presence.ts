import { SECOND, type TabletPresence } from '@doorplate/core';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { prepared } from '../../db/prepared';
import { batchesOf } from '../../db/rows';
import type { Database, Row } from '../../db/tables';
import { Lanes } from '../../lib/lanes';

type Sighting = Row<'presence'>;

export const ONLINE_WITHIN = 90 * SECOND;

export const isOnline = ({ lastSeenAt }: { lastSeenAt: number }, now: number): boolean =>
  now - lastSeenAt <= ONLINE_WITHIN;

/** A request says only some things of its tablet. The rest stay as they were. */
const updated = (older: Sighting | undefined, newer: Sighting): Sighting => ({
  deviceId: newer.deviceId,
  lastSeenAt: newer.lastSeenAt,
  askedAt: newer.askedAt ?? older?.askedAt ?? null,
  awakeSince: newer.awakeSince ?? older?.awakeSince ?? null,
  appVersion: newer.appVersion ?? older?.appVersion ?? null,
  canSound: newer.canSound ?? older?.canSound ?? null,
});

const keptIfUnsaid = <Column extends keyof Sighting>(column: Column) =>
  sql<Sighting[Column]>`coalesce(excluded.${sql.ref(column)}, presence.${sql.ref(column)})`;

async function store(db: Database, sightings: Sighting[]): Promise<void> {
  await db
    .insertInto('presence')
    .values(sightings)
    .onConflict((conflict) =>
      conflict
        .column('deviceId')
        .doUpdateSet({
          lastSeenAt: keptIfUnsaid('lastSeenAt'),
          askedAt: keptIfUnsaid('askedAt'),
          awakeSince: keptIfUnsaid('awakeSince'),
          appVersion: keptIfUnsaid('appVersion'),
          canSound: keptIfUnsaid('canSound'),
        })
        .whereRef('presence.lastSeenAt', '<=', 'excluded.lastSeenAt'),
    )
    .execute();
}

const tabletsBy = (column: 'roomId' | 'orgId' | 'id') =>
  prepared((db, { id }: { id: string }) =>
    db
      .selectFrom('devices')
      .innerJoin('presence', 'presence.deviceId', 'devices.id')
      .select(['roomId', 'label', 'pairedAt'])
      .selectAll('presence')
      .where(column, '=', id)
      .where('roomId', 'is not', null)
      .$narrowType<{ roomId: string; pairedAt: number }>(),
  );

const READ_TABLETS = {
  roomId: tabletsBy('roomId'),
  orgId: tabletsBy('orgId'),
  id: tabletsBy('id'),
};

export interface PairedTablet extends TabletPresence {
  id: string;
  roomId: string;
  label: string;
  appVersion: string;
  canSound: boolean | null;
}

/** When each tablet was last heard from. Kept in memory and stored in batches, so a poll is a read. */
export class PresenceLog {
  readonly #latest = new Map<string, Sighting>();
  readonly #unsaved = new Set<string>();
  readonly #flushes = new Lanes();

  constructor(private readonly db: Database) {}

  note(sighting: Sighting): void {
    this.#latest.set(sighting.deviceId, updated(this.#latest.get(sighting.deviceId), sighting));
    this.#unsaved.add(sighting.deviceId);
  }

  async #storeUnsaved(): Promise<void> {
    // In one order, so that two processes cannot deadlock.
    for (const deviceIds of batchesOf([...this.#unsaved].sort())) {
      for (const id of deviceIds) this.#unsaved.delete(id);
      await store(
        this.db,
        deviceIds.flatMap((id) => this.#latest.get(id) ?? []),
      );
      await setImmediate();
    }
  }

  /** Stores all that has been noted so far, for other processes to see. */
  flush(): Promise<void> {
    return this.#flushes.run('', () => this.#storeUnsaved());
  }

  /** The paired tablets of a room or an organisation, with the newest that is known of each. */
  async tablets(db: Database, of: keyof typeof READ_TABLETS, id: string): Promise<PairedTablet[]> {
    const rows = await READ_TABLETS[of](db, { id });
    return rows.map((row) => {
      const latest = this.#latest.get(row.deviceId);
      const seen = latest && latest.lastSeenAt >= row.lastSeenAt ? updated(row, latest) : row;
      return {
        id: row.deviceId,
        roomId: row.roomId,
        label: row.label,
        lastSeenAt: seen.lastSeenAt,
        askedAt: seen.askedAt,
        awakeSince: seen.awakeSince ?? row.pairedAt,
        appVersion: seen.appVersion ?? '',
        canSound: seen.canSound === null ? null : seen.canSound === 1,
      };
    });
  }
}
