import type { OrganisationSettings } from '../schemas/organisation';
import { dateOfDay, DAY, instantOnDay, weekday, type Interval } from '../time';

export const WORKING_TIME_SETTINGS = ['timezone', 'workStart', 'workEnd', 'workDays'] as const;
export type WorkingTimeSettings = Pick<
  OrganisationSettings,
  (typeof WORKING_TIME_SETTINGS)[number]
>;

export const isSameWorkingTime = (a: WorkingTimeSettings, b: WorkingTimeSettings): boolean =>
  WORKING_TIME_SETTINGS.every((setting) => String(a[setting]) === String(b[setting]));

export interface LocalDay extends Interval {
  /** As `dayNumber` gives it. */
  number: number;
  date: string;
  weekday: number;
  /** Empty on a day off. */
  work: Interval;
}

/** Day numbers, both included. */
export interface DayRun {
  first: number;
  last: number;
}

export function clipTo(interval: Interval, bounds: Interval): Interval {
  const start = Math.max(interval.start, bounds.start);
  return { start, end: Math.max(start, Math.min(interval.end, bounds.end)) };
}

/** An organisation's days and working hours, as instants. */
export class WorkingTime {
  readonly #days = new Map<number, LocalDay>();

  constructor(readonly settings: WorkingTimeSettings) {}

  day(number: number): LocalDay {
    const known = this.#days.get(number);
    if (known) return known;
    const { timezone, workStart, workEnd, workDays } = this.settings;
    const date = dateOfDay(number);
    const at = (time: string) => instantOnDay(number, time, timezone);
    const start = at('00:00');
    const work = { start, end: start };
    const day = { number, date, weekday: weekday(date), start, end: at('24:00'), work };
    if (workDays.includes(day.weekday)) {
      work.start = at(workStart);
      work.end = Math.max(work.start, at(workEnd));
    }
    this.#days.set(number, day);
    return day;
  }

  dayAt(instant: number): LocalDay {
    // No zone is a whole day away from UTC.
    const near = this.day(Math.floor(instant / DAY));
    if (instant < near.start) return this.day(near.number - 1);
    return instant < near.end ? near : this.day(near.number + 1);
  }

  daysOver({ start, end }: Interval): LocalDay[] {
    const days: LocalDay[] = [];
    if (end <= start) return days;
    for (let day = this.dayAt(start); day.start < end; day = this.day(day.number + 1)) {
      days.push(day);
    }
    return days;
  }

  runOver({ start, end }: Interval): DayRun {
    return { first: this.dayAt(start).number, last: this.dayAt(end).number };
  }

  spanOf({ first, last }: DayRun): Interval {
    return { start: this.day(first).start, end: this.day(last).end };
  }
}
