import type { Statement } from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import type { Database } from './tables';

export type DatabaseLocation =
  { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

const PREPARED_STATEMENTS_LIMIT = 500;

async function openSqlite(file: string): Promise<Database> {
  const { default: Sqlite } = await import('better-sqlite3');
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A check-in that we have acknowledged must survive a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');

  // Kysely prepares every query anew, which takes longer than running most of ours.
  const prepared = new Map<string, Statement<unknown[]>>();
  const prepare = (sql: string) => {
    if (prepared.size >= PREPARED_STATEMENTS_LIMIT) prepared.clear();
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    prepared.set(sql, statement);
    return statement;
  };
  const database = { prepare, close: () => void sqlite.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

async function openPostgres(url: string, onError: (error: unknown) => void): Promise<Database> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 7000 });
  // Unheard, a connection that PostgreSQL drops would end the process. Its query fails by itself.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const openDatabase = (location: DatabaseLocation, onError: (error: unknown) => void) =>
  location.engine === 'sqlite' ? openSqlite(location.file) : openPostgres(location.url, onError);
