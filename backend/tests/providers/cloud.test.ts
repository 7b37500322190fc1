import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { googleFailure, startGoogleGroupware } from '../support/groupware/google';
import { startLoopback } from '../support/groupware/loopback';
import { startMicrosoftGroupware } from '../support/groupware/microsoft';
import { failureOf, march, NO_SHOW, openRoom, REVIEW, slot } from './support';

async function open(start, behaviour = {}, linkChanges = {}) {
  const groupware = await start(behaviour);
  onTestFinished(groupware.close);
  return { groupware, room: await openRoom(groupware, linkChanges) };
}

const messageOf = async (call) => (await failureOf(call)).message;

afterEach(() => vi.useRealTimers());

describe.each([
  ['Microsoft', startMicrosoftGroupware, [{ emailAddress: { address: 'bo@example.com' } }]],
  ['Google', startGoogleGroupware, [{ email: 'bo@example.com' }]],
])('%s', (_name, start, guests) => {
  test('signs in once for many calls, and again when the token expires or is revoked', async () => {
    const { groupware, room } = await open(start);
    const signIns = () => groupware.requests.filter(({ path }) => path.endsWith('/token')).length;
    await Promise.all(Array.from({ length: 20 }, () => room.read()));
    expect(signIns()).toBe(1);
    groupware.revokeTokens();
    await Promise.all([room.read(), room.read()]);
    expect(signIns()).toBe(2);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3_590_000 });
    await room.read();
    expect(signIns()).toBe(3);
  });

  test('tells the organiser why the room was released', async () => {
    const { groupware, room } = await open(start);
    await room.book();
    const [entry] = await room.entries();
    await room.release(entry);
    expect(groupware.notices).toEqual([NO_SHOW.reason]);
  });

  test('releasing what has just been deleted is no error', async () => {
    const { groupware, room } = await open(start);
    const id = await room.book();
    const [entry] = await room.entries();
    await groupware.deleteMeeting(room.id, id);
    await expect(room.release(entry)).resolves.toBeUndefined();
  });

  test("places an all-day booking in the organisation's zone, and can end it early", async () => {
    const { groupware, room } = await open(start);
    groupware.addEvent(room.id, { start: march(4), end: march(5) }, { allDay: true });
    const [entry] = await room.entries(slot(3, '23:00', '23:30'));
    expect(entry).toMatchObject({ start: march(3, '23:00'), end: march(4, '23:00'), allDay: true });
    await room.changeEnd(entry, march(4, '12:00'));
    expect(await room.held()).toEqual([{ start: entry.start, end: march(4, '12:00') }]);
  });

  test("never moves or deletes the attendees' meeting when the room organises it", async () => {
    const { groupware, room } = await open(start);
    groupware.addEvent(room.id, { ...REVIEW, invited: false }, { extra: { attendees: guests } });
    const [entry] = await room.entries();
    expect(await messageOf(room.changeEnd(entry, march(4, '11:15')))).toMatch(/attendees' own/);
    await room.release(entry, { ...NO_SHOW, isOurs: true });
    expect(groupware.eventsOf(room.id)).toMatchObject([{ ...REVIEW, state: 'free' }]);
  });

  test('fails a change of end that the groupware keeps for the organiser', async () => {
    const { room } = await open(start, { attendeeMayChangeEnd: false });
    await room.book();
    expect(await messageOf(room.changeEnd((await room.entries())[0], march(4, '11:15')))).toMatch(
      /refused|only the organiser/,
    );
    expect(await room.held()).toEqual([REVIEW]);
  });

  test('reports a malformed event and a whole series, and imports the rest', async () => {
    const { groupware, room } = await open(start);
    await room.book();
    const broken = [{ start: null }, { type: 'seriesMaster', recurrence: ['RRULE:FREQ=DAILY'] }];
    const ids = broken.map((extra) => groupware.addEvent(room.id, REVIEW, { extra }).id);
    const { entries, unreadable } = await room.read();
    expect(entries).toHaveLength(1);
    expect(unreadable.map(({ id }) => id)).toEqual(ids);
  });

  test.each([true, false])(
    'lists more rooms than a page holds (%#)',
    async (roomListHasNextLink) => {
      const { groupware, room } = await open(start, { roomListHasNextLink });
      for (let number = 1; number < 200; number++) await groupware.addRoom(`Room ${number}`);
      const rooms = await room.provider.listRooms();
      expect(new Set(rooms.map(({ resourceId }) => resourceId)).size).toBe(200);
      expect(rooms.at(-1)).toEqual({
        resourceId: 'room-199@example.com',
        name: 'Room 199',
        capacity: 8,
      });
    },
  );
});

