import type { Booking } from '../schemas/booking';
import type { DoorAction } from '../schemas/kiosk';
import { MINUTE, overlaps } from '../time';
import { isSameMeeting } from './calendar-entry';
import { deadlineFrom, isCheckInOpen } from './deadline';
import { placedAt } from './new-booking';
import { blocksRoom, firstBlocker } from './occupancy';
import { completedIfOver } from './release';
import { logEntry, type RoomChanges, type RoomFacts } from './room-changes';

// A check-in from an offline tablet can arrive after its booking has changed. The people are in
// the room all the same.

/** A tap this old was made offline, by what the door knew then. */
export const waitedOffline = ({ at }: { at: number }, now: number): boolean => now - at > MINUTE;

/** The same calendar entry again, or a deleted meeting that its organiser has booked anew. */
const continues = (past: Booking, other: Booking): boolean =>
  overlaps(past, other) &&
  ((past.externalId !== null && other.externalId === past.externalId) ||
    (past.state === 'cancelled' && isSameMeeting(past, other)));

/** The live booking that the meeting became, after this one was history. */
export const successorOf = (past: Booking, all: readonly Booking[]): Booking | undefined =>
  blocksRoom(past) ? undefined : all.find((each) => blocksRoom(each) && continues(past, each));

/** The booking that an action is about, which the tablet may know only by a former one's id. */
export function bookingMeantBy(action: DoorAction, named: Booking, all: readonly Booking[]) {
  if (action.type === 'check_in' || blocksRoom(named)) return named;
  if (named.checkedInAt !== null)
    return (action.type === 'extend' && successorOf(named, all)) || named;
  // Its check-in was passed on. A group that came after this tap is not ours to end.
  const heir = all.find(
    (each) =>
      (each.checkedInAt ?? Infinity) <= action.at && action.at < each.end && continues(named, each),
  );
  return heir ?? named;
}

/** A check-in that was made in time, and arrived after the booking had lost the room. */
export function restoreLostBooking(
  event: DoorAction,
  lost: Booking,
  checkedIn: Booking,
  room: RoomFacts,
): RoomChanges {
  const { now } = room;
  const wasReleased = lost.state === 'auto_cancelled';
  const reinstated = successorOf(lost, room.bookings);
  const log = reinstated?.state === 'checked_in' ? [] : [logEntry(event, reinstated ?? lost)];
  const noted = { at: now, bookingId: lost.id };
  if (wasReleased)
    log.push({ ...noted, type: 'release_undone', detail: { reason: 'late_check_in' } });

  if (reinstated) {
    const checkedInAt = reinstated.checkedInAt ?? event.at;
    const inUse = completedIfOver({ ...reinstated, state: 'checked_in', checkedInAt }, now);
    return { bookings: [{ ...lost, state: 'cancelled' }, inUse], log, writes: [] };
  }

  let booking = checkedIn;
  const bookedSince = room.bookings.filter((other) => other.updatedAt >= lost.updatedAt);
  const rest = { start: Math.max(now, lost.start), end: lost.end };
  const rival = now < lost.end ? firstBlocker(bookedSince, rest) : undefined;
  if (rival) {
    log.push({ ...noted, type: 'clash', detail: { otherBookingId: rival.id } });
    // The people inside keep the room until the other booking starts, if it has not yet.
    booking =
      rival.start > rest.start
        ? { ...booking, end: rival.start }
        : { ...booking, state: 'completed' };
  }

  booking = completedIfOver(booking, now);
  if (booking.state !== 'checked_in') return { bookings: [booking], log, writes: [] };
  booking = { ...booking, externalId: null, inCalendar: false };
  if (!wasReleased) return { bookings: [booking], log, writes: [] };
  booking = {
    ...booking,
    releasedExternalId: lost.externalId,
    holdKey: room.newId(),
    calendarEnd: booking.end,
  };
  return { bookings: [booking], log, writes: [{ kind: 'create', booking }] };
}

/** A check-in for the time that the booking had before the organiser moved it. Null if it is not. */
export function checkInBeforeMove(
  event: DoorAction,
  moved: Booking,
  room: RoomFacts,
): RoomChanges | null {
  const { formerStart: start, formerEnd: end, receivedAt } = moved;
  const wasReleased = moved.state === 'auto_cancelled';
  const awaitsCheckIn = moved.state === 'scheduled' || wasReleased;
  if (event.type !== 'check_in' || !awaitsCheckIn || start === null || end === null) return null;
  const slot = { start, end, allDay: moved.allDay };
  const checkInDeadline = deadlineFrom(
    { ...slot, checkInDeadline: null },
    event.awakeSince ?? 0,
    room.graceMin,
  );
  // The receipt may be that of the room's other tablet.
  const knewOfMove =
    receivedAt !== null && receivedAt <= event.at && !waitedOffline(event, room.now);
  if (knewOfMove || !isCheckInOpen({ ...moved, ...slot, checkInDeadline }, event.at)) return null;

  const log = [logEntry(event, moved)];
  const checkedIn: Booking = { ...moved, state: 'checked_in', checkedInAt: event.at };
  if (overlaps(slot, moved)) {
    if (wasReleased) return restoreLostBooking(event, moved, checkedIn, room);
    return { bookings: [completedIfOver(checkedIn, room.now)], log, writes: [] };
  }
  if (wasReleased || moved.updatedAt <= event.at) return null;
  // As when a meeting in use is moved away: its people stay, and the new time is a booking of its own.
  const stayed = { ...checkedIn, ...placedAt(slot, room), externalId: null, inCalendar: false };
  const atNewTime = { ...moved, id: room.newId(), formerStart: null, formerEnd: null };
  return { bookings: [completedIfOver(stayed, room.now), atNewTime], log, writes: [] };
}
