import { overlaps, type Interval } from '@doorplate/core';
import { UnreadableError } from '../providers/entries';
import type { Slices } from '../providers/slices';
import type { Clocks } from './clocks';
import type { Component } from './document';
import type { Meeting } from './meetings';
import { occurrenceKey, Pattern } from './pattern';
import { lineOf, linesOf } from './properties';
import { parseRules } from './rules';
import type { Length, Period, Stamp } from './stamps';
import {
  changesLaterDates,
  lengthOf,
  periodOf,
  recurrenceIdOf,
  repeats,
  roughly,
  roughSpan,
  ZONE_MARGIN,
} from './timing';

export interface Occurrence extends Interval {
  /** Null for a meeting that does not repeat. */
  key: string | null;
  /** Where the series puts it, as a RECURRENCE-ID or an EXDATE would say. */
  original: Stamp;
  /** Its start as the file would write it. */
  startStamp: Stamp;
  /** The event that describes it. */
  event: Component;
  /** True if that event is written for this date, and not for an earlier one. */
  hasOwnEvent: boolean;
}

interface Override {
  event: Component;
  original: Stamp;
}

/** Wall times that surely enclose the meeting. Only a plain series with an UNTIL is seen to end. */
export function reachOf({ master, overrides }: Meeting): Interval {
  if (!master || overrides.length > 0 || lineOf(master, 'RDATE')) {
    return { start: -Infinity, end: Infinity };
  }
  const { start, end } = roughSpan(periodOf(master), 0);
  const lastDates = parseRules(linesOf(master, 'RRULE')).map(
    ({ until }) => until?.wall ?? Infinity,
  );
  return { start, end: Math.max(end, ...lastDates.map((last) => last + end - start)) };
}

/** The meeting's occurrences that overlap the window, whether or not they block the room. */
export async function occurrencesOf(
  meeting: Meeting,
  clocks: Clocks,
  window: Interval,
  slices: Slices,
  onBrokenDate?: (key: string | null, event: Component, fault: UnreadableError) => void,
): Promise<Occurrence[]> {
  if (!overlaps(reachOf(meeting), window)) return [];
  const { master } = meeting;
  const pattern = master && new Pattern(master, clocks);
  const usual = master && lengthOf(periodOf(master), clocks);
  const isSeries = master !== undefined && repeats(master);
  const found = new Map<string | null, Occurrence>();

  function keyOf(original: Stamp): string | null {
    const isTheOnlyDate = !isSeries && original.wall === pattern?.first.wall;
    return isTheOnlyDate ? null : occurrenceKey(original, clocks);
  }

  function add(
    { event, original }: Override,
    startStamp: Stamp,
    length: Length,
    hasOwnEvent: boolean,
  ) {
    const slot = { start: clocks.instantOf(startStamp), end: clocks.endOf(startStamp, length) };
    const key = keyOf(original);
    if (!overlaps(slot, window) || pattern?.isExcluded(original)) return;
    found.set(key, { ...slot, key, original, startStamp, event, hasOwnEvent });
  }

  const overrides = new Map<string | null, Override>();
  for (const event of meeting.overrides) {
    if (slices.isSpent) await slices.next();
    const named = recurrenceIdOf(event);
    const original = named && (pattern?.align(named) ?? named);
    if (original) overrides.set(keyOf(original), { event, original });
  }

  if (master && pattern) {
    // The master describes the series up to the first THISANDFUTURE, which takes over from there.
    const ranges = [...overrides.values()]
      .filter(({ event }) => changesLaterDates(event))
      .sort((a, b) => a.original.wall - b.original.wall);
    for (const [index, { event, original }] of [
      { event: master, original: pattern.first },
      ...ranges,
    ].entries()) {
      if (slices.isSpent) await slices.next();
      const anchor = anchorOf(periodOf(event), pattern);
      const shift = anchor.wall - original.wall;
      const length = lengthOf(periodOf(event), clocks, usual);
      const from = index === 0 ? -Infinity : original.wall;
      const until = ranges[index]?.original.wall ?? Infinity;
      const span = {
        start: Math.max(window.start - shift - roughly(length) - ZONE_MARGIN, from),
        end: Math.min(window.end - shift + ZONE_MARGIN, until),
      };
      for (const period of pattern.between(span)) {
        if (slices.isSpent) await slices.next();
        const date = pattern.align(period.start);
        if (date.wall < from || date.wall >= until || overrides.has(keyOf(date))) continue;
        const own = period.end ? lengthOf(period, clocks) : length;
        add({ event, original: date }, { ...anchor, wall: date.wall + shift }, own, !isSeries);
      }
    }
  }

  for (const [key, override] of overrides) {
    if (slices.isSpent) await slices.next();
    try {
      const period = periodOf(override.event);
      if (!overlaps(roughSpan(period, usual ? roughly(usual) : 0), window)) continue;
      add(override, period.start, lengthOf(period, clocks, usual), true);
    } catch (error) {
      if (!(error instanceof UnreadableError)) throw error;
      onBrokenDate?.(key, override.event, error);
    }
  }
  return [...found.values()];
}

/** A moved range keeps to the series' own clock across summer time, whatever zone it is given in. */
function anchorOf({ start }: Period, pattern: Pattern): Stamp {
  return start.form === 'date' || pattern.first.form === 'date' ? start : pattern.align(start);
}
