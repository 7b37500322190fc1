import { Migrator, sql, type Kysely } from 'kysely';
import { StartError } from '../lib/errors';
import type { DatabaseLocation } from './connection';
import { createFirstTables } from './migrations/0001-first-tables';
import type { Database } from './tables';

type Engine = DatabaseLocation['engine'];

const migrationsFor = (engine: Engine) => ({
  '0001-first-tables': { up: (db: Kysely<unknown>) => createFirstTables(db, engine) },
});

async function runMigrations(db: Database, engine: Engine): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartError(
      'The database was written by a newer Doorplate. Upgrade this one to open it.',
    );
  }
  if (error) throw error;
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
