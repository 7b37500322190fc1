// Checks the iCalendar reader against a folder of files, under three process time zones.
// Usage: npx tsx scripts/check-calendars.ts <folder>
// The folder's expected.json maps each file name to
// { zone, from, to, occurrences: [{ start, end, allDay?, transparent? }] }.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readCalendar } from '../backend/src/services/calendar/icalendar/read';

const PROCESS_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];

interface Slot {
  start: string | number;
  end: string | number;
  allDay?: boolean;
  transparent?: boolean;
}

interface Expectation {
  zone: string;
  from: string;
  to: string;
  occurrences: Slot[];
}

const iso = (time: string | number) => new Date(time).toISOString();
const listed = (slots: Slot[]) =>
  slots
    .map(({ start, end, allDay }) => `\n    ${iso(start)} ${iso(end)}${allDay ? ' all day' : ''}`)
    .sort()
    .join('');

/** What is wrong, or null. */
async function check(file: string, { zone, from, to, occurrences }: Expectation) {
  const window = { start: Date.parse(from), end: Date.parse(to) };
  const { entries, unreadable } = await readCalendar(readFileSync(file), { zone, window });
  if (unreadable.length > 0) return unreadable.map(({ reason }) => reason).join(' ');
  if (new Set(entries.map(({ externalId }) => externalId)).size < entries.length) {
    return 'Two occurrences share an id.';
  }
  const wanted = listed(occurrences.filter(({ transparent }) => !transparent));
  return listed(entries) === wanted ? null : `\n  expected${wanted}\n  got${listed(entries)}`;
}

async function checkFolder(folder: string) {
  const expected: Record<string, Expectation> = JSON.parse(
    readFileSync(path.join(folder, 'expected.json'), 'utf8'),
  );
  const results = [];
  for (const [name, expectation] of Object.entries(expected)) {
    const fault = await check(path.join(folder, name), expectation).catch(String);
    results.push(fault && `${name} under TZ=${process.env.TZ}: ${fault}`);
  }
  return results;
}

const [folder, mode] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npx tsx scripts/check-calendars.ts <folder with expected.json>');
  process.exitCode = 2;
} else if (mode === '--this-zone') {
  console.log(JSON.stringify(await checkFolder(folder)));
} else {
  // A process for each zone, so that nothing worked out under one is remembered under the next.
  const command = [...process.execArgv, import.meta.filename, folder, '--this-zone'];
  const results: (string | null)[] = PROCESS_ZONES.flatMap((TZ) =>
    JSON.parse(
      execFileSync(process.execPath, command, { env: { ...process.env, TZ }, encoding: 'utf8' }),
    ),
  );
  const faults = results.filter((fault) => fault !== null);
  for (const fault of faults) console.error(fault);
  console.log(`${results.length - faults.length} passed, ${faults.length} failed`);
  process.exitCode = faults.length > 0 || results.length === 0 ? 1 : 0;
}
