import { addDays, DAY, HOUR, MINUTE } from '@doorplate/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testDatabase } from '../support/for-this-test';
import { countNaively, naiveFigures } from '../support/naive-usage';
import { startSite } from '../support/site';

// Each begins two days before the clocks change. Santiago's change at midnight, Lord Howe's by 30 min.
const PLACES = [
  ['Europe/Berlin', '2027-03-26'],
  ['America/New_York', '2027-11-05'],
  ['America/Santiago', '2027-09-03'],
  ['America/Santiago', '2027-04-02'],
  ['Australia/Lord_Howe', '2027-04-02'],
];
const DAYS = 4;

const spread = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const moment = spread(12, DAYS * 24 * 12).map((step) => step * 5 * MINUTE);
const minutes = (...choices: number[]) => fc.constantFrom(...choices).map((each) => each * MINUTE);

const meeting = fc.record({
  room: spread(0, 1),
  start: moment,
  length: minutes(5, 30, 60, 95, 240, 465, 480, 1900),
  fate: fc.constantFrom(
    'left',
    'left',
    'stayed',
    'extended',
    'no-show',
    'moved',
    'deleted',
    'instant',
  ),
  arrival: minutes(-8, 0, 3),
  stay: minutes(1, 20, 50, 300),
  delay: minutes(0, 0, 15, 1500),
});
const settingsChange = fc.oneof(
  fc.record({ timezone: fc.constantFrom('Asia/Kathmandu', 'Pacific/Kiritimati', 'Europe/London') }),
  fc.constant({ workStart: '00:00', workEnd: '24:00', workDays: [1, 2, 3, 4, 5, 6, 7] }),
  fc.constant({ workStart: '07:45', workEnd: '12:10', workDays: [1, 6, 7] }),
);
const scenario = fc.record({
  meetings: fc.array(meeting, { minLength: 25, maxLength: 35 }),
  changes: fc.array(fc.tuple(moment, settingsChange), { minLength: 1, maxLength: 2 }),
  looks: fc.array(moment, { minLength: 5, maxLength: 5 }),
  jobRuns: fc.array(moment, { maxLength: 2 }),
});

/** What happens to one meeting, as `[time, action]`. The server may refuse any of it. */
function stepsOf(site, { tablet, resourceId }, plan, start: number) {
  const { length, fate, arrival, stay, delay } = plan;
  const end = start + length;
  if (fate === 'instant') return [[start, () => tablet.act('instant_book', { end: start + HOUR })]];
  const { externalId } = site.groupware.put({ resourceId, start, end });
  const edited = (change: () => void) => () => (change(), site.sync());
  const tap = (type: string, at: number, fields = {}) => [
    at + delay,
    async () => {
      const { id } =
        (await site.storedBookings()).find((row) => row.externalId === externalId) ?? {};
      await tablet.act(type, { bookingId: id, at, ...fields });
    },
  ];
  const deadline = [start + 10 * MINUTE, () => tablet.poll()];
  const checkIn = tap('check_in', start + arrival);
  const shift = () => site.groupware.put({ externalId, start: start + stay, end: end + stay });
  return {
    left: [checkIn, deadline, tap('check_out', start + arrival + stay)],
    stayed: [checkIn, deadline],
    extended: [checkIn, tap('extend', start + 4 * MINUTE, { end: end + 30 * MINUTE })],
    'no-show': delay === 0 ? [deadline] : [],
    moved: [checkIn, [start + 4 * MINUTE, edited(shift)]],
    deleted: [[start + arrival, edited(() => site.groupware.remove(externalId))]],
  }[fate];
}

