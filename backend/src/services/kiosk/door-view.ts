import {
  blocksRoom,
  daysAround,
  doorBooking,
  MINUTE,
  overlaps,
  reviewBookings,
  schedule,
  type Booking,
  type Interval,
  type RoomFacts,
} from '@doorplate/core';
import type { z } from 'zod';
import { doorSpan, doorVersion, reviewFactsOf, scheduleOf, type RoomAt } from '../schedule';

/** What a room's polls need. It is text where it can be, since every room's is kept in memory. */
export interface DoorView {
  builtAt: number;
  expiresAt: number;
  version: number;
  span: Interval;
  midnight: number;
  /** The snapshot's `validUntil`, `room` and `settings`, as JSON with no braces. */
  roomJson: string;
  bookingsJson: string;
  /** It holds only the bookings that a poll might change before the view expires. */
  facts: RoomFacts;
}

const VIEW_LIFETIME = 30 * MINUTE;

export function emptyView(at: RoomAt): DoorView {
  const { bookings, ...room } = schedule.encode(scheduleOf(at, []));
  const midnight = daysAround(at.now, at.org.timezone).end;
  return {
    builtAt: at.now,
    expiresAt: Math.min(at.now + VIEW_LIFETIME, midnight),
    version: doorVersion(at),
    span: doorSpan(at),
    midnight,
    roomJson: JSON.stringify(room).slice(1, -1),
    bookingsJson: JSON.stringify(bookings),
    facts: reviewFactsOf(at, []),
  };
}

type SentBooking = z.input<typeof doorBooking>;

// Instants in UTC sort as text.
const sortKey = ({ start, end, id }: SentBooking) => start + end + id;

/** The view with these bookings added, or in place of their earlier selves. */
export function withBookings(view: DoorView, bookings: readonly Booking[]): DoorView {
  if (bookings.length === 0) return view;
  const { version, span, expiresAt, facts } = view;
  const ids = new Set(bookings.map(({ id }) => id));
  const isUntouched = ({ id }: { id: string }) => !ids.has(id);

  const sent = bookings
    .filter((booking) => booking.state !== 'cancelled' && overlaps(booking, span))
    .map((booking) => doorBooking.encode(booking))
    .concat((JSON.parse(view.bookingsJson) as SentBooking[]).filter(isUntouched))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

  const unsettled = reviewBookings({ ...facts, bookings }, [], { version, horizon: span.end });
  const mightChange = (booking: Booking) =>
    blocksRoom(booking) &&
    (booking.start < expiresAt + MINUTE || unsettled.bookings.some(({ id }) => id === booking.id));
  const watched = facts.bookings.filter(isUntouched).concat(bookings.filter(mightChange));

  return { ...view, bookingsJson: JSON.stringify(sent), facts: { ...facts, bookings: watched } };
}
