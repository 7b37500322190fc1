import { describe, expect, test } from 'vitest';
import { bookedBirch } from '../support/for-this-test';
import { at } from '../support/site';

/** Birch's meeting is checked in at 10:03, extended, rung for, and left at 11:12. */
async function afterMeeting(options = {}) {
  const site = await bookedBirch(options);
  const { clock, tablet, bookingId } = site;
  for (const [time, type, end] of [
    ['10:03', 'check_in'],
    ['10:50', 'extend', at('11:15')],
    ['11:10', 'alarm_fired', at('11:15')],
    ['11:12', 'check_out'],
  ]) {
    clock.set(at(time));
    expect((await tablet.act(type, { bookingId, end })).status).toBe(200);
  }
  await site.settle();
  const log = async (query = {}) => (await site.admin.ok.get('/room-events', query)).events;
  return { ...site, log };
}

const typesOf = (events) => events.map(({ type }) => type);

describe('the log', () => {
  test('lists every event, newest first, with its room, meeting and tablet', async () => {
    const { log, room, tablet, bookingId, record, admin } = await afterMeeting();
    await admin.ok.patch(`/devices/${tablet.id}`, { label: 'East door' });
    const events = await log();
    expect(typesOf(events)).toEqual(['check_out', 'alarm_fired', 'extend', 'check_in']);
    expect(events[2]).toEqual({
      id: expect.any(String),
      orgId: room.orgId,
      roomId: room.id,
      bookingId,
      deviceId: tablet.id,
      type: 'extend',
      at: at('10:50'),
      receivedAt: at('10:50'),
      detail: { end: at('11:15'), previousEnd: at('11:00') },
      roomName: 'Birch',
      title: record.subject,
      organiserName: record.organiser,
      deviceLabel: 'East door',
      arrivedLate: false,
    });
  });

  test('marks what an offline tablet sent late, and files it under its own time', async () => {
    const { clock, tablet, bookingId, admin } = await bookedBirch();
    clock.set(at('10:40'));
    await tablet.act('check_in', { bookingId, at: at('10:03') });
    await tablet.act('check_out', { bookingId });
    expect((await admin.ok.get('/room-events')).events).toMatchObject([
      { type: 'check_out', arrivedLate: false },
      { type: 'check_in', at: at('10:03'), receivedAt: at('10:40'), arrivedLate: true },
    ]);
  });

  test("filters by type, room and dates in the organisation's zone", async () => {
    // There, midnight falls at 11:00 UTC.
    const { log, addRoom, room } = await afterMeeting({ timezone: 'Pacific/Auckland' });
    const other = await addRoom({ name: 'Alder' });
    expect(typesOf(await log({ type: 'extend' }))).toEqual(['extend']);
    expect(typesOf(await log({ type: 'extend', roomId: room.id }))).toEqual(['extend']);
    expect(await log({ roomId: other.id })).toEqual([]);
    expect(typesOf(await log({ to: '2027-03-04' }))).toEqual(['extend', 'check_in']);
    expect(typesOf(await log({ from: '2027-03-05' }))).toEqual(['check_out', 'alarm_fired']);
  });

  test('pages through events of the same instant, while more arrive', async () => {
    const { clock, tablet, bookingId, admin } = await bookedBirch();
    clock.set(at('10:03'));
    await tablet.act('check_in', { bookingId });
    await tablet.act('extend', { bookingId, end: at('11:15') });
    await tablet.act('extend', { bookingId, end: at('11:30') });
    const first = await admin.ok.get('/room-events', { limit: 2 });
    await tablet.act('check_out', { bookingId });
    const second = await admin.ok.get('/room-events', { limit: 2, cursor: first.nextCursor });
    expect(first.events.map(({ detail }) => detail.end)).toEqual([at('11:30'), at('11:15')]);
    expect(second).toMatchObject({ events: [{ type: 'check_in' }], nextCursor: null });
  });

  test('outlives the room and the tablet', async () => {
    const { log, admin, room, tablet } = await afterMeeting();
    const before = await log();
    await admin.ok.post(`/devices/${tablet.id}/unpair`);
    await admin.ok.delete(`/rooms/${room.id}`);
    expect(await log({ roomId: room.id })).toEqual(
      before.map((event) => ({ ...event, roomName: 'Birch (removed)' })),
    );
  });

  test('keeps no title of a meeting that turned private', async () => {
    const { log, book, record } = await afterMeeting();
    await book('10:00', '11:12', { externalId: record.externalId, private: true });
    expect((await log()).map(({ title }) => title)).toEqual(Array(4).fill('Private'));
  });

  test("tells a booking's story, oldest first", async () => {
    const { admin, bookingId, room } = await afterMeeting();
    const { booking, events } = await admin.ok.get(`/bookings/${bookingId}`);
    expect(booking).toMatchObject({ start: at('10:00'), end: at('11:12'), bookedMinutes: 60 });
    expect(typesOf(events)).toEqual(['check_in', 'extend', 'alarm_fired', 'check_out']);
    expect((await admin.get(`/bookings/${room.id}`)).status).toBe(404);
  });

  test('refuses a filter that it cannot read, and names it', async () => {
    const { admin } = await bookedBirch();
    for (const [field, value] of Object.entries({ cursor: 'abc', type: 'dance', limit: 501 })) {
      const reply = await admin.get('/room-events', { [field]: value });
      expect(reply).toMatchObject({ status: 400, body: { field } });
    }
  });
});
