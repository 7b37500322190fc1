import { DAY, type Interval } from '@doorplate/core';
import { UnreadableError } from '../providers/entries';
import type { Clocks } from './clocks';
import type { Component } from './document';
import { lineOf, rawValue } from './properties';
import { parseLength, stampOn, type Length, type Period, type Stamp } from './stamps';

/** More than any zone is away from UTC, so wall times can be compared before zones are known. */
export const ZONE_MARGIN = DAY;

export const roughly = ({ days, exact }: Length): number => days * DAY + exact;

export const recurrenceIdOf = (event: Component): Stamp | undefined =>
  stampOn(lineOf(event, 'RECURRENCE-ID'));

export const changesLaterDates = (event: Component): boolean =>
  /;RANGE="?THISANDFUTURE/i.test(lineOf(event, 'RECURRENCE-ID') ?? '');

export const repeats = (event: Component): boolean =>
  ['RRULE', 'RDATE'].some((name) => rawValue(lineOf(event, name) ?? '') !== '');

export function periodOf(event: Component): Period {
  if (!event.isWhole) throw new UnreadableError('its BEGIN or END line is missing');
  const start = stampOn(lineOf(event, 'DTSTART')) ?? recurrenceIdOf(event);
  if (!start) throw new UnreadableError('it has no DTSTART');
  // Thunderbird writes DURATION:PT0S beside the real DTEND.
  const end = stampOn(lineOf(event, 'DTEND'));
  const duration = rawValue(lineOf(event, 'DURATION') ?? '');
  return { start, end: end ?? (duration === '' ? undefined : parseLength(duration)) };
}

/** Wall times that surely enclose the period, whatever its zone. */
export function roughSpan({ start, end }: Period, usual: number): Interval {
  const last = end && 'wall' in end ? end.wall : start.wall + (end ? roughly(end) : usual);
  return {
    start: Math.min(start.wall, last) - ZONE_MARGIN,
    end: Math.max(start.wall + DAY, last) + ZONE_MARGIN,
  };
}

/** `usual` is the series' length, for an occurrence that gives none of its own. */
export function lengthOf({ start, end }: Period, clocks: Clocks, usual?: Length): Length {
  let length = usual ?? { days: 0, exact: 0 };
  if (end && !('wall' in end)) length = end;
  else if (end?.form === 'date' && start.form === 'date') {
    length = { days: (end.wall - start.wall) / DAY, exact: 0 };
  } else if (end) {
    const isLocal = end.form === 'date' || end.form === 'floating';
    const placed = isLocal ? { ...start, wall: end.wall } : end;
    length = { days: 0, exact: clocks.instantOf(placed) - clocks.instantOf(start) };
  }
  if (roughly(length) < 0) throw new UnreadableError('it ends before it starts');
  // An all-day event with no end, or one that ends on its own date, is shown as one day everywhere.
  return start.form === 'date' && roughly(length) === 0 ? { days: 1, exact: 0 } : length;
}
