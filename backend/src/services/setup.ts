import type { SetupRequest } from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { RequestError } from '../lib/errors';
import { hashPassword, hashPin } from '../lib/passwords';
import { fingerprint } from '../lib/secrets';
import { grantAccess } from './administrators';

const DEFAULT_SETTINGS = {
  workStart: '09:00',
  workEnd: '18:00',
  workDays: JSON.stringify([1, 2, 3, 4, 5]),
  clockHours: 24,
  defaultGraceMin: 10,
  defaultAlarmLeadMin: 5,
} as const;

export async function needsSetup(db: Database): Promise<boolean> {
  return (await db.selectFrom('installation').select('id').executeTakeFirst()) === undefined;
}

const alreadySetUp = () =>
  new RequestError(409, 'already_set_up', 'Doorplate is already set up. Sign in instead');

/** Creates the organisation and its first administrator, whose account id it returns. */
export async function setUp({ db, clock, setupToken }: Context, request: SetupRequest) {
  if (!(await needsSetup(db))) throw alreadySetUp();
  if (fingerprint(request.setupToken) !== fingerprint(setupToken)) {
    const message = 'setupToken: Use the set-up link that the server printed when it started';
    throw new RequestError(403, 'wrong_setup_token', message, 'setupToken');
  }
  const passwordHash = await hashPassword(request.password);
  const organisation = {
    ...DEFAULT_SETTINGS,
    id: randomUUID(),
    name: request.organisationName,
    timezone: request.timezone,
    kioskPinHash: await hashPin(request.kioskPin),
    createdAt: clock.now(),
  };

  return db.transaction().execute(async (trx) => {
    const first = await trx
      .insertInto('installation')
      .values({ id: 1, setUpAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!first) throw alreadySetUp();
    await trx.insertInto('organisations').values(organisation).execute();
    return grantAccess(trx, organisation.id, { ...request, passwordHash }, clock.now());
  });
}
