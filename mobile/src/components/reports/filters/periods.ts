import { addDays } from '@doorplate/core';
import { daysUpTo, type DateRange } from '@doorplate/core/usage';
import { formatRange } from '../format';

export const startOfMonth = (date: string) => `${date.slice(0, 8)}01`;

const monthUpTo = (to: string) => ({ from: startOfMonth(to), to });

export const PRESETS = {
  Today: (today) => daysUpTo(today, 1),
  'Last 7 days': (today) => daysUpTo(today, 7),
  'Last 30 days': (today) => daysUpTo(today, 30),
  'Last 90 days': (today) => daysUpTo(today, 90),
  'Last 365 days': (today) => daysUpTo(today, 365),
  'This month': monthUpTo,
  'Last month': (today) => monthUpTo(addDays(startOfMonth(today), -1)),
} satisfies Record<string, (today: string) => DateRange>;

export type Preset = keyof typeof PRESETS;

/** A preset moves on at midnight, and picked dates stay. */
export type Period = Preset | DateRange;

export const rangeOf = (period: Period, today: string): DateRange =>
  typeof period === 'string' ? PRESETS[period](today) : period;

export const nameOf = (period: Period) =>
  typeof period === 'string' ? period : formatRange(period);
