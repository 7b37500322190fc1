import type { Organisation, ProviderName } from '@doorplate/core';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';
import { notFound } from '../lib/errors';

export interface LinkedOrganisation extends Organisation {
  /** Null until an administrator links the groupware. */
  provider: ProviderName | null;
}

const readOrganisation = prepared((db, { orgId }: { orgId: string }) =>
  db
    .selectFrom('organisations')
    .leftJoin('calendar_links', 'calendar_links.orgId', 'organisations.id')
    .selectAll('organisations')
    .select('provider')
    .where('id', '=', orgId),
);

export async function loadOrganisation(db: Database, orgId: string): Promise<LinkedOrganisation> {
  const [row] = await readOrganisation(db, { orgId });
  if (!row) throw notFound('organisation');
  return { ...row, workDays: JSON.parse(row.workDays) as number[] };
}

export async function organisationIds(db: Database): Promise<string[]> {
  return (await db.selectFrom('organisations').select('id').execute()).map(({ id }) => id);
}
