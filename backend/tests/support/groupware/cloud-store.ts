import { randomBytes } from 'node:crypto';
import { byStart, datesOf, slugOf, withDefaults, type MeetingPlan } from './driver';

/** Rooms and their occurrences, which the Microsoft and Google stand-ins each dress as their own. */
export function cloudStore(newId: () => string) {
  const rooms = new Map<string, { name: string; events: Map<string, ReturnType<typeof add>> }>();
  const tokens = new Map<string, string>();
  let lastVersion = 0;

  /** `extra` holds fields in the groupware's own form, which are served as they are. */
  function add(resourceId: string, plan: MeetingPlan, fields = {}) {
    const event = {
      id: newId(),
      seriesId: null,
      week: 0,
      allDay: false,
      extra: {},
      ...withDefaults(plan),
      ...fields,
      version: ++lastVersion,
    };
    rooms.get(resourceId).events.set(event.id, event);
    return event;
  }

  const change = (event, fields) => Object.assign(event, fields, { version: ++lastVersion });
  const eventsOf = (resourceId: string) => [...rooms.get(resourceId).events.values()].sort(byStart);
  const find = (resourceId: string, id: string, week?: number) =>
    eventsOf(resourceId).filter(
      (event) => (event.seriesId ?? event.id) === id && (week === undefined || event.week === week),
    );

  return {
    rooms,
    add,
    change,
    between: (resourceId: string, from: number, to: number) =>
      eventsOf(resourceId).filter(({ start, end }) => start < to && end > from),

    grant(scope: string) {
      const token = randomBytes(16).toString('hex');
      tokens.set(`Bearer ${token}`, scope);
      return { token_type: 'Bearer', access_token: token, expires_in: 3599 };
    },
    scopeOf: (headers) => tokens.get(headers.authorization),

    driver: {
      revokeTokens: () => tokens.clear(),
      /** Everything in the room's calendar, blocking or not. */
      eventsOf,
      /** Adds one occurrence with fields that `addMeeting` has no word for. */
      addEvent: add,

      async addRoom(name: string) {
        const resourceId = `${slugOf(name)}@example.com`;
        rooms.set(resourceId, { name, events: new Map() });
        return resourceId;
      },

      async addMeeting(resourceId: string, plan: MeetingPlan) {
        if (!plan.weeks) return add(resourceId, plan).id;
        const seriesId = newId();
        datesOf(plan).forEach((date, week) => add(resourceId, plan, { ...date, seriesId, week }));
        return seriesId;
      },

      async moveMeeting(resourceId: string, id: string, to, week?: number) {
        for (const event of find(resourceId, id, week)) change(event, to);
      },

      async deleteMeeting(resourceId: string, id: string, week?: number) {
        for (const event of find(resourceId, id, week))
          rooms.get(resourceId).events.delete(event.id);
      },

      holds: async (resourceId: string) =>
        eventsOf(resourceId)
          .filter(({ state }) => state === 'accepted' || state === 'tentative')
          .map(({ start, end, subject }) => ({ start, end, subject })),
    },
  };
}
