import { calendarDate, instant, isoTime, organiserName, startOfDate } from '@doorplate/core';
import { z } from 'zod';
import type { CloudEntry } from '../cloud-rooms';
import { optionalText, parseItem } from '../entries';
import { storableId } from '../ids';
import type { RoomCalendar } from '../provider';

export interface GraphEntry extends CloudEntry {
  /** Graph refuses to send an answer that the organiser did not ask for. */
  wantsAnswer: boolean;
}

const person = z
  .object({ emailAddress: z.object({ name: optionalText, address: optionalText }) })
  .catch({ emailAddress: { name: '', address: '' } })
  .transform(({ emailAddress }) => emailAddress);

const graphTime = z.object({ dateTime: z.string(), timeZone: z.string() });

const availability = z.object({
  isCancelled: z.boolean().nullish(),
  showAs: optionalText,
  responseStatus: z.object({ response: optionalText }).nullish(),
});

const graphEvent = z.object({
  id: z.string().min(1),
  // A write to the series itself would reach every date.
  type: z.enum(['singleInstance', 'occurrence', 'exception']).nullish(),
  seriesMasterId: optionalText,
  transactionId: optionalText,
  subject: optionalText,
  sensitivity: optionalText,
  isAllDay: z.boolean().nullish(),
  isOrganizer: z.boolean().nullish(),
  responseRequested: z.boolean().nullish(),
  organizer: person,
  attendees: z.array(person).nullish(),
  start: graphTime,
  end: graphTime,
});

export const EVENT_FIELDS = Object.keys({ ...availability.shape, ...graphEvent.shape }).join();

const inUtc = graphTime
  .refine(({ timeZone }) => timeZone === 'UTC', 'is not in UTC')
  .transform(({ dateTime }) => dateTime.replace(/Z?$/, 'Z'))
  .pipe(instant);
// All-day events run from midnight to midnight in whatever zone they are asked for.
const asDate = graphTime.transform(({ dateTime }) => dateTime.slice(0, 10)).pipe(calendarDate);

const timedSlot = z.object({ start: inUtc, end: inUtc });
const allDaySlot = z.object({ start: asDate, end: asDate });
const versioned = z.object({ '@odata.etag': optionalText });

function slotOf(item: unknown, isAllDay: boolean, zone: string) {
  if (!isAllDay) return parseItem(timedSlot, item);
  const { start, end } = parseItem(allDaySlot, item);
  return { start: startOfDate(start, zone), end: startOfDate(end, zone) };
}

export function toGraphEntry(item: unknown, { resourceId, zone }: RoomCalendar): GraphEntry | null {
  const { isCancelled, showAs, responseStatus } = parseItem(availability, item);
  if (isCancelled || showAs === 'free' || responseStatus?.response === 'declined') return null;
  const event = parseItem(graphEvent, item);
  const isPrivate = !['normal', ''].includes(event.sensitivity);
  const allDay = event.isAllDay === true;
  const ownAddresses = [resourceId, event.organizer.address].map((each) => each.toLowerCase());
  const hasGuests = event.attendees?.some(
    ({ address }) => !ownAddresses.includes(address.toLowerCase()),
  );
  const { start, end } = slotOf(item, allDay, zone);
  return {
    start,
    end,
    externalId: storableId(event.id),
    seriesId: event.seriesMasterId ? storableId(event.seriesMasterId) : null,
    holdKey: event.transactionId && !event.seriesMasterId ? storableId(event.transactionId) : null,
    subject: isPrivate ? '' : event.subject,
    private: isPrivate,
    organiser: organiserName(event.organizer.name),
    allDay,
    tentative: showAs === 'tentative',
    eventId: event.id,
    etag: parseItem(versioned, item)['@odata.etag'],
    isInvitation: !event.isOrganizer,
    isShared: event.isOrganizer === true && hasGuests === true,
    wantsAnswer: event.responseRequested !== false,
  };
}

export const toGraphTime = (time: number) => ({
  dateTime: isoTime(time).slice(0, -1),
  timeZone: 'UTC',
});