async function compare(site, range) {
  const { db } = site.internals().context;
  const report = await site.admin.ok.get('/reports', range);
  await site.settle();
  const facts = {
    bookings: await site.storedBookings(),
    rooms: await db.selectFrom('rooms').selectAll().execute(),
    settings: await site.admin.ok.get('/settings'),
    now: site.clock.now(),
  };
  const marks = countNaively({ ...facts, ...range });
  const where = (fits) => naiveFigures(marks.filter(fits));
  expect(report.totals).toEqual(naiveFigures(marks));
  expect(report.previous.totals).toEqual(
    naiveFigures(countNaively({ ...facts, ...report.previous })),
  );
  expect(report.rooms).toMatchObject(
    report.rooms.map((room) => where(({ roomId }) => roomId === room.roomId)),
  );
  expect(report.days).toMatchObject(
    report.days.map((day) => where(({ date }) => date === day.date)),
  );
  const used = marks.filter(({ field }) => field === 'usedMinutes');
  for (const { weekday, hour, usedMinutes } of report.busyHours) {
    expect(usedMinutes).toBe(
      used.filter((each) => each.weekday === weekday && each.hour === hour).length,
    );
  }

  for (const [by, rows] of [
    ['room', report.rooms],
    ['day', report.days],
  ]) {
    const csv = await site.admin.ok.get('/reports.csv', { ...range, by });
    const [header, ...lines] = csv
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));
    const rounded = (value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value);
    expect(lines).toEqual(
      rows.map((row) => header.map((name) => String(rounded(row[name]) ?? ''))),
    );
  }
  return report;
}

async function play(timezone: string, date: string, { meetings, changes, looks, jobRuns }) {
  const zero = Date.parse(date);
  const site = await startSite({ database: await testDatabase(), timezone, now: zero });
  try {
    const alder = await site.addRoom({ name: 'Alder', calendarResourceId: 'alder' });
    const doors = [
      { resourceId: 'birch', tablet: await site.pairTablet(site.room.id) },
      { resourceId: 'alder', tablet: await site.pairTablet(alder.id) },
    ];
    const all = { from: addDays(date, -1), to: addDays(date, DAYS + 2) };
    const part = { from: addDays(date, 2), to: addDays(date, 3) };
    const refresh = async () => {
      await site.sync();
      for (const { tablet } of doors) await tablet.poll();
    };
    const steps = [
      ...[0, 2 * DAY].map((after) => [zero + after, refresh]),
      ...meetings.flatMap((plan) => stepsOf(site, doors[plan.room], plan, zero + plan.start)),
      ...jobRuns.map((after) => [zero + after, () => site.runJob('everyMinute')]),
      ...looks.map((after, index) => [zero + after, () => compare(site, index % 2 ? part : all)]),
      ...changes.map(([after, change]) => [
        zero + after,
        () => site.admin.ok.patch('/settings', change).then(() => compare(site, all)),
      ]),
      [zero + DAYS * DAY, () => site.admin.ok.delete(`/rooms/${alder.id}`)],
    ];
    for (const [time, action] of steps.sort((a, b) => a[0] - b[0])) {
      site.clock.set(time);
      await action();
      await site.settle();
    }
    site.clock.set(zero + (DAYS + 3) * DAY);
    const { totals } = await compare(site, all);
    expect(site.errors).toEqual([]);
    return {
      ...totals,
      late: (await site.admin.ok.get('/room-events')).events.filter((event) => event.arrivedLate)
        .length,
    };
  } finally {
    await site.stop();
  }
}

test.each(PLACES)('agrees with a count of minutes in %s from %s', async (timezone, date) => {
  const outcomes = [];
  await fc.assert(
    fc.asyncProperty(
      scenario,
      async (plan) => void outcomes.push(await play(timezone, date, plan)),
    ),
    { seed: Date.parse(date) / DAY + timezone.length, numRuns: 2, endOnFailure: true },
  );
  // Otherwise the scenarios would agree on nothing but zeros.
  for (const field of ['usedMinutes', 'noShows', 'unmonitored', 'endedEarlyMinutes', 'late']) {
    expect(
      outcomes.some((outcome) => outcome[field] > 0),
      field,
    ).toBe(true);
  }
});
