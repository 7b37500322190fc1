import type { AlarmVolume } from '@doorplate/core';

/** What a notification needs in order to ring while the app is not running. */
export interface AlarmNotice {
  title: string;
  body: string;
  volume: AlarmVolume;
}

interface AlarmScheduler {
  /** `at` is by the tablet's own clock. It replaces the booking's earlier alarm. */
  schedule(bookingId: string, at: number, notice: AlarmNotice): void;
  cancel(bookingId: string): void;
}

export interface AlarmDevice extends AlarmScheduler {
  /** Also cancels whatever an earlier run of the app scheduled. */
  cancelAll(): void;
  /** Sounds the booking's alarm, unless the system has sounded it or is about to. */
  ring(bookingId: string, volume: AlarmVolume): void;
  canSound(): boolean;
}
