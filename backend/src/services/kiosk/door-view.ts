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

/** What a room's polls need. Every room's is kept in memory. */
export interface DoorView {
  builtAt: number;
  expiresAt: number;
  version: number;
  span: Interval;
  midnight: number;
  /** The snapshot's fields but the first three, as JSON. Bytes are sent with no conversion. */
  scheduleJson: Buffer;
  /** It holds only the bookings that a poll might change before the view expires. */
  facts: RoomFacts;
}

const VIEW_LIFETIME = 30 * MINUTE;

type SentSchedule = z.input<typeof schedule>;

const toJson = (sent: SentSchedule) => Buffer.from(JSON.stringify(sent));

export function emptyView(at: RoomAt): DoorView {
  const midnight = daysAround(at.now, at.org.timezone).end;
  return {
    builtAt: at.now,
    expiresAt: Math.min(at.now + VIEW_LIFETIME, midnight),
    version: doorVersion(at),
    span: doorSpan(at),
    midnight,
    scheduleJson: toJson(schedule.encode(scheduleOf(at, []))),
    facts: reviewFactsOf(at, []),
  };
}

// Instants in UTC sort as text.
const sortKey = ({ start, end, id }: z.input<typeof doorBooking>) => start + end + id;

/** The view with these bookings added, or in place of their earlier selves. */
export function withBookings(view: DoorView, bookings: readonly Booking[]): DoorView {
  if (bookings.length === 0) return view;
  const { version, span, expiresAt, facts } = view;
  const ids = new Set(bookings.map(({ id }) => id));
  const isUntouched = ({ id }: { id: string }) => !ids.has(id);

  const sent = JSON.parse(view.scheduleJson.toString()) as SentSchedule;
  sent.bookings = bookings
    .filter((booking) => booking.state !== 'cancelled' && overlaps(booking, span))
    .map((booking) => doorBooking.encode(booking))
    .concat(sent.bookings.filter(isUntouched))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

  const unsettled = reviewBookings({ ...facts, bookings }, [], { version, horizon: span.end });
  const mightChange = (booking: Booking) =>
    blocksRoom(booking) &&
    (booking.start < expiresAt + MINUTE || unsettled.bookings.some(({ id }) => id === booking.id));
  const watched = facts.bookings.filter(isUntouched).concat(bookings.filter(mightChange));

  return { ...view, scheduleJson: toJson(sent), facts: { ...facts, bookings: watched } };
}
