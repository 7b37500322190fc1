import { pairStartReply, pairStatusReply, SECOND, type PairStartReply } from '@doorplate/core';
import type { DoorContext } from './context';
import { startLoop, UNTIL_WOKEN, type Loop } from './loop';
import { callServer } from './server-calls';

const POLL_EVERY = 3 * SECOND;

/** Shows a code, and renews it, until an administrator has given it a room. */
export function startPairing({ ports, store, clock }: DoorContext, onPaired: () => void): Loop {
  let offer: PairStartReply | null = null;

  function paused() {
    store.setState(({ unreachableSince }) => ({
      unreachableSince: unreachableSince ?? clock.now(),
    }));
    return POLL_EVERY;
  }

  async function askForCode(signal: AbortSignal) {
    const answer = await callServer(ports, {
      method: 'POST',
      path: '/devices/pair-start',
      body: { appVersion: ports.appVersion },
      reply: pairStartReply,
      signal,
    });
    if (signal.aborted) return 0;
    if (answer.kind !== 'ok') return paused();
    offer = answer.value;
    clock.observe(offer.serverTime, 0);
    const pairing = { code: offer.code, expiresAt: offer.expiresAt };
    store.setState({ pairing, now: clock.now(), unreachableSince: null });
    return POLL_EVERY;
  }

  // Only the server says that a code has expired, for it may have been used in its last second.
  async function askForStatus({ code, pollToken, expiresAt }: PairStartReply, signal: AbortSignal) {
    const answer = await callServer(ports, {
      path: '/devices/pair-status',
      query: { code },
      token: pollToken,
      reply: pairStatusReply,
      signal,
    });
    if (signal.aborted) return 0;
    if (answer.kind === 'unreachable') return paused();
    const reply = answer.kind === 'ok' ? answer.value : { status: 'expired' as const };
    if (reply.status === 'paired') {
      await ports.secret.write(reply.deviceSecret);
      return 0;
    }
    if (reply.status === 'expired') {
      offer = null;
      store.setState({ pairing: null });
      return 0;
    }
    store.setState({ unreachableSince: null });
    const left = expiresAt - clock.now();
    return left > 0 ? Math.min(POLL_EVERY, left) : POLL_EVERY;
  }

  return startLoop(ports, async (woken) => {
    // Another tab of this browser may have been paired meanwhile.
    if (await ports.secret.read()) {
      onPaired();
      return UNTIL_WOKEN;
    }
    return offer ? askForStatus(offer, woken) : askForCode(woken);
  });
}
