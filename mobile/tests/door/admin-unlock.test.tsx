import { fireEvent, screen } from '@testing-library/react-native';
import { at, button, closeDoor, enterPin, openDoor, pass, tap } from './support/tablet';
import { system } from './support/native-modules';
import { addBooking, server } from './support/small-server';
import { deviceSecret } from '@/services/secrets';

test('five wrong PINs start a wait that grows, and survives a restart', async () => {
  await openDoor(at('09:00'));
  for (let tries = 0; tries < 4; tries++) await enterPin('000000');
  expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
  await enterPin('000000');
  expect(button(/Try again in 0:[23]\d/)).toBeDisabled();

  await closeDoor();
  await openDoor(at('09:00:15'));
  fireEvent(screen.getByText('Birch'), 'longPress');
  await pass(0);
  expect(button(/Try again in 0:1\d/)).toBeDisabled();

  await pass(20_000);
  await enterPin('000000');
  expect(button(/Try again in (1:0|0:5)\d/)).toBeDisabled();
});

test('unlocking works offline, and warns before a queued check-in is lost', async () => {
  addBooking(at('10:00'), at('11:00'));
  await openDoor(at('10:00'));
  server.down = true;
  await tap('Check in');
  await enterPin();
  expect(screen.getByText('1 action waiting')).toBeOnTheScreen();
  expect(screen.getByText('http://doorplate.test')).toBeOnTheScreen();
  await tap('Force sync');
  expect(screen.getByText(/did not answer/)).toBeOnTheScreen();

  await tap('Unpair device');
  await tap('Unpair');
  expect(screen.getByText(/has not received 1 action/)).toBeOnTheScreen();
  expect(await deviceSecret.read()).toBe('secret');
  await tap('Unpair anyway');
  expect(screen.getByText('Pair this tablet with a room')).toBeOnTheScreen();
});

test('unpairing sends what is queued first, and cancels the alarm', async () => {
  addBooking(at('10:00'), at('11:00'));
  await openDoor(at('10:00'));
  server.down = true;
  await tap('Check in');
  expect(system.scheduled.size).toBe(1);
  await enterPin();
  await tap('Unpair device');
  server.down = false;
  await tap('Unpair');
  expect(server).toMatchObject({ paired: false, events: [{ type: 'check_in' }] });
  expect(await deviceSecret.read()).toBeNull();
  expect(system.scheduled.size).toBe(0);
});

test('Test alarm rings and logs nothing', async () => {
  await openDoor(at('09:00'));
  await enterPin();
  await tap('Test alarm');
  expect(screen.getByTestId('alarm')).toBeOnTheScreen();
  expect(system.sounds).toEqual(['app']);
  await tap('Dismiss');
  expect(screen.getByText('Vacant')).toBeOnTheScreen();
  expect(server.events).toEqual([]);
});
