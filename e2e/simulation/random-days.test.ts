import { blocksRoom, MINUTE, overlaps, SECOND } from '@doorplate/core';
import fc from 'fast-check';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../backend/tests/support/for-this-test';
import { happenings, play } from './happenings';
import { startWorld } from './world';

const DAYS = Number(process.env.SIMULATED_DAYS ?? 10);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270304);

/** Notes the server's answers, and checks each gift of the room's time as it is made. */
function watchAnswers({ site }, day) {
  return async (event, reply) => {
    const isFirst = !day.answers.has(event.id);
    day.answers.set(event.id, reply.status === 200 ? 'taken' : reply.body.code);
    const logged = (await site.storedEvents()).find(({ id }) => id === event.id);
    if (!isFirst || !logged || !['instant_book', 'extend'].includes(event.type)) return;
    const { end, previousEnd = event.at } = JSON.parse(logged.detail);
    const given = { start: Date.parse(previousEnd), end: Date.parse(end) };
    const others = (await site.storedBookings()).filter(({ id }) => id !== logged.bookingId);
    day.doubleBooked.push(...others.filter((other) => blocksRoom(other) && overlaps(other, given)));
  };
}

async function expectActionsKept({ site }, day) {
  const bookings = new Map((await site.storedBookings()).map((each) => [each.id, each]));
  const log = await site.storedEvents();

  for (const tap of day.taps) {
    const answer = day.answers.get(tap.id);
    expect(answer, `the answer to ${tap.type}`).toBeDefined();
    const booking = bookings.get(tap.bookingId);
    const isLogged = (type) => log.some((e) => e.type === type && e.bookingId === tap.bookingId);
    if (tap.type === 'instant_book') expect(log.map(({ id }) => id)).toContain(tap.id);
    if (tap.type === 'check_in' && answer === 'taken') expect(isLogged('check_in')).toBe(true);
    // Only the organiser can take a meeting away from people who checked in on time.
    if (tap.type === 'check_in' && !day.editedIds.has(tap.bookingId)) {
      expect([answer, booking.state]).toEqual([
        'taken',
        expect.not.stringMatching(/auto_cancelled|scheduled/),
      ]);
    }
    if (tap.type === 'check_out' && answer === 'taken' && booking.checkedOutAt === null) {
      expect(booking.end).toBeLessThanOrEqual(tap.at);
    }
  }

  const effects = log
    .filter(
      ({ deviceId, type }) => deviceId !== null && !['clash', 'release_undone'].includes(type),
    )
    .map(({ type, bookingId, detail }) => `${type} ${bookingId} ${/check_/.test(type) || detail}`);
  expect(effects).toEqual([...new Set(effects)]);
  const instant = [...bookings.values()].filter(({ source }) => source === 'instant');
  const instantIds = new Set(log.filter(({ type }) => type === 'instant_book').map(({ id }) => id));
  expect(instant).toHaveLength(instantIds.size);
}

async function expectAgreement({ site }, tablets) {
  const now = site.clock.now();
  const holds = (bookings) =>
    bookings
      .filter((booking) => blocksRoom(booking) && booking.end > now)
      .map(({ id, state, start, end }) => [id, state, start, end].join())
      .sort();
  const [room] = (await site.admin.ok.get('/rooms')).rooms;
  for (const tablet of tablets) {
    const { queue, view, unreachableSince } = tablet.state();
    expect({ queue, unreachableSince }).toEqual({ queue: [], unreachableSince: null });
    expect(holds(view.schedule.bookings)).toEqual(holds(await site.storedBookings()));
    expect(view.band.state).toBe(room.state);
  }
}

test(
  'random days lose nothing, double-book nothing, and end in agreement',
  { timeout: DAYS * 60_000 },
  async () => {
    vi.spyOn(Math, 'random').mockReturnValue(0.5);
    const seen = new Set();
    const clockErrors = fc.array(fc.integer({ min: -600, max: 600 }), {
      minLength: 1,
      maxLength: 2,
    });

    const property = fc.asyncProperty(clockErrors, happenings, async (errors, script) => {
      const file = path.join(temporaryFolder(), 'day.sqlite');
      const world = await startWorld({ database: { engine: 'sqlite', file } });
      const day = {
        tablets: [],
        taps: [],
        answers: new Map(),
        editedIds: new Set(),
        doubleBooked: [],
      };
      try {
        for (const seconds of errors) {
          const tablet = await world.addTablet({ clockError: seconds * SECOND });
          tablet.onAnswer = watchAnswers(world, day);
          day.tablets.push(tablet);
        }
        for (const happening of script) await play(happening, world, day);

        for (const tablet of day.tablets) {
          tablet.network = 'up';
          if (!tablet.door) await tablet.switchOn();
          tablet.door.store.setState({ visible: true });
        }
        await world.site.sync();
        // Long enough for a grace period that began only when a tablet came back.
        await world.pass(12 * MINUTE);
        await world.site.runJob('everyMinute');
        await world.pass(SECOND);

        await expectActionsKept(world, day);
        await expectAgreement(world, day.tablets);
        expect(day.doubleBooked).toEqual([]);
        expect(world.faults()).toEqual([]);
        for (const { type, network } of day.taps) seen.add(type).add(network);
      } finally {
        await world.stop();
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: DAYS, endOnFailure: true });

    const wanted = ['check_in', 'check_out', 'extend', 'instant_book', 'down', 'lost_replies'];
    expect([...seen]).toEqual(expect.arrayContaining(wanted));
  },
);
