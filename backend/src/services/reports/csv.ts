import { formatTime, localDate, type Organisation } from '@doorplate/core';
import {
  usageFigures,
  type DayUsage,
  type LoggedEvent,
  type LogPage,
  type RoomUsage,
  type UsageExportQuery,
  type UsageReport,
} from '@doorplate/core/usage';
import { stringify, type Options } from 'csv-stringify/sync';
import { setImmediate } from 'node:timers/promises';
import { batchesOf } from '../../db/rows';
import type { Database } from '../../db/tables';
import { readLogPage, type LogScope } from './log';

const ROWS_AT_ONCE = 150;

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where Excel splits on semicolons, an unquoted one would start a cell, and so could a formula.
  quoted_match: /;/,
  cast: { number: (value) => String(Number(value.toFixed(4))), boolean: String },
};

/** Each column's name, and how to take it from a row. */
type Columns<Row> = Record<string, (row: Row) => unknown>;

async function* csvOf<Row>(columns: Columns<Row>, batches: Iterable<Row[]> | AsyncIterable<Row[]>) {
  // Without the byte order mark, Excel reads UTF-8 as the system's own encoding.
  yield stringify([Object.keys(columns)], { ...FOR_SPREADSHEETS, bom: true });
  const cells = Object.values(columns);
  for await (const rows of batches) {
    const records = rows.map((row) => cells.map((cell) => cell(row)));
    yield stringify(records, FOR_SPREADSHEETS);
    await setImmediate();
  }
}

const fields = <Row>(...names: (keyof Row & string)[]): Columns<Row> =>
  Object.fromEntries(names.map((name) => [name, (row: Row) => row[name]]));

export function usageCsv({ rooms, days }: UsageReport, by: UsageExportQuery['by']) {
  const figures = usageFigures.keyof().options;
  return by === 'day'
    ? csvOf(fields<DayUsage>('date', ...figures), batchesOf(days))
    : csvOf(fields<RoomUsage>('name', 'capacity', ...figures, 'roomId'), batchesOf(rooms));
}

const logColumns = ({ timezone }: Organisation): Columns<LoggedEvent> => ({
  date: ({ at }) => localDate(at, timezone),
  time: ({ at }) => formatTime(at, { timezone, clockHours: 24 }),
  ...fields('roomName', 'type', 'title', 'organiserName', 'deviceLabel', 'arrivedLate'),
  at: ({ at }) => new Date(at).toISOString(),
  receivedAt: ({ receivedAt }) => new Date(receivedAt).toISOString(),
  end: ({ detail }) => detail.end,
  previousEnd: ({ detail }) => detail.previousEnd,
  reason: ({ detail }) => detail.reason,
  ...fields('id', 'bookingId', 'roomId'),
});

/** Keeps one page ahead, so that PostgreSQL reads the next while this one is written. */
async function* logPages(db: Database, scope: LogScope) {
  const read = (cursor?: string) => readLogPage(db, scope, { cursor, limit: ROWS_AT_ONCE });
  let ahead: Promise<LogPage> | null = read();
  while (ahead) {
    const page: LogPage = await ahead;
    ahead = page.nextCursor ? read(page.nextCursor) : null;
    // If the download is given up, nothing awaits it.
    ahead?.catch(() => {});
    await setImmediate();
    yield page.events;
  }
}

export const logCsv = (db: Database, scope: LogScope) =>
  csvOf(logColumns(scope.org), logPages(db, scope));
