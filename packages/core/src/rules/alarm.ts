import { z } from 'zod';
import { id, instant } from '../schemas/fields';
import type { Schedule } from '../schemas/kiosk';
import { MINUTE } from '../time';
import { isInUse } from './occupancy';

/** What a tablet remembers of the alarm for one end time of one meeting. */
export const endAlarm = z.object({
  bookingId: id,
  end: instant,
  at: instant,
  state: z.enum(['armed', 'skipped', 'rung']),
});
export type EndAlarm = z.output<typeof endAlarm>;

/**
 * Brings the remembered alarms in line with the schedule. An alarm that has rung is kept until its
 * end has passed, so it stays silent if the meeting's end moves away and comes back.
 */
export function armAlarms(known: readonly EndAlarm[], schedule: Schedule, now: number): EndAlarm[] {
  const lead = schedule.settings.alarmLeadMin * MINUTE;
  const rung = known.filter(({ state, end }) => state === 'rung' && now < end);
  const meetings = schedule.room.active ? schedule.bookings.filter((b) => isInUse(b, now)) : [];

  const waiting = meetings.flatMap(({ id: bookingId, start, end }): EndAlarm[] => {
    const at = end - lead;
    const earlier = known.find((alarm) => alarm.bookingId === bookingId && alarm.end === end);
    if (earlier?.state === 'rung') return [];
    if (earlier?.at === at) return [earlier];
    return [{ bookingId, end, at, state: at > Math.max(start, now) ? 'armed' : 'skipped' }];
  });
  return [...rung, ...waiting];
}

/** A tablet that slept through the alarm's time still rings, but never after the end. */
export const isAlarmDue = ({ state, at, end }: EndAlarm, now: number): boolean =>
  state === 'armed' && at <= now && now < end;
