import type { DoorBooking } from '../schemas/booking';
import type { DoorAction, InstantBook, Schedule } from '../schemas/kiosk';
import { ceilToMinute, lengthInMinutes, MINUTE } from '../time';
import { LONGEST_EXTEND_MINUTES, LONGEST_INSTANT_MINUTES, SHORTEST_GAP } from './choices';
import { checkInOpensAt, deadlineFrom, isCheckInOpen } from './deadline';
import { firstBlocker, isInUse } from './occupancy';
import { isRefusal, refuse, type Refusal } from './refusal';

// Each action is judged at the time of the tap, by the tablet at once and later by the server.
// One that has nothing left to do returns the same booking.

const RELEASE_WAITS =
  'Not released yet: a tablet of this room has not reported in, and may hold a check-in. If this lasts, tell an administrator';

/** The door stops counting a no-show at its deadline, so it must be told why one still blocks. */
function refuseOverlap({ state, checkInDeadline }: DoorBooking, at: number): Refusal {
  const isOverdue = state === 'scheduled' && checkInDeadline !== null && checkInDeadline <= at;
  return isOverdue ? refuse('overlap', RELEASE_WAITS) : refuse('overlap');
}

function checkIn<B extends DoorBooking>(booking: B, action: DoorAction, graceMin: number) {
  if (booking.checkedInAt !== null) return booking;
  if (booking.state === 'cancelled') return refuse('booking_cancelled');
  if (action.at < checkInOpensAt(booking)) return refuse('check_in_not_open');
  const checkInDeadline = deadlineFrom(booking, action.awakeSince ?? 0, graceMin);
  if (!isCheckInOpen({ ...booking, checkInDeadline }, action.at)) return refuse('check_in_closed');
  return { ...booking, state: 'checked_in', checkedInAt: action.at } satisfies B;
}

function checkOut<B extends DoorBooking>(booking: B, tappedAt: number) {
  if (booking.checkedInAt === null) return refuse('not_in_use');
  if (booking.checkedOutAt !== null || tappedAt >= booking.end) return booking;
  const checkedOutAt = Math.max(tappedAt, booking.checkedInAt);
  const end = Math.min(booking.end, ceilToMinute(checkedOutAt));
  if (end <= booking.start) return { ...booking, state: 'cancelled', checkedOutAt } satisfies B;
  return { ...booking, state: 'completed', checkedOutAt, end } satisfies B;
}

function extend<B extends DoorBooking>(booking: B, at: number, end: number, all: readonly B[]) {
  if (booking.checkedInAt === null || booking.checkedOutAt !== null) return refuse('not_in_use');
  if (end === booking.end) return booking;
  if (at >= booking.end) return refuse('not_in_use');
  if (end < booking.end) return refuse('would_shorten');
  const added = { start: booking.end, end };
  const blocker = firstBlocker(all, added);
  if (blocker) return refuseOverlap(blocker, at);
  if (lengthInMinutes(added) > LONGEST_EXTEND_MINUTES) return refuse('extension_too_long');
  return { ...booking, state: 'checked_in', end } satisfies B;
}

/** The booking as the action leaves it. */
export function judgeAction<B extends DoorBooking>(
  action: DoorAction,
  booking: B,
  all: readonly B[],
  graceMin: number,
): B | Refusal {
  switch (action.type) {
    case 'check_in':
      return checkIn(booking, action, graceMin);
    case 'check_out':
      return checkOut(booking, action.at);
    case 'extend':
      return extend(booking, action.at, action.end, all);
    case 'alarm_fired':
      return booking.checkedInAt === null ? refuse('not_in_use') : booking;
  }
}

const OLDEST_INSTANT_REQUEST = MINUTE;

/** Why Use now cannot be accepted, or null if it can. */
export function refuseInstantBooking(
  { at, end }: InstantBook,
  bookings: readonly DoorBooking[],
  now: number,
): Refusal | null {
  if (now - at > OLDEST_INSTANT_REQUEST) return refuse('too_old');
  if (end <= at) return refuse('bad_length');
  const wanted = { start: at, end };
  const blocker = bookings.find((each) => isInUse(each, now)) ?? firstBlocker(bookings, wanted);
  if (blocker) return refuseOverlap(blocker, now);
  if (lengthInMinutes(wanted) > LONGEST_INSTANT_MINUTES) return refuse('bad_length');
  const gap = { start: at, end: at + SHORTEST_GAP };
  return firstBlocker(bookings, gap) ? refuse('next_meeting_soon') : null;
}

/**
 * What the door shows: the last snapshot with the queued actions on top. It moves deadlines as
 * the server will, and stops counting a no-show at its deadline without waiting to be told.
 */
export function scheduleOnDoor(
  schedule: Schedule,
  queued: readonly DoorAction[],
  awakeSince: number,
  now: number,
): Schedule {
  const { graceMin } = schedule.settings;
  const actedOn = queued.reduce(
    (bookings, action) =>
      bookings.map((booking) => {
        if (booking.id !== action.bookingId) return booking;
        const verdict = judgeAction(action, booking, withNoShows(bookings, action.at), graceMin);
        return isRefusal(verdict) ? booking : verdict;
      }),
    schedule.bookings,
  );
  const bookings = withNoShows(actedOn, now).filter(({ state }) => state !== 'cancelled');
  return { ...schedule, bookings };

  function withNoShows(all: DoorBooking[], at: number): DoorBooking[] {
    return all.map((booking) => {
      if (booking.state !== 'scheduled' || !schedule.room.active) return booking;
      const checkInDeadline = deadlineFrom(booking, awakeSince, graceMin);
      const isNoShow = checkInDeadline !== null && at >= checkInDeadline;
      return { ...booking, checkInDeadline, state: isNoShow ? 'auto_cancelled' : 'scheduled' };
    });
  }
}
