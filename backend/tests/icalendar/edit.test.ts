import { describe, expect, test } from 'vitest';
import { holdFile, OccurrenceEditor } from '../../src/services/calendar/icalendar/edit';
import { EDITABLE_OBJECTS, slotsAfter } from './edit-cases';
import { BIRCH, event, inBerlin, MONDAY, read, slotsIn, vcalendar, ZONE } from './support';

const open = (file: string, entry) => OccurrenceEditor.open(Buffer.from(file), entry, ZONE);
const openDate = async (file: string, index = 0) => open(file, (await read(file)).entries[index]);
const linesOf = (file: string) => file.replaceAll('\r\n ', '').split('\r\n');

const ORPHANS = ['20260303T090000Z', '20260304T090000Z'].map((time) =>
  event(`RECURRENCE-ID:${time}`, `DTSTART:${time}`, 'DURATION:PT1H'),
);

describe.each([...EDITABLE_OBJECTS, ['overrides with no series', ORPHANS]])(
  'in %s',
  (_, events) => {
    const file = vcalendar(...events);

    test('releasing any date leaves the others as they are', async () => {
      const { entries } = await read(file);
      expect(entries).not.toEqual([]);
      for (const entry of entries) {
        const edited = await (await open(file, entry)).release(BIRCH, 'Nobody came');
        expect(slotsAfter((await read(edited)).entries)).toEqual(slotsAfter(entries, entry));
      }
    });

    test('changing the end of any date leaves the others as they are', async () => {
      const { entries } = await read(file);
      for (const entry of entries) {
        const end = entry.start + 20 * 60_000;
        const edited = await (await open(file, entry)).changeEnd(end);
        expect(slotsAfter((await read(edited)).entries)).toEqual(slotsAfter(entries, entry, end));
      }
    });
  },
);

const OTHER_PEOPLES = [
  'SEQUENCE:4',
  'ORGANIZER;CN="Lind, A.":mailto:al@example.com',
  "ATTENDEE;PARTSTAT=ACCEPTED;X-ODD=^'a^':mailto:bo@example.com",
  'ATTENDEE;CUTYPE=ROOM;CN=Oak;PARTSTAT=ACCEPTED:mailto:oak@example.com',
  `X-ALT-DESC;FMTTYPE=text/html:${'<p>会議 😀\\, a;b</p>'.repeat(20)}`,
  'BEGIN:VALARM',
  'TRIGGER:-PT5M',
  'END:VALARM',
];
const INVITATION = 'ATTENDEE;CUTYPE=ROOM;CN=Birch;PARTSTAT=ACCEPTED:mailto:birch@example.com';

test('declines for this room only, says why, and does not cancel the meeting', async () => {
  const editor = await openDate(vcalendar(event(...MONDAY, INVITATION, ...OTHER_PEOPLES)));
  const file = await editor.release(BIRCH, 'Nobody came: sorry');
  const declined = INVITATION.replace(
    'ACCEPTED',
    'DECLINED;X-RESPONSE-COMMENT="Nobody came: sorry"',
  );
  expect(linesOf(file)).toEqual(
    expect.arrayContaining([...OTHER_PEOPLES, declined, 'TRANSP:TRANSPARENT']),
  );
  expect(file).not.toContain('CANCELLED');
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 76)).toEqual([]);
});

test('frees the room although its attendee line is malformed', async () => {
  const editor = await openDate(
    vcalendar(event(...MONDAY, 'ATTENDEE;CN="Birch:birch@example.com')),
  );
  const file = await editor.release(BIRCH, 'Nobody came');
  expect(file).not.toContain('CANCELLED');
  expect(await slotsIn(file)).toEqual([]);
});

test('cancels an entry that did not invite the room', async () => {
  const editor = await openDate(vcalendar(event(...MONDAY, 'STATUS:CONFIRMED', 'TRANSP:OPAQUE')));
  const lines = linesOf(await editor.release(BIRCH, 'Nobody came'));
  expect(lines.filter((line) => /^(STATUS|TRANSP|COMMENT)/.test(line))).toEqual([
    'STATUS:CANCELLED',
    'COMMENT:Nobody came',
    'TRANSP:TRANSPARENT',
  ]);
});

test("writes a date's EXDATE and override in the form of the series' start", async () => {
  const file = vcalendar(event(...MONDAY, 'RRULE:FREQ=DAILY;COUNT=3', ...OTHER_PEOPLES));
  const released = await (await openDate(file, 1)).release(BIRCH, '');
  expect(linesOf(released)).toContain(inBerlin('EXDATE', '20260303T100000'));

  const extended = await (await openDate(file, 1)).changeEnd(Date.parse('2026-03-03T10:15Z'));
  const override = linesOf(extended.slice(extended.lastIndexOf('BEGIN:VEVENT')));
  const times = [
    inBerlin('RECURRENCE-ID', '20260303T100000'),
    inBerlin('DTEND', '20260303T111500'),
  ];
  expect(override).toEqual(expect.arrayContaining([...OTHER_PEOPLES, ...times]));
  expect(override.join()).not.toContain('RRULE');
});

test('can end in the second of two hours that share a name', async () => {
  const editor = await openDate(
    vcalendar(event(inBerlin('DTSTART', '20261025T010000'), 'DURATION:PT1H')),
  );
  expect(await slotsIn(await editor.changeEnd(Date.parse('2026-10-25T01:30Z')))).toEqual([
    '10-24 23:00 150',
  ]);
});

test("a hold's title stays text", async () => {
  const title = 'a;b,c\\n\r\nATTENDEE:mailto:x@example.com';
  const start = Date.parse('2026-03-02T09:00Z');
  const file = holdFile({ key: 'k', title, isPrivate: false, start, end: start + 60_000 });
  expect(linesOf(file).filter((line) => line.startsWith('ATTENDEE'))).toEqual([]);
  expect((await read(file)).entries).toMatchObject([
    { holdKey: 'k', subject: title.replace('\r\n', ' ') },
  ]);
});
