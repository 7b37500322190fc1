import { SECOND } from '@doorplate/core';
import { createDoorStore, withoutRoom } from '@/stores/door/door-store';
import type { DoorContext } from './context';
import { startLoop, UNTIL_WOKEN, type Loop } from './loop';
import { startPairing } from './pairing';
import { createPinLock } from './pin-lock';
import type { DoorPorts } from './ports';
import { openRecords } from './records';
import { startRoomSession, type RoomSession } from './room-session';
import { ServerClock } from './server-clock';

/** A door that pairs, follows its room and takes taps, from `start` until `stop`. */
export function createDoor(ports: DoorPorts) {
  const store = createDoorStore(ports.clock.now());
  const records = openRecords(ports);
  const clock = new ServerClock(ports.clock);
  const context: DoorContext = { ports, store, records, clock };
  const alarm = ports.createAlarm(tick);

  let life: Loop | undefined;
  let ticker: Loop | undefined;
  let pairing: Loop | undefined;
  let session: RoomSession | undefined;
  let endedSecret: string | undefined;

  function tick() {
    const now = clock.now();
    if (now >= (store.getState().notice?.until ?? Infinity)) store.setState({ notice: null });
    if (session) session.refresh();
    else store.setState({ now });
  }

  function stopWork() {
    pairing?.stop();
    session?.stop();
    pairing = session = undefined;
  }

  /** The queue is kept: it is sent if the tablet is paired with the same room again. */
  function forgetRoom() {
    const { snapshot, contact, presence, alarms, pinTries } = records;
    return Promise.all(
      [snapshot, contact, presence, alarms, pinTries].map((each) => each.remove()),
    );
  }

  /** Starts pairing or the room, whichever the stored secret calls for. */
  async function begin(superseded: AbortSignal) {
    stopWork();
    let secret = await ports.secret.read();
    // A different secret is another tab's newer pairing, which this tab then joins.
    if (secret === endedSecret) {
      await ports.secret.clear();
      secret = null;
    }
    if (!secret) await forgetRoom();
    if (superseded.aborted) return 0;

    alarm.cancelAll();
    store.setState({ ...withoutRoom, queue: [], phase: secret ? 'loading' : 'pairing' });
    if (!secret) {
      pairing = startPairing(context, () => life?.wake());
      return UNTIL_WOKEN;
    }
    session = await startRoomSession(context, secret, alarm, () => {
      endedSecret = secret;
      life?.wake();
    });
    if (superseded.aborted) stopWork();
    else store.setState({ phase: 'paired' });
    return UNTIL_WOKEN;
  }

  return {
    store,
    pinLock: createPinLock(context),
    /** Undefined unless the tablet is paired. */
    room: () => session,

    start() {
      life = startLoop(ports, begin);
      ticker = startLoop(ports, async () => {
        tick();
        return SECOND - (Math.abs(clock.now()) % SECOND);
      });
    },

    stop() {
      life?.stop();
      ticker?.stop();
      stopWork();
    },

    networkChanged(connected: boolean) {
      pairing?.wake();
      session?.networkChanged(connected);
    },

    testAlarm: () => session?.testAlarm(),
    dismissAlarm: () => store.setState({ ringing: null }),

    /**
     * Resolves to false, and changes nothing, if the server cannot be given the queue and told of
     * this. With `anyway` the tablet drops its queue and leaves the room all the same.
     */
    async unpair({ anyway }: { anyway: boolean }): Promise<boolean> {
      const leaving = session;
      if (!leaving || !(anyway || (await leaving.flushQueue()))) return false;
      if (!(await leaving.endPairing()) && !anyway) return false;
      await leaving.discardQueue();
      endedSecret = (await ports.secret.read()) ?? undefined;
      life?.wake();
      return true;
    },
  };
}

export type Door = ReturnType<typeof createDoor>;
