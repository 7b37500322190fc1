import { CompiledQuery, sql } from 'kysely';
import type { Engine } from '../db/connection';
import { ownTables } from '../db/migrate';
import type { Database } from '../db/tables';
import type { RowBatch } from './backup-file';

const SQLITE_CACHE_KB = 256 * 1024;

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

async function emptyAndFill(trx: Database, batches: AsyncIterable<RowBatch>): Promise<void> {
  const tables = await ownTables();
  for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
  const statements = new Map<string, string>();
  for await (const batch of batches) {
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

/** Call it before the transaction, inside which SQLite ignores it. `replaceRows` checks the keys. */
export async function tuneForLoading(db: Database, engine: Engine): Promise<void> {
  if (engine !== 'sqlite') return;
  await sql`pragma foreign_keys = off`.execute(db);
  await sql`pragma cache_size = ${sql.lit(-SQLITE_CACHE_KB)}`.execute(db);
}

/** Indexes built and keys checked once at the end cost far less than the same work for each row. */
async function inSqliteBulk(trx: Database, work: () => Promise<void>): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema
    where type = 'index' and sql is not null`.execute(trx);
  for (const { name } of indexes) await sql`drop index ${sql.id(name)}`.execute(trx);
  await work();
  for (const { definition } of indexes) await sql.raw(definition).execute(trx);
  const { rows } = await sql<{ table: string }>`
    select "table" from pragma_foreign_key_check limit 1`.execute(trx);
  if (rows[0]) throw new Error(`a row of ${rows[0].table} refers to one that is missing`);
}

/** Makes our tables hold these rows and no others. */
export async function replaceRows(trx: Database, engine: Engine, batches: AsyncIterable<RowBatch>) {
  if (engine === 'sqlite') return inSqliteBulk(trx, () => emptyAndFill(trx, batches));
  await emptyAndFill(trx, batches);
  await moveCountersOn(trx);
}
