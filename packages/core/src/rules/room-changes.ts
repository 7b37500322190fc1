import type { Booking } from '../schemas/booking';
import type { CalendarWriteKind } from '../schemas/calendar';
import type { DoorEvent } from '../schemas/kiosk';
import type { RoomEvent } from '../schemas/room-event';

/** What the server's rules decide. It is stored in one transaction, or not at all. */
export interface RoomChanges {
  /** New and changed bookings, whole. */
  bookings: Booking[];
  log: LogEntry[];
  /** Each is written for the booking as it stands here. */
  writes: { kind: CalendarWriteKind; booking: Booking }[];
}

/** A tablet's own event keeps the id that the tablet gave it. */
export type LogEntry = Pick<RoomEvent, 'type' | 'at' | 'bookingId'> &
  Partial<Pick<RoomEvent, 'id' | 'deviceId' | 'detail'>>;

/** What the server's rules need to know of a room. */
export interface RoomFacts {
  orgId: string;
  roomId: string;
  active: boolean;
  graceMin: number;
  bookings: readonly Booking[];
  now: number;
  newId: () => string;
}

export const noChanges = (): RoomChanges => ({ bookings: [], log: [], writes: [] });

export const logEntry = ({ id, type, at }: DoorEvent, booking: Booking): LogEntry => ({
  id,
  type,
  at,
  bookingId: booking.id,
});
