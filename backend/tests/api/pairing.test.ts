import { MINUTE } from '@doorplate/core';
import { expect, test } from 'vitest';
import { emptyOrganisation } from '../support/for-this-test';
import { at } from '../support/site';

async function tabletShowingCode() {
  const site = await emptyOrganisation();
  const room = await site.addRoom();
  const offer = await site.client().ok.post('/devices/pair-start', { appVersion: '1.2.3' });
  const status = (token = offer.pollToken) =>
    site.client(token).get('/devices/pair-status', { code: offer.code });
  const pair = (code = offer.code) => site.admin.post(`/rooms/${room.id}/pair`, { code });
  return { ...site, room, offer, status, pair };
}

test('a code is accepted as people type it, and the secret is repeated until first used', async () => {
  const { offer, status, pair, client, admin } = await tabletShowingCode();
  expect(offer).toMatchObject({
    code: expect.stringMatching(/^[^0O1IL5S8B2Z]{6}$/),
    expiresAt: at('09:10'),
  });
  expect((await status()).body).toEqual({ status: 'waiting' });

  expect(
    (await pair(` ${offer.code.slice(0, 3)} ${offer.code.slice(3)} `.toLowerCase())).status,
  ).toBe(200);
  const { body: paired } = await status();
  expect((await status()).body).toEqual(paired);
  expect((await client(paired.deviceSecret).ok.get('/kiosk/bookings')).room.name).toBe('Birch');
  expect((await status()).body).toEqual({ status: 'expired' });
  expect((await admin.ok.get('/devices')).devices).toMatchObject([
    { label: 'Birch tablet', roomName: 'Birch', appVersion: '1.2.3', online: true },
  ]);
});

test("the code alone, or with another tablet's token, yields nothing", async () => {
  const { status, pair, client, offer } = await tabletShowingCode();
  const other = await client().ok.post('/devices/pair-start', {});
  await pair();
  expect((await client().get('/devices/pair-status', { code: offer.code })).status).toBe(401);
  expect((await status(other.pollToken)).body).toEqual({ status: 'expired' });
  expect((await client(offer.pollToken).get('/kiosk/bookings')).status).toBe(401);
});

test('a code expires after 10 minutes, and is later forgotten', async () => {
  const { status, pair, clock, runJob } = await tabletShowingCode();
  clock.advance(10 * MINUTE);
  expect((await status()).body).toEqual({ status: 'expired' });
  expect(await pair()).toMatchObject({ status: 404, body: { field: 'code' } });
  clock.advance(120 * MINUTE);
  await runJob('everyMinute');
  expect((await status()).body.code).toBe('pairing_unknown');
});

test('a code pairs once', async () => {
  const { pair } = await tabletShowingCode();
  const replies = await Promise.all([pair(), pair()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('the list shows what a tablet last said, and whether it is still online', async () => {
  const site = await emptyOrganisation();
  const tablet = await site.pairTablet((await site.addRoom()).id);
  const listed = async () => (await site.admin.ok.get('/devices')).devices;
  site.clock.set(at('09:30'));
  await tablet.poll({ appVersion: '2.0.0', canSound: 0 });
  await site.runJob('savePresence');
  await site.admin.ok.patch(`/devices/${tablet.id}`, { label: ' East door ' });
  site.clock.set(at('09:31:30'));
  expect(await listed()).toMatchObject([
    {
      label: 'East door',
      lastSeenAt: at('09:30'),
      appVersion: '2.0.0',
      canSound: false,
      online: true,
    },
  ]);
  site.clock.set(at('09:31:31'));
  expect(await listed()).toMatchObject([{ online: false }]);
  await tablet.ok.post('/kiosk/unpair');
  expect(await listed()).toEqual([]);
  expect((await tablet.get('/kiosk/bookings')).body.code).toBe('device_unknown');
});
