import { endAlarm, id, pendingAction, snapshot } from '@doorplate/core';
import { z } from 'zod';
import type { DoorPorts } from './ports';

// What a tablet stores. Later releases must go on reading it: add only optional fields, or raise
// FORMAT and convert. Each record is read by itself, so a damaged one costs no other.
const FORMAT = 1;
const PREFIX = 'doorplate.door.';
const QUEUE = 'queue.';

const queuedAction = pendingAction.extend({ roomId: id, order: z.number() });
const pinTries = z.object({ wrong: z.number(), lockedUntil: z.number() });
const contact = z.object({
  clockOffset: z.number(),
  lastSyncAt: z.number().nullable(),
  calendarSyncedAt: z.number().nullable(),
});
const presence = z.object({ awakeSince: z.number(), seenAt: z.number(), confirmed: z.boolean() });

const envelope = z.object({ format: z.literal(FORMAT), data: z.unknown() });

export function openRecords({ storage, report }: DoorPorts) {
  // One operation at a time, so a slow write never lands on top of a later one.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>, onFailure: T): Promise<T> {
    const result = last.then(work).catch((error) => {
      report(error);
      return onFailure;
    });
    last = result;
    return result;
  }

  function record<S extends z.ZodType>(name: string, schema: S) {
    const key = PREFIX + name;
    return {
      read: () =>
        inTurn(async () => {
          const text = await storage.getItem(key);
          return text === null ? null : schema.parse(envelope.parse(JSON.parse(text)).data);
        }, null),
      /** Resolves to whether it was saved. */
      write: (value: z.output<S>) =>
        inTurn(async () => {
          const data = z.encode(schema, value);
          await storage.setItem(key, JSON.stringify({ format: FORMAT, data }));
          return true;
        }, false),
      remove: () => inTurn(() => storage.removeItem(key), undefined),
    };
  }

  // A key for each action, so that two tabs of one browser never overwrite each other's.
  const action = (actionId: string) => record(QUEUE + actionId, queuedAction);

  return {
    snapshot: record('snapshot', snapshot),
    contact: record('contact', contact),
    presence: record('presence', presence),
    alarms: record('alarms', z.array(endAlarm)),
    pinTries: record('pin-tries', pinTries),
    action,
    actionIds: () =>
      inTurn(async () => {
        const keys = await storage.getAllKeys();
        return keys
          .filter((key) => key.startsWith(PREFIX + QUEUE))
          .map((key) => key.slice((PREFIX + QUEUE).length));
      }, []),
  };
}

export type Records = ReturnType<typeof openRecords>;
