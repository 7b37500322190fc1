import { DAY, floorToMinute, HOUR, MINUTE, wallTime } from '@doorplate/core';

/**
 * Gives the zone's offset from UTC at an instant. A "wall" time here is what its clocks show,
 * counted in milliseconds as if it were UTC, so that the process's own zone never plays a part.
 */
export type Zone = (instant: number) => number;

export const UTC: Zone = () => 0;

const EARLIEST = Date.UTC(1900, 0);
const LATEST = Date.UTC(9999, 0);

export const namedZone =
  (name: string): Zone =>
  (instant) => {
    const at = floorToMinute(Math.min(Math.max(instant, EARLIEST), LATEST));
    const { date, hour, minute } = wallTime(at, name);
    return Date.parse(date) + hour * HOUR + minute * MINUTE - at;
  };

export const toWall = (instant: number, zone: Zone): number => instant + zone(instant);

/** A time that comes twice means the first, and one that is skipped takes the earlier offset. */
export function toInstant(wall: number, zone: Zone): number {
  const before = zone(wall - DAY);
  if (zone(wall - before) === before) return wall - before;
  const after = zone(wall + DAY);
  return zone(wall - after) === after ? wall - after : wall - before;
}

export const midnightOf = (wall: number): number => Math.floor(wall / DAY) * DAY;

/** '+0100', '-05:30' or '+1'. */
export function parseOffset(text: string): number | null {
  const [, sign, hours, minutes = 0] = /^([+-]) ?(\d\d?)[:.]?(\d\d)?/.exec(text) ?? [];
  if (!sign || Number(hours) > 23) return null;
  return Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}
