import type { PendingAction, Snapshot } from '@doorplate/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DoorView } from './door-view';

export interface QueuedAction extends PendingAction {
  /** It is never sent for another room. */
  roomId: string;
  /** Its place in the queue, which a clock that was set back cannot upset. */
  order: number;
}

export interface Notice {
  tone: 'done' | 'problem';
  text: string;
  until: number;
}

interface Ringing {
  bookingId: string;
  end: number;
  until: number;
}

/** Every instant here is in the server's time. */
export interface DoorState {
  phase: 'loading' | 'pairing' | 'paired';
  pairing: { code: string; expiresAt: number } | null;
  now: number;

  snapshot: Snapshot | null;
  queue: QueuedAction[];
  /** The snapshot with the queue on top. It is replaced only when it would look different. */
  view: DoorView | null;

  lastSyncAt: number | null;
  calendarSyncedAt: number | null;
  unreachableSince: number | null;

  /** Whether the app is in the foreground. */
  visible: boolean;
  /** Whether the room's status is drawn, rather than an error screen. */
  drawn: boolean;

  notice: Notice | null;
  ringing: Ringing | null;
}

export type DoorStore = StoreApi<DoorState>;

/** The state of a tablet that belongs to no room. */
export const withoutRoom = {
  pairing: null,
  snapshot: null,
  view: null,
  lastSyncAt: null,
  calendarSyncedAt: null,
  unreachableSince: null,
  notice: null,
  ringing: null,
} satisfies Partial<DoorState>;

export const createDoorStore = (now: number): DoorStore =>
  createStore<DoorState>(() => ({
    ...withoutRoom,
    phase: 'loading',
    now,
    queue: [],
    visible: true,
    drawn: false,
  }));
