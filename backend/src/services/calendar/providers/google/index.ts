import { isoTime } from '@doorplate/core';
import { z } from 'zod';
import { checkEndIsTheRooms, ifUnchanged, roomSegment, widened } from '../cloud-rooms';
import { optionalText, readItems } from '../entries';
import { allPages } from '../http/bearer';
import { ignoreGone, isFault } from '../http/failures';
import {
  GroupwareError,
  type Provider,
  type ProviderOptions,
  type RoomCalendar,
} from '../provider';
import { GoogleApi, type GoogleLink } from './api';
import { eventIdOf, toGoogleEntry, type GoogleEntry } from './events';

// An empty page may leave out its items, so its kind tells it from a proxy's JSON.
const pageOf = <Item>(item: z.ZodType<Item>) =>
  z
    .object({
      kind: z.string(),
      items: z.array(item).default([]),
      nextPageToken: z.string().optional(),
    })
    .transform(({ items, nextPageToken }) => ({ items, next: nextPageToken }));

const eventPage = pageOf(z.unknown());
const resourcePage = pageOf(
  z.object({
    resourceEmail: optionalText,
    resourceName: optionalText,
    resourceCategory: optionalText,
    capacity: z.number().positive().nullable().catch(null),
  }),
);

const eventsOf = ({ resourceId }: RoomCalendar) => `calendars/${roomSegment(resourceId)}/events`;

/** Google Workspace calendar resources. */
export function googleProvider(link: GoogleLink, options: ProviderOptions): Provider<GoogleEntry> {
  const {
    googleCalendar = 'https://www.googleapis.com/calendar/v3',
    googleDirectory = 'https://admin.googleapis.com/admin/directory/v1',
  } = options.cloud ?? {};
  const api = new GoogleApi(link, googleCalendar, 'calendar.events', options);
  const directory = new GoogleApi(
    link,
    googleDirectory,
    'admin.directory.resource.calendar.readonly',
    options,
  );

  /** With no change given, the event is deleted. */
  function write(calendar: RoomCalendar, entry: GoogleEntry, json?: object, sendUpdates = 'none') {
    const path = `${eventsOf(calendar)}/${encodeURIComponent(entry.eventId)}`;
    return api.send(
      path,
      { sendUpdates },
      { method: json ? 'PATCH' : 'DELETE', headers: ifUnchanged(entry), json },
    );
  }

  function free(calendar: RoomCalendar, entry: GoogleEntry, comment: string, isOurs: boolean) {
    if (entry.isInvitation) {
      const attendees = [{ email: entry.roomAddress, responseStatus: 'declined', comment }];
      return write(
        calendar,
        entry,
        { attendeesOmitted: true, attendees },
        entry.roomOrganises ? 'none' : 'all',
      );
    }
    return write(
      calendar,
      entry,
      isOurs && !entry.isShared ? undefined : { transparency: 'transparent' },
    );
  }

  return {
    // Half of the 600 calls a minute that one user may make, which leaves room for imports.
    checksPerSecond: 5,

    async testLink() {
      // A sign-in succeeds even where the project has not enabled the API.
      await api.send('calendars/primary/events', { maxResults: '1' }).catch(ignoreGone);
    },

    async listRooms() {
      const resources = await allPages(async (pageToken) => {
        const reply = await directory.send('customer/my_customer/resources/calendars', {
          maxResults: '500',
          pageToken,
        });
        return directory.client.json(reply, resourcePage, 'a list of rooms');
      });
      return resources
        .filter(
          ({ resourceEmail, resourceCategory }) => resourceEmail && resourceCategory !== 'OTHER',
        )
        .map(({ resourceEmail, resourceName, capacity }) => ({
          resourceId: resourceEmail,
          name: resourceName || resourceEmail,
          capacity,
        }));
    },

    async read(calendar, window) {
      const { start, end } = widened(window);
      const query = {
        singleEvents: 'true',
        timeMin: isoTime(start),
        timeMax: isoTime(end),
        maxResults: '500',
      };
      const items = await allPages(async (pageToken) => {
        const reply = await api.send(eventsOf(calendar), { ...query, pageToken });
        return api.client.json(reply, eventPage, 'a list of events');
      });
      return readItems(items, window, {
        idField: 'id',
        toEntry: (item) => toGoogleEntry(item, calendar.zone),
      });
    },

    writer: {
      async release(calendar, entry, { reason, isOurs }) {
        await free(calendar, entry, reason, isOurs).catch(ignoreGone);
      },

      async changeEnd(calendar, entry, end) {
        checkEndIsTheRooms(entry);
        if (entry.isLocked)
          throw new GroupwareError('refused', 'Google has locked the times of this event.');
        // A patch merges, so an all-day event's dates have to be cleared.
        const timed = (time: number) => ({
          dateTime: isoTime(time),
          ...(entry.allDay && { date: null }),
        });
        await write(calendar, entry, {
          ...(entry.allDay && { start: timed(entry.start) }),
          end: timed(end),
        });
      },

      async create(calendar, hold) {
        const json = {
          id: eventIdOf(hold.key),
          summary: hold.title,
          visibility: hold.isPrivate ? 'private' : 'default',
          start: { dateTime: isoTime(hold.start) },
          end: { dateTime: isoTime(hold.end) },
        };
        await api.send(eventsOf(calendar), {}, { method: 'POST', json }).catch((error: unknown) => {
          // The id is taken, so an earlier try arrived.
          if (!isFault(error, 'conflict')) throw error;
        });
        return json.id;
      },
    },
  };
}
