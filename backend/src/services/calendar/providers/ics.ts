import type { CalendarRead } from '@doorplate/core';
import { fingerprint } from '../../../lib/secrets';
import { readCalendar, viewOf } from '../icalendar/read';
import { GroupwareClient } from './http/client';
import { NoTlsError } from './http/failures';
import { CalendarMemory } from './memory';
import { GroupwareError, type Provider, type ProviderOptions } from './provider';
import { pathParts, webAddress } from './urls';

interface KnownFeed {
  /** The zone and window that `read` was made for. */
  view: string;
  conditions: Record<string, string>;
  mark: string;
  read: CalendarRead;
}

function feedAddress(resourceId: string): URL {
  const scheme = /^webcals?:/i;
  const url = webAddress(resourceId.replace(scheme, 'https:'));
  if (!url) {
    throw new GroupwareError(
      'not_found',
      "Enter the feed's address, starting with https://, http:// or webcal://, with no password in it.",
    );
  }
  return url;
}

function conditionsFrom(headers: Headers): Record<string, string> {
  const etag = headers.get('etag');
  if (etag) return { 'if-none-match': etag };
  // A file can change again within the second that it was served in, and keep its date.
  const modified = headers.get('last-modified') ?? '';
  const isSettled = Date.parse(modified) < Date.parse(headers.get('date') ?? '');
  return isSettled ? { 'if-modified-since': modified } : {};
}

/** Published iCalendar feeds, one for each room. They cannot be written. */
export function icsProvider(options: ProviderOptions): Provider {
  const client = new GroupwareClient({ ...options, name: 'The calendar feed', home: null });
  const feeds = new CalendarMemory<KnownFeed>();

  async function download(resourceId: string, conditions: Record<string, string> | undefined) {
    const url = feedAddress(resourceId);
    const call = {
      headers: { accept: 'text/calendar, */*', ...conditions },
      expect: conditions ? [304] : [],
    };
    try {
      return await client.send(url, call);
    } catch (error) {
      // webcal:// does not say whether the server has TLS. A bad certificate is never passed over.
      if (!/^webcal:/i.test(resourceId) || !(error instanceof NoTlsError)) throw error;
      return client.send(resourceId.replace(/^webcal:/i, 'http:'), call);
    }
  }

  return {
    checksPerSecond: 5,
    // The link holds no address, so each feed is tried when its room is previewed or imported.
    testLink: async () => {},
    listRooms: async () => [],

    async read({ resourceId, zone }, window) {
      const view = viewOf({ zone, window });
      const kept = feeds.get(resourceId);
      const known = kept?.view === view ? kept : undefined;
      const reply = await download(resourceId, known?.conditions);
      if (known && reply.status === 304) {
        feeds.set(resourceId, known);
        return known.read;
      }
      const mark = fingerprint(reply.body);
      const hints = pathParts(feedAddress(resourceId)).map((part) => part.replace(/\.ics$/i, ''));
      const room = { addresses: [], names: [], hints };
      const { entries, unreadable } =
        known?.mark === mark ? known.read : await readCalendar(reply.body, { zone, window, room });
      const read = { entries, unreadable };
      feeds.set(resourceId, { view, conditions: conditionsFrom(reply.headers), mark, read });
      return read;
    },
  };
}
