import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { GroupwareClient } from '../../src/services/calendar/providers/http/client';
import { freePort } from '../support/free-port';
import { startLoopback } from '../support/groupware/loopback';
import { failureOf } from './support';

const OVER_THE_LIMIT = 20 * 1024 * 1024 + 1;

let server, elsewhere;
beforeEach(async () => {
  [server, elsewhere] = await Promise.all(
    [0, 1].map(() => startLoopback(() => ({ body: 'hello' }))),
  );
});
afterEach(() => Promise.all([server.close(), elsewhere.close()]));

const send = (url = server.url, settings = {}) =>
  new GroupwareClient({ name: 'It', home: url, ...settings }).send(`${url}/secret-path`, {
    headers: { authorization: 'Bearer secret' },
  });

/** Sends its headers and a little of its body, and then nothing more. */
async function startStalling(headers = {}) {
  const stalling = createServer((_request, reply) => reply.writeHead(200, headers).write('BEGIN'));
  await once(stalling.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => stalling.close().closeAllConnections());
  return `http://127.0.0.1:${stalling.address().port}`;
}

test('follows a redirect on the linked origin, and none to another', async () => {
  const redirectTo = (location: string) =>
    server.intercept(({ path }, proceed) =>
      path === '/new' ? proceed() : { status: 301, headers: { location } },
    );
  redirectTo('/new');
  expect(String((await send()).body)).toBe('hello');
  redirectTo(`${elsewhere.url}/secret-path`);
  const { message } = await failureOf(send());
  expect(message).toContain(elsewhere.url);
  expect(message).not.toContain('secret');
  expect(elsewhere.requests).toEqual([]);
  redirectTo('/again');
  expect((await failureOf(send())).message).toMatch(/circle/);
});

test('the time-out covers the body', async () => {
  expect(await failureOf(send(await startStalling(), { timeoutMs: 100 }))).toMatchObject({
    fault: 'unreachable',
    message: 'It did not answer within 0.1 seconds.',
  });
});

test('shutting down ends calls in flight, and starts no more', async () => {
  const shutdown = new AbortController();
  server.intercept(() => new Promise(() => {}));
  const failure = failureOf(send(server.url, { signal: shutdown.signal }));
  await vi.waitFor(() => expect(server.requests).toHaveLength(1));
  shutdown.abort();
  expect((await failure).message).toMatch(/stopped/);
  expect((await failureOf(send(server.url, { signal: shutdown.signal }))).message).toMatch(
    /stopped/,
  );
  expect(server.requests).toHaveLength(1);
});

test('refuses a body over 20 MB, whether announced or compressed', async () => {
  const refusal = { fault: 'too_large', message: 'It sent more than 20 MB, the limit.' };
  const announced = await startStalling({ 'content-length': OVER_THE_LIMIT });
  expect(await failureOf(send(announced))).toMatchObject(refusal);
  const body = gzipSync(Buffer.alloc(OVER_THE_LIMIT));
  server.intercept(() => ({ headers: { 'content-encoding': 'gzip' }, body }));
  expect(await failureOf(send())).toMatchObject(refusal);
});

test.each([
  [429, '30', 30_000],
  [429, '1.25', 1250],
  [503, 'Thu, 04 Mar 2027 10:02:00 GMT', 120_000],
  [429, '999999999', 3_600_000],
  [429, 'later', undefined],
])('%i with Retry-After %s asks for a pause of %s ms', async (status, value, retryAfterMs) => {
  server.intercept(() => ({
    status,
    headers: { 'retry-after': value, date: 'Thu, 04 Mar 2027 10:00:00 GMT' },
  }));
  expect(await failureOf(send())).toMatchObject({ fault: 'throttled', retryAfterMs });
});

test('says when nothing listens, and when the server has no TLS', async () => {
  expect((await failureOf(send(`http://127.0.0.1:${await freePort()}`))).message).toMatch(
    /refused the connection/,
  );
  expect((await failureOf(send(server.url.replace('http', 'https')))).message).toMatch(
    /does not speak HTTPS/,
  );
});
