import { WorkingTime } from '@doorplate/core/usage';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import { Lanes } from '../../lib/lanes';
import { changeRoom, type LockedRoom } from '../room-transaction';
import { summariseRun } from './summaries';

// What is left to rebuild is stored, so any process can carry on, also after a crash.

const BOOKINGS_PER_STEP = 550;
// One room is added up while another waits for the database or the disk.
const ROOMS_AT_ONCE = 2;

const roomIdsOf = (db: Database, orgId: string) =>
  db.selectFrom('rooms').select('id').where('orgId', '=', orgId);

/** For the transaction that changes what a day or a working hour is. */
export async function orderRebuild(trx: Database, orgId: string): Promise<void> {
  await trx
    .insertInto('summary_rebuilds')
    .columns(['roomId'])
    .expression(roomIdsOf(trx, orgId))
    .onConflict((conflict) => conflict.column('roomId').doUpdateSet({ doneUntil: null }))
    .execute();
}

/** Returns whether there is more to do for this room. */
async function rebuildStep(locked: LockedRoom): Promise<boolean> {
  const { trx, room } = locked;
  const owed = await trx
    .deleteFrom('summary_rebuilds')
    .where('roomId', '=', room.id)
    .returning('doneUntil')
    .executeTakeFirst();
  if (!owed) return false;
  if (owed.doneUntil === null) {
    await trx.deleteFrom('day_summaries').where('roomId', '=', room.id).execute();
  }
  const next = trx
    .selectFrom('bookings')
    .select(['start', 'end'])
    .where('roomId', '=', room.id)
    .where('end', '>', owed.doneUntil ?? Number.MIN_SAFE_INTEGER)
    // Of those that end together, the earliest must be in the step, so that its days cover them all.
    .orderBy('end')
    .orderBy('start')
    .limit(BOOKINGS_PER_STEP);
  const { count, start, end } = await trx
    .selectFrom(next.as('next'))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min('start').as('start'),
      fn.max('end').as('end'),
    ])
    .executeTakeFirstOrThrow();
  if (count === 0) return false;
  const time = new WorkingTime(locked.org);
  await summariseRun(locked, time.runOver({ start, end }), time);
  if (count < BOOKINGS_PER_STEP) return false;
  await trx.insertInto('summary_rebuilds').values({ roomId: room.id, doneUntil: end }).execute();
  return true;
}

async function rebuildOwedRooms(context: Context, orgId: string): Promise<void> {
  const { db, background } = context;
  const owed = await db
    .selectFrom('summary_rebuilds')
    .select('roomId')
    .where('roomId', 'in', roomIdsOf(db, orgId))
    .execute();
  await pLimit(ROOMS_AT_ONCE).map(owed, async ({ roomId }) => {
    do {
      await setImmediate();
      background.signal.throwIfAborted();
    } while (await changeRoom(context, roomId, rebuildStep));
  });
}

const rebuilds = new WeakMap<Context, Lanes>();

/** Ends once every rebuild that was ordered before this call is done. */
export function finishRebuild(context: Context, orgId: string): Promise<void> {
  const lanes = rebuilds.get(context) ?? new Lanes();
  rebuilds.set(context, lanes);
  return lanes.run(orgId, () => rebuildOwedRooms(context, orgId));
}
