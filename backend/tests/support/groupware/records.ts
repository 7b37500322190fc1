import { randomUUID } from 'node:crypto';
import { byStart, datesOf, ORGANISER_ADDRESS, slugOf, withDefaults } from './driver';
import { startLoopback } from './loopback';

const HOUR = 3_600_000;
const iso = (time) => (typeof time === 'number' ? new Date(time).toISOString() : time);

/** Groupware that serves booking records. With `token`, it accepts only that bearer. */
export async function startRecordsGroupware({ token }: { token?: string } = {}) {
  const records = new Map();
  const byRoom = new Map<string, Map<string, { start: string; end: string }>>();

  function remove(externalId: string) {
    byRoom.get(records.get(externalId)?.resourceId)?.delete(externalId);
    records.delete(externalId);
  }

  /** Adds a record, or changes the given fields of one. Times are ISO text or milliseconds. */
  function put(fields) {
    const record = {
      externalId: randomUUID(),
      resourceId: 'birch',
      subject: 'Sprint review',
      private: false,
      organiser: 'A. Lind',
      status: 'confirmed',
      ...records.get(fields.externalId),
      ...fields,
    };
    record.start = iso(record.start ?? Date.now());
    record.end = iso(record.end ?? (Date.parse(record.start) || 0) + HOUR);
    remove(record.externalId);
    records.set(record.externalId, record);
    if (!byRoom.has(record.resourceId)) byRoom.set(record.resourceId, new Map());
    byRoom.get(record.resourceId).set(record.externalId, record);
    return record;
  }

  const server = await startLoopback(({ method, path, query, headers, body }) => {
    if (token && headers.authorization !== `Bearer ${token}`) return { status: 401 };
    if (method === 'GET' && path === '/bookings') {
      if (!query.get('resourceId')) return { status: 400, body: { error: 'No resourceId' } };
      const [from, to] = ['from', 'to'].map((name) => Date.parse(query.get(name)));
      // Written as "not outside", so that a record with a broken time is served too.
      const isOutside = ({ start, end }) => Date.parse(end) <= from || Date.parse(start) >= to;
      const room = [...(byRoom.get(query.get('resourceId'))?.values() ?? [])];
      return { body: room.filter((record) => !isOutside(record)) };
    }
    const externalId = decodeURIComponent(/^\/bookings\/([^/]+)$/.exec(path)?.[1] ?? '');
    const known = records.get(externalId);
    if (method === 'PUT' && externalId) {
      return known ? { body: known } : { status: 201, body: put({ ...body, externalId }) };
    }
    if (method === 'PATCH' && known && known.resourceId === body.resourceId) {
      return { body: put({ ...body, externalId }) };
    }
    return { status: 404, body: { error: 'Not found' } };
  });

  const idOf = (id: string, week?: number) => (week === undefined ? id : `${id}-${week}`);

  return {
    ...server,
    put,
    remove,
    get: (externalId: string) => records.get(externalId),
    all: () => [...records.values()],

    link: { provider: 'records' as const, url: server.url, token },
    options: {},
    addRoom: async (name: string) => slugOf(name),

    async addMeeting(resourceId: string, plan) {
      const id = randomUUID();
      const { subject, organiser, state, weeks, private: isPrivate } = withDefaults(plan);
      const status = { accepted: 'confirmed', tentative: 'tentative' }[state] ?? 'cancelled';
      const fields = {
        resourceId,
        subject,
        status,
        private: isPrivate,
        organiser: organiser || ORGANISER_ADDRESS,
      };
      datesOf(plan).forEach((date, week) =>
        put({ ...fields, ...date, externalId: idOf(id, weeks && week) }),
      );
      return id;
    },

    moveMeeting: async (_room, id, to, week?) => void put({ ...to, externalId: idOf(id, week) }),

    async deleteMeeting(_room, id, week?) {
      const isMeant = (key) => (week === undefined ? key.startsWith(id) : key === idOf(id, week));
      [...records.keys()].filter(isMeant).forEach(remove);
    },

    holds: async (resourceId: string) =>
      [...records.values()]
        .filter((record) => record.resourceId === resourceId && record.status !== 'cancelled')
        .map(({ start, end, subject }) => ({
          start: Date.parse(start),
          end: Date.parse(end),
          subject,
        }))
        .sort(byStart),
  };
}
