import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { bareServer, temporaryFolder } from '../support/for-this-test';
import { routeTable } from '../support/route-table';

async function serverWithPage() {
  const webDir = temporaryFolder();
  writeFileSync(path.join(webDir, 'index.html'), '<title>Doorplate</title>');
  return bareServer({ webDir });
}

test.each(['/health', '/rooms', '/%zz', '/', '/door', '/admin/rooms', '/missing', '/docs/'])(
  '%s cannot be framed, sniffed or read from another origin, and works without HTTPS',
  async (address) => {
    const { url } = await serverWithPage();
    const { headers } = await fetch(url + address, { headers: { origin: 'http://example.org' } });
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toMatch(/upgrade-insecure|unsafe-eval|https?:|\*/);
    expect(/script-src[^;]*unsafe-inline/.test(policy)).toBe(address === '/docs/');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('cache-control')).toMatch(/no-store|no-cache/);
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);

test('the set-up link, which holds a token, is never sent on as a referrer', async () => {
  const { client } = await serverWithPage();
  const { headers } = await client().get('/admin/setup?token=secret');
  expect(headers['referrer-policy']).toBe('no-referrer');
});

test('the OpenAPI document has every route, with its credential and ISO instants', async () => {
  const server = await bareServer();
  const { paths } = await server.client().ok.get('/docs/openapi.json');
  const routes = routeTable(server).filter(
    ({ method, schema }) => method !== 'HEAD' && !schema.hide,
  );
  for (const { method, url, access, name } of routes) {
    const operation = paths[url.replace(':id', '{id}')][method.toLowerCase()];
    expect(operation.summary, name).toBeTruthy();
    expect(operation.security, name).toEqual(access === 'open' ? [] : [{ [access]: [] }]);
  }

  const replyOf = (operation) => operation.responses[200].content['application/json'].schema;
  const isoInstant = { type: 'string', format: 'date-time' };
  const { properties } = replyOf(paths['/kiosk/events'].post);
  expect(properties.serverTime).toEqual(isoInstant);
  expect(properties.bookings.items.properties.checkedInAt.anyOf).toContainEqual(isoInstant);
  expect(properties.version).toEqual({ type: 'number' });
});
