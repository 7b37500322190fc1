import { z } from 'zod';
import { TITLE_LIMIT } from '../text';
import { doorBooking } from './booking';
import { appVersion } from './device';
import { id, instant, line } from './fields';
import { alarmLeadMinutes, graceMinutes, organisation } from './organisation';
import { room } from './room';

export const LONGEST_WAIT_SECONDS = 20;

const flag = z.stringbool({ error: 'Give 1 or 0' });
const count = (error: string) => z.coerce.number(error).min(0, error);
const waitError = `Give 0 to ${LONGEST_WAIT_SECONDS} seconds`;

export const pollQuery = z
  .object({
    since: count('Give the version of your snapshot'),
    wait: count(waitError).max(LONGEST_WAIT_SECONDS, waitError),
    awakeSince: instant,
    pending: flag,
    appVersion,
    canSound: flag,
  })
  .partial();
export type PollQuery = z.output<typeof pollQuery>;

/** The whole reply to a poll when nothing has changed. */
export const heartbeat = z.object({
  version: z.number(),
  serverTime: instant,
  /** The last good import. Null if the room has no calendar, or it has never been read. */
  calendarSyncedAt: instant.nullable(),
});
export type Heartbeat = z.output<typeof heartbeat>;

export const doorSettings = organisation
  .pick({ timezone: true, clockHours: true, workStart: true, workEnd: true, kioskPinHash: true })
  .extend({ graceMin: graceMinutes, alarmLeadMin: alarmLeadMinutes });
export type DoorSettings = z.output<typeof doorSettings>;

/** The part of a snapshot that its version stands for. */
export const schedule = z.object({
  validUntil: instant,
  room: room.pick({ id: true, name: true, capacity: true, active: true, alarmVolume: true }),
  settings: doorSettings,
  bookings: z.array(doorBooking),
});
export type Schedule = z.output<typeof schedule>;

export const snapshot = heartbeat.extend(schedule.shape);
export type Snapshot = z.output<typeof snapshot>;

export const pollReply = z.union([snapshot, heartbeat.strict()]);

const event = z.object({ id, at: instant, awakeSince: instant.nullish() });
const bookingEvent = event.extend({ bookingId: id });

const checkIn = bookingEvent.extend({ type: z.literal('check_in') });
const checkOut = bookingEvent.extend({ type: z.literal('check_out') });
const extend = bookingEvent.extend({ type: z.literal('extend'), end: instant });
const alarmFired = bookingEvent.extend({ type: z.literal('alarm_fired'), end: instant });
const instantBook = event.extend({
  type: z.literal('instant_book'),
  end: instant,
  title: line('a title', 0, TITLE_LIMIT).nullish(),
});

/** What a tablet may queue while offline. Use now always waits for the server. */
export const doorAction = z.discriminatedUnion('type', [checkIn, checkOut, extend, alarmFired]);
export type DoorAction = z.output<typeof doorAction>;
export type InstantBook = z.output<typeof instantBook>;

export const doorEvent = z.discriminatedUnion(
  'type',
  [...doorAction.options, instantBook],
  'Give check_in, check_out, extend, alarm_fired or instant_book',
);
export type DoorEvent = z.output<typeof doorEvent>;

export const pendingAction = z.object({
  id,
  type: z.string(),
  payload: doorAction,
  createdAt: instant,
  attempts: z.number(),
});
export type PendingAction = z.output<typeof pendingAction>;

export const freeRoom = room.pick({ name: true, capacity: true }).extend({
  /** Null when it is free for the rest of today. */
  until: instant.nullable(),
});
export type FreeRoom = z.output<typeof freeRoom>;

export const freeRoomList = z.object({ rooms: z.array(freeRoom) });
