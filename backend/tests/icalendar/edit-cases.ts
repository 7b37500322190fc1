import { event, inBerlin, MONDAY, SHIFTED_SERIES } from './support';

/** Objects in which any one date must be editable alone. */
export const EDITABLE_OBJECTS: [string, string[]][] = [
  ['a single meeting', [event(MONDAY[0], 'DURATION:PT1H')]],
  ['a series of one date', [event(...MONDAY, 'RRULE:FREQ=DAILY;COUNT=1')]],
  [
    'a series over a change to summer time',
    [event(...MONDAY, 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3')],
  ],
  [
    'a floating series',
    [event('DTSTART:20260302T100000', 'DURATION:PT1H', 'RRULE:FREQ=DAILY;COUNT=2')],
  ],
  [
    'a series with listed dates',
    [event(...MONDAY, inBerlin('RDATE', '20260310T140000,20260311T140000'))],
  ],
  ['a series with a THISANDFUTURE range', SHIFTED_SERIES],
  ['an all-day meeting', [event('DTSTART;VALUE=DATE:20260302', 'DTEND;VALUE=DATE:20260304')]],
  [
    'an all-day series',
    [
      event(
        'DTSTART;VALUE=DATE:20260302',
        'DTEND;VALUE=DATE:20260303',
        'RRULE:FREQ=WEEKLY;COUNT=3',
      ),
    ],
  ],
];

/** What a read must give, by id, after one entry is released (no `end`) or given a new end. */
export const slotsAfter = (entries, edited?, end?: number) =>
  Object.fromEntries(
    entries
      .filter((entry) => entry !== edited || end)
      .map((entry) => [
        entry.externalId,
        [entry.start, entry === edited ? end : entry.end, entry.subject],
      ]),
  );
