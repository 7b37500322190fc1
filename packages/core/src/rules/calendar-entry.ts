import type { Booking } from '../schemas/booking';
import { SECOND, type Interval } from '../time';

/** One occurrence that blocks a room, as its calendar has it. */
export interface CalendarEntry extends Interval {
  /** Stays the same when this one occurrence is moved. */
  externalId: string;
  seriesId: string | null;
  /** The key that the entry was created under, where the groupware gives it back. */
  holdKey: string | null;
  subject: string;
  private: boolean;
  organiser: string;
  allDay: boolean;
  tentative: boolean;
}

export interface UnreadableEvent {
  /** Its external or series id. Null if even that is unknown: then no deletion is inferred. */
  id: string | null;
  /** For an administrator. It never holds the title. */
  reason: string;
}

/** A complete, successful read of one room's calendar. */
export interface CalendarRead<Entry extends CalendarEntry = CalendarEntry> {
  entries: Entry[];
  unreadable: UnreadableEvent[];
}

// iCalendar has no fractions of a second.
export const sameSecond = (a: number, b: number) =>
  Math.floor(a / SECOND) === Math.floor(b / SECOND);

export const hasKnownEnd = (booking: Booking, entry: Interval) =>
  [booking.calendarEnd, ...booking.doorEnds].some((end) => sameSecond(end, entry.end));

/** True unless the organiser has moved the entry or changed its end. */
export const isSameSlot = (booking: Booking, entry: Interval): boolean =>
  sameSecond(booking.calendarStart, entry.start) && hasKnownEnd(booking, entry);

export const isEntryOf = (
  booking: Pick<Booking, 'externalId' | 'holdKey'>,
  entry: CalendarEntry,
): boolean =>
  booking.externalId === entry.externalId ||
  (booking.holdKey !== null && booking.holdKey === entry.holdKey);

/** Two ids stand for one meeting if its start and its organiser are the same. */
export const isSameMeeting = (
  a: Pick<Booking, 'calendarStart' | 'organiserName'>,
  b: typeof a,
): boolean => sameSecond(a.calendarStart, b.calendarStart) && a.organiserName === b.organiserName;

/** The fault that may be why a read lacks the booking's entry. Then it is not known to be deleted. */
export const faultHiding = (
  { externalId, seriesId }: Pick<Booking, 'externalId' | 'seriesId'>,
  { unreadable }: CalendarRead,
): UnreadableEvent | undefined =>
  unreadable.find(({ id }) => id === null || id === externalId || id === seriesId);
