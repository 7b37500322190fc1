import ICAL from 'ical.js';
import { GroupwareError } from '../providers/provider';
import { Slices } from '../providers/slices';

/**
 * A BEGIN to END block. Its lines stay as they were written and are parsed when asked for, so a
 * fault costs one event only, and an edit leaves other people's properties as they are.
 */
export interface Component {
  name: string;
  lines: string[];
  children: Component[];
  /** False if its BEGIN or END is missing. */
  isWhole: boolean;
}

export const component = (
  name: string,
  lines: string[],
  children: Component[] = [],
): Component => ({
  name,
  lines,
  children,
  isWhole: true,
});

const notACalendar = () =>
  new GroupwareError(
    'bad_reply',
    'The address gave something other than an iCalendar file in UTF-8, such as a sign-in page.',
  );
const cutOff = () => new GroupwareError('bad_reply', 'The calendar was cut off before its end.');

const decode = (bytes: string) =>
  (/[\x80-\xff]/.test(bytes) ? Buffer.from(bytes, 'latin1').toString() : bytes).trim();

/** Lines are joined as bytes, because producers fold in the middle of a character. */
function* unfoldedLines(file: Buffer): Generator<string> {
  let pending = '';
  for (const [line] of file.toString('latin1').matchAll(/[^\r\n]+/g)) {
    const continues = (line[0] === ' ' || line[0] === '\t') && pending !== '';
    // The empty lines give the caller a turn inside a long attachment.
    yield continues ? '' : decode(pending);
    pending = continues ? pending + line.slice(1) : line.trimStart();
  }
  yield decode(pending);
}

const NESTING_LIMIT = 10;
// A real file reaches the limit on size first.
const BLOCK_LIMIT = 200_000;

class Outline {
  readonly calendars: Component[] = [];
  readonly open: Component[] = [];

  begin(name: string): void {
    const isCalendar = name === 'VCALENDAR';
    if (isCalendar !== (this.open.length === 0)) throw isCalendar ? cutOff() : notACalendar();
    // An event is never inside another block, so whatever is still open has lost its END.
    if (name === 'VEVENT') this.open.length = 1;
    if (this.open.length >= NESTING_LIMIT) return;
    const block = { ...component(name, []), isWhole: false };
    (this.open.at(-1)?.children ?? this.calendars).push(block);
    this.open.push(block);
  }

  end(name: string): void {
    const depth = this.open.findLastIndex((block) => block.name === name);
    const block = this.open[depth];
    if (block) {
      block.isWhole = true;
      this.open.length = depth;
    } else if (name === 'VEVENT') {
      this.open[0]?.children.push({ ...component(name, []), isWhole: false });
    }
  }
}

/** The file's VCALENDAR blocks. It throws unless the file is iCalendar to its last line. */
export async function parseCalendars(file: Buffer, slices = new Slices()): Promise<Component[]> {
  if (file.length === 0) throw new GroupwareError('bad_reply', 'The calendar came back empty.');
  const outline = new Outline();
  let edges = 0;
  for (const line of unfoldedLines(file)) {
    if (slices.isSpent) await slices.next();
    const [, edge, name] = /^(BEGIN|END): *([\w-]+)$/i.exec(line) ?? [];
    if (edge && ++edges > 2 * BLOCK_LIMIT) {
      const limit = BLOCK_LIMIT.toLocaleString('en');
      throw new GroupwareError(
        'too_large',
        `The calendar has more than ${limit} parts, the limit.`,
      );
    }
    if (edge && name) outline[edge.length === 3 ? 'end' : 'begin'](name.toUpperCase());
    else if (outline.calendars.length === 0 && line.startsWith('<')) throw notACalendar();
    else if (line !== '') outline.open.at(-1)?.lines.push(line);
  }
  if (outline.calendars.length === 0) throw notACalendar();
  if (outline.open.length > 0) throw cutOff();
  return outline.calendars;
}

export const serialise = ({ name, lines, children }: Component): string =>
  [`BEGIN:${name}`, ...lines].map((line) => `${ICAL.helpers.foldline(line)}\r\n`).join('') +
  `${children.map(serialise).join('')}END:${name}\r\n`;

export const childrenNamed = (parent: Component, name: string): Component[] =>
  parent.children.filter((child) => child.name === name);
