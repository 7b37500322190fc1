import { existsSync } from 'node:fs';
import { explainDatabaseFault, nameOf, openDatabase } from '../db/connection';
import { appliedMigrations, MIGRATIONS } from '../db/migrate';
import type { Database } from '../db/tables';
import { StartError } from '../lib/errors';
import { logError } from '../lib/log';
import type { Settings } from '../lib/settings';

/** Opens the database as it is. A server may be using it, so nothing is made or migrated. */
export async function withInstallation<T>(
  { database }: Settings,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const missing = new StartError(
    `${nameOf(database)} has no Doorplate data. Use the server's own DATA_DIR or DATABASE_URL.`,
  );
  if (database.engine === 'sqlite' && !existsSync(database.file)) throw missing;
  const explain = explainDatabaseFault(database);
  const db = await openDatabase(database, logError).catch(explain);
  try {
    const applied = await appliedMigrations(db).catch(explain);
    if (applied.length === 0) throw missing;
    if (applied.join() !== MIGRATIONS.join()) {
      throw new StartError(
        `${nameOf(database)} belongs to another release of Doorplate. Use that release's command.`,
      );
    }
    return await work(db);
  } finally {
    await db.destroy();
  }
}
