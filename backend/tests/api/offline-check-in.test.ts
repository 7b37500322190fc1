import { describe, expect, test } from 'vitest';
import { contestedBirch as birch } from '../support/contested-birch';
import { at } from '../support/site';

describe('a check-in made offline', () => {
  test('stands when the meeting was then put back a little', async () => {
    const site = await birch();
    await site.editAt('10:05', '10:15', '11:15');
    await site.tablet.poll({ pending: 1 });
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
    expect(await site.liveAt('10:30')).toMatchObject([{ state: 'checked_in', start: at('10:15') }]);
  });

  test('keeps the room when the meeting was then moved away, but not when it had been', async () => {
    const site = await birch();
    await site.editAt('10:05', '14:00', '15:00');
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:06' })).toBe(422);
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
    expect(await site.liveAt('10:30')).toMatchObject([
      { id: site.bookingId, state: 'checked_in', end: at('11:00') },
      { state: 'scheduled', start: at('14:00') },
    ]);
  });

  test('passes to the meeting that the organiser reinstated after its release', async () => {
    const site = await birch();
    await site.liveAt('10:10');
    await site.editAt('10:12', '10:00', '11:00');
    await site.sendAt('10:14', 'check_in', { tapped: '10:02' });
    expect(await site.liveAt('10:40')).toMatchObject([
      { state: 'checked_in', checkedInAt: at('10:02') },
    ]);
    expect(site.groupware.all()).toMatchObject([{ status: 'confirmed' }]);
  });

  test('gives way to a booking of the released slot that was not yet imported', async () => {
    const site = await birch();
    await site.liveAt('10:10');
    const rival = site.groupware.put({ start: at('10:15'), end: at('11:00') });
    expect(await site.sendAt('10:16', 'check_in', { tapped: '10:02' })).toBe(200);
    expect(site.groupware.all()).toEqual([{ ...site.record, status: 'cancelled' }, rival]);
    expect((await site.storedEvents()).at(-1).type).toBe('clash');
  });

  test('stands when the room went out of service afterwards', async () => {
    const site = await birch();
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: false });
    expect(await site.sendAt('10:08', 'check_in')).toBe(422);
    expect(await site.sendAt('10:08', 'check_in', { tapped: '10:01' })).toBe(200);
  });

  test("stands for the former time, although the room's other tablet knew of the move", async () => {
    const site = await birch();
    const by = await site.pairTablet(site.room.id);
    await site.editAt('09:30', '10:15', '11:15');
    await site.liveAt('09:31');
    expect(await site.sendAt('10:01', 'check_in')).toBe(422);
    expect(await site.liveAt('10:25')).toEqual([]);
    expect(await site.sendAt('10:28', 'check_in', { by, tapped: '10:01' })).toBe(200);
    expect(await site.liveAt('10:30')).toMatchObject([{ state: 'checked_in', end: at('11:15') }]);
  });

  test.each([
    ['before the tap', '09:20'],
    ['after the tap', '10:05'],
  ])('passes to a meeting that was deleted and booked anew %s', async (_, time) => {
    const site = await birch();
    site.clock.set(at(time));
    site.groupware.remove(site.record.externalId);
    await site.sync();
    await site.book('10:00', '11:00');
    expect(await site.sendAt('10:15', 'check_in', { tapped: '10:01' })).toBe(200);
    const [heir] = await site.liveAt('10:30');
    expect(heir).toMatchObject({ state: 'checked_in', checkedInAt: at('10:01') });

    expect(await site.sendAt('10:40', 'check_out')).toBe(200);
    expect(site.groupware.all()).toMatchObject([{ status: 'confirmed', end: at('10:40') }]);
    expect(await site.storedEvents()).toMatchObject([
      { type: 'check_in', bookingId: heir.id },
      { type: 'check_out', bookingId: heir.id },
    ]);
  });

  test("does not pass to somebody else's meeting", async () => {
    const site = await birch();
    site.groupware.remove(site.record.externalId);
    await site.book('10:00', '11:00', { organiser: 'B. Okafor' });
    expect(await site.sendAt('10:15', 'check_in', { tapped: '10:01' })).toBe(422);
  });

  test('and its check-out do not end a later group in the reinstated meeting', async () => {
    const site = await birch();
    const by = await site.pairTablet(site.room.id);
    await site.liveAt('10:10');
    await site.editAt('10:12', '10:00', '11:00');
    const [{ id: bookingId }] = await site.liveAt('10:13');
    await site.sendAt('10:14', 'check_in', { bookingId });
    await site.sendAt('10:20', 'check_in', { by, tapped: '10:01' });
    await site.sendAt('10:20', 'check_out', { by, tapped: '10:05' });
    expect(await site.liveAt('10:21')).toMatchObject([{ id: bookingId, state: 'checked_in' }]);
  });
});
