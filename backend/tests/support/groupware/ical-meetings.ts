import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { byStart, datesOf, ORGANISER_ADDRESS, withDefaults, type MeetingPlan } from './driver';

const icalTime = (time: number) => new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');

export const vevent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

export const vcalendar = (...blocks: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Test//EN', ...blocks, 'END:VCALENDAR', ''].join(
    '\r\n',
  );

function meetingFile(uid: string, roomName: string, plan: MeetingPlan): string {
  const { start, end, subject, organiser, weeks, state, invited, ...rest } = withDefaults(plan);
  const answer = ['declined', 'tentative'].includes(state) ? state : 'accepted';
  const lines = [
    `UID:${uid}`,
    'DTSTAMP:20200101T000000Z',
    `DTSTART:${icalTime(start)}`,
    `DTEND:${icalTime(end)}`,
    `SUMMARY:${subject.replace(/[,;\\]/g, '\\$&')}`,
    `ORGANIZER${organiser && `;CN="${organiser}"`}:mailto:${ORGANISER_ADDRESS}`,
    invited &&
      `ATTENDEE;CUTYPE=ROOM;CN=${roomName};PARTSTAT=${answer.toUpperCase()}:mailto:room@example.com`,
    weeks && `RRULE:FREQ=WEEKLY;COUNT=${weeks}`,
    rest.private && 'CLASS:CONFIDENTIAL',
    `STATUS:${state === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'}`,
    state === 'free' && 'TRANSP:TRANSPARENT',
  ];
  return vcalendar(vevent(...lines.filter((line) => typeof line === 'string')));
}

const parse = (file: string) => new ICAL.Component(ICAL.parse(file));
const timeAt = (time: number) => ICAL.Time.fromJSDate(new Date(time), true);

/** By ical.js's own expansion, which is sound for finite series in UTC. */
function holdsIn(file: string) {
  const events = parse(file).getAllSubcomponents('vevent');
  const series = new ICAL.Event(events.find((event) => !event.hasProperty('recurrence-id')));
  const holds = [];
  const dates = series.iterator();
  for (let date = dates.next(); date; date = dates.next()) {
    const { item, startDate, endDate } = series.getOccurrenceDetails(date);
    if (/STATUS:CANCELLED|TRANSP:TRANSPARENT/.test(item.toString())) continue;
    if (item.attendees.some((each) => each.getParameter('partstat') === 'DECLINED')) continue;
    const [start, end] = [startDate, endDate].map((time) => time.toUnixTime() * 1000);
    holds.push({ start, end, subject: item.summary });
  }
  return holds;
}

/** Where a room's iCalendar objects are kept, one for each UID. */
export interface ObjectStore {
  nameOf(resourceId: string): string;
  put(resourceId: string, name: string, file: string): Promise<void>;
  get(resourceId: string, name: string): Promise<string>;
  list(resourceId: string): Promise<string[]>;
  remove(resourceId: string, name: string): Promise<void>;
}

/** The meeting calls of a driver, for groupware that holds iCalendar. */
export function icalMeetings(store: ObjectStore) {
  const plans = new Map<string, MeetingPlan>();
  const dateOf = (id: string, week: number) => timeAt(datesOf(plans.get(id))[week].start);

  async function edit(resourceId: string, id: string, change) {
    const calendar = parse(await store.get(resourceId, id));
    const events = calendar.getAllSubcomponents('vevent');
    change(
      events.find((event) => !event.hasProperty('recurrence-id')),
      calendar,
    );
    await store.put(resourceId, id, `${calendar}\r\n`);
  }

  return {
    async addMeeting(resourceId: string, plan: MeetingPlan) {
      const uid = randomUUID();
      const id = `${uid}.ics`;
      plans.set(id, plan);
      await store.put(
        resourceId,
        id,
        meetingFile(`${uid}@example.com`, store.nameOf(resourceId), plan),
      );
      return id;
    },

    moveMeeting: (resourceId: string, id: string, { start, end }, week?: number) =>
      edit(resourceId, id, (master, calendar) => {
        let event = master;
        if (week !== undefined) {
          event = calendar.addSubcomponent(parse(master.toString()));
          for (const name of ['rrule', 'exdate']) event.removeAllProperties(name);
          event.updatePropertyWithValue('recurrence-id', dateOf(id, week));
        }
        event.updatePropertyWithValue('dtstart', timeAt(start));
        event.updatePropertyWithValue('dtend', timeAt(end));
      }),

    deleteMeeting: (resourceId: string, id: string, week?: number) =>
      week === undefined
        ? store.remove(resourceId, id)
        : edit(resourceId, id, (master) => master.addPropertyWithValue('exdate', dateOf(id, week))),

    async holds(resourceId: string) {
      const names = await store.list(resourceId);
      const files = await Promise.all(names.map((name) => store.get(resourceId, name)));
      return files.flatMap(holdsIn).sort(byStart);
    },
  };
}
