import { MINUTE } from '@doorplate/core';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import {
  ENGINES,
  eventually,
  freshSettings,
  siteProcess,
  statesOn,
  wholeLog,
} from '../support/processes';
import { at } from '../support/site';

const LONG = { timeout: 4 * MINUTE };

test.each(ENGINES)(
  'three hours without the server take no room from anybody, on %s',
  LONG,
  async (engine) => {
    const site = await siteProcess(await freshSettings(engine), '09:55');
    const used = await site.addDoor('used', ['10:00', '11:00'], ['12:30', '14:00']);
    const empty = await site.addDoor('empty', ['10:30', '11:30'], ['12:30', '14:00']);
    const dead = await site.addDoor('dead', ['12:30', '14:00']);
    const bookedMeanwhile = await site.addDoor('booked-meanwhile');
    const [morning, noon] = used.bookingIds;
    await used.act('check_in', { bookingId: morning });

    await site.server.kill('SIGKILL');
    site.groupware.put({ resourceId: bookedMeanwhile.name, start: at('12:00'), end: at('14:00') });
    await site.restart('SIGKILL', '13:00');

    // The jobs run, and the tablet reads, before its queue has been sent.
    await eventually(async () => expect(await statesOn(bookedMeanwhile)).toEqual(['scheduled']));
    await eventually(async () =>
      expect(await statesOn(used, { pending: 1 })).toEqual(['completed', 'scheduled']),
    );
    const queue = [
      ['extend', { bookingId: morning, at: at('10:55'), end: at('11:30') }],
      ['check_out', { bookingId: morning, at: at('11:20') }],
      ['check_in', { bookingId: noon, at: at('12:34') }],
    ];
    for (const [type, fields] of queue) expect((await used.act(type, fields)).status).toBe(200);

    expect((await used.poll()).bookings).toMatchObject([
      { state: 'completed', end: at('11:20') },
      { state: 'checked_in', checkedInAt: at('12:34') },
    ]);
    expect(await statesOn(empty)).toEqual(['auto_cancelled', 'auto_cancelled']);
    expect(await statesOn(bookedMeanwhile)).toEqual(['scheduled']);
    const endsIn = async ({ name }) =>
      (await site.groupware.holds(name)).map(({ end }) =>
        new Date(end).toISOString().slice(11, 16),
      );
    await eventually(async () =>
      expect(await Promise.all([used, empty, dead, bookedMeanwhile].map(endsIn))).toEqual([
        ['11:20', '14:00'],
        ['11:30'],
        ['14:00'],
        ['14:00'],
      ]),
    );
    const released = (await wholeLog(site.admin)).filter(({ type }) => type === 'auto_cancel');
    expect(released.map(({ roomId }) => roomId)).toEqual([empty.room.id, empty.room.id]);
    expect(site.server.errors()).toBe('');
  },
);

const GROUPWARE_FAULTS = {
  down: () => 'drop',
  hanging: () => new Promise(() => {}),
  throttling: () => ({ status: 429, headers: { 'retry-after': '8' } }),
};

test.each(Object.keys(GROUPWARE_FAULTS))(
  'doors work while the groupware is %s, and it catches up unaided',
  LONG,
  async (fault) => {
    const site = await siteProcess(await freshSettings());
    const { groupware } = site;
    const booked = await site.addDoor('booked', ['10:00', '11:00']);
    const vacant = await site.addDoor('vacant');
    const [bookingId] = booked.bookingIds;
    const endsIn = async ({ name }) => (await groupware.holds(name)).map(({ end }) => end);

    groupware.intercept(GROUPWARE_FAULTS[fault]);
    groupware.requests.length = 0;
    groupware.put({ resourceId: vacant.name, start: at('15:00'), end: at('16:00') });
    const replies = [
      await booked.act('check_in', { bookingId }),
      await booked.act('extend', { bookingId, end: at('11:15') }),
      await vacant.act('instant_book', { end: at('10:30') }),
      await booked.post('/kiosk/sync'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    await eventually(async () => {
      const { status, pendingWrites } = await site.admin.ok.get('/calendar');
      expect([status, pendingWrites.length]).toEqual(['error', 2]);
    });
    expect((await booked.poll()).bookings).toMatchObject([
      { state: 'checked_in', end: at('11:15') },
    ]);
    expect(groupware.requests.length, 'calls to the failing groupware').toBeLessThan(50);

    groupware.intercept(null);
    await eventually(async () => {
      expect([await statesOn(booked), await statesOn(vacant)]).toEqual([
        ['checked_in'],
        ['checked_in', 'scheduled'],
      ]);
      expect(await endsIn(booked)).toEqual([Date.parse(at('11:15'))]);
      expect(await endsIn(vacant)).toEqual([at('10:30'), at('16:00')].map(Date.parse));
      expect(await site.admin.ok.get('/calendar')).toMatchObject({
        status: 'ok',
        pendingWrites: [],
      });
    }, 2 * MINUTE);
    expect(site.server.errors()).toBe('');
  },
);

test.each(ENGINES)(
  '400 tablets reconnect at once, half with a queued check-in, on %s',
  LONG,
  async (engine) => {
    const site = await siteProcess(await freshSettings(engine));
    const names = Array.from({ length: 400 }, (_, n) => `room-${n}`);
    const doors = await pLimit(8).map(names, (name) => site.addDoor(name, ['10:00', '11:00']));
    const isAttended = (n) => n % 2 === 0;

    await site.restart('SIGKILL', '10:30');
    const states = await Promise.all(
      doors.map(async (door, n) => {
        if (isAttended(n)) {
          await door.poll({ since: door.version, pending: 1 });
          await door.act('check_in', { bookingId: door.bookingIds[0], at: at('10:05') });
        }
        return (await statesOn(door))[0];
      }),
    );

    expect(states).toEqual(names.map((_, n) => (isAttended(n) ? 'checked_in' : 'auto_cancelled')));
    await eventually(() =>
      expect(
        site.groupware
          .all()
          .filter(({ status }) => status === 'confirmed')
          .map(({ resourceId }) => resourceId)
          .sort(),
      ).toEqual(names.filter((_, n) => isAttended(n)).sort()),
    );
    expect(await wholeLog(site.admin)).toHaveLength(400);
    expect(site.server.errors()).toBe('');
  },
);
