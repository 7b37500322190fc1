import {
  organiserName,
  type CalendarEntry,
  type CalendarRead,
  type Interval,
} from '@doorplate/core';
import { UnreadableError } from '../providers/entries';
import { GroupwareError } from '../providers/provider';
import { Slices } from '../providers/slices';
import { Clocks } from './clocks';
import { parseCalendars, type Component } from './document';
import { findMeetings, type Meeting } from './meetings';
import { occurrencesOf, reachOf, type Occurrence } from './occurrences';
import { keywordOf, lineOf, parameterOf, rawValue, textOf } from './properties';
import { roomAttendee, type RoomIdentity } from './room-attendee';

const ENTRY_LIMIT = 10_000;

export interface ReadContext {
  /** The organisation's zone. */
  zone: string;
  window: Interval;
  room?: RoomIdentity;
}

/** A file gives the same read for as long as this stays the same. */
export const viewOf = ({ zone, window }: ReadContext): string =>
  [zone, window.start, window.end].join();

export interface FileRead extends CalendarRead {
  /** Nothing in the file lasts beyond this instant. */
  endsBy: number;
}

export const externalIdOf = ({ id }: Meeting, key: string | null): string =>
  key === null ? id : `${id}/${key}`;

export function checkEntryCount(count: number): void {
  if (count <= ENTRY_LIMIT) return;
  throw new GroupwareError(
    'too_large',
    `The calendar has more than ${ENTRY_LIMIT.toLocaleString('en')} bookings in the days asked for, the limit.`,
  );
}

type Details = Pick<CalendarEntry, 'subject' | 'private' | 'organiser' | 'tentative' | 'allDay'>;

/** Null if the event leaves the room free. */
function detailsOf(event: Component, series: Component, room: RoomIdentity): Details | null {
  // A changed occurrence often leaves out what it did not change.
  const holderOf = (name: string) => (lineOf(event, name) === undefined ? series : event);
  const attendee = roomAttendee(holderOf('ATTENDEE'), room) ?? '';
  const answer = parameterOf(attendee, 'PARTSTAT').toUpperCase();
  const status = keywordOf(event, 'STATUS');
  const showAs = keywordOf(event, 'X-MICROSOFT-CDO-BUSYSTATUS');
  const isFree = ['TRANSPARENT', 'FREE'].includes(keywordOf(event, 'TRANSP') || showAs);
  if (/^CANCELL?ED$/.test(status) || answer === 'DECLINED' || isFree) return null;

  // The standard has an unknown class count as private.
  const isPrivate = [event, series].some((each) => !/^(PUBLIC|)$/.test(keywordOf(each, 'CLASS')));
  const organiser = parameterOf(lineOf(holderOf('ORGANIZER'), 'ORGANIZER') ?? '', 'CN');
  return {
    subject: isPrivate ? '' : textOf(holderOf('SUMMARY'), 'SUMMARY'),
    private: isPrivate,
    organiser: organiserName(organiser.replace(/\\(?=[,;])/g, '')),
    tentative: [status, showAs, answer].includes('TENTATIVE') || answer === 'NEEDS-ACTION',
    allDay: keywordOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE',
  };
}

function entriesOf(
  meeting: Meeting,
  occurrences: Occurrence[],
  room: RoomIdentity,
): CalendarEntry[] {
  const events = new Set(occurrences.map(({ event }) => event));
  const described = new Map(
    [...events].map((event) => [event, detailsOf(event, meeting.master ?? event, room)]),
  );
  return occurrences.flatMap((occurrence) => {
    const { start, end, key, event, startStamp } = occurrence;
    const details = described.get(event);
    if (!details || start === end) return [];
    return {
      subject: details.subject,
      private: details.private,
      organiser: details.organiser,
      tentative: details.tentative,
      start,
      end,
      externalId: externalIdOf(meeting, key),
      seriesId: key === null ? null : meeting.id,
      holdKey: key === null ? meeting.id : null,
      allDay: details.allDay || startStamp.form === 'date',
    };
  });
}

/** Its date lets an administrator find the event, whose title may be private. */
function describeFault(event: Component | undefined, fault: UnreadableError): string {
  const start = rawValue((event && lineOf(event, 'DTSTART')) ?? '');
  const date = /^(\d{4})(\d\d)(\d\d)/.exec(start)?.slice(1).join('-');
  return `An event${date ? ` that starts on ${date}` : ''} could not be read: ${fault.message}.`;
}

/** Every blocking occurrence of an iCalendar file that overlaps the window. */
export async function readCalendar(
  file: Buffer,
  { zone, window, room = { addresses: [], names: [], hints: [] } }: ReadContext,
  slices = new Slices(),
): Promise<FileRead> {
  const calendars = await parseCalendars(file, slices);
  const clocks = new Clocks(calendars, zone);
  const ownNames = calendars.slice(0, 1).map((calendar) => textOf(calendar, 'X-WR-CALNAME'));
  const identity = { ...room, names: [...room.names, ...ownNames] };
  const read: FileRead = { entries: [], unreadable: [], endsBy: -Infinity };

  for (const meeting of await findMeetings(calendars, slices)) {
    if (slices.isSpent) await slices.next();
    const report = (key: string | null, event: Component | undefined, fault: UnreadableError) => {
      const id = meeting.hasUid ? externalIdOf(meeting, key) : null;
      read.unreadable.push({ id, reason: describeFault(event, fault) });
      read.endsBy = Infinity;
    };
    try {
      const occurrences = await occurrencesOf(meeting, clocks, window, slices, report);
      checkEntryCount(read.entries.length + occurrences.length);
      read.entries.push(...entriesOf(meeting, occurrences, identity));
      read.endsBy = Math.max(read.endsBy, reachOf(meeting).end);
    } catch (error) {
      if (!(error instanceof UnreadableError)) throw error;
      report(null, meeting.master ?? meeting.overrides[0], error);
    }
  }
  return read;
}
