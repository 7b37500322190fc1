// The organiser, an offline tablet and the room's other tablet all change one meeting.
import { expect, test } from 'vitest';
import { contestedBirch as birch } from '../support/contested-birch';
import { siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

test('a meeting lengthened in the calendar as it runs out is never released', async () => {
  const site = await birch();
  await site.sendAt('10:01', 'check_in');
  expect(await site.liveAt('11:00')).toEqual([]);
  await site.editAt('11:00:08', '10:00', '11:30');
  expect(await site.sendAt('11:01', 'extend', { tapped: '10:55', end: at('11:30') })).toBe(200);
  expect(await site.liveAt('11:20')).toMatchObject([{ state: 'checked_in', end: at('11:30') }]);
  expect(site.groupware.all()).toMatchObject([{ status: 'confirmed' }]);
});

test('an extension made offline applies although the entry has since been moved', async () => {
  const site = await birch();
  await site.sendAt('10:01', 'check_in');
  await site.liveAt('11:00');
  await site.editAt('11:02', '14:00', '15:00');
  expect(await site.sendAt('11:04', 'extend', { tapped: '10:55', end: at('11:30') })).toBe(200);
  expect(await site.liveAt('11:05')).toMatchObject([{ end: at('11:30') }, { end: at('15:00') }]);
});

test.each([
  ['check-in', '09:52'],
  ['extension', '10:20'],
])("a check-out from before the other tablet's %s ends nothing", async (_, tapped) => {
  const site = await birch();
  const by = await site.pairTablet(site.room.id);
  await site.sendAt('10:00', 'check_in');
  await site.sendAt('10:55', 'extend', { end: at('11:30') });
  expect(await site.sendAt('11:05', 'check_out', { by, tapped })).toBe(200);
  expect(await site.liveAt('11:06')).toMatchObject([{ state: 'checked_in', end: at('11:30') }]);
});

test('a reinstated meeting blocks the room, although no read ever saw it released', async () => {
  const site = await birch();
  site.groupware.intercept((_request, proceed) =>
    site.groupware.all()[0].status === 'cancelled' ? { status: 503 } : proceed(),
  );
  await site.liveAt('10:10');
  await site.editAt('10:11', '10:00', '11:00');
  expect(await site.liveAt('10:12')).toMatchObject([{ state: 'scheduled' }]);
});

test('an instant booking that was given back blocks the room again if it is reinstated', async () => {
  const site = await birch();
  const { body } = await site.tablet.act('instant_book', { end: at('09:30') });
  await site.sendAt('09:00', 'check_out', { bookingId: body.bookings[0].id });
  const hold = site.groupware.all().find(({ status }) => status === 'cancelled');
  site.groupware.put({ ...hold, status: 'confirmed' });
  expect(await site.liveAt('09:05')).toMatchObject([{ end: at('09:30') }, { id: site.bookingId }]);
});

test('a lost reply starts no grace period, also beside a tablet that is long dead', async () => {
  const site = await siteWithBirch();
  const [tablet] = [await site.pairTablet(site.room.id), await site.pairTablet(site.room.id)];
  const { version: since } = await tablet.poll();
  site.clock.set(at('09:30'));
  await site.book('10:00', '11:00');
  await tablet.poll({ since });
  site.clock.set(at('10:15'));
  expect((await tablet.poll({ since })).bookings).toMatchObject([{ checkInDeadline: at('10:25') }]);
});

test('a meeting that only a dead tablet had gets its grace when the other comes back', async () => {
  const site = await siteWithBirch();
  const [dead, back] = [await site.pairTablet(site.room.id), await site.pairTablet(site.room.id)];
  const { version: since } = await back.poll();
  await site.book('10:00', '11:00');
  await dead.poll();
  site.clock.set(at('10:20'));
  const { bookings, version } = await back.poll({ since });
  expect(bookings).toMatchObject([{ state: 'scheduled', checkInDeadline: at('10:30') }]);
  site.clock.set(at('10:30'));
  expect((await back.poll({ since: version })).bookings).toMatchObject([
    { state: 'auto_cancelled' },
  ]);
});

test("the organiser's second change of the end wins, also to one that the door once chose", async () => {
  const site = await birch();
  await site.sendAt('10:01', 'check_in');
  await site.sendAt('10:05', 'extend', { end: at('11:15') });
  await site.editAt('10:10', '10:00', '10:45');
  await site.editAt('10:15', '10:00', '11:15');
  expect(await site.liveAt('10:50')).toMatchObject([{ state: 'checked_in', end: at('11:15') }]);
});

test('a meeting moved while the groupware was out of reach is no no-show, however late we learn', async () => {
  const site = await birch();
  site.groupware.intercept(() => ({ status: 503 }));
  await site.editAt('10:05', '15:00', '16:00');
  await site.liveAt('10:10');
  site.groupware.intercept(null);
  expect(await site.liveAt('11:30')).toMatchObject([{ start: at('15:00') }]);
  expect(await site.storedBookings()).toMatchObject([
    { state: 'cancelled' },
    { state: 'scheduled' },
  ]);
});

test('the Rooms tab and Use now say when a release waits for a second tablet that went quiet', async () => {
  const site = await birch();
  site.clock.set(at('09:55'));
  await (await site.pairTablet(site.room.id)).poll();
  expect(await site.liveAt('10:30')).toMatchObject([{ state: 'scheduled' }]);
  expect((await site.admin.ok.get('/rooms')).rooms).toMatchObject([
    { cannotRelease: 'tablet_offline' },
  ]);
  expect(await site.tablet.act('instant_book', { end: at('10:45') })).toMatchObject({
    status: 409,
    body: { code: 'overlap', message: expect.stringMatching(/^Not released yet/) },
  });
});

test('a series whose dates share one id is released once, and says why it cannot be written', async () => {
  const site = await siteWithBirch();
  const dates = ['2027-03-04', '2027-03-05'].map((date) => ({
    externalId: 'daily',
    start: at('10:00', date),
    end: at('11:00', date),
  }));
  site.groupware.intercept(({ query }) => ({
    body: dates.filter(({ start }) => start < query.get('to')),
  }));
  await site.sync();
  const tablet = await site.pairTablet(site.room.id);
  for (const time of ['09:00', '10:10', '10:30']) {
    site.clock.set(at(time));
    await tablet.poll();
    await site.sync();
  }
  expect(await site.storedEvents()).toMatchObject([{ type: 'auto_cancel' }]);
  expect((await site.sync()).lastError).toContain('no externalId of its own');
});
