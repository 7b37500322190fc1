import { blocksRoom, groupBy, type Booking, type RoomChanges } from '@doorplate/core';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { prepared } from '../db/prepared';
import { batchesOf, bookingToRow, DOOR_FIELDS } from '../db/rows';
import type { Row, Tables } from '../db/tables';
import type { LockedRoom } from './room-transaction';

const looksDifferent = (before: Booking | undefined, after: Booking) =>
  DOOR_FIELDS.some((field) => before?.[field] !== after[field]);

/** SQLite rewrites the indexes of every column that is set, changed or not. */
function changedColumns(before: Booking, after: Booking, now: number): Partial<Row<'bookings'>> {
  const stored = bookingToRow(before);
  const row = bookingToRow(after);
  if (looksDifferent(before, after)) row.updatedAt = now;
  const columns = Object.keys(row) as (keyof typeof row)[];
  return Object.fromEntries(
    columns.filter((name) => row[name] !== stored[name]).map((name) => [name, row[name]]),
  );
}

/** Returns whether the door would show any difference. */
export async function storeBookings(
  { trx, now }: LockedRoom,
  bookings: readonly Booking[],
  before: ReadonlyMap<string, Booking>,
): Promise<boolean> {
  const updates = bookings
    // Only one live booking may have an external id, so those that give theirs up go first.
    .toSorted((a, b) => Number(blocksRoom(a)) - Number(blocksRoom(b)))
    .flatMap((after) => {
      const earlier = before.get(after.id);
      if (!earlier) return [];
      const columns = changedColumns(earlier, after, now);
      return Object.keys(columns).length > 0 ? { id: after.id, columns } : [];
    });
  // A tablet's receipt of its bookings changes dozens in the same way.
  for (const alike of groupBy(updates, ({ columns }) => [JSON.stringify(columns)]).values()) {
    for (const ids of batchesOf(alike.map(({ id }) => id))) {
      const columns = alike[0]?.columns ?? {};
      await trx.updateTable('bookings').set(columns).where('id', 'in', ids).execute();
    }
  }
  for (const added of batchesOf(bookings.filter(({ id }) => !before.has(id)))) {
    await trx.insertInto('bookings').values(added.map(bookingToRow)).execute();
  }
  return bookings.some((booking) => looksDifferent(before.get(booking.id), booking));
}

const insertEvent = prepared((db, event: Insertable<Tables['room_events']>) =>
  db.insertInto('room_events').values(event),
);

export async function storeLog({ trx, room, now }: LockedRoom, log: RoomChanges['log']) {
  for (const { id = randomUUID(), type, at, bookingId, deviceId = null, detail = {} } of log) {
    await insertEvent(trx, {
      id,
      orgId: room.orgId,
      roomId: room.id,
      bookingId,
      deviceId,
      type,
      at,
      receivedAt: now,
      detail: JSON.stringify(detail),
    });
  }
}

const insertWrite = prepared((db, write: Insertable<Tables['calendar_writes']>) =>
  db.insertInto('calendar_writes').values(write),
);

export async function storeWrites({ trx, now }: LockedRoom, writes: RoomChanges['writes']) {
  for (const { kind, booking } of writes) {
    const { id: bookingId, roomId, externalId, holdKey, start, end } = booking;
    const write = { kind, bookingId, roomId, externalId, holdKey, start, end };
    await insertWrite(trx, { id: randomUUID(), nextAttemptAt: now, ...write });
  }
}
