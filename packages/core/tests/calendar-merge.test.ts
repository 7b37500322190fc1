import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { mergeCalendarRead } from '../src';

const at = (time) => Date.parse(`2027-03-04T${time}Z`);

/** iCalendar names a date of a series by its start. */
const dateOf = (seriesId, start, end) => ({
  externalId: `${seriesId}/${start}`,
  seriesId,
  holdKey: null,
  start: at(start),
  end: at(end),
  subject: 'Sprint review',
  private: false,
  organiser: 'A. Lind',
  allDay: false,
  tentative: false,
});

const changesFrom = (bookings, ...entries) =>
  mergeCalendarRead(
    { active: true, graceMin: 10, bookings, now: at('10:05'), newId: randomUUID },
    { entries, unreadable: [] },
    { start: at('00:00'), end: at('23:59') },
  ).bookings;

const [booked] = changesFrom([], dateOf('weekly', '10:00', '11:00'));
const inUse = { ...booked, state: 'checked_in', checkedInAt: at('10:00') };

test('an unchanged read changes no booking', () => {
  expect(changesFrom([inUse], dateOf('weekly', '10:00', '11:00'))).toEqual([]);
});

test('a meeting in use keeps its check-in when its whole series is put back a little', () => {
  expect(changesFrom([inUse], dateOf('weekly', '10:15', '11:15'))).toMatchObject([
    { id: inUse.id, state: 'checked_in', externalId: 'weekly/10:15', end: at('11:15') },
  ]);
});

test.each([
  ['another series', dateOf('daily', '10:15', '11:15')],
  ['a time that does not overlap', dateOf('weekly', '11:00', '12:00')],
])('its check-in does not pass to %s', (_, entry) => {
  expect(changesFrom([inUse], entry)).toMatchObject([
    { id: inUse.id, state: 'checked_in', end: at('11:00') },
    { state: 'scheduled', start: entry.start },
  ]);
});
