import { afterEach, beforeEach, expect, test } from 'vitest';
import { providerFor } from '../../src/services/calendar/providers';
import { startRecordsGroupware } from '../support/groupware/records';

const birch = { resourceId: 'birch', signIn: null, zone: 'Europe/Berlin' };
const window = { start: Date.parse('2027-03-01'), end: Date.parse('2027-03-09') };
const record = {
  externalId: 'ev-81',
  resourceId: 'birch',
  subject: 'Sprint review',
  private: false,
  organiser: 'A. Lind',
  start: '2027-03-04T10:00:00Z',
  end: '2027-03-04T11:00:00Z',
  status: 'confirmed',
};

let groupware, provider;
beforeEach(async () => {
  groupware = await startRecordsGroupware({ token: 'secret' });
  provider = providerFor({ provider: 'records', url: `${groupware.url}/`, token: 'secret' });
});
afterEach(() => groupware.close());

function read(body) {
  groupware.intercept(() => ({ body }));
  return provider.read(birch, window);
}

test('reports one malformed record, ignores other rooms and imports the rest', async () => {
  const { entries, unreadable } = await read([
    record,
    { ...record, externalId: 'ev-82', start: '2027-03-04T10:00:00' },
    { ...record, externalId: 'ev-83', resourceId: 'oak' },
    { ...record, externalId: 'ev-84', end: '2027-03-04T09:00:00Z' },
    { externalId: 'ev-85', status: 'Cancelled' },
    null,
  ]);
  expect(entries).toMatchObject([{ externalId: 'ev-81', holdKey: 'ev-81' }]);
  expect(unreadable.map(({ id }) => id)).toEqual(['ev-82', 'ev-84', null]);
  expect(unreadable[0].reason).toMatch(/"ev-82".*"start" has no Z or offset/);
});

test.each([
  '2027-03-04T11:00:00+01:00',
  '2027-03-04T10:00Z',
  '2027-03-04 11:00:00+01',
  '2027-03-04T15:30:00.000+0530',
])('reads the time %s', async (start) => {
  const { entries } = await read([{ ...record, start }]);
  expect(entries[0].start).toBe(Date.parse(record.start));
});

test('hides the title however the private flag is spelled', async () => {
  const flags = [true, 'true', 1, false, 'false', 0, null];
  const { entries } = await read(
    flags.map((flag, externalId) => ({ ...record, externalId, private: flag })),
  );
  expect(entries.map((entry) => entry.private)).toEqual(flags.map((_, index) => index < 3));
});

test('writes back under an id that is unfit to store or to put in a path', async () => {
  const externalId = `a/b?c\0${'x'.repeat(3000)}`;
  groupware.put({ ...record, externalId });
  const [entry] = (await provider.read(birch, window)).entries;
  expect(entry.externalId).toMatch(/^[\w-]{1,100}$/);
  await provider.writer.release(birch, entry, { reason: '', isOurs: false });
  expect(groupware.get(externalId).status).toBe('cancelled');
});

test('blocks every date that shares an id, and writes to none of them', async () => {
  const next = { ...record, start: '2027-03-05T10:00:00Z', end: '2027-03-05T11:00:00Z' };
  const { entries } = await read([record, next]);
  expect(new Set(entries.map((entry) => entry.externalId)).size).toBe(2);
  await expect(provider.writer.changeEnd(birch, entries[0], 0)).rejects.toThrow(/of its own/);
});

test('the change mark differs only after a change', async () => {
  groupware.put(record);
  const before = await provider.changeMark(birch, window);
  expect(await provider.changeMark(birch, window)).toBe(before);
  groupware.put({ ...record, subject: 'Retrospective' });
  expect(await provider.changeMark(birch, window)).not.toBe(before);
});

test('the link test passes a refusal of the missing room, and fails a wrong token', async () => {
  await provider.testLink();
  const stranger = providerFor({ provider: 'records', url: groupware.url, token: 'wrong' });
  await expect(stranger.testLink()).rejects.toMatchObject({ fault: 'credentials' });
  groupware.intercept(() => ({ body: '<html>Sign in</html>' }));
  await expect(provider.testLink()).rejects.toMatchObject({ fault: 'bad_reply' });
});
