import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GroupwareError } from '../../src/services/calendar/providers/provider';
import { event, MONDAY, read, SHIFTED_SERIES, slotsOfEvents, vcalendar, vevent } from './support';

const clean = vcalendar(
  event(
    ...MONDAY,
    'SUMMARY;LANGUAGE=de:Größe\\, Maß\\; 会議',
    'ORGANIZER;CN="Lind, A.":mailto:al@example.com',
    'BEGIN:VALARM',
    'SUMMARY:Reminder',
    'DURATION:PT5M',
    'END:VALARM',
  ),
);
const foldBytes = (text: string) =>
  Buffer.from(
    Buffer.from(text)
      .toString('latin1')
      .replace(/[^\r\n]{3}(?=[^\r\n])/g, '$&\r\n\t'),
    'latin1',
  );

test.each([
  ['as it should be', clean],
  ['with a byte-order mark', `\ufeff${clean}`],
  ['with LF only', clean.replaceAll('\r', '')],
  ['with CR only', clean.replaceAll('\n', '')],
  ['with blank lines and trailing spaces', `\n  ${clean.replaceAll('\r\n', ' \r\r\n\r\n')}`],
  ['with no last line break', clean.trimEnd()],
  ['folded inside its characters', foldBytes(clean)],
  [
    'with names in lower case',
    clean.replace(/^[A-Z-]+(:V[A-Z]+)?/gm, (name) => name.toLowerCase()),
  ],
  [
    'with a line of description left unfolded',
    clean.replace('BEGIN:VALARM', 'Status of the "plan\r\n$&'),
  ],
  ['after another calendar', `${vcalendar()}\ufeff${clean}`],
])('reads a file %s', async (_, file) => {
  expect(await read(file)).toMatchObject({
    entries: [
      {
        externalId: 'a',
        subject: 'Größe, Maß; 会議',
        organiser: 'Lind, A.',
        start: Date.parse('2026-03-02T09:00Z'),
        end: Date.parse('2026-03-02T10:00Z'),
      },
    ],
    unreadable: [],
  });
});

test('throws for a file cut off at any point, and for a page', async () => {
  const cuts = Array.from(clean.trimEnd(), (_, length) => clean.slice(0, length));
  for (const file of [...cuts, clean + clean.slice(0, 60), `<html><pre>\n${clean}</pre></html>`]) {
    await expect(read(file)).rejects.toMatchObject({ fault: 'bad_reply' });
  }
});

test.each([
  ['a start that is no time', event('DTSTART:Secret', 'SUMMARY:Secret'), 'a'],
  ['a date that does not exist', event('DTSTART:20260230T100000Z', 'DURATION:PT1H'), 'a'],
  ['no start', event('SUMMARY:Secret'), 'a'],
  ['an end before its start', event('DTSTART:20260302T100000Z', 'DTEND:20260302T090000Z'), 'a'],
  ['a rule that is no rule', event(...MONDAY, 'RRULE:FREQ=Secret'), 'a'],
  ['a thousand rules', event(...MONDAY, ...Array(1000).fill('RRULE:FREQ=HOURLY')), 'a'],
  ['a line with no colon', event(...MONDAY, 'RRULE FREQ=DAILY'), 'a'],
  ['no END line', event(...MONDAY).replace('END:VEVENT', 'SUMMARY:Secret'), 'a'],
  ['no BEGIN line', event(...MONDAY).replace('BEGIN:VEVENT', 'SUMMARY:Secret'), null],
  ['no UID either', vevent('DTSTART:Secret'), null],
])('reports an event with %s, and imports the five around it', async (_, broken, id) => {
  const good = [1, 2, 3, 4, 5].map((number) => vevent(`UID:${number}`, ...MONDAY));
  const { entries, unreadable } = await read(vcalendar(...good.toSpliced(2, 0, broken)));
  expect(entries).toHaveLength(5);
  expect(unreadable).toEqual([{ id, reason: expect.not.stringMatching(/secret/i) }]);
});

