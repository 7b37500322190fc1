import { dayNumber, type Organisation } from '@doorplate/core';
import {
  hasActivity,
  isSameWorkingTime,
  periodBefore,
  reportedName,
  UsageLedger,
  WorkingTime,
  type DateRange,
  type DayRun,
  type RangeFilter,
  type UsageReport,
} from '@doorplate/core/usage';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../context';
import { loadOrganisation } from '../organisations';
import { byName } from '../rooms';
import { byFirstLiveDay, readDays, type Reading } from './read-days';
import { finishRebuild } from './rebuild';
import { readRepeatNoShows } from './repeat-no-shows';
import { checkedRange, checkRoom } from './scope';

const DAYS_PLACED_AT_ONCE = 200;

async function readRooms({ db, time, now }: Reading, orgId: string, { roomId }: RangeFilter) {
  const rows = await db
    .selectFrom('rooms')
    .select(['id', 'name', 'capacity', 'createdAt', 'deletedAt'])
    .select((eb) =>
      eb
        .selectFrom('day_summaries')
        .select(({ fn }) => fn.min('day').as('day'))
        .whereRef('roomId', '=', 'rooms.id')
        .as('firstBookedDay'),
    )
    .where(roomId ? 'id' : 'orgId', '=', roomId ?? orgId)
    .execute();
  return rows.sort(byName).map(({ id, name, capacity, createdAt, deletedAt, firstBookedDay }) => ({
    roomId: id,
    name: reportedName(name, deletedAt),
    capacity,
    isRemoved: deletedAt !== null,
    open: {
      first: Math.min(time.dayAt(createdAt).number, firstBookedDay ?? Infinity),
      last: time.dayAt(Math.min(now, deletedAt ?? now)).number,
    },
  }));
}

const runOf = ({ from, to }: DateRange): DayRun => ({
  first: dayNumber(from),
  last: dayNumber(to),
});

async function placeInZone(time: WorkingTime, run: DayRun): Promise<DayRun> {
  // The first time, years of dates take too long to convert in one go.
  for (let number = run.first; number <= run.last; number++) {
    if (number % DAYS_PLACED_AT_ONCE === 0) await setImmediate();
    time.day(number);
  }
  return run;
}

async function addUp(reading: Reading, org: Organisation, filter: RangeFilter & DateRange) {
  const { from, to, roomId } = filter;
  const rooms = await readRooms(reading, org.id, filter);
  const names = new Map(rooms.map((room) => [room.roomId, room.name]));
  const groups = await byFirstLiveDay(reading, [...names.keys()]);

  async function ledgerOf(range: DateRange, options: { withHours: boolean }) {
    const ledger = new UsageLedger(await placeInZone(reading.time, runOf(range)), reading.time);
    for (const room of rooms) ledger.addRoom(room.roomId, room.open);
    await readDays(reading, groups, ledger, options);
    return ledger;
  }
  const before = periodBefore(filter);
  const [previous, ledger, repeatNoShows] = await Promise.all([
    ledgerOf(before, { withHours: false }),
    ledgerOf(filter, { withHours: true }),
    readRepeatNoShows(reading, names, runOf(filter)),
  ]);

  return {
    from,
    to,
    totals: ledger.totals(),
    previous: { ...before, totals: previous.totals() },
    rooms: rooms.flatMap(({ isRemoved, open, ...room }) => {
      const figures = ledger.room(room.roomId);
      const wasGone = isRemoved && open.last < ledger.run.first && !hasActivity(figures);
      return wasGone && !roomId ? [] : Object.assign(figures, room);
    }),
    days: ledger.days(),
    busyHours: ledger.busyHours(),
    ...repeatNoShows,
  };
}

export async function readReport(
  context: Context,
  orgId: string,
  filter: RangeFilter,
): Promise<UsageReport> {
  const { db, clock } = context;
  const org = await loadOrganisation(db, orgId);
  const range = checkedRange(filter, org, clock.now());
  await checkRoom(db, orgId, filter);
  await finishRebuild(context, orgId);
  const reading = { db, time: new WorkingTime(org), now: clock.now() };
  const report = await addUp(reading, org, { ...filter, ...range });
  // If the zone or hours changed between two slices, the report mixes old days with new.
  const isWhole = isSameWorkingTime(org, await loadOrganisation(db, orgId));
  return isWhole ? report : readReport(context, orgId, filter);
}
