import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import type { Engine } from '../db/connection';
import { MIGRATIONS, ownTables } from '../db/migrate';
import type { Database, Tables } from '../db/tables';
import { StartError } from '../lib/errors';
import { keyFileIn, readKeyFile, Secrets } from '../lib/secrets';
import type { Settings } from '../lib/settings';
import { VERSION } from '../lib/version';
import { writeBackup, type RowBatch } from './backup-file';
import { withInstallation } from './installation';

type Rows = RowBatch['rows'];

// A restore inserts each batch with one statement.
const BATCH_SIZE = 200;

async function* fromSqlite(trx: Database, table: keyof Tables): AsyncGenerator<Rows> {
  const rows: Rows = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row as Rows[number]) === BATCH_SIZE) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

async function* fromPostgres(trx: Database, table: keyof Tables): AsyncGenerator<Rows> {
  await sql`declare backup cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Rows[number]>`fetch ${sql.lit(BATCH_SIZE)} from backup`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close backup`.execute(trx);
}

/** Every table as it stood at one moment. It holds up none of the server's writes. */
async function* everyRow(db: Database, engine: Engine): AsyncGenerator<RowBatch> {
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    const read = engine === 'sqlite' ? fromSqlite : fromPostgres;
    for (const table of await ownTables()) {
      for await (const rows of read(trx, table)) yield { table, rows };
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
    return writeBackup(file, head, everyRow(db, settings.database.engine));
  });
  console.log(
    settings.secretKey
      ? `Wrote ${file}. It does not hold SECRET_KEY, which a restore needs too, so keep that safe.`
      : `Wrote ${file}. It holds the secret key, so keep it private.`,
  );
}
