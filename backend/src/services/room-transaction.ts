import type { Booking, RoomChanges } from '@doorplate/core';
import type { Context } from '../context';
import { EVERY_ROOM } from '../db/cluster';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';
import { notFound } from '../lib/errors';
import { isReadOnly } from './calendar/state';
import { loadOrganisation } from './organisations';
import { keepSummaries } from './reports/summaries';
import { hasCalendar, type RoomAt } from './schedule';
import { storeBookings, storeLog, storeWrites } from './store-changes';

export interface LockedRoom extends RoomAt {
  /** Use this, never the context's `db`, which would deadlock on SQLite. */
  trx: Database;
  /** Stores what the rules decided. `before` holds the bookings that they were given. */
  save(changes: RoomChanges, before: readonly Booking[]): Promise<void>;
  /** For a change that the door must see, other than to a booking. */
  refreshDoor(): void;
}

const lockRoom = prepared((db, { roomId }: { roomId: string }) =>
  db
    .updateTable('rooms')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', roomId)
    .returningAll(),
);

const setVersion = prepared((db, { roomId, version }: { roomId: string; version: number }) =>
  db.updateTable('rooms').set({ version }).where('id', '=', roomId),
);

function announce(context: Context, roomId: string): void {
  context.watchers.wake(roomId);
  context.background.start(() => context.cluster.announce(roomId));
}

/**
 * The one way to change a room. Bookings, summaries, log and calendar writes are stored together,
 * with the room locked on both databases. `work` must make no network call.
 */
export async function changeRoom<T>(
  context: Context,
  roomId: string,
  work: (locked: LockedRoom) => Promise<T>,
): Promise<T> {
  const saved = new Map<string, Booking>();
  let roomChanged = false;
  let doorChanged = false;
  let writesQueued = false;

  const commit: Promise<T> = context.db.transaction().execute(async (trx) => {
    const [room] = await lockRoom(trx, { roomId });
    if (!room) throw notFound('room');
    const org = await loadOrganisation(trx, room.orgId);

    const locked: LockedRoom = {
      trx,
      room,
      org,
      now: context.clock.now(),
      refreshDoor: () => void (roomChanged = doorChanged = true),
      async save({ bookings, log, writes }, before) {
        const beforeById = new Map(before.map((booking) => [booking.id, booking]));
        if (await storeBookings(locked, bookings, beforeById)) doorChanged = true;
        for (const booking of bookings) saved.set(booking.id, booking);
        await keepSummaries(locked, bookings, beforeById);
        await storeLog(locked, log);
        if (writes.length === 0 || !hasCalendar(locked) || isReadOnly(org.provider)) return;
        await storeWrites(locked, writes);
        writesQueued = true;
      },
    };
    const result = await work(locked);
    if (doorChanged) await setVersion(trx, { roomId, version: ++room.version });
    if (!roomChanged) context.doorViews.advance(locked, [...saved.values()], commit);
    return result;
  });

  const result = await commit;
  if (doorChanged) announce(context, roomId);
  if (writesQueued) context.onWritesQueued(roomId);
  return result;
}

/** For a change that every door of the organisation must see. All its rooms are locked. */
export async function changeAllRooms<T>(
  context: Context,
  orgId: string,
  work: (trx: Database) => Promise<T>,
): Promise<T> {
  const result = await context.db.transaction().execute(async (trx) => {
    // The organisation's row goes first, so that two such changes take turns.
    await trx.updateTable('organisations').set({ id: orgId }).where('id', '=', orgId).execute();
    await trx
      .updateTable('rooms')
      .set((eb) => ({ revision: eb('revision', '+', 1), version: eb('version', '+', 1) }))
      .where('orgId', '=', orgId)
      .execute();
    return work(trx);
  });
  announce(context, EVERY_ROOM);
  return result;
}
