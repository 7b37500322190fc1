import { expect, test } from 'vitest';
import { at } from '../support/site';
import { linkedRoom, slot } from './linked-room';

const NEXT_WEEK = '2027-03-11';

/** Every door action, through the whole server, to the calendar and back. */
export function workingDay(startGroupware) {
  test('door actions reach the calendar, and touch one occurrence only', async () => {
    const birch = await linkedRoom(startGroupware);
    await birch.book(
      { ...slot('10:00', '11:00'), weeks: 2, subject: 'Attended' },
      { ...slot('12:00', '13:00'), weeks: 2, subject: 'Forgotten' },
    );
    const nextWeek = [slot('10:00', '11:00', NEXT_WEEK), slot('12:00', '13:00', NEXT_WEEK)];
    const expectToday = async (...slots) =>
      expect(await birch.holds()).toMatchObject([...slots, ...nextWeek]);
    const [{ id: bookingId }] = await birch.doorAt('09:00');

    await birch.act('10:03', 'check_in', { bookingId });
    await birch.act('10:50', 'extend', { bookingId, end: at('11:15') });
    await expectToday(slot('10:00', '11:15'), slot('12:00', '13:00'));
    await birch.act('11:04:30', 'check_out', { bookingId });
    await birch.doorAt('12:10');
    await expectToday(slot('10:00', '11:05'));

    const { body } = await birch.act('12:20', 'instant_book', {
      end: at('12:50'),
      title: 'Call; re: 会議, a\\b',
    });
    await birch.act('12:40', 'extend', { bookingId: body.bookings.at(-1).id, end: at('13:05') });
    await expectToday(slot('10:00', '11:05'), {
      ...slot('12:20', '13:05'),
      subject: 'Call; re: 会議, a\\b',
    });

    expect(await birch.doorAt('12:45')).toMatchObject([
      { title: 'Attended', state: 'completed', end: at('11:05') },
      { title: 'Forgotten', state: 'auto_cancelled' },
      { source: 'instant', state: 'checked_in', end: at('13:05') },
    ]);
    expect(await birch.sync()).toMatchObject({ status: 'ok', pendingWrites: [] });
    await birch.doorAt('09:00', '2027-03-10');
    expect(await birch.doorAt('09:58', NEXT_WEEK)).toMatchObject([
      { state: 'scheduled' },
      { state: 'scheduled' },
    ]);
  });

  test('a check-in that arrives after the release holds the room again', async () => {
    const birch = await linkedRoom(startGroupware);
    await birch.book(slot('10:00', '11:00'));
    const [{ id: bookingId }] = await birch.doorAt('09:00');
    await birch.doorAt('10:10');
    await birch.act('10:15', 'check_in', { bookingId, at: at('10:08') });
    expect(await birch.holds()).toMatchObject([slot('10:00', '11:00')]);
    expect(await birch.doorAt('10:30')).toMatchObject([{ id: bookingId, state: 'checked_in' }]);
  });

  test('the check between imports sees a move and a deletion', async () => {
    const birch = await linkedRoom(startGroupware);
    const [id] = await birch.book(slot('10:00', '11:00'));
    async function afterCheck() {
      birch.clock.advance(20_000);
      await birch.snapshot();
      await birch.runJob('checkCalendars');
      return (await birch.snapshot()).bookings;
    }
    await afterCheck();
    await birch.groupware.moveMeeting(birch.resourceId, id, slot('14:00', '15:00'));
    expect(await afterCheck()).toMatchObject([{ start: at('14:00') }]);
    await birch.groupware.deleteMeeting(birch.resourceId, id);
    expect(await afterCheck()).toEqual([]);
  });
}
