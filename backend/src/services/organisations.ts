import type { Organisation, ProviderName } from '@doorplate/core';
import { organisationFromRow } from '../db/rows';
import type { Database } from '../db/tables';

export interface LinkedOrganisation extends Organisation {
  /** Null until an administrator links the groupware. */
  provider: ProviderName | null;
}

export async function loadOrganisation(db: Database, orgId: string): Promise<LinkedOrganisation> {
  const row = await db
    .selectFrom('organisations')
    .leftJoin('calendar_links', 'calendar_links.orgId', 'organisations.id')
    .selectAll('organisations')
    .select('provider')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { ...organisationFromRow(row), provider: row.provider };
}

export async function organisationIds(db: Database): Promise<string[]> {
  return (await db.selectFrom('organisations').select('id').execute()).map(({ id }) => id);
}
