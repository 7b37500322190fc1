import { z } from 'zod';
import { tidyLine } from '../text';
import { isTimeZone } from '../time';

// Groupware writes "for ever" as the year 9999, which an offset can carry past what ISO 8601 holds.
const [EARLIEST, LATEST] = [
  Date.parse('0001-01-01T00:00Z'),
  Date.parse('9999-12-31T23:59:59.999Z'),
];
export const isoTime = (time: number): string =>
  new Date(Math.min(Math.max(time, EARLIEST), LATEST)).toISOString();

/** ISO 8601 on the wire, epoch milliseconds in code. */
export const instant = z.codec(
  z.iso.datetime({ offset: true, error: 'Give a time such as 2027-03-04T10:00:00Z' }),
  z.number(),
  { decode: Date.parse, encode: isoTime },
);

export const id = z.guid('Give a UUID').toLowerCase();

export const calendarDate = z.iso.date('Give a date such as 2027-03-04');

export function line(label: string, min: number, max: number) {
  const error = `Enter ${label} of ${min > 0 ? `${min} to` : 'up to'} ${max} characters`;
  return z.string(error).overwrite(tidyLine).min(min, error).max(max, error);
}

export function wholeNumber(min: number, max: number) {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

/** Japanese keyboards type full-width digits and letters. */
export const typedCode = (error: string) =>
  z.string(error).max(320, error).normalize('NFKC').trim();

const timeOfDayError = 'Enter a 24-hour time such as 09:00';
export const timeOfDay = typedCode(timeOfDayError)
  .overwrite((time) => time.replace('.', ':').padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, timeOfDayError);

const zoneError = 'Choose a time zone such as Europe/Berlin';
export const timeZone = z.string(zoneError).trim().max(64, zoneError).refine(isTimeZone, zoneError);

const emailError = 'Enter an e-mail address';
export const email = typedCode(emailError).toLowerCase().regex(z.regexes.html5Email, emailError);

export const secretText = (label: string, max = 1000) =>
  z.string(`Enter ${label}`).min(1, `Enter ${label}`).max(max, `Use at most ${max} characters`);

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** The request's field that was refused, if one was. */
  field: z.string().optional(),
});
export type ErrorReply = z.output<typeof errorReply>;

export const idParams = z.object({ id });
export const doneReply = z.object({ ok: z.literal(true) });
export const healthReply = z.object({
  status: z.literal('ok'),
  name: z.literal('doorplate'),
  version: z.string(),
});
