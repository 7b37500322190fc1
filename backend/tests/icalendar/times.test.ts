import { afterEach, describe, expect, test, vi } from 'vitest';
import { event, inBerlin, read, slotsIn, slotsOfEvents, vcalendar } from './support';

const zone = (tzid: string, ...blocks: string[][]) =>
  ['BEGIN:VTIMEZONE', `TZID:${tzid}`, ...blocks.flat(), 'END:VTIMEZONE'].join('\r\n');
const observance = (kind: string, from: string, to: string, ...lines: string[]) => [
  `BEGIN:${kind}`,
  `TZOFFSETFROM:${from}`,
  `TZOFFSETTO:${to}`,
  ...lines,
  `END:${kind}`,
];

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/New_York', 'Pacific/Auckland'])('with the process in %s', (TZ) => {
  test.each([
    [[inBerlin('DTSTART', '20260725T100000'), 'DURATION:PT1H'], '07-25 08:00 60'],
    [['DTSTART:20260725T100000', 'DTEND:20260725T103000'], '07-25 08:00 30'],
    [['DTSTART;TZID=Asia/Tokyo:20260725T100000', 'DTEND:20260725T103000'], '07-25 01:00 30'],
    [['DTSTART;TZID=Asia/Tokyo:20260725T100000Z', 'DURATION:PT1H'], '07-25 10:00 60'],
    [['DTSTART:2026-07-25T10:00:00Z', 'DTEND:20260725T1100Z', 'DURATION:PT0S'], '07-25 10:00 60'],
    [
      [inBerlin('DTSTART', '20260329T013000'), inBerlin('DTEND', '20260329T033000')],
      '03-29 00:30 60',
    ],
    [[inBerlin('DTSTART', '20260329T023000'), 'DURATION:PT1H'], '03-29 01:30 60'],
    [[inBerlin('DTSTART', '20261025T023000'), 'DURATION:PT1H'], '10-25 00:30 60'],
    [[inBerlin('DTSTART', '20261024T120000'), 'DURATION:P1D'], '10-24 10:00 1500'],
    [[inBerlin('DTSTART', '20261024T120000'), 'DURATION:PT24H'], '10-24 10:00 1440'],
    [['DTSTART;VALUE=DATE:20261025', 'DTEND;VALUE=DATE:20261026'], '10-24 22:00 1500'],
    [['DTSTART:20260110', 'DURATION:P3D'], '01-09 23:00 4320'],
    [['DTSTART:20260110'], '01-09 23:00 1440'],
    [['DTSTART:20260110', 'DTEND:20260110'], '01-09 23:00 1440'],
  ])('%j is %s', async (lines, slot) => {
    vi.stubEnv('TZ', TZ);
    expect(await slotsOfEvents(event(...lines))).toEqual([slot]);
  });
});

test.each([
  ['W. Europe Standard Time', '07:30'],
  ['Pacific Daylight Time', '16:30'],
  ['US/Central', '14:30'],
  ['europe/london', '08:30'],
  ['/mozilla.org/20070129_1/America/Argentina/Buenos_Aires', '12:30'],
  ['/Europe/Helsinki', '06:30'],
  ['tzone://Microsoft/Utc', '09:30'],
  ['"(UTC-05:00) Eastern Time (US & Canada)"', '13:30'],
  ['"(GMT-06:00) Central America"', '15:30'],
  ['"(GMT) Greenwich Mean Time : Dublin, Edinburgh, Lisbon, London"', '08:30'],
  ['"(UTC) Coordinated Universal Time"', '09:30'],
  ['(UTC+02:00) Helsinki\\, Kyiv\\, Riga', '06:30'],
  ['"(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi"', '04:00'],
  ['"(UTC+01:00) Brüssel, Kopenhagen"', '07:30'],
  ['"(UTC+09:00) 大阪、札幌、東京"', '00:30'],
  ['"Amsterdam, Berlin, Bern"', '07:30'],
  ['GMT+0100', '08:30'],
  ['CEST', '07:30'],
  ['Customized Time Zone', '07:30'],
])('09:30 in May in the undefined zone %s is %s in UTC', async (tzid, time) => {
  const slots = await slotsOfEvents(event(`DTSTART;TZID=${tzid}:20260520T093000`, 'DURATION:PT1H'));
  expect(slots).toEqual([`05-20 ${time} 60`]);
});

test.each(['BST', 'Middle/Earth'])('names the zone %s and guesses no time for it', async (tzid) => {
  const file = vcalendar(event(`DTSTART;TZID=${tzid}:20260520T093000`, 'DURATION:PT1H'));
  expect(await read(file)).toMatchObject({
    entries: [],
    unreadable: [{ id: 'a', reason: expect.stringContaining(tzid) }],
  });
});

test('follows a zone that only the file defines, through its summer time', async () => {
  const eastern = zone(
    'Head office\\, East',
    observance(
      'STANDARD',
      '-0400',
      '-0500',
      'DTSTART:16010101T020000',
      'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    ),
    observance(
      'DAYLIGHT',
      '-0500',
      '-0400',
      'DTSTART:16010101T020000',
      'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    ),
  );
  const series = event(
    'DTSTART;TZID="Head office, East":20260307T090000',
    'DURATION:PT1H',
    'RRULE:FREQ=DAILY;COUNT=2',
  );
  expect(await slotsOfEvents(series, eastern)).toEqual(['03-07 14:00 60', '03-08 13:00 60']);
});

test('keeps the last offset of a zone whose rules ended long ago', async () => {
  const settled = zone(
    'Site',
    observance(
      'STANDARD',
      '+0400',
      '+0300',
      'DTSTART:19961027T030000',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10;UNTIL=20101030T230000Z',
    ),
    observance(
      'DAYLIGHT',
      '+0300',
      '+0400',
      'DTSTART:19970330T020000',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3;UNTIL=20100327T230000Z',
    ),
  );
  const slots = await slotsOfEvents(
    settled,
    event('DTSTART;TZID=Site:20260701T090000', 'DURATION:PT1H'),
  );
  expect(slots).toEqual(['07-01 06:00 60']);
});

test("one file's definition of a name does not leak into another's", async () => {
  const startUnder = (offset: string, tzid = 'Site') =>
    slotsOfEvents(
      zone(tzid, observance('STANDARD', offset, offset, 'DTSTART:19700101T000000')),
      event(`DTSTART;TZID=${tzid}:20260701T090000`, 'DURATION:PT1H'),
    );
  expect(await startUnder('+0123')).toEqual(['07-01 07:37 60']);
  expect(await startUnder('-0200')).toEqual(['07-01 11:00 60']);
  expect(await startUnder('+0100', 'Europe/Berlin')).toEqual(['07-01 07:00 60']);
});

test("reads dates in the organisation's zone, and marks them all-day", async () => {
  const file = vcalendar('X-WR-TIMEZONE:Asia/Tokyo', event('DTSTART;VALUE=DATE:20260110'));
  expect(await slotsIn(file, '2026-01-01', '2026-02-01', 'America/Chicago')).toEqual([
    '01-10 06:00 1440',
  ]);
  expect((await read(file)).entries[0].allDay).toBe(true);
});
