import { z } from 'zod';
import { doorBooking } from './booking';
import { calendarSignIn, resourceId } from './calendar';
import { id, instant, line, wholeNumber } from './fields';
import { alarmLeadMinutes, graceMinutes } from './organisation';

export const alarmVolume = z.enum(['off', 'low', 'normal'], 'Choose off, low or normal');
export type AlarmVolume = z.output<typeof alarmVolume>;

const roomFields = z.object({
  name: line('a name', 1, 60),
  capacity: wholeNumber(1, 500),
  /** Null or empty for a room with no calendar. */
  calendarResourceId: resourceId.nullable(),
  /** Null for the organisation's default. */
  graceMin: graceMinutes.nullable(),
  alarmLeadMin: alarmLeadMinutes.nullable(),
  alarmVolume,
  active: z.boolean('Give true or false'),
});

/** `calendarSignIn` is write-only: leave it out to keep it, or send null to remove it. */
export const roomChange = roomFields
  .extend({ calendarSignIn: calendarSignIn.nullable() })
  .partial();
export type RoomChange = z.output<typeof roomChange>;

export const newRoom = roomChange.extend(roomFields.pick({ name: true, capacity: true }).shape);
export type NewRoom = z.output<typeof newRoom>;

export const room = roomFields.extend({
  id,
  orgId: id,
  createdAt: instant,
  deletedAt: instant.nullable(),
  /** The user name of the room's own calendar sign-in, if it has one. */
  calendarUsername: z.string().nullable(),
});
export type Room = z.output<typeof room>;

export const bandState = z.enum([
  'vacant',
  'awaiting_check_in',
  'in_use',
  'out_of_service',
  'unavailable',
]);
export type BandState = z.output<typeof bandState>;

export const liveRoom = room.extend({
  state: bandState,
  current: doorBooking.nullable(),
  next: doorBooking.nullable(),
  /** Why no-shows in this room are not being released, if they are not. */
  cannotRelease: z.enum(['inactive', 'no_tablet', 'tablet_offline']).nullable(),
});
export type LiveRoom = z.output<typeof liveRoom>;

export const liveRoomList = z.object({ rooms: z.array(liveRoom) });
export const addedRooms = z.object({ rooms: z.array(room) });
