import { z } from 'zod';
import { booking } from '../schemas/booking';
import { roomEvent, roomEventType, type RoomEvent } from '../schemas/room-event';
import { SECOND } from '../time';
import { rangeFilter } from './range';

const LARGEST_PAGE = 500;
const pageError = `Give a whole number from 1 to ${LARGEST_PAGE}`;

export const logFilter = rangeFilter.extend({
  type: z.enum(roomEventType.options, `Give one of ${roomEventType.options.join(', ')}`).optional(),
});
export type LogFilter = z.output<typeof logFilter>;

export const logQuery = logFilter.extend({
  cursor: z
    .string()
    .regex(/^-?\d{1,15}_\d{1,15}$/, 'Give the nextCursor of the page before')
    .optional(),
  limit: z.coerce
    .number(pageError)
    .int(pageError)
    .min(1, pageError)
    .max(LARGEST_PAGE, pageError)
    .default(100),
});
export type LogQuery = z.output<typeof logQuery>;

export const loggedEvent = roomEvent.extend({
  roomName: z.string(),
  /** The booking's, as it stands now. */
  title: z.string().nullable(),
  organiserName: z.string().nullable(),
  deviceLabel: z.string().nullable(),
  arrivedLate: z.boolean(),
});
export type LoggedEvent = z.output<typeof loggedEvent>;

export const logPage = z.object({
  events: z.array(loggedEvent),
  nextCursor: z.string().nullable(),
});
export type LogPage = z.output<typeof logPage>;

export const bookingStory = z.object({
  booking: booking.pick({
    id: true,
    roomId: true,
    source: true,
    title: true,
    organiserName: true,
    start: true,
    end: true,
    allDay: true,
    state: true,
    checkedInAt: true,
    checkedOutAt: true,
    bookedMinutes: true,
  }),
  /** Oldest first. */
  events: z.array(loggedEvent),
});
export type BookingStory = z.output<typeof bookingStory>;

const LONGEST_USUAL_DELIVERY = 30 * SECOND;

/** It waited in the queue of a tablet that was offline. */
export const arrivedLate = (event: Pick<RoomEvent, 'deviceId' | 'at' | 'receivedAt'>): boolean =>
  event.deviceId !== null && event.receivedAt - event.at > LONGEST_USUAL_DELIVERY;

export const reportedName = (name: string, deletedAt: number | null): string =>
  deletedAt === null ? name : `${name} (removed)`;
