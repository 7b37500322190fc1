import type { Booking, Interval } from '@doorplate/core';
import { prepared } from '../../db/prepared';
import { bookingFromRow } from '../../db/rows';
import type { Database } from '../../db/tables';
import type { Clock } from '../../lib/clock';
import {
  doorVersion,
  IS_LIVE,
  loadRoomAt,
  reviewSpan,
  selectBookingsIn,
  type RoomAt,
} from '../schedule';
import { emptyView, withBookings, type DoorView } from './door-view';

const readBookings = prepared((db, wanted: Interval & { roomId: string; today: number }) =>
  selectBookingsIn(db, wanted.roomId, wanted)
    .where((eb) => eb.or([eb('end', '>', wanted.today), IS_LIVE]))
    .where('state', '!=', 'cancelled'),
);

/** Each room's latest view, and the revision that it is no older than. */
export class DoorViews {
  readonly #latest = new Map<string, { revision: number; view: Promise<DoorView> }>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async #read(roomId: string): Promise<DoorView> {
    // The room is read first: a change in between then shows as a newer version at the next poll.
    const at = await loadRoomAt(this.db, roomId, this.clock.now());
    const view = emptyView(at);
    const rows = await readBookings(this.db, { roomId, today: view.span.start, ...reviewSpan(at) });
    return withBookings(view, rows.map(bookingFromRow));
  }

  #keep(roomId: string, revision: number, view: Promise<DoorView>): Promise<DoorView> {
    this.#latest.set(roomId, { revision, view });
    view.catch(() => this.forget(roomId));
    return view;
  }

  /** A room's tablets share its view, also while it is being read. */
  async of(roomId: string, revision: number): Promise<DoorView> {
    const latest = this.#latest.get(roomId);
    if (latest && latest.revision >= revision) {
      const view = await latest.view.catch(() => null);
      const now = this.clock.now();
      if (view && view.builtAt <= now && now < view.expiresAt) return view;
    }
    return this.#keep(roomId, revision, this.#read(roomId));
  }

  /**
   * For a transaction that changes only bookings, so that the others need not be read again. Call it
   * before the commit, since a tablet can see the new revision before this process hears back.
   */
  advance({ room, org }: RoomAt, saved: readonly Booking[], commit: Promise<unknown>): void {
    const latest = this.#latest.get(room.id);
    if (latest?.revision !== room.revision - 1) return;
    const advanced = Promise.all([latest.view, commit]).then(([view]) =>
      withBookings({ ...view, version: doorVersion({ room, org, now: view.builtAt }) }, saved),
    );
    void this.#keep(room.id, room.revision, advanced);
  }

  forget(roomId: string): void {
    this.#latest.delete(roomId);
  }

  forgetAll(): void {
    this.#latest.clear();
  }
}