test('gives ids that are stable, distinct and fit to store', async () => {
  const file = vcalendar(
    vevent(...MONDAY),
    vevent(...MONDAY),
    vevent('UID:nul\0', ...MONDAY),
    vevent(`UID:${'x'.repeat(5000)}`, ...MONDAY),
    event(...MONDAY),
    event('DTSTART:20260305T100000Z', 'DURATION:PT1H'),
  );
  const idsOf = async () => (await read(file)).entries.map(({ externalId }) => externalId);
  const ids = await idsOf();
  expect(new Set(ids).size).toBe(6);
  expect(ids.filter((id) => id.length > 100 || id.includes('\0'))).toEqual([]);
  expect(await idsOf()).toEqual(ids);
});

const room = (name: string, answer: string, kind = 'ROOM') =>
  `ATTENDEE;CUTYPE=${kind};CN=${name};PARTSTAT=${answer}:mailto:${name.toLowerCase()}@example.com`;

test.each([
  [['STATUS:cancelled'], false],
  [['STATUS:CONFIRMED', 'TRANSP:TRANSPARENT', 'SUMMARY:Canceled: Review'], false],
  [[room('Birch', 'DECLINED'), room('Oak', 'ACCEPTED')], false],
  [[room('Birch-2', 'DECLINED', 'RESOURCE')], false],
  [[room('Room-204', 'DECLINED')], false],
  [['STATUS:TENTATIVE'], true],
  [[room('Oak', 'DECLINED'), room('Birch', 'NEEDS-ACTION')], true],
  [[room('Projector', 'DECLINED', 'RESOURCE')], true],
  [[room('Rooms', 'DECLINED', 'INDIVIDUAL')], true],
])('%j blocks the room: %s', async (lines, blocks) => {
  expect(await slotsOfEvents(event(...MONDAY, ...lines))).toHaveLength(Number(blocks));
});

test('an event of no length, and a task, block nothing', async () => {
  const task = vevent('UID:b', ...MONDAY).replaceAll('VEVENT', 'VTODO');
  expect(await slotsOfEvents(event(MONDAY[0]), task)).toEqual([]);
});

test.each(['PRIVATE', 'confidential', 'X-BOARD'])(
  'a series of class %s hides every title',
  async (kind) => {
    const [series, range] = SHIFTED_SERIES;
    const { entries } = await read(
      vcalendar(series.replace('SUMMARY', `CLASS:${kind}\r\n$&`), range),
    );
    expect(entries.map((entry) => [entry.private, entry.subject])).toEqual(
      Array(5).fill([true, '']),
    );
  },
);

test('lets other work run while it reads a huge file', async () => {
  const events = Array.from({ length: 20_000 }, (_, number) => vevent(`UID:${number}`, ...MONDAY));
  let turns = 0;
  const timer = setInterval(() => turns++, 0);
  const { entries } = await read(vcalendar(events.join('\r\n')), '2026-04-01', '2026-04-09');
  clearInterval(timer);
  expect(entries).toEqual([]);
  expect(turns).toBeGreaterThan(3);
  await expect(read(vcalendar(events.join('\r\n')))).rejects.toMatchObject({ fault: 'too_large' });
});

test('reads an event with a large folded attachment', async () => {
  const attachment = `ATTACH:${`\r\n ${'x'.repeat(74)}`.repeat(200_000)}`;
  expect(await slotsOfEvents(event(...MONDAY, attachment))).toEqual(['03-02 09:00 60']);
});

test('a damaged file is read, reported or refused, and never crashes the reader', async () => {
  const file = vcalendar(
    ...SHIFTED_SERIES,
    vevent('UID:b', ...MONDAY, 'RDATE:20260310T100000Z/PT1H', room('Birch', 'ACCEPTED')),
  );
  const damage = fc.tuple(
    fc.nat(file.length),
    fc.nat(6),
    fc.constantFrom(...'0T9Z:;,="/\n \0', '', '99999'),
  );
  const property = fc.asyncProperty(fc.array(damage, { maxLength: 3 }), async (edits) => {
    const damaged = edits.reduce(
      (text, [at, length, put]) => text.slice(0, at) + put + text.slice(at + length),
      file,
    );
    const outcome = await read(damaged, '2026-03-01', '2026-03-20').catch((error) => error);
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(GroupwareError);
    else expect(outcome.entries.filter(({ start, end }) => !(start < end))).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 1500 });
});
