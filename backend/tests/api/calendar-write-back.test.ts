import { DAY, MINUTE, SECOND } from '@doorplate/core';
import { describe, expect, test } from 'vitest';
import { bookedBirch } from '../support/for-this-test';
import { at } from '../support/site';

const onWrites = (site, answer) =>
  site.groupware.intercept((request, proceed) =>
    request.method === 'GET' ? proceed() : answer(proceed),
  );
const writesTo = ({ groupware }) => groupware.requests.filter(({ method }) => method !== 'GET');

async function noShow(site) {
  site.clock.set(at('10:10'));
  await site.tablet.poll();
  await site.settle();
}

async function checkInAnd(site, type, fields?) {
  site.clock.set(at('10:03'));
  await site.tablet.act('check_in', { bookingId: site.bookingId });
  await site.tablet.act(type, { bookingId: site.bookingId, ...fields });
  await site.settle();
}

const ACTIONS = [
  ['a release', noShow, [{ status: 'cancelled' }], [{ state: 'auto_cancelled' }]],
  [
    'an extension',
    (site) => checkInAnd(site, 'extend', { end: at('11:15') }),
    [{ end: at('11:15') }],
    [{ state: 'checked_in', end: at('11:15') }],
  ],
  [
    'an early end',
    (site) => checkInAnd(site, 'check_out'),
    [{ end: at('10:03') }],
    [{ state: 'completed', end: at('10:03') }],
  ],
  [
    'an instant booking',
    (site) => site.tablet.act('instant_book', { end: at('09:30') }).then(site.settle),
    [{ start: at('10:00') }, { start: at('09:00'), end: at('09:30') }],
    [{ source: 'instant', state: 'checked_in' }, { state: 'scheduled' }],
  ],
];

describe.each(ACTIONS)('%s', (_, act, inCalendar, onDoor) => {
  test('stays on the door while it is refused, shows in Settings, and is retried', async () => {
    const site = await bookedBirch({ lasting: true });
    onWrites(site, () => ({ status: 403 }));
    await act(site);
    expect(await site.sync()).toMatchObject({
      status: 'error',
      lastError: expect.stringMatching(/^Birch: .+“.+” failed\. .+/),
      pendingWrites: [{ roomName: 'Birch', attempts: 2 }],
    });
    expect((await site.tablet.poll()).bookings).toMatchObject(onDoor);

    await site.restart();
    site.groupware.intercept(null);
    site.clock.advance(10 * SECOND);
    await site.runJob('retryWrites');
    expect(site.groupware.all()).toMatchObject(inCalendar);
    expect(await site.admin.ok.get('/calendar')).toMatchObject({ status: 'ok', pendingWrites: [] });
  });

  test('is right after a lost reply', async () => {
    const site = await bookedBirch();
    onWrites(site, (proceed) => proceed().then(() => 'drop'));
    await act(site);
    await site.runJob('importCalendars');
    site.groupware.intercept(null);
    expect(await site.sync()).toMatchObject({ status: 'ok', pendingWrites: [] });
    expect(site.groupware.all()).toMatchObject(inCalendar);
    expect((await site.tablet.poll()).bookings).toMatchObject(onDoor);
  });

  test('is not undone by a groupware that accepts the write and ignores it', async () => {
    const site = await bookedBirch();
    onWrites(site, () => ({ body: {} }));
    await act(site);
    await site.sync();
    expect((await site.tablet.poll()).bookings).toMatchObject(onDoor);
  });
});

test.each([
  ['deleted', ({ groupware, record }) => groupware.remove(record.externalId), ['cancelled']],
  [
    'moved',
    ({ groupware, record }) => groupware.put({ ...record, start: at('10:30') }),
    ['cancelled', 'scheduled'],
  ],
])('a meeting that the organiser had just %s is no no-show', async (_, edit, states) => {
  const site = await bookedBirch();
  edit(site);
  await noShow(site);
  expect(writesTo(site)).toEqual([]);
  expect((await site.storedBookings()).map(({ state }) => state)).toEqual(states);
  expect(await site.storedEvents()).toMatchObject([
    { type: 'auto_cancel' },
    { type: 'release_undone' },
  ]);
});

test('a release is dropped once the meeting is over, or has been reinstated', async () => {
  const over = await bookedBirch();
  onWrites(over, () => ({ status: 503 }));
  await noShow(over);
  over.groupware.intercept(null);
  over.clock.set(at('11:00'));
  await over.sync();
  expect(over.groupware.all()).toMatchObject([{ status: 'confirmed' }]);

  const reinstated = await bookedBirch();
  onWrites(reinstated, (proceed) => proceed().then(() => 'drop'));
  await noShow(reinstated);
  await reinstated.runJob('importCalendars');
  reinstated.groupware.intercept(null);
  reinstated.groupware.put(reinstated.record);
  expect((await reinstated.sync()).pendingWrites).toEqual([]);
  expect(reinstated.groupware.all()).toMatchObject([{ status: 'confirmed' }]);
});

test("a booking's writes leave in order, and an end that was overtaken is never sent", async () => {
  const site = await bookedBirch();
  onWrites(site, () => ({ status: 503 }));
  const { body } = await site.tablet.act('instant_book', { end: at('09:15'), title: 'Call' });
  const bookingId = body.bookings[0].id;
  await site.tablet.act('extend', { bookingId, end: at('09:45') });
  site.clock.set(at('09:20'));
  await site.tablet.act('check_out', { bookingId });
  await site.settle();
  site.groupware.intercept(null);
  site.groupware.requests.length = 0;
  await site.sync();
  expect(writesTo(site).map(({ method, body }) => [method, body.end])).toEqual([
    ['PUT', at('09:15')],
    ['PATCH', at('09:20')],
  ]);
  expect(await site.storedBookings()).toHaveLength(2);
});

test('Retry-After is honoured, also by Sync now', async () => {
  const site = await bookedBirch();
  onWrites(site, () => ({ status: 429, headers: { 'retry-after': '120' } }));
  await noShow(site);
  site.groupware.intercept(null);
  site.clock.advance(MINUTE);
  await site.runJob('retryWrites');
  await site.sync();
  expect(writesTo(site)).toHaveLength(1);
  site.clock.advance(MINUTE);
  await site.runJob('retryWrites');
  expect(site.groupware.all()).toMatchObject([{ status: 'cancelled' }]);
});

test('a write that is always refused is given up a week after its meeting', async () => {
  const site = await bookedBirch();
  onWrites(site, () => ({ status: 403 }));
  await checkInAnd(site, 'check_out');
  site.clock.advance(6 * DAY);
  expect((await site.sync()).pendingWrites).toHaveLength(1);
  site.clock.advance(DAY);
  expect(await site.sync()).toMatchObject({ status: 'ok', pendingWrites: [] });
});
