import {
  armAlarms,
  formatTime,
  isAlarmDue,
  isInUse,
  MINUTE,
  SECOND,
  type EndAlarm,
  type Schedule,
} from '@doorplate/core';
import type { DoorContext } from '../door/context';
import type { AlarmDevice, AlarmNotice } from './alarm-device';

const OVERLAY_TIME = MINUTE;
const TEST = 'test';
const CLOCK_DRIFT = SECOND / 2;

const noticeFor = ({ end }: EndAlarm, { room, settings }: Schedule): AlarmNotice => ({
  title: room.name,
  body: `The meeting ends at ${formatTime(end, settings)}`,
  volume: room.alarmVolume,
});

/** Keeps the device's scheduled alarms in line with the door's schedule, and rings each one once. */
export async function loadAlarmKeeper(
  { records, store, clock }: DoorContext,
  device: AlarmDevice,
  onRung: (alarm: EndAlarm) => void,
) {
  let alarms = (await records.alarms.read()) ?? [];
  const scheduled = new Map<string, { at: number; notice: string }>();

  function reschedule(schedule: Schedule) {
    const armed = alarms.filter(({ state }) => state === 'armed');
    for (const bookingId of scheduled.keys()) {
      if (armed.some((alarm) => alarm.bookingId === bookingId)) continue;
      scheduled.delete(bookingId);
      device.cancel(bookingId);
    }
    for (const alarm of armed) {
      const notice = noticeFor(alarm, schedule);
      const wanted = { at: alarm.at - clock.offset, notice: JSON.stringify(notice) };
      const set = scheduled.get(alarm.bookingId);
      if (set?.notice === wanted.notice && Math.abs(set.at - wanted.at) < CLOCK_DRIFT) continue;
      scheduled.set(alarm.bookingId, wanted);
      device.schedule(alarm.bookingId, wanted.at, notice);
    }
  }

  function ring(bookingId: string, end: number) {
    scheduled.delete(bookingId);
    device.ring(bookingId, store.getState().snapshot?.room.alarmVolume ?? 'normal');
    store.setState({ ringing: { bookingId, end, until: clock.now() + OVERLAY_TIME } });
  }

  function closeStaleOverlay({ bookings }: Schedule, now: number) {
    const { ringing } = store.getState();
    if (!ringing) return;
    const meeting = bookings.find(({ id }) => id === ringing.bookingId);
    const isEnding = meeting?.end === ringing.end && isInUse(meeting, now);
    if (now >= ringing.until || !(isEnding || ringing.bookingId === TEST))
      store.setState({ ringing: null });
  }

  return {
    /** Looks and sounds like the real one, and logs nothing. */
    test: () => ring(TEST, 0),
    isArmed: () => scheduled.size > 0,

    review(schedule: Schedule, now: number) {
      const reviewed = armAlarms(alarms, schedule, now);
      const due = reviewed.filter((alarm) => isAlarmDue(alarm, now));
      const next = reviewed.map((alarm): EndAlarm =>
        due.includes(alarm) ? { ...alarm, state: 'rung' } : alarm,
      );
      if (JSON.stringify(next) !== JSON.stringify(alarms)) void records.alarms.write(next);
      alarms = next;

      closeStaleOverlay(schedule, now);
      for (const alarm of due) {
        ring(alarm.bookingId, alarm.end);
        onRung(alarm);
      }
      reschedule(schedule);
    },
  };
}
