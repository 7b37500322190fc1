import { z } from 'zod';
import { calendarDate, id, instant } from '../schemas/fields';
import { rangeFilter } from './range';
import type { Tally } from './tally';

const count = (meaning: string) => z.number().describe(meaning);
const ratio = (meaning: string) => z.number().nullable().describe(meaning);

export const usageFigures = z.object({
  utilisation: ratio('usedMinutes ÷ workingMinutes'),
  usedMinutes: count('Checked-in time, with overlaps in one room counted once'),
  workingMinutes: count('Working hours on working days, up to and including today'),
  outsideHoursMinutes: count('The part of usedMinutes outside working hours'),
  noShowRate: ratio('noShows ÷ bookings'),
  noShows: count('Released bookings'),
  bookings: count('Calendar bookings that are checked in, released or over, and not cancelled'),
  unmonitored: count('Bookings that ended with no check-in and could not be released'),
  monitoredNoShowRate: ratio('noShows ÷ (bookings − unmonitored)'),
  avgBookedMinutes: ratio('meetingBookedMinutes ÷ meetings'),
  avgUsedMinutes: ratio('meetingUsedMinutes ÷ meetings'),
  meetings: count('Meetings that were checked in and have finished'),
  instantMeetings: count('Those of the meetings that were booked at the door'),
  noCheckOuts: count('Those of the meetings that ran to their end with no check-out'),
  meetingBookedMinutes: count('The length of the meetings before any door action'),
  meetingUsedMinutes: count('The checked-in time of the meetings'),
  givenBackMinutes: count('releasedMinutes + endedEarlyMinutes'),
  releasedMinutes: count('From the check-in deadline of each no-show to its end'),
  endedEarlyMinutes: count('From each early end to the booked end'),
});
export type UsageFigures = z.output<typeof usageFigures>;

const roomUsage = z.object({
  roomId: id,
  name: z.string(),
  capacity: z.number(),
  ...usageFigures.shape,
});
export type RoomUsage = z.output<typeof roomUsage>;

const dayUsage = z.object({ date: calendarDate, ...usageFigures.shape });
export type DayUsage = z.output<typeof dayUsage>;

const hourUsage = z.object({
  weekday: count('1 is Monday'),
  hour: count('0 to 23, on the local clock'),
  usedMinutes: z.number(),
  roomMinutes: count('60 for each room on each such weekday, up to and including today'),
  utilisation: ratio('usedMinutes ÷ roomMinutes'),
});
export type HourUsage = z.output<typeof hourUsage>;

export const FEWEST_REPEAT_NO_SHOWS = 3;

const repeatNoShow = z.object({
  roomId: id,
  roomName: z.string(),
  title: z.string(),
  organiserName: z.string(),
  noShows: z.number(),
  wastedMinutes: count('The booked length of the released occurrences'),
  /** The latest released occurrence. */
  bookingId: id,
  start: instant,
});
export type RepeatNoShow = z.output<typeof repeatNoShow>;

const period = z.object({ from: calendarDate, to: calendarDate, totals: usageFigures });

export const usageReport = period.extend({
  previous: period.describe('As many days again, just before the range'),
  rooms: z.array(roomUsage),
  days: z.array(dayUsage),
  busyHours: z.array(hourUsage),
  repeatNoShows: z.array(repeatNoShow).describe('The most wasteful series first'),
  repeatNoShowCount: count('All such series, including those beyond the end of the list'),
});
export type UsageReport = z.output<typeof usageReport>;

export const usageExportQuery = rangeFilter.extend({
  by: z.enum(['room', 'day'], 'Give room or day').default('room'),
});
export type UsageExportQuery = z.output<typeof usageExportQuery>;

export const ratioOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : part / whole;

export const figuresOf = (tally: Tally, workingSeconds: number): UsageFigures => ({
  utilisation: ratioOf(tally.usedSeconds, workingSeconds),
  usedMinutes: tally.usedSeconds / 60,
  workingMinutes: workingSeconds / 60,
  outsideHoursMinutes: tally.outsideHoursSeconds / 60,
  noShowRate: ratioOf(tally.noShows, tally.bookings),
  noShows: tally.noShows,
  bookings: tally.bookings,
  unmonitored: tally.unmonitored,
  monitoredNoShowRate: ratioOf(tally.noShows, tally.bookings - tally.unmonitored),
  avgBookedMinutes: ratioOf(tally.bookedSeconds / 60, tally.meetings),
  avgUsedMinutes: ratioOf(tally.meetingSeconds / 60, tally.meetings),
  meetings: tally.meetings,
  instantMeetings: tally.instantMeetings,
  noCheckOuts: tally.noCheckOuts,
  meetingBookedMinutes: tally.bookedSeconds / 60,
  meetingUsedMinutes: tally.meetingSeconds / 60,
  givenBackMinutes: (tally.releasedSeconds + tally.endedEarlySeconds) / 60,
  releasedMinutes: tally.releasedSeconds / 60,
  endedEarlyMinutes: tally.endedEarlySeconds / 60,
});

export const hasActivity = (figures: UsageFigures): boolean =>
  figures.usedMinutes + figures.bookings + figures.meetings + figures.givenBackMinutes > 0;
