import {
  bandAt,
  checkInOpensAt,
  daysAround,
  groupBy,
  HOUR,
  instantChoices,
  type Band,
  type FreeRoom,
  type Interval,
  type LiveRoom,
  type TabletPresence,
} from '@doorplate/core';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { isAmong, prepared } from '../db/prepared';
import { batchesOf, DOOR_FIELDS, doorBookingFromRow, roomFromRow } from '../db/rows';
import type { Row } from '../db/tables';
import { isOnline } from './kiosk/presence';
import type { Tablet } from './kiosk/tablets';
import { loadOrganisation, type LinkedOrganisation } from './organisations';
import { byName, selectRooms } from './rooms';
import { scheduleOf } from './schedule';

const readDoorBookings = prepared((db, wanted: Interval & { roomIds: string[] }) =>
  db
    .selectFrom('bookings')
    .select(['roomId', ...DOOR_FIELDS])
    .where(isAmong(db, 'roomId', wanted.roomIds))
    .where('end', '>', wanted.start)
    .where('start', '<', wanted.end),
);

async function withBands({ db, clock }: Context, org: LinkedOrganisation, rooms: Row<'rooms'>[]) {
  const now = clock.now();
  const end = daysAround(now, org.timezone).end + HOUR;
  const bands: { room: Row<'rooms'>; band: Band }[] = [];
  for (const batch of batchesOf(rooms)) {
    // Tablets are answered in between.
    if (bands.length > 0) await setImmediate();
    const rows = await readDoorBookings(db, {
      roomIds: batch.map(({ id }) => id),
      start: now,
      end,
    });
    const rowsByRoom = groupBy(rows, ({ roomId }) => [roomId]);
    for (const room of batch) {
      const bookings = (rowsByRoom.get(room.id) ?? []).map(doorBookingFromRow);
      bands.push({ room, band: bandAt(scheduleOf({ room, org, now }, bookings), now) });
    }
  }
  return bands;
}

export async function listLiveRooms(context: Context, orgId: string): Promise<LiveRoom[]> {
  const { db, clock, presence } = context;
  const org = await loadOrganisation(db, orgId);
  const rooms = await withBands(
    context,
    org,
    (await selectRooms(db, orgId).execute()).sort(byName),
  );
  const tablets = await presence.tablets(db, 'orgId', orgId);
  const tabletsByRoom = groupBy(tablets, ({ roomId }) => [roomId]);
  const whyNoRelease = (
    room: Row<'rooms'>,
    current: Band['current'],
  ): LiveRoom['cannotRelease'] => {
    const now = clock.now();
    const own = tabletsByRoom.get(room.id);
    if (!room.active) return 'inactive';
    if (!own) return 'no_tablet';
    const offline = own.filter((tablet) => !isOnline(tablet, now));
    // One that went quiet after check-in opened may hold a check-in, so the release waits for it.
    const isAwaited = ({ lastSeenAt }: TabletPresence) =>
      current?.state === 'scheduled' && lastSeenAt >= checkInOpensAt(current);
    return offline.length === own.length || offline.some(isAwaited) ? 'tablet_offline' : null;
  };
  return rooms.map(({ room, band: { state, current, next } }) => ({
    state,
    current,
    next,
    cannotRelease: whyNoRelease(room, current),
    ...roomFromRow(room),
  }));
}

const FREE_ROOMS_SHOWN = 3;

/** Other rooms that could be booked now, closest in size first. */
export async function listFreeRooms(context: Context, tablet: Tablet): Promise<FreeRoom[]> {
  const { db, clock } = context;
  const org = await loadOrganisation(db, tablet.orgId);
  const ownSize = db
    .selectFrom('rooms as own')
    .select('own.capacity')
    .where('own.id', '=', tablet.roomId);
  const candidates = selectRooms(db, org.id)
    .where('id', '!=', tablet.roomId)
    .where('active', '=', 1)
    .orderBy(sql`abs(capacity - ${ownSize})`)
    .orderBy('capacity', 'desc')
    .orderBy('name')
    .orderBy('id');

  const free: FreeRoom[] = [];
  // The nearest few nearly always include three free ones, so a large site is seldom read whole.
  for (let offset = 0, size = 12; free.length < FREE_ROOMS_SHOWN; offset += size, size *= 4) {
    const rooms = await candidates.limit(size).offset(offset).execute();
    for (const { room, band } of await withBands(context, org, rooms)) {
      if (instantChoices(band, clock.now()).length === 0) continue;
      free.push({ name: room.name, capacity: room.capacity, until: band.next?.start ?? null });
    }
    if (rooms.length < size) break;
  }
  return free.slice(0, FREE_ROOMS_SHOWN);
}
