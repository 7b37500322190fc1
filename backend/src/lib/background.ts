/** Work that outlives the request which began it. Failures are logged, and stopping waits for it. */
export class Background {
  readonly #running = new Set<Promise<unknown>>();
  readonly #stop = new AbortController();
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
