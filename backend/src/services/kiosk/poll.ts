import {
  heartbeat,
  reviewBookings,
  SECOND,
  type PollQuery,
  type TabletPresence,
} from '@doorplate/core';
import type { Context } from '../../context';
import { flag } from '../../db/rows';
import { reviewRoom } from '../review';
import type { DoorView } from './door-view';
import { identifyTablet, type Tablet } from './tablets';

function reply(context: Context, tablet: Tablet, view: DoorView, since?: number) {
  const { version, scheduleJson } = view;
  const { calendarSyncedAt } = tablet;
  const head = JSON.stringify(
    heartbeat.encode({ version, serverTime: context.clock.now(), calendarSyncedAt }),
  );
  if (since === version) return Buffer.from(head);
  // Two JSON objects, joined into one.
  return Buffer.concat([Buffer.from(`${head.slice(0, -1)},`), scheduleJson.subarray(1)]);
}

/** Notes a request that is not a poll. It says nothing of whether anybody has checked in. */
export function noteContact({ presence, clock }: Context, { id }: Tablet): void {
  const unsaid = { askedAt: null, awakeSince: null, appVersion: null, canSound: null };
  presence.note({ deviceId: id, lastSeenAt: clock.now(), ...unsaid });
}

/** The tablet has the current snapshot, or is about to get it. Acts on what that means. */
function deliver(
  context: Context,
  { roomId, roomRevision }: Tablet,
  heard: { askedAt: number | null; awakeSince: number; replaces?: number },
): Promise<DoorView> {
  const { db, clock, presence, cluster, doorViews, deliveries, reviewSlots } = context;
  // In turn, or a room's tablets would each open a transaction for the same change.
  return deliveries.take(roomId, async () => {
    const view = await doorViews.of(roomId, roomRevision);
    const facts = { ...view.facts, now: clock.now() };
    const delivery = { version: view.version, horizon: view.span.end, replaces: heard.replaces };
    const dueWith = (tablets: TabletPresence[]) =>
      reviewBookings(facts, tablets, delivery).bookings;

    // Other tablets can only hold a change back, so this one alone shows whether any is possible.
    const possible = dueWith([{ lastSeenAt: facts.now, ...heard }]);
    if (possible.length === 0) return view;
    // The room's other tablet may ask another process, which must know that this one has asked.
    const mayRelease = possible.some(({ state }) => state === 'auto_cancelled');
    if (mayRelease && cluster.mayHaveOthers) await presence.flush();
    return reviewSlots(async () => {
      const due = dueWith(await presence.tablets(db, 'roomId', roomId));
      if (due.length === 0) return view;
      return doorViews.of(roomId, await reviewRoom(context, roomId, due, heard));
    });
  });
}

/** The whole snapshot, as the answer to something that the tablet did. */
export async function currentSnapshot(context: Context, { secretHash }: Tablet): Promise<Buffer> {
  const tablet = await identifyTablet(context, secretHash);
  return reply(context, tablet, await deliver(context, tablet, { askedAt: null, awakeSince: 0 }));
}

/** A waiting poll ends at a deadline, so that the tablet asks again and the no-show is released. */
function nextMoment({ facts, midnight }: DoorView, arrivedAt: number): number {
  const deadlines = facts.bookings.flatMap(({ state, checkInDeadline }) =>
    state === 'scheduled' && checkInDeadline !== null && checkInDeadline > arrivedAt
      ? checkInDeadline
      : [],
  );
  return Math.min(midnight, ...deadlines);
}

export async function answerPoll(context: Context, tablet: Tablet, query: PollQuery) {
  const { since, wait = 0, pending, appVersion = null, canSound } = query;
  const arrivedAt = context.clock.now();
  const heard = {
    askedAt: pending ? null : arrivedAt,
    awakeSince: Math.min(arrivedAt, query.awakeSince ?? tablet.pairedAt),
  };
  context.presence.note({
    deviceId: tablet.id,
    lastSeenAt: arrivedAt,
    appVersion,
    canSound: canSound === undefined ? null : flag(canSound),
    ...heard,
  });

  const view = await deliver(context, tablet, { replaces: since || undefined, ...heard });
  if (since !== view.version || wait === 0) return reply(context, tablet, view, since);

  const untilNextMoment = nextMoment(view, arrivedAt) - context.clock.now();
  await context.watchers.wait(
    tablet.roomId,
    tablet.watchMark,
    Math.min(wait * SECOND, untilNextMoment),
  );
  // This reply may never arrive, so it counts as received only at the tablet's next request.
  const stillPaired = await identifyTablet(context, tablet.secretHash);
  return reply(
    context,
    stillPaired,
    await context.doorViews.of(tablet.roomId, stillPaired.roomRevision),
    since,
  );
}
