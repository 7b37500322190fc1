import { localDate, type Organisation } from '@doorplate/core';
import { completeRange, rangeProblem, type RangeFilter } from '@doorplate/core/usage';
import type { Database } from '../../db/tables';
import { invalidField, notFound } from '../../lib/errors';

export function checkedRange(filter: RangeFilter, { timezone }: Organisation, now: number) {
  const range = completeRange(filter, localDate(now, timezone));
  const problem = rangeProblem(range);
  if (problem) throw invalidField('to', problem);
  return range;
}

/** A removed room passes, because its history stays. */
export async function checkRoom(db: Database, orgId: string, { roomId }: RangeFilter) {
  if (roomId === undefined) return;
  await db
    .selectFrom('rooms')
    .select('id')
    .where('id', '=', roomId)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => notFound('room'));
}
