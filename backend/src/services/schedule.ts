import {
  dayNumber,
  daysAround,
  localDate,
  type Booking,
  type DoorBooking,
  type Interval,
  type RoomFacts,
  type Schedule,
} from '@doorplate/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isAmong, prepared } from '../db/prepared';
import { bookingFromRow } from '../db/rows';
import type { Database, Row } from '../db/tables';
import { notFound } from '../lib/errors';
import { loadOrganisation, type LinkedOrganisation } from './organisations';

/** A stored room, with what is needed to read it. */
export interface RoomAt {
  room: Row<'rooms'>;
  org: LinkedOrganisation;
  now: number;
}

const readRoom = prepared((db, { roomId }: { roomId: string }) =>
  db.selectFrom('rooms').selectAll().where('id', '=', roomId),
);

export async function loadRoomAt(db: Database, roomId: string, now: number): Promise<RoomAt> {
  const [room] = await readRoom(db, { roomId });
  if (!room) throw notFound('room');
  return { room, org: await loadOrganisation(db, room.orgId), now };
}

const DAYS_AHEAD_ON_DOOR = 3;

export const doorSpan = ({ org, now }: RoomAt): Interval =>
  daysAround(now, org.timezone, 0, DAYS_AHEAD_ON_DOOR);

/** It reaches back as far as a tablet that has been offline can have shown. */
export const reviewSpan = ({ org, now }: RoomAt): Interval =>
  daysAround(now, org.timezone, DAYS_AHEAD_ON_DOOR + 1, DAYS_AHEAD_ON_DOOR);

/** The day is part of it, so it changes at midnight with nothing written. */
export const doorVersion = ({ room, org, now }: RoomAt): number =>
  room.version * 100_000 + dayNumber(localDate(now, org.timezone));

export const hasCalendar = ({ room, org }: Omit<RoomAt, 'now'>): boolean =>
  org.provider !== null && room.calendarResourceId !== null;

/** Until its calendar has been read, nothing is known of a room that has one. */
export function validUntil(at: RoomAt): number {
  const span = doorSpan(at);
  return hasCalendar(at) ? Math.min(span.end, at.room.importedUntil ?? span.start) : span.end;
}

export function scheduleOf(at: RoomAt, bookings: DoorBooking[]): Schedule {
  const { room, org } = at;
  return {
    validUntil: validUntil(at),
    room: { ...room, active: room.active === 1 },
    settings: {
      graceMin: room.graceMin ?? org.defaultGraceMin,
      alarmLeadMin: room.alarmLeadMin ?? org.defaultAlarmLeadMin,
      ...org,
    },
    bookings,
  };
}

export const factsOf = ({ room, org, now }: RoomAt, bookings: readonly Booking[]): RoomFacts => ({
  orgId: org.id,
  roomId: room.id,
  active: room.active === 1,
  graceMin: room.graceMin ?? org.defaultGraceMin,
  bookings,
  now,
  newId: randomUUID,
});

/** A door that shows "Schedule unavailable" offers no check-in, so it releases nothing. */
export const reviewFactsOf = (at: RoomAt, bookings: readonly Booking[]): RoomFacts => ({
  ...factsOf(at, bookings),
  active: at.room.active === 1 && at.now < validUntil(at),
});

export const selectBookings = (db: Database, roomId: string) =>
  db.selectFrom('bookings').selectAll().where('roomId', '=', roomId);

/** Spelled out, so that the index of live bookings can serve it. */
export const IS_LIVE = sql<boolean>`state in ('scheduled', 'checked_in')`;

export const selectBookingsIn = (db: Database, roomId: string, span: Interval) =>
  selectBookings(db, roomId).where('end', '>', span.start).where('start', '<', span.end);

const readBookingsIn = prepared((db, wanted: Interval & { roomId: string }) =>
  selectBookingsIn(db, wanted.roomId, wanted),
);

export const bookingsIn = async (db: Database, roomId: string, { start, end }: Interval) =>
  (await readBookingsIn(db, { roomId, start, end })).map(bookingFromRow);

// By id alone, or SQLite would read all of the room's bookings.
const readBookings = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where(isAmong(db, 'id', ids)),
);

export const findBookings = async (db: Database, roomId: string, ids: string[]) =>
  (await readBookings(db, { ids })).filter((row) => row.roomId === roomId).map(bookingFromRow);

export const findBooking = async (db: Database, roomId: string, id: string) =>
  (await findBookings(db, roomId, [id])).at(0);
