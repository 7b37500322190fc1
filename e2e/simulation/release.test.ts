import { HOUR, MINUTE } from '@doorplate/core';
import { describe, expect, test } from 'vitest';
import { at } from '../../backend/tests/support/site';
import { bookedWorld } from './booked-world';

describe('a door that nobody could have checked in at gives the meeting a fresh grace period', () => {
  const setActive =
    (active) =>
    ({ site }) =>
      site.admin.ok.patch(`/rooms/${site.room.id}`, { active });
  const setState =
    (state) =>
    ({ tablet }) =>
      tablet.door.store.setState(state);

  test.each([
    ['switched off', ({ tablet }) => tablet.switchOff(), ({ tablet }) => tablet.switchOn()],
    ['hidden', setState({ visible: false }), setState({ visible: true })],
    ['on its error screen', setState({ drawn: false }), setState({ drawn: true })],
    ['out of service', setActive(false), setActive(true)],
  ])('%s', async (_, leave, comeBack) => {
    const world = await bookedWorld();
    await world.passTo('09:55');
    await leave(world);
    await world.passTo('10:20');
    await comeBack(world);
    await world.passTo('10:29:50');
    expect([world.tablet.band().state, await world.logged()]).toEqual(['awaiting_check_in', []]);
    await world.passTo('10:30:05');
    expect([world.tablet.band().state, await world.logged()]).toEqual(['vacant', ['auto_cancel']]);
  });

  test.each([
    ['was set back', -HOUR / 3],
    ['stood still', -35 * MINUTE],
  ])('even if its clock %s while it was off', async (_, clockError) => {
    const { tablet, passTo, logged } = await bookedWorld();
    tablet.switchOff();
    tablet.clockError = clockError;
    await passTo('10:20');
    await tablet.switchOn();
    await passTo('10:29:50');
    expect([tablet.band().state, await logged()]).toEqual(['awaiting_check_in', []]);
    await passTo('10:30:05');
    expect(await logged()).toEqual(['auto_cancel']);
  });

  test('or it woke offline, and showed the wrong time until the network came back', async () => {
    const { tablet, passTo, logged } = await bookedWorld();
    tablet.switchOff();
    Object.assign(tablet, { network: 'down', clockError: -HOUR / 2 });
    await passTo('09:58');
    await tablet.switchOn();
    await passTo('10:15');
    expect(tablet.band().openForCheckIn).toEqual([]);
    tablet.network = 'up';
    await passTo('10:24');
    expect([tablet.band().state, await logged()]).toEqual(['awaiting_check_in', []]);
  });
});

test('a reload does not move the deadline', async () => {
  const { tablet, passTo, logged } = await bookedWorld({ clockError: 5 * MINUTE });
  await passTo('10:08');
  await tablet.restart();
  await passTo('10:09:59');
  expect(await logged()).toEqual([]);
  await passTo('10:10');
  expect(await logged()).toEqual(['auto_cancel']);
});

test('a check-in that the server keeps failing on holds the release back', async () => {
  const { tablet, site, passTo, logged } = await bookedWorld();
  await passTo('10:09');
  tablet.failingPath = '/kiosk/events';
  await tablet.checkIn();
  await passTo('10:20');
  await site.runJob('everyMinute');
  expect([tablet.state().unreachableSince, await logged()]).toEqual([null, []]);
  tablet.failingPath = undefined;
  await passTo('10:21');
  expect(await logged()).toEqual(['check_in']);
});

test('a check-in queued in one tab is sent by another, which releases nothing meanwhile', async () => {
  const { tablet, openTab, passTo, logged } = await bookedWorld();
  const otherTab = await openTab({ disk: tablet.disk });
  await passTo('10:05');
  tablet.network = otherTab.network = 'down';
  await tablet.checkIn();
  tablet.switchOff();
  await passTo('10:20');
  otherTab.network = 'up';
  await passTo('10:21');
  expect([otherTab.band().state, await logged()]).toEqual(['in_use', ['check_in']]);
});

test('two tablets ring at the same moment, and the alarm is logged once', async () => {
  const { tablet, addTablet, passTo, logged } = await bookedWorld();
  const second = await addTablet({ clockError: -5 * MINUTE });
  await passTo('10:00');
  await tablet.checkIn();
  await passTo('10:57');
  expect([tablet.rings, second.rings]).toEqual(Array(2).fill([Date.parse(at('10:55'))]));
  expect(await logged()).toEqual(['check_in', 'alarm_fired']);
});

test('a tablet that wakes late counts down to the deadline of one that was awake', async () => {
  const { tablet, addTablet, passTo } = await bookedWorld();
  await passTo('10:05');
  const second = await addTablet();
  await passTo('10:06');
  const deadlines = [tablet, second].map((each) => each.band().current.checkInDeadline);
  expect(deadlines).toEqual(Array(2).fill(Date.parse(at('10:10'))));
});

test.each([1, 4])('a clock set %i min forward does not ring the alarm early', async (leap) => {
  const { tablet, passTo } = await bookedWorld();
  await passTo('10:00');
  await tablet.checkIn();
  await passTo('10:54:10');
  tablet.clockError = leap * MINUTE;
  await passTo('10:54:11');
  await passTo('10:54:59');
  expect(tablet.rings).toEqual([]);
  await passTo('10:55');
  expect(tablet.rings).toEqual([Date.parse(at('10:55'))]);
});
