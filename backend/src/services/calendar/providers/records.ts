import {
  daysAround,
  HOUR,
  instant,
  type CalendarEntry,
  type CalendarLink,
  type Interval,
} from '@doorplate/core';
import { z } from 'zod';
import { isoTime, optionalText, parseItem, readItems } from './entries';
import { GroupwareClient } from './http/client';
import { ignoreGone, isFault } from './http/failures';
import { digest, storableId } from './ids';
import { GroupwareError, type Provider, type ProviderOptions, type RoomCalendar } from './provider';

interface RecordEntry extends CalendarEntry {
  /** The id as the groupware spells it. Null when several records share it. */
  recordId: string | null;
}

const identifier = z.union([z.string().min(1), z.int().transform(String)]);

// Databases write a space for the T, and offsets without their colon or minutes.
const time = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((text) =>
    text
      .replace(
        /^(\S{10})[ T](\d\d:\d\d)(:\d\d)?/,
        (_, day, clock, s = ':00') => `${day}T${clock}${s}`,
      )
      .replace(/(?<=:\d\d(?:\.\d+)?) ?([+-]\d\d):?(\d\d)?$/, (_, h, m = '00') => `${h}:${m}`),
  )
  .pipe(instant);

const recordHead = z.object({
  resourceId: identifier.nullish(),
  status: z.string().trim().toLowerCase().nullish(),
});

const blockingRecord = z.object({
  externalId: identifier,
  subject: optionalText,
  // In doubt, a title stays hidden.
  private: z.preprocess((flag) => !/^(false|0|no|)$/i.test(String(flag ?? '')), z.boolean()),
  organiser: optionalText,
  start: time,
  end: time,
  status: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['confirmed', 'tentative']))
    .nullish(),
});

const coversWholeDays = ({ start, end }: Interval, zone: string) =>
  end - start >= 23 * HOUR && [start, end].every((edge) => daysAround(edge, zone).start === edge);

const plainId = (id: string) => id.normalize('NFKC').trim().toLowerCase();

function toEntry(item: unknown, calendar: RoomCalendar): RecordEntry | null {
  const { resourceId, status } = parseItem(recordHead, item);
  if (resourceId && plainId(resourceId) !== plainId(calendar.resourceId)) return null;
  if (status === 'cancelled' || status === 'canceled') return null;
  const { externalId: recordId, status: _, ...record } = parseItem(blockingRecord, item);
  const externalId = storableId(recordId);
  return {
    ...record,
    externalId,
    recordId,
    seriesId: null,
    holdKey: externalId,
    allDay: coversWholeDays(record, calendar.zone),
    tentative: status === 'tentative',
  };
}

/** Dates of a series that share one id all block, but a write by that id could hit them all. */
function tellApart(entries: RecordEntry[]): RecordEntry[] {
  const lastStart = new Map(entries.map((each) => [each.externalId, each.start]));
  const shared = new Set(
    entries
      .filter((each) => lastStart.get(each.externalId) !== each.start)
      .map((each) => each.externalId),
  );
  return entries.map((entry) => {
    if (!shared.has(entry.externalId)) return entry;
    const externalId = `${entry.externalId}/${isoTime(entry.start)}`;
    return { ...entry, externalId, seriesId: entry.externalId, holdKey: null, recordId: null };
  });
}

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
    changeMark: async ({ resourceId }, window) => digest((await list(resourceId, window)).body),

    async read(calendar, window) {
      const reply = await list(calendar.resourceId, window);
      const items = client.json(reply, z.array(z.unknown()), 'a JSON array of bookings');
      const read = readItems(items, window, {
        idField: 'externalId',
        toEntry: (item) => toEntry(item, calendar),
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
