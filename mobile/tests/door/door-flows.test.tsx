import { fireEvent, screen, within } from '@testing-library/react-native';

import { AccessibilityInfo } from 'react-native';
import { at, button, closeDoor, openDoor, pass, runUntil, tap } from './support/tablet';
import { addBooking, changeServer, server } from './support/small-server';
import { deviceSecret } from '@/services/secrets';

const band = () => within(screen.getByTestId('band'));
const sent = () => server.events.map(({ type }) => type);

test('pairing pauses offline, renews its code, and ends on the room', async () => {
  await deviceSecret.clear();
  server.paired = false;
  await openDoor(at('09:00'));
  expect(screen.getByLabelText('Pairing code K 7 M 4 Q X')).toBeOnTheScreen();
  expect(screen.getByText('New code in 9:59')).toBeOnTheScreen();

  server.down = true;
  await runUntil(at('09:11'));
  expect(screen.getByText('No connection – pairing paused')).toBeOnTheScreen();
  server.down = false;
  await pass(3000);
  expect(screen.getByLabelText('Pairing code H H W 9 3 4')).toBeOnTheScreen();

  server.paired = true;
  await pass(3000);
  expect(band().getByText('Vacant')).toBeOnTheScreen();
  expect(await deviceSecret.read()).not.toBeNull();
  expect(jest.requireMock('expo-keep-awake').activateKeepAwakeAsync).toHaveBeenCalled();
});

test('a meeting checks in once for a double tap, extends and ends', async () => {
  addBooking(at('10:00'), at('11:00'));
  await openDoor(at('09:59'));
  expect(band().getByText('Awaiting check-in')).toBeOnTheScreen();
  expect(band().getByText('10:59')).toBeOnTheScreen();

  fireEvent.press(button('Check in'));
  await tap('Check in');
  expect(band().getByText('In use')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('In use');

  await tap('Extend');
  await tap('+15 min, until 11:15');
  expect(band().getByText('10:00–11:15 · A. Lind')).toBeOnTheScreen();

  await tap('End meeting');
  await tap('End meeting');
  expect(band().getByText('Vacant')).toBeOnTheScreen();
  expect(sent()).toEqual(['check_in', 'extend', 'check_out']);
});

test('Use now offers what fits, and books it under the typed title', async () => {
  addBooking(at('14:00'), at('15:00'));
  await openDoor(at('13:25'));
  await tap('Use now');
  expect(screen.getByRole('radio', { name: '45 min, booked' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Title (optional)'), 'Budget');
  await tap('Book until 13:55');
  expect(band().getByText('In use')).toBeOnTheScreen();
  expect(band().getByText('Budget')).toBeOnTheScreen();
});

test('a refused booking says why', async () => {
  await openDoor(at('13:25'));
  server.refuseWith = 'overlap';
  await tap('Use now');
  await tap('Book until 13:55');
  expect(screen.getByText('Room was just booked elsewhere')).toBeOnTheScreen();
  expect(band().getByText('Vacant')).toBeOnTheScreen();
});

test('a sheet closes after 30 seconds untouched, and when the room changes under it', async () => {
  await openDoor(at('13:25'));
  await tap('Use now');
  await pass(20_000);
  fireEvent.changeText(screen.getByLabelText('Title (optional)'), 'B');
  await pass(29_000);
  expect(screen.getByLabelText('Length')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.queryByLabelText('Length')).toBeNull();

  await tap('Use now');
  addBooking(at('13:25'), at('14:00'));
  // In two steps, because the sheet goes after the band is drawn and `act` draws only as it ends.
  await pass(250);
  await pass(250);
  expect(screen.queryByLabelText('Length')).toBeNull();
});

test('overlapping meetings can each check in', async () => {
  const [, , third] = ['One', 'Two', 'Three'].map((title, index) =>
    addBooking(at('10:00'), at(`11:0${index}`), { title }),
  );
  await openDoor(at('10:00'));
  await tap('Check in to the next meeting');
  await tap('Check in to Three');
  expect(server.events).toMatchObject([{ bookingId: third.id }]);
  expect(band().getByText('Three')).toBeOnTheScreen();
});

test('an offline door starts from its cache, and sends its check-in later', async () => {
  addBooking(at('10:00'), at('11:00'));
  await openDoor(at('09:40'));
  await closeDoor();
  server.down = true;

  await openDoor(at('09:45'));
  expect(screen.getByText('Offline · last sync 09:40')).toBeOnTheScreen();
  expect(button('Use now')).toBeDisabled();
  await runUntil(at('10:03'));
  await tap('Check in');
  await closeDoor();

  await openDoor(at('10:20'));
  expect(band().getByText('In use')).toBeOnTheScreen();
  server.down = false;
  await pass(10_000);
  expect(server.events).toMatchObject([{ type: 'check_in', at: at('10:03') }]);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the banner waits for 30 seconds without a connection', async () => {
  await openDoor(at('09:00'));
  changeServer(() => (server.down = true));
  await pass(29_000);
  expect(screen.queryByText(/Offline/)).toBeNull();
  await pass(2000);
  expect(screen.getByText('Offline · last sync 09:00')).toBeOnTheScreen();
});

test('a taken room names free ones, and a stale calendar is mentioned', async () => {
  addBooking(at('10:00'), at('11:00'));
  server.freeRooms = [{ name: 'Cedar', capacity: 6, until: '2027-03-04T11:00:00Z' }];
  server.calendarSyncedAt = at('09:50');
  await openDoor(at('10:00'));
  expect(screen.getByText('Cedar')).toBeOnTheScreen();
  expect(screen.getByText('Until 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Calendar last synced 09:50')).toBeOnTheScreen();
});

test('a door that crashes draws itself again with nobody there', async () => {
  await openDoor(at('09:00'));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  AccessibilityInfo.announceForAccessibility.mockImplementationOnce(() => {
    throw new Error('Unexpected');
  });
  changeServer(() => (server.room.active = false));
  await pass(500);
  expect(screen.getByText('Back in a moment')).toBeOnTheScreen();
  await pass(5000);
  expect(band().getByText('Out of service')).toBeOnTheScreen();
  logged.mockRestore();
});
