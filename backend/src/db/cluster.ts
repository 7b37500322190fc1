import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Client } from 'pg';
import { Batcher } from '../lib/batcher';
import { connectToPostgres } from './connection';
import { markServing, refuseOtherKeys } from './locks';
import { batchesOf } from './rows';

export const EVERY_ROOM = '*';

/** What processes that share a database need from each other. */
export interface Cluster {
  readonly mayHaveOthers: boolean;
  /** Throws if this process must not serve beside the others. */
  join(): Promise<void>;
  /** Tells the others that a room, or `EVERY_ROOM`, has changed. */
  announce(roomId: string): Promise<void>;
  /** True if this process holds the lock. It keeps it until it unlocks or dies. */
  tryLock(name: string): Promise<boolean>;
  unlock(name: string): Promise<void>;
  close(): Promise<void>;
}

/** SQLite is served by one process. */
export const soleProcess: Cluster = {
  mayHaveOthers: false,
  join: async () => {},
  announce: async () => {},
  tryLock: async () => true,
  unlock: async () => {},
  close: async () => {},
};

const CHANNEL = 'doorplate_rooms';
// A notification holds 8,000 bytes.
const ROOMS_IN_A_NOTIFICATION = 200;

/** One connection of its own, which listens and holds advisory locks. The next call reopens it. */
export class PostgresCluster implements Cluster {
  readonly mayHaveOthers = true;
  readonly #self = randomUUID();
  readonly #inTurn = pLimit(1);
  readonly #announcements = new Batcher((roomIds: string[]) => this.#notify(roomIds));
  #session?: { client: Client; held: Set<string> };

  constructor(
    private readonly url: string,
    private readonly keyId: number,
    private readonly onChange: (roomId: string) => void,
  ) {}

  async #connect() {
    const client = await connectToPostgres(this.url);
    client.on('error', () => void this.#drop(client));
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...roomIds] = payload.split(' ');
      if (sender !== this.#self) for (const roomId of roomIds) this.onChange(roomId);
    });
    try {
      await markServing(client, this.keyId);
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    // Changes made while nobody listened were missed.
    this.onChange(EVERY_ROOM);
    return { client, held: new Set<string>() };
  }

  async #drop(client: Client): Promise<void> {
    if (this.#session?.client === client) this.#session = undefined;
    await client.end();
  }

  #use<T>(work: (client: Client, held: Set<string>) => Promise<T>): Promise<T> {
    return this.#inTurn(async () => {
      const { client, held } = (this.#session ??= await this.#connect());
      return work(client, held).catch((error: unknown) => {
        // After a time-out, nobody knows which locks the connection holds.
        void this.#drop(client);
        throw error;
      });
    });
  }

  join(): Promise<void> {
    return this.#use((client) => refuseOtherKeys(client, this.keyId));
  }

  async #notify(roomIds: string[]): Promise<void> {
    for (const batch of batchesOf(roomIds, ROOMS_IN_A_NOTIFICATION)) {
      const payload = [this.#self, ...batch].join(' ');
      await this.#use((client) => client.query('select pg_notify($1, $2)', [CHANNEL, payload]));
    }
  }

  announce(roomId: string): Promise<void> {
    return this.#announcements.add(roomId);
  }

  tryLock(name: string): Promise<boolean> {
    return this.#use(async (client, held) => {
      if (held.has(name)) return true;
      const { rows } = await client.query<{ locked: boolean }>(
        'select pg_try_advisory_lock(hashtextextended($1, 0)) as locked',
        [name],
      );
      if (rows[0]?.locked) held.add(name);
      return held.has(name);
    });
  }

  unlock(name: string): Promise<void> {
    return this.#use(async (client, held) => {
      if (!held.delete(name)) return;
      await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [name]);
    });
  }

  close(): Promise<void> {
    return this.#inTurn(() => this.#session && this.#drop(this.#session.client));
  }
}
