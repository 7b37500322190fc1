import { reviewBookings, type TabletPresence } from '@doorplate/core';
import type { Context } from '../../context';
import { reviewRoom } from '../review';
import type { DoorView } from './door-view';
import type { Tablet } from './tablets';

/** The tablet has the current snapshot, or is about to get it. Acts on what that means. */
export function deliver(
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
