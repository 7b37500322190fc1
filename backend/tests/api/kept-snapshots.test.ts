import { MINUTE } from '@doorplate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeRoom } from '../../src/services/room-transaction';
import { findBooking } from '../../src/services/schedule';
import { bookedBirch, emptyOrganisation, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

const KINDS = ['put', 'put', 'remove', 'wait', 'check_in', 'extend', 'check_out', 'grace'];
// Minutes from now: under way, about to start, beyond a view's lifetime, and beyond a snapshot.
const STARTS = [-20, 0, 4, 9, 35, 600, 4000, 7000];

const randomStep = fc.record({
  kind: fc.constantFrom(...KINDS),
  title: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  startsIn: fc.constantFrom(...STARTS),
  minutes: fc.integer({ min: 2, max: 14 }),
});

/** Gives what the door shows after each step. */
async function play(steps, { keepsViews }) {
  const site = await siteWithBirch({ now: at('23:00') });
  const tablet = await site.pairTablet(site.room.id);
  const poll = () => {
    if (!keepsViews) site.internals().context.doorViews.forgetAll();
    return tablet.poll();
  };
  const shown = [];
  const versions = new Set();
  for (const [index, { kind, title, startsIn, minutes }] of steps.entries()) {
    const now = site.clock.now();
    const externalId = `${title}${Math.floor(index / 20)}`;
    const start = now + startsIn * MINUTE + index * 100;
    const live = (await poll()).bookings.find(({ state }) =>
      kind === 'check_in' ? state === 'scheduled' : state === 'checked_in',
    );
    if (kind === 'put') site.groupware.put({ externalId, subject: title, start, end: start + 3e6 });
    else if (kind === 'remove') site.groupware.remove(externalId);
    else if (kind === 'wait') site.clock.set(now + minutes * MINUTE);
    else if (kind === 'grace') await site.admin.ok.patch('/settings', { defaultGraceMin: minutes });
    else if (live) {
      const end = kind === 'extend' ? Date.parse(live.end) + 15 * MINUTE : undefined;
      await tablet.act(kind, { bookingId: live.id, end });
    }
    await site.settle();
    await poll();
    await site.settle();
    await site.sync();
    const { bookings, version } = await poll();
    await site.settle();
    const isNew = !versions.has(version);
    versions.add(version);
    shown.push({ isNew, bookings: bookings.map(({ id, ...booking }) => booking) });
  }
  return shown;
}

test('a snapshot that is kept and patched is the same as one that is read afresh', async () => {
  const steps = fc.sample(randomStep, { seed: 8, numRuns: 200 });
  const kept = await play(steps, { keepsViews: true });
  expect(kept).toEqual(await play(steps, { keepsViews: false }));
  const states = new Set(kept.flatMap(({ bookings }) => bookings.map(({ state }) => state)));
  expect(states).toEqual(new Set(['scheduled', 'checked_in', 'completed', 'auto_cancelled']));
});

test('a change whose commit fails never reaches the door', async () => {
  const site = await bookedBirch();
  const { context } = site.internals();
  const { db } = context;
  const failingAtTheEnd = {
    transaction: () => ({
      execute: (work) =>
        db.transaction().execute(async (trx) => {
          await work(trx);
          throw new Error('The disk is full');
        }),
    }),
  };
  const release = changeRoom({ ...context, db: failingAtTheEnd }, site.room.id, async (locked) => {
    const booking = await findBooking(locked.trx, site.room.id, site.bookingId);
    const bookings = [{ ...booking, state: 'auto_cancelled' }];
    await locked.save({ bookings, log: [], writes: [] }, [booking]);
  });
  await expect(release).rejects.toThrow('The disk is full');
  expect((await site.tablet.poll()).bookings).toMatchObject([{ state: 'scheduled' }]);
});

test('tablets that ask together each get their own room, and a stranger gets none', async () => {
  const site = await emptyOrganisation();
  const names = ['Alder', 'Birch', 'Cedar', 'Elm', 'Fir'];
  const clients = [site.client('no tablet has this secret')];
  for (const name of names) clients.push(await site.pairTablet((await site.addRoom({ name })).id));
  const replies = await Promise.all(
    clients.toReversed().map((each) => each.get('/kiosk/bookings')),
  );
  expect(replies.toReversed().map(({ body }) => body.room?.name ?? body.code)).toEqual([
    'device_unknown',
    ...names,
  ]);
});
