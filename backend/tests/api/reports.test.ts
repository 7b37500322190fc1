import { addDays, DAY } from '@doorplate/core';
import { describe, expect, test } from 'vitest';
import { addHistory } from '../../../demo/history';
import {
  bookedBirch,
  emptyOrganisation,
  siteWithBirch,
  testDatabase,
} from '../support/for-this-test';
import { at } from '../support/site';
import { startBareStandIn } from '../support/stand-in';

const THURSDAY = { from: '2027-03-04', to: '2027-03-04' };
const totalsOf = async ({ admin }, range = THURSDAY) =>
  (await admin.ok.get('/reports', range)).totals;

describe('the figures', () => {
  test('one meeting used and one released give a no-show rate of a half', async () => {
    const site = await bookedBirch();
    const { clock, tablet, bookingId, room } = site;
    await site.book('14:00', '15:00');
    clock.set(at('10:00'));
    await tablet.act('check_in', { bookingId });
    clock.set(at('14:10'));
    await tablet.poll();

    const figures = {
      usedMinutes: 60,
      workingMinutes: 540,
      utilisation: 60 / 540,
      noShows: 1,
      noShowRate: 0.5,
      unmonitored: 0,
      avgBookedMinutes: 60,
      avgUsedMinutes: 60,
      noCheckOuts: 1,
      givenBackMinutes: 50,
    };
    const report = await site.admin.ok.get('/reports');
    expect(report).toMatchObject({
      from: '2027-02-03',
      to: '2027-03-04',
      totals: figures,
      previous: { from: '2027-01-04', to: '2027-02-02', totals: { utilisation: null } },
      rooms: [{ roomId: room.id, name: 'Birch', ...figures }],
    });
    expect(report.days).toHaveLength(30);
    expect(report.days.at(-1)).toMatchObject({ date: '2027-03-04', ...figures });
    expect(report.busyHours.filter(({ usedMinutes }) => usedMinutes > 0)).toEqual([
      { weekday: 4, hour: 10, usedMinutes: 60, roomMinutes: 60, utilisation: 1 },
    ]);
  });

  test('follow the clock through a meeting and past midnight, with no job run', async () => {
    const site = await bookedBirch();
    await site.book('14:00', '15:00');
    site.clock.set(at('10:05'));
    await site.tablet.act('check_in', { bookingId: site.bookingId });
    site.clock.set(at('10:25'));
    expect(await totalsOf(site)).toMatchObject({
      usedMinutes: 20,
      bookings: 1,
      avgUsedMinutes: null,
    });
    site.clock.set(at('08:00', '2027-03-06'));
    const settled = await totalsOf(site);
    expect(settled).toMatchObject({
      usedMinutes: 55,
      bookings: 2,
      unmonitored: 1,
      avgUsedMinutes: 55,
    });
    await site.runJob('everyMinute');
    expect(await totalsOf(site)).toEqual(settled);
  });

  test('a late check-in takes back a no-show of an earlier day', async () => {
    const site = await bookedBirch();
    site.clock.set(at('10:10'));
    await site.tablet.poll();
    site.clock.set(at('09:00', '2027-03-05'));
    expect(await totalsOf(site)).toMatchObject({ noShowRate: 1, usedMinutes: 0 });
    await site.tablet.act('check_in', { bookingId: site.bookingId, at: at('10:02') });
    expect(await totalsOf(site)).toMatchObject({ noShowRate: 0, usedMinutes: 58 });
  });

  test('a booking with no end in sight counts its working hours so far', async () => {
    const site = await siteWithBirch();
    await site.book('09:00', '10:00', { end: '9000-01-01T00:00:00Z' });
    const tablet = await site.pairTablet(site.room.id);
    const [{ id: bookingId }] = (await tablet.poll()).bookings;
    await tablet.act('check_in', { bookingId });
    site.clock.set(at('10:00', '2027-03-08'));
    const week = { from: '2027-03-05', to: '2027-03-11' };
    expect(await totalsOf(site, week)).toMatchObject({ usedMinutes: 600, workingMinutes: 1080 });
    await tablet.act('check_out', { bookingId });
    site.clock.advance(DAY);
    expect(await totalsOf(site, week)).toMatchObject({ usedMinutes: 600, workingMinutes: 1620 });
  });

  test('a removed room stays for the periods in which it existed', async () => {
    const { admin, room, clock, addRoom } = await bookedBirch();
    const other = await addRoom({ name: 'Cedar' });
    clock.set(at('12:00'));
    await admin.ok.delete(`/rooms/${room.id}`);
    clock.set(at('12:00', '2027-03-05'));
    const roomsIn = async (query) => (await admin.ok.get('/reports', query)).rooms;
    expect(await roomsIn({})).toMatchObject([
      { name: 'Birch (removed)', workingMinutes: 540, unmonitored: 1 },
      { name: 'Cedar', workingMinutes: 1080 },
    ]);
    expect(await roomsIn({ from: '2027-03-05' })).toMatchObject([{ name: 'Cedar' }]);
    expect(await roomsIn({ roomId: room.id })).toMatchObject([{ name: 'Birch (removed)' }]);
    expect(await admin.ok.get('/reports/choices')).toEqual({
      today: '2027-03-05',
      rooms: [
        { id: other.id, name: 'Cedar' },
        { id: room.id, name: 'Birch (removed)' },
      ],
    });
  });

  test('list series released three times or more, and no title of a private one', async () => {
    const site = await siteWithBirch();
    const tablet = await site.pairTablet(site.room.id);
    const dates = [0, 1, 2].map((days) => addDays('2027-03-04', days));
    for (const [index, date] of dates.entries()) {
      const put = (start, end, fields) =>
        site.groupware.put({ start: at(start, date), end: at(end, date), ...fields });
      put('10:00', '11:00', { subject: 'Weekly' });
      put('12:00', '12:30', { subject: 'Secret', private: index === 0 });
      if (index > 0) put('13:00', '14:00', { subject: 'Twice' });
      put('15:00', '16:00', { subject: 'Unrelated' });
    }
    await site.sync();
    // Booking records have no series, as the other providers' entries do.
    const { db } = site.internals().context;
    await db
      .updateTable('bookings')
      .set((eb) => ({ seriesId: eb.ref('title') }))
      .where('title', '!=', 'Unrelated')
      .execute();
    await db
      .updateTable('bookings')
      .set({ seriesId: 'Secret' })
      .where('isPrivate', '=', 1)
      .execute();
    await tablet.poll();
    site.clock.set(at('17:00', dates[2]));
    await tablet.poll();

    const series = { roomName: 'Birch', organiserName: 'A. Lind', noShows: 3 };
    expect(await site.admin.ok.get('/reports')).toMatchObject({
      totals: { noShows: 11 },
      repeatNoShowCount: 2,
      repeatNoShows: [
        { ...series, title: 'Weekly', wastedMinutes: 180, start: at('10:00', dates[2]) },
        { ...series, title: 'Private', wastedMinutes: 90 },
      ],
    });
    expect((await site.admin.ok.get('/reports', { from: dates[1] })).repeatNoShows).toEqual([]);
  });
});

