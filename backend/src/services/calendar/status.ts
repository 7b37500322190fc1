import type { CalendarStatus, CalendarSync, CalendarWriteKind } from '@doorplate/core';
import type { Context } from '../../context';
import { byName, selectRooms } from '../rooms';
import { isReadOnly } from './state';
import { describeLink } from './stored-link';

const WRITE_VERBS: Record<CalendarWriteKind, string> = {
  release: 'Release',
  change_end: 'Change the end of',
  create: 'Book',
};

async function pendingWritesOf({ db }: Context, orgId: string) {
  const writes = await db
    .selectFrom('calendar_writes as writes')
    .innerJoin('rooms', 'rooms.id', 'writes.roomId')
    .innerJoin('bookings', 'bookings.id', 'writes.bookingId')
    .select([
      'writes.id',
      'writes.roomId',
      'name as roomName',
      'kind',
      'title',
      'attempts',
      'lastError',
    ])
    .where('rooms.orgId', '=', orgId)
    .orderBy('seq')
    .execute();
  return writes.map((write) => ({
    ...write,
    description: `${WRITE_VERBS[write.kind]} “${write.title}”`,
  }));
}

const syncOf = (lastRunAt: number | null, lastError: string | null): CalendarSync => ({
  status: lastError !== null ? 'error' : lastRunAt === null ? 'never' : 'ok',
  lastRunAt,
  lastError,
});

export async function calendarStatusOf(context: Context, orgId: string): Promise<CalendarStatus> {
  const linked = await describeLink(context, orgId);
  if (!linked) {
    return {
      ...syncOf(null, null),
      provider: null,
      link: {},
      readOnly: false,
      rooms: [],
      pendingWrites: [],
    };
  }

  const pendingWrites = await pendingWritesOf(context, orgId);
  const writeErrors = new Map(
    pendingWrites
      .filter(({ lastError }) => lastError !== null)
      .map(({ roomId, description, lastError }) => [roomId, `${description} failed. ${lastError}`]),
  );
  const linkedRooms = await selectRooms(context.db, orgId)
    .where('calendarResourceId', 'is not', null)
    .execute();
  const rooms = linkedRooms.sort(byName).map((room) => ({
    roomId: room.id,
    name: room.name,
    ...syncOf(room.syncRunAt, writeErrors.get(room.id) ?? room.syncError),
  }));

  const [failing, ...alsoFailing] = rooms.filter(({ status }) => status === 'error');
  const others = alsoFailing.length > 0 ? ` (and ${alsoFailing.length} more)` : '';
  const lastRunAt =
    rooms.reduce((latest, room) => Math.max(latest, room.lastRunAt ?? 0), 0) || null;
  return {
    ...syncOf(lastRunAt, failing ? `${failing.name}${others}: ${failing.lastError}` : null),
    ...linked,
    readOnly: isReadOnly(linked.provider),
    rooms,
    pendingWrites,
  };
}
