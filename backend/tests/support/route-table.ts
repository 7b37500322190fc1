import { randomUUID } from 'node:crypto';
import { openSignIn } from '../../src/services/sign-ins';
import { grantAccess } from '../../src/services/administrators';
import { hashPassword } from '../../src/lib/passwords';
import { ADMINISTRATOR } from './api-client';

/** Every method and address that the server answers, as `{ name, method, url, access, schema }`. */
export const routeTable = (server) =>
  server.routes.flatMap(({ method: methods, url, config, schema }) =>
    [methods].flat().map((method) => ({
      name: `${method} ${url}`,
      method,
      url,
      access: config?.access ?? 'administrator',
      schema: schema ?? {},
    })),
  );

/** A signed-in administrator of a second organisation, which no route can create. */
export async function outsider(server) {
  const { context, app } = server.internals();
  const { db } = context;
  const first = await db.selectFrom('organisations').selectAll().executeTakeFirst();
  const id = randomUUID();
  await db
    .insertInto('organisations')
    .values({ ...first, id, name: 'Other Ltd' })
    .execute();
  const passwordHash = await hashPassword(ADMINISTRATOR.password);
  const person = { displayName: 'Other', email: 'other@example.org', passwordHash };
  const signInId = await openSignIn(context, await grantAccess(db, id, person, 0));
  return server.client(app.jwt.sign({ signInId }));
}

/** Every row of every table, as text. */
export async function everythingStored(server) {
  const { db } = server.internals().context;
  const stored = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    stored[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return stored;
}
