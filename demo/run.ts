// A throw-away organisation on loopback, with its own groupware. Stopping it deletes it.
import { addDays, HOUR, instantAt, localDate, MINUTE } from '@doorplate/core';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../backend/src/lib/settings';
import { startServer } from '../backend/src/serve';
import { apiClient, KIOSK_PIN, overHttp } from '../backend/tests/support/api-client';
import { startRecordsGroupware } from '../backend/tests/support/groupware/records';
import { madeUpMeeting, oneOf, seededRandom } from './habits';
import { addHistory } from './history';

const CAPACITIES = { Alder: 4, Birch: 8, Cedar: 12, Elm: 20, Hazel: 6, Rowan: 4 };
const HISTORY_DAYS = 90;

/** Today's meetings begin within minutes, so the doors have work to do at any hour. */
function fillCalendar(groupware, resourceId: string, index: number, timezone: string) {
  const random = seededRandom(index + 1);
  const book = (start: number) => {
    const end = start + oneOf(random, [30, 45, 60]) * MINUTE;
    groupware.put({ resourceId, start, end, ...madeUpMeeting(random) });
  };
  const first = (Math.ceil(Date.now() / (5 * MINUTE)) + 3 * index) * 5 * MINUTE;
  const today = localDate(Date.now(), timezone);
  const midnight = instantAt(today, '24:00', timezone);
  for (const hours of [0, 1.5, 3, 5]) {
    if (hours === 0 || first + hours * HOUR < midnight) book(first + hours * HOUR);
  }
  for (const ahead of [1, 2, 3]) {
    for (const time of ['10:00', '14:00']) book(instantAt(addDays(today, ahead), time, timezone));
  }
}

const dataDir = mkdtempSync(path.join(tmpdir(), 'doorplate-demo-'));
process.once('exit', () => rmSync(dataDir, { recursive: true, force: true }));
// Only the port is taken from the environment, so a real database is never touched.
const server = await startServer(
  readSettings({ HOST: '127.0.0.1', PORT: process.env.PORT || '0', DATA_DIR: dataDir }),
);
const groupware = await startRecordsGroupware();
// npm passes Ctrl+C on, so it can arrive twice.
let stopping: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
}

const [address] = server.addresses;
const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const signIn = { email: 'admin@example.com', password: randomBytes(6).toString('hex') };
const { token } = await apiClient(overHttp(address)).ok.post('/auth/setup', {
  ...signIn,
  setupToken: server.context.setupToken,
  displayName: 'Demo administrator',
  organisationName: 'Demo organisation',
  timezone,
  kioskPin: KIOSK_PIN,
});
const admin = apiClient(overHttp(address), token).ok;
for (const [index, [name, capacity]] of Object.entries(CAPACITIES).entries()) {
  const calendarResourceId = name.toLowerCase();
  fillCalendar(groupware, calendarResourceId, index, timezone);
  await admin.post('/rooms', { name, capacity, calendarResourceId });
}
await addHistory(server.context, { days: HISTORY_DAYS });
await admin.put('/calendar', { provider: 'records', url: groupware.url });
await admin.post('/calendar/sync');

console.log(`
The demo is running, with made-up meetings and ${HISTORY_DAYS} days of made-up history.

  Admin area  ${address}/admin
  E-mail      ${signIn.email}
  Password    ${signIn.password}

  Door        ${address}/door
  Door PIN    ${KIOSK_PIN}

Open the door in a second window, and enter its code under Rooms, Alder, Pair tablet.
Ctrl+C stops the demo and deletes its folder, ${dataDir}.`);
