import { z } from 'zod';
import { id, instant } from './fields';

export const roomEventType = z.enum([
  'check_in',
  'check_out',
  'instant_book',
  'extend',
  'auto_cancel',
  'alarm_fired',
  'release_undone',
  'clash',
]);
export type RoomEventType = z.output<typeof roomEventType>;

/** It never holds a title, so a meeting that turns private leaves none behind. */
export const roomEventDetail = z
  .object({
    end: z.iso.datetime(),
    previousEnd: z.iso.datetime(),
    /** Why a release was undone. */
    reason: z.enum(['late_check_in', 'changed_by_organiser']),
    /** The booking that had taken the slot, in a clash. */
    otherBookingId: id,
  })
  .partial();
export type RoomEventDetail = z.output<typeof roomEventDetail>;

export const roomEvent = z.object({
  id,
  orgId: id,
  roomId: id,
  bookingId: id.nullable(),
  deviceId: id.nullable(),
  type: roomEventType,
  at: instant,
  /** Later than `at` when the tablet was offline. */
  receivedAt: instant,
  detail: roomEventDetail,
});
export type RoomEvent = z.output<typeof roomEvent>;
