import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DoorScreen } from '@/components/door/door-screen';
import { deviceSecret } from '@/services/secrets';
import { deliverNotifications, resetSystem } from './native-modules';
import { PIN, resetServer } from './small-server';

jest.mock('expo-notifications', () => require('./native-modules').notifications);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-audio', () => require('./native-modules').audio);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/services/alarm/chimes', () => ({ CHIMES: { low: 'low', normal: 'normal' } }));
jest.mock('@/services/server', () => ({
  http: require('./small-server').http,
  serverAddress: () => 'http://doorplate.test',
}));

/** A time of day in Berlin, on the day of the tests. */
export const at = (time: string) => Date.parse(`2027-03-04T${time}+01:00`);

const appStateListeners = new Set<(state: string) => void>();

beforeEach(async () => {
  jest.useFakeTimers({ now: at('09:00') });
  resetServer();
  resetSystem();
  await AsyncStorage.clear();
  await deviceSecret.write('secret');
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

export const pass = (milliseconds: number) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await deliverNotifications();
  });

/** Runs the app up to that moment. It ticks once a minute on the way, to keep the tests quick. */
export async function runUntil(moment: number) {
  while (moment - Date.now() > 61_000) {
    jest.setSystemTime(Date.now() + 59_000);
    await pass(1000);
  }
  await pass(moment - Date.now());
}

/** Time passes for the system, but not for the app. */
export async function sleepUntil(moment: number) {
  jest.setSystemTime(moment);
  await deliverNotifications();
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Starts the app, and leaves the clock a second past `moment`. */
export async function openDoor(moment: number) {
  await sleepUntil(moment);
  AppState.currentState = 'active';
  render(<DoorScreen />);
  await pass(500);
  await pass(500);
}

/** As when the app is killed: its timers go, and its storage and notifications stay. */
export async function closeDoor() {
  screen.unmount();
  await pass(0);
  jest.clearAllTimers();
  AppState.currentState = 'background';
}

export const button = (name: string | RegExp) => screen.getAllByRole('button', { name }).at(-1);

export async function tap(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass(0);
  await pass(500);
}

export async function enterPin(pin = PIN) {
  if (!screen.queryByText('Admin unlock')) fireEvent(screen.getByText('Birch'), 'longPress');
  await pass(0);
  fireEvent.changeText(screen.getByLabelText('Administrator PIN'), pin);
  await tap('Unlock');
}
