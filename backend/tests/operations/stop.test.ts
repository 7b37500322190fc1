import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { temporaryFolder } from '../support/for-this-test';
import { eventually, freshSettings, serverProcess, siteProcess } from '../support/processes';
import { doorplateCommand } from '../support/server-process';
import { at } from '../support/site';

test('SIGTERM answers waiting polls, and waits for no groupware or silent connection', async () => {
  const settings = await freshSettings();
  const site = await siteProcess(settings);
  const door = await site.addDoor('birch');
  const other = await site.addDoor('cedar');
  site.groupware.intercept(() => new Promise(() => {}));
  site.groupware.requests.length = 0;
  const poll = door.get('/kiosk/bookings', {
    since: door.version,
    wait: 20,
    appVersion: 'waiting',
  });
  const booking = other.act('instant_book', { end: at('10:30') });
  for (const sent of [
    '',
    'GET /hea',
    'POST /auth/login HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 9\r\n\r\n{',
  ]) {
    const socket = connect(Number(new URL(site.server.url).port), '127.0.0.1').on(
      'error',
      () => {},
    );
    onTestFinished(() => void socket.destroy());
    await once(socket, 'connect');
    socket.write(sent);
  }
  await eventually(async () => {
    expect(site.groupware.requests).not.toEqual([]);
    expect((await site.admin.ok.get('/devices')).devices[0].appVersion).toBe('waiting');
  });

  expect(await site.server.kill('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  expect([(await poll).status, (await booking).status]).toEqual([200, 200]);
  // SQLite removes its log only when it has been closed.
  expect(readdirSync(settings.DATA_DIR)).not.toContain('doorplate.sqlite-wal');
});

test('SIGTERM to `npm start` stops the server too', async () => {
  const cwd = temporaryFolder();
  const [, cli] = await doorplateCommand();
  const start = manifest.scripts.start.replace('bin/doorplate.js', JSON.stringify(cli));
  writeFileSync(path.join(cwd, 'package.json'), JSON.stringify({ scripts: { start } }));
  const command = ['npm', 'start', '--no-update-notifier'];
  const server = await serverProcess({}, { command, cwd });

  // This ends only when every process that shares npm's output has.
  await server.kill('SIGTERM');
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  expect(readdirSync(path.join(cwd, 'data'))).not.toContain('doorplate.sqlite-wal');
});
