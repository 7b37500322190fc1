import { DAY, reviewBookings } from '@doorplate/core';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { loadOrganisation } from './organisations';
import { changeRoom } from './room-transaction';
import {
  bookingsIn,
  doorSpan,
  doorVersion,
  reviewFactsOf,
  reviewSpan,
  type RoomAt,
} from './schedule';

interface Occasion {
  /** The tablet that is getting the room's snapshot. */
  recipient?: { deviceId: string; replaces?: number };
  /** For meetings left open through a long stop of the server. */
  reachBackTo?: number;
}

async function review(context: Context, db: Database, at: RoomAt, occasion: Occasion) {
  const { recipient, reachBackTo = at.now } = occasion;
  const { id: roomId } = at.room;
  const span = reviewSpan(at);
  const bookings = await bookingsIn(db, roomId, {
    ...span,
    start: Math.min(span.start, reachBackTo),
  });
  const tablets = await context.presence.tablets(db, 'roomId', roomId);
  const delivery = recipient && {
    version: doorVersion(at),
    horizon: doorSpan(at).end,
    replaces: recipient.replaces,
  };
  return {
    bookings,
    tablets,
    changes: reviewBookings(reviewFactsOf(at, bookings), tablets, delivery),
  };
}

/** Moves the room's deadlines, releases its no-shows and completes its unattended meetings. */
export function reviewRoom(context: Context, roomId: string, occasion: Occasion): Promise<void> {
  const { recipient } = occasion;
  return changeRoom(context, roomId, async (locked) => {
    const { bookings, tablets, changes } = await review(context, locked.trx, locked, occasion);
    await locked.save(changes, bookings);
    // The room's other tablet may ask another process, which must know that this one has asked.
    if (recipient && tablets.length > 1)
      await context.presence.store(locked.trx, [recipient.deviceId]);
  });
}

/** Does for every room whatever its tablets' polls have not. */
export async function reviewAllRooms(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const unattended = db
    .selectFrom('bookings')
    .select(['roomId', 'start'])
    .where('state', '=', 'checked_in')
    .where('end', '<=', now);
  const overdue = db
    .selectFrom('bookings')
    .select(['roomId', 'start'])
    .where('state', '=', 'scheduled')
    .where('end', '>', now - DAY)
    .where('start', '<=', now)
    .where('checkInDeadline', '<=', now)
    .where('receivedAt', 'is not', null);
  const rooms = await db
    .selectFrom('rooms')
    .innerJoin(unattended.unionAll(overdue).as('due'), 'due.roomId', 'rooms.id')
    .selectAll('rooms')
    .select((eb) => eb.fn.min('due.start').as('reachBackTo'))
    .groupBy('rooms.id')
    .execute();

  for (const { reachBackTo, ...room } of rooms) {
    if (context.background.signal.aborted) return;
    // A room whose tablet is dead stays overdue, and needs no write every minute.
    const at = { room, org: await loadOrganisation(db, room.orgId), now: clock.now() };
    const { changes } = await review(context, db, at, { reachBackTo });
    if (changes.bookings.length > 0) await reviewRoom(context, room.id, { reachBackTo });
    await setImmediate();
  }
}
