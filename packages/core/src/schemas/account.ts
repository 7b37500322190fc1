import { z } from 'zod';
import { email, id, instant, line, secretText, timeZone } from './fields';
import { kioskPin, organisationSettings } from './organisation';

const passwordError = 'Use 8 to 200 characters';
export const newPassword = z.string(passwordError).min(8, passwordError).max(200, passwordError);

export const adminUser = z.object({
  id,
  orgId: id,
  displayName: line('a name', 1, 100),
  role: z.literal('admin'),
  createdAt: instant,
});
export type AdminUser = z.output<typeof adminUser>;

export const newAdministrator = z.object({
  displayName: adminUser.shape.displayName,
  email,
  password: newPassword,
});
export type NewAdministrator = z.output<typeof newAdministrator>;

export const setupRequest = newAdministrator.extend({
  setupToken: secretText('the set-up token').trim(),
  organisationName: organisationSettings.shape.name,
  timezone: timeZone,
  kioskPin,
});
export type SetupRequest = z.output<typeof setupRequest>;

export const setupStatus = z.object({ needed: z.boolean() });

export const signInRequest = z.object({ email, password: secretText('your password', 200) });
export type SignInRequest = z.output<typeof signInRequest>;

export const signInReply = z.object({ token: z.string(), role: adminUser.shape.role });

export const passwordChange = z.object({
  currentPassword: secretText('your current password', 200),
  newPassword,
});
export type PasswordChange = z.output<typeof passwordChange>;

export const administrator = adminUser
  .pick({ id: true, displayName: true, createdAt: true })
  .extend({ email: z.string(), isYou: z.boolean() });
export type Administrator = z.output<typeof administrator>;

export const administratorList = z.object({ administrators: z.array(administrator) });
