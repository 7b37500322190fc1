import type { AlarmDevice } from '../alarm/alarm-device';
import type { Http } from '../http';

// Everything that the door's engine takes from the device. The engine itself is plain TypeScript,
// so tests run the same code under Node with a clock and a network of their own.

interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceClock {
  /** The tablet's own time, which may be wrong. */
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delay: number, run: () => void): () => void;
}

export interface DoorPorts {
  storage: KeyValueStorage;
  secret: SecretSlot;
  http: Pick<Http, 'json'>;
  clock: DeviceClock;
  /** Holds work back until the screen has answered a tap. */
  afterPaint(run: () => void): void;
  createAlarm(onDue: () => void): AlarmDevice;
  newId(): string;
  /** Told of a fault that the door has carried on from. */
  report(error: unknown): void;
  appVersion: string;
}
