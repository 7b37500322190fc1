import { describe, expect, test } from 'vitest';
import { startGoogleGroupware } from '../support/groupware/google';
import { startIcsGroupware } from '../support/groupware/ics';
import { startMicrosoftGroupware } from '../support/groupware/microsoft';
import { startRecordsGroupware } from '../support/groupware/records';
import { at } from '../support/site';
import { linkedRoom, slot } from './linked-room';
import { workingDay } from './working-day';

describe.each([
  ['records', startRecordsGroupware],
  ['microsoft', startMicrosoftGroupware],
  ['google', startGoogleGroupware],
])('%s', (_, start) => workingDay(start));

test('with a published feed, door actions stay local and no import undoes them', async () => {
  const birch = await linkedRoom(startIcsGroupware);
  await birch.book(slot('10:00', '11:00'));
  await birch.doorAt('09:00');
  await birch.doorAt('10:10');
  await birch.act('10:20', 'instant_book', { end: at('10:50') });
  expect(await birch.doorAt('10:30')).toMatchObject([
    { state: 'auto_cancelled' },
    { state: 'checked_in' },
  ]);
  expect(await birch.sync()).toMatchObject({ status: 'ok', readOnly: true, pendingWrites: [] });
  expect(birch.groupware.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
});

test("one action adds the groupware's other rooms, once", async () => {
  const birch = await linkedRoom(startMicrosoftGroupware);
  await birch.groupware.addMeeting(await birch.groupware.addRoom('Alder'), slot('08:30', '09:30'));
  expect((await birch.admin.ok.get('/calendar/resources')).resources).toHaveLength(2);
  expect((await birch.admin.ok.post('/calendar/rooms')).rooms).toMatchObject([{ name: 'Alder' }]);
  expect((await birch.admin.ok.post('/calendar/rooms')).rooms).toEqual([]);
  await birch.settle();
  expect((await birch.admin.ok.get('/rooms')).rooms).toMatchObject([
    { name: 'Alder', state: 'awaiting_check_in' },
    { name: 'Birch', state: 'vacant' },
  ]);
});
