import { MINUTE, SECOND, type Heartbeat, type Snapshot } from '@doorplate/core';
import type { DoorContext } from './context';
import type { Presence } from './presence';
import { callServer, type Answer, type Call } from './server-calls';

interface LinkEvents {
  onReconnect(): void;
  onUnpaired(): void;
}

/** A paired tablet's calls. Each good reply sets the clock and may bring a new snapshot. */
export function openServerLink(
  { ports, store, records, clock }: DoorContext,
  secret: string,
  presence: Presence,
  { onReconnect, onUnpaired }: LinkEvents,
) {
  let closed = false;
  let hasAnswered = false;
  let contactSavedAt = 0;

  async function call<T>(request: Call<T>): Promise<Answer<T>> {
    if (closed) return { kind: 'unreachable' };
    const answer = await callServer(ports, { ...request, token: secret });
    if (closed) return { kind: 'unreachable' };
    if (answer.kind === 'unknown') onUnpaired();
    return answer;
  }

  function noteContact({ serverTime, calendarSyncedAt }: Heartbeat, travel: number) {
    const clockMoved = clock.observe(serverTime, travel);
    presence.confirm(clockMoved);
    hasAnswered = true;
    const contact = { lastSyncAt: serverTime, calendarSyncedAt };
    if (Math.abs(clockMoved) >= SECOND || Math.abs(serverTime - contactSavedAt) >= MINUTE) {
      contactSavedAt = serverTime;
      void records.contact.write({ ...contact, clockOffset: clock.offset });
    }
    return contact;
  }

  /** Resolves once any new snapshot is stored. `held` is the part of the wait that was on purpose. */
  async function sync<T extends Heartbeat | Snapshot>(request: Call<T>, held = 0) {
    const before = store.getState().snapshot;
    const sentAt = ports.clock.now();
    const answer = await call(request);
    if (answer.kind !== 'ok') return answer;

    const reply: Heartbeat | Snapshot = answer.value;
    const { snapshot: current, unreachableSince } = store.getState();
    // Replies can cross, so the higher version wins. A lower one that crossed nothing comes from
    // a server that was restored from a backup.
    const isNews =
      'bookings' in reply && (!current || current === before || reply.version > current.version);
    // Well past its wait, the tablet was asleep, and the reply may have lain here all that time.
    const took = ports.clock.now() - sentAt;
    store.setState({
      ...noteContact(reply, took > held + SECOND ? took : took - held),
      snapshot: isNews ? reply : current,
      unreachableSince: null,
    });
    if (isNews) await records.snapshot.write(reply);
    if (unreachableSince !== null) onReconnect();
    return answer;
  }

  return {
    call,
    sync,
    markUnreachable(since: number) {
      const { unreachableSince, lastSyncAt } = store.getState();
      if (closed || unreachableSince !== null) return;
      store.setState({
        unreachableSince: hasAnswered ? since : Math.min(since, lastSyncAt ?? since),
      });
    },
    close() {
      closed = true;
    },
  };
}

export type ServerLink = ReturnType<typeof openServerLink>;
