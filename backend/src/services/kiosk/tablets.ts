import type { Context } from '../../context';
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

export const unknownDevice = () =>
  new RequestError(401, 'device_unknown', 'This tablet is not paired with a room');

export async function identifyTablet(context: Context, secretHash: string): Promise<Tablet> {
  const watchMark = context.watchers.mark;
  const row = await context.db
    .selectFrom('devices')
    .innerJoin('rooms', 'rooms.id', 'devices.roomId')
    .select(['devices.id', 'rooms.orgId', 'rooms.id as roomId', 'pairedAt', 'pairingCode'])
    .select(['revision as roomRevision', 'syncedAt as calendarSyncedAt'])
    .where('deviceSecretHash', '=', secretHash)
    .$narrowType<{ pairedAt: number }>()
    .executeTakeFirst();
  if (!row) throw unknownDevice();
  if (row.pairingCode !== null) {
    // The tablet has its secret, so pair-status need never give it out again.
    const spent = { pairingCode: null, pairingExpiresAt: null };
    await context.db.updateTable('devices').set(spent).where('id', '=', row.id).execute();
  }
  return { ...row, secretHash, watchMark };
}
