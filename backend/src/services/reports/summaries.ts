import type { Booking, Interval } from '@doorplate/core';
import {
  COUNTED_FIELDS,
  storedDaysOf,
  storesAlike,
  summariesToStore,
  WorkingTime,
  type CountedBooking,
} from '@doorplate/core/usage';
import type { InferResult } from 'kysely';
import { batchesOf } from '../../db/rows';
import type { Database } from '../../db/tables';
import type { LockedRoom } from '../room-transaction';

export const selectCounted = (db: Database) => db.selectFrom('bookings').select(COUNTED_FIELDS);

export const selectCountedIn = (db: Database, span: Interval) =>
  selectCounted(db).where('end', '>', span.start).where('start', '<', span.end);

type CountedRow = InferResult<ReturnType<typeof selectCounted>>[number];

export const countedFromRow = (row: CountedRow): CountedBooking => ({
  ...row,
  allDay: row.allDay === 1,
});

/** Works out afresh every day that these bookings of the room have a part in. */
export async function summariseDaysOf(
  { trx, room, org }: LockedRoom,
  touching: readonly CountedBooking[],
): Promise<void> {
  const time = new WorkingTime(org);
  for (const run of storedDaysOf(touching, time)) {
    const rows = await selectCountedIn(trx, time.spanOf(run))
      .where('roomId', '=', room.id)
      .execute();
    await trx
      .deleteFrom('day_summaries')
      .where('roomId', '=', room.id)
      .where((eb) => eb.between('day', run.first, run.last))
      .execute();
    for (const batch of batchesOf(summariesToStore(rows.map(countedFromRow), run, time))) {
      const summaries = batch.map((summary) => ({ ...summary, roomId: room.id }));
      await trx.insertInto('day_summaries').values(summaries).execute();
    }
  }
}

/** For bookings that have just been saved. A change that moves no figure costs no query. */
export function keepSummaries(
  locked: LockedRoom,
  saved: readonly Booking[],
  before: ReadonlyMap<string, Booking>,
): Promise<void> {
  const touching = saved.flatMap((after) => {
    const earlier = before.get(after.id);
    if (!earlier) return [after];
    return storesAlike(earlier, after) ? [] : [earlier, after];
  });
  return summariseDaysOf(locked, touching);
}
