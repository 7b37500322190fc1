import {
  dayNumber,
  daysAround,
  localDate,
  type Booking,
  type Interval,
  type RoomFacts,
  type Schedule,
} from '@doorplate/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { bookingFromRow } from '../db/rows';
import type { Database, Row } from '../db/tables';
import type { LinkedOrganisation } from './organisations';

/** A stored room, with what is needed to read it. */
export interface RoomAt {
  room: Row<'rooms'>;
  org: LinkedOrganisation;
  now: number;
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

export function scheduleOf(at: RoomAt, bookings: Booking[]): Schedule {
  const { room, org } = at;
  return {
    validUntil: validUntil(at),
    room: { ...room, active: room.active === 1 },
    settings: {
      ...org,
      graceMin: room.graceMin ?? org.defaultGraceMin,
      alarmLeadMin: room.alarmLeadMin ?? org.defaultAlarmLeadMin,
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

export async function bookingsIn(db: Database, roomId: string, span: Interval): Promise<Booking[]> {
  return (await selectBookingsIn(db, roomId, span).execute()).map(bookingFromRow);
}

export async function findBooking(db: Database, roomId: string, id: string) {
  const row = await selectBookings(db, roomId).where('id', '=', id).executeTakeFirst();
  return row && bookingFromRow(row);
}
