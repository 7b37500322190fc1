// Kinds of fault that people have reported in other room displays and calendar readers.
import {
  bandAt,
  formatTime,
  lengthInMinutes,
  snapshot as snapshotSchema,
  scheduleOnDoor,
} from '@doorplate/core';
import { expect, test } from 'vitest';
import { ORGANISER_ADDRESS } from '../support/groupware/driver';
import { vcalendar, vevent } from '../support/groupware/ical-meetings';
import { startIcsGroupware } from '../support/groupware/ics';
import { startMicrosoftGroupware } from '../support/groupware/microsoft';
import { startRadicale } from '../support/groupware/radicale';
import { at } from '../support/site';
import { linkedRoom, slot } from './linked-room';

const inBerlin = (start = startRadicale, options = {}) =>
  linkedRoom(start, { timezone: 'Europe/Berlin', ...options });

async function bookedAtTen(options?) {
  const birch = await inBerlin(startRadicale, options);
  await birch.book(slot('10:00', '11:00'));
  const [{ id: bookingId }] = await birch.doorAt('09:00');
  return { ...birch, bookingId };
}

/** Each event is a list of lines. A feed keeps them as they are, where Radicale would tidy them. */
async function feedWith(now: string, ...events: string[][]) {
  const birch = await inBerlin(startIcsGroupware, { now });
  const serve = (...blocks: string[][]) => {
    const body = vcalendar(...blocks.map((lines) => vevent(...lines)));
    birch.groupware.intercept(() => ({ body, headers: { 'content-type': 'text/calendar' } }));
    return birch.sync();
  };
  await serve(...events);
  return { ...birch, serve };
}

const bookingsOf = async (birch) => (await birch.snapshot()).bookings;
const writesTo = ({ groupware }) =>
  groupware.requests.filter(({ method }) => /PUT|DELETE/.test(method));
const stateOf = async (birch) => (await birch.admin.ok.get('/rooms')).rooms[0].state;

test('1: a check-in outlives an import, a restart and the minute job', async () => {
  const birch = await bookedAtTen({ lasting: true });
  await birch.act('10:03', 'check_in', { bookingId: birch.bookingId });
  await birch.restart();
  birch.clock.set(at('10:10'));
  await birch.runJob('everyMinute');
  expect(await birch.doorAt('10:10')).toMatchObject([{ state: 'checked_in' }]);
  expect(writesTo(birch)).toEqual([]);
});

test('2: a no-show is released with nothing more set up, and all three agree', async () => {
  const birch = await bookedAtTen();
  expect(await birch.doorAt('10:10')).toMatchObject([{ state: 'auto_cancelled' }]);
  expect([await stateOf(birch), await birch.holds()]).toEqual(['vacant', []]);
});

test('3: nothing is released before a tablet is mounted', async () => {
  const birch = await inBerlin();
  await birch.book(slot('10:00', '11:00'));
  birch.clock.set(at('10:15'));
  await birch.runJob('everyMinute');
  expect([await stateOf(birch), writesTo(birch)]).toEqual(['awaiting_check_in', []]);
});

test('4: an early end trims the entry, and no import restores it', async () => {
  const birch = await bookedAtTen();
  await birch.act('10:03', 'check_in', { bookingId: birch.bookingId });
  await birch.act('10:40', 'check_out', { bookingId: birch.bookingId });
  expect(await birch.holds()).toMatchObject([slot('10:00', '10:40')]);
  expect(await birch.doorAt('10:45')).toMatchObject([{ state: 'completed', end: at('10:40') }]);
});

test('5: a no-show in week 2 releases only that week', async () => {
  const birch = await inBerlin();
  await birch.book({ ...slot('10:00', '11:00', '2027-02-25'), weeks: 4 });
  await birch.doorAt('09:00');
  await birch.doorAt('10:10');
  const kept = ['2027-02-25', '2027-03-11', '2027-03-18'];
  expect(await birch.holds()).toMatchObject(kept.map((date) => slot('10:00', '11:00', date)));
  await birch.doorAt('10:01', '2027-03-11');
  expect(await stateOf(birch)).toBe('awaiting_check_in');
});

test('6: a meeting that the room declined is never shown or counted', async () => {
  const birch = await inBerlin();
  await birch.book(slot('15:00', '16:00'), {
    ...slot('15:00', '16:00'),
    subject: 'Declined',
    state: 'declined',
  });
  const [{ id: bookingId }] = await birch.doorAt('14:00');
  await birch.act('15:01', 'check_in', { bookingId });
  await birch.act('15:05', 'check_out', { bookingId });
  expect(await birch.doorAt('15:15')).toMatchObject([{ state: 'completed' }]);
  expect(await stateOf(birch)).toBe('vacant');
});

test('7: transparency frees the room, and a title never does', async () => {
  const birch = await inBerlin();
  await birch.book(
    { ...slot('10:00', '11:00'), subject: 'Canceled: Sprint review', state: 'free' },
    { ...slot('12:00', '13:00'), subject: 'Cancelled orders review' },
  );
  await birch.doorAt('09:00');
  expect(await birch.doorAt('10:15')).toMatchObject([
    { title: 'Cancelled orders review', state: 'scheduled' },
  ]);
});

