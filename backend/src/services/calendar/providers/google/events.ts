import { calendarDate, instant, organiserName, startOfDate } from '@doorplate/core';
import { z } from 'zod';
import type { CloudEntry } from '../cloud-rooms';
import { optionalText, parseItem } from '../entries';
import { storableId } from '../ids';

export interface GoogleEntry extends CloudEntry {
  /** The address under which the room was invited. */
  roomAddress: string;
  roomOrganises: boolean;
  isLocked: boolean;
}

const flag = z
  .unknown()
  .optional()
  .transform((value) => value === true);
const person = z.object({
  email: optionalText,
  displayName: optionalText,
  self: flag,
  responseStatus: optionalText,
});

const availability = z.object({
  status: optionalText,
  transparency: optionalText,
  attendees: z.array(person).catch([]),
});

const googleTime = z.union([z.object({ dateTime: instant }), z.object({ date: calendarDate })]);

const googleEvent = z.object({
  id: z.string().min(1),
  etag: optionalText,
  recurringEventId: optionalText,
  // Only a series has this, and a write to it would reach every date.
  recurrence: z.never().nullish(),
  summary: optionalText,
  visibility: optionalText,
  locked: flag,
  guestsCanModify: flag,
  organizer: person.optional(),
  creator: person.optional(),
  start: googleTime,
  end: googleTime,
});

/** Google lets us choose an event's id, from letters and digits only. */
export const eventIdOf = (holdKey: string): string => holdKey.replaceAll('-', '');

const holdKeyOf = (eventId: string) =>
  /^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/.exec(eventId)?.slice(1).join('-') ?? null;

export function toGoogleEntry(item: unknown, zone: string): GoogleEntry | null {
  const { status, transparency, attendees } = parseItem(availability, item);
  const room = attendees.find(({ self }) => self);
  const answer = room?.responseStatus ?? '';
  if (status === 'cancelled' || transparency === 'transparent' || answer === 'declined')
    return null;

  const event = parseItem(googleEvent, item);
  const at = (time: z.output<typeof googleTime>) =>
    'date' in time ? startOfDate(time.date, zone) : time.dateTime;
  const isPrivate = ['private', 'confidential'].includes(event.visibility);
  const roomOrganises = event.organizer?.self === true;
  const organiser = roomOrganises ? event.creator : event.organizer;
  const asGuest = attendees.find(({ email }) => email === organiser?.email);
  return {
    start: at(event.start),
    end: at(event.end),
    externalId: storableId(event.id),
    seriesId: event.recurringEventId ? storableId(event.recurringEventId) : null,
    holdKey: holdKeyOf(event.id),
    subject: isPrivate ? '' : event.summary,
    private: isPrivate,
    organiser: organiserName(organiser?.displayName || (asGuest?.displayName ?? '')),
    allDay: 'date' in event.start,
    tentative: status === 'tentative' || ['tentative', 'needsAction'].includes(answer),
    eventId: event.id,
    etag: event.etag,
    isInvitation: room !== undefined,
    isShared: roomOrganises ? attendees.some(({ self }) => !self) : event.guestsCanModify,
    roomAddress: room?.email ?? '',
    roomOrganises,
    isLocked: event.locked,
  };
}
