import { DAY, type CalendarEntry } from '@doorplate/core';
import { GroupwareError, type Hold } from '../providers/provider';
import { Slices } from '../providers/slices';
import { Clocks } from './clocks';
import { component, parseCalendars, serialise, type Component } from './document';
import { findMeetings, type Meeting } from './meetings';
import { occurrencesOf, type Occurrence } from './occurrences';
import { Pattern } from './pattern';
import { lineOf, removeProperties, setProperties, textLine, withParameters } from './properties';
import { externalIdOf } from './read';
import { roomAttendee, type RoomIdentity } from './room-attendee';
import { stampLine, utcStamp, type Stamp } from './stamps';
import { changesLaterDates, recurrenceIdOf, repeats } from './timing';

const timeLine = (name: string, instant: number) => stampLine(name, utcStamp(instant));

/** SEQUENCE belongs to the organiser, and stays. */
const markEdited = (event: Component) =>
  setProperties(event, timeLine('DTSTAMP', Date.now()), timeLine('LAST-MODIFIED', Date.now()));

/** Changes one occurrence in a calendar object, and nothing else in it. */
export class OccurrenceEditor {
  private constructor(
    private readonly calendar: Component,
    private readonly clocks: Clocks,
    private readonly meeting: Meeting,
    private readonly occurrence: Occurrence,
  ) {}

  static async open(file: Buffer, entry: CalendarEntry, zone: string): Promise<OccurrenceEditor> {
    const slices = new Slices();
    const [calendar, ...others] = await parseCalendars(file, slices);
    if (!calendar || others.length > 0) {
      throw new GroupwareError('refused', 'The booking shares its file with other calendars.');
    }
    const clocks = new Clocks([calendar], zone);
    for (const meeting of await findMeetings([calendar], slices)) {
      if (meeting.id !== (entry.seriesId ?? entry.externalId)) continue;
      const occurrence = (await occurrencesOf(meeting, clocks, entry, slices)).find(
        (each) =>
          externalIdOf(meeting, each.key) === entry.externalId && each.start === entry.start,
      );
      if (occurrence) return new OccurrenceEditor(calendar, clocks, meeting, occurrence);
    }
    throw new GroupwareError('conflict', 'The booking has just been changed in the calendar.');
  }

  /** True if deleting the object would take nothing from anyone else. */
  get isLoneHold(): boolean {
    const { key, event } = this.occurrence;
    const events = this.calendar.children.filter(({ name }) => name === 'VEVENT');
    return key === null && events.length === 1 && lineOf(event, 'ATTENDEE') === undefined;
  }

  async release(room: RoomIdentity, reason: string): Promise<string> {
    const { master } = this.meeting;
    const { event, original } = this.occurrence;
    if (master && repeats(master)) {
      await this.handRangeOn();
      const pattern = new Pattern(master, this.clocks);
      const overrides = this.meeting.overrides.filter((override) => {
        const named = recurrenceIdOf(override);
        return named && pattern.align(named).wall === original.wall;
      });
      this.calendar.children = this.calendar.children.filter((each) => !overrides.includes(each));
      master.lines.push(stampLine('EXDATE', original));
      markEdited(master);
      return serialise(this.calendar);
    }

    const invitation = roomAttendee(event, room);
    if (invitation) {
      const answer = { partstat: 'DECLINED', 'x-response-comment': reason };
      event.lines[event.lines.indexOf(invitation)] = withParameters(invitation, answer);
    } else {
      setProperties(event, 'STATUS:CANCELLED');
      event.lines.push(textLine('COMMENT', reason));
    }
    setProperties(event, 'TRANSP:TRANSPARENT');
    markEdited(event);
    return serialise(this.calendar);
  }

  async changeEnd(end: number): Promise<string> {
    const { occurrence } = this;
    await this.handRangeOn();
    const event = occurrence.hasOwnEvent ? occurrence.event : this.addOverride(occurrence);
    if (changesLaterDates(event)) {
      setProperties(event, stampLine('RECURRENCE-ID', occurrence.original));
    }
    // A date cannot end at a time of day, so an all-day booking becomes a timed one.
    const { startStamp } = occurrence;
    this.place(event, startStamp.form === 'date' ? utcStamp(occurrence.start) : startStamp, end);
    removeProperties(event, 'X-MICROSOFT-CDO-ALLDAYEVENT');
    return serialise(this.calendar);
  }

  private place(event: Component, start: Stamp, end: number): void {
    const local = this.clocks.stampAt(end, start);
    // In the hour that comes twice, a local time can only name the first.
    const isExact = this.clocks.instantOf(local) === end;
    const endLine = isExact ? stampLine('DTEND', local) : timeLine('DTEND', end);
    removeProperties(event, 'DURATION');
    setProperties(event, stampLine('DTSTART', start), endLine);
    markEdited(event);
  }

  private addOverride({ event, original }: Occurrence, range = ''): Component {
    const override = structuredClone(event);
    removeProperties(override, 'RRULE', 'RDATE', 'EXDATE', 'EXRULE');
    setProperties(override, stampLine(`RECURRENCE-ID${range}`, original));
    this.calendar.children.push(override);
    return override;
  }

  /** Where "this and all following" starts at our date, it is made to start at the next one. */
  private async handRangeOn(): Promise<void> {
    const { event, hasOwnEvent, start } = this.occurrence;
    if (!hasOwnEvent || !changesLaterDates(event)) return;
    for (const days of [2, 40, 400, 4000]) {
      const window = { start, end: start + days * DAY };
      const [next] = (await occurrencesOf(this.meeting, this.clocks, window, new Slices()))
        .filter((each) => each.event === event && !each.hasOwnEvent)
        .sort((a, b) => a.start - b.start);
      if (!next) continue;
      this.place(this.addOverride(next, ';RANGE=THISANDFUTURE'), next.startStamp, next.end);
      return;
    }
  }
}

/** With no organiser or attendee, no server sends invitations for it. */
export function holdFile(hold: Hold): string {
  const event = component('VEVENT', [
    textLine('UID', hold.key),
    timeLine('DTSTAMP', Date.now()),
    timeLine('DTSTART', hold.start),
    timeLine('DTEND', hold.end),
    textLine('SUMMARY', hold.title),
    `CLASS:${hold.isPrivate ? 'PRIVATE' : 'PUBLIC'}`,
    'STATUS:CONFIRMED',
    'TRANSP:OPAQUE',
  ]);
  return serialise(component('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Doorplate//EN'], [event]));
}
