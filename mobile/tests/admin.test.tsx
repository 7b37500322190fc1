import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import {
  AdminLayout,
  AdminStart,
  AdminTabs,
  RoomsScreen,
  SignInScreen,
} from '@/components/admin/area';
import { AppRoot } from '@/components/shell/app-root';
import { queryClient } from '@/services/query-client';
import { adminToken } from '@/services/secrets';
import { useInstallation } from '@/stores/installation';
import { useSignIn } from '@/stores/sign-in';

const SERVER = 'https://rooms.test';
const settings = {
  name: 'Example Ltd',
  timezone: 'UTC',
  workStart: '09:00',
  workEnd: '18:00',
  workDays: [1],
  clockHours: 24,
  defaultGraceMin: 10,
  defaultAlarmLeadMin: 5,
};
const calendar = {
  provider: null,
  status: 'never',
  lastRunAt: null,
  lastError: null,
  link: {},
  readOnly: false,
  rooms: [],
  pendingWrites: [],
};
const open = { '/auth/setup': { needed: false }, '/auth/login': { token: 'good', role: 'admin' } };
const closed = {
  '/settings': settings,
  '/calendar': calendar,
  '/rooms': { rooms: [] },
  '/devices': { devices: [] },
};

const Blank = () => null;
const launch = () =>
  renderRouter(
    {
      _layout: AppRoot,
      index: Blank,
      door: Blank,
      'admin/_layout': AdminLayout,
      'admin/index': AdminStart,
      'admin/sign-in': SignInScreen,
      'admin/setup': Blank,
      'admin/(tabs)/_layout': AdminTabs,
      'admin/(tabs)/rooms': RoomsScreen,
      'admin/(tabs)/devices': Blank,
      'admin/(tabs)/reports': Blank,
      'admin/(tabs)/settings': Blank,
    },
    { initialUrl: '/admin' },
  );

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  await adminToken.clear();
  useSignIn.setState({ known: false, token: null, expired: false });
  useInstallation.setState({ address: SERVER, role: 'admin' });
  globalThis.fetch = async ({ url, headers }) => {
    const path = url.replace(SERVER, '');
    const reply = open[path] ?? (headers.get('authorization') === 'Bearer good' && closed[path]);
    return new Response(JSON.stringify(reply || { code: 'signed_out', message: 'Sign in' }), {
      status: reply ? 200 : 401,
    });
  };
});
afterEach(() => queryClient.clear());

test('signs in to the stored server and keeps the token in secure storage', async () => {
  launch();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'admin@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  await screen.findByText('Add your first room');
  expect(await adminToken.read()).toBe('good');
});

test('a stored sign-in that the server has ended returns to sign-in', async () => {
  await adminToken.write('revoked');
  launch();
  await screen.findByText('Your sign-in has ended. Sign in again.');
  expect(await adminToken.read()).toBeNull();
});

test('a sign-in that ends during an edit is renewed in the sheet, which keeps what was typed', async () => {
  await adminToken.write('good');
  launch();
  await press('Add room');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Birch');
  fireEvent.changeText(screen.getByLabelText('Capacity'), '8');
  act(() => useSignIn.setState({ token: 'revoked' }));
  await press('Save');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'admin@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Birch');
});

test('a sheet asks before it drops what was typed', async () => {
  await adminToken.write('good');
  launch();
  await press('Add room');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Birch');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Birch');
});
