import { SECOND } from '@doorplate/core';
import type { DoorStore, Notice } from '@/stores/door/door-store';
import type { DoorPorts } from './ports';
import type { Records } from './records';
import type { ServerClock } from './server-clock';

/** What every part of the engine works with. */
export interface DoorContext {
  ports: DoorPorts;
  store: DoorStore;
  records: Records;
  clock: ServerClock;
}

const NOTICE_TIME = { done: 3 * SECOND, problem: 10 * SECOND };

export function showNotice({ store, clock }: DoorContext, tone: Notice['tone'], text: string) {
  store.setState({ notice: { tone, text, until: clock.now() + NOTICE_TIME[tone] } });
}
