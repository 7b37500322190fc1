import type { OrganisationSettings, SettingsChange } from '@doorplate/core';
import { isSameWorkingTime } from '@doorplate/core/usage';
import type { Context } from '../context';
import { invalidField } from '../lib/errors';
import { hashPin } from '../lib/passwords';
import { importAllRooms } from './calendar/import';
import { loadOrganisation } from './organisations';
import { finishRebuild, orderRebuild } from './reports/rebuild';
import { changeAllRooms } from './room-transaction';

export async function updateSettings(
  context: Context,
  orgId: string,
  { kioskPin, ...change }: SettingsChange,
): Promise<OrganisationSettings> {
  const pin = kioskPin === undefined ? {} : { kioskPinHash: await hashPin(kioskPin) };
  const { before, after } = await changeAllRooms(context, orgId, async (trx) => {
    const { id, provider, ...before } = await loadOrganisation(trx, orgId);
    const after = { ...before, ...change, ...pin };
    if (after.workEnd <= after.workStart) {
      const field = change.workEnd === undefined ? 'workStart' : 'workEnd';
      throw invalidField(field, 'Working hours must end after they start');
    }
    await trx
      .updateTable('organisations')
      .set({ ...after, workDays: JSON.stringify(after.workDays) })
      .where('id', '=', orgId)
      .execute();
    if (!isSameWorkingTime(before, after)) await orderRebuild(trx, orgId);
    return { before, after };
  });
  context.background.start(() => finishRebuild(context, orgId));
  // All-day and floating events lie elsewhere in the new zone.
  if (after.timezone !== before.timezone)
    context.background.start(() => importAllRooms(context, orgId));
  return after;
}
