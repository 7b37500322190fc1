import type { Client } from 'pg';
import { StartError } from '../lib/errors';
import { codeOf } from '../lib/log';
import { connectToPostgres, openSqliteFile, type DatabaseLocation } from './connection';

// Who is using a database. Each of these locks ends with its process, however that dies.

type Unlock = () => Promise<void>;

// Advisory lock classes, which spell "door" and "keys".
const SERVING = 0x646f6f72;
const KEYS = 0x6b657973;
// Long enough for a server that is being restarted to finish stopping.
const FILE_LOCK_WAIT_MS = 2000;

/** Node has no file locks, so this holds SQLite's, on an empty file beside the database. */
export async function lockSqlite(file: string, refusal: string): Promise<Unlock> {
  const lock = await openSqliteFile(`${file}.lock`, FILE_LOCK_WAIT_MS);
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    throw codeOf(error) === 'SQLITE_BUSY' ? new StartError(refusal) : error;
  }
  return async () => void lock.close();
}

const isTrue = async (client: Client, condition: string, values: number[]) =>
  (await client.query<{ yes: boolean }>(`select ${condition} as yes`, values)).rows[0]?.yes;

/** Marks a server as present on PostgreSQL, with the secret key that it has. */
export async function markServing(client: Client, keyId: number): Promise<void> {
  if (!(await isTrue(client, 'pg_try_advisory_lock_shared($1, 0)', [SERVING]))) {
    throw new StartError('A backup is being restored into this database. Start again after it.');
  }
  await client.query('select pg_advisory_lock_shared($1, $2)', [KEYS, keyId]);
}

export async function refuseOtherKeys(client: Client, keyId: number): Promise<void> {
  const anotherKeyIsInUse = `exists (
    select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and locktype = 'advisory' and objsubid = 2
      and classid = $1 and objid <> $2)`;
  if (await isTrue(client, anotherKeyIsInUse, [KEYS, keyId])) {
    throw new StartError(
      'Another Doorplate serves this database with a different secret key. Give both the same SECRET_KEY.',
    );
  }
}

export async function keepServersOut(location: DatabaseLocation): Promise<Unlock> {
  const refusal = 'Doorplate is running on this database. Stop it first. Nothing was changed.';
  if (location.engine === 'sqlite') return lockSqlite(location.file, refusal);
  const client = await connectToPostgres(location.url);
  if (await isTrue(client, 'pg_try_advisory_lock($1, 0)', [SERVING])) return () => client.end();
  await client.end();
  throw new StartError(refusal);
}
