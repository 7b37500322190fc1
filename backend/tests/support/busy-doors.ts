import { MINUTE } from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { eventually, wholeLog } from './processes';

/** Doors that book, extend and end meetings without a rest, and retry as a tablet does. */
export async function startBusyDoors(site, count = 4) {
  const doors = [];
  for (let n = 0; n < count; n++) doors.push(await site.addDoor(`busy-${n}`));
  const acknowledged = [];
  const refused = [];
  let unanswered = 0;
  let state = 'running';

  async function send(door, type, fields) {
    const event = { id: randomUUID(), at: site.now(), ...fields };
    while (state !== 'abandoned') {
      const reply = await door.act(type, event).catch(() => null);
      await setTimeout(25);
      if (reply?.status === 200) acknowledged.push(event.id);
      else if (reply?.status < 500) refused.push({ type, ...reply.body });
      if (reply?.status < 500) return reply.body;
      unanswered++;
    }
  }

  async function keepBusy(door) {
    while (state === 'running') {
      const end = site.now() + 15 * MINUTE;
      const snapshot = await send(door, 'instant_book', { end });
      const bookingId = snapshot?.bookings?.find((each) => each.state === 'checked_in')?.id;
      await send(door, 'extend', { bookingId, end: end + 15 * MINUTE });
      await send(door, 'check_out', { bookingId });
    }
  }

  const working = Promise.all(doors.map(keepBusy));
  onTestFinished(() => void (state = 'abandoned'));
  const stop = async () => {
    state = 'finishing';
    await working;
  };

  async function expectCalendarsToMatch() {
    expect((await site.admin.ok.get('/calendar')).pendingWrites).toEqual([]);
    const ends = (list) => list.map(({ end }) => new Date(end).toISOString()).sort();
    for (const door of doors) {
      const { bookings } = await door.poll();
      expect(bookings.filter((each) => each.state !== 'completed')).toEqual([]);
      expect(ends(await site.groupware.holds(door.name))).toEqual(ends(bookings));
    }
  }

  return {
    acknowledged,
    stop,
    /** Waits until this many more actions have been acknowledged. */
    progress(more = count) {
      const goal = acknowledged.length + more;
      return eventually(() => expect(acknowledged.length).toBeGreaterThanOrEqual(goal));
    },
    /** Waits until actions are failing. */
    failures() {
      const goal = unanswered + count;
      return eventually(() => expect(unanswered).toBeGreaterThanOrEqual(goal));
    },
    /** Each acknowledged action is logged once, and reaches the calendar with nobody's help. */
    async expectNothingLost() {
      await stop();
      expect(refused).toEqual([]);
      const rooms = doors.map(({ room }) => room.id);
      const logged = (await wholeLog(site.admin)).filter(({ roomId }) => rooms.includes(roomId));
      expect(logged.map(({ id }) => id).sort()).toEqual(acknowledged.toSorted());
      await eventually(expectCalendarsToMatch, 90_000);
    },
  };
}
