import { formatDate, formatTime, localDate, type ClockStyle } from '@doorplate/core';

/** 'today, 10:31' or '3 Mar 2027, 10:31'. */
export function formatMoment(instant: number, now: number, clock: ClockStyle): string {
  const date = localDate(instant, clock.timezone);
  const day = date === localDate(now, clock.timezone) ? 'today' : formatDate(date, 'D MMM YYYY');
  return `${day}, ${formatTime(instant, clock)}`;
}

export const GRACE_HINT =
  'A shorter grace applies only to bookings that no door has shown yet, since a deadline never moves earlier.';
export const PIN_HINT =
  '6 or more digits. It unlocks a door tablet after a long press on the room’s name.';
export const PASSWORD_HINT = '8 or more characters.';

export const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** 'Mon–Fri' or 'Mon, Wed'. The days are sorted, and 1 is Monday. */
export function formatDays(days: number[]): string {
  const names = days.map((day) => DAY_NAMES[day - 1]);
  const unbroken = Math.max(...days) - Math.min(...days) === days.length - 1;
  return unbroken && days.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
