import type { Booking } from '../schemas/booking';
import { MINUTE } from '../time';
import { checkInOpensAt, deadlineFrom } from './deadline';
import { noChanges, type RoomChanges, type RoomFacts } from './room-changes';

// A no-show can be judged only where someone could have checked in.

export interface TabletPresence {
  lastSeenAt: number;
  /** Its last request for bookings with no action still queued. */
  askedAt: number | null;
  awakeSince: number;
}

/** A snapshot that a tablet holds or is about to get. */
export interface Delivery {
  version: number;
  /** It holds the bookings that start before this. */
  horizon: number;
  /** The version that the tablet says it has. */
  replaces?: number;
}

/** Starts the grace period no earlier than `from`, and moves the deadline to match. */
export function withGraceFrom(booking: Booking, from: number, graceMin: number): Booking {
  const graceFrom = Math.min(booking.end, Math.max(booking.graceFrom, from));
  const checkInDeadline = deadlineFrom(booking, graceFrom, graceMin);
  const unmoved = graceFrom === booking.graceFrom && checkInDeadline === booking.checkInDeadline;
  return unmoved ? booking : { ...booking, graceFrom, checkInDeadline };
}

function isFirstReceipt(
  booking: Booking,
  delivery: Delivery,
  tablets: readonly TabletPresence[],
  now: number,
) {
  const { start, receivedAt, receivedInVersion } = booking;
  if (start >= delivery.horizon) return false;
  if (receivedAt === null || receivedInVersion === null) return true;
  // The only tablet that can have offered check-in shows that it never had the booking: the reply
  // was lost, or went to another tablet, which died before check-in opened.
  const since = now < start ? receivedAt : Math.max(receivedAt, checkInOpensAt(booking));
  const heardSince = tablets.filter(({ lastSeenAt }) => lastSeenAt >= since);
  return heardSince.length === 1 && (delivery.replaces ?? Infinity) < receivedInVersion;
}

function isNoShow(booking: Booking, watching: TabletPresence[], graceMin: number): boolean {
  const { checkInDeadline, graceFrom, start, end } = booking;
  if (checkInDeadline === null || booking.receivedAt === null || watching.length === 0)
    return false;
  const hadItsChance = graceFrom <= start || graceFrom + graceMin * MINUTE <= end;
  return hadItsChance && watching.every(({ askedAt }) => (askedAt ?? 0) >= checkInDeadline);
}

function reviewScheduled(
  booking: Booking,
  { graceMin, now }: RoomFacts,
  tablets: readonly TabletPresence[],
  delivery?: Delivery,
): Booking {
  let reviewed = booking;
  if (delivery && now < booking.end && isFirstReceipt(booking, delivery, tablets, now)) {
    // Nobody relies on a deadline that no door has shown, so it follows today's grace setting.
    const checkInDeadline = booking.receivedAt === null ? null : booking.checkInDeadline;
    reviewed = {
      ...booking,
      checkInDeadline,
      receivedAt: now,
      receivedInVersion: delivery.version,
    };
  }
  if (reviewed.receivedAt === null) return booking;

  const watching = tablets.filter(({ lastSeenAt }) => lastSeenAt >= checkInOpensAt(booking));
  const awakeSince = watching.length > 0 ? Math.min(...watching.map((each) => each.awakeSince)) : 0;
  reviewed = withGraceFrom(reviewed, Math.max(reviewed.receivedAt, awakeSince), graceMin);
  return isNoShow(reviewed, watching, graceMin)
    ? { ...reviewed, state: 'auto_cancelled' }
    : reviewed;
}

/** A meeting that reaches its end with no check-out is over all the same. */
export const completedIfOver = (booking: Booking, now: number): Booking =>
  booking.state === 'checked_in' && booking.end <= now
    ? { ...booking, state: 'completed' }
    : booking;

/** Notes what tablets have received, moves deadlines, releases no-shows and ends what is over. */
export function reviewBookings(
  room: RoomFacts,
  tablets: readonly TabletPresence[],
  delivery?: Delivery,
): RoomChanges {
  const changes = noChanges();
  for (const before of room.bookings) {
    const booking =
      before.state === 'scheduled' && room.active
        ? reviewScheduled(before, room, tablets, delivery)
        : completedIfOver(before, room.now);
    if (booking === before) continue;
    changes.bookings.push(booking);
    if (booking.state !== 'auto_cancelled') continue;
    changes.log.push({
      type: 'auto_cancel',
      at: Math.min(room.now, booking.end),
      bookingId: booking.id,
    });
    if (room.now < booking.end) changes.writes.push({ kind: 'release', booking });
  }
  return changes;
}
