import { DAY } from '@doorplate/core';
import { expect, test } from 'vitest';
import { ADMINISTRATOR } from '../support/api-client';
import { bookedBirch } from '../support/for-this-test';
import { everythingStored, outsider, routeTable } from '../support/route-table';
import { addressOf, fieldsOf, sampleRequest } from '../support/sample-requests';
import { at } from '../support/site';

const signIn = async (site, account = ADMINISTRATOR) =>
  (await site.client().ok.post('/auth/login', account)).token;

/** Gives each route's reply to the token, by the route's name. */
async function walk(site, routes, token, amend = (sample) => sample) {
  const replies = {};
  for (const route of routes) {
    const sample = amend(await sampleRequest(site, route), route);
    const { status, text } = await site.transport({
      method: route.method,
      url: addressOf(route, sample),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload: sample.body,
    });
    replies[route.name] = { status, text };
  }
  return replies;
}

const namesOf = (replies, isWrong) => Object.keys(replies).filter((name) => isWrong(replies[name]));

test('only these routes are open, and only /kiosk is for tablets', async () => {
  const routes = routeTable(await bookedBirch()).filter(({ method }) => method !== 'HEAD');
  const namesFor = (who) => routes.filter(({ access }) => access === who).map(({ name }) => name);
  expect(namesFor('open').sort()).toEqual([
    'GET /',
    'GET /*',
    'GET /admin',
    'GET /admin/*',
    'GET /auth/setup',
    'GET /devices/pair-status',
    'GET /docs',
    'GET /docs/*',
    'GET /door',
    'GET /health',
    'GET /timezones',
    'POST /auth/login',
    'POST /auth/setup',
    'POST /devices/pair-start',
  ]);
  expect(namesFor('tablet')).toEqual(
    routes.filter(({ url }) => url.startsWith('/kiosk/')).map(({ name }) => name),
  );
});

const WRONG_CREDENTIALS = {
  'no credential': async () => undefined,
  'a made-up token': async () => 'made.up.token',
  "a tablet's secret": async (site) => site.tablet.secret,
  "an administrator's token": async (site) => site.admin.token,
  "an unpaired tablet's secret": async (site) => {
    const tablet = await site.pairTablet(site.room.id);
    await site.admin.ok.post(`/devices/${tablet.id}/unpair`);
    return tablet.secret;
  },
  'the poll token of a code': async (site) =>
    (await site.client().ok.post('/devices/pair-start', {})).pollToken,
  'a token that has signed out': async (site) => {
    const token = await signIn(site);
    await site.client(token).ok.post('/auth/logout');
    return token;
  },
  'a token that has expired': async (site) => {
    site.clock.advance(-30 * DAY);
    const token = await signIn(site);
    site.clock.advance(30 * DAY);
    return token;
  },
  'the token of a removed administrator': async (site) => {
    const account = { ...ADMINISTRATOR, email: 'second@example.com' };
    const { id } = await site.admin.ok.post('/administrators', account);
    const token = await signIn(site, account);
    await site.admin.ok.delete(`/administrators/${id}`);
    return token;
  },
};
const RIGHTLY_REACHES = {
  "a tablet's secret": 'tablet',
  "an administrator's token": 'administrator',
};

test.each(Object.keys(WRONG_CREDENTIALS))(
  '%s gets 401 from every route that is not for it, and changes nothing',
  async (kind) => {
    const site = await bookedBirch();
    const token = await WRONG_CREDENTIALS[kind](site);
    const closed = routeTable(site).filter(
      ({ access }) => access !== 'open' && access !== RIGHTLY_REACHES[kind],
    );
    const before = await everythingStored(site);
    const replies = await walk(site, closed, token);
    expect(closed.length).toBeGreaterThan(4);
    expect(namesOf(replies, ({ status }) => status !== 401)).toEqual([]);
    expect(await everythingStored(site)).toEqual(before);
  },
);

test("another organisation's administrator sees and changes nothing of ours", async () => {
  const site = await bookedBirch();
  site.clock.set(at('10:00'));
  await site.tablet.act('check_in', { bookingId: site.bookingId });
  const { token } = await outsider(site);
  const routes = routeTable(site).filter(
    // The two left out would end the walk's own sign-in, or give it our groupware's address.
    ({ access, name }) =>
      access === 'administrator' && !['POST /auth/logout', 'PUT /calendar'].includes(name),
  );
  const byId = routes.filter(({ url }) => url.includes(':id'));
  const byRoom = routes.filter(({ schema }) => fieldsOf(schema.querystring).all.includes('roomId'));
  const inOurRoom = (sample) => ({ ...sample, query: { ...sample.query, roomId: site.room.id } });
  const before = await everythingStored(site);

  const aimedAtUs = {
    ...(await walk(site, byId, token)),
    ...(await walk(site, byRoom, token, inOurRoom)),
  };
  expect(namesOf(aimedAtUs, ({ status }) => status !== 404)).toEqual([]);

  const ours = [site.room.id, site.tablet.id, site.bookingId, site.groupware.url];
  const words = ['Birch', 'Sprint review', 'Example Ltd', ADMINISTRATOR.email];
  const replies = await walk(site, routes, token);
  const tells = ({ text }) => [...ours, ...words].some((each) => text.includes(each));
  expect(namesOf(replies, tells)).toEqual([]);
  expect(namesOf(replies, ({ status }) => status === 401)).toEqual([]);

  const after = await everythingStored(site);
  const ourRows = (rows) => rows.filter((row) => !/Other Ltd|other@example/.test(row));
  for (const [table, rows] of Object.entries(before)) {
    expect(after[table], table).toEqual(expect.arrayContaining(ourRows(rows)));
  }
});

test('a tablet reaches its own room only', async () => {
  const site = await bookedBirch();
  const cedar = await site.addRoom({ name: 'Cedar' });
  const stranger = await site.pairTablet(cedar.id);
  site.clock.set(at('10:00'));

  const snapshot = await stranger.poll({ roomId: site.room.id });
  expect(snapshot).toMatchObject({ room: { id: cedar.id }, bookings: [] });
  for (const type of ['check_in', 'check_out', 'extend', 'alarm_fired']) {
    const reply = await stranger.act(type, { bookingId: site.bookingId, end: at('11:15') });
    expect(reply).toMatchObject({ status: 422, body: { code: 'booking_unknown' } });
  }
  await stranger.act('instant_book', { end: at('10:30'), roomId: site.room.id });
  await stranger.ok.post('/kiosk/unpair', { id: site.tablet.id });
  expect((await site.tablet.poll()).bookings).toMatchObject([{ state: 'scheduled' }]);
});
