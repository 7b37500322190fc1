import { describe, expect, test } from 'vitest';
import { bandAt, extendChoices, instantChoices, MINUTE, scheduleOnDoor } from '../src';

const at = (time, date = '2027-03-04') => Date.parse(`${date}T${time}Z`);

const meeting = (start, end, fields = {}) => ({
  id: start,
  start: at(start),
  end: at(end),
  allDay: false,
  state: 'scheduled',
  checkedInAt: null,
  checkedOutAt: null,
  checkInDeadline: at(start) + 10 * MINUTE,
  ...fields,
});
const inUse = (start, end) => meeting(start, end, { state: 'checked_in', checkedInAt: at(start) });

const schedule = (...bookings) => ({
  validUntil: at('00:00', '2027-03-08'),
  room: { active: true },
  settings: { timezone: 'UTC', graceMin: 10 },
  bookings,
});

const onDoor = (shown, time, queued = [], awakeSince = 0) =>
  bandAt(scheduleOnDoor(shown, queued, awakeSince, at(time)), at(time));

describe('the band', () => {
  test.each([
    ['09:49:59', 'vacant', 0],
    ['09:50', 'vacant', 1],
    ['09:56:59', 'vacant', 1],
    ['09:57', 'awaiting_check_in', 1],
    ['10:09:59', 'awaiting_check_in', 1],
    ['10:10', 'vacant', 0],
  ])('at %s before and after a 10:00 meeting is %s', (time, state, openCount) => {
    const band = onDoor(schedule(meeting('10:00', '11:00')), time);
    expect([band.state, band.openForCheckIn.length]).toEqual([state, openCount]);
  });

  test('notes a release for a minute', () => {
    const shown = schedule(meeting('10:00', '11:00'));
    expect(onDoor(shown, '10:10:59').justReleased.id).toBe('10:00');
    expect(onDoor(shown, '10:11').justReleased).toBeNull();
  });

  test('counts the grace from when the door woke', () => {
    const band = onDoor(schedule(meeting('10:00', '11:00')), '10:15', [], at('10:12'));
    expect(band.current.checkInDeadline).toBe(at('10:22'));
  });

  test('shows queued actions at once, an early check-in too', () => {
    const shown = schedule(meeting('10:00', '11:00'));
    const checkIn = { type: 'check_in', bookingId: '10:00', at: at('09:52') };
    const extend = { type: 'extend', bookingId: '10:00', at: at('10:50'), end: at('11:15') };
    const checkOut = { type: 'check_out', bookingId: '10:00', at: at('11:05:01') };
    expect(onDoor(shown, '09:52', [checkIn])).toMatchObject({
      state: 'in_use',
      current: { start: at('10:00') },
    });
    expect(onDoor(shown, '11:05', [checkIn, extend]).state).toBe('in_use');
    expect(onDoor(shown, '11:05:01', [checkIn, extend, checkOut]).state).toBe('vacant');
  });

  test('stays with the meeting in use while the next checks in, and passes on at its end', () => {
    const shown = schedule(inUse('10:00', '11:00'), meeting('11:00', '12:00'));
    expect(onDoor(shown, '10:58').openForCheckIn).toMatchObject([{ id: '11:00' }]);
    const queued = [{ type: 'check_in', bookingId: '11:00', at: at('10:58') }];
    expect(onDoor(shown, '10:59', queued)).toMatchObject({
      current: { id: '10:00' },
      next: { id: '11:00' },
    });
    expect(onDoor(shown, '11:00', queued)).toMatchObject({
      state: 'in_use',
      current: { id: '11:00' },
      next: null,
    });
  });

  test('is led by the one in use when bookings overlap', () => {
    const band = onDoor(schedule(meeting('10:00', '11:00'), inUse('10:05', '10:30')), '10:06');
    expect(band).toMatchObject({ current: { id: '10:05' }, openForCheckIn: [{ id: '10:00' }] });
  });

  test('is never Vacant out of service, or past what is known', () => {
    const booked = schedule(meeting('10:00', '11:00'));
    expect(onDoor({ ...booked, room: { active: false } }, '10:00')).toMatchObject({
      state: 'out_of_service',
      openForCheckIn: [],
    });
    expect(onDoor({ ...booked, validUntil: at('12:00') }, '12:00').state).toBe('unavailable');
  });
});

describe('Use now', () => {
  const offered = (shown, time) =>
    instantChoices(onDoor(shown, time), at(time))
      .filter(({ fits }) => fits)
      .map(
        ({ end, capped }) =>
          `${capped ? 'until ' : ''}${new Date(end).toISOString().slice(11, 16)}`,
      );

  test.each([
    ['13:00', ['13:15', '13:30', '13:45', '14:00']],
    ['13:25:40', ['13:40', '13:55']],
    ['13:45', ['14:00']],
    ['13:46', ['until 14:00']],
    ['13:50', ['until 14:00']],
    ['13:50:01', []],
    ['14:05', []],
  ])('at %s before a 14:00 meeting offers %j', (time, ends) => {
    expect(offered(schedule(meeting('14:00', '15:00')), time)).toEqual(ends);
  });

  test('looks past midnight, although the Next strip does not', () => {
    const start = at('00:10', '2027-03-05');
    const shown = schedule(
      meeting('00:10', '01:00', {
        start,
        end: start + 50 * MINUTE,
        checkInDeadline: start + 10 * MINUTE,
      }),
    );
    expect(offered(shown, '23:35')).toEqual(['23:50', '00:05']);
    expect(onDoor(shown, '23:35').next).toBeNull();
  });
});

test.each([
  ['11:30', [true, true]],
  ['11:15', [true, false]],
  ['11:14', []],
  ['10:30', []],
])('Extend before a meeting at %s offers %j', (nextStart, fitting) => {
  const current = inUse('10:00', '11:00');
  expect(
    extendChoices(schedule(current, meeting(nextStart, '12:00')), current).map(({ fits }) => fits),
  ).toEqual(fitting);
});
