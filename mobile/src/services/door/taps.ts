import {
  isRefusal,
  judgeAction,
  REFUSALS,
  SECOND,
  type DoorAction,
  type InstantBook,
} from '@doorplate/core';
import { isOffline } from '@/stores/door/door-view';
import { sendEvent, type ActionQueue } from './action-queue';
import { showNotice, type DoorContext } from './context';
import type { Presence } from './presence';
import type { ServerLink } from './server-link';

const INSTANT_TRIES = 3;
const NOT_STORED = 'This tablet cannot store anything. Keep it on until it has reached the server';
const NO_ANSWER = 'The server did not answer. If the room still shows Vacant, try again';

type Tap = { bookingId: string } & (
  { type: 'check_in' | 'check_out' } | { type: 'extend' | 'alarm_fired'; end: number }
);

interface TapParts {
  link: ServerLink;
  queue: ActionQueue;
  presence: Presence;
  /** Brings the view up to this very moment. */
  refresh(): void;
  probe(): void;
}

/** What people do at the door. Each resolves to whether it took effect. */
export function createTaps(context: DoorContext, parts: TapParts) {
  const { ports, store, clock } = context;
  const { link, queue, presence, refresh, probe } = parts;
  const underWay = new Set<string>();

  const stamp = () => ({ id: ports.newId(), at: clock.now(), awakeSince: presence.awakeSince() });

  /** A second tap while the first is under way does nothing. */
  async function once(name: string, work: () => Promise<boolean>) {
    if (underWay.has(name)) return false;
    underWay.add(name);
    try {
      return await work();
    } finally {
      underWay.delete(name);
      refresh();
    }
  }

  const act = (tap: Tap, doneText?: string) =>
    once(`${tap.type} ${tap.bookingId}`, async () => {
      const schedule = store.getState().view?.schedule;
      const booking = schedule?.bookings.find(({ id }) => id === tap.bookingId);
      if (!schedule || !booking) return false;

      const action: DoorAction = { ...tap, ...stamp() };
      const verdict = judgeAction(action, booking, schedule.bookings, schedule.settings.graceMin);
      if (isRefusal(verdict)) {
        showNotice(context, 'problem', REFUSALS[verdict.refused]);
        return false;
      }
      if (verdict === booking && tap.type !== 'alarm_fired') return false;

      const stored = await queue.add(action, schedule.room.id);
      if (!stored && isOffline(store.getState())) showNotice(context, 'problem', NOT_STORED);
      else if (doneText) showNotice(context, 'done', doneText);
      return true;
    });

  /** Never queued, since only the server can tell that the room is still free. */
  const bookNow = (end: number, title: string) =>
    once('instant_book', async () => {
      if (isOffline(store.getState())) return false;
      const event: InstantBook = { ...stamp(), type: 'instant_book', end, title };
      for (let tries = 1; tries <= INSTANT_TRIES; tries++) {
        const answer = await sendEvent(link, event);
        if (answer.kind === 'ok' || answer.kind === 'unknown') return answer.kind === 'ok';
        probe();
        if (answer.kind === 'refused') {
          showNotice(context, 'problem', answer.error.message);
          return false;
        }
        if (tries < INSTANT_TRIES) await new Promise<void>((go) => ports.clock.after(SECOND, go));
      }
      showNotice(context, 'problem', NO_ANSWER);
      return false;
    });

  return {
    isBusy: () => underWay.size > 0,
    checkIn: (bookingId: string) => act({ type: 'check_in', bookingId }, 'Checked in'),
    endMeeting: (bookingId: string) => act({ type: 'check_out', bookingId }, 'Meeting ended'),
    extend: (bookingId: string, end: number) =>
      act({ type: 'extend', bookingId, end }, 'Meeting extended'),
    logAlarm: (bookingId: string, end: number) => act({ type: 'alarm_fired', bookingId, end }),
    bookNow,
  };
}
