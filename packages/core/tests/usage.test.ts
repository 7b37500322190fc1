import { expect, test } from 'vitest';
import { dayNumber } from '../src';
import { storesAlike, summariseDays, UsageLedger, WorkingTime } from '../src/usage';

const OFFICE = { timezone: 'UTC', workStart: '09:00', workEnd: '18:00', workDays: [1, 2, 3, 4, 5] };

/** '04 10:00' is that day of March 2027, in UTC. The 4th is a Thursday. */
const at = (moment: string) => Date.parse(`2027-03-${moment.replace(' ', 'T')}Z`);

const used = (start: string, end: string, fields = {}) => ({
  source: 'calendar',
  state: 'completed',
  start: at(start),
  end: at(end),
  allDay: false,
  bookedMinutes: (at(end) - at(start)) / 60_000,
  checkedInAt: at(start),
  checkedOutAt: null,
  checkInDeadline: null,
  ...fields,
});
const unused = (state: string, start: string, end: string) =>
  used(start, end, { state, checkedInAt: null });

function addUp(rooms: object[][], { from = '04', to = '05', settings = OFFICE } = {}) {
  const time = new WorkingTime(settings);
  const run = { first: dayNumber(`2027-03-${from}`), last: dayNumber(`2027-03-${to}`) };
  const ledger = new UsageLedger(run, time);
  rooms.forEach((bookings, index) => {
    ledger.addRoom(`${index}`, run);
    for (const day of summariseDays(bookings, run, time, at('31 00:00')))
      ledger.addDays(`${index}`, day);
  });
  return ledger;
}

test('use is split at midnight, and the meeting counts on the day it starts', () => {
  expect(addUp([[used('04 23:20', '05 00:20')]]).days()).toMatchObject([
    { usedMinutes: 40, outsideHoursMinutes: 40, meetings: 1, avgUsedMinutes: 60 },
    { usedMinutes: 20, outsideHoursMinutes: 20, meetings: 0, avgUsedMinutes: null },
  ]);
});

test('overlaps in one room count once, and an early check-in adds nothing', () => {
  const early = used('04 10:00', '04 11:00', { checkedInAt: at('04 09:52') });
  const totals = addUp([[early, used('04 10:30', '04 11:30')]]).totals();
  expect(totals).toMatchObject({ usedMinutes: 90, avgUsedMinutes: 60 });
});

test('use runs to the second of the check-out, and time is given back from the new end', () => {
  const left = used('04 10:00', '04 10:41', { bookedMinutes: 60, checkedOutAt: at('04 10:40:30') });
  expect(addUp([[left]]).totals()).toMatchObject({ usedMinutes: 40.5, givenBackMinutes: 19 });
});

test('whether only working hours count depends on the length that was booked', () => {
  const trimmed = used('04 07:00', '04 10:00', {
    bookedMinutes: 480,
    checkedOutAt: at('04 10:00'),
  });
  const extended = used('04 11:00', '04 19:00', { bookedMinutes: 450 });
  expect(addUp([[trimmed]]).totals()).toMatchObject({ usedMinutes: 60, avgBookedMinutes: 480 });
  expect(addUp([[extended]]).totals()).toMatchObject({ usedMinutes: 480, outsideHoursMinutes: 60 });
});

test('a room given back before the start is no meeting and no booking', () => {
  const taps = { checkedInAt: at('04 09:52'), checkedOutAt: at('04 09:55') };
  const totals = addUp([[used('04 10:00', '04 11:00', { state: 'cancelled', ...taps })]]).totals();
  expect(totals).toMatchObject({ meetings: 0, noShowRate: null, givenBackMinutes: 60 });
});

test('the no-show rate comes from sums, and leaves out cancelled and door bookings', () => {
  const busy = [
    used('04 09:00', '04 10:00'),
    used('04 10:00', '04 11:00'),
    unused('scheduled', '04 11:00', '04 12:00'),
    unused('cancelled', '04 12:00', '04 13:00'),
    used('04 13:00', '04 14:00', { source: 'instant' }),
  ];
  const totals = addUp([busy, [unused('auto_cancelled', '04 09:00', '04 10:00')]]).totals();
  expect(totals).toMatchObject({ noShowRate: 1 / 4, unmonitored: 1, monitoredNoShowRate: 1 / 3 });
});

test('a day on which summer time begins has 23 hours', () => {
  const settings = {
    timezone: 'Europe/Berlin',
    workStart: '00:00',
    workEnd: '24:00',
    workDays: [7],
  };
  const ledger = addUp([[used('28 00:30', '28 01:30')]], { from: '28', to: '28', settings });
  expect(ledger.totals()).toMatchObject({ workingMinutes: 23 * 60, usedMinutes: 60 });
  expect(ledger.busyHours().filter(({ usedMinutes }) => usedMinutes > 0)).toMatchObject([
    { weekday: 7, hour: 1, usedMinutes: 30 },
    { weekday: 7, hour: 3, usedMinutes: 30 },
  ]);
});

test('a check-in or a moved deadline rewrites no summary, and a release does', () => {
  const booked = unused('scheduled', '04 10:00', '04 11:00');
  expect(storesAlike(booked, { ...booked, checkInDeadline: at('04 10:20') })).toBe(true);
  expect(storesAlike(booked, { ...booked, state: 'checked_in', checkedInAt: booked.start })).toBe(
    true,
  );
  expect(storesAlike(booked, { ...booked, state: 'auto_cancelled' })).toBe(false);
});
