import { DAY } from '@doorplate/core';
import type { Component } from './document';
import { lineOf, linesOf, textOf } from './properties';
import { parseRules, ruleWalls } from './rules';
import { periodsOn, stampOn, type Stamp } from './stamps';
import { parseOffset, type Zone } from './zone';

interface Onset {
  at: number;
  from: number;
  to: number;
}

const YEAR = 366 * DAY;

/** Gives the onsets of a STANDARD or DAYLIGHT block that bear on the year after `start`. */
function observance(block: Component): ((start: number) => Onset[]) | null {
  const to = parseOffset(textOf(block, 'TZOFFSETTO'));
  if (to === null) return null;
  const from = parseOffset(textOf(block, 'TZOFFSETFROM')) ?? to;
  const instantOf = ({ wall, form }: Stamp) => (form === 'utc' ? wall : wall - from);
  const first = stampOn(lineOf(block, 'DTSTART'))?.wall ?? 0;
  const dates = linesOf(block, 'RDATE').flatMap(periodsOn);
  const rules = parseRules(linesOf(block, 'RRULE')).filter(
    ({ parts }) => parts.get('FREQ') === 'YEARLY',
  );

  return (start) => {
    const repeats = rules.flatMap((rule) => {
      const until = rule.until ? instantOf(rule.until) + DAY : Infinity;
      const span = { start: Math.min(start, until) - 2 * YEAR, end: start + YEAR + DAY };
      return ruleWalls(rule, first, span)
        .map((wall) => wall - from)
        .filter((at) => at <= until);
    });
    const listed = dates.map((date) => instantOf(date.start));
    return [first - from, ...listed, ...repeats].map((at) => ({ at, from, to }));
  };
}

/** The zone that a VTIMEZONE describes, unless it gives no offset. */
export function definedZone(definition: Component): Zone | undefined {
  const observances = definition.children.flatMap((block) => observance(block) ?? []);
  if (observances.length === 0) return undefined;
  const onsetsByYear = new Map<number, Onset[]>();

  return (instant) => {
    const year = Math.floor(instant / YEAR) * YEAR;
    const onsets =
      onsetsByYear.get(year) ??
      observances.flatMap((each) => each(year)).sort((a, b) => a.at - b.at);
    onsetsByYear.set(year, onsets);
    return onsets.findLast(({ at }) => at <= instant)?.to ?? onsets[0]?.from ?? 0;
  };
}
