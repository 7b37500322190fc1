import { groupBy } from '@doorplate/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { asFolder } from './providers/caldav/dav';
import { resourceKeyOf } from './resource-ids';

/** Only these fields of a link ever leave the server. */
const publicLink = z
  .object({
    url: z.string(),
    username: z.string(),
    tenantId: z.string(),
    clientId: z.string(),
    impersonate: z.string(),
  })
  .partial();

export async function describeLink({ db, secrets }: Context, orgId: string) {
  const stored = await db
    .selectFrom('calendar_links')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!stored) return null;
  // Under another secret key the link cannot be opened, and each room's error says so.
  const link = publicLink.parse(await secrets.unseal(stored.sealedLink).catch(() => ({})));
  return { provider: stored.provider, link };
}

/** Finds the rooms that use a calendar. On CalDAV, a path and its whole address name the same one. */
export async function calendarUsers(context: Context, orgId: string) {
  const linked = await describeLink(context, orgId);
  const base = linked?.provider === 'caldav' && linked.link.url && asFolder(linked.link.url).href;
  const keyOf = (id: string) => resourceKeyOf((base && URL.parse(id, base)?.href) || id);
  const rooms = await context.db
    .selectFrom('rooms')
    .select(['id', 'calendarResourceId'])
    .where('orgId', '=', orgId)
    .execute();
  const byKey = groupBy(rooms, ({ calendarResourceId: id }) => [id === null ? null : keyOf(id)]);
  return (resourceId: string) => (byKey.get(keyOf(resourceId)) ?? []).map(({ id }) => id);
}
