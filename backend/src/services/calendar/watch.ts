import { SECOND } from '@doorplate/core';
import type { Context } from '../../context';
import { ONLINE_WITHIN } from '../kiosk/presence';
import { findLinkedRoom, forEachRoom, linkedProvider, withGroupware } from './groupware';
import { importRoom, importWindow, markOf } from './import';
import { GroupwareError } from './providers/provider';

export const WATCH_TICK_SECONDS = 2;
// A tick that comes a little early must not cost a room its turn.
const CHECK_EVERY = 19 * SECOND;
const SLOWEST_PACE = 1 / 32;
const PACE_REGAINED_PER_TICK = 0.02;

async function checkRoom(context: Context, roomId: string): Promise<void> {
  const { calendar: state, clock } = context;
  const room = await findLinkedRoom(context, roomId);
  if (!room) return;
  const window = importWindow(clock.now(), room.timezone);
  try {
    const mark = await withGroupware(
      context,
      room,
      async (provider, calendar) =>
        (await provider.changeMark?.(calendar, window)) ??
        markOf(await provider.read(calendar, window)),
    );
    if (mark === state.marks.get(roomId)) return;
    // The mark is older than the import's read, so a change between the two shows next time.
    if (await importRoom(context, roomId)) state.marks.set(roomId, mark);
  } catch (error) {
    // The full import reports failures. Here they only slow the checks down.
    if (!(error instanceof GroupwareError)) throw error;
    if (error.fault === 'throttled') state.checkPace = Math.max(SLOWEST_PACE, state.checkPace / 2);
  }
}

/** One tick: checks the rooms whose tablets are online, longest unchecked first, within the quota. */
export async function checkForChanges(context: Context, orgId: string): Promise<void> {
  const { db, clock, presence, calendar: state } = context;
  const provider = await linkedProvider(context, orgId).catch(() => null);
  if (!provider) return;
  const now = clock.now();
  await presence.flush();
  const rooms = await db
    .selectFrom('devices')
    .innerJoin('presence', 'presence.deviceId', 'devices.id')
    .innerJoin('rooms', 'rooms.id', 'devices.roomId')
    .select('rooms.id')
    .distinct()
    .where('rooms.orgId', '=', orgId)
    .where('calendarResourceId', 'is not', null)
    .where('lastSeenAt', '>=', now - ONLINE_WITHIN)
    .execute();

  const checkedAt = (roomId: string) => state.checkedAt.get(roomId) ?? 0;
  const isFree = (roomId: string) =>
    !state.checks.isBusy(roomId) && (state.pausedUntil.get(roomId) ?? 0) <= now;
  const quota = Math.ceil(provider.checksPerSecond * WATCH_TICK_SECONDS * state.checkPace);
  const due = rooms
    .map(({ id }) => id)
    .filter((id) => now - checkedAt(id) >= CHECK_EVERY && isFree(id))
    .sort((a, b) => checkedAt(a) - checkedAt(b))
    .slice(0, Math.max(0, quota - state.slots.checks.pendingCount));

  state.checkPace = Math.min(1, state.checkPace + PACE_REGAINED_PER_TICK);
  for (const roomId of due) state.checkedAt.set(roomId, now);
  await forEachRoom(context, state.slots.checks, due, (id) =>
    state.checks.run(id, () => checkRoom(context, id)),
  );
}
