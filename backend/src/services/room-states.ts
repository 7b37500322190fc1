import {
  bandAt,
  daysAround,
  HOUR,
  instantChoices,
  type Band,
  type Booking,
  type FreeRoom,
  type LiveRoom,
} from '@doorplate/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { batchesOf, bookingFromRow, roomFromRow } from '../db/rows';
import type { Row } from '../db/tables';
import { isOnline } from './kiosk/presence';
import type { Tablet } from './kiosk/tablets';
import { loadOrganisation, type LinkedOrganisation } from './organisations';
import { byName, selectRooms } from './rooms';
import { scheduleOf } from './schedule';

async function withBands({ db, clock }: Context, org: LinkedOrganisation, rooms: Row<'rooms'>[]) {
  const now = clock.now();
  const bookingsByRoom = new Map(rooms.map(({ id }): [string, Booking[]] => [id, []]));
  for (const roomIds of batchesOf([...bookingsByRoom.keys()])) {
    const rows = await db
      .selectFrom('bookings')
      .selectAll()
      .where('roomId', 'in', roomIds)
      .where('end', '>', now)
      .where('start', '<', daysAround(now, org.timezone).end + HOUR)
      .execute();
    for (const row of rows) bookingsByRoom.get(row.roomId)?.push(bookingFromRow(row));
  }
  return rooms.map((room): { room: Row<'rooms'>; band: Band } => ({
    room,
    band: bandAt(scheduleOf({ room, org, now }, bookingsByRoom.get(room.id) ?? []), now),
  }));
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
  const paired = new Set(tablets.map(({ roomId }) => roomId));
  const online = new Set(
    tablets.filter((tablet) => isOnline(tablet, clock.now())).map(({ roomId }) => roomId),
  );
  const whyNoRelease = ({ id, active }: Row<'rooms'>): LiveRoom['cannotRelease'] => {
    if (!active) return 'inactive';
    if (!paired.has(id)) return 'no_tablet';
    return online.has(id) ? null : 'tablet_offline';
  };
  return rooms.map(({ room, band: { state, current, next } }) => ({
    ...roomFromRow(room),
    state,
    current,
    next,
    cannotRelease: whyNoRelease(room),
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
