import { z } from 'zod';
import { calendarDate, id } from '../schemas/fields';
import { addDays, dayNumber } from '../time';

/** Dates in the organisation's zone, both included. */
export interface DateRange {
  from: string;
  to: string;
}

const USUAL_DAYS = 30;
const LONGEST_YEARS = 5;

const rangeDate = calendarDate.regex(/^(19[7-9]|2\d\d)/, 'Give a date from 1970 to 2999');

export const rangeFilter = z.object({ from: rangeDate, to: rangeDate, roomId: id }).partial();
export type RangeFilter = z.output<typeof rangeFilter>;

export const filterChoices = z.object({
  today: calendarDate,
  rooms: z.array(z.object({ id, name: z.string() })).describe('Removed rooms too, at the end'),
});
export type FilterChoices = z.output<typeof filterChoices>;

export const daysIn = ({ from, to }: DateRange): number => dayNumber(to) - dayNumber(from) + 1;

export const daysUpTo = (to: string, days: number): DateRange => ({
  from: addDays(to, 1 - days),
  to,
});

export const periodBefore = (range: DateRange): DateRange =>
  daysUpTo(addDays(range.from, -1), daysIn(range));

/** With no end it runs to today, and with no start it covers 30 days. */
export function completeRange({ from, to }: RangeFilter, today: string): DateRange {
  const last = to ?? today;
  return from === undefined ? daysUpTo(last, USUAL_DAYS) : { from, to: last };
}

/** What is wrong with the range, if anything. */
export function rangeProblem({ from, to }: DateRange): string | null {
  if (to < from) return `The range is reversed: it ends on ${to}, before it starts on ${from}`;
  const latest = `${Number(from.slice(0, 4)) + LONGEST_YEARS}${from.slice(4)}`;
  return to > latest ? 'The range is over five years long. Choose a shorter one' : null;
}
