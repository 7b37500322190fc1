import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { bookedBirch, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

const types = async (site) => (await site.storedEvents()).map(({ type }) => type);

async function meetingInUse(options?) {
  const site = await bookedBirch(options);
  site.clock.set(at('10:03'));
  await site.tablet.act('check_in', { bookingId: site.bookingId });
  return site;
}

describe('check-in', () => {
  test.each([
    ['09:49:59', 422],
    ['09:50:00', 200],
    ['10:09:59', 200],
    ['10:10:00', 422],
  ])('at %s gets %i', async (time, status) => {
    const { clock, tablet, bookingId } = await bookedBirch();
    clock.set(at(time));
    expect((await tablet.act('check_in', { bookingId })).status).toBe(status);
    expect((await tablet.poll({ pending: 1 })).bookings).toMatchObject([
      { start: at('10:00'), state: status === 200 ? 'checked_in' : 'scheduled' },
    ]);
  });

  test('is applied once however often it is sent, and a second tablet logs nothing', async () => {
    const site = await bookedBirch();
    const other = await site.pairTablet(site.room.id);
    site.clock.set(at('10:03'));
    const event = { id: randomUUID(), bookingId: site.bookingId };
    const replies = await Promise.all([1, 2, 3].map(() => site.tablet.act('check_in', event)));
    replies.push(await other.act('check_in', { bookingId: site.bookingId }));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await site.storedEvents()).toMatchObject([{ id: event.id, deviceId: site.tablet.id }]);
  });

  test('keeps its original time, and a time in the future counts as now', async () => {
    const { clock, tablet, bookingId } = await bookedBirch();
    clock.set(at('10:30'));
    const late = await tablet.act('check_in', { bookingId, at: at('10:03') });
    expect(late.body.bookings[0]).toMatchObject({ state: 'checked_in', checkedInAt: at('10:03') });
    const ahead = await tablet.act('check_out', { bookingId, at: at('10:50') });
    expect(ahead.body.bookings[0]).toMatchObject({ checkedOutAt: at('10:30'), end: at('10:30') });
  });

  test('made offline stands although the organiser deleted the meeting afterwards', async () => {
    const { clock, tablet, bookingId, groupware, record, sync } = await bookedBirch();
    clock.set(at('10:05'));
    groupware.remove(record.externalId);
    await sync();
    clock.set(at('10:20'));
    expect((await tablet.act('check_in', { bookingId, at: at('10:06') })).body.code).toBe(
      'booking_cancelled',
    );
    const { body } = await tablet.act('check_in', { bookingId, at: at('10:03') });
    expect(body.bookings).toMatchObject([{ state: 'checked_in' }]);
    await sync();
    expect(groupware.all()).toEqual([]);
  });

  test("cannot reach another room's booking, or reuse another room's event id", async () => {
    const site = await meetingInUse();
    const neighbour = await site.pairTablet((await site.addRoom({ name: 'Alder' })).id);
    const [{ id }] = await site.storedEvents();
    expect((await neighbour.act('check_out', { bookingId: site.bookingId })).body.code).toBe(
      'booking_unknown',
    );
    expect((await neighbour.act('instant_book', { id, end: at('10:30') })).body.code).toBe(
      'id_taken',
    );
  });
});

