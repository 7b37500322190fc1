import {
  summariseDays,
  type CountedBooking,
  type DayRun,
  type UsageLedger,
  type WorkingTime,
} from '@doorplate/core/usage';
import { sql } from 'kysely';
import type { Database } from '../../db/tables';
import { slicesOf } from './slices';
import { countedFromRow, selectCountedIn } from './summaries';

export interface Reading {
  db: Database;
  time: WorkingTime;
  now: number;
}

const SUMMARIES_PER_SLICE = 4500;
const LIVE_DAYS_PER_SLICE = 100;

/** Groups rooms by their first day that can still change with time alone: today, for most. */
export async function byFirstLiveDay({ db, time, now }: Reading, roomIds: string[]) {
  const today = time.dayAt(now);
  const begun = db
    .selectFrom('bookings')
    .select(['roomId', 'start'])
    .where('start', '<', today.start);
  const unfinished = await begun
    .where('state', '=', 'checked_in')
    .unionAll(begun.where('state', 'in', ['scheduled', 'completed']).where('end', '>', now))
    .execute();
  const starts = new Map<string, number>();
  for (const { roomId, start } of unfinished) {
    starts.set(roomId, Math.min(start, starts.get(roomId) ?? now));
  }
  const groups = new Map<number, string[]>();
  for (const roomId of roomIds) {
    const { number } = time.dayAt(starts.get(roomId) ?? now);
    if (!groups.get(number)?.push(roomId)) groups.set(number, [roomId]);
  }
  return groups;
}

function readStored({ db }: Reading, roomIds: string[], run: DayRun, withHours: boolean) {
  return db
    .selectFrom('day_summaries')
    .select('roomId')
    .select(sql<string>`string_agg(tally, ',')`.as('tally'))
    .select((withHours ? sql<string | null>`string_agg(hours, ',')` : sql<null>`null`).as('hours'))
    .where('roomId', 'in', roomIds)
    .where((eb) => eb.between('day', run.first, run.last))
    .groupBy('roomId')
    .execute();
}

async function readLive({ db, time, now }: Reading, roomIds: string[], run: DayRun) {
  const rows = await selectCountedIn(db, time.spanOf(run))
    .select('roomId')
    .where('roomId', 'in', roomIds)
    .execute();
  const byRoom = new Map(roomIds.map((roomId): [string, CountedBooking[]] => [roomId, []]));
  for (const row of rows) byRoom.get(row.roomId)?.push(countedFromRow(row));
  return [...byRoom].flatMap(([roomId, bookings]) =>
    summariseDays(bookings, run, time, now).map((summary) => ({ ...summary, roomId })),
  );
}

/** Fills the ledger from the stored summaries, and from bookings for the days that are live. */
export async function readDays(
  reading: Reading,
  groups: Map<number, string[]>,
  ledger: UsageLedger,
  { withHours }: { withHours: boolean },
): Promise<void> {
  const { first, last } = ledger.run;
  // An early check-in can reach past midnight.
  const tomorrow = reading.time.dayAt(reading.now).number + 1;
  for (const [firstLive, roomIds] of groups) {
    const settled = { first, last: Math.min(last, firstLive - 1) };
    for await (const slice of slicesOf(roomIds, settled, SUMMARIES_PER_SLICE)) {
      const stored = await readStored(reading, slice.roomIds, slice.run, withHours);
      for (const days of stored) ledger.addDays(days.roomId, days);
    }
    const live = { first: Math.max(first, firstLive), last: Math.min(last, tomorrow) };
    for await (const slice of slicesOf(roomIds, live, LIVE_DAYS_PER_SLICE)) {
      const summaries = await readLive(reading, slice.roomIds, slice.run);
      for (const day of summaries) ledger.addDays(day.roomId, day);
    }
  }
}
