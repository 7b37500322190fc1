import type { Booking } from '../schemas/booking';
import { isoTime } from '../schemas/fields';
import type { DoorAction, DoorEvent, InstantBook } from '../schemas/kiosk';
import { INSTANT_TITLE } from '../text';
import { judgeAction, refuseInstantBooking } from './door-actions';
import {
  bookingMeantBy,
  checkInBeforeMove,
  restoreLostBooking,
  successorOf,
  waitedOffline,
} from './late-check-in';
import { newBooking } from './new-booking';
import { isRefusal, refuse, type Refusal } from './refusal';
import { completedIfOver, withGraceFrom } from './release';
import { logEntry, noChanges, type RoomChanges, type RoomFacts } from './room-changes';

// What a tablet's event means for the stored room: its bookings, its log and its calendar.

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
    log: [{ ...logEntry(event, booking), detail: { end: isoTime(booking.end) } }],
    writes: [{ kind: 'create', booking }],
  };
}

/** The booking as it stood on the door when the tablet acted. */
function asTabletSawIt(booking: Booking, event: DoorAction, room: RoomFacts): Booking {
  if (event.type !== 'check_in' || booking.checkedInAt !== null) return booking;
  if (booking.state === 'cancelled') {
    const stillStood = event.at < booking.updatedAt || successorOf(booking, room.bookings);
    return stillStood ? { ...booking, state: 'scheduled' } : booking;
  }
  const receiptUnknown = booking.state === 'scheduled' && booking.receivedAt === null;
  return receiptUnknown ? withGraceFrom(booking, event.at, room.graceMin) : booking;
}

function actOnBooking(event: DoorAction, room: RoomFacts): RoomChanges | Refusal {
  const named = room.bookings.find(({ id }) => id === event.bookingId);
  if (!named) return refuse('booking_unknown');
  const forFormerTime = checkInBeforeMove(event, named, room);
  if (forFormerTime) return forFormerTime;
  const stored = bookingMeantBy(event, named, room.bookings);
  const before = asTabletSawIt(stored, event, room);
  const after = judgeAction(event, before, room.bookings, room.graceMin);
  if (isRefusal(after)) return after;

  const entry = logEntry(event, after);
  if (event.type === 'alarm_fired') {
    return { ...noChanges(), log: [{ ...entry, detail: { end: isoTime(event.end) } }] };
  }
  if (after === before) return noChanges();
  if (event.type === 'check_in') {
    if (stored.state !== 'scheduled') return restoreLostBooking(event, stored, after, room);
    return { bookings: [completedIfOver(after, room.now)], log: [entry], writes: [] };
  }

  const endMoved = after.end !== before.end;
  const doorEnds = endMoved ? [...after.doorEnds, after.end] : after.doorEnds;
  // An entry that moved while the meeting counted as over may belong to another booking by now.
  const externalId = before.state === 'completed' && !before.inCalendar ? null : after.externalId;
  const booking = completedIfOver({ ...after, doorEnds, externalId }, room.now);
  const writes: RoomChanges['writes'] = [];
  if (endMoved) writes.push({ kind: 'change_end', booking });
  if (booking.state === 'cancelled') writes.push({ kind: 'release', booking });
  const detail = { end: isoTime(after.end), previousEnd: isoTime(before.end) };
  return {
    bookings: [booking],
    log: [{ ...entry, at: after.checkedOutAt ?? entry.at, detail }],
    writes,
  };
}

export function decideDoorEvent(sent: DoorEvent, room: RoomFacts): RoomChanges | Refusal {
  const event = { ...sent, at: Math.min(sent.at, room.now) };
  // People may still leave a room that went out of service, and a queued tap came before it did.
  const takesRoom = event.type !== 'check_out' && event.type !== 'alarm_fired';
  if (takesRoom && !room.active && !waitedOffline(event, room.now)) return refuse('room_inactive');
  return event.type === 'instant_book' ? bookInstantly(event, room) : actOnBooking(event, room);
}
