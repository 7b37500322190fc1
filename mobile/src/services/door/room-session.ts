import { doneReply, freeRoomList, SECOND, snapshot, type FreeRoom } from '@doorplate/core';
import type { DoorState } from '@/stores/door/door-store';
import { isInService, isOffline, viewAt, type DoorView } from '@/stores/door/door-view';
import type { AlarmDevice } from '../alarm/alarm-device';
import { loadAlarmKeeper } from '../alarm/alarm-keeper';
import { startQueue } from './action-queue';
import { createClockDoubt } from './clock-doubt';
import type { DoorContext } from './context';
import { startPolling } from './poll';
import { loadPresence } from './presence';
import { openServerLink } from './server-link';
import { createTaps } from './taps';

const CALENDAR_IMPORT = 6 * SECOND;
const VIEW_INPUTS = ['snapshot', 'queue', 'lastSyncAt', 'visible', 'drawn'] as const;

/** Whether someone standing at the door could check in. */
const isUsable = ({ visible, drawn, view }: DoorState) =>
  visible && drawn && view !== null && isInService(view);

/** Runs a paired door from what it has stored, for as long as its secret holds. */
export async function startRoomSession(
  context: DoorContext,
  secret: string,
  alarm: AlarmDevice,
  onUnpaired: () => void,
) {
  const { store, records, clock } = context;
  const [cached, contact, presence, alarms] = await Promise.all([
    records.snapshot.read(),
    records.contact.read(),
    loadPresence(context),
    loadAlarmKeeper(context, alarm, ({ bookingId, end }) => void taps.logAlarm(bookingId, end)),
  ]);

  const link = openServerLink(context, secret, presence, {
    onReconnect: () => queue.retry(),
    onUnpaired,
  });
  const queue = startQueue(context, link, () => poll.probe());
  await queue.load();

  const doubt = createClockDoubt(context.ports.clock);
  const poll = startPolling(context, link, {
    prepare: () => queue.load().then(refresh),
    // A hidden door goes quiet, so that the server sees it as off, unless it has an alarm to keep.
    isWanted() {
      const { visible, view } = store.getState();
      return visible || !view || alarms.isArmed();
    },
    canVouch() {
      const state = store.getState();
      const isSettled = state.queue.length === 0 && !taps.isBusy();
      return isSettled && isUsable(state) && presence.isConfirmed();
    },
    awakeSince: presence.awakeSince,
    isClockChecked: presence.isConfirmed,
    canSound: alarm.canSound,
    onOutcome() {
      doubt.settle();
      refresh();
    },
  });
  const taps = createTaps(context, { link, queue, presence, refresh, probe: poll.probe });

  let stopped = false;
  let shown = '';

  // The server knows whether another tablet of the room was awake earlier.
  const graceStart = () => (poll.hasToldOfWaking() ? 0 : presence.awakeSince());

  /** An alarm waits for the server's word on a clock that has leapt, so that it is never early. */
  function reviewAlarms({ schedule }: DoorView, now: number) {
    if (doubt.hasLeapt() && alarms.isArmed() && !isOffline(store.getState())) {
      doubt.raise();
      poll.probe();
    }
    if (!doubt.lasts()) alarms.review(schedule, now);
  }

  function refresh() {
    if (stopped) return;
    const now = clock.now();
    const state = store.getState();
    const awakeSince = graceStart();
    let view = viewAt(state, awakeSince, now);
    presence.note(isUsable({ ...state, view }));
    if (graceStart() !== awakeSince) view = viewAt(state, graceStart(), now);

    const looks = JSON.stringify(view);
    store.setState({ now, view: looks === shown ? state.view : view });
    shown = looks;
    if (view) reviewAlarms(view, now);
    poll.update();
  }

  if (contact) clock.offset = contact.clockOffset;
  store.setState({
    snapshot: cached,
    lastSyncAt: contact?.lastSyncAt ?? null,
    calendarSyncedAt: contact?.calendarSyncedAt ?? null,
  });
  const unsubscribe = store.subscribe((state, before) => {
    if (VIEW_INPUTS.some((input) => state[input] !== before[input])) refresh();
  });
  refresh();

  return {
    taps,
    refresh,
    testAlarm: alarms.test,
    flushQueue: queue.flush,
    discardQueue: queue.discard,

    networkChanged(connected: boolean) {
      if (!connected) link.markUnreachable(clock.now());
      poll.probe();
    },

    /** Sends what is queued and has the server import the calendar. Resolves to whether it answered. */
    async forceSync(): Promise<boolean> {
      queue.retry();
      const request = { path: '/kiosk/sync', reply: snapshot, patience: CALENDAR_IMPORT };
      return (await link.sync({ ...request, method: 'POST' })).kind === 'ok';
    },

    async freeRooms(): Promise<FreeRoom[]> {
      const answer = await link.call({ path: '/kiosk/free-rooms', reply: freeRoomList });
      return answer.kind === 'ok' ? answer.value.rooms : [];
    },

    /** Resolves to whether the server now knows this tablet no more. */
    async endPairing(): Promise<boolean> {
      const { kind } = await link.call({ method: 'POST', path: '/kiosk/unpair', reply: doneReply });
      return kind === 'ok' || kind === 'unknown';
    },

    stop() {
      stopped = true;
      unsubscribe();
      link.close();
      poll.stop();
      queue.stop();
    },
  };
}

export type RoomSession = Awaited<ReturnType<typeof startRoomSession>>;
