import { Migrator, sql, type Kysely } from 'kysely';
import { StartError } from '../lib/errors';
import { openDatabase, type Engine } from './connection';
import { createFirstTables } from './migrations/0001-first-tables';
import type { Database, Tables } from './tables';

const migrationsFor = (engine: Engine) => ({
  '0001-first-tables': { up: (db: Kysely<unknown>) => createFirstTables(db, engine) },
});

export const MIGRATIONS = Object.keys(migrationsFor('sqlite'));
const LEDGER = 'kysely_migration';

export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === LEDGER)) return [];
  const ledger = sql<{ name: string }>`select name from ${sql.table(LEDGER)} order by name`;
  return (await ledger.execute(db)).rows.map(({ name }) => name);
}

async function runMigrations(db: Database, engine: Engine): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if ((await appliedMigrations(db)).every((name) => MIGRATIONS.includes(name))) throw error;
  throw new StartError(
    'The database was written by a newer Doorplate. Upgrade this one to open it.',
  );
}

/** All or nothing, and once only, also when two processes start together. */
export async function migrate(db: Database, engine: Engine): Promise<void> {
  if (engine === 'postgres') return runMigrations(db, engine);
  // Kysely gives migrations a lock and a transaction only on PostgreSQL.
  await sql`begin immediate`.execute(db);
  try {
    await runMigrations(db, engine);
    await sql`commit`.execute(db);
  } catch (error) {
    await sql`rollback`.execute(db);
    throw error;
  }
}

/** What the migrations make, each table after those it refers to. A real database may hold others. */
export async function ownTables(): Promise<(keyof Tables)[]> {
  const db = await openDatabase({ engine: 'sqlite', file: ':memory:' }, () => {});
  await migrate(db, 'sqlite');
  const { rows } = await sql<{ name: keyof Tables }>`
    select name from sqlite_schema
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
    order by rowid`.execute(db);
  await db.destroy();
  return rows.map(({ name }) => name);
}
