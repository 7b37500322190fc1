import { DAY, MINUTE, SECOND } from '@doorplate/core';
import { expect, test } from 'vitest';
import { at } from '../../backend/tests/support/site';
import { bookedWorld } from './booked-world';

const time = (clock: string, date?: string) => Date.parse(at(clock, date));

test('check-in, extension and check-out replay in order, with their own times', async () => {
  const { tablet, site, record, passTo } = await bookedWorld({ clockError: -7 * MINUTE });
  tablet.network = 'down';
  await passTo('10:03');
  await tablet.checkIn();
  const { id } = tablet.band().current;
  await passTo('10:50');
  await tablet.taps().extend(id, time('11:30'));
  await tablet.restart();
  await passTo('11:20');
  await tablet.taps().endMeeting(id);
  await passTo('12:00');
  tablet.network = 'up';
  await passTo('12:01');

  expect((await site.storedEvents()).map((event) => [event.type, event.at])).toEqual([
    ['check_in', time('10:03')],
    ['extend', time('10:50')],
    ['check_out', time('11:20')],
  ]);
  expect(site.groupware.get(record.externalId).end).toBe(at('11:20'));
});

test('a refused extension says why, and the queue goes on', async () => {
  const { tablet, site, passTo, pass, logged } = await bookedWorld();
  await passTo('10:00');
  await tablet.checkIn();
  tablet.network = 'down';
  await site.book('11:00', '12:00');
  await tablet.taps().extend(tablet.band().current.id, time('11:15'));
  await tablet.taps().endMeeting(tablet.band().current.id);
  await pass(SECOND);
  tablet.network = 'up';
  await pass(20 * SECOND);
  expect(tablet.state().notice.text).toBe('Room was just booked elsewhere');
  expect(await logged()).toEqual(['check_in', 'check_out']);
});

test('Use now books once when its reply is lost', async () => {
  const { tablet, passTo, pass, settle, logged } = await bookedWorld();
  await passTo('11:30');
  tablet.network = 'lost_replies';
  const booked = tablet.taps().bookNow(time('12:00'), '');
  await settle();
  tablet.network = 'up';
  await pass(SECOND);
  expect(await booked).toBe(true);
  expect(await logged()).toEqual(['auto_cancel', 'instant_book']);
});

test('a server that takes over 8 seconds is unreachable, and Use now is refused', async () => {
  const { tablet, pass } = await bookedWorld();
  tablet.network = 'silent';
  await tablet.restart();
  await pass(6 * SECOND);
  expect(tablet.state().unreachableSince).toBeNull();
  await pass(SECOND);
  expect(tablet.state().unreachableSince).not.toBeNull();
  expect(await tablet.taps().bookNow(time('10:00'), '')).toBe(false);
});

test('a captive portal’s 401 counts as offline, and unpairs nothing', async () => {
  const { tablet, passTo } = await bookedWorld();
  tablet.network = 'portal';
  await passTo('09:50');
  expect(tablet.state()).toMatchObject({ phase: 'paired', unreachableSince: expect.any(Number) });
});

test('an offline door goes on past midnight, and turns grey when its days run out', async () => {
  const { tablet, site, passTo, pass } = await bookedWorld();
  await site.book('08:00', '09:00', {
    start: at('08:00', '2027-03-05'),
    end: at('09:00', '2027-03-05'),
  });
  await pass(SECOND);
  tablet.network = 'down';
  await passTo('08:01', '2027-03-05');
  expect(await tablet.checkIn()).toBe(true);
  expect(tablet.band().state).toBe('in_use');

  site.clock.advance(3 * DAY);
  await tablet.restart();
  expect(tablet.band().state).toBe('unavailable');
});

test('a tablet that wakes offline in 1970 does not call the room vacant', async () => {
  const { tablet, site, pass } = await bookedWorld();
  tablet.switchOff();
  Object.assign(tablet, { network: 'down', clockError: -site.clock.now() });
  await tablet.switchOn();
  expect(tablet.band().state).toBe('unavailable');
  tablet.network = 'up';
  await pass(15 * SECOND);
  expect([tablet.band().state, tablet.state().now]).toEqual(['vacant', site.clock.now()]);
});

test.each([
  ['the same room', ['check_in']],
  ['another room', []],
])('unpaired with a queue, and paired with %s', async (room, expected) => {
  const { tablet, site, passTo, logged } = await bookedWorld();
  await passTo('10:00');
  tablet.network = 'down';
  await tablet.checkIn();
  const [device] = (await site.admin.ok.get('/devices')).devices;
  await site.admin.ok.post(`/devices/${device.id}/unpair`);
  tablet.network = 'up';
  await passTo('10:01');
  expect(tablet.state().phase).toBe('pairing');

  const { id } = room === 'the same room' ? site.room : await site.addRoom({ name: 'Cedar' });
  await site.admin.ok.post(`/rooms/${id}/pair`, { code: tablet.state().pairing.code });
  await passTo('10:02');
  expect(tablet.state()).toMatchObject({ queue: [], notice: null, snapshot: { room: { id } } });
  expect(await logged()).toEqual(expected);
});
