import { fingerprint } from '../../../lib/secrets';
import { storableId } from '../providers/ids';
import type { Slices } from '../providers/slices';
import { childrenNamed, type Component } from './document';
import { lineOf, rawValue, textOf } from './properties';

/** The events that share a UID: one by itself, or a series with its changed occurrences. */
export interface Meeting {
  /** Fit to store. It is made up where the UID is missing or used for several meetings. */
  id: string;
  hasUid: boolean;
  master: Component | undefined;
  /** Oldest revision first. */
  overrides: Component[];
}

const sequenceOf = (event: Component) => Number(textOf(event, 'SEQUENCE')) || 0;
const editedAt = (event: Component) => textOf(event, 'LAST-MODIFIED') || textOf(event, 'DTSTAMP');
const startText = (event: Component) => rawValue(lineOf(event, 'DTSTART') ?? '');
const isOverride = (event: Component) => rawValue(lineOf(event, 'RECURRENCE-ID') ?? '') !== '';

interface Revision {
  event: Component;
  sequence: number;
  edited: string;
  isOverride: boolean;
}

function meetingsOf(id: string, hasUid: boolean, revisions: Revision[]): Meeting[] {
  revisions.sort((a, b) => a.sequence - b.sequence || a.edited.localeCompare(b.edited, 'en'));
  const overrides = revisions.filter((each) => each.isOverride).map(({ event }) => event);
  const masters = revisions.filter((each) => !each.isOverride);
  // Moving a meeting raises its SEQUENCE, so equal ones at other times are other meetings.
  const newest = masters.filter(({ sequence }) => sequence === masters.at(-1)?.sequence);
  const byStart = new Map(newest.map(({ event }) => [startText(event), event]));
  if (byStart.size <= 1) return [{ id, hasUid, master: newest.at(-1)?.event, overrides }];
  const series =
    [...byStart.values()].findLast((event) => lineOf(event, 'RRULE')) ?? newest.at(-1)?.event;
  return [...byStart].map(([start, master]) => ({
    id: storableId(`${id}#${start}`),
    hasUid: false,
    master,
    overrides: master === series ? overrides : [],
  }));
}

export async function findMeetings(calendars: Component[], slices: Slices): Promise<Meeting[]> {
  const groups = new Map<string, { hasUid: boolean; revisions: Revision[] }>();
  const namelessAt = new Map<string, number>();
  for (const event of calendars.flatMap((calendar) => childrenNamed(calendar, 'VEVENT'))) {
    if (slices.isSpent) await slices.next();
    const uid = textOf(event, 'UID');
    let id = storableId(uid);
    if (uid === '') {
      const start = startText(event);
      namelessAt.set(start, (namelessAt.get(start) ?? 0) + 1);
      id = `no-uid-${fingerprint(`${start} ${namelessAt.get(start)}`)}`;
    }
    const group = groups.get(id) ?? { hasUid: uid !== '', revisions: [] };
    groups.set(id, group);
    group.revisions.push({
      event,
      sequence: sequenceOf(event),
      edited: editedAt(event),
      isOverride: isOverride(event),
    });
  }
  const meetings: Meeting[] = [];
  for (const [id, { hasUid, revisions }] of groups) {
    if (slices.isSpent) await slices.next();
    for (const meeting of meetingsOf(id, hasUid, revisions)) meetings.push(meeting);
  }
  return meetings;
}
