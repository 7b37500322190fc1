import { DAY, type Interval } from '@doorplate/core';
import { RRuleTemporal } from 'rrule-temporal';
import { UnreadableError } from '../providers/entries';
import { rawValue } from './properties';
import { parseStamp, stampText, utcStamp, type Stamp } from './stamps';

/** Enough for a daily meeting that has been counted out for fifty years. */
const STEP_LIMIT = 20_000;
const RULE_LIMIT = 8;
const RULE_LENGTH_LIMIT = 2000;

export interface Rule {
  /** Without COUNT and UNTIL. */
  parts: Map<string, string>;
  count: number | null;
  until: Stamp | null;
}

const notValid = () =>
  new UnreadableError('its repeat rule is not valid, or has too many dates to work out');

export function parseRules(lines: string[]): Rule[] {
  if (lines.length > RULE_LIMIT || lines.some((line) => line.length > RULE_LENGTH_LIMIT))
    throw notValid();
  return lines
    .map((line) => rawValue(line).toUpperCase().replace(/\s/g, ''))
    .filter((text) => text !== '')
    .map((text) => {
      const pairs = text.split(';').map((part) => part.split('='));
      const parts = new Map(pairs.flatMap(([key, value]) => (key && value ? [[key, value]] : [])));
      // Some producers write COUNT=0 or -1 for a series without end.
      const count = Number(parts.get('COUNT'));
      const until = parts.get('UNTIL');
      parts.delete('COUNT');
      parts.delete('UNTIL');
      return {
        parts,
        count: count > 0 ? count : null,
        until: until ? parseStamp(until, 'RRULE') : null,
      };
    });
}

function isMoreThanHourly({ parts }: Rule): boolean {
  const stepsInAnHour = { MINUTELY: 60, SECONDLY: 3600 }[parts.get('FREQ') ?? ''] ?? 0;
  const splitsTheHour = ['BYMINUTE', 'BYSECOND'].some((key) => parts.get(key)?.includes(','));
  return Number(parts.get('INTERVAL') ?? 1) < stepsInAnHour || splitsTheHour;
}

/** Stepping through another calendar's days takes seconds. A lunar anniversary is quick. */
function isSlowToConvert({ parts }: Rule): boolean {
  if ((parts.get('RSCALE') ?? 'GREGORIAN') === 'GREGORIAN') return false;
  const picksDays = [...parts.keys()].some((key) => /^BY(?!MONTH)/.test(key));
  return parts.get('FREQ') !== 'YEARLY' || picksDays;
}

function expand(rule: Rule, first: number, span: Interval, count: number | null): number[] {
  const parts = [...rule.parts, ...(count === null ? [] : [['COUNT', count]])];
  const text = parts.map((part) => part.join('=')).join(';');
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${stampText(utcStamp(first))}\nRRULE:${text}`,
      maxIterations: STEP_LIMIT,
      maxCandidateEvaluations: 5 * STEP_LIMIT,
    })
      .between(new Date(span.start), new Date(span.end), true)
      .map((time) => time.epochMilliseconds);
  } catch {
    throw notValid();
  }
}

/**
 * The wall times in the span, both ends included, that a rule gives from `first` on. The span
 * stops about at UNTIL, and the caller, who knows the zone, applies it exactly.
 */
export function ruleWalls(rule: Rule, first: number, { start, end }: Interval): number[] {
  const last = Math.min(end, (rule.until?.wall ?? Infinity) + 2 * DAY);
  const span = { start: Math.max(start, first), end: last };
  if (span.end < span.start) return [];
  if (isMoreThanHourly(rule)) throw new UnreadableError('it repeats more often than hourly');
  if (isSlowToConvert(rule)) throw notValid();
  // Without COUNT the library jumps straight to the span, however old or impossible the rule.
  const uncounted = expand(rule, first, span, null);
  if (uncounted.length === 0 || rule.count === null) return uncounted;
  return expand(rule, first, span, rule.count);
}
