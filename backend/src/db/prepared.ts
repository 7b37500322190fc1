import { PostgresAdapter, sql, type Compilable, type CompiledQuery } from 'kysely';
import type { Database } from './tables';

/** Ends a query that PostgreSQL should plan once for each connection. */
export const KEEP_PREPARED = '/* keep prepared */';

const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * A query that is built once, since building one takes longer than running it. `build` gets
 * stand-ins for the values, which it may only hand to the query. Every call gives the same fields.
 */
export function prepared<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const byEngine = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Database, values: Values) {
    const standIns = Object.keys(values).map((name) => [name, Symbol(name)]);
    const query = build(db, Object.fromEntries(standIns) as Values).compile();
    return { ...query, sql: `${query.sql} ${KEEP_PREPARED}` };
  }

  return async (db, values) => {
    const takesLists = isPostgres(db);
    const compiled = byEngine.get(takesLists) ?? compile(db, values);
    byEngine.set(takesLists, compiled);
    const parameters = compiled.parameters.map((parameter) => {
      if (typeof parameter !== 'symbol') return parameter;
      const value = values[parameter.description as keyof Values];
      return Array.isArray(value) && !takesLists ? JSON.stringify(value) : value;
    });
    const { sql, query, queryId } = compiled;
    const bound: CompiledQuery<Row> = { sql, query, queryId, parameters };
    return (await db.executeQuery(bound)).rows;
  };
}

/** For a prepared query: `in`, with the same SQL for a list of any length. */
export const isAmong = (db: Database, column: string, list: readonly string[]) =>
  isPostgres(db)
    ? sql<boolean>`${sql.ref(column)} = any(${list})`
    : sql<boolean>`${sql.ref(column)} in (select value from json_each(${list}))`;
