import { DAY, HOUR, MINUTE, SECOND } from '@doorplate/core';
import { UnreadableError } from '../providers/entries';
import { rawValue } from './properties';

/** A date or time as the file writes it, before any zone is applied. */
export interface Stamp {
  wall: number;
  form: 'date' | 'floating' | 'utc' | 'zoned';
  tzid: string;
}

/** Days follow the wall clock across a change to summer time, and hours do not. */
export interface Length {
  days: number;
  exact: number;
}

export interface Period {
  start: Stamp;
  end?: Stamp | Length;
}

const notValid = (name: string) => new UnreadableError(`its ${name} is not a valid date or time`);

export function parseStamp(text: string, name: string, tzid = ''): Stamp {
  const parts = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z?)$/i.exec(
    text.trim(),
  );
  if (!parts) throw notValid(name);
  const [, year, month, day, hour, minute = '0', second = '0', utc] = parts;
  const date = Date.parse(`${year}-${month}-${day}`);
  const time = Number(hour ?? 0) * HOUR + Number(minute) * MINUTE + Number(second) * SECOND;
  const exists = new Date(date).getUTCDate() === Number(day) && Number(minute) < 60 && time <= DAY;
  if (!exists) throw notValid(name);
  const timedForm = utc ? 'utc' : tzid ? 'zoned' : 'floating';
  return { wall: date + time, form: hour === undefined ? 'date' : timedForm, tzid };
}

export function parseLength(text: string): Length {
  const parts =
    /^\+?PT?(?:(\d{1,4})W)?(?:(\d{1,5})D)?T?(?:(\d{1,6})H)?(?:(\d{1,8})M)?(?:(\d{1,9})S)?$/i.exec(
      text.trim(),
    );
  if (!parts || !/\d/.test(text) || /^[^T]*M/i.test(text)) {
    throw new UnreadableError('its DURATION is not valid');
  }
  const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = parts
    .slice(1)
    .map((part) => Number(part ?? 0));
  return { days: weeks * 7 + days, exact: hours * HOUR + minutes * MINUTE + seconds * SECOND };
}

/** The values of a line such as EXDATE. Their own shape counts, since VALUE is often wrong. */
export function periodsOn(line: string): Period[] {
  const name = /^[\w-]*/.exec(line)?.[0].toUpperCase() ?? '';
  // A TZID such as '(UTC+01:00) Berlin' comes unquoted too, so look for where the dates begin.
  const colon = line.search(/:\s*\d{4}-?\d\d-?\d\d/);
  if (colon < 0) {
    if (line.includes(':') && rawValue(line).trim() === '') return [];
    throw notValid(name);
  }
  const [, quoted, bare] =
    /;TZID=(?:"([^"]{0,200})|((?:\\.|[^;]){0,200}))/i.exec(line.slice(0, colon)) ?? [];
  const tzid = (quoted ?? bare ?? '').replace(/\\(?=[,;:])/g, '').trim();
  const values = line
    .slice(colon + 1)
    .replace(/"$/, '')
    .split(',');
  return values
    .filter((value) => value.trim() !== '')
    .map((value) => {
      const [from = '', to] = value.split('/');
      const start = parseStamp(from, name, tzid);
      if (to === undefined) return { start };
      return { start, end: /P/i.test(to) ? parseLength(to) : parseStamp(to, name, tzid) };
    });
}

export const stampOn = (line: string | undefined): Stamp | undefined =>
  line === undefined ? undefined : periodsOn(line)[0]?.start;

export function stampText({ wall, form }: Pick<Stamp, 'wall' | 'form'>): string {
  const digits = new Date(wall).toISOString().replace(/[-:]|\.\d+Z/g, '');
  return form === 'date' ? digits.slice(0, 8) : `${digits}${form === 'utc' ? 'Z' : ''}`;
}

export const utcStamp = (instant: number): Stamp => ({ wall: instant, form: 'utc', tzid: '' });

export function stampLine(name: string, stamp: Stamp): string {
  const tzid = /[,;:]/.test(stamp.tzid) ? `"${stamp.tzid}"` : stamp.tzid;
  const parameter = { date: ';VALUE=DATE', zoned: `;TZID=${tzid}`, floating: '', utc: '' };
  return `${name}${parameter[stamp.form]}:${stampText(stamp)}`;
}
