import Sqlite from 'better-sqlite3';
import { mkdirSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { VERSION } from '../../src/lib/version';
import { ADMINISTRATOR, apiClient, KIOSK_PIN, setUpOrganisation } from '../support/api-client';
import { temporaryFolder } from '../support/for-this-test';
import { freePort } from '../support/free-port';
import { eventually, freshSettings, serverProcess } from '../support/processes';
import { runDoorplate } from '../support/server-process';
import { expectOneLine } from './support';

const databaseIn = ({ DATA_DIR }) => path.join(DATA_DIR, 'doorplate.sqlite');

async function startedOnce() {
  const settings = await freshSettings();
  await (await serverProcess(settings)).kill();
  return settings;
}

describe('a start fails with one clear line', () => {
  test.each([
    [{ PORT: 'eighty' }, /^PORT must be a whole number/],
    [{ PORT: '70000' }, /^PORT must be a whole number/],
    [{ HOST: 'http://127.0.0.1:80' }, /^HOST must be an address/],
    [{ SECRET_KEY: 'short' }, /^SECRET_KEY must have 16/],
    [{ TRUST_PROXY: 'nginx' }, /^TRUST_PROXY must be/],
    [{ DATABASE_URL: 'mysql://127.0.0.1/rooms' }, /^DATABASE_URL must start with postgres/],
    [{ DATA_DIR: path.join(import.meta.filename, 'data') }, /DATA_DIR must be a folder/],
  ])('for %o', async (variables, words) => {
    expectOneLine(await runDoorplate({ ...(await freshSettings()), ...variables }), words);
  });

  test.each(['hunter2', 'hun#ter2'])(
    'for PostgreSQL out of reach, without its password %s',
    async (password) => {
      const DATABASE_URL = `postgres://doorplate:${password}@127.0.0.1:${await freePort()}/rooms`;
      const result = await runDoorplate({ ...(await freshSettings()), DATABASE_URL });
      expectOneLine(result, /PostgreSQL database in DATABASE_URL cannot be used/);
      expect(result.stderr).not.toMatch(/hun|ter2/);
    },
  );

  test('for a busy port, and for a SQLite file that is being served', async () => {
    const settings = await freshSettings();
    const PORT = new URL((await serverProcess(settings)).url).port;
    expectOneLine(await runDoorplate({ ...(await freshSettings()), PORT }), /^Port \d+ is in use/);
    expectOneLine(await runDoorplate(settings), /^Another Doorplate is using/);
  });

  test('for a damaged database or key', async () => {
    const settings = await startedOnce();
    truncateSync(databaseIn(settings), 5000);
    expectOneLine(await runDoorplate(settings), /It is damaged/);
    writeFileSync(databaseIn(settings), 'not a database, but long enough to have a header');
    expectOneLine(await runDoorplate(settings), /It is damaged/);
    writeFileSync(path.join(settings.DATA_DIR, 'secret.key'), '');
    expectOneLine(await runDoorplate(settings), /secret.key is damaged/);
  });

  test('for a database from a newer release', async () => {
    const settings = await startedOnce();
    new Sqlite(databaseIn(settings))
      .exec("insert into kysely_migration values ('9999-later', '9999-01-01')")
      .close();
    expectOneLine(await runDoorplate(settings), /written by a newer Doorplate/);
  });

  test.each([
    [['serve-it'], /^There is no command "serve-it"/],
    [['--port=80'], /^Unknown option '--port'. See doorplate --help/],
    [['backup'], /^backup takes one file name/],
    [['backup', 'file', '--replace'], /^Only restore takes --replace/],
  ])('for the arguments %j', async (args, words) => {
    expectOneLine(await runDoorplate(await freshSettings(), { args }), words);
  });
});

test('--help and --version answer whatever the settings are', async () => {
  const run = (option) => runDoorplate({ PORT: 'eighty' }, { args: [option] });
  expect(await run('--version')).toMatchObject({ code: 0, stdout: `${VERSION}\n` });
  expect(await run('--help')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('restore <file>'),
  });
});

test('.env is read as Windows saves it, and the environment comes first', async () => {
  const cwd = temporaryFolder();
  writeFileSync(
    path.join(cwd, '.env'),
    '\ufeffDATA_DIR="my data"\r\n# A note\r\nPORT=eighty\r\nSECRET_KEY=\r\n',
  );
  await serverProcess({}, { cwd });
  expect(readdirSync(path.join(cwd, 'my data'))).toContain('secret.key');
});

test.each(['  \n', '  # A note\n', '[server]\n', '# A note\r'])(
  'the setting after %j in .env still counts',
  async (line) => {
    const cwd = temporaryFolder();
    writeFileSync(path.join(cwd, '.env'), `TRUST_PROXY=false\n${line}DATA_DIR=chosen\n`);
    await serverProcess({}, { cwd });
    expect(readdirSync(path.join(cwd, 'chosen'))).toContain('secret.key');
  },
);

test('a quoted value in .env can span lines, as a long generated key does', async () => {
  const cwd = temporaryFolder();
  const key = 'short\nand the rest of the key==';
  writeFileSync(path.join(cwd, '.env'), `SECRET_KEY="${key}"\n`);
  const setUpToken = async (variables, options?) => {
    const server = await serverProcess({ SETUP_TOKEN: undefined, ...variables }, options);
    await eventually(async () => expect(server.output()).toContain('token='));
    return /token=(\S+)/.exec(server.output())[1];
  };
  const fromEnvironment = await setUpToken({ SECRET_KEY: key, DATA_DIR: temporaryFolder() });
  expect(await setUpToken({}, { cwd })).toBe(fromEnvironment);
});

test('the printed link sets it up, and its files are private to their owner', async () => {
  const settings = { ...(await freshSettings()), SETUP_TOKEN: undefined };
  mkdirSync(settings.DATA_DIR, { mode: 0o755 });
  const server = await serverProcess(settings);
  const [, setupToken] = /\/admin\/setup\?token=(\w{32})/.exec(server.output());
  const organisation = { organisationName: 'Example Ltd', timezone: 'UTC', kioskPin: KIOSK_PIN };
  await apiClient(server.transport).ok.post('/auth/setup', {
    ...ADMINISTRATOR,
    ...organisation,
    setupToken,
  });

  const files = readdirSync(settings.DATA_DIR);
  expect(files).toEqual(expect.arrayContaining(['doorplate.sqlite-wal', 'secret.key']));
  for (const name of files) {
    expect(statSync(path.join(settings.DATA_DIR, name)).mode & 0o077, name).toBe(0);
  }
  await server.restart();
  expect(server.output().match(/Set it up/g)).toHaveLength(1);
});

test('reset-password gives a new password while serving, and ends the sign-ins', async () => {
  const settings = await freshSettings();
  const reset = (email) => runDoorplate(settings, { args: ['reset-password', email] });
  expectOneLine(await reset(ADMINISTRATOR.email), /has no Doorplate data/);
  const server = await serverProcess(settings);
  const { admin } = await setUpOrganisation(server.transport);
  expectOneLine(await reset('nobody@example.com'), /There are: admin@example.com/);

  const [, password] = /is (\S+)/.exec((await reset(' Admin@example.com')).stdout);
  const signIn = (account) => apiClient(server.transport).post('/auth/login', account);
  expect((await admin.get('/rooms')).status).toBe(401);
  expect((await signIn(ADMINISTRATOR)).status).toBe(401);
  expect((await signIn({ ...ADMINISTRATOR, password })).status).toBe(200);
});
