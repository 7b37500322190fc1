import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import MissingScreen from '@/app/+not-found';
import AppRoot, { ErrorBoundary } from '@/app/_layout';
import { useInstallation } from '@/stores/installation';

const Start = () => <Text>The start</Text>;

function launch(initialUrl, index) {
  useInstallation.setState({ known: true });
  const _layout = { default: AppRoot, ErrorBoundary };
  const routes = { _layout, index, door: Start, admin: Start, '+not-found': MissingScreen };
  renderRouter(routes, { initialUrl });
}

test('an unknown link says so, and leads to the start', async () => {
  launch('/nowhere', Start);
  await screen.findByText('There is no such page');
  fireEvent.press(screen.getByRole('button', { name: 'Go to the start' }));
  expect(await screen.findByText('The start')).toBeOnTheScreen();
});

test('a screen that crashes says why, and Try again draws it anew', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  launch('/', function Fragile() {
    if (broken) throw new Error('Out of paint');
    return <Start />;
  });
  await screen.findByText('Something went wrong');
  expect(screen.getByText('Out of paint')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('The start')).toBeOnTheScreen();
  logged.mockRestore();
});
