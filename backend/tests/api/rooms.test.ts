import { describe, expect, test } from 'vitest';
import { bookedBirch, emptyOrganisation, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

test('a new organisation is empty', async () => {
  const { admin } = await emptyOrganisation();
  expect(await admin.ok.get('/rooms')).toEqual({ rooms: [] });
  expect(await admin.ok.get('/devices')).toEqual({ devices: [] });
  expect(await admin.ok.get('/calendar')).toMatchObject({ provider: null, status: 'never' });
});

test('rooms are listed in natural order, and a change touches only the fields sent', async () => {
  const { admin, addRoom } = await emptyOrganisation();
  await addRoom({ name: 'Room 10' });
  const room = await addRoom({ name: ' room\t2\n', graceMin: 5, alarmVolume: 'low' });
  await admin.ok.patch(`/rooms/${room.id}`, {});
  await admin.ok.patch(`/rooms/${room.id}`, { capacity: 12 });
  expect((await admin.ok.get('/rooms')).rooms).toMatchObject([
    {
      name: 'room 2',
      capacity: 12,
      graceMin: 5,
      alarmVolume: 'low',
      active: true,
      state: 'vacant',
    },
    { name: 'Room 10', graceMin: null, alarmVolume: 'normal', cannotRelease: 'no_tablet' },
  ]);
});

test('a bad field gets a 400 that names it, and changes nothing', async () => {
  const { admin } = await emptyOrganisation();
  const settings = await admin.ok.get('/settings');
  const badRooms = {
    name: [' ', 'x'.repeat(61), 7],
    capacity: [0, 501, 2.5, '8'],
    graceMin: [0, 61],
    alarmLeadMin: [31],
    active: ['yes'],
  };
  const badSettings = {
    timezone: ['Mars/Olympus', '+01:00'],
    workStart: ['25:00', '19:00'],
    workDays: [[]],
    kioskPin: ['12345', 'abcdef'],
  };
  for (const [send, cases] of [
    [(fields) => admin.post('/rooms', { name: 'Birch', capacity: 8, ...fields }), badRooms],
    [(fields) => admin.patch('/settings', { name: 'Changed', ...fields }), badSettings],
  ]) {
    for (const [field, values] of Object.entries(cases)) {
      for (const value of values) {
        expect(await send({ [field]: value })).toMatchObject({
          status: 400,
          body: { field, message: expect.stringContaining(field) },
        });
      }
    }
  }
  expect(await admin.ok.get('/rooms')).toEqual({ rooms: [] });
  expect(await admin.ok.get('/settings')).toEqual(settings);
});

test('settings are read as people type them, and the PIN is never returned', async () => {
  const { admin } = await emptyOrganisation();
  const saved = await admin.ok.patch('/settings', {
    workStart: '8:30',
    workEnd: '１７：００',
    workDays: [3, 1, 3],
    kioskPin: '135790',
  });
  expect(saved).toMatchObject({ workStart: '08:30', workEnd: '17:00', workDays: [1, 3] });
  expect(JSON.stringify(saved)).not.toMatch(/pin/i);
});

test.each([
  ['birch', 'birch'],
  ['Birch@Example.com', 'birch@example.com'],
  ['https://dav.example/birch/', 'https://DAV.example:443/birch'],
])(
  'rooms cannot share the calendar %s as %s, until the first is deleted',
  async (first, second) => {
    const { admin, addRoom } = await emptyOrganisation();
    const room = await addRoom({ calendarResourceId: first });
    const other = await addRoom({ name: 'Alder', calendarResourceId: '' });
    const share = () => admin.patch(`/rooms/${other.id}`, { calendarResourceId: second });
    expect(await share()).toMatchObject({ status: 409, body: { field: 'calendarResourceId' } });
    await admin.ok.delete(`/rooms/${room.id}`);
    expect((await share()).status).toBe(200);
  },
);

test("a room's own sign-in is write-only, and does not follow it to another server", async () => {
  const { admin, addRoom } = await emptyOrganisation();
  const calendarSignIn = { username: 'birch', password: 'room password' };
  const room = await addRoom({ calendarResourceId: 'https://dav.example/a', calendarSignIn });
  expect(JSON.stringify(room)).not.toMatch(/room password|sealed/);
  const move = async (calendarResourceId) =>
    (await admin.ok.patch(`/rooms/${room.id}`, { calendarResourceId })).calendarUsername;
  expect(await move('https://dav.example/b')).toBe('birch');
  expect(await move('https://elsewhere.example/b')).toBeNull();
});

describe('leaving a calendar writes nothing to it', () => {
  test.each([
    [
      'another resource id',
      (site) => site.admin.ok.patch(`/rooms/${site.room.id}`, { calendarResourceId: 'oak' }),
    ],
    ['deleting the room', (site) => site.admin.ok.delete(`/rooms/${site.room.id}`)],
    ['unlinking', (site) => site.admin.ok.delete('/calendar')],
  ])('with %s', async (_, leave) => {
    const site = await bookedBirch();
    await site.book('14:00', '15:00');
    site.groupware.intercept(() => ({ status: 503 }));
    site.clock.set(at('10:10'));
    await site.tablet.poll();
    await site.settle();
    await leave(site);
    site.groupware.intercept(null);
    expect((await site.sync()).pendingWrites).toEqual([]);
    expect(site.groupware.all()).toMatchObject([{ status: 'confirmed' }, { status: 'confirmed' }]);
    expect(await site.storedBookings()).toMatchObject([
      { state: 'auto_cancelled' },
      { state: 'cancelled' },
    ]);
  });
});

test('a deleted room is gone, its tablets are unpaired and its calendar is no longer read', async () => {
  const site = await siteWithBirch();
  const tablet = await site.pairTablet(site.room.id);
  await site.admin.ok.delete(`/rooms/${site.room.id}`);
  site.groupware.requests.length = 0;
  await site.sync();
  expect(site.groupware.requests).toEqual([]);
  expect((await tablet.get('/kiosk/bookings')).status).toBe(401);
  expect(await site.admin.ok.get('/rooms')).toEqual({ rooms: [] });
  expect((await site.admin.patch(`/rooms/${site.room.id}`, { name: 'Back' })).status).toBe(404);
});
