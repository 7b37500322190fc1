import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { providerFor } from '../../src/services/calendar/providers';
import { EDITABLE_OBJECTS, slotsAfter } from '../icalendar/edit-cases';
import { vcalendar } from '../support/groupware/ical-meetings';
import { otherRadicaleAccount, startRadicale } from '../support/groupware/radicale';
import { startXandikos } from '../support/groupware/xandikos';
import { failureOf, newHold, NO_SHOW, openRoom, slot, WINDOW, withRoom } from './support';

const YEAR_2026 = { start: Date.parse('2026-01-01'), end: Date.parse('2027-01-01') };

describe.each([
  ['Radicale', startRadicale, '/rooms/'],
  ['Xandikos', startXandikos, '/user/'],
])('%s', (_name, start, principal) => {
  const at = withRoom(start);
  const downloads = () => at.groupware.requests.filter(({ method }) => method === 'REPORT');

  test('finds the room from the root, the principal, the home or the calendar', async () => {
    const { groupware, room } = at;
    for (const url of [
      groupware.url,
      groupware.url + principal,
      groupware.link.url,
      room.id.slice(0, -1),
    ]) {
      const provider = providerFor({ ...groupware.link, url });
      await provider.testLink();
      expect(await provider.listRooms()).toContainEqual({
        resourceId: room.id,
        name: room.name,
        capacity: null,
      });
    }
  });

  test("takes a room's address without its slash, as a path or as a name", async () => {
    const { room } = at;
    await room.book();
    const { pathname } = new URL(room.id);
    for (const resourceId of [room.id.slice(0, -1), pathname, pathname.split('/').at(-2)]) {
      room.calendar.resourceId = resourceId;
      expect(await room.entries()).toHaveLength(1);
    }
  });

  test('does not take the home for an empty calendar', async () => {
    at.room.calendar.resourceId = at.groupware.link.url;
    expect((await failureOf(at.room.read())).message).toMatch(/not a calendar/);
  });

  test('checks for changes in one call, and downloads only what changed', async () => {
    const { room, groupware } = at;
    const mark = () => room.provider.changeMark(room.calendar, WINDOW);
    await room.book();
    const id = await room.book();
    await room.read();
    const before = await mark();
    groupware.requests.length = 0;
    expect(await mark()).toBe(before);
    expect(groupware.requests).toHaveLength(1);
    await room.read();
    expect(downloads()).toEqual([]);

    await groupware.moveMeeting(room.id, id, slot(5, '10:00', '11:00'));
    expect(await mark()).not.toBe(before);
    await room.read();
    expect(downloads().map(({ body }) => body.match(/[\w-]+\.ics/g))).toEqual([[id]]);
  });

  test('stops listing a calendar whose mark has settled, until it changes', async () => {
    const { room, groupware } = at;
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => void vi.useRealTimers());
    await room.book();
    await room.read();
    vi.advanceTimersByTime(3000);
    await room.read();
    groupware.requests.length = 0;
    expect(await room.entries()).toHaveLength(1);
    expect(groupware.requests).toHaveLength(1);
    await room.book();
    expect(await room.entries()).toHaveLength(2);
  });

  test('finds a past meeting again when an earlier window is asked for', async () => {
    await at.room.book();
    expect(await at.room.entries(slot(20, '10:00', '11:00'))).toEqual([]);
    expect(await at.room.entries()).toHaveLength(1);
  });

  test('deletes the object of a hold that it made', async () => {
    const { room, groupware } = at;
    await room.create(newHold());
    await room.release((await room.entries())[0], { ...NO_SHOW, isOurs: true });
    expect(await groupware.list(room.id)).toEqual([]);
  });

  test.each(EDITABLE_OBJECTS)('shortens and then releases each date of %s', async (_, events) => {
    const { room, groupware } = at;
    await groupware.put(room.id, 'a b@c+ü.ics', vcalendar(...events));
    const entriesNow = () => room.entries(YEAR_2026);
    let entries = await entriesNow();
    expect(entries).not.toEqual([]);
    while (entries.length > 0) {
      const end = entries[0].start + 20 * 60_000;
      await room.changeEnd(entries[0], end);
      const shortened = await entriesNow();
      expect(slotsAfter(shortened)).toEqual(slotsAfter(entries, entries[0], end));
      await room.release(shortened[0]);
      entries = await entriesNow();
      expect(slotsAfter(entries)).toEqual(slotsAfter(shortened, shortened[0]));
    }
  });
});

describe('sign-ins on Radicale', () => {
  const at = withRoom(startRadicale);

  test.each([
    [{ password: 'wrong' }, /did not accept the user name and password/],
    [{ username: '', password: '' }, /needs a user name and password/],
    [otherRadicaleAccount, /lacks permission/],
  ])('the link test explains %j', async (changes, words) => {
    const { provider } = await openRoom(at.groupware, changes);
    expect((await failureOf(provider.testLink())).message).toMatch(words);
  });

  test("a room's own sign-in takes the place of the link's", async () => {
    const room = await openRoom(at.groupware, otherRadicaleAccount);
    await room.book();
    expect(await failureOf(room.read())).toMatchObject({ fault: 'permission' });
    const { username, password } = at.groupware.link;
    room.calendar.signIn = { username, password };
    await room.release((await room.entries())[0]);
    expect(await room.held()).toEqual([]);
  });
});
