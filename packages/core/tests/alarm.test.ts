import { describe, expect, test } from 'vitest';
import { armAlarms, isAlarmDue, type EndAlarm } from '../src/rules/alarm';
import type { Schedule } from '../src/schemas/kiosk';

const at = (time: string) => Date.parse(`2027-03-04T${time}Z`);

function room(meeting = {}, { lead = 5, active = true } = {}) {
  const booking = { id: 'a', state: 'checked_in', start: at('10:00'), end: at('11:00') };
  return {
    room: { active },
    settings: { alarmLeadMin: lead },
    bookings: [{ ...booking, ...meeting }],
  } as unknown as Schedule;
}

const armed = armAlarms([], room(), at('10:03'));
const rung = armed.map((alarm): EndAlarm => ({ ...alarm, state: 'rung' }));
const due = (known: EndAlarm[], schedule: Schedule, time: string) =>
  armAlarms(known, schedule, at(time)).filter((alarm) => isAlarmDue(alarm, at(time)));

describe('the end alarm', () => {
  test('is due from the lead before the end, and not a moment sooner', () => {
    expect(armed).toEqual([{ bookingId: 'a', end: at('11:00'), at: at('10:55'), state: 'armed' }]);
    expect(due(armed, room(), '10:54:59.999')).toEqual([]);
    expect(due(armed, room(), '10:55')).toEqual(armed);
  });

  test('is due on waking inside the lead, but not at or after the end', () => {
    expect(due(armed, room(), '10:59:59')).toEqual(armed);
    expect(armAlarms(armed, room(), at('11:00'))).toEqual([]);
    expect(isAlarmDue(armed[0], at('11:00'))).toBe(false);
  });

  test.each(['scheduled', 'completed', 'auto_cancelled'])('is dropped when %s', (state) => {
    expect(armAlarms(armed, room({ state }), at('10:40'))).toEqual([]);
  });

  test('is dropped in a room that is out of service', () => {
    expect(armAlarms(armed, room({}, { active: false }), at('10:40'))).toEqual([]);
  });

  test('rings once for each end, even if the end or the lead moves and comes back', () => {
    const extended = armAlarms(rung, room({ end: at('11:15') }), at('10:56'));
    expect(due(extended, room({ end: at('11:15') }), '11:10')).toMatchObject([{ at: at('11:10') }]);
    expect(due(extended, room(), '10:57')).toEqual([]);
    expect(due(armAlarms(rung, room({}, { lead: 2 }), at('10:56')), room(), '10:58')).toEqual([]);
  });

  test('moves with the end and with the lead', () => {
    const times = (schedule: Schedule) => armAlarms(armed, schedule, at('10:10')).map((a) => a.at);
    expect(times(room({ end: at('10:30') }))).toEqual([at('10:25')]);
    expect(times(room({}, { lead: 15 }))).toEqual([at('10:45')]);
  });

  test.each([
    ['a check-in inside the lead', [], room(), '10:55'],
    ['a meeting shortened to inside the lead', armed, room({ end: at('10:30') }), '10:27'],
    [
      'a booking no longer than the lead, checked in early',
      [],
      room({ end: at('10:05') }),
      '09:52',
    ],
  ])('is skipped for %s', (_, known, schedule, time) => {
    expect(armAlarms(known, schedule, at(time))).toMatchObject([{ state: 'skipped' }]);
  });

  test('counts real minutes across the start of summer time', () => {
    const start = Date.parse('2027-03-28T01:30+01:00');
    const end = Date.parse('2027-03-28T03:02+02:00');
    const [alarm] = armAlarms([], room({ start, end }), start);
    expect(alarm.at).toBe(Date.parse('2027-03-28T01:57+01:00'));
  });
});