const berlin = (name: string, time: string) => `${name};TZID=Europe/Berlin:${time}`;

test('8: a moved occurrence has only its new time', async () => {
  const birch = await feedWith(
    at('09:00'),
    ['UID:a', berlin('DTSTART', '20270301T140000'), 'DURATION:PT1H', 'RRULE:FREQ=DAILY;COUNT=4'],
    [
      'UID:a',
      berlin('RECURRENCE-ID', '20270304T140000'),
      berlin('DTSTART', '20270304T141500'),
      'DURATION:PT1H',
    ],
  );
  await birch.doorAt('09:00');
  expect(await birch.doorAt('13:10')).toMatchObject([{ start: at('13:15'), state: 'scheduled' }]);
});

test('9: an EXDATE in a Windows zone frees its own day of an all-day series', async () => {
  const birch = await feedWith(at('09:00', '2026-02-17'), [
    'UID:a',
    'DTSTART;VALUE=DATE:20260216',
    'DTEND;VALUE=DATE:20260217',
    'RRULE:FREQ=DAILY;COUNT=4',
    'EXDATE;TZID=W. Europe Standard Time:20260218T000000',
  ]);
  expect(await bookingsOf(birch)).toMatchObject([
    { start: at('23:00', '2026-02-16'), end: at('23:00', '2026-02-17'), allDay: true },
    { start: at('23:00', '2026-02-18') },
  ]);
});

test('10: an override with no series is one booking', async () => {
  const birch = await feedWith(at('09:00'), [
    'UID:a',
    'RECURRENCE-ID:20270304T100000Z',
    'DTSTART:20270304T110000Z',
    'DURATION:PT1H',
  ]);
  expect(await bookingsOf(birch)).toMatchObject([{ start: at('11:00') }]);
});

test('11: every page is read, and a failed page cancels nothing', async () => {
  const birch = await inBerlin(startMicrosoftGroupware);
  await birch.book(
    ...Array.from({ length: 14 }, (_, index) => slot(`12:${10 + index}`, `12:${11 + index}`)),
  );
  expect(await bookingsOf(birch)).toHaveLength(14);
  let pages = 0;
  birch.groupware.intercept((request, proceed) =>
    request.path.endsWith('calendarView') && ++pages === 2 ? { status: 500 } : proceed(),
  );
  expect(await birch.sync()).toMatchObject({ status: 'error' });
  expect(await bookingsOf(birch)).toHaveLength(14);
});

test('12: bookings outlast a 503, a 429 and a login page, and the error clears by itself', async () => {
  const birch = await bookedAtTen();
  const loginPage = {
    body: '<html><body>Sign in</body></html>',
    headers: { 'content-type': 'text/html' },
  };
  async function afterImport(answer) {
    birch.groupware.intercept(answer && (() => answer));
    birch.clock.advance(120_000);
    await birch.runJob('importCalendars');
    expect(await bookingsOf(birch)).toMatchObject([{ state: 'scheduled' }]);
    return birch.admin.ok.get('/calendar');
  }
  for (const answer of [
    { status: 503 },
    { status: 429, headers: { 'retry-after': '30' } },
    loginPage,
  ]) {
    expect(await afterImport(answer)).toMatchObject({
      status: 'error',
      lastError: expect.stringContaining('Birch'),
    });
  }
  expect(await afterImport(null)).toMatchObject({ status: 'ok', lastError: null });
});

test('13: one unreadable event is reported and keeps its booking, and the rest import', async () => {
  const hourly = (hour) => [`UID:${hour}`, `DTSTART:20270304T${hour}0000Z`, 'DURATION:PT1H'];
  const birch = await feedWith(at('09:00'), hourly(15));
  const status = await birch.serve(...[10, 11, 12, 13, 14].map(hourly), ['UID:15', 'DTSTART:soon']);
  expect(status).toMatchObject({
    status: 'error',
    lastError: expect.stringContaining('One event could not be read'),
  });
  expect(await bookingsOf(birch)).toHaveLength(6);
});

test("14: a tablet offline since 23:00 shows the next morning's booking, and its check-in counts", async () => {
  const birch = await inBerlin(startRadicale, { now: at('22:00', '2027-03-03') });
  await birch.book(slot('07:00', '08:00'));
  const cached = snapshotSchema.parse(await birch.snapshot());
  const morning = Date.parse(at('07:02'));
  const { current, state } = bandAt(
    scheduleOnDoor(cached, [], cached.serverTime, morning),
    morning,
  );
  expect(state).toBe('awaiting_check_in');
  await birch.act('07:30', 'check_in', { bookingId: current.id, at: morning });
  expect(await birch.doorAt('07:30')).toMatchObject([
    { state: 'checked_in', checkedInAt: at('07:02') },
  ]);
});

