import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { AppRoot } from '@/components/shell/app-root';
import { BackToStart } from '@/components/shell/back-to-start';
import { StartScreen } from '@/components/shell/start-screen';
import { findServer } from '@/services/find-server';
import { adminToken, deviceSecret } from '@/services/secrets';
import { useInstallation } from '@/stores/installation';

function serveAt(...origins) {
  globalThis.fetch = jest.fn(async ({ url }) => {
    if (url === 'http://portal.test/health') return new Response('<h1>Guest Wi-Fi</h1>');
    if (!origins.some((origin) => url === `${origin}/health`))
      throw new TypeError('Network request failed');
    return new Response(JSON.stringify({ status: 'ok', name: 'doorplate', version: '1' }));
  });
}

const launch = (initialUrl = '/') =>
  renderRouter(
    { _layout: AppRoot, index: StartScreen, door: () => <Text>The door</Text>, admin: BackToStart },
    { initialUrl },
  );

async function connect(typed) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), typed);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
}

beforeEach(async () => {
  await Promise.all([deviceSecret.clear(), adminToken.clear()]);
  useInstallation.setState({ address: null, role: null });
});

test.each([
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['192.168.1.20', 'http://192.168.1.20:8080'],
  ['１９２.１６８.１.２０：８０８０', 'http://192.168.1.20:8080'],
  ['http://192.168.1.20:8080/admin/setup?token=abc', 'http://192.168.1.20:8080'],
  [' Rooms.Test/ ', 'https://rooms.test'],
  ['HTTP://rooms.test', 'http://rooms.test'],
])('"%s" finds %s', async (typed, address) => {
  serveAt('http://192.168.1.20:8080', 'https://rooms.test', 'http://rooms.test');
  expect(await findServer(typed)).toBe(address);
});

test.each([
  ['', 'Enter an address'],
  ['two words', 'Enter an address'],
  ['ftp://plain.test', 'Enter an address'],
  ['https://plain.test', 'No Doorplate server answered'],
  ['portal.test', 'No Doorplate server answered'],
])('"%s" is refused', async (typed, message) => {
  serveAt('http://plain.test', 'http://plain.test:8080');
  await expect(findServer(typed)).rejects.toThrow(message);
});

test('asks for the address and the role once', async () => {
  serveAt('https://rooms.test');
  launch('/door');
  await connect('wrong.test');
  await screen.findByText(/No Doorplate server answered/);
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('wrong.test');

  await connect('rooms.test');
  fireEvent.press(await screen.findByRole('button', { name: /^Door tablet/ }));
  await screen.findByText('The door');

  screen.unmount();
  await useInstallation.persist.rehydrate();
  launch();
  expect(await screen.findByText('The door')).toBeOnTheScreen();
});

test('a paired tablet opens on its room', async () => {
  useInstallation.setState({ address: 'https://rooms.test' });
  await deviceSecret.write('secret');
  launch();
  expect(await screen.findByText('The door')).toBeOnTheScreen();
});

test('no credential follows the app to another server', async () => {
  serveAt('https://other.test');
  useInstallation.setState({ address: 'https://rooms.test', role: 'admin' });
  await adminToken.write('token');
  launch();
  fireEvent.press(await screen.findByRole('button', { name: 'Change server or role' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Server, https://rooms.test' }));
  await connect('other.test');
  await waitFor(() => expect(useInstallation.getState().address).toBe('https://other.test'));
  expect(await adminToken.read()).toBeNull();
});

test('a secret that the keychain kept through a reinstall is dropped', async () => {
  serveAt('https://rooms.test');
  await deviceSecret.write('old secret');
  launch();
  await connect('rooms.test');
  await screen.findByText('What is this device for?');
  expect(await deviceSecret.read()).toBeNull();
});
