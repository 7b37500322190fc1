import type { Administrator, NewAdministrator } from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { notFound, RequestError } from '../lib/errors';
import { hashPassword } from '../lib/passwords';
import type { SignedIn } from './sign-ins';

/** Returns the account's id. One whose access was removed gets it back, with the new password. */
export async function grantAccess(
  trx: Database,
  orgId: string,
  {
    displayName,
    email,
    passwordHash,
  }: { displayName: string; email: string; passwordHash: string },
  createdAt: number,
): Promise<string> {
  const { id } = await trx
    .insertInto('accounts')
    .values({ id: randomUUID(), email, passwordHash, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const granted = await trx
    .insertInto('admin_users')
    .values({ id, orgId, displayName, role: 'admin', createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (granted) return id;
  throw new RequestError(
    409,
    'email_taken',
    'email: That person is already an administrator',
    'email',
  );
}

export async function listAdministrators(db: Database, you: SignedIn): Promise<Administrator[]> {
  const rows = await db
    .selectFrom('admin_users')
    .innerJoin('accounts', 'accounts.id', 'admin_users.id')
    .select(['accounts.id', 'displayName', 'email', 'admin_users.createdAt'])
    .where('orgId', '=', you.orgId)
    .orderBy('admin_users.createdAt')
    .execute();
  return rows.map((row) => ({ ...row, isYou: row.id === you.accountId }));
}

export async function addAdministrator(
  { db, clock }: Context,
  orgId: string,
  { password, ...person }: NewAdministrator,
): Promise<Administrator> {
  const account = { ...person, passwordHash: await hashPassword(password) };
  const createdAt = clock.now();
  const id = await db.transaction().execute((trx) => grantAccess(trx, orgId, account, createdAt));
  return { ...person, id, createdAt, isYou: false };
}

/** The account stays, so that its owner is told "Not an administrator". */
export function removeAdministrator({ db }: Context, orgId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Locks the organisation, so that two administrators cannot remove each other at once.
    await trx.updateTable('organisations').set({ id: orgId }).where('id', '=', orgId).execute();
    const all = await trx
      .selectFrom('admin_users')
      .select('id')
      .where('orgId', '=', orgId)
      .execute();
    if (!all.some((each) => each.id === id)) throw notFound('administrator');
    if (all.length === 1) {
      throw new RequestError(
        409,
        'last_administrator',
        'Add another administrator before removing the last',
      );
    }
    await trx.deleteFrom('admin_users').where('id', '=', id).execute();
    await trx.deleteFrom('sign_ins').where('accountId', '=', id).execute();
  });
}
