import { PRIVATE_TITLE } from '@doorplate/core';
import { FEWEST_REPEAT_NO_SHOWS, type DayRun, type UsageReport } from '@doorplate/core/usage';
import { sql } from 'kysely';
import type { Database } from '../../db/tables';
import type { Reading } from './read-days';
import { slicesOf } from './slices';

const LONGEST_LIST = 50;
const ROOM_DAYS_PER_SLICE = 12_000;

// Written out, because only then do the databases use the partial index.
const IS_RELEASED_OCCURRENCE = sql<boolean>`state = 'auto_cancelled' and "seriesId" is not null`;
// PostgreSQL drops a condition that it sees the index imply. With none left on the index's first
// column, it would read the whole index for every slice. This one it cannot see through.
const SEEKS_BY_STATE = sql<boolean>`state in ((select 'auto_cancelled'), null)`;

const selectReleasedOccurrences = (db: Database) =>
  db.selectFrom('bookings').where(IS_RELEASED_OCCURRENCE).where(SEEKS_BY_STATE);

async function findSeries({ db, time }: Reading, allRoomIds: string[], run: DayRun) {
  const span = time.spanOf(run);
  const found = [];
  // A slice is longer than the longest range, so no series is cut in two.
  for await (const { roomIds } of slicesOf(allRoomIds, run, ROOM_DAYS_PER_SLICE)) {
    const series = await selectReleasedOccurrences(db)
      .select(({ fn }) => [
        'roomId',
        'seriesId',
        fn.countAll<number>().as('noShows'),
        fn.sum<number>('bookedMinutes').as('wastedMinutes'),
        fn.max('start').as('start'),
        fn.max('isPrivate').as('isPrivate'),
      ])
      .where('roomId', 'in', roomIds)
      .where('start', '>=', span.start)
      .where('start', '<', span.end)
      .groupBy(['roomId', 'seriesId'])
      .having(({ fn }) => fn.countAll(), '>=', FEWEST_REPEAT_NO_SHOWS)
      .execute();
    found.push(...series);
  }
  return found.sort((a, b) => b.wastedMinutes - a.wastedMinutes || b.start - a.start);
}

export async function readRepeatNoShows(
  reading: Reading,
  roomNames: Map<string, string>,
  run: DayRun,
): Promise<Pick<UsageReport, 'repeatNoShows' | 'repeatNoShowCount'>> {
  const all = await findSeries(reading, [...roomNames.keys()], run);
  if (all.length === 0) return { repeatNoShows: [], repeatNoShowCount: 0 };
  const listed = all.slice(0, LONGEST_LIST);
  const distinct = <Field extends 'roomId' | 'start'>(field: Field) => [
    ...new Set(listed.map((series) => series[field])),
  ];
  const latest = await selectReleasedOccurrences(reading.db)
    .select(['id as bookingId', 'roomId', 'seriesId', 'start', 'title', 'organiserName'])
    .where('roomId', 'in', distinct('roomId'))
    .where('start', 'in', distinct('start'))
    .execute();
  const repeatNoShows = listed.flatMap(({ isPrivate, seriesId, ...series }) => {
    const { roomId, start } = series;
    const booking = latest.find(
      (each) => each.roomId === roomId && each.seriesId === seriesId && each.start === start,
    );
    if (!booking) return [];
    const title = isPrivate ? PRIVATE_TITLE : booking.title;
    return { ...booking, ...series, title, roomName: roomNames.get(roomId) ?? '' };
  });
  return { repeatNoShows, repeatNoShowCount: all.length };
}
