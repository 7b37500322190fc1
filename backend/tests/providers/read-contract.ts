import { organiserName, publicTitle } from '@doorplate/core';
import { expect, test } from 'vitest';
import { failureOf, march, REVIEW, slot, slotsOf, WINDOW } from './support';

/** What every adapter does when it reads. `at` holds this test's groupware and room. */
export function readContract(at) {
  test('passes the link test, and reads an empty calendar', async () => {
    await at.room.provider.testLink();
    expect(await at.room.read()).toEqual({ entries: [], unreadable: [] });
  });

  test('gives the meetings that overlap the window, with their details', async () => {
    const { room } = at;
    await room.book({ subject: 'Café & <crème>, 会議' });
    await room.book({ ...slot(4, '11:00', '12:00'), state: 'tentative' });
    await room.book(slot(4, '09:00', '10:00'));
    await room.book(slot(4, '11:30', '12:30'));
    expect(await room.entries(slot(4, '10:00', '11:30'))).toMatchObject([
      {
        ...REVIEW,
        subject: 'Café & <crème>, 会議',
        organiser: 'A. Lind',
        private: false,
        allDay: false,
        tentative: false,
      },
      { start: march(4, '11:00'), tentative: true },
    ]);
  });

  test('leaves out declined, cancelled and free meetings, whatever the titles say', async () => {
    for (const state of ['declined', 'cancelled', 'free']) await at.room.book({ state });
    await at.room.book({ subject: 'Cancelled orders review' });
    expect(await at.room.entries()).toMatchObject([{ subject: 'Cancelled orders review' }]);
  });

  test('shows no private title, no address, and no organiser as a title', async () => {
    const { room } = at;
    await room.book({ subject: 'Redundancies', private: true });
    await room.book({ ...slot(5, '10:00', '11:00'), organiser: '' });
    await room.book({ ...slot(6, '10:00', '11:00'), subject: 'A. Lind ' });
    const shown = (await room.entries()).map((each) => [
      publicTitle(each),
      organiserName(each.organiser),
    ]);
    expect(shown).toEqual([
      ['Private', 'A. Lind'],
      ['Sprint review', ''],
      ['Reserved', 'A. Lind'],
    ]);
  });

  test('keeps the id of a moved meeting, and drops a deleted one', async () => {
    const { room, groupware } = at;
    const id = await room.book();
    const [{ externalId }] = await room.entries();
    await groupware.moveMeeting(room.id, id, slot(5, '14:00', '15:00'));
    expect(await room.entries()).toMatchObject([{ externalId, start: march(5, '14:00') }]);
    await groupware.deleteMeeting(room.id, id);
    expect(await room.entries()).toEqual([]);
  });

  test('follows one moved and one deleted date of a series', async () => {
    const { room, groupware } = at;
    const id = await room.book({ weeks: 4 });
    const ids = (await room.entries()).map(({ externalId }) => externalId);
    expect(new Set(ids).size).toBe(4);
    await groupware.moveMeeting(room.id, id, slot(11, '10:15', '11:15'), 1);
    await groupware.deleteMeeting(room.id, id, 2);
    expect(await room.entries()).toMatchObject([
      { externalId: ids[0], ...REVIEW },
      { externalId: ids[1], ...slot(11, '10:15', '11:15') },
      { externalId: ids[3], ...slot(25, '10:00', '11:00') },
    ]);
    expect(slotsOf(await room.entries({ start: march(20), end: WINDOW.end }))).toEqual([
      slot(25, '10:00', '11:00'),
    ]);
  });

  test('reads 14 bookings, and fails as a whole when its last call does', async () => {
    const { room, groupware } = at;
    for (let day = 1; day <= 14; day++) await room.book(slot(day, '10:00', '11:00'));
    const isLast = ({ method, query }) =>
      ({
        caldav: method === 'REPORT',
        microsoft: query.has('$skip'),
        google: query.get('pageToken') === '10',
      })[groupware.link.provider] ?? true;
    groupware.intercept((request, proceed) => (isLast(request) ? { status: 500 } : proceed()));
    expect(await failureOf(room.read())).toMatchObject({ fault: 'unreachable' });
    groupware.intercept(null);
    expect(await room.entries()).toHaveLength(14);
  });

  test('fails on 503, 429, a sign-in page and a cut-off body, then recovers', async () => {
    const { room, groupware } = at;
    await room.book();
    await room.read();
    await room.book(slot(5, '10:00', '11:00'));
    const cutOff = async (_request, proceed) => {
      const { body, ...answer } = await proceed();
      return {
        ...answer,
        body: (typeof body === 'string' ? body : JSON.stringify(body)).slice(0, -8),
      };
    };
    const troubles = [
      [() => ({ status: 503, body: 'Sprint review' }), { fault: 'unreachable' }],
      [
        () => ({ status: 429, headers: { 'retry-after': '7' } }),
        { fault: 'throttled', retryAfterMs: 7000 },
      ],
      [
        () => ({ body: '<!DOCTYPE html><html><body>Sign in</body></html>' }),
        { fault: 'bad_reply' },
      ],
      [() => ({ body: { message: 'Sign in' } }), { fault: 'bad_reply' }],
      [cutOff, { fault: 'bad_reply' }],
      [() => 'drop', { fault: 'unreachable' }],
    ];
    for (const [trouble, expected] of troubles) {
      groupware.intercept(trouble);
      const failure = await failureOf(room.read());
      expect(failure).toMatchObject(expected);
      expect(failure.message).not.toMatch(/Sprint|secret|birch/i);
    }
    groupware.intercept(null);
    expect(await room.entries()).toHaveLength(2);
  });
}
