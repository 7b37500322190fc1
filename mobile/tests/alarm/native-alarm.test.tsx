import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  at,
  closeDoor,
  enterPin,
  openDoor,
  pass,
  runUntil,
  setAppState,
  sleepUntil,
  tap,
} from '../door/support/tablet';
import { system } from '../door/support/native-modules';
import { addBooking, changeServer, server } from '../door/support/small-server';

const overlay = () => screen.queryByTestId('alarm');
const notificationTimes = () => [...system.scheduled.values()].map(({ trigger }) => trigger.date);
const logged = () => server.events.filter(({ type }) => type === 'alarm_fired');

async function meetingInUse(start = at('10:00'), end = at('11:00'), now = at('10:50')) {
  const meeting = addBooking(start, end, { state: 'checked_in', checkedInAt: start });
  await openDoor(now);
  return meeting;
}

test('it rings once in the foreground, through the silent switch, and goes after a minute', async () => {
  await meetingInUse();
  addBooking(at('14:00'), at('15:00'));
  await runUntil(at('10:54:59'));
  expect(overlay()).toBeNull();
  await runUntil(at('10:55'));
  expect(screen.getByText('5 minutes left')).toBeOnTheScreen();
  expect(screen.getByText('The room is free until 14:00')).toBeOnTheScreen();
  expect(system.audioMode).toMatchObject({ playsInSilentMode: true });

  await runUntil(at('10:55:59'));
  expect(overlay()).not.toBeNull();
  await runUntil(at('10:56'));
  expect(overlay()).toBeNull();
  expect(system.sounds).toEqual(['app']);
  expect(logged()).toMatchObject([{ at: at('10:55'), end: at('11:00') }]);
});

test('its notification carries the chime, on Android through a high-importance channel', async () => {
  const { id } = await meetingInUse();
  const { content, trigger } = system.scheduled.get(id);
  expect(content).toEqual({
    title: 'Birch',
    body: 'The meeting ends at 11:00',
    sound: 'chime.wav',
  });
  expect(system.channels.get(trigger.channelId)).toEqual(
    Platform.select({
      android: expect.objectContaining({ importance: 'high', sound: 'chime.wav' }),
    }),
  );
});

test('after Extend it rings again', async () => {
  await meetingInUse();
  await runUntil(at('10:55'));
  await pass(500);
  await tap('Extend');
  await tap('+15 min, until 11:15');
  expect(notificationTimes()).toEqual([at('11:10')]);
  await runUntil(at('11:10'));
  expect(system.sounds).toEqual(['app', 'app']);
  expect(logged().map(({ end }) => end)).toEqual([at('11:00'), at('11:15')]);
});

test('it follows a shortened meeting and a changed lead', async () => {
  const meeting = await meetingInUse(at('10:00'), at('12:00'));
  changeServer(() => (meeting.end = at('11:00')));
  await pass(500);
  expect(notificationTimes()).toEqual([at('10:55')]);
  changeServer(() => (server.settings.alarmLeadMin = 8));
  await runUntil(at('10:52'));
  expect(screen.getByText('8 minutes left')).toBeOnTheScreen();
});

test('a meeting ended before it stays silent', async () => {
  await meetingInUse();
  await tap('End meeting');
  await tap('End meeting');
  expect(notificationTimes()).toEqual([]);
  await runUntil(at('10:56'));
  expect(system.sounds).toEqual([]);
});

test('a booking shorter than the lead stays silent', async () => {
  await meetingInUse(at('10:56'), at('11:00'));
  expect(notificationTimes()).toEqual([]);
  await runUntil(at('10:57'));
  expect(system.sounds).toEqual([]);
});

test('a restart before it leaves exactly its notification, and it rings', async () => {
  const { id } = await meetingInUse();
  await closeDoor();
  system.scheduled.set('a booking long gone', system.scheduled.get(id));
  await openDoor(at('10:53'));
  expect([...system.scheduled.keys()]).toEqual([id]);
  await runUntil(at('10:55'));
  expect(system.sounds).toEqual(['app']);
});

test.each(['10:55:20', '10:58'])('a restart at %s does not ring it again', async (time) => {
  await meetingInUse();
  await runUntil(at('10:55'));
  await closeDoor();
  await openDoor(at(time));
  expect(overlay()).toBeNull();
  expect(system.sounds).toEqual(['app']);
  expect(logged()).toHaveLength(1);
});

