import { DAY, type CalendarEntry, type Interval } from '@doorplate/core';
import { GroupwareError } from './provider';

/** An event in a room's own Microsoft or Google calendar. */
export interface CloudEntry extends CalendarEntry {
  eventId: string;
  etag: string;
  /** True if the room was invited, and so can decline. */
  isInvitation: boolean;
  /** True if a change to the room's copy would change other people's meeting too. */
  isShared: boolean;
}

/** The room's address as a part of a path, also as pasted from a mail program. */
export function roomSegment(resourceId: string): string {
  const address = (/<(.+)>/.exec(resourceId)?.[1] ?? resourceId).replace(/^mailto:/i, '').trim();
  if (!/^[^\s.]\S*$/.test(address)) {
    throw new GroupwareError('not_found', "Enter the room's e-mail address as its calendar.");
  }
  return encodeURIComponent(address);
}

/** The groupware filters all-day events by its own idea of the zone, so ask for a day more. */
export const widened = ({ start, end }: Interval): Interval => ({
  start: start - DAY,
  end: end + DAY,
});

export const ifUnchanged = ({ etag }: CloudEntry): Record<string, string> =>
  etag ? { 'if-match': etag } : {};

export function checkEndIsTheRooms({ isShared }: CloudEntry): void {
  if (!isShared) return;
  throw new GroupwareError(
    'refused',
    "A new end would change the attendees' own meeting too, so it is kept in Doorplate only.",
  );
}
