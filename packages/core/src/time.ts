import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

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

// dayjs's own conversions are slow, and depend on the host's zone and on the season they are run in.

interface KnownZone {
  format: Intl.DateTimeFormat;
  /** At the start of each UTC day that was asked for. */
  offsets: Map<number, number>;
}

const KNOWN_ZONES_LIMIT = 500;
const KNOWN_OFFSETS_LIMIT = 5000;
const knownZones = new Map<string, KnownZone>();

function knownZone(name: string): KnownZone {
  let zone = knownZones.get(name);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    // A zone's name can be typed in any case, and each format is heavy.
    if (knownZones.size >= KNOWN_ZONES_LIMIT) knownZones.clear();
    knownZones.set(name, (zone = { format, offsets: new Map() }));
  }
  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    // Newer engines also take a bare offset, which has no summer time.
    return /^[a-z]/i.test(name) && Boolean(knownZone(name));
  } catch {
    return false;
  }
}

function measureOffset(instant: number, { format }: KnownZone): number {
  const [, day, , hour, minute, second] = format.format(instant).split(/\D+/).map(Number);
  const wall = new Date(instant);
  const isSameDate = day === wall.getUTCDate();
  const offset = wall.setUTCHours(hour!, minute, second) - instant;
  return isSameDate ? offset : offset - Math.sign(offset) * DAY;
}

function offsetAtMidnight(day: number, zone: KnownZone): number {
  let offset = zone.offsets.get(day);
  if (offset === undefined) {
    if (zone.offsets.size >= KNOWN_OFFSETS_LIMIT) zone.offsets.clear();
    zone.offsets.set(day, (offset = measureOffset(day * DAY, zone)));
  }
  return offset;
}

/** How far the zone's clocks are ahead of UTC. They never change twice in a day. */
function offsetAt(instant: number, name: string): number {
  const zone = knownZone(name);
  const day = Math.floor(instant / DAY);
  const offset = offsetAtMidnight(day, zone);
  return offset === offsetAtMidnight(day + 1, zone) ? offset : measureOffset(instant, zone);
}

const padded = (value: number, digits = 2) => String(value).padStart(digits, '0');

/** Days from 1 January 1970 to the date. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export function dateOfDay(day: number): string {
  const date = new Date(day * DAY);
  return `${padded(date.getUTCFullYear(), 4)}-${padded(date.getUTCMonth() + 1)}-${padded(date.getUTCDate())}`;
}

export const addDays = (date: string, days: number): string => dateOfDay(dayNumber(date) + days);

/** 1 is Monday, 7 is Sunday. */
export const weekday = (date: string): number => new Date(date).getUTCDay() || 7;

export interface WallTime {
  date: string;
  hour: number;
  minute: number;
}

export function wallTime(instant: number, zone: string): WallTime {
  const wall = instant + offsetAt(instant, zone);
  const day = Math.floor(wall / DAY);
  const minutes = Math.floor((wall - day * DAY) / MINUTE);
  return { date: dateOfDay(day), hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

export const localDate = (instant: number, zone: string): string => wallTime(instant, zone).date;

/**
 * The instant at which clocks in the zone show this time: the first, if they show it twice. A time
 * that they skip is read as if they had not changed yet. '24:00' is the end of the day.
 */
export function instantOnDay(day: number, time: string, zone: string): number {
  const wall = day * DAY + Number(time.slice(0, -3)) * HOUR + Number(time.slice(-2)) * MINUTE;
  const [before, after] = [offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)];
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
  return wall - (offsetAt(wall - after, zone) === after ? after : before);
}

export const instantAt = (date: string, time: string, zone: string): number =>
  instantOnDay(dayNumber(date), time, zone);

export const startOfDate = (date: string, zone: string): number => instantAt(date, '00:00', zone);

/** From the start of `first` to the end of `last`. */
export const dateSpan = (first: string, last: string, zone: string): Interval => ({
  start: startOfDate(first, zone),
  end: instantAt(last, '24:00', zone),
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
  if (style.clockHours === 24) return `${padded(hour)}:${padded(minute)}`;
  return `${hour % 12 || 12}:${padded(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatTimeRange = ({ start, end }: Interval, style: ClockStyle): string =>
  `${formatTime(start, style)}–${formatTime(end, style)}`;

/** 'Tue 4 March', or any other dayjs template. */
export const formatDate = (date: string, template = 'ddd D MMMM'): string =>
  dayjs.utc(date).format(template);
