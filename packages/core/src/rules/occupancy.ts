import type { DoorBooking } from '../schemas/booking';
import { overlaps, type Interval } from '../time';

/** Only these hold the room. Every other state is history. */
export const blocksRoom = ({ state }: Pick<DoorBooking, 'state'>): boolean =>
  state === 'scheduled' || state === 'checked_in';

/** An early check-in counts, so the start plays no part. */
export const isInUse = (booking: DoorBooking, now: number): boolean =>
  booking.state === 'checked_in' && now < booking.end;

export const byStart = (a: DoorBooking, b: DoorBooking): number =>
  a.start - b.start || a.end - b.end || (a.id < b.id ? -1 : 1);

/** The earliest booking that holds the room during any of the interval. */
export function firstBlocker<B extends DoorBooking>(
  bookings: readonly B[],
  interval: Interval,
): B | undefined {
  return bookings
    .filter((other) => blocksRoom(other) && overlaps(other, interval))
    .sort(byStart)[0];
}

/** How long the room stays free from `start`: `start` itself if it is taken, `limit` at most. */
export function freeUntil(bookings: readonly DoorBooking[], start: number, limit: number): number {
  return Math.max(start, firstBlocker(bookings, { start, end: limit })?.start ?? limit);
}
