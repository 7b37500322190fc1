import { doorEvent, SECOND, snapshot, type DoorAction, type DoorEvent } from '@doorplate/core';
import { z } from 'zod';
import type { QueuedAction } from '@/stores/door/door-store';
import { showNotice, type DoorContext } from './context';
import { backoff, startLoop, UNTIL_WOKEN } from './loop';
import type { ServerLink } from './server-link';

/** The server reads the calendar afresh before it gives out more of the room's time. */
const CALENDAR_CHECK = 2 * SECOND;

export const sendEvent = (link: ServerLink, event: DoorEvent) =>
  link.sync({
    method: 'POST',
    path: '/kiosk/events',
    body: z.encode(doorEvent, event),
    reply: snapshot,
    patience: event.type === 'instant_book' || event.type === 'extend' ? CALENDAR_CHECK : 0,
  });

/** Actions wait here, stored and in order, until the server has taken or refused each one. */
export function startQueue(context: DoorContext, link: ServerLink, onSetback: () => void) {
  const { ports, store, records } = context;
  const queued = () => store.getState().queue;
  /** Stored, yet not to be loaded: being saved or removed just now, or unreadable. */
  const passedOver = new Set<string>();
  let stopped = false;
  let lastOrder = 0;
  let failures = 0;
  let onOutcome: ((emptied: boolean) => void) | undefined;

  function include(action: QueuedAction) {
    lastOrder = Math.max(lastOrder, action.order);
    const others = queued().filter(({ id }) => id !== action.id);
    store.setState({ queue: [...others, action].sort((a, b) => a.order - b.order) });
  }

  async function drop({ id }: QueuedAction) {
    passedOver.add(id);
    await records.action(id).remove();
    store.setState({ queue: queued().filter((other) => other.id !== id) });
  }

  /** Takes in stored actions, also those that another tab of this browser has saved since. */
  async function load() {
    const stored = await records.actionIds();
    const isNew = (id: string) => !passedOver.has(id) && !queued().some((each) => each.id === id);
    const found = await Promise.all(
      stored.filter(isNew).map(async (id) => ({ id, action: await records.action(id).read() })),
    );
    for (const { id, action } of found) {
      if (!action) passedOver.add(id);
      else if (isNew(id)) include(action);
    }
    for (const id of passedOver) if (!stored.includes(id)) passedOver.delete(id);
  }

  const loop = startLoop(ports, async () => {
    const [action] = queued();
    const room = store.getState().snapshot?.room;
    if (!action || !room) {
      onOutcome?.(!action);
      return UNTIL_WOKEN;
    }

    if (action.roomId === room.id) {
      const answer = await sendEvent(link, action.payload);
      if (answer.kind === 'unreachable' || answer.kind === 'unknown') {
        if (stopped) return 0;
        onOutcome?.(false);
        include({ ...action, attempts: action.attempts + 1 });
        if (++failures === 1) onSetback();
        return backoff(failures);
      }
      if (answer.kind === 'refused' && action.type !== 'alarm_fired') {
        showNotice(context, 'problem', answer.error.message);
        onSetback();
      }
    }
    failures = 0;
    await drop(action);
    return 0;
  });

  const unsubscribe = store.subscribe((state, before) => {
    const grew = state.queue.length > before.queue.length;
    // A tap is shown before it is sent. An alarm can ring with no screen to wait for.
    if (grew && state.queue.at(-1)?.type !== 'alarm_fired') ports.afterPaint(loop.wake);
    else if (grew || (state.snapshot && !before.snapshot)) loop.wake();
  });

  return {
    load,
    /** Resolves to whether it was stored. One that was not still counts until the app restarts. */
    async add(payload: DoorAction, roomId: string): Promise<boolean> {
      const { id, type, at: createdAt } = payload;
      lastOrder = Math.max(lastOrder + 1, createdAt);
      const action = { id, type, payload, createdAt, attempts: 0, roomId, order: lastOrder };
      const stored = await records.action(id).write(action);
      include(action);
      return stored;
    },
    /** Tries now, and resolves to whether the queue has emptied. */
    flush: () =>
      new Promise<boolean>((resolve) => {
        onOutcome = resolve;
        loop.wake();
      }),
    discard: () => Promise.all(queued().map(drop)),
    retry: loop.wake,
    stop() {
      stopped = true;
      unsubscribe();
      loop.stop();
    },
  };
}

export type ActionQueue = ReturnType<typeof startQueue>;
