import { expect, test } from 'vitest';
import {
  describeSlots,
  event,
  inBerlin,
  MONDAY,
  read,
  SHIFTED_SERIES,
  slotsIn,
  slotsOfEvents,
  vcalendar,
} from './support';

const daily = (...lines: string[]) => event(...MONDAY, 'RRULE:FREQ=DAILY;COUNT=3', ...lines);
const allDay = (rule: string, ...lines: string[]) =>
  event('DTSTART;VALUE=DATE:20260216', `RRULE:FREQ=DAILY;${rule}`, ...lines);
const TUESDAY_ID = inBerlin('RECURRENCE-ID', '20260303T100000');
const movedTo = (time: string) => [inBerlin('DTSTART', `20260303T${time}00`), 'DURATION:PT1H'];

test('keeps the wall-clock time across a change to summer time', async () => {
  const slots = await slotsOfEvents(event(...MONDAY, 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3'));
  expect(slots).toEqual(['03-02 09:00 60', '03-16 09:00 60', '03-30 08:00 60']);
});

test.each([
  inBerlin('EXDATE', '20260303T100000'),
  'EXDATE:20260303T090000Z',
  'EXDATE:20260303T100000',
  'EXDATE;VALUE=DATE:20260303',
  'EXDATE;TZID=Asia/Tokyo:20260101T180000,20260303T180000,',
  'EXRULE:FREQ=WEEKLY;BYDAY=TU',
])('%s takes out one date', async (line) => {
  expect(await slotsOfEvents(daily(line, 'EXDATE:'))).toEqual(['03-02 09:00 60', '03-04 09:00 60']);
});

test.each([
  'EXDATE;TZID=W. Europe Standard Time:20260218T000000',
  'EXDATE:20260217T230000Z',
  'EXDATE:20260218T000000Z',
  'EXDATE:20260218T050000Z',
  'EXDATE:20260218',
])('on an all-day series, %s frees the 18th and not the 17th', async (line) => {
  expect(await slotsOfEvents(allDay('COUNT=3', line))).toEqual([
    '02-15 23:00 1440',
    '02-16 23:00 1440',
  ]);
});

test.each([
  ['UNTIL=20260304T090000Z', 3],
  ['UNTIL=20260304T085959Z', 2],
  ['UNTIL=20260304T100000', 3],
  ['UNTIL=20260304', 3],
  ['UNTIL=20260304;COUNT=-1;', 3],
  ['UNTIL=20260304;COUNT=2', 2],
  ['UNTIL=20260301', 0],
])('a daily series with %s has %i dates', async (end, count) => {
  expect(await slotsOfEvents(event(...MONDAY, `RRULE:FREQ=DAILY;${end}`))).toHaveLength(count);
});

test.each([
  ['20260218', 3],
  ['20260217T230000Z', 3],
  ['20260217T225959Z', 2],
  ['20260218T045959Z', 2],
  ['20260218T235959Z', 3],
])('an all-day series until %s has %i dates', async (until, count) => {
  expect(await slotsOfEvents(allDay(`UNTIL=${until}`))).toHaveLength(count);
});

test('adds listed dates and periods, each once', async () => {
  const series = event(
    ...MONDAY,
    inBerlin('RDATE', '20260302T100000,20260310T140000'),
    'RDATE;VALUE=PERIOD:20260311T080000Z/20260311T083000Z,20260312T080000Z/PT2H',
    'RDATE;VALUE=DATE:20260313',
  );
  expect(await slotsOfEvents(series)).toEqual([
    '03-02 09:00 60',
    '03-10 13:00 60',
    '03-11 08:00 30',
    '03-12 08:00 120',
    '03-13 09:00 60',
  ]);
});

test('a moved date keeps its id, and what it does not restate', async () => {
  const series = daily('SUMMARY:Stand-up', 'ORGANIZER;CN=A. Lind:mailto:al@example.com');
  const [, before] = (await read(vcalendar(series))).entries;
  const moved = event('RECURRENCE-ID:20260303T090000Z', inBerlin('DTSTART', '20260303T101500'));
  const { entries } = await read(vcalendar(moved, series), '2026-03-03', '2026-03-04');
  expect(entries).toEqual([
    { ...before, start: before.start + 900_000, end: before.end + 900_000 },
  ]);
  expect(before).toMatchObject({ seriesId: 'a', subject: 'Stand-up', organiser: 'A. Lind' });
});

test('finds a date moved into the window, and not one moved out', async () => {
  const file = vcalendar(daily(), event(TUESDAY_ID, 'DTSTART:20260601T090000Z', 'DURATION:PT1H'));
  expect(await slotsIn(file, '2026-03-03', '2026-03-04')).toEqual([]);
  expect(await slotsIn(file, '2026-06-01', '2026-06-02')).toEqual(['06-01 09:00 60']);
});

test('an override with no series is one booking, with the id that the series would give', async () => {
  const override = event(TUESDAY_ID, ...movedTo('1400'));
  const [, { externalId }] = (await read(vcalendar(daily()))).entries;
  expect((await read(vcalendar(override))).entries).toMatchObject([{ externalId }]);
});

test('a cancelled or excluded override frees its date', async () => {
  const cancelled = event(TUESDAY_ID, 'STATUS:CANCELLED');
  expect(await slotsOfEvents(daily(), cancelled)).toHaveLength(2);
  const excluded = daily('EXDATE:20260303T090000Z');
  expect(await slotsOfEvents(excluded, event(TUESDAY_ID, ...movedTo('1400')))).toHaveLength(2);
});

test('a broken override costs only its own date', async () => {
  const { entries, unreadable } = await read(vcalendar(daily(), event(TUESDAY_ID, 'DTSTART:soon')));
  expect(describeSlots(entries)).toEqual(['03-02 09:00 60', '03-04 09:00 60']);
  expect(unreadable).toMatchObject([{ id: 'a/20260303T090000Z' }]);
});

test('THISANDFUTURE moves, resizes and renames the later dates that have no override', async () => {
  const thursday = event('RECURRENCE-ID:20260305T090000Z', 'DTSTART:20260305T150000Z');
  const file = vcalendar(...SHIFTED_SERIES, thursday);
  expect(await slotsIn(file)).toEqual([
    '03-02 09:00 60',
    '03-03 09:00 60',
    '03-04 10:00 30',
    '03-05 15:00 60',
    '03-06 10:00 30',
  ]);
  expect((await read(file, '2026-03-06', '2026-03-07')).entries).toMatchObject([
    { subject: 'Late', externalId: 'a/20260306T090000Z' },
  ]);
});

test('of two revisions, the higher SEQUENCE counts, in any order', async () => {
  const overrides = [
    event(TUESDAY_ID, ...movedTo('1500'), 'SEQUENCE:10'),
    event(TUESDAY_ID, ...movedTo('1400'), 'SEQUENCE:9'),
  ];
  const older = event(...MONDAY, 'RRULE:FREQ=DAILY');
  expect(await slotsOfEvents(daily('SEQUENCE:1'), older, ...overrides)).toEqual([
    '03-02 09:00 60',
    '03-03 14:00 60',
    '03-04 09:00 60',
  ]);
});

test.each([
  ['FREQ=DAILY', 7],
  ['FREQ=DAILY;COUNT=12000', 7],
  ['FREQ=DAILY;COUNT=30', 0],
  ['FREQ=HOURLY;INTERVAL=12', 14],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', 1],
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', 0],
  ['FREQ=MINUTELY;UNTIL=19970101T000000Z', 0],
])('thirty years on, %s has %i dates in a week', async (rule, count) => {
  const file = vcalendar(event('DTSTART:19960101T090000Z', 'DURATION:PT1H', `RRULE:${rule}`));
  expect(await slotsIn(file, '2026-03-02', '2026-03-09')).toHaveLength(count);
});

test.each(['FREQ=MINUTELY;INTERVAL=30', 'FREQ=SECONDLY', 'FREQ=HOURLY;BYMINUTE=0,30'])(
  'refuses and names %s',
  async (rule) => {
    const { entries, unreadable } = await read(vcalendar(event(...MONDAY, `RRULE:${rule}`)));
    expect(entries).toEqual([]);
    expect(unreadable).toEqual([
      {
        id: 'a',
        reason:
          'An event that starts on 2026-03-02 could not be read: it repeats more often than hourly.',
      },
    ]);
  },
);
