interface Lane<T> {
  running: Promise<T>;
  next?: Promise<T>;
}

/**
 * Runs one task at a time for each key. Callers who arrive during a run share the next one, so each
 * gets a run that began after it asked, and a crowd causes two runs at most.
 */
export class Lanes<T = void> {
  readonly #lanes = new Map<string, Lane<T>>();

  run(key: string, task: () => Promise<T>): Promise<T> {
    const lane = this.#lanes.get(key);
    if (!lane) return this.#start(key, task);
    const startNext = () => this.#start(key, task);
    return (lane.next ??= lane.running.then(startNext, startNext));
  }

  isBusy(key: string): boolean {
    return this.#lanes.has(key);
  }

  #start(key: string, task: () => Promise<T>): Promise<T> {
    const lane: Lane<T> = {
      running: task().finally(() => {
        if (!lane.next) this.#lanes.delete(key);
      }),
    };
    this.#lanes.set(key, lane);
    return lane.running;
  }
}
