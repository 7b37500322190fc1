import { MINUTE } from '@doorplate/core';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { startBusyDoors } from '../support/busy-doors';
import { temporaryFolder } from '../support/for-this-test';
import {
  ENGINES,
  eventually,
  freshSettings,
  siteProcess,
  statesOn,
  wholeLog,
} from '../support/processes';
import { runDoorplate } from '../support/server-process';
import { at } from '../support/site';
import { expectOneLine } from './support';

const run = (variables, ...args) => runDoorplate(variables, { args });

async function backUp(site) {
  const file = path.join(temporaryFolder(), 'doorplate.backup');
  expect(await run(site.variables(), 'backup', file)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

/** Moves the site to a new installation, on the same port, so that its clients follow. */
async function restoreElsewhere(site, file, settings) {
  await site.server.kill();
  const variables = { ...site.variables(), ...settings };
  const result = await run(variables, 'restore', file);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  await site.server.restart('SIGTERM', variables);
  return result.stdout;
}

test.each([ENGINES, ENGINES.toReversed()])(
  'a backup of %s under load restores to the same reports on %s',
  { timeout: 3 * MINUTE },
  async (from, to) => {
    const site = await siteProcess(await freshSettings(from));
    const quiet = await site.addDoor(
      'quiet',
      ['10:00', '10:30'],
      ['10:30', '11:00'],
      ['14:00', '15:00'],
    );
    await quiet.act('check_in', { bookingId: quiet.bookingIds[0] });
    await site.restart('SIGTERM', '12:00');
    expect(await statesOn(quiet)).toEqual(['completed', 'auto_cancelled', 'scheduled']);
    const day = { from: '2027-03-04', to: '2027-03-04' };
    const quietReport = () => site.admin.ok.get('/reports', { ...day, roomId: quiet.room.id });
    const reportBefore = await quietReport();
    expect(reportBefore.totals).toMatchObject({ noShows: 1, usedMinutes: expect.closeTo(30, -1) });

    const doors = await startBusyDoors(site);
    await doors.progress(250);
    const acknowledgedBefore = [...doors.acknowledged];
    const file = await backUp(site);
    await doors.progress();
    await doors.expectNothingLost();
    const { version: lastSeen } = await quiet.poll();
    expect(statSync(file).mode & 0o077).toBe(0);

    await restoreElsewhere(site, file, await freshSettings(to));
    expect(await quietReport()).toEqual(reportBefore);
    const log = await wholeLog(site.admin);
    expect(log.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedBefore));
    expect(log.length).toBeLessThan(doors.acknowledged.length);
    // It is of one moment: each meeting that the log began and has not ended is in use.
    const countOf = (type) => log.filter((event) => event.type === type).length;
    const { rooms } = await site.admin.ok.get('/rooms');
    expect(rooms.filter(({ state }) => state === 'in_use')).toHaveLength(
      countOf('instant_book') - countOf('check_out'),
    );

    expect((await quiet.poll({ since: lastSeen })).version).toBeGreaterThan(lastSeen);
    expect((await quiet.act('instant_book', { end: at('12:30') })).status).toBe(200);
    await eventually(async () => expect(await site.groupware.holds('quiet')).toHaveLength(4));
    expect(site.server.errors()).toBe('');
  },
);

describe.each(ENGINES)('on %s', (engine) => {
  test('a refused or failed restore changes nothing', { timeout: 2 * MINUTE }, async () => {
    const settings = await freshSettings(engine);
    const site = await siteProcess(settings);
    const file = await backUp(site);
    const good = readFileSync(file);
    expectOneLine(await run(settings, 'backup', file), /already exists/);
    expectOneLine(await run(settings, 'backup', path.join(file, 'inside')), /^Could not write/);
    const door = await site.addDoor('added-later', ['14:00', '15:00']);
    expectOneLine(await run(settings, 'restore', file, '--replace'), /is running.*Stop it first/);
    await site.server.kill();
    expectOneLine(await run(settings, 'restore', file), /already has data.*--replace/);

    const text = gunzipSync(good)
      .toString()
      .replace(/"secretKey":"/, '$&another ');
    const badFiles = [
      ['', /not a Doorplate backup/],
      [gzipSync('{}'), /not a Doorplate backup/],
      [gzipSync(text).subarray(0, -6), /is damaged/],
      [gzipSync(`${text}${text.split('\n').at(-2)}\n`), /^Could not restore/],
      [gzipSync(text.replace(/^{"table":"accounts".*\n/m, '')), /^Could not restore/],
      [gzipSync(text.replace(/"0001[^"]*"/, '$&,"9999-later"')), /from another release/],
    ];
    for (const [contents, words] of badFiles) {
      writeFileSync(file, contents);
      expectOneLine(await run(settings, 'restore', file, '--replace'), words);
    }
    rmSync(file);
    expectOneLine(await run(settings, 'restore', file, '--replace'), /^Could not read/);

    expect(readdirSync(settings.DATA_DIR).filter((name) => name.startsWith('secret'))).toHaveLength(
      1,
    );
    await site.restart();
    expect(await door.poll({ since: door.version })).not.toHaveProperty('bookings');
    expect((await site.admin.ok.post('/calendar/sync')).status).toBe('ok');
  });

  test('a restore does not release people who checked in after the backup', async () => {
    const site = await siteProcess(await freshSettings(engine));
    const door = await site.addDoor('birch', ['10:00', '11:00'], ['11:00', '12:00']);
    const file = await backUp(site);
    await door.act('check_in', { bookingId: door.bookingIds[0] });
    await site.server.kill();
    expect((await run(site.variables(), 'restore', file, '--replace')).code).toBe(0);

    await site.restart('SIGTERM', '10:40');
    expect(await statesOn(door)).toEqual(['scheduled', 'scheduled']);
    await site.restart('SIGTERM', '11:20');
    expect(await statesOn(door)).toEqual(['scheduled', 'auto_cancelled']);
  });
});

test('SECRET_KEY stays out of a backup, and a restore without it says so', async () => {
  const SECRET_KEY = 'a key that is kept elsewhere';
  const site = await siteProcess({ ...(await freshSettings()), SECRET_KEY });
  const file = await backUp(site);
  expect(gunzipSync(readFileSync(file)).toString()).not.toContain(SECRET_KEY);
  expect((await run(await freshSettings(), 'restore', file)).stdout).toMatch(/Set SECRET_KEY/);
  expect(await restoreElsewhere(site, file, await freshSettings())).not.toMatch(/SECRET_KEY/);
  expect((await site.admin.get('/calendar/resources')).status).toBe(200);
});
