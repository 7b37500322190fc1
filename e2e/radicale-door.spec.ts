import { startRadicale } from '../backend/tests/support/groupware/radicale';
import { openDoor } from './support/door';
import { at, expect, test } from './support/fixtures';

const NEXT_WEEK = '2027-03-11';
const slot = (start, end, date?) => ({
  start: Date.parse(at(start, date)),
  end: Date.parse(at(end, date)),
});

test('a day at the door, with Radicale as the groupware', async ({ page, site }) => {
  const radicale = await startRadicale();
  try {
    const calendar = await radicale.addRoom('Birch');
    await site.admin.ok.put('/calendar', radicale.link);
    await site.admin.ok.patch(`/rooms/${site.room.id}`, { calendarResourceId: calendar });
    const door = await openDoor(page, site);
    const nextWeek = [slot('10:00', '11:00', NEXT_WEEK), slot('12:00', '13:00', NEXT_WEEK)];
    const expectInRadicale = (...today) =>
      expect.poll(() => radicale.holds(calendar)).toMatchObject([...today, ...nextWeek]);

    await radicale.addMeeting(calendar, { ...slot('10:00', '11:00'), weeks: 2 });
    await radicale.addMeeting(calendar, {
      ...slot('12:00', '13:00'),
      weeks: 2,
      subject: 'Forgotten',
    });
    await site.runJob('importCalendars');
    await expect(door.next).toContainText('Sprint review');

    await door.moveTo('10:03');
    await door.tap('Check in');
    await door.shows('In use');
    await door.moveTo('10:30');
    await expectInRadicale(slot('10:00', '11:00'), slot('12:00', '13:00'));

    await door.tap('Extend');
    await door.choose('+15 min');
    await expectInRadicale(slot('10:00', '11:15'), slot('12:00', '13:00'));

    await door.moveTo('11:04:01');
    await door.tap('End meeting');
    await door.choose('End meeting');
    await door.shows('Vacant');
    await expectInRadicale(slot('10:00', '11:05'), slot('12:00', '13:00'));

    await door.moveTo('12:09');
    await door.shows('Awaiting check-in');
    await door.moveTo('12:10');
    await door.shows('Vacant');
    await expectInRadicale(slot('10:00', '11:05'));

    await door.moveTo('12:20');
    await door.tap('Use now');
    await door.choose('Book until 12:50');
    await door.shows('In use');
    await expectInRadicale(slot('10:00', '11:05'), {
      subject: 'Instant meeting',
      end: Date.parse(at('12:50')),
    });
  } finally {
    await site.settle();
    await radicale.close();
  }
});