test('waking inside the lead shows the overlay, and adds no sound to the notification’s', async () => {
  await meetingInUse();
  await setAppState('background');
  await sleepUntil(at('10:57'));
  await setAppState('active');
  expect(screen.getByText('3 minutes left')).toBeOnTheScreen();
  expect(system.sounds).toEqual(['notification']);
});

test('opened by a tap on its notification it adds no sound, and rings again after Extend', async () => {
  const { id } = await meetingInUse();
  await setAppState('background');
  await sleepUntil(at('10:56'));
  system.shown.delete(id);
  system.tapped = id;
  await setAppState('active');
  await pass(500);
  expect(system.sounds).toEqual(['notification']);
  await tap('Extend');
  await tap('+15 min, until 11:15');
  await runUntil(at('11:10'));
  expect(system.sounds).toEqual(['notification', 'app']);
});

test('opened after its notification was swiped away, it adds no sound', async () => {
  const { id } = await meetingInUse();
  await setAppState('background');
  await sleepUntil(at('10:56'));
  system.shown.delete(id);
  await setAppState('active');
  await pass(500);
  expect(overlay()).not.toBeNull();
  expect(system.sounds).toEqual(['notification']);
});

test('it sounds on waking if the system has held its notification back', async () => {
  await meetingInUse();
  await setAppState('background');
  jest.setSystemTime(at('10:56'));
  await setAppState('active');
  await pass(500);
  expect(system.sounds).toEqual(['app']);
});

test('an app still running in the background leaves the sound to the notification', async () => {
  await meetingInUse();
  await setAppState('background');
  await runUntil(at('10:55'));
  expect(system.sounds).toEqual(['notification']);
  expect(logged()).toHaveLength(1);
});

test('waking after the end rings nothing', async () => {
  system.permitted = false;
  await meetingInUse();
  await closeDoor();
  await openDoor(at('11:00'));
  expect([overlay(), system.sounds, logged()]).toEqual([null, [], []]);
});

test('offline it rings, and is logged later with the time that it rang', async () => {
  await meetingInUse();
  server.down = true;
  await runUntil(at('10:55'));
  await runUntil(at('10:58'));
  expect([system.sounds, logged()]).toEqual([['app'], []]);
  server.down = false;
  await pass(10_000);
  expect(logged()).toMatchObject([{ at: at('10:55') }]);
});

test('it rings five real minutes before an end just past the change to summer time', async () => {
  const [start, now] = ['01:00', '01:55'].map((time) => Date.parse(`2027-03-28T${time}+01:00`));
  await meetingInUse(start, Date.parse('2027-03-28T03:02+02:00'), now);
  await runUntil(Date.parse('2027-03-28T01:57+01:00'));
  expect(screen.getByText('5 minutes left')).toBeOnTheScreen();
  expect(screen.getByText('This meeting ends at 03:02')).toBeOnTheScreen();
});

test('with permission refused it rings in the app, and Admin unlock warns', async () => {
  system.permitted = false;
  await meetingInUse();
  await enterPin();
  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(notificationTimes()).toEqual([]);
  await runUntil(at('10:55'));
  expect(system.sounds).toEqual(['app']);
});

test.each([
  ['low', ['low'], 'chime_low.wav'],
  ['off', [], false],
])('at volume %s it keeps the overlay', async (volume, chimes, sound) => {
  server.room.alarmVolume = volume;
  const { id } = await meetingInUse();
  expect(system.scheduled.get(id).content.sound).toBe(sound);
  await runUntil(at('10:55'));
  expect(overlay()).not.toBeNull();
  expect(system.chimes).toEqual(chimes);
});

test('the next group can check in while it rings', async () => {
  await meetingInUse();
  const next = addBooking(at('11:00'), at('12:00'));
  await runUntil(at('10:55'));
  await pass(500);
  expect(screen.getByText('The next meeting starts at 11:00')).toBeOnTheScreen();
  expect(screen.queryByText('Extend')).toBeNull();
  await tap('Check in to the next meeting');
  expect(server.events.at(-1)).toMatchObject({ type: 'check_in', bookingId: next.id });
});
