import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { EVERY_ROOM } from '../../db/cluster';

/** The long polls that wait in this process, by room. */
export class RoomWatchers {
  readonly #waiting = new Map<string, Set<() => void>>();
  readonly #lastChange = new Map<string, number>();
  readonly #turns = pLimit(1);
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
    void this.#wakeInTurn(roomId === EVERY_ROOM ? [...this.#waiting.keys()] : [roomId]);
  }

  /** One room for each turn of the loop, so that in a rush the taps themselves are answered first. */
  async #wakeInTurn(roomIds: string[]): Promise<void> {
    for (const roomId of roomIds) {
      const waiting = [...(this.#waiting.get(roomId) ?? [])];
      if (waiting.length === 0) continue;
      await this.#turns(async () => {
        for (const finish of waiting) finish();
        if (!this.#closed) await setImmediate();
      });
    }
  }

  close(): void {
    this.#closed = true;
    this.wake(EVERY_ROOM);
  }
}
