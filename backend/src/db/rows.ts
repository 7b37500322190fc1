import { doorBooking, type Booking, type DoorBooking, type Room } from '@doorplate/core';
import type { Flag, Row } from './tables';

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const roomFromRow = (row: Row<'rooms'>): Room => ({ ...row, active: row.active === 1 });

export const DOOR_FIELDS = doorBooking.keyof().options;

export const doorBookingFromRow = (row: Pick<Row<'bookings'>, keyof DoorBooking>): DoorBooking => ({
  ...row,
  isPrivate: row.isPrivate === 1,
  allDay: row.allDay === 1,
});

export const bookingFromRow = (row: Row<'bookings'>): Booking => ({
  ...row,
  isPrivate: row.isPrivate === 1,
  allDay: row.allDay === 1,
  inCalendar: row.inCalendar === 1,
  doorEnds: JSON.parse(row.doorEnds) as number[],
});

export const bookingToRow = (booking: Booking): Row<'bookings'> => ({
  ...booking,
  isPrivate: flag(booking.isPrivate),
  allDay: flag(booking.allDay),
  inCalendar: flag(booking.inCalendar),
  doorEnds: JSON.stringify(booking.doorEnds),
});

/** Rows for one statement, well inside both databases' limits on parameters. */
export function* batchesOf<T>(rows: readonly T[], size = 200): Generator<T[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
