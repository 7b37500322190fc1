import { floorToMinute, MINUTE } from '@doorplate/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpOrganisation } from '../support/api-client';
import { temporaryFolder } from '../support/for-this-test';
import { startRadicale } from '../support/groupware/radicale';
import { startRecordsGroupware } from '../support/groupware/records';
import { startServerProcess } from '../support/server-process';

const minutesAfter = (base: number, start: number, end: number) => ({
  start: base + start * MINUTE,
  end: base + end * MINUTE,
});
const checkedIn = (type: string, fields?) => async (tablet, bookingId, base) => {
  await tablet.act('check_in', { bookingId });
  return { type, bookingId, ...fields?.(base) };
};

// In minutes from now: the meeting, the door's event, and what the calendar must hold after it.
const ACTIONS = [
  ['a release', [8, 60], checkedIn('check_out'), () => []],
  [
    'an extension',
    [-2, 30],
    checkedIn('extend', (base) => ({ end: base + 45 * MINUTE })),
    (base) => [minutesAfter(base, -2, 45)],
  ],
  [
    'an early end',
    [-2, 30],
    checkedIn('check_out'),
    (base, [own]) => [{ start: base - 2 * MINUTE, end: Date.parse(own.end) }],
  ],
  [
    'an instant booking',
    [60, 90],
    async (_tablet, _bookingId, base) => ({ type: 'instant_book', end: base + 30 * MINUTE }),
    (base) => [{ end: base + 30 * MINUTE }, minutesAfter(base, 60, 90)],
  ],
];

describe.each([
  ['records', startRecordsGroupware],
  ['Radicale', startRadicale],
])('on %s', (_, startGroupware) => {
  test.each(ACTIONS)(
    '%s leaves one right entry, at whichever call the server is killed',
    async (_name, [start, end], prepare, expectedHolds) => {
      const groupware = await startGroupware();
      const server = await startServerProcess({ DATA_DIR: temporaryFolder() });
      onTestFinished(() => server.kill().then(groupware.close));
      const { admin, addRoom, pairTablet } = await setUpOrganisation(server.transport);
      await admin.ok.put('/calendar', groupware.link);

      /** Step 0 is before the groupware applies its first call, step 1 after it, and so on. */
      async function killAt(step: number) {
        const base = floorToMinute(Date.now());
        const resourceId = await groupware.addRoom(`Room ${step}`);
        await groupware.addMeeting(resourceId, minutesAfter(base, start, end));
        const room = await addRoom({ name: `Room ${step}`, calendarResourceId: resourceId });
        const tablet = await pairTablet(room.id);
        const { bookings } = await tablet.ok.post('/kiosk/sync');
        const { type, ...event } = await prepare(tablet, bookings[0].id, base);
        const sent = { ...event, id: crypto.randomUUID(), at: Date.now() };

        let steps = 0;
        let killed = false;
        groupware.intercept(async (_request, proceed) => {
          const killNow = () => (killed ||= steps++ === step) && server.kill('SIGKILL');
          if (await killNow()) return 'drop';
          const answer = await proceed();
          return (await killNow()) ? 'drop' : answer;
        });
        await tablet.act(type, sent).catch(() => {});
        await expect
          .poll(
            () =>
              killed ||
              admin.ok.get('/calendar').then(
                ({ pendingWrites }) => !pendingWrites.length,
                () => false,
              ),
            { timeout: 30_000 },
          )
          .toBe(true);
        // A call that is still under way must not kill the next run.
        steps = Infinity;
        groupware.intercept(null);
        if (killed) await server.restart('SIGKILL');

        // As a tablet would, since it may have had no reply.
        expect((await tablet.act(type, sent)).status).toBe(200);
        expect(await admin.ok.post('/calendar/sync')).toMatchObject({
          status: 'ok',
          pendingWrites: [],
        });
        const onDoor = (await tablet.poll()).bookings;
        expect(await groupware.holds(resourceId)).toMatchObject(expectedHolds(base, onDoor));
        expect(onDoor).toHaveLength(expectedHolds(base, onDoor).length);
        await admin.ok.delete(`/rooms/${room.id}`);
        return killed;
      }

      let step = 0;
      while (await killAt(step)) step++;
      expect(step).toBeGreaterThanOrEqual(4);
    },
    240_000,
  );
});
