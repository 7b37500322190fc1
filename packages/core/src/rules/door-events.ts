import type { Booking } from '../schemas/booking';
import type { DoorAction, DoorEvent, InstantBook } from '../schemas/kiosk';
import { INSTANT_TITLE } from '../text';
import { judgeAction, refuseInstantBooking } from './door-actions';
import { newBooking } from './new-booking';
import { firstBlocker } from './occupancy';
import { isRefusal, refuse, type Refusal } from './refusal';
import { completedIfOver, withGraceFrom } from './release';
import { noChanges, type LogEntry, type RoomChanges, type RoomFacts } from './room-changes';

// What a tablet's event means for the stored room: its bookings, its log and its calendar.

const iso = (instant: number) => new Date(instant).toISOString();

const logEntry = ({ id, type, at }: DoorEvent, booking: Booking): LogEntry => ({
  id,
  type,
  at,
  bookingId: booking.id,
});

function bookInstantly(event: InstantBook, room: RoomFacts): RoomChanges | Refusal {
  const refusal = refuseInstantBooking(event, room.bookings, room.now);
  if (refusal) return refusal;
  const booking = newBooking(
    room,
    { start: event.at, end: event.end, allDay: false },
    {
      source: 'instant',
      title: event.title || INSTANT_TITLE,
      state: 'checked_in',
      checkedInAt: event.at,
      checkInDeadline: null,
      holdKey: room.newId(),
    },
  );
  return {
    bookings: [booking],
    log: [{ ...logEntry(event, booking), detail: { end: iso(booking.end) } }],
    writes: [{ kind: 'create', booking }],
  };
}

/** A check-in that was made in time, and arrived after the booking had lost the room. */
function restore(
  event: DoorAction,
  lost: Booking,
  checkedIn: Booking,
  room: RoomFacts,
): RoomChanges {
  const { now } = room;
  const wasReleased = lost.state === 'auto_cancelled';
  const log = [logEntry(event, lost)];
  const noted = { at: now, bookingId: lost.id };
  if (wasReleased)
    log.push({ ...noted, type: 'release_undone', detail: { reason: 'late_check_in' } });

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

/** The booking as it stood on the door when the tablet acted. */
function asTabletSawIt(booking: Booking, event: DoorAction, graceMin: number): Booking {
  if (event.type !== 'check_in') return booking;
  const cancelledSince = booking.state === 'cancelled' && event.at < booking.updatedAt;
  if (cancelledSince && booking.checkedInAt === null) return { ...booking, state: 'scheduled' };
  const receiptUnknown = booking.state === 'scheduled' && booking.receivedAt === null;
  return receiptUnknown ? withGraceFrom(booking, event.at, graceMin) : booking;
}

function actOnBooking(event: DoorAction, room: RoomFacts): RoomChanges | Refusal {
  const stored = room.bookings.find(({ id }) => id === event.bookingId);
  if (!stored) return refuse('booking_unknown');
  const before = asTabletSawIt(stored, event, room.graceMin);
  const after = judgeAction(event, before, room.bookings, room.graceMin);
  if (isRefusal(after)) return after;

  const entry = logEntry(event, after);
  if (event.type === 'alarm_fired') {
    return { ...noChanges(), log: [{ ...entry, detail: { end: iso(event.end) } }] };
  }
  if (after === before) return noChanges();
  if (event.type === 'check_in') {
    if (stored.state !== 'scheduled') return restore(event, stored, after, room);
    return { bookings: [completedIfOver(after, room.now)], log: [entry], writes: [] };
  }

  const endMoved = after.end !== before.end;
  const doorEnds = endMoved ? [...after.doorEnds, after.end] : after.doorEnds;
  const booking = completedIfOver({ ...after, doorEnds }, room.now);
  const writes: RoomChanges['writes'] = [];
  if (endMoved) writes.push({ kind: 'change_end', booking });
  if (booking.state === 'cancelled') writes.push({ kind: 'release', booking });
  const detail = { end: iso(after.end), previousEnd: iso(before.end) };
  return {
    bookings: [booking],
    log: [{ ...entry, at: after.checkedOutAt ?? entry.at, detail }],
    writes,
  };
}

export function decideDoorEvent(sent: DoorEvent, room: RoomFacts): RoomChanges | Refusal {
  const event = { ...sent, at: Math.min(sent.at, room.now) };
  // People may still leave a room that went out of service while they were in it.
  const takesRoom = event.type !== 'check_out' && event.type !== 'alarm_fired';
  if (takesRoom && !room.active) return refuse('room_inactive');
  return event.type === 'instant_book' ? bookInstantly(event, room) : actOnBooking(event, room);
}
