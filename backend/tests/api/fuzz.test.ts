import { errorReply } from '@doorplate/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startBareStandIn } from '../support/stand-in';
import { bookedBirch } from '../support/for-this-test';
import { fuzzRuns, oddText, oddValue } from '../support/odd-values';
import { routeTable } from '../support/route-table';
import { addressOf, fieldsOf, sampleRequest } from '../support/sample-requests';
import { at } from '../support/site';

const listed = await startBareStandIn();
const routes = routeTable(listed).filter(({ method }) => method !== 'HEAD');
await listed.stop();

/** Random input must never choose whom the server calls. */
function keepCallsOn(groupware) {
  const realFetch = fetch;
  const strays = [];
  vi.stubGlobal('fetch', (url, options) => {
    if (new URL(url).origin === groupware.url) return realFetch(url, options);
    strays.push(String(url));
    return Promise.reject(new Error('Not the stand-in'));
  });
  onTestFinished(() => {
    vi.unstubAllGlobals();
    expect(strays).toEqual([]);
  });
}

const EVENT_TYPES = ['check_in', 'check_out', 'extend', 'alarm_fired', 'instant_book'];

/** Mostly a good request with a few bad fields, since wholly random ones never pass the schema. */
function changesTo(schema, value) {
  const names = fieldsOf(schema).all;
  if (names.length === 0) return fc.constant({});
  return fc.dictionary(fc.constantFrom(...names), value, { maxKeys: 2 });
}

function requestsFor(route, sample, groupwareUrl) {
  const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  const fixed = {
    'PUT /calendar': fc.record({
      provider: fc.constantFrom('records', 'caldav', 'unknown'),
      url: fc.constant(groupwareUrl),
    }),
    'POST /kiosk/events': fc.record({ id: fc.uuid(), type: fc.constantFrom(...EVENT_TYPES) }),
  }[route.name];
  const fields = fc
    .tuple(changesTo(route.schema.body, oddValue), fixed ?? fc.constant({}))
    .map(([changes, kept]) => JSON.stringify({ ...sample.body, ...changes, ...kept }));
  const rarely = (odd, usual) =>
    fc.oneof({ arbitrary: odd, weight: 1 }, { arbitrary: usual, weight: 7 });
  const oddPath = oddText.map((text) => encodeURIComponent(text.toWellFormed()));
  return fc.record({
    id: rarely(
      fc.oneof(oddPath, fc.constantFrom('%', '%zz', '%00', '..%2f..', '%ed%a0%80')),
      fc.constant(sample.id),
    ),
    query: changesTo(route.schema.querystring, oddValue.map(asText)).map((changes) => ({
      ...sample.query,
      ...changes,
    })),
    payload: rarely(fc.oneof(oddText, fc.json(), fc.constant('['.repeat(60_000))), fields),
    type: rarely(fc.constantFrom('text/plain', 'a/b', ';', ''), fc.constant('application/json')),
    from: fc.ipV4(),
  });
}

test.each(routes.map((route) => [route.name, route]))(
  '%s survives random and oversized input',
  async (_, route) => {
    const site = await bookedBirch();
    keepCallsOn(site.groupware);
    site.clock.set(at('10:00'));
    const token = route.access === 'tablet' ? site.tablet.secret : site.admin.token;
    const sample = await sampleRequest(site, route);

    const answersCleanly = async ({ payload, type, from, ...address }) => {
      const reply = await site.internals().app.inject({
        method: route.method,
        url: addressOf(route, address),
        headers: { authorization: `Bearer ${token}`, 'content-type': type },
        payload: route.method === 'GET' ? undefined : payload,
        remoteAddress: from,
      });
      await site.settle();
      expect(site.errors.splice(0)).toEqual([]);
      expect(reply.statusCode).toBeLessThan(500);
      if (reply.statusCode >= 400) errorReply.strict().parse(reply.json());
    };
    const requests = requestsFor(route, sample, site.groupware.url);
    // Each of these costs a password hash.
    const isSlow = fieldsOf(route.schema.body).all.some((name) => /^(new)?password$/i.test(name));
    await fc.assert(fc.asyncProperty(requests, answersCleanly), fuzzRuns(isSlow ? 0.3 : 1));

    // Whatever was accepted must still be readable.
    await site.runJob('everyMinute');
    expect((await site.tablet.get('/kiosk/bookings')).status).toBeLessThan(500);
    for (const url of ['/rooms', '/devices', '/settings', '/calendar', '/administrators']) {
      expect((await site.admin.get(url)).status, url).toBeLessThan(500);
    }
  },
);
