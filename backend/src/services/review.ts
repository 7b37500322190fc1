import { DAY, groupBy, reviewBookings, type Booking, type Delivery } from '@doorplate/core';
import type { Context } from '../context';
import { bookingFromRow } from '../db/rows';
import { changeRoom } from './room-transaction';
import { doorSpan, doorVersion, findBookings, loadRoomAt, reviewFactsOf } from './schedule';

/**
 * Judges again, with the room locked, the bookings that looked due for a change: moves deadlines,
 * releases no-shows and completes unattended meetings. Returns the room's new revision.
 */
export function reviewRoom(
  context: Context,
  roomId: string,
  due: readonly Booking[],
  delivered?: Pick<Delivery, 'replaces'>,
): Promise<number> {
  return changeRoom(context, roomId, async (locked) => {
    const { trx } = locked;
    const tablets = await context.presence.tablets(trx, 'roomId', roomId);
    const delivery = delivered && {
      version: doorVersion(locked),
      horizon: doorSpan(locked).end,
      replaces: delivered.replaces,
    };
    const ids = due.map(({ id }) => id);
    const bookings = await findBookings(trx, roomId, ids);
    await locked.save(reviewBookings(reviewFactsOf(locked, bookings), tablets, delivery), bookings);
    return locked.room.revision;
  });
}

/** Does for every room whatever its tablets' polls have not. */
export async function reviewAllRooms(context: Context): Promise<void> {
  const { db, clock, presence, background } = context;
  const now = clock.now();
  const inState = (state: Booking['state']) =>
    db.selectFrom('bookings').selectAll().where('state', '=', state);
  const unattended = await inState('checked_in').where('end', '<=', now).execute();
  const overdue = await inState('scheduled')
    .where('end', '>', now - DAY)
    .where('start', '<=', now)
    .where('checkInDeadline', '<=', now)
    .where('receivedAt', 'is not', null)
    .execute();
  const byRoom = groupBy([...unattended, ...overdue].map(bookingFromRow), ({ roomId }) => [roomId]);

  for (const [roomId, bookings] of byRoom) {
    if (background.signal.aborted) return;
    // A room whose tablet is dead stays overdue, and needs no write every minute.
    const at = await loadRoomAt(db, roomId, now);
    const tablets = await presence.tablets(db, 'roomId', roomId);
    const due = reviewBookings(reviewFactsOf(at, bookings), tablets).bookings;
    if (due.length > 0) await reviewRoom(context, roomId, due);
    await background.nextTurn();
  }
}
