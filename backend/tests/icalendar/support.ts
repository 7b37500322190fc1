import { readCalendar } from '../../src/services/calendar/icalendar/read';
import { vcalendar, vevent } from '../support/groupware/ical-meetings';

export { vcalendar, vevent };

export const ZONE = 'Europe/Berlin';
export const BIRCH = { addresses: [], names: ['Birch'], hints: ['rooms', 'birch-2'] };

export const event = (...lines: string[]) => vevent('UID:a', 'DTSTAMP:20200101T000000Z', ...lines);
export const inBerlin = (name: string, time: string) => `${name};TZID=Europe/Berlin:${time}`;

/** 10:00 to 11:00 in Berlin on Monday 2 March 2026, which is 09:00 in UTC. */
export const MONDAY = [
  inBerlin('DTSTART', '20260302T100000'),
  inBerlin('DTEND', '20260302T110000'),
];

export const read = (file: string | Buffer, from = '2026-01-01', to = '2027-01-01', zone = ZONE) =>
  readCalendar(Buffer.from(file), {
    zone,
    room: BIRCH,
    window: { start: Date.parse(from), end: Date.parse(to) },
  });

/** Each as '03-02 09:00 60': the start in UTC, and the length in minutes. */
export const describeSlots = (entries) =>
  entries
    .toSorted((a, b) => a.start - b.start)
    .map(
      ({ start, end }) =>
        `${new Date(start).toISOString().slice(5, 16).replace('T', ' ')} ${(end - start) / 60_000}`,
    );

/** The slots of a file in which every event must be readable. */
export async function slotsIn(...args: Parameters<typeof read>) {
  const { entries, unreadable } = await read(...args);
  if (unreadable.length > 0) throw new Error(unreadable[0].reason);
  return describeSlots(entries);
}

export const slotsOfEvents = (...blocks: string[]) => slotsIn(vcalendar(...blocks));

/** Daily from Monday, five times, and an hour later and half as long from Wednesday on. */
export const SHIFTED_SERIES = [
  event(...MONDAY, 'RRULE:FREQ=DAILY;COUNT=5', 'SUMMARY:Early'),
  event(
    'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Europe/Berlin:20260304T100000',
    inBerlin('DTSTART', '20260304T110000'),
    'DURATION:PT30M',
    'SUMMARY:Late',
  ),
];
