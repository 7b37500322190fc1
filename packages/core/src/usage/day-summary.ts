import { isLongBooking } from '../rules/deadline';
import type { Booking } from '../schemas/booking';
import { DAY, HOUR, MINUTE, SECOND, wallTime, type Interval } from '../time';
import { hourOfWeek, pack, tallyFrom, type PackedDays, type Tally } from './tally';
import { clipTo, type DayRun, type LocalDay, type WorkingTime } from './working-time';

/** No other field of a booking can move a figure. */
export const COUNTED_FIELDS = [
  'source',
  'state',
  'start',
  'end',
  'allDay',
  'bookedMinutes',
  'checkedInAt',
  'checkedOutAt',
  'checkInDeadline',
] as const;
export type CountedBooking = Pick<Booking, (typeof COUNTED_FIELDS)[number]>;

export interface DaySummary extends PackedDays {
  day: number;
}

const secondsIn = ({ start, end }: Interval) =>
  Math.max(0, Math.floor(end / SECOND) - Math.floor(start / SECOND));

const totalSeconds = (parts: Interval[]) => parts.reduce((sum, part) => sum + secondsIn(part), 0);

const bookedEnd = ({ start, bookedMinutes }: CountedBooking) => start + bookedMinutes * MINUTE;

/** Nobody is in a room all night because it is booked all day. */
function countedParts(booking: CountedBooking, interval: Interval, time: WorkingTime): Interval[] {
  const { start, allDay } = booking;
  if (!isLongBooking({ start, end: bookedEnd(booking), allDay })) return [interval];
  return time.daysOver(interval).map((day) => clipTo(interval, day.work));
}

function useOf(booking: CountedBooking, now: number): Interval | null {
  const { state, start, end, checkedInAt, checkedOutAt } = booking;
  if (checkedInAt === null || state === 'cancelled') return null;
  return { start: Math.max(checkedInAt, start), end: Math.min(checkedOutAt ?? end, end, now) };
}

/** A booking can run for centuries, and each of its days would be visited. */
const LONGEST_GIVEN_BACK = 366 * DAY;

function countBooking(tally: Tally, booking: CountedBooking, time: WorkingTime, now: number) {
  const { source, state, start, end, checkedOutAt } = booking;
  const secondsOf = (part: Interval) => totalSeconds(countedParts(booking, part, time));
  if (checkedOutAt !== null) {
    const left = state === 'cancelled' ? start : end;
    const rest = { start: left, end: Math.min(bookedEnd(booking), left + LONGEST_GIVEN_BACK) };
    tally.endedEarlySeconds += secondsOf(rest);
  }
  if (state === 'cancelled' || (state === 'scheduled' && now < end)) return;

  if (source === 'calendar') tally.bookings++;
  if (state === 'scheduled') tally.unmonitored++;
  if (state === 'auto_cancelled') {
    tally.noShows++;
    tally.releasedSeconds += secondsIn({ start: booking.checkInDeadline ?? start, end });
  }

  const use = useOf(booking, now);
  if (!use || (checkedOutAt === null && now < end)) return;
  tally.meetings++;
  if (source === 'instant') tally.instantMeetings++;
  if (checkedOutAt === null) tally.noCheckOuts++;
  tally.bookedSeconds += booking.bookedMinutes * 60;
  tally.meetingSeconds += secondsOf(use);
}

function withoutOverlaps(intervals: Interval[]): Interval[] {
  let reached = -Infinity;
  return intervals
    .sort((a, b) => a.start - b.start)
    .map(({ start, end }) => {
      const rest = { start: Math.max(start, reached), end };
      reached = Math.max(reached, end);
      return rest;
    });
}

/** Splits use within one day by the hour that the clocks showed. */
function countHours(hours: Map<number, number>, use: Interval, day: LocalDay, zone: string) {
  const clocksChange = day.end - day.start !== DAY;
  // Somewhere clocks change by half an hour.
  const step = clocksChange ? HOUR / 2 : HOUR;
  for (let start = use.start; start < use.end;) {
    const steps = Math.floor((start - day.start) / step);
    const end = Math.min(use.end, day.start + (steps + 1) * step);
    const hour = hourOfWeek(day.weekday, clocksChange ? wallTime(start, zone).hour : steps);
    hours.set(hour, (hours.get(hour) ?? 0) + secondsIn({ start, end }));
    start = end;
  }
}

/**
 * One room's days as they stand at `now`, leaving out those on which nothing counts. `bookings`
 * must hold all that overlap the run.
 */
export function summariseDays(
  bookings: readonly CountedBooking[],
  run: DayRun,
  time: WorkingTime,
  now: number,
): DaySummary[] {
  const span = time.spanOf(run);
  const days = new Map<number, { tally: Tally; hours: Map<number, number> }>();
  function sumsOf({ number }: LocalDay) {
    const sums = days.get(number) ?? { tally: tallyFrom(), hours: new Map<number, number>() };
    days.set(number, sums);
    return sums;
  }

  const uses: Interval[] = [];
  for (const booking of bookings) {
    if (booking.start >= span.start && booking.start < span.end) {
      countBooking(sumsOf(time.dayAt(booking.start)).tally, booking, time, now);
    }
    const use = useOf(booking, now);
    if (use) uses.push(...countedParts(booking, clipTo(use, span), time));
  }

  for (const use of withoutOverlaps(uses)) {
    for (const day of time.daysOver(use)) {
      const { tally, hours } = sumsOf(day);
      const part = clipTo(use, day);
      tally.usedSeconds += secondsIn(part);
      tally.outsideHoursSeconds += secondsIn(part) - secondsIn(clipTo(part, day.work));
      countHours(hours, part, day, time.settings.timezone);
    }
  }
  return [...days]
    .filter(([, { tally }]) => Object.values(tally).some(Boolean))
    .map(([day, { tally, hours }]) => ({ day, ...pack(day, tally, hours) }));
}

// A stored summary shows a day as it will stand once its bookings are over, so the passing of time
// never makes it wrong. Until then, reports work that day out from the bookings themselves.

/** A meeting in use enters the stored summaries when it ends, so a check-in writes none. */
const asStored = (booking: CountedBooking): CountedBooking =>
  booking.state === 'scheduled' || booking.state === 'checked_in'
    ? { ...booking, state: 'scheduled', checkedInAt: null, checkInDeadline: null }
    : booking;

export const summariesToStore = (bookings: CountedBooking[], run: DayRun, time: WorkingTime) =>
  summariseDays(bookings.map(asStored), run, time, Infinity);

export function storesAlike(before: CountedBooking, after: CountedBooking): boolean {
  const [a, b] = [asStored(before), asStored(after)];
  return COUNTED_FIELDS.every((field) => a[field] === b[field]);
}

/** The days whose stored summaries these bookings have a part in. */
export function storedDaysOf(bookings: readonly CountedBooking[], time: WorkingTime): DayRun[] {
  const touched = bookings.flatMap((booking) => {
    const use = useOf(asStored(booking), Infinity);
    return [time.dayAt(booking.start), ...(use ? time.daysOver(use) : [])];
  });
  const runs: DayRun[] = [];
  for (const { number } of [...new Set(touched)].sort((a, b) => a.number - b.number)) {
    const latest = runs.at(-1);
    // One read across a long weekend is cheaper than two.
    if (latest && number - latest.last <= 4) latest.last = number;
    else runs.push({ first: number, last: number });
  }
  return runs;
}
