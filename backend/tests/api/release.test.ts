import { describe, expect, test } from 'vitest';
import { bookedBirch, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

const first = async (tablet, query?) => (await tablet.poll(query)).bookings[0];
const writesTo = ({ groupware }) => groupware.requests.filter(({ method }) => method !== 'GET');

async function pollAt(site, time, query?, tablet = site.tablet) {
  site.clock.set(at(time));
  const booking = await first(tablet, query);
  await site.settle();
  return booking;
}

describe('a no-show', () => {
  test('is released when the tablet asks at the deadline, and not before', async () => {
    const site = await bookedBirch();
    expect(await pollAt(site, '10:09:59')).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:10'),
    });
    expect(await pollAt(site, '10:10')).toMatchObject({ state: 'auto_cancelled' });
    expect(site.groupware.all()).toMatchObject([{ status: 'cancelled' }]);
    await site.sync();
    expect(await site.storedBookings()).toMatchObject([{ state: 'auto_cancelled' }]);
    expect(await site.storedEvents()).toMatchObject([{ type: 'auto_cancel', deviceId: null }]);
  });

  test("follows the room's own grace period", async () => {
    const site = await bookedBirch({ room: { graceMin: 3 } });
    expect(await pollAt(site, '10:03')).toMatchObject({ state: 'auto_cancelled' });
  });

  test('waits for a tablet that still has actions queued', async () => {
    const site = await bookedBirch();
    expect(await pollAt(site, '10:20', { pending: 1 })).toMatchObject({ state: 'scheduled' });
    await site.tablet.ok.post('/kiosk/sync');
    await site.runJob('everyMinute');
    await site.tablet.act('check_in', { bookingId: site.bookingId, at: at('10:03') });
    expect(await pollAt(site, '10:21')).toMatchObject({ state: 'checked_in' });
    expect(writesTo(site)).toEqual([]);
  });

  test('is kept by a dead tablet, and the Rooms tab says so', async () => {
    const site = await bookedBirch();
    await pollAt(site, '10:05');
    site.clock.set(at('10:30'));
    await site.runJob('everyMinute');
    expect((await site.admin.ok.get('/rooms')).rooms).toMatchObject([
      { state: 'awaiting_check_in', cannotRelease: 'tablet_offline' },
    ]);
  });

  test('waits for every tablet heard from since check-in opened, and for no other', async () => {
    const site = await bookedBirch();
    const [second, longDead] = [
      await site.pairTablet(site.room.id),
      await site.pairTablet(site.room.id),
    ];
    await pollAt(site, '09:49', {}, longDead);
    await pollAt(site, '09:55', {}, second);
    expect(await pollAt(site, '10:10')).toMatchObject({ state: 'scheduled' });
    expect(await pollAt(site, '10:12', {}, second)).toMatchObject({ state: 'auto_cancelled' });
  });

  test('is left to the minute job when the tablet that held it back is unpaired', async () => {
    const site = await bookedBirch();
    const second = await site.pairTablet(site.room.id);
    await pollAt(site, '09:55', {}, second);
    await pollAt(site, '10:10');
    await site.admin.ok.post(`/devices/${second.id}/unpair`);
    await site.runJob('everyMinute');
    expect(await site.storedBookings()).toMatchObject([{ state: 'auto_cancelled' }]);
  });

  test('that is over when the tablet returns is never written to the calendar', async () => {
    const site = await bookedBirch();
    expect(await pollAt(site, '12:00')).toMatchObject({ state: 'auto_cancelled' });
    expect(writesTo(site)).toEqual([]);
  });

  test('shorter than the grace is released at its end', async () => {
    const site = await bookedBirch();
    await site.book('10:00', '10:05', { externalId: site.record.externalId });
    expect(await pollAt(site, '10:04')).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:05'),
    });
    expect(await pollAt(site, '10:05')).toMatchObject({ state: 'auto_cancelled' });
  });

  test('of 8 hours has no deadline, and can check in until it ends', async () => {
    const site = await bookedBirch();
    await site.book('10:00', '18:00', { externalId: site.record.externalId });
    expect(await pollAt(site, '17:00')).toMatchObject({
      state: 'scheduled',
      checkInDeadline: null,
    });
    expect((await site.tablet.act('check_in', { bookingId: site.bookingId })).status).toBe(200);
  });

  test('is not released while the room is out of service, and gets a full grace after', async () => {
    const site = await bookedBirch();
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: false });
    expect(await pollAt(site, '10:20')).toMatchObject({ state: 'scheduled' });
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: true });
    expect(await pollAt(site, '10:21')).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:31'),
    });
  });
});

