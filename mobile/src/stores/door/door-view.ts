import {
  bandAt,
  extendChoices,
  floorToMinute,
  HOUR,
  instantChoices,
  MINUTE,
  scheduleOnDoor,
  SECOND,
  type Band,
  type EndChoice,
  type Schedule,
} from '@doorplate/core';
import type { DoorState } from './door-store';

const BANNER_DELAY = 30 * SECOND;
const STALE_CALENDAR = 10 * MINUTE;

export interface DoorView {
  schedule: Schedule;
  band: Band;
  minute: number;
  useNow: EndChoice[];
  extensions: EndChoice[];
}

export function viewAt(state: DoorState, awakeSince: number, now: number): DoorView | null {
  if (!state.snapshot) return null;
  const { room, settings, bookings, validUntil } = state.snapshot;
  // A tablet that lost power can wake in 1970, when its cached days would look empty.
  const clockWasReset = now < (state.lastSyncAt ?? 0) - HOUR;
  const known = clockWasReset
    ? { room, settings, bookings: [], validUntil: 0 }
    : { room, settings, bookings, validUntil };
  const queued = state.queue.filter(({ roomId }) => roomId === room.id).map((each) => each.payload);

  const schedule = scheduleOnDoor(known, queued, awakeSince, now);
  const band = bandAt(schedule, now);
  const minute = floorToMinute(now);
  return {
    schedule,
    // In a taken room this would tick with the clock, and redraw the door every second.
    band: band.freeUntil > now ? band : { ...band, freeUntil: minute },
    minute,
    useNow: instantChoices(band, now),
    extensions:
      band.state === 'in_use' && band.current ? extendChoices(schedule, band.current) : [],
  };
}

export const isInService = ({ band: { state } }: DoorView): boolean =>
  state !== 'out_of_service' && state !== 'unavailable';

export const isOffline = (state: DoorState): boolean => state.unreachableSince !== null;

export const showsOfflineBanner = ({ unreachableSince, now }: DoorState): boolean =>
  unreachableSince !== null && now - unreachableSince >= BANNER_DELAY;

/** Judged at the last sync: an offline tablet cannot know whether the calendar has been read since. */
export const isCalendarStale = ({ calendarSyncedAt, lastSyncAt }: DoorState): boolean =>
  calendarSyncedAt !== null && (lastSyncAt ?? 0) - calendarSyncedAt >= STALE_CALENDAR;
