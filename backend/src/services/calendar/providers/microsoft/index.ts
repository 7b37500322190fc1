import { isoTime, type Interval } from '@doorplate/core';
import { z } from 'zod';
import { checkEndIsTheRooms, ifUnchanged, widened } from '../cloud-rooms';
import { optionalText, readItems } from '../entries';
import { allPages } from '../http/bearer';
import type { Call } from '../http/client';
import { ignoreGone, isFault } from '../http/failures';
import { storableId } from '../ids';
import type { Provider, ProviderOptions, RoomCalendar } from '../provider';
import { EVENT_FIELDS, toGraphEntry, toGraphTime, type GraphEntry } from './events';
import { Graph, type MicrosoftLink } from './graph';

const ROOMS_A_PAGE = 100;

const pageOf = <Item>(item: z.ZodType<Item>) =>
  z
    .object({ value: z.array(item), '@odata.nextLink': z.string().nullish() })
    .transform((page) => ({ items: page.value, next: page['@odata.nextLink'] }));

const eventPage = pageOf(z.unknown());
const placePage = pageOf(
  z.object({
    emailAddress: optionalText,
    displayName: optionalText,
    capacity: z.number().positive().nullable().catch(null),
  }),
);
const created = z.object({ id: z.string().min(1) });

/** Microsoft 365 room mailboxes, through Graph. */
export function microsoftProvider(
  link: MicrosoftLink,
  options: ProviderOptions,
): Provider<GraphEntry> {
  const graph = new Graph(link, options);

  async function read(calendar: RoomCalendar, window: Interval) {
    const { start, end } = widened(window);
    const query = `startDateTime=${isoTime(start)}&endDateTime=${isoTime(end)}&$top=250&$select=${EVENT_FIELDS}`;
    const first = graph.mailboxUrl(calendar.resourceId, `calendar/calendarView?${query}`);
    const items = await allPages(async (url = first) => {
      const reply = await graph.sendToMailbox(calendar.resourceId, url);
      return graph.client.json(reply, eventPage, 'a list of events');
    });
    return readItems(items, window, {
      idField: 'id',
      toEntry: (item) => toGraphEntry(item, calendar),
    });
  }

  const write = ({ resourceId }: RoomCalendar, path: string, call: Call) =>
    graph.sendToMailbox(resourceId, graph.mailboxUrl(resourceId, path), call);
  const pathOf = ({ eventId }: GraphEntry) => `events/${encodeURIComponent(eventId)}`;
  const patch = (calendar: RoomCalendar, entry: GraphEntry, json: object) =>
    write(calendar, pathOf(entry), { method: 'PATCH', headers: ifUnchanged(entry), json });

  function free(calendar: RoomCalendar, entry: GraphEntry, comment: string, isOurs: boolean) {
    if (entry.isInvitation) {
      const json = entry.wantsAnswer ? { sendResponse: true, comment } : { sendResponse: false };
      return write(calendar, `${pathOf(entry)}/decline`, { method: 'POST', json });
    }
    // Deleting a meeting that the room organises would cancel it for its attendees.
    if (!isOurs || entry.isShared) return patch(calendar, entry, { showAs: 'free' });
    return write(calendar, pathOf(entry), { method: 'DELETE', headers: ifUnchanged(entry) });
  }

  return {
    // The quota is per mailbox, 10,000 calls in 10 minutes, so our own work sets this bound.
    checksPerSecond: 25,
    // Access is granted room by room, so it shows only when a room is read.
    testLink: async () => void (await graph.token.get()),
    read,

    async listRooms() {
      const pageAt = (skip: number) =>
        `${graph.base}/places/microsoft.graph.room?$top=${ROOMS_A_PAGE}&$skip=${skip}`;
      let seen = 0;
      const places = await allPages(async (url = pageAt(0)) => {
        const { items, next } = graph.client.json(
          await graph.send(url),
          placePage,
          'a list of rooms',
        );
        seen += items.length;
        return { items, next: next ?? (items.length >= ROOMS_A_PAGE ? pageAt(seen) : null) };
      });
      return places
        .filter(({ emailAddress }) => emailAddress !== '')
        .map(({ emailAddress, displayName, capacity }) => ({
          resourceId: emailAddress,
          name: displayName || emailAddress,
          capacity,
        }));
    },

    writer: {
      async release(calendar, entry, { reason, isOurs }) {
        await free(calendar, entry, reason, isOurs).catch(ignoreGone);
      },

      async changeEnd(calendar, entry, end) {
        checkEndIsTheRooms(entry);
        const timed = entry.allDay && { isAllDay: false, start: toGraphTime(entry.start) };
        await patch(calendar, entry, { ...timed, end: toGraphTime(end) });
      },

      async create(calendar, hold) {
        const json = {
          transactionId: hold.key,
          subject: hold.title,
          sensitivity: hold.isPrivate ? 'private' : 'normal',
          showAs: 'busy',
          isReminderOn: false,
          start: toGraphTime(hold.start),
          end: toGraphTime(hold.end),
        };
        try {
          const reply = await write(calendar, 'events', { method: 'POST', json });
          return storableId(graph.client.json(reply, created, 'the new event').id);
        } catch (error) {
          if (!isFault(error, 'conflict')) throw error;
          const earlier = (await read(calendar, hold)).entries.find(
            (each) => each.holdKey === hold.key,
          );
          if (!earlier) throw error;
          return earlier.externalId;
        }
      },
    },
  };
}
