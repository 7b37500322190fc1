import { MINUTE } from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { PostgresCluster } from '../../src/db/cluster';
import { MIGRATIONS } from '../../src/db/migrate';
import { apiClient, iso } from '../support/api-client';
import {
  eventually,
  freshSettings,
  serverProcess,
  siteProcess,
  statesOn,
} from '../support/processes';
import { runDoorplate } from '../support/server-process';
import { at } from '../support/site';
import { expectOneLine } from './support';

async function query({ DATABASE_URL }, text) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

test('processes that start together migrate once, and share one new key', async () => {
  const settings = await freshSettings('PostgreSQL');
  const servers = await Promise.all([1, 2, 3, 4].map(() => serverProcess(settings)));
  expect(servers.map((server) => server.errors())).toEqual(['', '', '', '']);
  const applied = await query(settings, 'select name from kysely_migration order by name');
  expect(applied.map(({ name }) => name)).toEqual(MIGRATIONS);
});

test('a start is refused for another secret key, a missing database and a newer one', async () => {
  const settings = await freshSettings('PostgreSQL');
  await serverProcess(settings);
  const otherKey = { ...settings, SECRET_KEY: 'not the key of the first' };
  expectOneLine(await runDoorplate(otherKey), /different secret key/);
  const missing = { ...settings, DATABASE_URL: `${settings.DATABASE_URL}_typo` };
  expectOneLine(await runDoorplate(missing), /_typo" does not exist/);
  await query(settings, "insert into kysely_migration values ('9999-later', '9999-01-01')");
  expectOneLine(await runDoorplate(settings), /written by a newer Doorplate/);
});

test('a change through one process wakes a tablet on another', async () => {
  const site = await siteProcess(await freshSettings('PostgreSQL'));
  const door = await site.addDoor('birch');
  const second = await serverProcess(site.variables());
  const through = (token) => apiClient(second.transport, token).ok;

  const waitsFrom = site.now();
  const poll = through(door.secret).get('/kiosk/bookings', {
    since: door.version,
    wait: 20,
    appVersion: 'waiting',
  });
  await eventually(async () =>
    expect((await through(site.admin.token).get('/devices')).devices[0].appVersion).toBe('waiting'),
  );
  await site.admin.ok.patch(`/rooms/${door.room.id}`, { name: 'Renamed' });
  const { room, serverTime } = await poll;
  expect(room.name).toBe('Renamed');
  expect(Date.parse(serverTime) - waitsFrom, 'it ended before its 20 s').toBeLessThan(19_000);
});

test('hundreds of changes at once all reach the other process', async () => {
  const { DATABASE_URL } = await freshSettings('PostgreSQL');
  const heard = new Set();
  const listener = new PostgresCluster(DATABASE_URL, 1, (roomId) => heard.add(roomId));
  const sender = new PostgresCluster(DATABASE_URL, 1, () => {});
  onTestFinished(() => Promise.all([listener.close(), sender.close()]).then(() => {}));
  await listener.join();
  const roomIds = Array.from({ length: 500 }, () => randomUUID());
  await Promise.all(roomIds.map((roomId) => sender.announce(roomId)));
  await eventually(async () => expect(roomIds.filter((roomId) => !heard.has(roomId))).toEqual([]));
});

test('of bookings that race through two processes, one wins and is written once', async () => {
  const site = await siteProcess(await freshSettings('PostgreSQL'));
  const door = await site.addDoor('birch');
  const clients = [door, apiClient((await serverProcess(site.variables())).transport, door.secret)];
  const event = { type: 'instant_book', at: iso(site.now()), end: at('10:30') };
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      clients[n % 2].post('/kiosk/events', { ...event, id: randomUUID() }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(39).fill(409)]);
  await eventually(async () =>
    expect((await site.admin.ok.get('/calendar')).pendingWrites).toEqual([]),
  );
  expect(site.groupware.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});

test('jobs run in one process, and move when it dies', { timeout: 2 * MINUTE }, async () => {
  const site = await siteProcess(await freshSettings('PostgreSQL'));
  // With no tablet, only the import that runs at a start and every two minutes reads this room.
  await site.admin.ok.post('/rooms', { name: 'Cedar', capacity: 4, calendarResourceId: 'cedar' });
  const door = await site.addDoor('birch');
  const readsOfCedar = () =>
    site.groupware.requests.filter(({ query }) => query.get('resourceId') === 'cedar').length;
  await site.server.kill();
  site.groupware.requests.length = 0;
  await site.restart('SIGTERM', '10:00:35');
  await eventually(() => expect(readsOfCedar()).toBe(1));

  const second = await serverProcess(site.variables());
  const tablet = apiClient(second.transport, door.secret);
  const onSecond = { poll: () => tablet.ok.get('/kiosk/bookings') };
  const addMeeting = (start) => site.groupware.put({ resourceId: 'birch', start: at(start) });
  addMeeting('14:00');
  await eventually(async () => expect(await statesOn(onSecond)).toHaveLength(1));
  expect(readsOfCedar(), "the second's own import").toBe(1);

  await site.server.kill('SIGKILL');
  addMeeting('16:00');
  await eventually(async () => expect(await statesOn(onSecond)).toHaveLength(2));
  expect(second.errors()).toBe('');
});
