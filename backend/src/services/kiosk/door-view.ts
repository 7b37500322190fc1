import {
  blocksRoom,
  byStart,
  daysAround,
  MINUTE,
  overlaps,
  reviewBookings,
  schedule,
  type Booking,
  type RoomFacts,
} from '@doorplate/core';
import type { Context } from '../../context';
import { loadOrganisation } from '../organisations';
import {
  bookingsIn,
  doorSpan,
  doorVersion,
  reviewFactsOf,
  reviewSpan,
  scheduleOf,
} from '../schedule';
import type { Tablet } from './tablets';

/** What a room's polls need, kept for as long as the room's revision stands. */
export interface DoorView {
  revision: number;
  builtAt: number;
  expiresAt: number;
  version: number;
  horizon: number;
  midnight: number;
  /** The snapshot's fields but the first three, as JSON with no opening brace. */
  scheduleJson: string;
  /** It holds only the bookings that a poll might change before the view expires. */
  facts: RoomFacts;
}

export type DoorViewCache = Map<string, DoorView>;

const VIEW_LIFETIME = 30 * MINUTE;

async function buildView({ db, clock }: Context, roomId: string): Promise<DoorView> {
  // The room is read first: a change in between then shows as a newer version at the next poll.
  const room = await db
    .selectFrom('rooms')
    .selectAll()
    .where('id', '=', roomId)
    .executeTakeFirstOrThrow();
  const at = { room, org: await loadOrganisation(db, room.orgId), now: clock.now() };
  const bookings = await bookingsIn(db, roomId, reviewSpan(at));

  const span = doorSpan(at);
  const shown = bookings.filter((each) => each.state !== 'cancelled' && overlaps(each, span));
  const delivery = { version: doorVersion(at), horizon: span.end };
  const midnight = daysAround(at.now, at.org.timezone).end;
  const expiresAt = Math.min(at.now + VIEW_LIFETIME, midnight);

  const unsettled = reviewBookings(reviewFactsOf(at, bookings), [], delivery).bookings;
  const mightChange = (booking: Booking) =>
    blocksRoom(booking) &&
    (booking.start < expiresAt + MINUTE || unsettled.some(({ id }) => id === booking.id));

  return {
    ...delivery,
    revision: room.revision,
    builtAt: at.now,
    expiresAt,
    midnight,
    scheduleJson: JSON.stringify(schedule.encode(scheduleOf(at, shown.sort(byStart)))).slice(1),
    facts: reviewFactsOf(at, bookings.filter(mightChange)),
  };
}

export async function rebuildView(context: Context, roomId: string): Promise<DoorView> {
  const view = await buildView(context, roomId);
  context.doorViews.set(roomId, view);
  return view;
}

export async function viewFor(context: Context, tablet: Tablet): Promise<DoorView> {
  const view = context.doorViews.get(tablet.roomId);
  const now = context.clock.now();
  const stands =
    view?.revision === tablet.roomRevision && view.builtAt <= now && now < view.expiresAt;
  return stands ? view : rebuildView(context, tablet.roomId);
}