test('a rebuild that was cut off is finished by the next report, in any process', async () => {
  const database = await testDatabase({ lasting: true });
  const site = await emptyOrganisation({ database });
  for (const name of ['Alder', 'Birch', 'Cedar']) await site.addRoom({ name });
  const { context } = site.internals();
  const made = await addHistory(context, { days: 200, bookingsPerDay: 8 });
  const range = { from: '2026-08-01', to: '2027-03-04' };
  const before = await totalsOf(site, range);
  expect(before).toMatchObject({ bookings: made.bookings });

  await site.admin.ok.patch('/settings', { workStart: '00:00', workEnd: '01:00' });
  await context.background.stop();
  expect(await context.db.selectFrom('summary_rebuilds').selectAll().execute()).not.toEqual([]);

  const other = await startBareStandIn({ database });
  const after = await totalsOf({ admin: other.client(site.admin.token) }, range).finally(
    other.stop,
  );
  const { usedMinutes, bookings } = before;
  expect(after).toMatchObject({ usedMinutes, bookings, outsideHoursMinutes: usedMinutes });
});

test('a rebuild misses no booking where one step ends among those that end together', async () => {
  const site = await siteWithBirch();
  const end = at('12:00', '2027-03-09');
  for (let index = 0; index < 900; index++) {
    const start = at('10:00', index === 899 ? '2027-03-05' : '2027-03-09');
    site.groupware.put({ subject: `Meeting ${index}`, start, end });
  }
  await site.sync();
  site.clock.set(at('09:00', '2027-03-10'));
  await site.admin.ok.patch('/settings', { workStart: '08:00' });
  const week = { from: '2027-03-04', to: '2027-03-10' };
  expect(await totalsOf(site, week)).toMatchObject({ unmonitored: 900 });
});

describe.each(['/reports', '/reports.csv', '/room-events', '/room-events.csv'])('%s', (path) => {
  test('says what is wrong with a range or a room, and needs a sign-in', async () => {
    const { admin, client } = await emptyOrganisation();
    for (const [from, to, words] of [
      ['2027-03-04', '2027-03-03', /reversed/],
      ['2027-02-30', '2027-03-04', /^from: Give a date such as/],
      ['2027-03-01', '4/3/2027', /^to: Give a date such as/],
      ['0027-03-01', '0027-03-04', /^from: Give a date from 1970/],
      ['2022-03-03', '2027-03-04', /over five years/],
    ]) {
      const refusal = { status: 400, body: { message: expect.stringMatching(words) } };
      expect(await admin.get(path, { from, to })).toMatchObject(refusal);
    }
    expect((await admin.get(path, { from: '2022-03-04', to: '2027-03-04' })).status).toBe(200);
    expect((await admin.get(path, { roomId: crypto.randomUUID() })).status).toBe(404);
    expect((await client().get(path)).status).toBe(401);
  });
});
