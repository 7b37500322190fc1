import { z } from 'zod';
import { DAY, HOUR } from '../time';
import { email, id, instant, line, secretText } from './fields';

export const resourceId = line('a calendar resource id', 0, 1000);

const addressError =
  'Enter an address that starts with https:// or http://, with no password in it';
const serverAddress = z
  .string(addressError)
  .trim()
  .max(1000, addressError)
  .regex(/^https?:\/\/[^\s/@?#]+([/?]\S*)?$/i, addressError)
  .pipe(z.url(addressError));

export const calendarSignIn = z.object({
  username: line('a user name', 1, 200),
  password: secretText('the password'),
});
export type CalendarSignIn = z.output<typeof calendarSignIn>;

/** Secrets come with every change of link, so a stored one never goes to an edited address. */
export const calendarLink = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.literal('caldav'),
      url: serverAddress,
      username: line('a user name', 0, 200).default(''),
      password: z.string().max(1000).default(''),
    }),
    z.object({
      provider: z.literal('microsoft'),
      tenantId: line('the tenant id', 1, 200),
      clientId: line('the application id', 1, 200),
      clientSecret: secretText('the client secret').trim(),
    }),
    z.object({
      provider: z.literal('google'),
      /** The text of the service account's JSON key file. */
      serviceAccountKey: secretText('the contents of the key file', 10_000),
      /** The user to act as, with domain-wide delegation. */
      impersonate: email.optional(),
    }),
    z.object({
      provider: z.literal('records'),
      url: serverAddress,
      token: line('a token', 0, 4000).optional(),
    }),
    z.object({ provider: z.literal('ics') }),
  ],
  'Choose caldav, microsoft, google, records or ics',
);
export type CalendarLink = z.output<typeof calendarLink>;

export const providerName = z.enum(['caldav', 'microsoft', 'google', 'records', 'ics']);
export type ProviderName = z.output<typeof providerName>;

export const calendarSync = z.object({
  status: z.enum(['ok', 'error', 'never']),
  lastRunAt: instant.nullable(),
  lastError: z.string().nullable(),
});
export type CalendarSync = z.output<typeof calendarSync>;

export const calendarWriteKind = z.enum(['release', 'change_end', 'create']);
export type CalendarWriteKind = z.output<typeof calendarWriteKind>;

export const calendarStatus = calendarSync.extend({
  provider: providerName.nullable(),
  /** The link's fields that are not secret, such as `url` and `username`. */
  link: z.record(z.string(), z.string()),
  /** True when door actions stay in Doorplate, because the calendar cannot be written. */
  readOnly: z.boolean(),
  rooms: z.array(calendarSync.extend({ roomId: id, name: z.string() })),
  pendingWrites: z.array(
    z.object({
      id,
      roomId: id,
      roomName: z.string(),
      /** In words, such as 'Release "Sprint review"'. */
      description: z.string(),
      attempts: z.number(),
      lastError: z.string().nullable(),
    }),
  ),
});
export type CalendarStatus = z.output<typeof calendarStatus>;

export const groupwareRoom = z.object({
  resourceId: z.string(),
  name: z.string(),
  capacity: z.number().nullable(),
});
export type GroupwareRoom = z.output<typeof groupwareRoom>;

export const groupwareRoomList = z.object({ resources: z.array(groupwareRoom) });

/** One occurrence of a meeting in one room, as groupware gives it. */
export const groupwareRecord = z.object({
  externalId: z.string(),
  resourceId: z.string(),
  subject: z.string(),
  private: z.boolean(),
  organiser: z.string(),
  start: instant,
  end: instant,
  status: z.enum(['confirmed', 'tentative', 'cancelled']),
});
export type GroupwareRecord = z.output<typeof groupwareRecord>;

// A month of local days is an hour longer when summer time ends in it.
const LONGEST_PREVIEW = 31 * DAY + HOUR;

export const previewQuery = z
  .object({
    resourceId: resourceId.min(1, 'Enter a calendar resource id'),
    from: instant,
    to: instant,
  })
  .refine(({ from, to }) => from < to && to - from <= LONGEST_PREVIEW, {
    path: ['to'],
    error: 'Give a time after "from", and at most 31 days after it',
  });

/** With a room's own sign-in that is not yet saved. A password has no place in a URL. */
export const previewRequest = previewQuery.safeExtend({
  calendarSignIn: calendarSignIn.optional(),
});
export type PreviewRequest = z.output<typeof previewRequest>;

export const previewReply = z.object({
  records: z.array(groupwareRecord),
  /** Events that could not be read, in words. */
  problems: z.array(z.string()),
});
export type PreviewReply = z.output<typeof previewReply>;
