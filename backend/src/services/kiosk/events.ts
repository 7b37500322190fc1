import {
  DAY,
  decideDoorEvent,
  isRefusal,
  MINUTE,
  refuse,
  SECOND,
  type DoorEvent,
  type Refusal,
} from '@doorplate/core';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { waitAtMost } from '../../lib/background';
import { RequestError } from '../../lib/errors';
import { importRoom } from '../calendar/import';
import { changeRoom, type LockedRoom } from '../room-transaction';
import { bookingsIn, factsOf, findBooking } from '../schedule';
import { currentSnapshot, noteContact } from './poll';
import type { Tablet } from './tablets';

const FRESH_IMPORT_WAIT = 2 * SECOND;
const FORCED_IMPORT_WAIT = 6 * SECOND;
// A check-in this fresh is not worth a query: nobody can have booked a released slot since.
const JUST_TAPPED = 5 * SECOND;

const refusal = ({ refused, message }: Refusal) =>
  new RequestError(refused === 'overlap' ? 409 : 422, refused, message);

const readLogged = prepared((db, { id }: { id: string }) =>
  db.selectFrom('room_events').select(['roomId', 'type']).where('id', '=', id),
);

async function isRepeat({ trx, room }: LockedRoom, event: DoorEvent): Promise<boolean> {
  const [logged] = await readLogged(trx, { id: event.id });
  if (logged && (logged.roomId !== room.id || logged.type !== event.type))
    throw refusal(refuse('id_taken'));
  return logged !== undefined;
}

/** Whether what the room's other tablet has logged leaves nothing for this event to do. */
async function isOvertaken({ trx }: LockedRoom, tablet: Tablet, event: DoorEvent) {
  if (event.type !== 'alarm_fired' && event.type !== 'check_out') return false;
  const logged = await trx
    .selectFrom('room_events')
    .select(['type', 'at', 'deviceId', 'detail'])
    .where('bookingId', '=', event.bookingId)
    .execute();
  if (event.type === 'alarm_fired') {
    const end = new Date(event.end).toISOString();
    return logged.some(({ type, detail }) => type === event.type && detail.includes(end));
  }
  // A check-out that waited offline must not end a meeting that people have since shown is going on.
  return logged.some(
    ({ type, at, deviceId }) =>
      (type === 'check_in' || type === 'extend') && at > event.at && deviceId !== tablet.id,
  );
}

/** The event's own booking, however old, and those that it could run into. */
async function bookingsAround({ trx, room, now }: LockedRoom, event: DoorEvent) {
  const own = 'bookingId' in event ? await findBooking(trx, room.id, event.bookingId) : undefined;
  const around = own?.end ?? now;
  const span = { start: Math.min(around, now) - 2 * MINUTE, end: Math.max(around, now) + DAY };
  return bookingsIn(trx, room.id, span);
}

const importWithin = (context: Context, { roomId }: Tablet, ms: number) =>
  waitAtMost(
    ms,
    context.background.run(() => importRoom(context, roomId)),
  );

export async function syncForTablet(context: Context, tablet: Tablet) {
  noteContact(context, tablet);
  await importWithin(context, tablet, FORCED_IMPORT_WAIT);
  return currentSnapshot(context, tablet);
}

/** Whether the event would take time that the calendar offers to others. */
async function claimsFreeTime({ db, clock }: Context, { roomId }: Tablet, event: DoorEvent) {
  if (event.type !== 'check_in') return event.type === 'instant_book' || event.type === 'extend';
  if (clock.now() - event.at < JUST_TAPPED) return false;
  return (await findBooking(db, roomId, event.bookingId))?.state === 'auto_cancelled';
}

/** Returns the new snapshot. */
export async function recordDoorEvent(context: Context, tablet: Tablet, event: DoorEvent) {
  noteContact(context, tablet);
  context.background.giveWay();
  // Groupware does not check a direct write for overlap, so the freshest bookings must decide.
  if (await claimsFreeTime(context, tablet, event)) {
    await importWithin(context, tablet, FRESH_IMPORT_WAIT);
  }

  await changeRoom(context, tablet.roomId, async (locked) => {
    if (await isRepeat(locked, event)) return;
    const bookings = await bookingsAround(locked, event);
    const changes = decideDoorEvent(event, factsOf(locked, bookings));
    if (isRefusal(changes)) throw refusal(changes);
    if (await isOvertaken(locked, tablet, event)) return;
    const log = changes.log.map((entry) => ({ deviceId: tablet.id, ...entry }));
    await locked.save({ ...changes, log }, bookings);
  });
  return currentSnapshot(context, tablet);
}
