import type { DoorBooking } from '../schemas/booking';
import { HOUR, MINUTE, type Interval } from '../time';

export const CHECK_IN_LEAD = 10 * MINUTE;
const LONG_BOOKING = 8 * HOUR;

/** People come and go during a booking this long, so an empty room is no sign of a no-show. */
export const isLongBooking = (booking: Interval & { allDay: boolean }): boolean =>
  booking.allDay || booking.end - booking.start >= LONG_BOOKING;

export const checkInOpensAt = ({ start }: Interval): number => start - CHECK_IN_LEAD;

/** The deadline for a grace period that counts from `graceFrom`. It only ever moves later. */
export function deadlineFrom(
  booking: Pick<DoorBooking, 'start' | 'end' | 'allDay' | 'checkInDeadline'>,
  graceFrom: number,
  graceMin: number,
): number | null {
  if (isLongBooking(booking)) return null;
  const graceEnd = Math.max(booking.start, graceFrom) + graceMin * MINUTE;
  return Math.min(booking.end, Math.max(booking.checkInDeadline ?? 0, graceEnd));
}

export const isCheckInOpen = (booking: DoorBooking, at: number): boolean =>
  checkInOpensAt(booking) <= at && at < (booking.checkInDeadline ?? booking.end);
