import { CHECK_IN_LEAD, SECOND } from '@doorplate/core';
import { explainDatabaseFault, nameOf, openDatabase } from '../db/connection';
import { keepServersOut } from '../db/locks';
import { migrate, MIGRATIONS } from '../db/migrate';
import type { Database } from '../db/tables';
import { StartError } from '../lib/errors';
import { logError, reasonOf } from '../lib/log';
import { draftKeyFile, readKeyFile, Secrets } from '../lib/secrets';
import type { Settings } from '../lib/settings';
import { needsSetup } from '../services/setup';
import { readBackupHead, readBackupRows, type BackupHead } from './backup-file';
import { replaceRows, tuneForLoading } from './replace-rows';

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
  await replaceRows(trx, database.engine, readBackupRows(file));
  await spareMeetingsSince(trx, head.takenAt, now);
  // Tablets may hold versions that a lost database gave out. No room changes once a second.
  const version = 1 + Math.max(versionBefore, await highestVersion(trx), Math.floor(now / SECOND));
  await trx.updateTable('rooms').set({ version }).execute();
}

async function restoreInto(db: Database, settings: Settings, file: string, head: BackupHead) {
  const { secretKey, dataDir } = settings;
  // Written first and moved into place last, so that a failure changes neither key nor data.
  const key = !secretKey && head.secretKey ? draftKeyFile(dataDir, head.secretKey) : null;
  try {
    await tuneForLoading(db, settings.database.engine);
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
