import { heartbeat, SECOND, type PollQuery } from '@doorplate/core';
import type { Context } from '../../context';
import { flag } from '../../db/rows';
import { deliver } from './delivery';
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
