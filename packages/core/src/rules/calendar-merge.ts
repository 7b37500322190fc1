import { groupBy } from '../group-by';
import type { Booking } from '../schemas/booking';
import { organiserName, PRIVATE_TITLE, publicTitle } from '../text';
import { HOUR, lengthInMinutes, overlaps, type Interval } from '../time';
import {
  faultHiding,
  hasKnownEnd,
  isEntryOf,
  isSameMeeting,
  isSameSlot,
  sameSecond,
  type CalendarEntry,
  type CalendarRead,
} from './calendar-entry';
import { newBooking, placedAt } from './new-booking';
import { blocksRoom } from './occupancy';
import { withGraceFrom } from './release';
import { noChanges, type RoomChanges, type RoomFacts } from './room-changes';

const describedBy = (entry: CalendarEntry) => ({
  title: publicTitle(entry),
  isPrivate: entry.private,
  organiserName: organiserName(entry.organiser),
  seriesId: entry.seriesId,
});

/** The same booking if it has these values already, as nearly every one has at each import. */
function updated(booking: Booking, fields: Partial<Booking>): Booking {
  const differs = (Object.keys(fields) as (keyof Booking)[]).some(
    (key) => fields[key] !== booking[key],
  );
  return differs ? { ...booking, ...fields } : booking;
}

function linkedTo(booking: Booking, entry: CalendarEntry): Booking {
  const link = { externalId: entry.externalId, inCalendar: true, calendarEnd: entry.end };
  const linked = updated(booking, link);
  // Our own holds carry no organiser, and history keeps its words unless they turn private.
  if (blocksRoom(booking) && booking.holdKey === null) return updated(linked, describedBy(entry));
  return entry.private ? updated(linked, { title: PRIVATE_TITLE, isPrivate: true }) : linked;
}

/** The live booking after the organiser's edits, which win over the door's. */
function followEntry(before: Booking, entry: CalendarEntry, room: RoomFacts): Booking {
  const booking = linkedTo(before, entry);
  if (isSameSlot(before, entry)) return booking;
  const startMoved = !sameSecond(before.calendarStart, entry.start);
  if (before.state === 'checked_in') {
    const keepsDoorEnd = hasKnownEnd(before, entry) && entry.start < before.end;
    // Once the organiser has chosen an end, a later one that the door once chose is theirs too.
    const end = keepsDoorEnd ? { end: before.end } : { doorEnds: [] };
    return { ...booking, ...placedAt(entry, room), ...end };
  }
  if (startMoved) {
    const former =
      before.receivedAt === null ? {} : { formerStart: before.start, formerEnd: before.end };
    return { ...booking, ...former, ...placedAt(entry, room) };
  }
  const resized = { ...booking, end: entry.end, allDay: entry.allDay };
  // No countdown was running for a long booking or one that was over, so its grace starts now.
  const graceFrom = before.checkInDeadline === null || before.end <= room.now ? room.now : 0;
  return withGraceFrom(
    { ...resized, bookedMinutes: lengthInMinutes(entry) },
    graceFrom,
    room.graceMin,
  );
}

/** The entry is what remains of this released or finished booking, and not a new claim. */
function isLeftOverFrom(past: Booking, entry: CalendarEntry, now: number): boolean {
  const tookPlace = past.state !== 'cancelled' || past.checkedOutAt !== null;
  if (tookPlace && entry.end <= now && overlaps(past, entry)) return true;
  // An entry that left the calendar and is back was reinstated. A hold of ours may just be late.
  const neverLeft = past.inCalendar || past.holdKey !== null;
  return neverLeft && isSameSlot(past, entry);
}

/** The organiser lengthened a meeting as it ran out. Its people never left, so they stay checked in. */
function carriedOverCheckIn(own: readonly Booking[], entry: CalendarEntry, now: number) {
  const ranOut = own.find(
    (past) =>
      past.state === 'completed' &&
      past.checkedOutAt === null &&
      past.inCalendar &&
      now - past.end < HOUR &&
      overlaps(past, entry),
  );
  return ranOut && ({ state: 'checked_in', checkedInAt: ranOut.end } as const);
}

/**
 * Brings a room's bookings in line with a read of its calendar. `room.bookings` must hold every
 * booking that overlaps the window, whatever its state.
 */
export function mergeCalendarRead(
  room: RoomFacts,
  read: CalendarRead,
  window: Interval,
): RoomChanges {
  const { now } = room;
  const byKey = groupBy(room.bookings, (each) => [each.externalId, each.holdKey]);
  const withKey = (key: string | null) => (key === null ? [] : (byKey.get(key) ?? []));
  const byReleasedId = groupBy(room.bookings, (each) => [each.releasedExternalId]);
  const entries = [...new Map(read.entries.map((entry) => [entry.externalId, entry])).values()];
  const merged = new Map<Booking, Booking>();
  const unclaimed: CalendarEntry[] = [];

  for (const entry of entries) {
    const own = withKey(entry.externalId)
      .concat(withKey(entry.holdKey))
      .filter((booking) => isEntryOf(booking, entry));
    const live = own.find(blocksRoom);
    const past = own.find((each) => !blocksRoom(each) && isLeftOverFrom(each, entry, now));
    const isReplacedByHold = byReleasedId
      .get(entry.externalId)
      ?.some(
        (each) =>
          sameSecond(each.calendarStart, entry.start) &&
          lengthInMinutes(entry) <= each.bookedMinutes,
      );

    if (live?.state === 'checked_in' && !overlaps(live, entry)) {
      // Moved away from under its people, who keep the room. The entry is a booking of its own.
      merged.set(live, { ...live, externalId: null, holdKey: null, inCalendar: false });
      unclaimed.push(entry);
    } else if (live) merged.set(live, followEntry(live, entry, room));
    else if (past) merged.set(past, linkedTo(past, entry));
    else if (!isReplacedByHold) unclaimed.push(entry);
  }

  const vanished = room.bookings.filter(
    (each) =>
      each.inCalendar &&
      !merged.has(each) &&
      !faultHiding(each, read) &&
      overlaps({ start: each.calendarStart, end: each.calendarEnd }, window),
  );

  const added: Booking[] = [];
  for (const entry of unclaimed) {
    const described = describedBy(entry);
    // Retiming or splitting a series gives its occurrences new ids.
    const candidates = vanished.filter(
      (each) => !merged.has(each) && (blocksRoom(each) || entry.end <= now),
    );
    const renamed =
      candidates.find((each) =>
        isSameMeeting(each, { ...described, calendarStart: entry.start }),
      ) ??
      candidates.find(
        (each) =>
          each.seriesId !== null && each.seriesId === entry.seriesId && overlaps(each, entry),
      );
    if (!renamed) {
      const checkIn = carriedOverCheckIn(withKey(entry.externalId), entry, now);
      const link = { externalId: entry.externalId, inCalendar: true, ...checkIn };
      added.push(newBooking(room, entry, { source: 'calendar', ...described, ...link }));
    } else if (blocksRoom(renamed)) merged.set(renamed, followEntry(renamed, entry, room));
    else merged.set(renamed, linkedTo(renamed, entry));
  }

  for (const booking of vanished.filter((each) => !merged.has(each))) {
    const state = booking.state === 'scheduled' ? 'cancelled' : booking.state;
    merged.set(booking, { ...booking, state, inCalendar: false });
  }

  const changed = [...merged]
    .filter(([before, after]) => before !== after)
    .map(([, after]) => after);
  return { ...noChanges(), bookings: [...changed, ...added] };
}