describe('Microsoft alone', () => {
  test.each([
    [{ clientSecret: 'wrong' }, /client secret is wrong/],
    [{ clientId: 'wrong' }, /no application with that id/],
    [{ tenantId: 'a/b?c' }, /no tenant with that id/],
  ])('the link test explains %j', async (changes, words) => {
    const { room } = await open(startMicrosoftGroupware, {}, changes);
    expect(await messageOf(room.provider.testLink())).toMatch(words);
  });

  test('names the permission that is missing', async () => {
    const { room } = await open(startMicrosoftGroupware, {
      mayUseCalendars: false,
      mayListRooms: false,
    });
    expect(await messageOf(room.read())).toContain('Calendars.ReadWrite');
    expect(await messageOf(room.provider.listRooms())).toContain('Place.Read.All');
  });

  test('keeps personal and private titles to itself', async () => {
    const { groupware, room } = await open(startMicrosoftGroupware);
    for (const sensitivity of ['personal', 'private'])
      groupware.addEvent(room.id, REVIEW, { extra: { sensitivity } });
    expect(await room.entries()).toMatchObject(Array(2).fill({ private: true, subject: '' }));
  });

  test('declines without a word where the organiser asked for no answers', async () => {
    const { groupware, room } = await open(startMicrosoftGroupware);
    groupware.addEvent(room.id, REVIEW, { extra: { responseRequested: false } });
    await room.release((await room.entries())[0]);
    expect([await room.held(), groupware.notices]).toEqual([[], []]);
  });

  test('sends its token to no other origin for a next page', async () => {
    const { groupware, room } = await open(startMicrosoftGroupware);
    const elsewhere = await startLoopback(() => ({ body: { value: [] } }));
    onTestFinished(elsewhere.close);
    await room.provider.testLink();
    groupware.intercept(() => ({ body: { value: [], '@odata.nextLink': elsewhere.url } }));
    expect(await failureOf(room.read())).toMatchObject({ fault: 'refused' });
    expect(elsewhere.requests).toEqual([]);
  });

  test('gives up on pages that never end', async () => {
    const { groupware, room } = await open(startMicrosoftGroupware);
    await room.provider.testLink();
    groupware.intercept(() => ({ body: { value: [], '@odata.nextLink': groupware.url } }));
    expect(await failureOf(room.read())).toMatchObject({ fault: 'too_large' });
  });
});

describe('Google alone', () => {
  test.each([
    [{}, { serviceAccountKey: '{"private_key": "secret' }, /^This is not a service account's key/],
    [{ delegatedScopes: [] }, {}, /domain-wide delegation for the scope calendar.events/],
    [{ isApiEnabled: false }, {}, /Enable the Google Calendar API/],
  ])('the link test explains %j %j', async (behaviour, changes, words) => {
    const { room } = await open(startGoogleGroupware, behaviour, changes);
    expect(await messageOf(room.provider.testLink())).toMatch(words);
  });

  test('works with no user to act as, and says so where Google wants one', async () => {
    const { groupware, room } = await open(
      startGoogleGroupware,
      { decliningNeedsDelegation: true },
      { impersonate: undefined },
    );
    await room.book();
    const [entry] = await room.entries();
    expect(await messageOf(room.provider.listRooms())).toMatch(/user to act as/);
    expect(await messageOf(room.release(entry))).toMatch(/user to act as/);
    groupware.behaviour.decliningNeedsDelegation = false;
    await room.release(entry);
    expect(await room.held()).toEqual([]);
  });

  test('takes a 403 for its quota as a request to pause', async () => {
    const { groupware, room } = await open(startGoogleGroupware);
    await room.read();
    groupware.intercept(() => googleFailure(403, 'userRateLimitExceeded', 'usageLimits'));
    expect(await failureOf(room.read())).toMatchObject({
      fault: 'throttled',
      retryAfterMs: 20_000,
    });
  });

  test.each([{ locked: true }, { guestsCanModify: true }])(
    'leaves the end alone with %j',
    async (extra) => {
      const { groupware, room } = await open(startGoogleGroupware);
      groupware.addEvent(room.id, REVIEW, { extra });
      expect(
        await failureOf(room.changeEnd((await room.entries())[0], march(4, '11:15'))),
      ).toMatchObject({ fault: 'refused' });
    },
  );
});
