import { email as emailAddress } from '@doorplate/core';
import { randomBytes } from 'node:crypto';
import { StartError } from '../lib/errors';
import type { Settings } from '../lib/settings';
import { setPassword } from '../services/sign-ins';
import { withInstallation } from './installation';

/** It makes the password up, so that none is typed into a shell's history. */
export function resetPassword(settings: Settings, typedEmail: string): Promise<void> {
  return withInstallation(settings, async (db) => {
    const administrators = await db
      .selectFrom('accounts')
      .innerJoin('admin_users', 'admin_users.id', 'accounts.id')
      .select(['accounts.id', 'email'])
      .orderBy('email')
      .execute();
    const wanted = emailAddress.safeParse(typedEmail).data;
    const account = administrators.find(({ email }) => email === wanted);
    if (!account) {
      const known = administrators.map(({ email }) => email).join(', ') || 'none yet';
      throw new StartError(`No administrator has that e-mail address. There are: ${known}.`);
    }
    const password = randomBytes(10).toString('hex');
    await setPassword(db, account.id, password);
    console.log(`The new password for ${account.email} is ${password}`);
    console.log('Their sign-ins have ended. They can change the password in Settings.');
  });
}
