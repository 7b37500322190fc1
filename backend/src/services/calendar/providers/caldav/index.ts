import type { CalendarLink } from '@doorplate/core';
import { fingerprint } from '../../../../lib/secrets';
import { holdFile, OccurrenceEditor } from '../../icalendar/edit';
import { ignoreGone, statusFailure } from '../http/failures';
import { CalendarMemory } from '../memory';
import {
  GroupwareError,
  type Provider,
  type ProviderOptions,
  type RoomCalendar,
} from '../provider';
import { webAddress } from '../urls';
import { asFolder, DavSession } from './dav';
import { findCalendars } from './discovery';
import { CollectionMirror, type DavEntry } from './mirror';

/** Nextcloud, SOGo, Radicale and any other server that speaks RFC 4791. */
export function caldavProvider(
  link: Extract<CalendarLink, { provider: 'caldav' }>,
  options: ProviderOptions,
): Provider<DavEntry> {
  const base = asFolder(link.url);
  const linkSession = new DavSession(link.url, link, options);
  const mirrors = new CalendarMemory<CollectionMirror>();

  function mirrorOf({ resourceId, signIn }: RoomCalendar): CollectionMirror {
    const url = webAddress(resourceId, base);
    if (url?.origin !== base.origin) {
      throw new GroupwareError(
        'refused',
        `The room's calendar must be on the linked server, ${base.origin}, with no password in its address.`,
      );
    }
    // Accounts see different things in one calendar.
    const key = fingerprint(JSON.stringify([asFolder(url).href, signIn]));
    const mirror =
      mirrors.get(key) ??
      new CollectionMirror(
        signIn ? new DavSession(link.url, signIn, options) : linkSession,
        asFolder(url),
      );
    mirrors.set(key, mirror);
    return mirror;
  }

  /** With no body, the object is deleted. Either way only if it is still as it was read. */
  async function replace(calendar: RoomCalendar, { source }: DavEntry, body?: string) {
    await mirrorOf(calendar).dav.write(new URL(source.url), {
      method: body ? 'PUT' : 'DELETE',
      headers: { 'if-match': source.etag || '*' },
      body,
    });
  }

  const edit = ({ zone }: RoomCalendar, entry: DavEntry) =>
    OccurrenceEditor.open(entry.source.file, entry, zone);

  return {
    checksPerSecond: 10,
    testLink: async () => void (await findCalendars(linkSession, base)),
    listRooms: () => findCalendars(linkSession, base),
    read: async (calendar, window) => mirrorOf(calendar).read(calendar.zone, window),
    changeMark: async (calendar) => mirrorOf(calendar).changeMark(),

    writer: {
      async release(calendar, entry, { reason, isOurs }) {
        const editor = await edit(calendar, entry);
        const body =
          isOurs && editor.isLoneHold ? undefined : await editor.release(entry.source.room, reason);
        await replace(calendar, entry, body).catch(ignoreGone);
      },

      async changeEnd(calendar, entry, end) {
        const editor = await edit(calendar, entry);
        await replace(calendar, entry, await editor.changeEnd(end));
      },

      async create(calendar, hold) {
        const { dav, url } = mirrorOf(calendar);
        const { status, headers, body } = await dav.write(new URL(`${hold.key}.ics`, url), {
          method: 'PUT',
          headers: { 'if-none-match': '*' },
          body: holdFile(hold),
          expect: [403, 409, 412],
        });
        // Both mean that an earlier try arrived.
        const isThere = status < 300 || status === 412 || body.includes('no-uid-conflict');
        if (!isThere) throw statusFailure('The calendar server', status, headers);
        return hold.key;
      },
    },
  };
}
