import { dateSpan, type Interval, type Organisation, type RoomEventDetail } from '@doorplate/core';
import {
  arrivedLate,
  reportedName,
  type BookingStory,
  type LogFilter,
  type LoggedEvent,
  type LogPage,
  type LogQuery,
} from '@doorplate/core/usage';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import { bookingFromRow } from '../../db/rows';
import type { Database } from '../../db/tables';
import { notFound } from '../../lib/errors';
import { loadOrganisation } from '../organisations';
import { checkedRange, checkRoom } from './scope';

export interface LogScope extends Pick<LogFilter, 'roomId' | 'type'> {
  org: Organisation;
  span: Interval;
}

const ALL_TIME = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

// Titles are joined and never copied, so a meeting that turns private leaves none in the log.
const selectEvents = (db: Database) =>
  db
    .selectFrom('room_events as event')
    .leftJoin('rooms', 'rooms.id', 'event.roomId')
    .leftJoin('bookings', 'bookings.id', 'event.bookingId')
    .leftJoin('devices', 'devices.id', 'event.deviceId')
    .selectAll('event')
    .select(['rooms.name as roomName', 'rooms.deletedAt', 'devices.label as deviceLabel'])
    .select(['bookings.title', 'bookings.organiserName']);

type EventRow = InferResult<ReturnType<typeof selectEvents>>[number];

// Field by field, because spreading a row takes several times as long, and an export has a million.
const eventFromRow = (row: EventRow): LoggedEvent => ({
  id: row.id,
  orgId: row.orgId,
  roomId: row.roomId,
  bookingId: row.bookingId,
  deviceId: row.deviceId,
  type: row.type,
  at: row.at,
  receivedAt: row.receivedAt,
  detail: JSON.parse(row.detail) as RoomEventDetail,
  roomName: reportedName(row.roomName ?? '', row.deletedAt),
  title: row.title,
  organiserName: row.organiserName,
  deviceLabel: row.deviceLabel,
  arrivedLate: arrivedLate(row),
});

/** With neither date, the log reaches back to its first event. */
export async function logScope(context: Context, orgId: string, filter: LogFilter) {
  const org = await loadOrganisation(context.db, orgId);
  const range = (filter.from ?? filter.to) && checkedRange(filter, org, context.clock.now());
  await checkRoom(context.db, orgId, filter);
  const span = range ? dateSpan(range.from, range.to, org.timezone) : ALL_TIME;
  return { org, span, roomId: filter.roomId, type: filter.type } satisfies LogScope;
}

export async function readLogPage(
  db: Database,
  { org, span, roomId, type }: LogScope,
  { cursor, limit }: Pick<LogQuery, 'cursor' | 'limit'>,
): Promise<LogPage> {
  // One upper bound only: given two, SQLite may walk the index from the wrong one.
  const [at = span.end, seq = 0] = cursor?.split('_').map(Number) ?? [];
  const [beforeAt, beforeSeq] = at < span.end ? [at, seq] : [span.end, 0];
  let query = selectEvents(db)
    .where(roomId ? 'event.roomId' : 'event.orgId', '=', roomId ?? org.id)
    .where('event.at', '>=', span.start)
    .where(sql<boolean>`(event.at, event.seq) < (${beforeAt}, ${beforeSeq})`);
  if (type) query = query.where('event.type', '=', type);
  const rows = await query
    .orderBy('event.at', 'desc')
    .orderBy('event.seq', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    events: rows.slice(0, limit).map(eventFromRow),
    nextCursor: last ? `${last.at}_${last.seq}` : null,
  };
}

export async function readStory(db: Database, orgId: string, id: string): Promise<BookingStory> {
  const booking = await db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => notFound('booking'));
  const rows = await selectEvents(db)
    .where('event.bookingId', '=', id)
    .orderBy('event.at')
    .orderBy('event.seq')
    .execute();
  return { booking: bookingFromRow(booking), events: rows.map(eventFromRow) };
}
