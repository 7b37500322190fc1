import { expect, test } from 'vitest';
import { failureOf, march, newHold, NO_SHOW, REVIEW, slot, slotsOf } from './support';

const weekly = (...days: number[]) => days.map((day) => slot(day, '10:00', '11:00'));

/** What every adapter does when it writes. `at` holds this test's groupware and room. */
export function writeContract(at) {
  async function expectHolds(slots) {
    expect(await at.room.held()).toEqual(slots);
    expect(slotsOf(await at.room.entries())).toEqual(slots);
  }

  test.each([true, false])(
    'releases a meeting and deletes nothing (invited: %s)',
    async (invited) => {
      const { room, groupware } = at;
      await room.book({ invited });
      await room.book(slot(5, '10:00', '11:00'));
      await room.release((await room.entries())[0]);
      await expectHolds(weekly(5));
      expect(groupware.requests.map(({ method }) => method)).not.toContain('DELETE');
    },
  );

  test('releases only the second week of a series', async () => {
    await at.room.book({ weeks: 4 });
    await at.room.release((await at.room.entries())[1]);
    await expectHolds(weekly(4, 18, 25));
  });

  test('releases a date that had been moved', async () => {
    const { room, groupware } = at;
    const id = await room.book({ weeks: 3 });
    await groupware.moveMeeting(room.id, id, slot(12, '08:00', '09:00'), 1);
    await room.release((await room.entries())[1]);
    await expectHolds(weekly(4, 18));
  });

  test.each([undefined, 3])(
    'extends and then shortens one date, keeping its id (weeks: %s)',
    async (weeks) => {
      const { room } = at;
      await room.book({ weeks });
      const [{ externalId }, ...later] = await room.entries();
      for (const end of ['11:15', '10:40']) {
        await room.changeEnd((await room.entries())[0], march(4, end));
        await expectHolds([slot(4, '10:00', end), ...slotsOf(later)]);
      }
      expect((await room.entries())[0]).toMatchObject({ externalId, subject: 'Sprint review' });
    },
  );

  test('creates a hold once, although the first reply is lost', async () => {
    const { room, groupware } = at;
    const hold = newHold({ title: 'Q3; R&D, <a> c\\d "b" 会議'.repeat(5) });
    await room.read();
    groupware.intercept(async (_request, proceed) => (await proceed()) && 'drop');
    expect(await failureOf(room.create(hold))).toMatchObject({ fault: 'unreachable' });
    groupware.intercept(null);
    const externalId = await room.create(hold);
    expect(await room.entries()).toMatchObject([
      { ...REVIEW, externalId, holdKey: hold.key, subject: hold.title, private: false },
    ]);
    await expectHolds([REVIEW]);
  });

  test('keeps a private hold private, changes its end and removes it', async () => {
    const { room } = at;
    await room.create(newHold({ isPrivate: true }));
    await room.changeEnd((await room.entries())[0], march(4, '11:30'));
    const [entry] = await room.entries();
    expect(entry).toMatchObject({ private: true, end: march(4, '11:30') });
    await room.release(entry, { ...NO_SHOW, isOurs: true });
    await expectHolds([]);
  });

  test.each([
    ['a refusal', { status: 403 }, 'permission'],
    ['a sign-in page', { body: '<html>Sign in</html>' }, 'bad_reply'],
    ['a redirect to sign in', { status: 302, headers: { location: '/login' } }, 'refused'],
  ])('takes %s for a failed write', async (_, answer, fault) => {
    const { room, groupware } = at;
    await room.book();
    const [entry] = await room.entries();
    groupware.intercept(() => answer);
    expect(await failureOf(room.release(entry))).toMatchObject({ fault });
    expect(await failureOf(room.changeEnd(entry, march(4, '11:15')))).toMatchObject({ fault });
    expect(await failureOf(room.create(newHold()))).toMatchObject({ fault });
  });
}

/** For groupware with ETags and a list of rooms. */
export function groupwareContract(at) {
  test('does not write over a change made since the read', async () => {
    const { room, groupware } = at;
    const id = await room.book();
    const [entry] = await room.entries();
    await groupware.moveMeeting(room.id, id, slot(5, '10:00', '11:00'));
    expect(await failureOf(room.changeEnd(entry, march(4, '11:15')))).toMatchObject({
      fault: 'conflict',
    });
    expect(await room.held()).toEqual(weekly(5));
  });

  test('lists its rooms, and never takes an unknown one for an empty calendar', async () => {
    const { room } = at;
    expect(await room.provider.listRooms()).toContainEqual(
      expect.objectContaining({ resourceId: room.id, name: room.name }),
    );
    room.calendar.resourceId = room.id.replace('birch', 'elm');
    expect(await failureOf(room.read())).toMatchObject({ fault: 'not_found' });
  });
}