test("15: the door shows the organisation's time, and the deadline is an instant", async () => {
  const birch = await feedWith(at('06:00', '2025-07-25'), [
    'UID:a',
    berlin('DTSTART', '20250725T100000'),
    'DURATION:PT1H',
  ]);
  const { bookings, settings } = await birch.snapshot();
  expect(formatTime(Date.parse(bookings[0].start), settings)).toBe('10:00');
  expect(bookings[0].checkInDeadline).toBe(at('08:10', '2025-07-25'));
});

test('16: a Windows zone needs no VTIMEZONE', async () => {
  const birch = await feedWith(at('06:00', '2026-05-20'), [
    'UID:a',
    'DTSTART;TZID=W. Europe Standard Time:20260520T093000',
    'DURATION:PT1H',
  ]);
  expect(await bookingsOf(birch)).toMatchObject([{ start: at('07:30', '2026-05-20') }]);
});

test.each([
  ['2026-03-29', [berlin('DTSTART', '20260329T013000'), berlin('DTEND', '20260329T033000')], 60],
  ['2026-10-25', ['DTSTART;VALUE=DATE:20261025'], 25 * 60],
])(
  '17: a booking over the change of summer time on %s has its true length',
  async (date, lines, minutes) => {
    const birch = await feedWith(at('00:00', date), ['UID:a', ...lines]);
    expect(snapshotSchema.parse(await birch.snapshot()).bookings.map(lengthInMinutes)).toEqual([
      minutes,
    ]);
  },
);

test('18: Use now sees a booking made since the last import', async () => {
  const birch = await inBerlin();
  await birch.doorAt('13:00');
  await birch.groupware.addMeeting(birch.resourceId, slot('13:15', '14:00'));
  const { status, body } = await birch.act('13:01', 'instant_book', { end: at('13:31') });
  expect([status, body.message]).toEqual([409, 'Room was just booked elsewhere']);
});

test('19: an extension may end as the next meeting starts', async () => {
  const birch = await inBerlin();
  await birch.book(slot('10:00', '10:45'), { ...slot('11:00', '12:00'), subject: 'Second' });
  const [{ id: bookingId }] = await birch.doorAt('09:00');
  await birch.act('10:00', 'check_in', { bookingId });
  expect((await birch.act('10:40', 'extend', { bookingId, end: at('11:00') })).status).toBe(200);
  birch.clock.set(at('11:00'));
  expect((await birch.admin.ok.get('/rooms')).rooms).toMatchObject([
    { state: 'awaiting_check_in', current: { title: 'Second' } },
  ]);
});

test.each([
  [403, 'error'],
  [204, 'ok'],
])(
  '20: an extension holds when the groupware answers %i and keeps the old end',
  async (status, syncStatus) => {
    const birch = await bookedAtTen();
    birch.groupware.intercept((request, proceed) =>
      request.method === 'PUT' ? { status } : proceed(),
    );
    await birch.act('10:03', 'check_in', { bookingId: birch.bookingId });
    await birch.act('10:50', 'extend', { bookingId: birch.bookingId, end: at('11:15') });
    expect(await birch.doorAt('11:05')).toMatchObject([{ state: 'checked_in', end: at('11:15') }]);
    expect(await birch.sync()).toMatchObject({ status: syncStatus });
  },
);

/** All that is stored of a booking that checked in, and all that the API says of it. */
async function everythingAbout(startGroupware, plan) {
  const birch = await inBerlin(startGroupware);
  await birch.book({ ...slot('10:00', '11:00'), ...plan });
  const [{ id: bookingId }] = await birch.doorAt('09:00');
  const { body: snapshot } = await birch.act('10:00', 'check_in', { bookingId });
  const preview = { resourceId: birch.resourceId, from: at('00:00'), to: at('23:00') };
  const [{ rooms }, { events }, { records }] = await Promise.all([
    birch.admin.ok.get('/rooms'),
    birch.admin.ok.get('/room-events'),
    birch.admin.ok.get('/calendar/preview', preview),
  ]);
  const stored = await birch.internals().context.db.selectFrom('bookings').selectAll().execute();
  return [
    snapshot.bookings,
    rooms[0].current,
    events,
    records[0].subject,
    records[0].organiser,
    stored,
  ].map((each) => JSON.stringify(each));
}

const bothKinds = [[startRadicale], [startMicrosoftGroupware]];

test.each(bothKinds)("21: an organiser's address is never stored or sent (%#)", async (start) => {
  expect((await everythingAbout(start, { organiser: '' })).join()).not.toContain(ORGANISER_ADDRESS);
});

test("22: a subject that is the organiser's name shows as Reserved", async () => {
  const birch = await inBerlin(startMicrosoftGroupware);
  await birch.book({ ...slot('10:00', '11:00'), subject: 'A. Lind ' });
  expect(await bookingsOf(birch)).toMatchObject([{ title: 'Reserved', organiserName: 'A. Lind' }]);
});

test.each(bothKinds)('23: a confidential title is Private everywhere (%#)', async (start) => {
  const places = await everythingAbout(start, { subject: 'Salaries', private: true });
  expect(places.join()).not.toContain('Salaries');
  expect(places.filter((text) => text.includes('"Private"'))).toHaveLength(5);
});
