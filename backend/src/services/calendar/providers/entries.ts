import { overlaps, type CalendarEntry, type CalendarRead, type Interval } from '@doorplate/core';
import { z } from 'zod';
import { storableId } from './ids';

/** Text that groupware may leave out or send as null. */
export const optionalText = z
  .unknown()
  .optional()
  .transform((text) => (typeof text === 'string' ? text : ''));

/** One event is at fault, and the rest of the calendar is not. The message holds no title. */
export class UnreadableError extends Error {}

export function parseItem<T>(shape: z.ZodType<T>, item: unknown): T {
  const parsed = shape.safeParse(item);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  if (issue?.path[0] === undefined) throw new UnreadableError('it is not an object');
  // Only our own messages are known to quote nothing.
  const fault = issue.code === 'custom' ? issue.message : 'is missing or not valid';
  throw new UnreadableError(`its "${String(issue.path[0])}" ${fault}`);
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
      const name = /^[\w.:/-]{1,64}$/.test(id) ? `The booking "${id}"` : 'A booking';
      read.unreadable.push({
        id: id === '' ? null : storableId(id),
        reason: `${name} could not be read: ${error.message}.`,
      });
    }
  }
  return read;
}
