import type { DoorBooking } from '../schemas/booking';
import type { Schedule } from '../schemas/kiosk';
import { floorToMinute, lengthInMinutes, MINUTE } from '../time';
import type { Band } from './band';
import { freeUntil } from './occupancy';

export const SHORTEST_GAP = 10 * MINUTE;
const INSTANT_MINUTES = [15, 30, 45, 60];
const EXTEND_MINUTES = [15, 30];
export const LONGEST_INSTANT_MINUTES = Math.max(...INSTANT_MINUTES);
export const LONGEST_EXTEND_MINUTES = Math.max(...EXTEND_MINUTES);

export interface EndChoice {
  minutes: number;
  end: number;
  /** False when it would overlap the next booking. */
  fits: boolean;
  /** True for the lone "Until 14:00" choice, when no usual length fits. */
  capped: boolean;
}

const choicesFrom = (start: number, lengths: number[], limit: number): EndChoice[] =>
  lengths.map((minutes) => {
    const end = start + minutes * MINUTE;
    return { minutes, end, fits: end <= limit, capped: false };
  });

/** What Use now offers. Empty when the room is not vacant or the next meeting is too soon. */
export function instantChoices(band: Band, now: number): EndChoice[] {
  if (band.state !== 'vacant' || band.freeUntil - now < SHORTEST_GAP) return [];
  const start = floorToMinute(now);
  const choices = choicesFrom(start, INSTANT_MINUTES, band.freeUntil);
  if (choices.some(({ fits }) => fits)) return choices;
  const end = band.freeUntil;
  return [{ minutes: lengthInMinutes({ start, end }), end, fits: true, capped: true }];
}

/** What Extend offers. Empty when not even the shortest extension fits. */
export function extendChoices(schedule: Schedule, booking: DoorBooking): EndChoice[] {
  const limit = freeUntil(schedule.bookings, booking.end, schedule.validUntil);
  const choices = choicesFrom(booking.end, EXTEND_MINUTES, limit);
  return choices.some(({ fits }) => fits) ? choices : [];
}
