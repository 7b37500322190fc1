import { MINUTE } from '@doorplate/core';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startBusyDoors } from '../support/busy-doors';
import { SEED } from '../support/odd-values';
import { startPostgres } from '../support/postgres';
import { ENGINES, freshSettings, siteProcess } from '../support/processes';
import { startTwoMeetings } from './support';

test.each(ENGINES)(
  'kill -9 under load, 50 times, loses nothing on %s',
  { timeout: 9 * MINUTE },
  async (engine) => {
    const site = await siteProcess(await freshSettings(engine));
    const expectRightRelease = await startTwoMeetings(site);
    const doors = await startBusyDoors(site);
    for (const pause of fc.sample(fc.nat(100), { seed: SEED, numRuns: 50, unbiased: true })) {
      await doors.progress();
      await setTimeout(pause);
      await site.restart('SIGKILL');
    }
    await doors.expectNothingLost();
    await expectRightRelease();
    expect(site.server.errors()).toBe('');
  },
);

test('the server outlives PostgreSQL crashing three times', { timeout: 4 * MINUTE }, async () => {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(postgres.stop);
  const site = await siteProcess(await freshSettings('PostgreSQL', postgres.url));
  const expectRightRelease = await startTwoMeetings(site);
  const watched = await site.addDoor('watched');
  const doors = await startBusyDoors(site);

  for (let round = 0; round < 3; round++) {
    await doors.progress(20);
    await postgres.crash();
    await doors.failures();
    // A 401 would send the tablet back to pairing, and the administrator back to sign-in.
    expect((await watched.get('/kiosk/bookings')).status).toBe(500);
    expect((await site.admin.get('/rooms')).status).toBe(500);
    await postgres.start();
  }
  await doors.expectNothingLost();

  // Only the jobs would bring this meeting to the door.
  site.groupware.put({ resourceId: watched.name, start: site.now() + 60 * MINUTE });
  let reply = {};
  while (!reply.bookings?.length) reply = await watched.poll({ since: watched.version, wait: 20 });
  await expectRightRelease();
});

test(
  'writes that the disk refuses are not acknowledged, and succeed once there is room',
  { timeout: 4 * MINUTE },
  async () => {
    const site = await siteProcess(await freshSettings('SQLite'));
    const expectRightRelease = await startTwoMeetings(site);
    const watched = await site.addDoor('watched', ['14:00', '15:00']);
    const doors = await startBusyDoors(site);
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', [`--pid=${site.server.pid}`, `--fsize=${bytes}:`]);

    for (const comesBack of [() => limitFileSize('unlimited'), () => site.restart('SIGKILL')]) {
      await doors.progress(20);
      limitFileSize(1);
      await doors.failures();
      expect(await site.admin.post('/rooms', { name: 'Refused', capacity: 4 })).toMatchObject({
        status: 500,
        body: { code: 'server_error' },
      });
      expect((await watched.poll()).bookings).toHaveLength(1);
      await comesBack();
    }

    await doors.expectNothingLost();
    await expectRightRelease();
    expect((await site.admin.ok.get('/rooms')).rooms.map(({ name }) => name)).not.toContain(
      'Refused',
    );
    expect(site.server.errors()).toContain('disk I/O error');
    expect(site.server.errors()).not.toContain('cannot rollback');
  },
);
