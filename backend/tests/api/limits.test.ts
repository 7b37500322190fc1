import { MINUTE } from '@doorplate/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ADMINISTRATOR, KIOSK_PIN } from '../support/api-client';
import { bareServer, emptyOrganisation } from '../support/for-this-test';

const WRONG = { ...ADMINISTRATOR, password: 'not the password' };

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const tally = (replies) =>
  replies.reduce((seen, { status }) => ({ ...seen, [status]: (seen[status] ?? 0) + 1 }), {});

/** Posts as if from another address, or through a proxy. */
async function post(server, url, payload, { from = '127.0.0.1', forwardedFor = '' } = {}) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  const request = { method: 'POST', url, payload, headers, remoteAddress: from };
  return { status: (await server.internals().app.inject(request)).statusCode };
}

describe('sign-in', () => {
  test('allows ten wrong passwords, even in one burst, and then none for five minutes', async () => {
    const server = await emptyOrganisation();
    const signIn = (account) => server.client().post('/auth/login', account);
    expect(tally(await times(30, () => signIn(WRONG)))).toEqual({ 401: 10, 429: 20 });

    const refused = await signIn({ ...ADMINISTRATOR, email: 'ADMIN@example.com' });
    expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
    expect(refused.body.message).toMatch(/Try again in \d minutes/);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    const elsewhere = await post(server, '/auth/login', ADMINISTRATOR, { from: '192.0.2.7' });
    expect(elsewhere.status).toBe(200);

    vi.setSystemTime(Date.now() + 5 * MINUTE);
    onTestFinished(() => void vi.useRealTimers());
    expect((await signIn(ADMINISTRATOR)).status).toBe(200);
  });

  test('does not count right passwords', async () => {
    const server = await emptyOrganisation();
    for (let round = 0; round < 3; round++) {
      const replies = await times(4, () => server.client().post('/auth/login', ADMINISTRATOR));
      expect(tally(replies)).toEqual({ 200: 4 });
    }
  });

  test('allows an address fifty failures over all e-mails', async () => {
    const server = await emptyOrganisation();
    const guess = (n) =>
      server.client().post('/auth/login', { ...WRONG, email: `${n}@example.com` });
    expect(tally(await times(55, guess))).toEqual({ 401: 50, 429: 5 });
  });
});

test('guesses at the current password and at pairing codes are limited', async () => {
  const { admin, addRoom } = await emptyOrganisation();
  const change = { currentPassword: 'a guess', newPassword: 'a brand new password' };
  expect(tally(await times(12, () => admin.post('/auth/password', change)))).toEqual({
    400: 10,
    429: 2,
  });
  const { id } = await addRoom();
  const pair = () => admin.post(`/rooms/${id}/pair`, { code: 'AAAAAA' });
  expect(tally(await times(202, pair))).toEqual({ 404: 200, 429: 2 });
});

describe('guesses at the set-up token', () => {
  const guess = {
    ...ADMINISTRATOR,
    setupToken: 'a guess',
    organisationName: 'Example Ltd',
    timezone: 'UTC',
    kioskPin: KIOSK_PIN,
  };
  const allAsOne = { 403: 20, 429: 5 };
  const eachApart = { 403: 25 };
  const ownAddress = (n) => `192.0.2.${n}`;

  test.each([
    ['no setting', undefined, ownAddress, allAsOne],
    ['a sender that is not the listed proxy', ['10.0.0.0/8'], ownAddress, allAsOne],
    ['the listed proxy', ['127.0.0.1'], ownAddress, eachApart],
    ['any proxy', true, ownAddress, eachApart],
    [
      "a client's own header before the proxy's",
      true,
      (n) => `192.0.2.${n}, 198.51.100.1`,
      allAsOne,
    ],
    ['one IPv6 network', true, (n) => `2001:db8::${n + 1}`, allAsOne],
  ])('are counted by address, with %s', async (_, trustProxy, forwarded, expected) => {
    const server = await bareServer({ trustProxy });
    const send = (n) => post(server, '/auth/setup', guess, { forwardedFor: forwarded(n) });
    expect(tally(await times(25, send))).toEqual(expected);
  });
});

describe('from one address', () => {
  test('500 tablets wait for pairing, pair 50 at a time, and then work', async () => {
    const server = await emptyOrganisation();
    const offers = await times(500, () => server.client().ok.post('/devices/pair-start', {}));
    const statusOf = ({ code, pollToken }) =>
      server.client(pollToken).ok.get('/devices/pair-status', { code });
    for (let round = 0; round < 2; round++) await Promise.all(offers.map(statusOf));

    for (let first = 0; first < offers.length; first += 50) {
      await times(50, async (n) => {
        const { id } = await server.addRoom();
        await server.admin.ok.post(`/rooms/${id}/pair`, { code: offers[first + n].code });
      });
    }
    const poll = async (n) =>
      server.client((await statusOf(offers[n])).deviceSecret).get('/kiosk/bookings');
    expect(tally(await times(500, poll))).toEqual({ 200: 500 });
  });

  test('a thousand codes can lie unused, and each that is paired makes room for one', async () => {
    const server = await emptyOrganisation();
    const start = () => server.client().post('/devices/pair-start', {});
    const replies = await times(1003, start);
    expect(tally(replies)).toEqual({ 200: 1000, 429: 3 });

    const { id } = await server.addRoom();
    await server.admin.ok.post(`/rooms/${id}/pair`, { code: replies[0].body.code });
    expect(tally(await times(3, start))).toEqual({ 200: 1, 429: 2 });
  });
});

test('many addresses together can leave no more than 5,000 unused codes', async () => {
  const server = await bareServer();
  const start = (n) => post(server, '/devices/pair-start', {}, { from: `192.0.2.${n}` });
  for (let round = 0; round < 50; round++) {
    expect(tally(await times(100, start))).toEqual({ 200: 100 });
  }
  expect((await start(200)).status).toBe(429);
});

test('a body over 64 KB is refused', async () => {
  const { admin } = await emptyOrganisation();
  const padded = (size) =>
    admin.post('/rooms', { name: 'Birch', capacity: 8, _: 'x'.repeat(size) });
  expect((await padded(63 * 1024)).status).toBe(200);
  expect(await padded(64 * 1024)).toMatchObject({ status: 413, body: { code: 'too_large' } });
});
