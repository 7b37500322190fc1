import type { CalendarLink } from '@doorplate/core';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import { RequestError } from '../../lib/errors';
import { changeAllRooms, changeRoom } from '../room-transaction';
import { selectRooms } from '../rooms';
import { selectLinkedRooms } from './groupware';
import { forgetCalendar, importAllRooms } from './import';
import { providerFor } from './providers';
import { GroupwareError } from './providers/provider';
import { originOf } from './resource-ids';
import { describeLink } from './stored-link';
import { writeBackAllRooms } from './write-queue';

/** For a call that an administrator is waiting on. */
export async function askGroupware<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof GroupwareError)) throw error;
    throw new RequestError(422, `calendar_${error.fault}`, error.message);
  }
}

/** A room's calendar can be a path on the linked server. Its password must not follow to another. */
async function forgetSignInsOfPaths(trx: Database, orgId: string): Promise<void> {
  const rooms = await selectRooms(trx, orgId).where('sealedSignIn', 'is not', null).execute();
  for (const { id } of rooms.filter((room) => originOf(room.calendarResourceId) === null)) {
    const signedOut = { calendarUsername: null, sealedSignIn: null };
    await trx.updateTable('rooms').set(signedOut).where('id', '=', id).execute();
  }
}

export async function linkCalendar(context: Context, orgId: string, link: CalendarLink) {
  await askGroupware(() => providerFor(link, context.calendar.providerOptions).testLink());
  const stored = { provider: link.provider, sealedLink: await context.secrets.seal(link) };
  const formerUrl = (await describeLink(context, orgId))?.link.url;
  const leavesServer =
    formerUrl && originOf(formerUrl) !== originOf('url' in link ? link.url : null);
  await changeAllRooms(context, orgId, async (trx) => {
    if (leavesServer) await forgetSignInsOfPaths(trx, orgId);
    await trx
      .insertInto('calendar_links')
      .values({ orgId, ...stored })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet(stored))
      .execute();
  });
  context.background.start(() => syncNow(context, orgId));
}

export async function unlinkCalendar(context: Context, orgId: string): Promise<void> {
  const rooms = await selectLinkedRooms(context).where('rooms.orgId', '=', orgId).execute();
  await changeAllRooms(context, orgId, async (trx) => {
    await forgetSignInsOfPaths(trx, orgId);
    await trx.deleteFrom('calendar_links').where('orgId', '=', orgId).execute();
  });
  for (const { id } of rooms) await changeRoom(context, id, forgetCalendar);
}

export async function syncNow(context: Context, orgId: string): Promise<void> {
  await writeBackAllRooms(context, orgId, { skipBackoff: true });
  await importAllRooms(context, orgId);
}
