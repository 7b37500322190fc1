import { ceilToMinute, DAY, HOUR, SECOND, type Interval } from '@doorplate/core';
import type { Clocks } from './clocks';
import type { Component } from './document';
import { linesOf } from './properties';
import { parseRules, ruleWalls, type Rule } from './rules';
import { periodsOn, stampText, utcStamp, type Period, type Stamp } from './stamps';
import { periodOf, roughSpan, ZONE_MARGIN } from './timing';
import { midnightOf, toWall } from './zone';

/** Names an occurrence for good: its original date, or its original start in UTC. */
export const occurrenceKey = (original: Stamp, clocks: Clocks): string =>
  stampText(original.form === 'date' ? original : utcStamp(clocks.instantOf(original)));

/** The dates of a series before any is moved: DTSTART, RRULE and RDATE, less what is excluded. */
export class Pattern {
  readonly first: Stamp;
  private readonly exclusions: Stamp[];

  constructor(
    private readonly master: Component,
    private readonly clocks: Clocks,
  ) {
    this.first = periodOf(master).start;
    this.exclusions = linesOf(master, 'EXDATE')
      .flatMap(periodsOn)
      .map(({ start }) => start);
  }

  /** The occurrence that a stamp of any form means, in the form of the series' own start. */
  align(stamp: Stamp): Stamp {
    const { first, clocks } = this;
    if (first.form === 'date') return { ...first, wall: this.dateMeantBy(stamp) };
    if (stamp.form === 'date') {
      return { ...first, wall: stamp.wall + first.wall - midnightOf(first.wall) };
    }
    const isAlike =
      stamp.form === 'floating' || (stamp.form === first.form && stamp.tzid === first.tzid);
    return isAlike
      ? { ...first, wall: stamp.wall }
      : clocks.stampAt(clocks.instantOf(stamp), first);
  }

  isExcluded(original: Stamp): boolean {
    return this.exclusions.some((stamp) => {
      if (Math.abs(stamp.wall - original.wall) > 2 * ZONE_MARGIN) return false;
      if (stamp.form === 'date') return stamp.wall === midnightOf(original.wall);
      return this.clocks.instantOf(this.align(stamp)) === this.clocks.instantOf(original);
    });
  }

  /** Those that start in the span of wall times, and listed periods that reach into it. */
  between(span: Interval): Period[] {
    const { first, master } = this;
    const rules = parseRules(linesOf(master, 'RRULE'));
    const wallsOf = (rule: Rule) =>
      ruleWalls(rule, first.wall, span).filter((wall) => this.isInTime(wall, rule));
    const ruledOut = new Set(parseRules(linesOf(master, 'EXRULE')).flatMap(wallsOf));
    // Deleting "this and all following" from the first date leaves an UNTIL before the start.
    const starts = rules.length === 0 || rules.some((rule) => this.isInTime(first.wall, rule));
    const walls = [...(starts ? [first.wall] : []), ...rules.flatMap(wallsOf)];
    const ruled = walls
      .filter((wall) => wall >= span.start && wall <= span.end)
      .map((wall) => ({ start: { ...first, wall } }));
    const listed = linesOf(master, 'RDATE')
      .flatMap(periodsOn)
      .filter(
        (period) =>
          roughSpan(period, 0).end >= span.start && roughSpan(period, 0).start <= span.end,
      );
    return [...ruled, ...listed].filter((period) => !ruledOut.has(this.align(period.start).wall));
  }

  /** On an all-day series a UTC time is some zone's midnight, often on the day before. */
  private dateMeantBy({ wall, form }: Stamp): number {
    if (form !== 'utc') return midnightOf(wall);
    const atHome = toWall(wall, this.clocks.home);
    return atHome === midnightOf(atHome) ? atHome : midnightOf(wall + 12 * HOUR - SECOND);
  }

  private isInTime(wall: number, { until }: Rule): boolean {
    const { first, clocks } = this;
    if (!until || wall < until.wall - 2 * ZONE_MARGIN) return true;
    if (until.form === 'date') return wall < until.wall + DAY;
    if (until.form !== 'utc') return wall <= until.wall;
    if (first.form !== 'date') return clocks.instantOf({ ...first, wall }) <= until.wall;
    const isLastMinuteOfDay = new Date(until.wall).getUTCMinutes() % 15 === 14;
    if (!isLastMinuteOfDay) return wall <= this.dateMeantBy(until);
    return wall < this.dateMeantBy(utcStamp(ceilToMinute(until.wall + SECOND)));
  }
}
