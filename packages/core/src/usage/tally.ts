/** What is added up. Durations are whole seconds, so that sums are exact in any order. */
export const TALLY_FIELDS = [
  'usedSeconds',
  'outsideHoursSeconds',
  'bookings',
  'noShows',
  'unmonitored',
  'meetings',
  'instantMeetings',
  'noCheckOuts',
  'bookedSeconds',
  'meetingSeconds',
  'releasedSeconds',
  'endedEarlySeconds',
] as const;
export type Tally = Record<(typeof TALLY_FIELDS)[number], number>;

export function tallyFrom(values: ArrayLike<number> = []): Tally {
  const tally = {} as Tally;
  TALLY_FIELDS.forEach((field, index) => (tally[field] = values[index] ?? 0));
  return tally;
}

export const HOURS_IN_WEEK = 7 * 24;
export const hourOfWeek = (weekday: number, hour: number): number => (weekday - 1) * 24 + hour;

/**
 * One room's day as two lists of numbers. Joined with commas, many days are again such lists, so
 * a database hands over a room's year as one value, far faster than as 365 rows.
 */
export interface PackedDays {
  /** The day's number, then each of `TALLY_FIELDS`. */
  tally: string;
  /** Pairs of an hour of the week and the seconds used in it. Null if there was no use. */
  hours: string | null;
}

export function pack(day: number, tally: Tally, hours: Map<number, number>): PackedDays {
  const pairs: number[] = [];
  hours.forEach((seconds, hour) => pairs.push(hour, seconds));
  return {
    tally: [day, ...TALLY_FIELDS.map((field) => tally[field])].join(),
    hours: pairs.join() || null,
  };
}

export const unpack = (list: string | null): number[] => JSON.parse(`[${list ?? ''}]`) as number[];
