import { calendarSignIn, HOUR, SECOND } from '@doorplate/core';
import type { LimitFunction } from 'p-limit';
import { setTimeout } from 'node:timers/promises';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import { waitAtMost } from '../../lib/background';
import { GroupwareError, type Provider, type RoomCalendar } from './providers/provider';

async function unseal({ secrets }: Context, sealed: string): Promise<unknown> {
  return secrets.unseal(sealed).catch(() => {
    const advice = 'Restore the old key, or enter the sign-in again.';
    throw new GroupwareError(
      'credentials',
      `The stored sign-in was saved under another secret key. ${advice}`,
    );
  });
}

export async function linkedProvider(context: Context, orgId: string): Promise<Provider | null> {
  const link = await context.db
    .selectFrom('calendar_links')
    .select('sealedLink')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!link) return null;
  return context.calendar.providerOf(orgId, link.sealedLink, () =>
    unseal(context, link.sealedLink),
  );
}

export async function roomCalendar(
  context: Context,
  resourceId: string,
  sealedSignIn: string | null,
  zone: string,
): Promise<RoomCalendar> {
  const signIn =
    sealedSignIn === null ? null : calendarSignIn.parse(await unseal(context, sealedSignIn));
  return { resourceId, signIn, zone };
}

export type LinkedRoom = Pick<Row<'rooms'>, 'id' | 'orgId' | 'sealedSignIn' | 'resourceKey'> & {
  calendarResourceId: string;
  timezone: string;
  sealedLink: string;
};

export const selectLinkedRooms = ({ db }: Pick<Context, 'db'>) =>
  db
    .selectFrom('rooms')
    .innerJoin('organisations', 'organisations.id', 'rooms.orgId')
    .innerJoin('calendar_links', 'calendar_links.orgId', 'rooms.orgId')
    .select(['rooms.id', 'rooms.orgId', 'calendarResourceId', 'resourceKey', 'sealedSignIn'])
    .select(['timezone', 'sealedLink'])
    .where('calendarResourceId', 'is not', null)
    .$narrowType<{ calendarResourceId: string }>();

const readLinkedRoom = prepared((db, { roomId }: { roomId: string }) =>
  selectLinkedRooms({ db }).where('rooms.id', '=', roomId),
);

export const findLinkedRoom = async ({ db }: Context, roomId: string) =>
  (await readLinkedRoom(db, { roomId })).at(0);

const PAUSE_WORTH_WAITING = 5 * SECOND;
export const LONGEST_PAUSE = HOUR;

/** Every call about a room goes through here, so that `Retry-After` is honoured by all of them. */
export async function withGroupware<T>(
  context: Context,
  room: LinkedRoom,
  call: (provider: Provider, calendar: RoomCalendar) => Promise<T>,
): Promise<T> {
  const { calendar: state, clock, background } = context;
  const provider = await state.providerOf(room.orgId, room.sealedLink, () =>
    unseal(context, room.sealedLink),
  );
  const pause = (state.pausedUntil.get(room.id) ?? 0) - clock.now();
  if (pause > PAUSE_WORTH_WAITING) {
    throw new GroupwareError(
      'throttled',
      'The groupware has asked us to wait before trying again.',
      pause,
    );
  }
  if (pause > 0) await setTimeout(pause, undefined, { signal: background.signal });

  const calendar = await roomCalendar(
    context,
    room.calendarResourceId,
    room.sealedSignIn,
    room.timezone,
  );
  try {
    return await call(provider, calendar);
  } catch (error) {
    if (error instanceof GroupwareError && error.retryAfterMs) {
      state.pausedUntil.set(room.id, clock.now() + Math.min(error.retryAfterMs, LONGEST_PAUSE));
    }
    throw error;
  }
}

/** A failure in words for Settings. Anything unforeseen goes to the log instead. */
export function explain({ logError, background }: Context, error: unknown): string {
  // A call that our own stopping cut short says nothing about the groupware.
  background.signal.throwIfAborted();
  if (error instanceof GroupwareError) return error.message;
  logError(error);
  return "Something unexpected went wrong. The server's log has the details.";
}

const LONGEST_TURN = 2 * SECOND;

/** Works on rooms side by side. A slow one gives up its turn and goes on, holding up no other. */
export async function forEachRoom(
  { background }: Context,
  slots: LimitFunction,
  roomIds: readonly string[],
  work: (roomId: string) => Promise<unknown>,
): Promise<void> {
  const started: Promise<unknown>[] = [];
  await slots.map(roomIds, async (roomId) => {
    await background.nextTurn();
    const task = background.run(() => work(roomId));
    started.push(task);
    return waitAtMost(LONGEST_TURN, task);
  });
  await Promise.all(started);
}
