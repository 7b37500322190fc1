import { localDate, type Organisation } from '@doorplate/core';
import {
  completeRange,
  rangeProblem,
  reportedName,
  type FilterChoices,
  type RangeFilter,
} from '@doorplate/core/usage';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import { invalidField, notFound } from '../../lib/errors';
import { loadOrganisation } from '../organisations';
import { byName } from '../rooms';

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

export async function readChoices({ db, clock }: Context, orgId: string): Promise<FilterChoices> {
  const { timezone } = await loadOrganisation(db, orgId);
  const rooms = await db
    .selectFrom('rooms')
    .select(['id', 'name', 'deletedAt'])
    .where('orgId', '=', orgId)
    .execute();
  rooms.sort((a, b) => Number(a.deletedAt !== null) - Number(b.deletedAt !== null) || byName(a, b));
  return {
    today: localDate(clock.now(), timezone),
    rooms: rooms.map(({ id, name, deletedAt }) => ({ id, name: reportedName(name, deletedAt) })),
  };
}