describe('End meeting', () => {
  test.each([
    ['10:40:00', '10:40'],
    ['10:40:01', '10:41'],
  ])('at %s ends the booking and its calendar entry at %s', async (time, end) => {
    const site = await meetingInUse();
    site.clock.set(at(time));
    await site.tablet.act('check_out', { bookingId: site.bookingId });
    await site.sync();
    expect((await site.tablet.poll()).bookings).toMatchObject([
      { state: 'completed', end: at(end) },
    ]);
    expect(site.groupware.all()).toMatchObject([{ status: 'confirmed', end: at(end) }]);
    expect((await site.tablet.act('instant_book', { end: at('11:00') })).status).toBe(200);
  });

  test('before the start gives the room back', async () => {
    const site = await bookedBirch();
    site.clock.set(at('09:52'));
    await site.tablet.act('check_in', { bookingId: site.bookingId });
    await site.tablet.act('check_out', { bookingId: site.bookingId });
    await site.sync();
    expect((await site.tablet.poll()).bookings).toEqual([]);
    expect(await site.storedBookings()).toMatchObject([{ state: 'cancelled' }]);
    expect(site.groupware.all()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('made offline still applies after the meeting was completed as unattended', async () => {
    const site = await meetingInUse();
    site.clock.set(at('11:30'));
    await site.runJob('everyMinute');
    expect(await site.storedBookings()).toMatchObject([{ state: 'completed', checkedOutAt: null }]);
    const { body } = await site.tablet.act('check_out', {
      bookingId: site.bookingId,
      at: at('10:40'),
    });
    expect(body.bookings).toMatchObject([{ end: at('10:40'), checkedOutAt: at('10:40') }]);
  });

  test('is refused for a meeting that never checked in', async () => {
    const { clock, tablet, bookingId } = await bookedBirch();
    clock.set(at('10:05'));
    expect(await tablet.act('check_out', { bookingId })).toMatchObject({
      status: 422,
      body: { code: 'not_in_use' },
    });
  });
});

describe('Extend', () => {
  test('may end as the next meeting starts, and no later', async () => {
    const site = await meetingInUse();
    const { tablet, bookingId } = site;
    site.groupware.put({ start: at('11:15'), end: at('12:00') });
    expect(await tablet.act('extend', { bookingId, end: at('11:30') })).toMatchObject({
      status: 409,
      body: { code: 'overlap', message: 'Room was just booked elsewhere' },
    });
    expect((await tablet.act('extend', { bookingId, end: at('11:15') })).status).toBe(200);
    await site.settle();
    expect(site.groupware.get(site.record.externalId).end).toBe(at('11:15'));
  });

  test('never shortens, extends twice or runs on without limit', async () => {
    const site = await meetingInUse();
    const extend = async (end) =>
      (await site.tablet.act('extend', { bookingId: site.bookingId, end: at(end) })).status;
    expect([
      await extend('11:30'),
      await extend('11:30'),
      await extend('11:15'),
      await extend('12:01'),
    ]).toEqual([200, 200, 422, 422]);
    expect((await site.tablet.poll()).bookings).toMatchObject([{ end: at('11:30') }]);
    expect(await types(site)).toEqual(['check_in', 'extend']);
  });

  test('made offline brings back a meeting that was completed as unattended', async () => {
    const site = await meetingInUse();
    site.clock.set(at('11:05'));
    await site.runJob('everyMinute');
    const { body } = await site.tablet.act('extend', {
      bookingId: site.bookingId,
      at: at('10:55'),
      end: at('11:30'),
    });
    expect(body.bookings).toMatchObject([{ state: 'checked_in', end: at('11:30') }]);
  });
});

describe('Use now', () => {
  async function vacantBirch() {
    const site = await siteWithBirch({ now: at('13:25') });
    return { ...site, tablet: await site.pairTablet(site.room.id) };
  }

  test('makes one checked-in booking and one calendar entry', async () => {
    const site = await vacantBirch();
    const event = { id: randomUUID(), end: at('13:55') };
    await site.tablet.act('instant_book', event);
    site.clock.set(at('13:30'));
    expect((await site.tablet.act('instant_book', { ...event, at: at('13:25') })).status).toBe(200);
    await site.sync();
    expect((await site.tablet.poll()).bookings).toMatchObject([
      { source: 'instant', title: 'Instant meeting', state: 'checked_in', start: at('13:25') },
    ]);
    expect(site.groupware.all()).toMatchObject([{ subject: 'Instant meeting', end: at('13:55') }]);
  });

  test('has exactly one winner among 100 at once', async () => {
    const site = await vacantBirch();
    const replies = await Promise.all(
      Array.from({ length: 100 }, () => site.tablet.act('instant_book', { end: at('13:55') })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(99).fill(409)]);
    await site.settle();
    expect(await site.storedBookings()).toHaveLength(1);
    expect(site.groupware.all()).toHaveLength(1);
  });

  test.each([
    ['next_meeting_soon', { end: at('13:34') }, '13:34'],
    ['overlap', { end: at('13:55') }, '13:45'],
    ['bad_length', { end: at('14:26') }, '16:00'],
    ['bad_length', { end: at('13:25') }, '16:00'],
    ['too_old', { at: at('13:23:59'), end: at('13:40') }, '16:00'],
  ])('is refused as %s, judged on a fresh import', async (code, event, nextStart) => {
    const site = await vacantBirch();
    site.groupware.put({ start: at(nextStart), end: at('17:00') });
    expect((await site.tablet.act('instant_book', event)).body.code).toBe(code);
    expect(await site.storedEvents()).toEqual([]);
  });

  test('decides on what it has when the groupware hangs', async () => {
    const site = await vacantBirch();
    site.groupware.intercept(() => new Promise(() => {}));
    expect((await site.tablet.act('instant_book', { end: at('13:40') })).status).toBe(200);
  });

  test('is refused while an early check-in has the room, and in a room out of service', async () => {
    const site = await bookedBirch();
    site.clock.set(at('09:50'));
    await site.tablet.act('check_in', { bookingId: site.bookingId });
    expect((await site.tablet.act('instant_book', { end: at('10:00') })).status).toBe(409);
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: false });
    expect((await site.tablet.act('instant_book', { end: at('10:00') })).body.code).toBe(
      'room_inactive',
    );
  });
});

test('an alarm is logged once for each booking and end, also with two tablets', async () => {
  const site = await meetingInUse();
  const other = await site.pairTablet(site.room.id);
  site.clock.set(at('10:55'));
  const alarm = { bookingId: site.bookingId, end: at('11:00') };
  await Promise.all([site.tablet.act('alarm_fired', alarm), other.act('alarm_fired', alarm)]);
  await other.act('alarm_fired', { ...alarm, end: at('11:15') });
  expect(await types(site)).toEqual(['check_in', 'alarm_fired', 'alarm_fired']);
});

test.each([
  ['type', { type: 'dance' }],
  ['id', { id: '7' }],
  ['at', { at: '10:03' }],
  ['bookingId', { bookingId: undefined }],
  ['end', { type: 'extend' }],
  ['title', { type: 'instant_book', end: at('10:30'), title: 'x'.repeat(201) }],
])('a bad %s gets a 400 that names it', async (field, change) => {
  const site = await bookedBirch();
  const event = { id: randomUUID(), type: 'check_in', at: at('09:00'), bookingId: site.bookingId };
  const { status, body } = await site.tablet.post('/kiosk/events', { ...event, ...change });
  expect({ status, field: body.field }).toEqual({ status: 400, field });
  expect(body.message).toContain(field);
});
