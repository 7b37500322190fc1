import type { Booking, Interval } from '@doorplate/core';
import {
  COUNTED_FIELDS,
  storedDaysOf,
  storesAlike,
  summariesToStore,
  WorkingTime,
  type CountedBooking,
  type DayRun,
} from '@doorplate/core/usage';
import type { InferResult } from 'kysely';
import { prepared } from '../../db/prepared';
import { batchesOf } from '../../db/rows';
import type { Database } from '../../db/tables';
import type { LockedRoom } from '../room-transaction';

const selectCounted = (db: Database) => db.selectFrom('bookings').select(COUNTED_FIELDS);

export const selectCountedIn = (db: Database, span: Interval) =>
  selectCounted(db).where('end', '>', span.start).where('start', '<', span.end);

type CountedRow = InferResult<ReturnType<typeof selectCounted>>[number];

export const countedFromRow = (row: CountedRow): CountedBooking => ({
  ...row,
  allDay: row.allDay === 1,
});

const readCounted = prepared((db, wanted: Interval & { roomId: string }) =>
  selectCountedIn(db, wanted).where('roomId', '=', wanted.roomId),
);

const deleteSummaries = prepared((db, { roomId, first, last }: DayRun & { roomId: string }) =>
  db
    .deleteFrom('day_summaries')
    .where('roomId', '=', roomId)
    .where((eb) => eb.between('day', first, last)),
);

/** Works the room's days out afresh from its bookings, and stores them. */
export async function summariseRun({ trx, room }: LockedRoom, run: DayRun, time: WorkingTime) {
  const rows = await readCounted(trx, { roomId: room.id, ...time.spanOf(run) });
  await deleteSummaries(trx, { roomId: room.id, ...run });
  for (const batch of batchesOf(summariesToStore(rows.map(countedFromRow), run, time))) {
    const summaries = batch.map((summary) => ({ roomId: room.id, ...summary }));
    await trx.insertInto('day_summaries').values(summaries).execute();
  }
}

/** For bookings that have just been saved. A change that moves no figure costs no query. */
export async function keepSummaries(
  locked: LockedRoom,
  saved: readonly Booking[],
  before: ReadonlyMap<string, Booking>,
): Promise<void> {
  const touching = saved.flatMap((after) => {
    const earlier = before.get(after.id);
    if (!earlier) return [after];
    return storesAlike(earlier, after) ? [] : [earlier, after];
  });
  const time = new WorkingTime(locked.org);
  for (const run of storedDaysOf(touching, time)) await summariseRun(locked, run, time);
}
