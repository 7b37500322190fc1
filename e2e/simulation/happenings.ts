import { ceilToMinute, MINUTE, SECOND } from '@doorplate/core';
import fc from 'fast-check';

// What can happen in a simulated day. `pick` chooses among whatever is possible at that moment.

const WEIGHTS = {
  tap: 14,
  book: 4,
  edit: 1,
  cancel: 1,
  network: 5,
  power: 2,
  hide: 1,
  restartServer: 1,
};
const NETWORKS = [
  'up',
  'up',
  'up',
  'down',
  'down',
  'lost_replies',
  'lost_replies',
  'silent',
  'portal',
];

const happening = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  tablet: fc.nat(1),
  pick: fc.noBias(fc.nat(9999)),
  secondsBefore: fc.noBias(fc.integer({ min: 1, max: 420 })),
});
export const happenings = fc.array(happening, { minLength: 50, maxLength: 70 });

const oneOf = (options, pick: number) => options[pick % options.length];

/** The taps that the door's screen offers now. */
function tapsOnOffer({ view: { band, useNow, extensions }, unreachableSince }) {
  const bookingId = band.current?.id;
  const ends = (choices) => choices.filter(({ fits }) => fits).map(({ end }) => end);
  return [
    ...band.openForCheckIn.map(({ id }) => ({ type: 'check_in', bookingId: id })),
    ...ends(extensions).map((end) => ({ type: 'extend', bookingId, end })),
    ...(band.state === 'in_use' ? [{ type: 'check_out', bookingId }] : []),
    ...ends(unreachableSince ? [] : useNow.slice(0, 2)).map((end) => ({
      type: 'instant_book',
      end,
    })),
  ];
}

async function noteEdit(record, { site }, day) {
  for (const { id, externalId } of await site.storedBookings()) {
    if (externalId === record.externalId) day.editedIds.add(id);
  }
}

const liveRecords = ({ site }) =>
  site.groupware
    .all()
    .filter(({ status, end }) => status !== 'cancelled' && Date.parse(end) > site.clock.now());

const KINDS = {
  tap({ tablet, pick, world, day }) {
    const state = tablet.door && tablet.state();
    const tap = state?.view && state.visible && oneOf(tapsOnOffer(state), pick);
    if (!tap) return;
    const taps = tablet.taps();
    const acknowledged = {
      check_in: () => taps.checkIn(tap.bookingId),
      check_out: () => taps.endMeeting(tap.bookingId),
      extend: () => taps.extend(tap.bookingId, tap.end),
      instant_book: () => taps.bookNow(tap.end, ''),
    }[tap.type]();
    const made = {
      ...tap,
      id: tablet.ids.at(-1),
      at: world.site.clock.now(),
      network: tablet.network,
    };
    acknowledged.then((tookEffect) => tookEffect && day.taps.push(made));
  },

  book({ pick, world: { site } }) {
    const start = ceilToMinute(site.clock.now()) + (pick % 30) * MINUTE;
    site.groupware.put({ start, end: start + oneOf([5, 15, 20, 30, 30, 45, 60], pick) * MINUTE });
  },

  async edit({ pick, world, day }) {
    const record = oneOf(liveRecords(world), pick);
    if (!record) return;
    await noteEdit(record, world, day);
    const start = Date.parse(record.start) + oneOf([0, 0, 10, 40, -10], pick) * MINUTE;
    world.site.groupware.put({ ...record, start, end: start + oneOf([15, 30, 60], pick) * MINUTE });
  },

  async cancel({ pick, world, day }) {
    const record = oneOf(liveRecords(world), pick);
    if (!record) return;
    await noteEdit(record, world, day);
    world.site.groupware.remove(record.externalId);
  },

  network: ({ tablet, pick }) => (tablet.network = oneOf(NETWORKS, pick)),

  async power({ tablet, pick }) {
    if (tablet.door && pick % 3 === 0) tablet.switchOff();
    else await tablet.restart();
  },

  hide: ({ tablet }) => tablet.door?.store.setState(({ visible }) => ({ visible: !visible })),
  restartServer: ({ world }) => world.restartServer(),
};

export async function play({ kind, tablet, pick, secondsBefore }, world, day) {
  await world.pass(secondsBefore * SECOND);
  await KINDS[kind]({ tablet: oneOf(day.tablets, tablet), pick, world, day });
  await world.settle();
  // Some taps and edits come before the server has next read the calendar.
  if (pick % 2 === 0) await world.site.sync();
  await world.site.runJob('everyMinute');
}
