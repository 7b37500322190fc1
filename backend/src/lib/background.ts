import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const LONGEST_WAIT_FOR_LULL_MS = 250;
const QUIET_AFTER_TAP_MS = 20;

/** Work that outlives the request which began it. Failures are logged, and stopping waits for it. */
export class Background {
  readonly #running = new Set<Promise<unknown>>();
  readonly #stop = new AbortController();
  readonly #turns = pLimit(1);
  #quietFrom = 0;
  readonly signal = this.#stop.signal;

  constructor(private readonly onError: (error: unknown) => void) {}

  /** The returned promise never rejects. */
  run(work: () => Promise<unknown>): Promise<unknown> {
    if (this.signal.aborted) return Promise.resolve();
    const task = work()
      .catch((error: unknown) => this.signal.aborted || this.onError(error))
      .finally(() => this.#running.delete(task));
    this.#running.add(task);
    return task;
  }

  start(work: () => Promise<unknown>): void {
    void this.run(work);
  }

  /** Somebody is waiting at a door. In a rush of such calls, long jobs all but stop. */
  giveWay(): void {
    this.#quietFrom = performance.now() + QUIET_AFTER_TAP_MS;
  }

  /** Ends after a millisecond in which the process was mostly idle. */
  async #lull(): Promise<void> {
    const giveUpAt = performance.now() + LONGEST_WAIT_FOR_LULL_MS;
    while (performance.now() < giveUpAt && !this.signal.aborted) {
      const before = performance.eventLoopUtilization();
      await sleep(1);
      const wasIdle = performance.eventLoopUtilization(before).utilization < 0.5;
      if (wasIdle && performance.now() >= this.#quietFrom) return;
    }
  }

  /** Await it before each step of a long job. Requests go first, but cannot stop the job. */
  nextTurn(): Promise<void> {
    return this.#turns(() => this.#lull());
  }

  async settle(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running);
  }

  async stop(): Promise<void> {
    this.#stop.abort();
    await this.settle();
  }
}

/** Waits for the work, but no longer than `ms`. The work goes on. */
export async function waitAtMost(ms: number, work: Promise<unknown>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