describe('the deadline', () => {
  test('counts from when a tablet first received the booking', async () => {
    const site = await siteWithBirch();
    await site.book('10:00', '11:00');
    const tablet = await site.pairTablet(site.room.id);
    expect(await pollAt(site, '10:20', {}, tablet)).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:30'),
    });
    expect(await pollAt(site, '10:30', {}, tablet)).toMatchObject({ state: 'auto_cancelled' });
  });

  test.each([
    ['a waiting poll', (site, poll) => Promise.all([poll(), site.book('10:00', '11:00')])],
    ['a poll answered at once', (site, poll) => site.book('10:00', '11:00').then(poll)],
  ])('does not count from a lost reply to %s', async (_, loseReply) => {
    const site = await siteWithBirch();
    const tablet = await site.pairTablet(site.room.id);
    const longPoll = { since: (await tablet.poll()).version, wait: 20 };
    await loseReply(site, () => tablet.poll(longPoll));
    expect(await pollAt(site, '10:20', longPoll, tablet)).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:30'),
    });
  });

  test('counts from when the door woke, and never moves earlier', async () => {
    const site = await bookedBirch();
    expect(await pollAt(site, '10:15', { awakeSince: at('10:12') })).toMatchObject({
      checkInDeadline: at('10:22'),
    });
    await site.admin.ok.patch('/settings', { defaultGraceMin: 1 });
    expect(await pollAt(site, '10:16', { awakeSince: at('08:00') })).toMatchObject({
      state: 'scheduled',
      checkInDeadline: at('10:22'),
    });
  });

  test('counts from the tablet that has been awake longest', async () => {
    const site = await bookedBirch();
    const second = await site.pairTablet(site.room.id);
    await pollAt(site, '10:04');
    expect(await pollAt(site, '10:05', { awakeSince: at('10:05') }, second)).toMatchObject({
      checkInDeadline: at('10:10'),
    });
  });

  test('moves for a check-in from a door that woke late while offline', async () => {
    const { clock, tablet, bookingId } = await bookedBirch();
    clock.set(at('10:40'));
    const checkIn = { bookingId, at: at('10:15') };
    expect((await tablet.act('check_in', checkIn)).body.code).toBe('check_in_closed');
    expect((await tablet.act('check_in', { ...checkIn, awakeSince: at('10:12') })).status).toBe(
      200,
    );
  });

  test('follows a longer grace setting and a moved start', async () => {
    const site = await bookedBirch();
    await site.admin.ok.patch('/settings', { defaultGraceMin: 15 });
    expect(await first(site.tablet)).toMatchObject({ checkInDeadline: at('10:15') });
    await site.book('09:30', '10:30', { externalId: site.record.externalId });
    expect(await first(site.tablet)).toMatchObject({
      id: site.bookingId,
      checkInDeadline: at('09:45'),
    });
  });

  test('is never after the end, and a booking that ends first stays unmonitored', async () => {
    const site = await bookedBirch();
    const awake = { awakeSince: at('10:55') };
    expect(await pollAt(site, '10:55', awake)).toMatchObject({ checkInDeadline: at('11:00') });
    expect(await pollAt(site, '11:30', awake)).toMatchObject({ state: 'scheduled' });
    await site.runJob('everyMinute');
    expect(await site.storedEvents()).toEqual([]);
  });
});

describe('a check-in that arrives after the release', () => {
  async function released(prepare = (_site) => {}) {
    const site = await bookedBirch();
    prepare(site);
    await pollAt(site, '10:10');
    site.clock.set(at('10:15'));
    const checkIn = async () => {
      await site.tablet.act('check_in', { bookingId: site.bookingId, at: at('10:08') });
      await site.sync();
      return (await site.tablet.poll()).bookings;
    };
    const logged = async () => (await site.storedEvents()).map(({ type }) => type);
    return { ...site, checkIn, logged };
  }

  test('holds the room again, with a new calendar entry that later actions follow', async () => {
    const site = await released();
    expect(await site.checkIn()).toMatchObject([
      { state: 'checked_in', checkedInAt: at('10:08'), organiserName: 'A. Lind' },
    ]);
    expect(await site.logged()).toEqual(['auto_cancel', 'check_in', 'release_undone']);
    await site.tablet.act('check_out', { bookingId: site.bookingId });
    await site.sync();
    expect(site.groupware.all().map(({ status, end }) => [status, end])).toEqual([
      ['cancelled', at('11:00')],
      ['confirmed', at('10:15')],
    ]);
    expect(await site.storedBookings()).toHaveLength(1);
  });

  test('keeps the original entry if the release had not reached the calendar', async () => {
    const site = await released(({ groupware }) => groupware.intercept(() => ({ status: 503 })));
    await site.checkIn();
    site.groupware.intercept(null);
    expect(await site.sync()).toMatchObject({ status: 'ok', pendingWrites: [] });
    expect(site.groupware.all()).toEqual([site.record]);
    expect(await site.storedBookings()).toMatchObject([
      { state: 'checked_in', externalId: site.record.externalId },
    ]);
  });

  test('logs a clash if the slot was taken meanwhile', async () => {
    const site = await released();
    await site.tablet.act('instant_book', { end: at('10:45') });
    expect(await site.checkIn()).toMatchObject([
      { state: 'completed', checkedInAt: at('10:08') },
      { source: 'instant', state: 'checked_in' },
    ]);
    expect(await site.logged()).toEqual([
      'auto_cancel',
      'instant_book',
      'check_in',
      'release_undone',
      'clash',
    ]);
  });

  test('keeps the room until a booking that starts later', async () => {
    const site = await released();
    await site.book('10:45', '11:30');
    expect(await site.checkIn()).toMatchObject([
      { state: 'checked_in', end: at('10:45') },
      { state: 'scheduled' },
    ]);
  });

  test('is refused if it was made after the deadline', async () => {
    const site = await released();
    expect((await site.tablet.act('check_in', { bookingId: site.bookingId })).status).toBe(422);
  });
});
