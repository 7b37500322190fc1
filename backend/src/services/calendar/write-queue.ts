import { DAY, MINUTE, SECOND } from '@doorplate/core';
import type { Context } from '../../context';
import type { Row } from '../../db/tables';
import { findBooking } from '../schedule';
import { explain, findLinkedRoom, forEachRoom, LONGEST_PAUSE, withGroupware } from './groupware';
import { importRoom } from './import';
import { GroupwareError } from './providers/provider';
import { assumeEntryGone, carryOut } from './write-back';

type Write = Row<'calendar_writes'>;

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 2 * MINUTE;
/** By then the meeting is long over, and the error has been in Settings for a week. */
const GIVE_UP_AFTER = 7 * DAY;

/** Returns whether the write has left the queue. */
async function attempt(context: Context, write: Write): Promise<boolean> {
  const { db, clock } = context;
  const room = await findLinkedRoom(context, write.roomId);
  const booking = await findBooking(db, write.roomId, write.bookingId);
  try {
    if (room && booking && clock.now() < write.end + GIVE_UP_AFTER) {
      await withGroupware(context, room, async (provider, calendar) => {
        const { writer } = provider;
        if (writer) await carryOut({ context, write, booking, provider, writer, calendar });
      });
    }
  } catch (error) {
    const backoff =
      Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** write.attempts) * (0.75 + Math.random() / 4);
    const asked = error instanceof GroupwareError ? (error.retryAfterMs ?? 0) : 0;
    await db
      .updateTable('calendar_writes')
      .set({
        attempts: write.attempts + 1,
        lastError: explain(context, error),
        nextAttemptAt: clock.now() + Math.ceil(Math.max(backoff, Math.min(asked, LONGEST_PAUSE))),
      })
      .where('id', '=', write.id)
      .execute();
    return false;
  }
  await db.deleteFrom('calendar_writes').where('id', '=', write.id).execute();
  return true;
}

/** In order for each booking: a write that fails holds back only that booking's later ones. */
async function drain(context: Context, roomId: string): Promise<Write[]> {
  const heldBack = new Set<string>();
  const done: Write[] = [];
  for (let seq = 0; ;) {
    // One at a time, because leaving a calendar empties the queue.
    const write = await context.db
      .selectFrom('calendar_writes')
      .selectAll()
      .where('roomId', '=', roomId)
      .where('seq', '>', seq)
      .orderBy('seq')
      .limit(1)
      .executeTakeFirst();
    if (!write) return done;
    seq = write.seq;
    const isDue = !heldBack.has(write.bookingId) && write.nextAttemptAt <= context.clock.now();
    if (isDue && (await attempt(context, write))) done.push(write);
    else heldBack.add(write.bookingId);
  }
}

/** Sends the room's due writes, unless another process is doing so. */
function writeRoomBack(context: Context, roomId: string): Promise<void> {
  const { cluster, calendar } = context;
  return calendar.writes.run(roomId, async () => {
    const lock = `calendar writes ${roomId}`;
    if (!(await cluster.tryLock(lock))) return;
    const done = await drain(context, roomId).finally(() => cluster.unlock(lock));
    // Seeing a released entry gone is what tells a later reinstatement from a stale copy.
    if (done.length === 0 || (await importRoom(context, roomId))) return;
    for (const write of done) if (write.kind === 'release') await assumeEntryGone(context, write);
  });
}

/** Takes its turn, so that a wave of releases floods neither the groupware nor the doors' database. */
export const writeBack = (context: Context, ...roomIds: string[]): Promise<void> =>
  forEachRoom(context, context.calendar.slots.writes, roomIds, (id) => writeRoomBack(context, id));

export async function writeBackAllRooms(
  context: Context,
  orgId: string,
  { skipBackoff = false } = {},
) {
  const { db, clock, calendar } = context;
  // Rooms that are waiting for their turn must not be queued again at every tick.
  if (!skipBackoff && calendar.slots.writes.pendingCount > 0) return;
  const ownRooms = db.selectFrom('rooms').select('id').where('orgId', '=', orgId);
  if (skipBackoff) {
    const due = { nextAttemptAt: clock.now() };
    await db.updateTable('calendar_writes').set(due).where('roomId', 'in', ownRooms).execute();
  }
  const rows = await db
    .selectFrom('calendar_writes')
    .select('roomId')
    .distinct()
    .where('nextAttemptAt', '<=', clock.now())
    .where('roomId', 'in', ownRooms)
    .execute();
  const roomIds = rows
    .map(({ roomId }) => roomId)
    .filter((id) => skipBackoff || !calendar.writes.isBusy(id));
  await writeBack(context, ...roomIds);
}
