// The organiser, an offline tablet and the room's other tablet all change one meeting.
import { describe, expect, test } from 'vitest';
import { bookedBirch, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

async function birch() {
  const site = await bookedBirch();
  const { clock, tablet, record, bookingId } = site;
  return {
    ...site,
    editAt(time, start, end) {
      clock.set(at(time));
      return site.book(start, end, { externalId: record.externalId, status: 'confirmed' });
    },
    async sendAt(time, type, { by = tablet, tapped = time, ...fields } = {}) {
      clock.set(at(time));
      const { status } = await by.act(type, { bookingId, at: at(tapped), ...fields });
      await site.settle();
      return status;
    },
    async liveAt(time) {
      clock.set(at(time));
      await tablet.poll();
      await site.sync();
      const { bookings } = await tablet.poll();
      return bookings.filter(({ state }) => state === 'scheduled' || state === 'checked_in');
    },
  };
}

test('a meeting lengthened in the calendar as it runs out is never released', async () => {
  const site = await birch();
  await site.sendAt('10:01', 'check_in');
  expect(await site.liveAt('11:00')).toEqual([]);
  await site.editAt('11:00:08', '10:00', '11:30');
  expect(await site.sendAt('11:01', 'extend', { tapped: '10:55', end: at('11:30') })).toBe(200);
  expect(await site.liveAt('11:20')).toMatchObject([{ state: 'checked_in', end: at('11:30') }]);
  expect(site.groupware.all()).toMatchObject([{ status: 'confirmed' }]);
});

describe('a check-in made offline', () => {
  test('stands when the meeting was then put back a little', async () => {
    const site = await birch();
    await site.editAt('10:05', '10:15', '11:15');
    await site.tablet.poll({ pending: 1 });
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
    expect(await site.liveAt('10:30')).toMatchObject([{ state: 'checked_in', start: at('10:15') }]);
  });

  test('keeps the room when the meeting was then moved away, but not when it had been', async () => {
    const site = await birch();
    await site.editAt('10:05', '14:00', '15:00');
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:06' })).toBe(422);
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
    expect(await site.liveAt('10:30')).toMatchObject([
      { id: site.bookingId, state: 'checked_in', end: at('11:00') },
      { state: 'scheduled', start: at('14:00') },
    ]);
  });

  test('passes to the meeting that the organiser reinstated after its release', async () => {
    const site = await birch();
    await site.liveAt('10:10');
    await site.editAt('10:12', '10:00', '11:00');
    await site.sendAt('10:14', 'check_in', { tapped: '10:02' });
    expect(await site.liveAt('10:40')).toMatchObject([
      { state: 'checked_in', checkedInAt: at('10:02') },
    ]);
    expect(site.groupware.all()).toMatchObject([{ status: 'confirmed' }]);
  });

  test('stands when the room went out of service afterwards', async () => {
    const site = await birch();
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: false });
    expect(await site.sendAt('10:08', 'check_in')).toBe(422);
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
  });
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

test('the Rooms tab says when a release waits for a second tablet that went quiet', async () => {
  const site = await birch();
  site.clock.set(at('09:55'));
  await (await site.pairTablet(site.room.id)).poll();
  expect(await site.liveAt('10:30')).toMatchObject([{ state: 'scheduled' }]);
  expect((await site.admin.ok.get('/rooms')).rooms).toMatchObject([
    { cannotRelease: 'tablet_offline' },
  ]);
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
