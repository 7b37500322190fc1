import Sqlite from 'better-sqlite3';
import path from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { logError } from '../../src/lib/log';
import { ADMINISTRATOR, apiClient, KIOSK_PIN } from '../support/api-client';
import { freshSettings, siteProcess } from '../support/processes';
import { at } from '../support/site';

test('no secret or private title is logged, even when everything fails', async () => {
  const settings = { ...(await freshSettings()), SECRET_KEY: 'the secret key of this test' };
  const site = await siteProcess(settings);
  const link = { ...site.groupware.link, token: 'the-groupware-token' };
  await site.admin.ok.put('/calendar', link);
  const door = await site.addDoor('birch');
  const meeting = site.groupware.put({
    subject: 'Merger talks',
    private: true,
    start: at('14:00'),
  });

  const database = new Sqlite(path.join(settings.DATA_DIR, 'doorplate.sqlite'));
  for (const table of ['bookings', 'sign_ins', 'calendar_links', 'accounts']) {
    database.exec(
      `create trigger no_${table} before insert on ${table} begin select raise(abort, 'No ${table}'); end`,
    );
  }
  database.close();
  await door.post('/kiosk/sync');
  await door.act('instant_book', { end: at('10:30') });
  await apiClient(site.server.transport).post('/auth/login', ADMINISTRATOR);
  await site.admin.post('/administrators', { ...ADMINISTRATOR, email: 'second@example.com' });
  await site.admin.put('/calendar', link);
  site.groupware.intercept(({ headers }) => ({ status: 500, body: { meeting, headers } }));
  await site.admin.post('/calendar/sync');
  await site.server.kill();

  const log = site.server.output();
  expect(
    log.match(/No (bookings|sign_ins|calendar_links|accounts)/g).length,
  ).toBeGreaterThanOrEqual(4);
  const secrets = [ADMINISTRATOR.password, KIOSK_PIN, settings.SECRET_KEY, link.token];
  for (const secret of [...secrets, site.admin.token, door.secret, 'Merger', 'scrypt$']) {
    expect(log).not.toContain(secret);
  }
});

test("an error is logged without PostgreSQL's quote of the row, and once for a burst", () => {
  const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const error = new pg.DatabaseError('A constraint was broken', 0, 'error');
  error.detail = 'Failing row contains (Merger talks)';
  for (let n = 0; n < 100; n++) logError(error);
  expect(printed.mock.calls).toEqual([
    [expect.any(String), expect.stringContaining(error.message)],
  ]);
  expect(printed.mock.calls.join()).not.toContain('Merger');
});
