import {
  daysAround,
  formatDate,
  formatTime,
  localDate,
  MINUTE,
  SECOND,
  type ClockStyle,
  type DoorBooking,
} from '@doorplate/core';
import { counted } from '@/components/ui/counted';

export const minutesUntil = (instant: number, now: number): number =>
  Math.max(0, Math.ceil((instant - now) / MINUTE));

/** '35 min' or '2 h 5 min'. */
export function shortDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

/** '35 minutes' or '2 hours 5 minutes'. */
export function longDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const parts = [hours && counted(hours, 'hour'), minutes % 60 && counted(minutes % 60, 'minute')];
  return parts.filter(Boolean).join(' ');
}

/** '6:42'. */
export function countdown(until: number, now: number): string {
  const seconds = Math.max(0, Math.ceil((until - now) / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A time, with its day unless that is today. The midnight that ends today counts as today. */
export function dayAndTime(instant: number, now: number, style: ClockStyle): string {
  const today = daysAround(now, style.timezone);
  const time = formatTime(instant, style);
  if (today.start <= instant && instant <= today.end) return time;
  return `${formatDate(localDate(instant, style.timezone), 'ddd D MMM')} ${time}`;
}

/** '10:00–11:00', '10:00–11:00 AM' or 'All day'. */
export function bookingTimes(booking: DoorBooking, now: number, style: ClockStyle): string {
  if (booking.allDay) return 'All day';
  const range = [booking.start, booking.end].map((time) => dayAndTime(time, now, style)).join('–');
  return range.replace(/( [AP]M)(–[\d:]+\1)$/, '$2');
}

export const joinDetails = (...details: string[]): string => details.filter(Boolean).join(' · ');
