import bcrypt from 'bcryptjs';
import { describe, expect, test } from 'vitest';
import { KIOSK_PIN } from '../support/api-client';
import { bookedBirch, emptyOrganisation, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

test('holds today and the next three days, and only what the door needs', async () => {
  const site = await siteWithBirch({ timezone: 'Europe/Berlin', room: { alarmLeadMin: 2 } });
  for (const [subject, start, end] of [
    ['yesterday', at('22:00', '2027-03-03'), at('23:00', '2027-03-03')],
    ['over midnight', at('22:30', '2027-03-03'), at('23:30', '2027-03-03')],
    ['last', at('22:30', '2027-03-07'), at('23:30', '2027-03-07')],
    ['too far', at('23:00', '2027-03-07'), at('23:30', '2027-03-07')],
  ]) {
    site.groupware.put({ subject, start, end });
  }
  await site.sync();
  const snapshot = await (await site.pairTablet(site.room.id)).poll();

  expect(snapshot.bookings.map(({ title }) => title)).toEqual(['over midnight', 'last']);
  expect(snapshot).toMatchObject({
    serverTime: at('09:00'),
    calendarSyncedAt: at('09:00'),
    validUntil: at('23:00', '2027-03-07'),
    settings: { timezone: 'Europe/Berlin', graceMin: 10, alarmLeadMin: 2 },
  });
  expect(Object.keys(snapshot.room).sort()).toEqual([
    'active',
    'alarmVolume',
    'capacity',
    'id',
    'name',
  ]);
  expect(JSON.stringify(snapshot)).not.toMatch(/birch|externalId|orgId/);
  expect(await bcrypt.compare(KIOSK_PIN, snapshot.settings.kioskPinHash)).toBe(true);
});

test('is valid only as far as the last good import reached', async () => {
  const site = await bookedBirch();
  site.groupware.intercept(() => ({ status: 503 }));
  site.clock.set(at('09:00', '2027-03-10'));
  await site.sync();
  expect(await site.tablet.poll()).toMatchObject({
    validUntil: at('00:00', '2027-03-12'),
    calendarSyncedAt: at('09:00'),
  });
});

test('never calls a room free before its calendar has been read', async () => {
  const site = await siteWithBirch();
  site.groupware.intercept(() => ({ status: 503 }));
  const tablet = await site.pairTablet(
    (await site.addRoom({ name: 'Alder', calendarResourceId: 'alder' })).id,
  );
  const before = await tablet.poll();
  expect(before.validUntil < before.serverTime).toBe(true);
  expect((await site.admin.ok.get('/rooms')).rooms[0]).toMatchObject({
    name: 'Alder',
    state: 'unavailable',
  });
  site.groupware.intercept(null);
  await site.sync();
  expect((await tablet.poll({ since: before.version })).validUntil).toBe(at('00:00', '2027-03-08'));
});

describe('a poll with the current version', () => {
  test('gets three fields, also after an import that changed nothing', async () => {
    const site = await bookedBirch();
    const { version } = await site.tablet.poll();
    const stored = await site.storedBookings();
    site.clock.set(at('09:02'));
    await site.sync();
    expect(await site.tablet.poll({ since: version, wait: 0.05 })).toEqual({
      version,
      serverTime: at('09:02'),
      calendarSyncedAt: at('09:02'),
    });
    expect(await site.storedBookings()).toEqual(stored);
  });

  test.each([
    ['a new booking', (site) => site.book('14:00', '15:00')],
    ['a room change', (site) => site.admin.ok.patch(`/rooms/${site.room.id}`, { name: 'Oak' })],
    ['a settings change', (site) => site.admin.ok.patch('/settings', { clockHours: 12 })],
    ['midnight', (site) => site.clock.set(at('00:00', '2027-03-05'))],
  ])(
    'is woken by %s',
    async (_, change) => {
      const site = await bookedBirch();
      const { version } = await site.tablet.poll();
      const waiting = site.tablet.poll({ since: version, wait: 20 });
      await change(site);
      expect((await waiting).version).toBeGreaterThan(version);
      expect(await waiting).toHaveProperty('bookings');
    },
    15_000,
  );

  test('keeps the version when it confirms a booking that came in a waiting reply', async () => {
    const site = await bookedBirch();
    const waiting = site.tablet.poll({ since: (await site.tablet.poll()).version, wait: 20 });
    await site.book('14:00', '15:00');
    const { version } = await waiting;
    expect(await site.tablet.poll({ since: version })).not.toHaveProperty('bookings');
  });

  test('ends at a deadline, and releases nothing until the tablet asks again', async () => {
    const site = await bookedBirch({ running: true });
    const { version } = await site.tablet.poll();
    site.clock.set(at('10:09:57'));
    const { serverTime } = await site.tablet.poll({ since: version, wait: 20 });
    expect(Date.parse(serverTime)).toBeLessThan(Date.parse(at('10:10:10')));
    expect(await site.storedBookings()).toMatchObject([{ state: 'scheduled' }]);
    await expect
      .poll(async () => (await site.tablet.poll()).bookings[0].state)
      .toBe('auto_cancelled');
  });

  test('gets a 401 at once when its tablet is unpaired', async () => {
    const site = await bookedBirch();
    const waiting = site.tablet.get('/kiosk/bookings', {
      since: (await site.tablet.poll()).version,
      wait: 20,
    });
    await site.admin.ok.post(`/devices/${site.tablet.id}/unpair`);
    expect(await waiting).toMatchObject({ status: 401, body: { code: 'device_unknown' } });
  }, 15_000);
});

test.each(['wait=21', 'since=new', 'awakeSince=today', 'pending=maybe'])(
  '%s gets a 400 that names it',
  async (query) => {
    const { tablet } = await bookedBirch();
    expect(await tablet.get(`/kiosk/bookings?${query}`)).toMatchObject({
      status: 400,
      body: { field: query.split('=')[0] },
    });
  },
);

describe('other free rooms', () => {
  test('are the three closest in size that could be booked now', async () => {
    const site = await siteWithBirch();
    const rooms = { Busy: 8, Soon: 8, Shut: 8, Larger: 10, Smaller: 6, Hall: 100, Booth: 1 };
    for (const [name, capacity] of Object.entries(rooms)) {
      await site.addRoom({ name, capacity, calendarResourceId: name, active: name !== 'Shut' });
    }
    await site.book('08:30', '09:30', { resourceId: 'Busy' });
    await site.book('09:05', '09:30', { resourceId: 'Soon' });
    await site.book('11:00', '12:00', { resourceId: 'Larger' });
    const tablet = await site.pairTablet(site.room.id);
    expect((await tablet.ok.get('/kiosk/free-rooms')).rooms).toEqual([
      { name: 'Larger', capacity: 10, until: at('11:00') },
      { name: 'Smaller', capacity: 6, until: null },
      { name: 'Booth', capacity: 1, until: null },
    ]);
  });

  test('are found behind many taken ones', async () => {
    const site = await emptyOrganisation();
    const tablet = await site.pairTablet((await site.addRoom()).id);
    for (let count = 0; count < 14; count++) {
      const taken = await site.pairTablet((await site.addRoom({ name: `Taken ${count}` })).id);
      await taken.act('instant_book', { end: at('09:30') });
    }
    await site.addRoom({ name: 'Hall', capacity: 200 });
    expect((await tablet.ok.get('/kiosk/free-rooms')).rooms).toMatchObject([{ name: 'Hall' }]);
  });
});
