import { z } from 'zod';
import { id, instant, line, timeOfDay, timeZone, typedCode, wholeNumber } from './fields';

export const graceMinutes = wholeNumber(1, 60);
export const alarmLeadMinutes = wholeNumber(1, 30);

const pinError = 'Enter 6 to 32 digits';
export const kioskPin = typedCode(pinError).regex(/^\d{6,32}$/, pinError);

export const organisationSettings = z.object({
  name: line('a name', 1, 100),
  timezone: timeZone,
  workStart: timeOfDay,
  workEnd: timeOfDay,
  /** 1 is Monday. */
  workDays: z
    .array(wholeNumber(1, 7), 'List days from 1 (Monday) to 7')
    .overwrite((days) => [...new Set(days)].sort())
    .min(1, 'Choose at least one working day'),
  clockHours: z.literal([12, 24], 'Choose 12 or 24'),
  defaultGraceMin: graceMinutes,
  defaultAlarmLeadMin: alarmLeadMinutes,
});
export type OrganisationSettings = z.output<typeof organisationSettings>;

export const settingsChange = organisationSettings.extend({ kioskPin }).partial();
export type SettingsChange = z.output<typeof settingsChange>;

export const organisation = organisationSettings.extend({
  id,
  kioskPinHash: z.string(),
  createdAt: instant,
});
export type Organisation = z.output<typeof organisation>;

export const timeZoneList = z.object({ timezones: z.array(z.string()) });
