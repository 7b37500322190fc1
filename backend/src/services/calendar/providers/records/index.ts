import { HOUR, isoTime, type CalendarLink, type Interval } from '@doorplate/core';
import { z } from 'zod';
import { fingerprint } from '../../../../lib/secrets';
import { readItems } from '../entries';
import { GroupwareClient } from '../http/client';
import { ignoreGone, isFault } from '../http/failures';
import { GroupwareError, type Provider, type ProviderOptions } from '../provider';
import { tellApart, toRecordEntry, type RecordEntry } from './events';

/** Any groupware that serves booking records over three JSON calls. */
export function recordsProvider(
  link: Extract<CalendarLink, { provider: 'records' }>,
  options: ProviderOptions,
): Provider<RecordEntry> {
  const client = new GroupwareClient({ ...options, name: 'The groupware', home: link.url });
  const headers = {
    accept: 'application/json',
    ...(link.token && { authorization: `Bearer ${link.token}` }),
  };

  function address(path: string, query: Record<string, string> = {}): URL {
    const url = new URL(link.url);
    url.pathname = `${url.pathname.replace(/\/+$/, '')}/${path}`;
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    return url;
  }

  function list(resourceId: string, { start, end }: Interval) {
    const query = { resourceId, from: isoTime(start), to: isoTime(end) };
    return client.send(address('bookings', query), { headers });
  }

  async function write(method: string, recordId: string | null, json: object): Promise<void> {
    // A URL has no way to spell an id of '.' or '..'.
    if (recordId === null || /^\.\.?$/.test(recordId)) {
      throw new GroupwareError(
        'refused',
        'The groupware gives this booking no externalId of its own, so it cannot be changed alone.',
      );
    }
    const url = address(`bookings/${encodeURIComponent(recordId)}`);
    await client.write(url, { method, headers, json });
  }

  return {
    checksPerSecond: 10,
    listRooms: async () => [],

    async testLink() {
      try {
        const reply = await list('', { start: Date.now(), end: Date.now() + HOUR });
        client.json(reply, z.json(), 'JSON');
      } catch (error) {
        // No room is known yet, and a sound server may well refuse a request without one.
        const lacksRoom = isFault(error, 'not_found', 'refused') && /HTTP 4/.test(error.message);
        if (!lacksRoom) throw error;
      }
    },

    // The same bytes need no parsing.
    changeMark: async ({ resourceId }, window) =>
      fingerprint((await list(resourceId, window)).body),

    async read(calendar, window) {
      const reply = await list(calendar.resourceId, window);
      const items = client.json(reply, z.array(z.unknown()), 'a JSON array of bookings');
      const read = readItems(items, window, {
        idField: 'externalId',
        toEntry: (item) => toRecordEntry(item, calendar),
      });
      return { ...read, entries: tellApart(read.entries) };
    },

    writer: {
      release: ({ resourceId }, entry) =>
        write('PATCH', entry.recordId, { resourceId, status: 'cancelled' }).catch(ignoreGone),

      changeEnd: ({ resourceId }, entry, end) =>
        write('PATCH', entry.recordId, { resourceId, end: isoTime(end) }),

      async create({ resourceId }, hold) {
        await write('PUT', hold.key, {
          externalId: hold.key,
          resourceId,
          subject: hold.title,
          private: hold.isPrivate,
          organiser: '',
          start: isoTime(hold.start),
          end: isoTime(hold.end),
          status: 'confirmed',
        });
        return hold.key;
      },
    },
  };
}
