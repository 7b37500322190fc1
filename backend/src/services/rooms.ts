import { noChanges, type NewRoom, type Room, type RoomChange } from '@doorplate/core';
import type { Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { flag, roomFromRow } from '../db/rows';
import type { Database, Row, Tables } from '../db/tables';
import { notFound, RequestError } from '../lib/errors';
import { forgetCalendar, importRoom } from './calendar/import';
import { originOf, resourceKeyOf } from './calendar/resource-ids';
import { calendarUsers } from './calendar/stored-link';
import { loadOrganisation } from './organisations';
import { changeRoom, type LockedRoom } from './room-transaction';
import { bookingsIn, doorSpan } from './schedule';

const names = new Intl.Collator('en', { numeric: true });
export const byName = (a: { name: string }, b: { name: string }) => names.compare(a.name, b.name);

export const selectRooms = (db: Database, orgId: string) =>
  db.selectFrom('rooms').selectAll().where('orgId', '=', orgId).where('deletedAt', 'is', null);

/** As `changeRoom`, for a room id that an administrator gave. */
export function changeOwnRoom<T>(
  context: Context,
  orgId: string,
  roomId: string,
  work: (locked: LockedRoom) => Promise<T>,
): Promise<T> {
  return changeRoom(context, roomId, (locked) => {
    if (locked.room.orgId !== orgId || locked.room.deletedAt !== null) throw notFound('room');
    locked.refreshDoor();
    return work(locked);
  });
}

async function columnsFor({ secrets }: Context, change: RoomChange) {
  const { active, calendarResourceId, calendarSignIn, ...plain } = change;
  const columns: Updateable<Tables['rooms']> = plain;
  if (active !== undefined) columns.active = flag(active);
  if (calendarResourceId !== undefined) {
    columns.calendarResourceId = calendarResourceId || null;
    columns.resourceKey = calendarResourceId ? resourceKeyOf(calendarResourceId) : null;
  }
  if (calendarSignIn !== undefined) {
    columns.calendarUsername = calendarSignIn?.username ?? null;
    columns.sealedSignIn = calendarSignIn && (await secrets.seal(calendarSignIn));
  }
  return columns;
}

function resourceTaken() {
  const message = 'calendarResourceId: Another room already uses this calendar';
  return new RequestError(409, 'resource_taken', message, 'calendarResourceId');
}

/** The database's own constraint misses a CalDAV calendar that is typed once as a path. */
async function refuseOtherSpellings(
  context: Context,
  orgId: string,
  { calendarResourceId }: RoomChange,
  ownId?: string,
): Promise<void> {
  if (!calendarResourceId || (await loadOrganisation(context.db, orgId)).provider !== 'caldav')
    return;
  const users = (await calendarUsers(context, orgId))(calendarResourceId);
  if (users.length > 0 && !users.some((id) => id === ownId)) throw resourceTaken();
}

function explainSharedResource(error: unknown): never {
  const isUniqueViolation = error instanceof Error && /unique.*resourceKey/i.test(error.message);
  throw isUniqueViolation ? resourceTaken() : error;
}

export async function insertRoom(context: Context, orgId: string, fields: NewRoom): Promise<Room> {
  const { name, capacity } = fields;
  const defaults = { name, capacity, alarmVolume: 'normal', active: 1 } as const;
  const row = await context.db
    .insertInto('rooms')
    .values({
      ...defaults,
      ...(await columnsFor(context, fields)),
      id: randomUUID(),
      orgId,
      createdAt: context.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainSharedResource);
  return roomFromRow(row);
}

export async function createRoom(context: Context, orgId: string, fields: NewRoom): Promise<Room> {
  await refuseOtherSpellings(context, orgId, fields);
  const room = await insertRoom(context, orgId, fields);
  context.background.start(() => importRoom(context, room.id));
  return room;
}

/** Nobody could check in while the room was out of service, so grace periods count afresh. */
async function forgetReceipts(locked: LockedRoom): Promise<void> {
  const { trx, room, now } = locked;
  const ahead = await bookingsIn(trx, room.id, { start: now, end: doorSpan(locked).end });
  const bookings = ahead
    .filter(({ state }) => state === 'scheduled')
    .map((booking) => ({ ...booking, receivedAt: null, receivedInVersion: null }));
  await locked.save({ ...noChanges(), bookings }, ahead);
}

const movesToAnotherServer = (room: Row<'rooms'>, { calendarResourceId }: RoomChange) =>
  calendarResourceId !== undefined &&
  originOf(calendarResourceId) !== originOf(room.calendarResourceId);

export async function updateRoom(
  context: Context,
  orgId: string,
  roomId: string,
  change: RoomChange,
) {
  await refuseOtherSpellings(context, orgId, change, roomId);
  const columns = await columnsFor(context, change);
  const row = await changeOwnRoom(context, orgId, roomId, async (locked) => {
    const { trx, room } = locked;
    if (columns.resourceKey !== undefined && columns.resourceKey !== room.resourceKey) {
      await forgetCalendar(locked);
    }
    if (columns.active !== undefined && columns.active !== room.active)
      await forgetReceipts(locked);
    // A stored password never follows an edited address.
    const signIn = movesToAnotherServer(room, change)
      ? { calendarUsername: null, sealedSignIn: null }
      : {};
    return trx
      .updateTable('rooms')
      .set({ name: room.name, ...signIn, ...columns })
      .where('id', '=', roomId)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(explainSharedResource);
  });
  context.background.start(() => importRoom(context, roomId));
  return roomFromRow(row);
}

/** Its bookings and log stay, for the reports. */
export async function deleteRoom(context: Context, orgId: string, roomId: string): Promise<void> {
  await changeOwnRoom(context, orgId, roomId, async (locked) => {
    const { trx, now } = locked;
    await forgetCalendar(locked);
    await trx.updateTable('devices').set({ roomId: null }).where('roomId', '=', roomId).execute();
    const noCalendar = await columnsFor(context, {
      calendarResourceId: null,
      calendarSignIn: null,
    });
    await trx
      .updateTable('rooms')
      .set({ ...noCalendar, deletedAt: now })
      .where('id', '=', roomId)
      .execute();
  });
  context.doorViews.forget(roomId);
}
