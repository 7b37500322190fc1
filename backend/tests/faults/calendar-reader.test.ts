import { DAY } from '@doorplate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCalendar } from '../../src/services/calendar/icalendar/read';
import { GroupwareError } from '../../src/services/calendar/providers/provider';
import { fuzzRuns, oddText } from '../support/odd-values';

const START = Date.parse('2027-03-24T00:00:00Z');
const window = { start: START, end: START + 8 * DAY };
const { constantFrom: oneOf } = fc;

const mostly = (usual, odd = oddText) => fc.oneof({ arbitrary: usual, weight: 12 }, odd);
const joined = (separator, ...parts) => fc.tuple(...parts).map((all) => all.join(separator));
const listOf = (item, separator, maxLength = 4) =>
  fc.array(item, { minLength: 1, maxLength }).map((items) => items.join(separator));

const date = mostly(
  oneOf('20270325', '20270328', '20261231', '19700101'),
  oneOf('00000000', '00010101', '16010101', '20270230', '20271301', '99991231'),
);
const stamp = mostly(
  joined('', date, oneOf('', 'T023000', 'T100000', 'T100000Z', 'T235960Z', 'T990000')),
);
const zoneName = mostly(
  oneOf('Own', 'Europe/Berlin', 'W. Europe Standard Time', '(UTC+14:00)', '"/x/"'),
);
const stampParameter = fc.oneof(
  oneOf('', ';VALUE=DATE', ';VALUE=PERIOD', ';RANGE=THISANDFUTURE'),
  zoneName.map((name) => `;TZID=${name}`),
);
const count = mostly(oneOf(1, 2, 3, 7), oneOf(-1, 0, 31, 53, 366, 1e6, 2 ** 31, 1e20, 'x'));
const duration = mostly(
  oneOf('PT1H', 'P1D', 'PT0S', '-PT1H', 'P', 'PT1S', 'P9999999W', `PT${'9'.repeat(30)}S`),
);

const ruleParts = fc.oneof(
  joined('=', oneOf('INTERVAL', 'COUNT'), count),
  joined(
    '=',
    oneOf(
      'BYMONTH',
      'BYMONTHDAY',
      'BYYEARDAY',
      'BYWEEKNO',
      'BYSETPOS',
      'BYHOUR',
      'BYMINUTE',
      'BYSECOND',
    ),
    listOf(count, ','),
  ),
  joined('=', oneOf('BYDAY', 'WKST'), listOf(oneOf('MO', 'TH', '-1SU', '5FR', '54MO', '0TU'), ',')),
  stamp.map((until) => `UNTIL=${until}`),
  oneOf('BYMONTH=2;BYMONTHDAY=30', 'RSCALE=CHINESE', 'SKIP=FORWARD', ''),
);
const frequency = mostly(
  oneOf('SECONDLY', 'MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
);
const rule = joined('', oneOf('RRULE:FREQ='), frequency, oneOf(';'), listOf(ruleParts, ';'));
const timed = (names, value = stamp) =>
  joined('', oneOf(...names), stampParameter, oneOf(':'), value);

const eventLine = fc.oneof(
  { arbitrary: rule, weight: 3 },
  timed(['DTEND', 'RECURRENCE-ID']),
  timed(['EXDATE', 'RDATE'], listOf(fc.oneof(stamp, joined('/', stamp, duration)), ',')),
  joined(
    '',
    oneOf('SUMMARY:', 'CLASS:', 'SEQUENCE:', 'ORGANIZER;CN=', 'ATTENDEE;', 'BEGIN:'),
    oddText,
  ),
);
const component = (name, ...lines) =>
  joined('\r\n', oneOf(`BEGIN:${name}`), ...lines, oneOf(`END:${name}`));
const event = component(
  'VEVENT',
  mostly(oneOf('a', 'b', 'c')).map((uid) => `UID:${uid}`),
  timed(['DTSTART']),
  duration.map((length) => `DURATION:${length}`),
  listOf(eventLine, '\r\n', 3),
);
const offset = (name) =>
  mostly(oneOf('+0100', '+0200', '-9999', '+235959')).map((value) => `${name}:${value}`);
const observance = component(
  'STANDARD',
  stamp.map((start) => `DTSTART:${start}`),
  offset('TZOFFSETFROM'),
  offset('TZOFFSETTO'),
  rule,
);
const calendar = component(
  'VCALENDAR',
  component('VTIMEZONE', oneOf('TZID:Own'), listOf(observance, '\r\n', 2)),
  listOf(event, '\r\n', 3),
);

/** It gives bookings that can be stored, or an error in words. Says which it was. */
async function readsSafely(file: Buffer) {
  const read = await readCalendar(file, { zone: 'Europe/Berlin', window }).catch((error) => {
    if (!(error instanceof GroupwareError)) throw error;
    return null;
  });
  const isStorable = ({ start, end, externalId }) =>
    [start, end].every(
      (time) => Number.isInteger(time) && /^\d{4}-/.test(new Date(time).toJSON()),
    ) &&
    start < Math.min(end, window.end) &&
    end > window.start &&
    !externalId.includes('\0') &&
    // PostgreSQL indexes nothing much longer.
    Buffer.byteLength(externalId) < 2500;
  expect(read?.entries.find((entry) => !isStorable(entry))).toBeUndefined();
  if (!read) return 'refused';
  return read.entries.length > 0 ? 'booked' : 'empty';
}

test('random calendars give bookings that can be stored, or a clear error', async () => {
  const outcomes = new Set();
  const reads = async (text) => void outcomes.add(await readsSafely(Buffer.from(text)));
  await fc.assert(fc.asyncProperty(calendar, reads), fuzzRuns(3));
  expect(outcomes).toContain('booked');
});

test('so do calendars with random bytes in them, or cut short', async () => {
  const spliced = async (text, position, bytes, isCut) => {
    const file = Buffer.from(text);
    const at = position % file.length;
    await readsSafely(
      Buffer.concat([file.subarray(0, at), bytes, file.subarray(isCut ? file.length : at)]),
    );
  };
  await fc.assert(
    fc.asyncProperty(calendar, fc.nat(), fc.uint8Array(), fc.boolean(), spliced),
    fuzzRuns(1),
  );
});

const FILE_LIMIT = 20 * 1024 * 1024;
const filledWith = (text) => text.repeat(FILE_LIMIT / text.length - 100);
const inEvent = (lines) =>
  `BEGIN:VEVENT\nUID:a\nDTSTART:20270325T100000Z\nDURATION:PT1H\n${lines}\nEND:VEVENT`;

test.each([
  ['one line', () => inEvent(`SUMMARY:${filledWith('x')}`)],
  ['folds', () => inEvent(`SUMMARY:${filledWith('x\n ')}`)],
  ['parameters', () => inEvent(`ATTENDEE${filledWith(';A="')}`)],
  ['nesting', () => filledWith('BEGIN:VEVENT\n')],
  ['empty events', () => filledWith('BEGIN:VEVENT\nEND:VEVENT\n')],
  ['dates', () => inEvent(`RDATE:${filledWith('20270326T100000Z,')}`)],
  ['rules', () => inEvent(filledWith('RRULE:FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30\n'))],
])('a file of the largest size that is all %s is read or refused', async (_, body) => {
  const heapBefore = process.memoryUsage().heapUsed;
  await readsSafely(Buffer.from(`BEGIN:VCALENDAR\n${body()}\nEND:VCALENDAR\n`));
  expect(process.memoryUsage().heapUsed - heapBefore).toBeLessThan(30 * FILE_LIMIT);
});
