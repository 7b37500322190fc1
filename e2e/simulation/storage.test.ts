import { MINUTE } from '@doorplate/core';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { bookedWorld } from './booked-world';

const SNAPSHOT = 'doorplate.door.snapshot';

test.each(['{"format":1,"data":{"vers', '{"format":2,"data":{}}', 'null'])(
  'the cache %s costs no queued action',
  async (damaged) => {
    const { tablet, passTo, logged } = await bookedWorld();
    await passTo('10:00');
    tablet.network = 'down';
    await tablet.checkIn();
    await passTo('10:20');
    tablet.disk.set(SNAPSHOT, damaged);
    tablet.network = 'up';
    await tablet.restart();
    expect([tablet.band().state, await logged()]).toEqual(['in_use', ['check_in']]);
  },
);

test('a full disk loses no check-in while the app runs, and an offline door says so', async () => {
  const { tablet, passTo, logged } = await bookedWorld();
  tablet.network = 'down';
  await passTo('10:00');
  tablet.disk.set = () => {
    throw new Error('Quota exceeded');
  };
  await tablet.checkIn();
  expect(tablet.state().notice.text).toMatch(/cannot store/);
  tablet.network = 'up';
  await passTo('10:01');
  expect(await logged()).toEqual(['check_in']);
});

test('a server restored from a backup is believed, though its version is lower', async () => {
  const { tablet } = await bookedWorld();
  const cache = JSON.parse(tablet.disk.get(SNAPSHOT));
  Object.assign(cache.data, { version: cache.data.version + 1000, bookings: [] });
  tablet.disk.set(SNAPSHOT, JSON.stringify(cache));
  await tablet.restart();
  expect(tablet.band().next).toMatchObject({ title: 'Sprint review' });
});

// Never edit this file's records to make the test pass: tablets on walls hold the same.
test('what a tablet stored in format 1 still opens', async () => {
  const { tablet, site } = await bookedWorld();
  const stored = JSON.parse(readFileSync(new URL('format-1.json', import.meta.url), 'utf8'));
  tablet.switchOff();
  for (const [key, record] of Object.entries(stored)) tablet.disk.set(key, JSON.stringify(record));
  Object.assign(tablet, { network: 'down', clockError: 5 * MINUTE });
  site.clock.set('2027-03-04T10:56:00Z');
  await tablet.switchOn();

  expect(tablet.state()).toMatchObject({
    now: site.clock.now(),
    queue: [{ type: 'check_in' }, { type: 'extend' }, { type: 'alarm_fired' }],
    view: { band: { state: 'in_use' } },
  });
  expect(await tablet.door.pinLock.lockedUntil()).toBeGreaterThan(site.clock.now());
  expect([tablet.rings, tablet.faults]).toEqual([[], []]);
});
