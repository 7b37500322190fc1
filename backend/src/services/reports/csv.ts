import { formatTime, localDate } from '@doorplate/core';
import {
  usageFigures,
  type LoggedEvent,
  type UsageExportQuery,
  type UsageReport,
} from '@doorplate/core/usage';
import { stringify, type Options } from 'csv-stringify/sync';
import { setImmediate } from 'node:timers/promises';
import { batchesOf } from '../../db/rows';
import type { Database } from '../../db/tables';
import { readLogPage, type LogScope } from './log';

const ROWS_AT_ONCE = 80;

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where Excel splits on semicolons, an unquoted one would start a cell, and so could a formula.
  quoted_match: /;/,
  cast: { number: (value) => String(Number(value.toFixed(4))), boolean: String },
};

async function* csvOf(columns: string[], batches: Iterable<object[]> | AsyncIterable<object[]>) {
  // Without the byte order mark, Excel reads UTF-8 as the system's own encoding.
  yield stringify([columns], { ...FOR_SPREADSHEETS, bom: true });
  for await (const rows of batches) {
    yield stringify(rows, { ...FOR_SPREADSHEETS, columns });
    await setImmediate();
  }
}

export function usageCsv({ rooms, days }: UsageReport, by: UsageExportQuery['by']) {
  const figures = Object.keys(usageFigures.shape);
  return by === 'day'
    ? csvOf(['date', ...figures], batchesOf(days))
    : csvOf(['name', 'capacity', ...figures, 'roomId'], batchesOf(rooms));
}

const LOG_COLUMNS = [
  ...['date', 'time', 'roomName', 'type', 'title', 'organiserName', 'deviceLabel', 'arrivedLate'],
  ...['at', 'receivedAt', 'end', 'previousEnd', 'reason', 'id', 'bookingId', 'roomId'],
];

const logRow = (event: LoggedEvent, timezone: string) => ({
  ...event,
  ...event.detail,
  date: localDate(event.at, timezone),
  time: formatTime(event.at, { timezone, clockHours: 24 }),
  at: new Date(event.at).toISOString(),
  receivedAt: new Date(event.receivedAt).toISOString(),
});

async function* logRows(db: Database, scope: LogScope) {
  let cursor: string | undefined;
  do {
    const page = await readLogPage(db, scope, { cursor, limit: ROWS_AT_ONCE });
    yield page.events.map((event) => logRow(event, scope.org.timezone));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** A page is read only once the one before has been taken. */
export const logCsv = (db: Database, scope: LogScope) => csvOf(LOG_COLUMNS, logRows(db, scope));
