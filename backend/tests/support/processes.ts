import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { inject, onTestFinished, vi } from 'vitest';
import { setUpOrganisation } from './api-client';
import { temporaryFolder } from './for-this-test';
import { startRecordsGroupware } from './groupware/records';
import { createDatabase } from './postgres';
import { startServerProcess, type Variables } from './server-process';
import { at } from './site';

// Real server processes that last for one vitest test. PostgreSQL needs the `services` project.

export const ENGINES = ['SQLite', 'PostgreSQL'];

/** The settings of an installation that has never been started. */
export async function freshSettings(engine = 'SQLite', postgresUrl = inject('postgresUrl')) {
  return {
    DATA_DIR: path.join(temporaryFolder(), 'data'),
    DATABASE_URL: engine === 'PostgreSQL' ? await createDatabase(postgresUrl) : undefined,
  };
}

export async function serverProcess(variables: Variables, options?) {
  const server = await startServerProcess(variables, options);
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  return server;
}

export const eventually = (check, timeout = 45_000) =>
  vi.waitFor(check, { timeout, interval: 100 });

const SHIFTED_CLOCK = pathToFileURL(path.join(import.meta.dirname, 'shifted-clock.js'));

/** A server process with linked groupware. Its clock runs from `time`, on the usual day. */
export async function siteProcess(settings: Variables, time = '10:00') {
  let shift = Date.parse(at(time)) - Date.now();
  const now = () => Date.now() + shift;
  /** The variables for another process of this site. */
  const variables = () => ({
    ...settings,
    NODE_OPTIONS: `--import ${SHIFTED_CLOCK}`,
    CLOCK_SHIFT_MS: String(shift),
  });
  const groupware = await startRecordsGroupware();
  onTestFinished(groupware.close);
  const server = await serverProcess(variables());
  const { admin, addRoom, pairTablet } = await setUpOrganisation(server.transport, { now });
  await admin.ok.put('/calendar', groupware.link);

  return {
    server,
    groupware,
    admin,
    now,
    variables,
    /** A room and its tablet, which has seen these meetings. Each is `[start, end]`. */
    async addDoor(name: string, ...meetings: string[][]) {
      for (const [start, end] of meetings) {
        groupware.put({ resourceId: name, start: at(start), end: at(end) });
      }
      const room = await addRoom({ name, calendarResourceId: name });
      const tablet = await pairTablet(room.id);
      await tablet.ok.post('/kiosk/sync');
      const { bookings, version } = await tablet.poll();
      return { ...tablet, name, room, version, bookingIds: bookings.map(({ id }) => id) };
    },
    /** Starts the server again, at a later time if one is given. */
    restart(signal?: NodeJS.Signals, later?: string) {
      if (later) shift = Date.parse(at(later)) - Date.now();
      return server.restart(signal, variables());
    },
  };
}

export const statesOn = async (door, query?) =>
  (await door.poll(query)).bookings.map(({ state }) => state);

/** The whole entry and exit log, oldest first. */
export async function wholeLog(admin) {
  const events = [];
  for (let page = {}; page;) {
    const query = { from: '2027-03-04', to: '2027-03-04', ...page };
    const { events: more, nextCursor } = await admin.ok.get('/room-events', query);
    events.push(...more);
    page = nextCursor && { cursor: nextCursor };
  }
  return events.reverse();
}
