import ICAL from 'ical.js';
import type { Component } from './document';

// A line that says when an event happens counts even if malformed, so that it gets reported.
const TIMING = /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)$/;

const PARAMETERS_LIMIT = 10_000;

function isNamed(line: string, name: string): boolean {
  const after = line[name.length] ?? '';
  if (after === ':' || after === ';') return line.slice(0, name.length).toUpperCase() === name;
  return line.startsWith(name) && !/[\w-]/.test(after) && TIMING.test(name);
}

export const linesOf = (block: Component, name: string): string[] =>
  block.lines.filter((line) => isNamed(line, name));

export const lineOf = (block: Component, name: string): string | undefined =>
  block.lines.find((line) => isNamed(line, name));

/** What follows the first colon outside quotes, still escaped. */
export const rawValue = (line: string): string =>
  line.slice(
    (/^[^":]*(?:"[^"]*"[^":]*){0,50}:/.exec(line)?.[0].length ?? 0) || line.indexOf(':') + 1,
  );

export const textOf = (block: Component, name: string): string =>
  String(ICAL.design.icalendar.value.text.fromICAL(rawValue(lineOf(block, name) ?? ''))).trim();

/** The value of a property such as STATUS, in capitals. */
export const keywordOf = (block: Component, name: string): string =>
  textOf(block, name).toUpperCase();

/** The library's errors quote the line, which may hold an address, so they go no further. */
function parseLine(line: string) {
  if (line === '' || line.length > PARAMETERS_LIMIT) return null;
  try {
    return ICAL.parse.property(line);
  } catch {
    return null;
  }
}

/** A parameter's value, or '' if it is absent or malformed. */
export const parameterOf = (line: string, name: string): string =>
  String(parseLine(line)?.[1][name.toLowerCase()] ?? '');

/** A malformed line stays as it is. */
export function withParameters(line: string, parameters: Record<string, string>): string {
  const [name, known, ...value] = parseLine(line) ?? [];
  if (!name) return line;
  const property = [name, { ...known, ...parameters }, ...value];
  return ICAL.stringify.property(property, ICAL.design.icalendar, true);
}

export const textLine = (name: string, text: string): string =>
  ICAL.stringify.property(
    [name.toLowerCase(), {}, 'text', text.replace(/\p{Cc}+/gu, ' ')],
    ICAL.design.icalendar,
    true,
  );

export function removeProperties(block: Component, ...names: string[]): void {
  block.lines = block.lines.filter((line) => !names.some((name) => isNamed(line, name)));
}

/** Each line takes the place of the block's own lines of that name. */
export function setProperties(block: Component, ...lines: string[]): void {
  removeProperties(block, ...lines.map((line) => line.replace(/[;:].*/s, '')));
  block.lines.push(...lines);
}
