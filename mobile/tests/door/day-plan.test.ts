import { formatTime, HOUR } from '@doorplate/core';
import { planDay } from '@/components/door/timeline/day-plan';

const settings = {
  timezone: 'Europe/Berlin',
  clockHours: 24,
  workStart: '09:00',
  workEnd: '17:00',
};

function plan(now, ...slots) {
  const bookings = slots.map(([start, end, fields], id) => ({
    ...{ id, state: 'scheduled', start: Date.parse(start), end: Date.parse(end) },
    ...fields,
  }));
  const day = planDay({ settings, bookings }, Date.parse(now));
  return { ...day, labels: day.hours.map((hour) => formatTime(hour, settings)) };
}

test('the hour that summer time skips is not drawn', () => {
  const day = plan('2026-03-29T10:00+02:00', ['2026-03-29T01:30+01:00', '2026-03-29T03:30+02:00']);
  expect(day.labels.slice(0, 3)).toEqual(['01:00', '03:00', '04:00']);
  expect(day.blocks[0].end - day.blocks[0].start).toBe(HOUR);
});

test('a booking through the day that summer time ends is 25 hours tall', () => {
  const day = plan('2026-10-25T10:00+01:00', ['2026-10-24T20:00+02:00', '2026-10-26T08:00+01:00']);
  expect(day.labels.slice(1, 5)).toEqual(['01:00', '02:00', '02:00', '03:00']);
  expect(day.blocks[0].end - day.blocks[0].start).toBe(25 * HOUR);
});

test('an all-day booking fills the working hours, and widens nothing', () => {
  const allDay = ['2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00', { allDay: true }];
  const day = plan('2026-10-25T10:00+01:00', allDay);
  expect([day.labels[0], day.labels.at(-1)]).toEqual(['09:00', '17:00']);
  expect(day.blocks).toMatchObject([{ start: day.start, end: day.end }]);
});

test('overlapping bookings stand side by side, and later ones take the full width', () => {
  const hours = [
    [9, 12],
    [10, 11],
    [11, 13],
    [13, 14],
  ];
  const slots = hours.map((pair) => pair.map((hour) => `2027-03-04 ${hour}:00 +01:00`));
  const { blocks } = plan('2027-03-04T09:00+01:00', ...slots);
  expect(blocks.map(({ lane, lanes }) => `${lane + 1}/${lanes}`)).toEqual([
    '1/2',
    '2/2',
    '2/2',
    '1/1',
  ]);
});
