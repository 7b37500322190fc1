import {
  daysAround,
  mergeCalendarRead,
  type CalendarRead,
  type Interval,
  type UnreadableEvent,
} from '@doorplate/core';
import type { Context } from '../../context';
import { batchesOf, bookingFromRow } from '../../db/rows';
import { fingerprint } from '../../lib/secrets';
import { changeRoom, type LockedRoom } from '../room-transaction';
import { factsOf, hasCalendar, IS_LIVE, selectBookings, validUntil } from '../schedule';
import {
  explain,
  findLinkedRoom,
  forEachRoom,
  selectLinkedRooms,
  withGroupware,
  type LinkedRoom,
} from './groupware';

/** From yesterday to a week ahead. */
export const importWindow = (now: number, zone: string): Interval => daysAround(now, zone, 1, 7);

/** The mark of a calendar whose groupware has no cheaper way to tell of a change. */
export const markOf = (read: CalendarRead): string => fingerprint(JSON.stringify(read));

function describeUnreadable([first, ...more]: UnreadableEvent[]): string | null {
  if (!first) return null;
  const events = more.length > 0 ? `${more.length + 1} events` : 'One event';
  return `${events} could not be read, and the rest were imported. ${first.reason}`;
}

/** Returns whether any booking changed. */
async function merge(locked: LockedRoom, read: CalendarRead, window: Interval): Promise<boolean> {
  const { trx, room } = locked;
  const rows = await selectBookings(trx, room.id)
    .where((eb) => eb.or([eb('end', '>', window.start), eb('calendarEnd', '>', window.start)]))
    .execute();
  const bookings = rows.map(bookingFromRow);
  // A meeting that was never checked in can be moved here from long ago.
  const known = new Set(bookings.map(({ externalId }) => externalId));
  const newIds = read.entries.map(({ externalId }) => externalId).filter((id) => !known.has(id));
  for (const externalIds of batchesOf(newIds)) {
    const older = await selectBookings(trx, room.id)
      .where('externalId', 'in', externalIds)
      .where(IS_LIVE)
      .execute();
    bookings.push(...older.map(bookingFromRow));
  }
  const changes = mergeCalendarRead(factsOf(locked, bookings), read, window);
  await locked.save(changes, bookings);
  return changes.bookings.length > 0;
}

/** For a room that leaves its calendar. Nothing more is written to that calendar. */
export async function forgetCalendar(locked: LockedRoom): Promise<void> {
  const { trx, room, now } = locked;
  await merge(locked, { entries: [], unreadable: [] }, { start: now, end: Infinity });
  await trx.deleteFrom('calendar_writes').where('roomId', '=', room.id).execute();
  const neverRead = { syncRunAt: null, syncError: null, syncedAt: null, importedUntil: null };
  await trx.updateTable('rooms').set(neverRead).where('id', '=', room.id).execute();
  locked.refreshDoor();
}

const syncColumns = (read: CalendarRead, window: Interval, startedAt: number, now: number) => ({
  syncRunAt: now,
  syncError: describeUnreadable(read.unreadable),
  syncedAt: startedAt,
  importedUntil: window.end,
});

/** The same read, merged into the same room, changes nothing. Then only its time is stored. */
async function isAsLastMerged(
  context: Context,
  roomId: string,
  mark: string,
  sync: ReturnType<typeof syncColumns>,
) {
  const last = context.calendar.lastMerges.get(roomId);
  if (last?.mark !== mark) return false;
  const { numUpdatedRows } = await context.db
    .updateTable('rooms')
    .set(sync)
    .where('id', '=', roomId)
    .where('revision', '=', last.revision)
    .where('importedUntil', '=', sync.importedUntil)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns whether the stored bookings may now differ from before. */
async function storeRead(
  context: Context,
  source: LinkedRoom,
  read: CalendarRead,
  mark: string,
  startedAt: number,
) {
  const window = importWindow(startedAt, source.timezone);
  const sync = syncColumns(read, window, startedAt, context.clock.now());
  if (await isAsLastMerged(context, source.id, mark, sync)) return false;

  const merged = await changeRoom(context, source.id, async (locked) => {
    const { trx, room, org, now } = locked;
    // Meanwhile the room may have left this calendar, or another process stored a later read.
    const isSameCalendar =
      room.resourceKey === source.resourceKey && org.timezone === source.timezone;
    const isOvertaken = room.syncedAt !== null && startedAt < room.syncedAt && room.syncedAt <= now;
    if (!hasCalendar(locked) || !isSameCalendar || isOvertaken) return null;

    const changed = await merge(locked, read, window);
    await trx.updateTable('rooms').set(sync).where('id', '=', room.id).execute();
    if (validUntil({ org, now, room: { ...room, ...sync } }) !== validUntil(locked))
      locked.refreshDoor();
    return { changed, revision: room.revision };
  });
  if (merged) context.calendar.lastMerges.set(source.id, { mark, revision: merged.revision });
  return merged?.changed ?? true;
}

async function readAndStore(context: Context, roomId: string): Promise<boolean> {
  const room = await findLinkedRoom(context, roomId);
  if (!room) return false;
  const { db, clock, calendar: state } = context;
  const startedAt = clock.now();
  try {
    const window = importWindow(startedAt, room.timezone);
    const { read, hasOwnMark } = await withGroupware(context, room, async (provider, calendar) => ({
      read: await provider.read(calendar, window),
      hasOwnMark: provider.changeMark !== undefined,
    }));
    const mark = markOf(read);
    const changed = await storeRead(context, room, read, mark, startedAt);
    if (!hasOwnMark) state.marks.set(roomId, mark);
    // The calendar could go back to how the old mark saw it, and the check would miss that.
    else if (changed) state.marks.delete(roomId);
    return true;
  } catch (error) {
    state.marks.delete(roomId);
    await db
      .updateTable('rooms')
      .set({ syncRunAt: clock.now(), syncError: explain(context, error) })
      .where('id', '=', roomId)
      .where('resourceKey', '=', room.resourceKey)
      .execute();
    return false;
  }
}

/** Ends after a read that began no earlier than this call. A failure is stored, and gives false. */
export const importRoom = (context: Context, roomId: string): Promise<boolean> =>
  context.calendar.imports.run(roomId, () => readAndStore(context, roomId));

export async function importAllRooms(context: Context, orgId: string): Promise<void> {
  const rooms = await selectLinkedRooms(context).where('rooms.orgId', '=', orgId).execute();
  const roomIds = rooms.map(({ id }) => id);
  await forEachRoom(context, context.calendar.slots.imports, roomIds, (id) =>
    importRoom(context, id),
  );
}
