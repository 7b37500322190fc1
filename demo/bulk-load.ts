// Loads a million rows in seconds, which the product itself never has to.
import { CompiledQuery, PostgresAdapter, sql } from 'kysely';
import { batchesOf } from '../backend/src/db/rows';
import type { Database, Tables } from '../backend/src/db/tables';

const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

/** All rows must have the same fields. Kysely would take longer to build the query than it runs. */
export async function insertMany(db: Database, table: keyof Tables, rows: object[]) {
  if (rows.length === 0) return;
  const fields = Object.keys(rows[0]);
  const columns = fields.map((field) => `"${field}"`).join();
  const insert = (source: string, values: unknown[]) =>
    db.executeQuery(CompiledQuery.raw(`insert into ${table} (${columns}) ${source}`, values));
  if (isPostgres(db)) {
    const source = `select ${columns} from json_populate_recordset(null::${table}, $1)`;
    await insert(source, [JSON.stringify(rows)]);
    return;
  }
  const marks = `(${fields.map(() => '?').join()})`;
  for (const batch of batchesOf(rows, 50)) {
    const values = [];
    for (const row of batch) for (const field of fields) values.push(row[field]);
    await insert(`values ${batch.map(() => marks).join()}`, values);
  }
}

/** An index is built far faster in one go than row by row. Keys and constraints stay. */
export async function withoutIndexes(trx: Database, tables: string[], load: () => Promise<void>) {
  const catalogue = isPostgres(trx)
    ? sql`select indexname as name, indexdef as sql from pg_indexes
        where indexname not in (select conname from pg_constraint) and tablename`
    : sql`select name, sql from sqlite_schema where type = 'index' and sql not null and tbl_name`;
  const { rows: indexes } = await sql<{ name: string; sql: string }>`
    ${catalogue} in (${sql.join(tables)})`.execute(trx);
  for (const { name } of indexes) await trx.schema.dropIndex(name).execute();
  await load();
  for (const index of indexes) await sql.raw(index.sql).execute(trx);
}
