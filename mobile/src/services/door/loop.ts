import { SECOND } from '@doorplate/core';
import type { DoorPorts } from './ports';

const LONGEST_BACKOFF = 10 * SECOND;

/** The jitter keeps a building's tablets from all returning to a restarted server at once. */
export const backoff = (failures: number): number =>
  Math.min(LONGEST_BACKOFF, SECOND * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

export const UNTIL_WOKEN = Infinity;

export interface Loop {
  /** Aborts the step's signal and ends any pause, so that the next step starts at once. */
  wake(): void;
  stop(): void;
}

/** Repeats a step, which resolves to the pause before the next. A step that throws is retried. */
export function startLoop(
  { clock, report }: DoorPorts,
  step: (woken: AbortSignal) => Promise<number>,
): Loop {
  let turn = new AbortController();
  let stopped = false;

  const pause = (delay: number, woken: AbortSignal) =>
    new Promise<void>((resolve) => {
      const cancel = delay === UNTIL_WOKEN ? undefined : clock.after(delay, resolve);
      woken.addEventListener('abort', () => {
        cancel?.();
        resolve();
      });
    });

  async function run() {
    while (!stopped) {
      turn = new AbortController();
      const delay = await step(turn.signal).catch((error) => {
        report(error);
        return LONGEST_BACKOFF;
      });
      if (delay > 0 && !turn.signal.aborted) await pause(delay, turn.signal);
    }
  }
  void Promise.resolve().then(run);

  return {
    wake: () => turn.abort(),
    stop() {
      stopped = true;
      turn.abort();
    },
  };
}
