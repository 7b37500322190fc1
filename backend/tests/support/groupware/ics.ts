import { createHash } from 'node:crypto';
import { slugOf } from './driver';
import { icalMeetings, vcalendar } from './ical-meetings';
import { startLoopback } from './loopback';

/** Published feeds, one for each room. */
export async function startIcsGroupware() {
  const rooms = new Map<string, { name: string; files: Map<string, string> }>();

  const server = await startLoopback(({ method, path, headers }) => {
    const room = rooms.get(server.url + path);
    if (!room) return { status: 404 };
    if (method !== 'GET') return { status: 405 };
    const events = [...room.files.values()].map(
      (file) => /BEGIN:VEVENT.*END:VEVENT/s.exec(file)[0],
    );
    const body = vcalendar(`X-WR-CALNAME:${room.name}`, ...events);
    const etag = `"${createHash('sha256').update(body).digest('hex')}"`;
    if (headers['if-none-match'] === etag) return { status: 304 };
    return { headers: { etag, 'content-type': 'text/calendar' }, body };
  });

  return {
    ...server,
    ...icalMeetings({
      nameOf: (resourceId) => rooms.get(resourceId).name,
      put: async (resourceId, name, file) => void rooms.get(resourceId).files.set(name, file),
      get: async (resourceId, name) => rooms.get(resourceId).files.get(name),
      list: async (resourceId) => [...rooms.get(resourceId).files.keys()],
      remove: async (resourceId, name) => void rooms.get(resourceId).files.delete(name),
    }),
    link: { provider: 'ics' as const },
    options: {},

    async addRoom(name: string) {
      const resourceId = `${server.url}/secret-feeds/${slugOf(name)}.ics`;
      rooms.set(resourceId, { name, files: new Map() });
      return resourceId;
    },
  };
}
