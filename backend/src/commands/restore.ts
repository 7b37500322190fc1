import { CHECK_IN_LEAD, SECOND } from '@doorplate/core';
import { CompiledQuery, sql } from 'kysely';
import { explainDatabaseFault, nameOf, openDatabase } from '../db/connection';
import { keepServersOut } from '../db/locks';
import { migrate, MIGRATIONS, ownTables } from '../db/migrate';
import type { Database } from '../db/tables';
import { StartError } from '../lib/errors';
import { logError, reasonOf } from '../lib/log';
import { draftKeyFile, readKeyFile, Secrets } from '../lib/secrets';
import type { Settings } from '../lib/settings';
import { needsSetup } from '../services/setup';
import { readBackupHead, readBackupRows, type BackupHead, type RowBatch } from './backup-file';

/** Kysely takes several times as long to build such a statement as the database takes to run it. */
function insertion(
  trx: Database,
  { table, columns, rows }: RowBatch,
  statements: Map<string, string>,
) {
  const shape = `${table} ${columns.join()} ${rows.length}`;
  const build = () => {
    const values = rows.map(() => sql`(${sql.join(columns.map(() => null))})`);
    const names = sql.join(columns.map((name) => sql.id(name)));
    return sql`insert into ${sql.id(table)} (${names}) values ${sql.join(values)}`.compile(trx).sql;
  };
  const statement = statements.get(shape) ?? build();
  statements.set(shape, statement);
  return CompiledQuery.raw(statement, rows.flat());
}

async function replaceRows(trx: Database, file: string): Promise<void> {
  const tables = await ownTables();
  for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
  const statements = new Map<string, string>();
  for await (const batch of readBackupRows(file)) {
    const isOurs = tables.some((name) => name === batch.table);
    if (!isOurs) throw new Error(`it has an unknown table, ${batch.table}`);
    await trx.executeQuery(insertion(trx, batch, statements));
  }
}

/** PostgreSQL's counters do not follow rows that come with their own numbers. */
async function moveCountersOn(trx: Database): Promise<void> {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where table_schema = current_schema() and column_default like 'nextval%'
      and table_name = any(${await ownTables()})`.execute(trx);
  for (const { table, column } of rows) {
    await sql`select setval(c, greatest(nextval(c), (select max(${sql.ref(column)}) from ${sql.table(table)})))
      from pg_get_serial_sequence(${table}, ${column}) as c`.execute(trx);
  }
}

async function highestVersion(trx: Database): Promise<number> {
  const rooms = trx.selectFrom('rooms').select((eb) => eb.fn.max('version').as('version'));
  return (await rooms.executeTakeFirst())?.version ?? 0;
}

/** A check-in made since the backup is not in it, so these get no full grace period to miss. */
async function spareMeetingsSince(trx: Database, takenAt: number, now: number): Promise<void> {
  await trx
    .updateTable('bookings')
    .set((eb) => ({ graceFrom: eb.ref('end'), checkInDeadline: eb.ref('end') }))
    .where('state', '=', 'scheduled')
    .where('checkInDeadline', 'is not', null)
    .where('end', '>', takenAt)
    .where('start', '<=', now + CHECK_IN_LEAD)
    .execute();
}

async function load(trx: Database, { database }: Settings, file: string, head: BackupHead) {
  const now = Date.now();
  const versionBefore = await highestVersion(trx);
  await replaceRows(trx, file);
  await spareMeetingsSince(trx, head.takenAt, now);
  // Tablets may hold versions that a lost database gave out. No room changes once a second.
  const version = 1 + Math.max(versionBefore, await highestVersion(trx), Math.floor(now / SECOND));
  await trx.updateTable('rooms').set({ version }).execute();
  if (database.engine === 'postgres') await moveCountersOn(trx);
}

async function restoreInto(db: Database, settings: Settings, file: string, head: BackupHead) {
  const { secretKey, dataDir } = settings;
  // Written first and moved into place last, so that a failure changes neither key nor data.
  const key = !secretKey && head.secretKey ? draftKeyFile(dataDir, head.secretKey) : null;
  try {
    await db.transaction().execute((trx) => load(trx, settings, file, head));
  } catch (error) {
    key?.discard();
    if (error instanceof StartError) throw error;
    throw new StartError(`Could not restore ${file}: ${reasonOf(error)}. Nothing was changed.`);
  }
  key?.replaceKeyFile();
}

export async function restore(settings: Settings, file: string, { replace = false }) {
  const { database } = settings;
  const head = await readBackupHead(file);
  if (head.migrations.join() !== MIGRATIONS.join()) {
    throw new StartError(
      `${file} is from another release. Restore it with Doorplate ${head.version}. Nothing was changed.`,
    );
  }

  const explain = explainDatabaseFault(database);
  const letServersIn = await keepServersOut(database).catch(explain);
  let db: Database | undefined;
  try {
    db = await openDatabase(database, logError).catch(explain);
    await migrate(db, database.engine).catch(explain);
    if (!replace && !(await needsSetup(db))) {
      throw new StartError(
        `${nameOf(database)} already has data. Back it up, then add --replace to overwrite it.`,
      );
    }
    await restoreInto(db, settings, file, head);
  } finally {
    await db?.destroy();
    await letServersIn();
  }

  console.log(`Restored the backup of ${new Date(head.takenAt).toISOString()}.`);
  const key = settings.secretKey ?? readKeyFile(settings.dataDir);
  if (!key || new Secrets(key).keyId !== head.keyId) {
    const advice = head.secretKey
      ? 'Restore it with SECRET_KEY unset'
      : 'Set SECRET_KEY to that key';
    console.log(
      `It was made under another secret key. ${advice}, or enter the calendar sign-ins again.`,
    );
  }
}
