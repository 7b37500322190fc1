import { z } from 'zod';
import { id, instant } from './fields';

export const bookingState = z.enum([
  'scheduled',
  'checked_in',
  'completed',
  'auto_cancelled',
  'cancelled',
]);
export type BookingState = z.output<typeof bookingState>;

/** The part of a booking that a tablet may see. */
export const doorBooking = z.object({
  id,
  source: z.enum(['calendar', 'instant']),
  title: z.string(),
  isPrivate: z.boolean(),
  organiserName: z.string(),
  start: instant,
  end: instant,
  allDay: z.boolean(),
  state: bookingState,
  checkedInAt: instant.nullable(),
  checkedOutAt: instant.nullable(),
  /** Null for long bookings, which are never released. */
  checkInDeadline: instant.nullable(),
});
export type DoorBooking = z.output<typeof doorBooking>;

export const booking = doorBooking.extend({
  orgId: id,
  roomId: id,
  updatedAt: instant,
  /** The length before any door action. */
  bookedMinutes: z.number(),

  /** When a tablet first received it at this start, and in which snapshot. */
  receivedAt: instant.nullable(),
  receivedInVersion: z.number().nullable(),
  /** When its grace period began: the start, or later if nobody could have checked in then. */
  graceFrom: instant,
  /** The time that a tablet last had for it before it moved, which an offline one still shows. */
  formerStart: instant.nullable(),
  formerEnd: instant.nullable(),

  externalId: z.string().nullable(),
  seriesId: z.string().nullable(),
  /** The times that the calendar last gave, which door actions leave alone. */
  calendarStart: instant,
  calendarEnd: instant,
  /** Whether the last import listed it as blocking. */
  inCalendar: z.boolean(),
  /** Ends that the door chose. Read back from the calendar, they are not the organiser's edits. */
  doorEnds: z.array(z.number()),
  /** The key under which we create its calendar entry, if we do. */
  holdKey: id.nullable(),
  /** The entry that it had before a release was undone. */
  releasedExternalId: z.string().nullable(),
});
export type Booking = z.output<typeof booking>;
