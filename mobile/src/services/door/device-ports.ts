import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { createAlarm } from '../alarm/scheduler';
import { deviceSecret } from '../secrets';
import { http } from '../server';
import { afterPaint } from './after-paint';
import { deviceClock } from './device-clock';
import type { DoorPorts } from './ports';

export const devicePorts: DoorPorts = {
  storage: AsyncStorage,
  secret: deviceSecret,
  http,
  clock: deviceClock,
  afterPaint,
  createAlarm,
  // A browser on a plain-HTTP address has no `randomUUID`.
  newId: () => uuid({ random: getRandomBytes(16) }),
  report: (error) => console.error(error),
  appVersion: Constants.expoConfig?.version ?? '',
};
