import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { ADMINISTRATOR, KIOSK_PIN, SETUP_TOKEN } from '../support/api-client';
import { bareServer, bookedBirch, emptyOrganisation } from '../support/for-this-test';
import { everythingStored } from '../support/route-table';

const SETUP = {
  ...ADMINISTRATOR,
  setupToken: SETUP_TOKEN,
  organisationName: 'Example Ltd',
  timezone: 'Europe/Berlin',
  kioskPin: KIOSK_PIN,
};
const SECOND_PERSON = {
  displayName: 'Second',
  email: 'second@example.com',
  password: 'second one',
};

const tryToSignIn = (server, account) => server.client().post('/auth/login', account);
const signedIn = async (server, account = ADMINISTRATOR) =>
  server.client((await tryToSignIn(server, account)).body.token);
const isSignedIn = async (client) => (await client.get('/rooms')).status === 200;

describe('set-up', () => {
  test('needs the printed token, and then works once', async () => {
    const anybody = (await bareServer()).client();
    expect(await anybody.post('/auth/setup', { ...SETUP, setupToken: 'a guess' })).toMatchObject({
      status: 403,
      body: { field: 'setupToken' },
    });
    expect(await anybody.ok.get('/auth/setup')).toEqual({ needed: true });
    expect(await anybody.ok.post('/auth/setup', SETUP)).toMatchObject({ role: 'admin' });
    expect(await anybody.ok.get('/auth/setup')).toEqual({ needed: false });
    expect((await anybody.post('/auth/setup', SETUP)).status).toBe(409);
  });

  test('has one winner when it is raced', async () => {
    const server = await bareServer();
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map((n) =>
        server.client().post('/auth/setup', { ...SETUP, email: `admin${n}@example.com` }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    const { organisations, accounts } = await everythingStored(server);
    expect([organisations.length, accounts.length]).toEqual([1, 1]);
  });
});

describe('sign-in', () => {
  test('takes the e-mail in any case, with stray spaces', async () => {
    const server = await emptyOrganisation();
    const typed = { ...ADMINISTRATOR, email: '  Admin@Example.COM ' };
    expect(await isSignedIn(await signedIn(server, typed))).toBe(true);
  });

  test('answers a wrong password and an unknown e-mail alike', async () => {
    const server = await emptyOrganisation();
    for (const wrong of [{ password: 'not the password' }, { email: 'nobody@example.com' }]) {
      expect(await tryToSignIn(server, { ...ADMINISTRATOR, ...wrong })).toMatchObject({
        status: 401,
        body: { code: 'wrong_credentials', message: 'Wrong e-mail or password' },
      });
    }
  });

  test('checks passwords off the event loop', async () => {
    const server = await emptyOrganisation();
    let turns = 0;
    let isDone = false;
    void tryToSignIn(server, ADMINISTRATOR).then(() => (isDone = true));
    for (; !isDone; turns++) await setImmediate();
    expect(turns).toBeGreaterThan(200);
  });

  test('ends on the server at sign-out, and leaves other sign-ins alone', async () => {
    const server = await emptyOrganisation();
    const other = await signedIn(server);
    await server.admin.ok.post('/auth/logout');
    expect([await isSignedIn(server.admin), await isSignedIn(other)]).toEqual([false, true]);
  });
});

test('a password change needs the old one, and ends the other sign-ins', async () => {
  const server = await emptyOrganisation();
  const other = await signedIn(server);
  const newPassword = 'a brand new password';
  const change = (currentPassword) =>
    server.admin.post('/auth/password', { currentPassword, newPassword });

  expect(await change('a guess')).toMatchObject({
    status: 400,
    body: { field: 'currentPassword' },
  });
  expect(await isSignedIn(other)).toBe(true);
  expect((await change(ADMINISTRATOR.password)).status).toBe(200);
  expect([await isSignedIn(server.admin), await isSignedIn(other)]).toEqual([true, false]);
  expect((await tryToSignIn(server, ADMINISTRATOR)).status).toBe(401);
  expect((await tryToSignIn(server, { ...ADMINISTRATOR, password: newPassword })).status).toBe(200);
});

describe('administrators', () => {
  test('one whose access is removed is told so, and can be given it again', async () => {
    const server = await emptyOrganisation();
    const { id } = await server.admin.ok.post('/administrators', SECOND_PERSON);
    await server.admin.ok.delete(`/administrators/${id}`);
    expect(await tryToSignIn(server, SECOND_PERSON)).toMatchObject({
      status: 403,
      body: { message: 'Not an administrator' },
    });
    await server.admin.ok.post('/administrators', SECOND_PERSON);
    expect((await tryToSignIn(server, SECOND_PERSON)).status).toBe(200);
  });

  test('adding an e-mail again does not take over its password', async () => {
    const server = await emptyOrganisation();
    const again = { ...SECOND_PERSON, email: ADMINISTRATOR.email };
    expect((await server.admin.post('/administrators', again)).status).toBe(409);
    expect((await tryToSignIn(server, again)).status).toBe(401);
  });

  test('the last one stays, also when two remove each other at once', async () => {
    const server = await emptyOrganisation();
    const [first] = (await server.admin.ok.get('/administrators')).administrators;
    expect((await server.admin.delete(`/administrators/${first.id}`)).status).toBe(409);

    const second = await server.admin.ok.post('/administrators', SECOND_PERSON);
    const asSecond = await signedIn(server, SECOND_PERSON);
    await Promise.all([
      server.admin.delete(`/administrators/${second.id}`),
      asSecond.delete(`/administrators/${first.id}`),
    ]);
    expect((await everythingStored(server)).admin_users).toHaveLength(1);
  });
});

test('no secret or private title is stored as it was given', async () => {
  const site = await bookedBirch();
  const link = { ...site.groupware.link, token: 'the groupware token' };
  await site.admin.ok.put('/calendar', link);
  const calendarSignIn = { username: 'birch', password: "the room's own password" };
  await site.addRoom({ name: 'Cedar', calendarSignIn });
  await site.book('14:00', '15:00', { subject: 'Merger talks', private: true });
  const { pollToken } = await site.client().ok.post('/devices/pair-start', {});

  const stored = JSON.stringify(await everythingStored(site));
  expect(stored).toContain('Sprint review');
  const given = [ADMINISTRATOR.password, SETUP_TOKEN, link.token, calendarSignIn.password];
  for (const secret of [...given, site.tablet.secret, site.admin.token, pollToken, 'Merger']) {
    expect(stored).not.toContain(secret);
  }
  expect(stored).not.toMatch(new RegExp(`\\b${KIOSK_PIN}\\b`));
});
