import {
  blocksRoom,
  doorBooking,
  type Booking,
  type DoorBooking,
  type RoomChanges,
} from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { EVERY_ROOM } from '../db/cluster';
import { batchesOf, bookingToRow } from '../db/rows';
import type { Database } from '../db/tables';
import { notFound } from '../lib/errors';
import { isReadOnly } from './calendar/state';
import { loadOrganisation } from './organisations';
import { keepSummaries } from './reports/summaries';
import { hasCalendar, type RoomAt } from './schedule';

export interface LockedRoom extends RoomAt {
  /** Use this, never the context's `db`, which would deadlock on SQLite. */
  trx: Database;
  /** Stores what the rules decided. `before` holds the bookings that they were given. */
  save(changes: RoomChanges, before: readonly Booking[]): Promise<void>;
  /** For a change that the door must see, other than to a booking. */
  refreshDoor(): void;
}

const DOOR_FIELDS = Object.keys(doorBooking.shape) as (keyof DoorBooking)[];

const looksDifferent = (before: Booking | undefined, after: Booking) =>
  DOOR_FIELDS.some((field) => before?.[field] !== after[field]);

/** Returns whether the door would show any difference. */
async function saveBookings(
  { trx, now }: LockedRoom,
  bookings: readonly Booking[],
  before: ReadonlyMap<string, Booking>,
): Promise<boolean> {
  const changed = bookings.filter(({ id }) => before.has(id));
  const added = bookings.filter(({ id }) => !before.has(id));
  // Only one live booking may have an external id, so those that give theirs up go first.
  changed.sort((a, b) => Number(blocksRoom(a)) - Number(blocksRoom(b)));
  for (const booking of changed) {
    const updatedAt = looksDifferent(before.get(booking.id), booking) ? now : booking.updatedAt;
    const { id, roomId, orgId, ...row } = bookingToRow({ ...booking, updatedAt });
    await trx.updateTable('bookings').set(row).where('id', '=', id).execute();
  }
  for (const batch of batchesOf(added)) {
    await trx.insertInto('bookings').values(batch.map(bookingToRow)).execute();
  }
  return bookings.some((booking) => looksDifferent(before.get(booking.id), booking));
}

async function saveLog({ trx, room, now }: LockedRoom, log: RoomChanges['log']): Promise<void> {
  for (const { id = randomUUID(), detail = {}, ...entry } of log) {
    const event = { ...entry, id, orgId: room.orgId, roomId: room.id, receivedAt: now };
    await trx
      .insertInto('room_events')
      .values({ ...event, detail: JSON.stringify(detail) })
      .execute();
  }
}

async function queueWrites({ trx, now }: LockedRoom, writes: RoomChanges['writes']): Promise<void> {
  for (const { kind, booking } of writes) {
    const { id: bookingId, roomId, externalId, holdKey, start, end } = booking;
    const write = { kind, bookingId, roomId, externalId, holdKey, start, end };
    await trx
      .insertInto('calendar_writes')
      .values({ ...write, id: randomUUID(), nextAttemptAt: now })
      .execute();
  }
}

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
  let doorChanged = false;
  let writesQueued = false;

  const result = await context.db.transaction().execute(async (trx) => {
    const room = await trx
      .updateTable('rooms')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', '=', roomId)
      .returningAll()
      .executeTakeFirst();
    if (!room) throw notFound('room');
    const org = await loadOrganisation(trx, room.orgId);

    const locked: LockedRoom = {
      trx,
      room,
      org,
      now: context.clock.now(),
      refreshDoor: () => void (doorChanged = true),
      async save({ bookings, log, writes }, before) {
        const beforeById = new Map(before.map((booking) => [booking.id, booking]));
        if (await saveBookings(locked, bookings, beforeById)) doorChanged = true;
        await keepSummaries(locked, bookings, beforeById);
        await saveLog(locked, log);
        if (writes.length === 0 || !hasCalendar(locked) || isReadOnly(org.provider)) return;
        await queueWrites(locked, writes);
        writesQueued = true;
      },
    };
    const result = await work(locked);
    if (doorChanged) {
      const version = room.version + 1;
      await trx.updateTable('rooms').set({ version }).where('id', '=', roomId).execute();
    }
    return result;
  });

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
