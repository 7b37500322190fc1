import { DAY, type PasswordChange, type SignInRequest } from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { invalidField, RequestError } from '../lib/errors';
import { hashPassword, isPassword } from '../lib/passwords';

const SIGN_IN_LIFETIME = 30 * DAY;

export interface SignedIn {
  signInId: string;
  accountId: string;
  orgId: string;
}

/** Returns the sign-in's id. It is a row, so that signing out really ends it. */
export async function openSignIn({ db, clock }: Context, accountId: string): Promise<string> {
  const id = randomUUID();
  const expiresAt = clock.now() + SIGN_IN_LIFETIME;
  await db.insertInto('sign_ins').values({ id, accountId, expiresAt }).execute();
  return id;
}

export async function signIn(
  context: Context,
  { email, password }: SignInRequest,
): Promise<string> {
  const account = await context.db
    .selectFrom('accounts')
    .leftJoin('admin_users', 'admin_users.id', 'accounts.id')
    .select(['accounts.id', 'passwordHash', 'role'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPassword(password, account?.passwordHash)) || !account) {
    throw new RequestError(401, 'wrong_credentials', 'Wrong e-mail or password');
  }
  if (account.role !== 'admin')
    throw new RequestError(403, 'not_administrator', 'Not an administrator');
  return openSignIn(context, account.id);
}

export function findSignIn(
  { db, clock }: Context,
  signInId: string,
): Promise<SignedIn | undefined> {
  return db
    .selectFrom('sign_ins')
    .innerJoin('admin_users', 'admin_users.id', 'sign_ins.accountId')
    .select(['sign_ins.id as signInId', 'accountId', 'orgId'])
    .where('sign_ins.id', '=', signInId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

export async function signOut({ db }: Context, { signInId }: SignedIn): Promise<void> {
  await db.deleteFrom('sign_ins').where('id', '=', signInId).execute();
}

/** Ends the account's sign-ins, but for the one named. */
export async function setPassword(
  db: Database,
  accountId: string,
  password: string,
  keptSignInId = '',
) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
    await trx
      .deleteFrom('sign_ins')
      .where('accountId', '=', accountId)
      .where('id', '!=', keptSignInId)
      .execute();
  });
}

export async function changePassword({ db }: Context, you: SignedIn, change: PasswordChange) {
  const { passwordHash } = await db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', you.accountId)
    .executeTakeFirstOrThrow();
  if (!(await isPassword(change.currentPassword, passwordHash))) {
    throw invalidField('currentPassword', 'That is not your current password');
  }
  await setPassword(db, you.accountId, change.newPassword, you.signInId);
}

export async function forgetExpiredSignIns({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sign_ins').where('expiresAt', '<=', clock.now()).execute();
}
