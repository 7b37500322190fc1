import type { Database as Sqlite, Statement } from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { open, realpath, type FileHandle } from 'node:fs/promises';
import pLimit from 'p-limit';
import { Lanes } from '../lib/lanes';

const PREPARED_STATEMENTS_LIMIT = 500;

/** Building rows here takes half the time that better-sqlite3 takes to build them. */
function rowReader(statement: Statement<unknown[]>) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  statement.raw();
  return (parameters: readonly unknown[]) =>
    (statement.all(parameters) as unknown[][]).map((values) => {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
}

class Connection implements DatabaseConnection {
  /** Whether its present user has written anything. */
  hasWritten = false;
  // Preparing takes longer than running most of our queries.
  readonly #prepared = new Map<string, ReturnType<Connection['prepare']>>();

  constructor(private readonly sqlite: Sqlite) {}

  private prepare(sql: string) {
    const statement = this.sqlite.prepare(sql);
    return { statement, readRows: statement.reader ? rowReader(statement) : null };
  }

  async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    if (this.#prepared.size >= PREPARED_STATEMENTS_LIMIT) this.#prepared.clear();
    const prepared = this.#prepared.get(sql) ?? this.prepare(sql);
    this.#prepared.set(sql, prepared);
    const { statement, readRows } = prepared;
    this.hasWritten ||= !statement.readonly;
    if (readRows) return { rows: readRows(parameters) as R[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  streamQuery(): never {
    throw new Error('A stream would hold the one connection. Read in slices instead.');
  }
}

/**
 * A write is acknowledged only once the log is synced, as with `synchronous = FULL`. But SQLite
 * would sync on the event loop, once for every commit. Here the thread pool does it, and commits
 * that arrive together share one sync.
 */
class GroupSyncDriver implements Driver {
  readonly #connection: Connection;
  readonly #turns = pLimit(1);
  readonly #syncs = new Lanes();
  #endTurn = () => {};
  #log?: FileHandle;

  constructor(private readonly sqlite: Sqlite) {
    this.#connection = new Connection(sqlite);
  }

  async init(): Promise<void> {
    this.sqlite.pragma('synchronous = NORMAL');
  }

  acquireConnection(): Promise<DatabaseConnection> {
    return new Promise((grant) => {
      void this.#turns(
        () =>
          new Promise<void>((endTurn) => {
            this.#endTurn = endTurn;
            grant(this.#connection);
          }),
      );
    });
  }

  async releaseConnection(): Promise<void> {
    const needsSync = this.#connection.hasWritten && !this.sqlite.memory;
    this.#connection.hasWritten = false;
    this.#endTurn();
    if (needsSync) await this.#syncs.run('log', () => this.#syncLog());
  }

  async #syncLog(): Promise<void> {
    this.#log ??= await open(`${await realpath(this.sqlite.name)}-wal`, 'r+');
    await this.#log.datasync();
  }

  async beginTransaction(): Promise<void> {
    await this.#connection.executeQuery(CompiledQuery.raw('begin'));
  }

  async commitTransaction(): Promise<void> {
    await this.#connection.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    // On a full disk SQLite rolls back by itself, and a second rollback's error would hide why.
    if (this.sqlite.inTransaction)
      await this.#connection.executeQuery(CompiledQuery.raw('rollback'));
  }

  async destroy(): Promise<void> {
    await this.#log?.close();
    this.sqlite.close();
  }
}

/** For a database in WAL mode. */
export function sqliteDialect(sqlite: Sqlite): Dialect {
  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new GroupSyncDriver(sqlite);
  return dialect;
}
