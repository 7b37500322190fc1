import { HOUR, SECOND } from '@doorplate/core';
import { GroupwareError, type GroupwareFault } from '../provider';

/** Retry-After holds seconds, with a fraction at Microsoft, or a date on the server's clock. */
export function retryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after')?.trim();
  if (!value) return undefined;
  const serverNow = Date.parse(headers.get('date') ?? '') || Date.now();
  const wait = Number.isNaN(Number(value)) ? Date.parse(value) - serverNow : Number(value) * SECOND;
  // One wrong header must not stop imports for days.
  return Number.isNaN(wait) ? undefined : Math.min(Math.max(Math.ceil(wait), 0), HOUR);
}

function describeStatus(status: number): [GroupwareFault, string] {
  if (status === 401) return ['credentials', 'did not accept the password or token'];
  if (status === 403) return ['permission', 'says that this account lacks permission'];
  if (status === 404 || status === 410) return ['not_found', 'has no such calendar or booking'];
  if (status === 409 || status === 412) {
    return ['conflict', 'says that the booking has just changed, or clashes with another'];
  }
  if (status === 429) return ['throttled', 'is limiting how often it may be asked'];
  if (status === 408 || status >= 500) return ['unreachable', 'is not working at the moment'];
  return ['refused', 'refused the request'];
}

/** Reply bodies can quote titles and addresses, so they never reach the message. */
export function statusFailure(name: string, status: number, headers: Headers): GroupwareError {
  const [fault, words] = describeStatus(status);
  const wait = retryAfterMs(headers);
  const asksForPause = status === 503 && wait !== undefined;
  return new GroupwareError(
    asksForPause ? 'throttled' : fault,
    `${name} ${words} (HTTP ${status}).`,
    wait,
  );
}

const NETWORK_CAUSES: [RegExp, string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'could not be found. Check the host name'],
  [/ECONNREFUSED/, 'refused the connection. Check the address and that it is running'],
  [
    /CERT|SIGNATURE/,
    'has a TLS certificate that is not trusted. Renew it, or set NODE_EXTRA_CA_CERTS',
  ],
  [/SSL|TLS/, 'does not speak HTTPS at this address'],
  [/ECONNRESET|UND_ERR_SOCKET|LENGTH_MISMATCH/, 'closed the connection before it had answered'],
];

/** Nothing that speaks HTTPS listens at the address. */
export class NoTlsError extends GroupwareError {}

export function networkFailure(name: string, error: unknown): GroupwareError {
  const cause = error instanceof Error ? error.cause : undefined;
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : '';
  const words = NETWORK_CAUSES.find(([pattern]) => pattern.test(code))?.[1];
  const Failure = /ECONNREFUSED|WRONG_VERSION|PACKET_LENGTH/.test(code)
    ? NoTlsError
    : GroupwareError;
  return new Failure('unreachable', `${name} ${words ?? 'could not be reached'}.`);
}

export const isFault = (error: unknown, ...faults: GroupwareFault[]): error is GroupwareError =>
  error instanceof GroupwareError && faults.includes(error.fault);

/** For a removal: what is already gone needs no second try. */
export function ignoreGone(error: unknown): void {
  if (!isFault(error, 'not_found')) throw error;
}
