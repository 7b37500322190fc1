import {
  HOUR,
  instant,
  isoTime,
  localDate,
  type CalendarEntry,
  type Interval,
} from '@doorplate/core';
import { z } from 'zod';
import { optionalText, parseItem } from '../entries';
import { storableId } from '../ids';
import type { RoomCalendar } from '../provider';

export interface RecordEntry extends CalendarEntry {
  /** The id as the groupware spells it. Null when several records share it. */
  recordId: string | null;
}

const identifier = z.union([z.string().min(1), z.int().transform(String)]);

// Databases write a space for the T, and offsets without their colon or minutes.
const asIsoTime = (text: string) =>
  /^\S{10}T\S{8,18}Z$/.test(text)
    ? text
    : text
        .trim()
        .toUpperCase()
        .replace(
          /^(\S{10})[ T](\d\d:\d\d)(:\d\d)?/,
          (_, day, clock, s = ':00') => `${day}T${clock}${s}`,
        )
        .replace(/(?<=:\d\d(?:\.\d+)?) ?([+-]\d\d):?(\d\d)?$/, (_, h, m = '00') => `${h}:${m}`);

const time = z
  .string()
  .overwrite(asIsoTime)
  .refine((text) => !/T[\d:.]+$/.test(text), 'has no Z or offset, so its time zone is unknown')
  .pipe(instant);

const recordHead = z.compile(
  z.object({
    resourceId: identifier.nullish(),
    status: z.string().trim().toLowerCase().nullish(),
  }),
);

const blockingRecord = z.compile(
  z.object({
    externalId: identifier,
    subject: optionalText,
    // In doubt, a title stays hidden.
    private: z.preprocess((flag) => !/^(false|0|no|)$/i.test(String(flag ?? '')), z.boolean()),
    organiser: optionalText,
    start: time,
    end: time,
    status: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['confirmed', 'tentative']))
      .nullish(),
  }),
);

const coversWholeDays = ({ start, end }: Interval, zone: string) =>
  end - start >= 23 * HOUR &&
  [start, end].every((edge) => localDate(edge - 1, zone) !== localDate(edge, zone));

const plainId = (id: string) => id.normalize('NFKC').trim().toLowerCase();
const isSameId = (a: string, b: string) => a === b || plainId(a) === plainId(b);

export function toRecordEntry(item: unknown, calendar: RoomCalendar): RecordEntry | null {
  const { resourceId, status } = parseItem(recordHead, item);
  if (resourceId && !isSameId(resourceId, calendar.resourceId)) return null;
  if (status === 'cancelled' || status === 'canceled') return null;
  const record = parseItem(blockingRecord, item);
  const externalId = storableId(record.externalId);
  return {
    start: record.start,
    end: record.end,
    subject: record.subject,
    private: record.private,
    organiser: record.organiser,
    externalId,
    recordId: record.externalId,
    seriesId: null,
    holdKey: externalId,
    allDay: coversWholeDays(record, calendar.zone),
    tentative: status === 'tentative',
  };
}

/** Dates of a series that share one id all block, but a write by that id could hit them all. */
export function tellApart(entries: RecordEntry[]): RecordEntry[] {
  const lastStart = new Map(entries.map((each) => [each.externalId, each.start]));
  const shared = new Set(
    entries
      .filter((each) => lastStart.get(each.externalId) !== each.start)
      .map((each) => each.externalId),
  );
  return entries.map((entry) => {
    if (!shared.has(entry.externalId)) return entry;
    const externalId = `${entry.externalId}/${isoTime(entry.start)}`;
    return { ...entry, externalId, seriesId: entry.externalId, holdKey: null, recordId: null };
  });
}
