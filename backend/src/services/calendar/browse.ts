import {
  clip,
  newRoom,
  organiserName,
  publicTitle,
  tidyLine,
  type GroupwareRoom,
  type PreviewReply,
  type PreviewRequest,
  type Room,
} from '@doorplate/core';
import type { Context } from '../../context';
import { RequestError } from '../../lib/errors';
import { loadOrganisation } from '../organisations';
import { byName, insertRoom, selectRooms } from '../rooms';
import { linkedProvider, roomCalendar } from './groupware';
import { importAllRooms } from './import';
import { askGroupware } from './link';
import type { Provider } from './providers/provider';
import { resourceKeyOf } from './resource-ids';
import { calendarUsers } from './stored-link';

// An administrator looking into the groupware, to choose rooms' calendars.

function withProvider<T>(
  context: Context,
  orgId: string,
  call: (provider: Provider) => Promise<T>,
) {
  return askGroupware(async () => {
    const provider = await linkedProvider(context, orgId);
    if (!provider) throw new RequestError(422, 'no_calendar', 'Link a calendar in Settings first');
    return call(provider);
  });
}

export async function listGroupwareRooms(
  context: Context,
  orgId: string,
): Promise<GroupwareRoom[]> {
  return (await withProvider(context, orgId, (provider) => provider.listRooms())).sort(byName);
}

/** For groupware that keeps no capacity. */
const ASSUMED_CAPACITY = 6;

export async function addGroupwareRooms(context: Context, orgId: string): Promise<Room[]> {
  const listed = await listGroupwareRooms(context, orgId);
  const usersOf = await calendarUsers(context, orgId);
  const seen = new Set<string>();
  const added: Room[] = [];
  for (const { resourceId, name, capacity } of listed) {
    if (usersOf(resourceId).length > 0 || seen.has(resourceKeyOf(resourceId))) continue;
    seen.add(resourceKeyOf(resourceId));
    const fields = newRoom.parse({
      name: clip(tidyLine(name) || resourceId, 60),
      capacity: Math.min(500, capacity && capacity >= 1 ? Math.round(capacity) : ASSUMED_CAPACITY),
      calendarResourceId: resourceId,
    });
    added.push(await insertRoom(context, orgId, fields));
  }
  if (added.length > 0) context.background.start(() => importAllRooms(context, orgId));
  return added;
}

export async function previewCalendar(
  context: Context,
  orgId: string,
  { resourceId, from, to, calendarSignIn }: PreviewRequest,
): Promise<PreviewReply> {
  const { timezone } = await loadOrganisation(context.db, orgId);
  const room = await selectRooms(context.db, orgId)
    .where('resourceKey', '=', resourceKeyOf(resourceId))
    .executeTakeFirst();
  const { entries, unreadable } = await withProvider(context, orgId, async (provider) => {
    const calendar = calendarSignIn
      ? { resourceId, signIn: calendarSignIn, zone: timezone }
      : await roomCalendar(context, resourceId, room?.sealedSignIn ?? null, timezone);
    return provider.read(calendar, { start: from, end: to });
  });
  return {
    records: entries
      .toSorted((a, b) => a.start - b.start || a.end - b.end)
      .map((entry) => ({
        ...entry,
        resourceId,
        subject: publicTitle(entry),
        organiser: organiserName(entry.organiser),
        status: entry.tentative ? 'tentative' : 'confirmed',
      })),
    problems: unreadable.map(({ reason }) => reason),
  };
}
