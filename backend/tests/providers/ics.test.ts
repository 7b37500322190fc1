import { expect, onTestFinished, test } from 'vitest';
import { startIcsGroupware } from '../support/groupware/ics';
import { startLoopback } from '../support/groupware/loopback';
import { failureOf, slot, withRoom } from './support';

const at = withRoom(startIcsGroupware);
const lastHeaders = () => at.groupware.requests.at(-1).headers;

test('has no way to write', () => {
  expect(at.room.provider.writer).toBeUndefined();
});

test('asks only for a changed feed, unless the window is new', async () => {
  const { room } = at;
  await room.book();
  const first = await room.read();
  expect(await room.read()).toEqual(first);
  expect(lastHeaders()).toHaveProperty('if-none-match');
  expect(await room.entries(slot(9, '10:00', '11:00'))).toEqual([]);
});

test.each([
  ['Thu, 04 Mar 2027 09:00:00 GMT', 'Thu, 04 Mar 2027 09:00:00 GMT'],
  ['Thu, 04 Mar 2027 10:00:00 GMT', undefined],
])('trusts Last-Modified %s only if that second was over', async (modified, condition) => {
  const headers = { 'last-modified': modified, date: 'Thu, 04 Mar 2027 10:00:00 GMT' };
  at.groupware.intercept(async (_request, proceed) => ({ ...(await proceed()), headers }));
  await at.room.read();
  await at.room.read();
  expect(lastHeaders()['if-modified-since']).toBe(condition);
});

test('reads a webcal:// address, and follows a feed that has moved to another origin', async () => {
  const { room } = at;
  await room.book();
  const old = await startLoopback(() => ({ status: 302, headers: { location: room.id } }));
  onTestFinished(old.close);
  for (const resourceId of [room.id.replace('http', 'webcal'), old.url]) {
    room.calendar.resourceId = resourceId;
    expect(await room.entries()).toHaveLength(1);
  }
});

test.each(['birch', 'data:text/calendar,BEGIN:VCALENDAR', 'http://me:secret@127.0.0.1/a.ics'])(
  'refuses the address %s',
  async (resourceId) => {
    at.room.calendar.resourceId = resourceId;
    expect((await failureOf(at.room.read())).message).toMatch(/^Enter the feed's address/);
  },
);
