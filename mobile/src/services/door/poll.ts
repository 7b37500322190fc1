import { LONGEST_WAIT_SECONDS, pollReply, SECOND } from '@doorplate/core';
import type { DoorContext } from './context';
import { backoff, startLoop, UNTIL_WOKEN } from './loop';
import type { ServerLink } from './server-link';

/** Keeps a server that answers every poll at once from being asked in a tight loop. */
const SHORTEST_ROUND = 200;

interface PollFacts {
  /** Runs before each poll. */
  prepare(): Promise<void>;
  isWanted(): boolean;
  /** Whether this door can vouch that nobody has checked in. Only then may a no-show be released. */
  canVouch(): boolean;
  awakeSince(): number;
  isClockChecked(): boolean;
  canSound(): boolean;
  /** A poll that began after the last probe has been answered, or a poll has failed. */
  onOutcome(): void;
}

export function startPolling(
  { ports, store, clock }: DoorContext,
  link: ServerLink,
  facts: PollFacts,
) {
  let failures = 0;
  let mayWait = false;
  let probes = 0;
  let told: string | undefined;
  let vouched = false;
  let knownAwakeSince: number | undefined;
  const standing = () => [facts.isWanted(), facts.isClockChecked(), facts.canSound()].join();

  const loop = startLoop(ports, async (woken) => {
    await facts.prepare();
    told = standing();
    vouched = facts.canVouch();
    if (!facts.isWanted()) {
      mayWait = false;
      return UNTIL_WOKEN;
    }

    const { snapshot } = store.getState();
    const wait = snapshot && mayWait && facts.isClockChecked() ? LONGEST_WAIT_SECONDS : 0;
    const held = wait * SECOND;
    const sentAt = clock.now();
    const probesBefore = probes;
    const awakeSince = facts.awakeSince();
    const query = {
      ...(snapshot && { since: snapshot.version, wait }),
      ...(!vouched && { pending: 1 }),
      awakeSince: new Date(awakeSince).toISOString(),
      appVersion: ports.appVersion,
      canSound: facts.canSound() ? 1 : 0,
    };
    const answer = await link.sync(
      { path: '/kiosk/bookings', query, reply: pollReply, patience: held, signal: woken },
      held,
    );

    if (answer.kind === 'ok') {
      failures = 0;
      knownAwakeSince = awakeSince;
      // A reply to an earlier question does not answer a probe.
      mayWait = probes === probesBefore;
      if (mayWait) facts.onOutcome();
      const tookNoTime = held > 0 && Math.abs(clock.now() - sentAt) < SHORTEST_ROUND;
      return tookNoTime ? SHORTEST_ROUND : 0;
    }
    if (woken.aborted) return 0;
    mayWait = false;
    link.markUnreachable(Math.min(clock.now(), sentAt + held));
    facts.onOutcome();
    return backoff(++failures);
  });

  return {
    /** Asks at once, without waiting for a change, to learn whether the server is there. */
    probe() {
      probes++;
      mayWait = false;
      loop.wake();
    },
    /** Starts a new poll if there is more to tell than the waiting one told. */
    update() {
      if (told === undefined || (told === standing() && (vouched || !facts.canVouch()))) return;
      told = undefined;
      loop.wake();
    },
    /** Whether the server's deadlines already allow for when this door woke. */
    hasToldOfWaking: () => knownAwakeSince === facts.awakeSince(),
    stop: loop.stop,
  };
}
