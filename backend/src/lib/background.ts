import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

// A turn of the event loop that is this short has served no request.
const IDLE_TURN_MS = 0.1;
const LONGEST_WAIT_FOR_LULL_MS = 50;

async function lull(): Promise<void> {
  const giveUpAt = performance.now() + LONGEST_WAIT_FOR_LULL_MS;
  // The rest of the present turn may not have looked for requests.
  await setImmediate();
  for (let turnBegan = -Infinity; performance.now() - turnBegan > IDLE_TURN_MS;) {
    turnBegan = performance.now();
    if (turnBegan > giveUpAt) return;
    await setImmediate();
  }
}

/** Work that outlives the request which began it. Failures are logged, and stopping waits for it. */
export class Background {
  readonly #running = new Set<Promise<unknown>>();
  readonly #stop = new AbortController();
  readonly #turns = pLimit(1);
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

  /** Await it before each step of a long job. Requests go first, but cannot stop the job. */
  nextTurn(): Promise<void> {
    return this.#turns(lull);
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
