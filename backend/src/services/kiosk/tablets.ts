import type { Context } from '../../context';
import { isAmong, prepared } from '../../db/prepared';
import type { Database } from '../../db/tables';
import { Batcher } from '../../lib/batcher';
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

const readTablets = prepared((db, { secretHashes }: { secretHashes: string[] }) =>
  db
    .selectFrom('devices')
    .innerJoin('rooms', 'rooms.id', 'devices.roomId')
    .select(['devices.id', 'rooms.orgId', 'rooms.id as roomId', 'deviceSecretHash as secretHash'])
    .select(['pairedAt', 'pairingCode', 'revision as roomRevision', 'syncedAt as calendarSyncedAt'])
    .where(isAmong(db, 'deviceSecretHash', secretHashes))
    .$narrowType<{ pairedAt: number }>(),
);

/** Every request of every tablet looks itself up, so those that arrive together share a query. */
export const tabletLookups = (db: Database) =>
  new Batcher(async (secretHashes: string[]) => {
    const rows = await readTablets(db, { secretHashes });
    return new Map(rows.map((row) => [row.secretHash, row]));
  });

export async function identifyTablet(context: Context, secretHash: string): Promise<Tablet> {
  const { db, watchers, tabletLookups } = context;
  const watchMark = watchers.mark;
  const row = (await tabletLookups.add(secretHash)).get(secretHash);
  if (!row) throw unknownDevice();
  if (row.pairingCode !== null) {
    // The tablet has its secret, so pair-status need never give it out again.
    const spent = { pairingCode: null, pairingExpiresAt: null };
    await db.updateTable('devices').set(spent).where('id', '=', row.id).execute();
  }
  return { watchMark, ...row };
}
