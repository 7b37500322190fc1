import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { openSqliteFile } from '../db/connection';
import { MIGRATIONS, ownTables } from '../db/migrate';
import type { Database } from '../db/tables';
import { StartError } from '../lib/errors';
import { keyFileIn, readKeyFile, Secrets } from '../lib/secrets';
import type { Settings } from '../lib/settings';
import { VERSION } from '../lib/version';
import { writeBackup, type RowBatch } from './backup-file';
import { withInstallation } from './installation';

// A restore inserts each batch with one statement.
const BATCH_SIZE = 200;

// Both read every table as it stood at one moment, and hold up none of the server's writes.

async function* fromSqlite(file: string): AsyncGenerator<RowBatch> {
  const sqlite = await openSqliteFile(file);
  try {
    sqlite.exec('begin');
    for (const table of await ownTables()) {
      const select = sqlite.prepare<[], unknown[]>(`select * from "${table}"`).raw();
      const columns = select.columns().map(({ name }) => name);
      const rows: unknown[][] = [];
      for (const row of select.iterate()) {
        if (rows.push(row) === BATCH_SIZE) yield { table, columns, rows: rows.splice(0) };
      }
      if (rows.length > 0) yield { table, columns, rows };
    }
  } finally {
    sqlite.close();
  }
}

async function* fromPostgres(db: Database): AsyncGenerator<RowBatch> {
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    for (const table of await ownTables()) {
      await sql`declare backup cursor for select * from ${sql.table(table)}`.execute(trx);
      for (;;) {
        const { rows } = await sql<object>`fetch ${sql.lit(BATCH_SIZE)} from backup`.execute(trx);
        if (!rows[0]) break;
        yield { table, columns: Object.keys(rows[0]), rows: rows.map(Object.values) };
      }
      await sql`close backup`.execute(trx);
    }
  } finally {
    await trx.commit().execute();
  }
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new StartError(`${file} already exists. Give a new file's name.`);
  await withInstallation(settings, (db) => {
    const key = settings.secretKey ?? readKeyFile(settings.dataDir);
    if (!key) {
      throw new StartError(
        `${keyFileIn(settings.dataDir)} is missing. Use the server's own DATA_DIR or SECRET_KEY.`,
      );
    }
    const head = {
      format: 'doorplate-backup' as const,
      version: VERSION,
      migrations: MIGRATIONS,
      takenAt: Date.now(),
      keyId: new Secrets(key).keyId,
      secretKey: settings.secretKey ? null : key,
    };
    const { database } = settings;
    const rows = database.engine === 'sqlite' ? fromSqlite(database.file) : fromPostgres(db);
    return writeBackup(file, head, rows);
  });
  console.log(
    settings.secretKey
      ? `Wrote ${file}. It does not hold SECRET_KEY, which a restore needs too, so keep that safe.`
      : `Wrote ${file}. It holds the secret key, so keep it private.`,
  );
}
