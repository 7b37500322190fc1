import { sql } from 'kysely';
import type { Context } from '../../context';
import { KEEP_PREPARED } from '../../db/connection';
import type { Database } from '../../db/tables';
import { RequestError } from '../../lib/errors';

/** A paired tablet, and the state of its room when its request was read. */
export interface Tablet {
  id: string;
  orgId: string;
  roomId: string;
  secretHash: string;
  pairedAt: number;
  roomRevision: number;
  calendarSyncedAt: number | null;
  watchMark: number;
}

const unknownDevice = () =>
  new RequestError(401, 'device_unknown', 'This tablet is not paired with a room');

const selectTablet = (db: Database) =>
  db
    .selectFrom('devices')
    .innerJoin('rooms', 'rooms.id', 'devices.roomId')
    .select(['devices.id', 'rooms.orgId', 'rooms.id as roomId', 'pairedAt', 'pairingCode'])
    .select(['revision as roomRevision', 'syncedAt as calendarSyncedAt'])
    .where('deviceSecretHash', '=', '')
    .$narrowType<{ pairedAt: number }>()
    .modifyEnd(sql.raw(KEEP_PREPARED))
    .compile();

// Every request of every tablet runs it, and building it takes longer than running it.
const tabletQueries = new WeakMap<Database, ReturnType<typeof selectTablet>>();

export async function identifyTablet(context: Context, secretHash: string): Promise<Tablet> {
  const { db, watchers } = context;
  const watchMark = watchers.mark;
  const query = tabletQueries.get(db) ?? selectTablet(db);
  tabletQueries.set(db, query);
  const withHash: typeof query = { ...query, parameters: [secretHash] };
  const [row] = (await db.executeQuery(withHash)).rows;
  if (!row) throw unknownDevice();
  if (row.pairingCode !== null) {
    // The tablet has its secret, so pair-status need never give it out again.
    const spent = { pairingCode: null, pairingExpiresAt: null };
    await db.updateTable('devices').set(spent).where('id', '=', row.id).execute();
  }
  return { ...row, secretHash, watchMark };
}
