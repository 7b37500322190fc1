import type { DoorBooking } from '../schemas/booking';
import type { Schedule } from '../schemas/kiosk';
import type { BandState } from '../schemas/room';
import { daysAround, MINUTE } from '../time';
import { isCheckInOpen } from './deadline';
import { blocksRoom, byStart, freeUntil, isInUse } from './occupancy';

const AMBER_LEAD = 3 * MINUTE;
const RELEASED_NOTE = MINUTE;

export const BAND_LABELS: Record<BandState, string> = {
  vacant: 'Vacant',
  awaiting_check_in: 'Awaiting check-in',
  in_use: 'In use',
  out_of_service: 'Out of service',
  unavailable: 'Schedule unavailable',
};

export interface Band {
  state: BandState;
  /** The booking that the band is about. */
  current: DoorBooking | null;
  /** Today's next booking after `current`, or one that overlaps it. */
  next: DoorBooking | null;
  /** Every booking that can check in now, `current` included, earliest first. */
  openForCheckIn: DoorBooking[];
  /** A no-show whose deadline has just passed. */
  justReleased: DoorBooking | null;
  /** When the room is next taken, looking past midnight but not past what is known. */
  freeUntil: number;
}

export function bandAt(schedule: Schedule, now: number): Band {
  const { room, bookings, validUntil, settings } = schedule;
  const idle = {
    current: null,
    next: null,
    openForCheckIn: [],
    justReleased: null,
    freeUntil: now,
  };
  if (!room.active) return { ...idle, state: 'out_of_service' };

  const ahead = bookings.filter((each) => blocksRoom(each) && now < each.end).sort(byStart);
  const inUse = ahead.find((each) => isInUse(each, now));
  if (now >= validUntil && !inUse) return { ...idle, state: 'unavailable' };

  const current = inUse ?? ahead.find((each) => each.start - AMBER_LEAD <= now) ?? null;
  const today = daysAround(now, settings.timezone);
  const wasJustReleased = ({ state, checkInDeadline, end }: DoorBooking) =>
    state === 'auto_cancelled' && now < end && now - (checkInDeadline ?? 0) < RELEASED_NOTE;

  return {
    state: inUse ? 'in_use' : current ? 'awaiting_check_in' : 'vacant',
    current,
    next: ahead.find((each) => each !== current && each.start < today.end) ?? null,
    openForCheckIn: ahead.filter((each) => each.state === 'scheduled' && isCheckInOpen(each, now)),
    justReleased: bookings.find(wasJustReleased) ?? null,
    freeUntil: inUse ? now : freeUntil(ahead, now, validUntil),
  };
}
