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
import { bookingFromRow } from '../../db/rows';
import { loadOrganisation } from '../organisations';
import {
  IS_LIVE,
  selectBookingsIn,
  doorSpan,
  doorVersion,
  reviewFactsOf,
  reviewSpan,
  scheduleOf,
} from '../schedule';

/** What a room's polls need, kept for as long as the room's revision stands. */
export interface DoorView {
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

export type DoorViewCache = Map<string, { revision: number; view: Promise<DoorView> }>;

const VIEW_LIFETIME = 30 * MINUTE;

async function buildView({ db, clock }: Context, roomId: string): Promise<DoorView> {
  // The room is read first: a change in between then shows as a newer version at the next poll.
  const room = await db
    .selectFrom('rooms')
    .selectAll()
    .where('id', '=', roomId)
    .executeTakeFirstOrThrow();
  const at = { room, org: await loadOrganisation(db, room.orgId), now: clock.now() };
  const span = doorSpan(at);
  const rows = await selectBookingsIn(db, roomId, reviewSpan(at))
    .where((eb) => eb.or([eb('end', '>', span.start), IS_LIVE]))
    .where('state', '!=', 'cancelled')
    .execute();
  const bookings = rows.map(bookingFromRow);

  const shown = bookings.filter((each) => overlaps(each, span));
  const delivery = { version: doorVersion(at), horizon: span.end };
  const midnight = daysAround(at.now, at.org.timezone).end;
  const expiresAt = Math.min(at.now + VIEW_LIFETIME, midnight);

  const unsettled = reviewBookings(reviewFactsOf(at, bookings), [], delivery).bookings;
  const mightChange = (booking: Booking) =>
    blocksRoom(booking) &&
    (booking.start < expiresAt + MINUTE || unsettled.some(({ id }) => id === booking.id));

  return {
    ...delivery,
    builtAt: at.now,
    expiresAt,
    midnight,
    scheduleJson: JSON.stringify(schedule.encode(scheduleOf(at, shown.sort(byStart)))).slice(1),
    facts: reviewFactsOf(at, bookings.filter(mightChange)),
  };
}

/** A view that is no older than the revision. A room's tablets share it, also while it is built. */
export async function viewOf(
  context: Context,
  roomId: string,
  revision: number,
): Promise<DoorView> {
  const { doorViews, clock } = context;
  const cached = doorViews.get(roomId);
  if (cached?.revision === revision) {
    const view = await cached.view;
    const now = clock.now();
    if (view.builtAt <= now && now < view.expiresAt) return view;
  }
  const view = buildView(context, roomId);
  doorViews.set(roomId, { revision, view });
  view.catch(() => doorViews.delete(roomId));
  return view;
}
