import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// Instants are epoch milliseconds. Dates are 'YYYY-MM-DD' and times of day 'HH:MM', in a named zone.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** 24 hours. A local day can be shorter or longer, so step through days with `addDays`. */
export const DAY = 24 * HOUR;

/** Half-open: it includes `start` and leaves out `end`. */
export interface Interval {
  start: number;
  end: number;
}

export const overlaps = (a: Interval, b: Interval): boolean => a.start < b.end && b.start < a.end;
export const floorToMinute = (instant: number): number => Math.floor(instant / MINUTE) * MINUTE;
export const ceilToMinute = (instant: number): number => Math.ceil(instant / MINUTE) * MINUTE;
export const lengthInMinutes = ({ start, end }: Interval): number =>
  Math.round((end - start) / MINUTE);

const KNOWN_ZONES_LIMIT = 500;
const wallFormats = new Map<string, Intl.DateTimeFormat>();

// dayjs's own instant-to-zone conversion is slow, and an hour off when the host's zone changes.
function wallFormat(zone: string): Intl.DateTimeFormat {
  let format = wallFormats.get(zone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    // A zone's name can be typed in any case, and each format is heavy.
    if (wallFormats.size >= KNOWN_ZONES_LIMIT) wallFormats.clear();
    wallFormats.set(zone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    // Newer engines also take a bare offset, which has no summer time.
    return /^[a-z]/i.test(name) && Boolean(wallFormat(name));
  } catch {
    return false;
  }
}

export interface WallTime {
  date: string;
  hour: number;
  minute: number;
}

export function wallTime(instant: number, zone: string): WallTime {
  const [month, day, year, hour, minute] = wallFormat(zone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

export const localDate = (instant: number, zone: string): string => wallTime(instant, zone).date;

/** Days from 1 January 1970 to the date. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** 1 is Monday, 7 is Sunday. */
export const weekday = (date: string): number => new Date(date).getUTCDay() || 7;

const KNOWN_INSTANTS_LIMIT = 20_000;
const knownInstants = new Map<string, number>();

/** The instant at which clocks in the zone show this time. '24:00' is the end of the date. */
export function instantAt(date: string, time: string, zone: string): number {
  if (time === '24:00') return instantAt(addDays(date, 1), '00:00', zone);
  const key = `${date} ${time} ${zone}`;
  let instant = knownInstants.get(key);
  if (instant === undefined) {
    if (knownInstants.size >= KNOWN_INSTANTS_LIMIT) knownInstants.clear();
    instant = dayjs.tz(`${date} ${time}`, zone).valueOf();
    knownInstants.set(key, instant);
  }
  return instant;
}

export const startOfDate = (date: string, zone: string): number => instantAt(date, '00:00', zone);

/** From the start of `first` to the end of `last`. */
export const dateSpan = (first: string, last: string, zone: string): Interval => ({
  start: startOfDate(first, zone),
  end: startOfDate(addDays(last, 1), zone),
});

/** Whole local days around the instant's own. */
export function daysAround(instant: number, zone: string, before = 0, after = 0): Interval {
  const today = localDate(instant, zone);
  return dateSpan(addDays(today, -before), addDays(today, after), zone);
}

export interface ClockStyle {
  timezone: string;
  clockHours: 12 | 24;
}

/** '14:05' or '2:05 PM'. */
export function formatTime(instant: number, style: ClockStyle): string {
  const { hour, minute } = wallTime(instant, style.timezone);
  const minutes = String(minute).padStart(2, '0');
  if (style.clockHours === 24) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatTimeRange = ({ start, end }: Interval, style: ClockStyle): string =>
  `${formatTime(start, style)}–${formatTime(end, style)}`;

/** 'Tue 4 March', or any other dayjs template. */
export const formatDate = (date: string, template = 'ddd D MMMM'): string =>
  dayjs.utc(date).format(template);
