import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { providerFor } from '../../src/services/calendar/providers';
import type { GroupwareDriver } from '../support/groupware/driver';

export const march = (day: number, time = '00:00') =>
  Date.parse(`2027-03-${String(day).padStart(2, '0')}T${time}Z`);
export const slot = (day: number, from: string, to: string) => ({
  start: march(day, from),
  end: march(day, to),
});
export const slotsOf = (entries) => entries.map(({ start, end }) => ({ start, end }));

export const WINDOW = { start: march(1), end: march(31) };
export const REVIEW = slot(4, '10:00', '11:00');
export const NO_SHOW = { reason: 'Released: nobody checked in; "sorry", all', isOurs: false };

export const newHold = (fields = {}) => ({
  ...REVIEW,
  key: randomUUID(),
  title: 'Instant meeting',
  isPrivate: false,
  ...fields,
});

/** A new room in the groupware, and an adapter aimed at it. */
export async function openRoom(groupware: GroupwareDriver, linkChanges = {}) {
  const name = `Birch ${randomUUID().slice(0, 8)}`;
  const id = await groupware.addRoom(name);
  const provider = providerFor({ ...groupware.link, ...linkChanges }, groupware.options);
  const calendar = { resourceId: id, signIn: null, zone: 'Europe/Berlin' };
  const read = (window = WINDOW) => provider.read(calendar, window);
  return {
    id,
    name,
    provider,
    calendar,
    read,
    entries: async (window = WINDOW) =>
      (await read(window)).entries.toSorted((a, b) => a.start - b.start),
    book: (plan = {}) => groupware.addMeeting(id, { ...REVIEW, ...plan }),
    held: async () => slotsOf(await groupware.holds(id)),
    release: (entry, why = NO_SHOW) => provider.writer.release(calendar, entry, why),
    changeEnd: (entry, end: number) => provider.writer.changeEnd(calendar, entry, end),
    create: (hold) => provider.writer.create(calendar, hold),
  };
}

/** The fault and the message of a call that must fail. */
export const failureOf = (call: Promise<unknown>) =>
  call.then(
    () => Promise.reject(new Error('The call did not fail')),
    ({ fault, message, retryAfterMs }) => ({ fault, message, retryAfterMs }),
  );

/** Starts the groupware once, and gives each test a room of its own in it. */
export function withRoom(start) {
  const at = { groupware: null, room: null };
  beforeAll(async () => void (at.groupware = await start()));
  afterAll(() => at.groupware.close());
  beforeEach(async () => {
    at.groupware.intercept(null);
    at.groupware.requests.length = 0;
    at.room = await openRoom(at.groupware);
  });
  return at;
}
