import { formatDate } from '@doorplate/core';
import type { DateRange } from '@doorplate/core/usage';
import { counted } from '@/components/ui/counted';

/** Stands for a ratio with nothing under it. */
const NONE = '–';

const numbers = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export const whole = (value: number | null) =>
  value === null ? NONE : numbers.format(Math.round(value));

/** Something is never rounded down to nothing. */
export function percent(share: number | null): string {
  if (share === null) return NONE;
  if (share > 0 && share < 0.0005) return '<0.1%';
  return `${share < 0.0995 ? numbers.format(share * 100) : whole(share * 100)}%`;
}

export const minutes = (value: number | null) => (value === null ? NONE : `${whole(value)} min`);

export const inHours = (minutes: number) =>
  minutes < 600 ? numbers.format(minutes / 60) : whole(minutes / 60);

export const duration = (value: number) => (value < 60 ? minutes(value) : `${inHours(value)} h`);

export const amount = (count: number, noun: string) => counted(Math.round(count), noun);

/** '3 Feb – 4 Mar 2027'. */
export function formatRange({ from, to }: DateRange): string {
  const last = formatDate(to, 'D MMM YYYY');
  if (from === to) return last;
  return `${formatDate(from, from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : 'D MMM YYYY')} – ${last}`;
}
