import { Kysely, PostgresDialect } from 'kysely';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ClientBase } from 'pg';
import { StartError } from '../lib/errors';
import { codeOf, reasonOf } from '../lib/log';
import { fingerprint } from '../lib/secrets';
import { KEEP_PREPARED } from './prepared';
import { sqliteDialect } from './sqlite-dialect';
import type { Database } from './tables';

export type DatabaseLocation =
  { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };
export type Engine = DatabaseLocation['engine'];

const POSTGRES_TIMEOUT_MS = 7000;

/** A new file is private to its owner, and SQLite gives its journals the same rights. */
export async function openSqliteFile(file: string, lockWaitMs = 5000) {
  const { default: Sqlite } = await import('better-sqlite3');
  if (file !== ':memory:' && !existsSync(file)) {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  }
  return new Sqlite(file, { timeout: lockWaitMs });
}

async function openSqlite(file: string): Promise<Database> {
  const sqlite = await openSqliteFile(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('foreign_keys = ON');
  return new Kysely({ dialect: sqliteDialect(sqlite) });
}

const postgresOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

// So that PostgreSQL frees the locks of a machine that has lost power in half a minute, not hours.
const NOTICE_DEAD_PEERS =
  'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';

// Unheard, a connection that PostgreSQL drops would end the process. Its query fails by itself.
const ignore = () => {};

/** A connection outside the pool, for locks and notifications. */
export async function connectToPostgres(url: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client({ ...postgresOptions(url), query_timeout: POSTGRES_TIMEOUT_MS });
  client.on('error', ignore);
  try {
    await client.connect();
    await client.query(NOTICE_DEAD_PEERS);
    return client;
  } catch (error) {
    void client.end();
    throw error;
  }
}

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!text.endsWith(KEEP_PREPARED)) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, fingerprint(text));
  return statementNames.get(text);
}

function prepareMarkedQueries(client: ClientBase): ClientBase {
  const send = client.query.bind(client);
  const query = (text: string, values?: unknown[]) =>
    send({ text, values, name: statementName(text) });
  return Object.assign(client, { query });
}

async function openPostgres(url: string, onError: (error: unknown) => void): Promise<Database> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    ...postgresOptions(url),
    onConnect: (client) =>
      prepareMarkedQueries(client).on('error', ignore).query(NOTICE_DEAD_PEERS),
  });
  pool.on('error', onError);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const openDatabase = (location: DatabaseLocation, onError: (error: unknown) => void) =>
  location.engine === 'sqlite' ? openSqlite(location.file) : openPostgres(location.url, onError);

/** It never quotes the URL, which can hold a password. */
export const nameOf = (location: DatabaseLocation): string =>
  location.engine === 'sqlite' ? location.file : 'The PostgreSQL database in DATABASE_URL';

function adviceFor({ engine }: DatabaseLocation, code: string): string {
  if (code === 'ERR_INVALID_URL') return 'Percent-encode any # / ? or @ in its password';
  if (engine === 'postgres') return 'Check the setting, and that PostgreSQL is running';
  return /^SQLITE_(CORRUPT|NOTADB)/.test(code)
    ? 'It is damaged: move it away, then restore a backup'
    : 'DATA_DIR must be a folder that this user can write to, with free space';
}

/** For a `catch`, when a command first uses its database. */
export const explainDatabaseFault =
  (location: DatabaseLocation) =>
  (error: unknown): never => {
    if (error instanceof StartError) throw error;
    const advice = adviceFor(location, codeOf(error));
    throw new StartError(`${nameOf(location)} cannot be used (${reasonOf(error)}). ${advice}.`);
  };
