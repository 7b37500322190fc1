import { overlaps, type CalendarEntry, type CalendarRead, type Interval } from '@doorplate/core';
import { z } from 'zod';
import { storableId } from './ids';

/** Text that groupware may leave out or send as null. */
export const optionalText = z.string().catch('');

/** One event is at fault, and the rest of the calendar is not. The message holds no title. */
export class UnreadableError extends Error {}

export function parseItem<T>(shape: z.ZodType<T>, item: unknown): T {
  const parsed = shape.safeParse(item);
  if (parsed.success) return parsed.data;
  const field = parsed.error.issues[0]?.path[0];
  throw new UnreadableError(
    field === undefined ? 'it is not an object' : `its "${String(field)}" is missing or not valid`,
  );
}

const blocksWithin = (slot: Interval, window: Interval): boolean =>
  slot.start < slot.end && overlaps(slot, window);

interface ItemReader<Entry> {
  idField: string;
  /** Null for an item that does not block the room. */
  toEntry(item: unknown): Entry | null;
}

/** Turns a JSON list of occurrences into a read, in which one bad item costs only itself. */
export function readItems<Entry extends CalendarEntry>(
  items: unknown[],
  window: Interval,
  { idField, toEntry }: ItemReader<Entry>,
): CalendarRead<Entry> {
  const read: CalendarRead<Entry> = { entries: [], unreadable: [] };
  for (const item of items) {
    try {
      const entry = toEntry(item);
      if (entry && entry.end < entry.start) throw new UnreadableError('it ends before it starts');
      if (entry && blocksWithin(entry, window)) read.entries.push(entry);
    } catch (error) {
      if (!(error instanceof UnreadableError)) throw error;
      const id = String(Object(item)[idField] ?? '');
      read.unreadable.push({
        id: id === '' ? null : storableId(id),
        reason: `A booking could not be read: ${error.message}.`,
      });
    }
  }
  return read;
}

export const isoTime = (instant: number): string => new Date(instant).toISOString();
