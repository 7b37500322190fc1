import { setImmediate } from 'node:timers/promises';
import { EVERY_ROOM } from '../../db/cluster';
import { batchesOf } from '../../db/rows';

const ROOMS_WOKEN_AT_ONCE = 10;

/** The long polls that wait in this process, by room. */
export class RoomWatchers {
  readonly #waiting = new Map<string, Set<() => void>>();
  readonly #lastChange = new Map<string, number>();
  #changeCount = 0;
  #closed = false;

  /** Take it before reading a room and pass it to `wait`, so that no change slips in between. */
  get mark(): number {
    return this.#changeCount;
  }

  wait(roomId: string, mark: number, ms: number): Promise<void> {
    const missed = [roomId, EVERY_ROOM].some((key) => (this.#lastChange.get(key) ?? 0) > mark);
    if (missed || this.#closed) return Promise.resolve();
    const waiting = this.#waiting.get(roomId) ?? new Set();
    this.#waiting.set(roomId, waiting);
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        waiting.delete(finish);
        resolve();
      };
      const timer = setTimeout(finish, ms);
      waiting.add(finish);
    });
  }

  wake(roomId: string): void {
    this.#lastChange.set(roomId, ++this.#changeCount);
    if (roomId === EVERY_ROOM) void this.#wakeInSlices();
    else this.#finish(roomId);
  }

  #finish(roomId: string): void {
    this.#waiting.get(roomId)?.forEach((finish) => finish());
  }

  /** Answering thousands at once would keep a check-in waiting for seconds. */
  async #wakeInSlices(): Promise<void> {
    for (const roomIds of batchesOf([...this.#waiting.keys()], ROOMS_WOKEN_AT_ONCE)) {
      for (const roomId of roomIds) this.#finish(roomId);
      if (!this.#closed) await setImmediate();
    }
  }

  close(): void {
    this.#closed = true;
    this.wake(EVERY_ROOM);
  }
}
