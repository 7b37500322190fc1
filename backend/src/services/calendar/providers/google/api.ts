import { SECOND, type CalendarLink } from '@doorplate/core';
import { z } from 'zod';
import { optionalText } from '../entries';
import { AccessToken } from '../http/bearer';
import { GroupwareClient, parseJson, type Call, type Reply } from '../http/client';
import { retryAfterMs } from '../http/failures';
import { GroupwareError, type ProviderOptions } from '../provider';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
/** Google seldom says how long to wait, and counts its quota by the minute. */
const THROTTLE_PAUSE_MS = 20 * SECOND;

export type GoogleLink = Extract<CalendarLink, { provider: 'google' }>;

// The file's token_uri is left unread, so that a key file cannot send its assertion elsewhere.
const keyFile = z.object({
  client_email: z.string(),
  private_key: z.string(),
  private_key_id: z.string().optional(),
});

async function signAssertion(
  { serviceAccountKey, impersonate }: GoogleLink,
  scope: string,
): Promise<string> {
  const { importPKCS8, SignJWT } = await import('jose');
  try {
    const key = keyFile.parse(JSON.parse(serviceAccountKey.trim()));
    return await new SignJWT({
      scope: `https://www.googleapis.com/auth/${scope}`,
      sub: impersonate,
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: key.private_key_id })
      .setIssuer(key.client_email)
      .setAudience(TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime('55m')
      .sign(await importPKCS8(key.private_key, 'RS256'));
  } catch {
    throw new GroupwareError(
      'credentials',
      "This is not a service account's key. Paste the whole of its JSON key file.",
    );
  }
}

const signInError = z.object({ error: optionalText });

function explainSignIn(reply: Reply, scope: string): GroupwareError | undefined {
  if (![400, 401, 403].includes(reply.status)) return undefined;
  const code = signInError.safeParse(parseJson(reply)).data?.error;
  if (code === 'unauthorized_client' || code === 'access_denied') {
    return new GroupwareError(
      'permission',
      `The service account lacks domain-wide delegation for the scope ${scope}.`,
    );
  }
  return new GroupwareError(
    'credentials',
    "Google refused the sign-in. Check that the key is not deleted, that the user to act as exists, and that this server's clock is right.",
  );
}

const apiError = z.object({
  error: z.object({ errors: z.array(z.object({ reason: optionalText })) }),
});

const REFUSALS = new Map([
  [
    'accessNotConfigured',
    "Enable the Google Calendar API, and the Admin SDK API for the room list, in the service account's project",
  ],
  [
    'requiredAccessLevel',
    "The account may only read this room's calendar. Share it with permission to make changes to events",
  ],
  [
    'forbiddenForServiceAccounts',
    'Google needs domain-wide delegation to decline for a room. Link it with a user to act as',
  ],
  ['forbiddenForNonOrganizer', 'Google lets only the organiser make this change'],
]);

function explainApi(reply: Reply): GroupwareError | undefined {
  const reason = apiError.safeParse(parseJson(reply)).data?.error.errors[0]?.reason ?? '';
  if (reply.status === 429 || /(LimitExceeded|quotaExceeded)$/.test(reason)) {
    const wait = retryAfterMs(reply.headers) ?? THROTTLE_PAUSE_MS;
    return new GroupwareError('throttled', 'Google is limiting how often it may be asked.', wait);
  }
  const refusal = REFUSALS.get(reason);
  if (refusal) return new GroupwareError('permission', `${refusal} (${reason}).`);
  if (reply.url.pathname.includes('/resources/') && [400, 403, 404].includes(reply.status)) {
    return new GroupwareError(
      'permission',
      "Listing rooms needs a user to act as who may read calendar resources. Link one, or type the room's address.",
    );
  }
  if (reply.status !== 404) return undefined;
  return new GroupwareError(
    'not_found',
    'Google has no such calendar or booking, or the room is not shared with the account.',
  );
}

/** Signed-in calls to one of Google's APIs. Each has its own token, as each scope is optional to the other. */
export class GoogleApi {
  readonly client: GroupwareClient;
  private readonly token: AccessToken;

  constructor(
    link: GoogleLink,
    private readonly base: string,
    scope: string,
    options: ProviderOptions,
  ) {
    const tokenUrl = options.cloud?.googleToken ?? TOKEN_URL;
    this.client = new GroupwareClient({
      ...options,
      name: 'Google',
      home: base,
      explain: explainApi,
    });
    this.token = new AccessToken(
      new GroupwareClient({
        ...options,
        name: "Google's sign-in",
        home: tokenUrl,
        explain: (reply) => explainSignIn(reply, scope),
      }),
      tokenUrl,
      async () => ({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: await signAssertion(link, scope),
      }),
    );
  }

  send(path: string, query: Record<string, string | undefined>, call?: Call): Promise<Reply> {
    const url = new URL(`${this.base}/${path}`);
    for (const [name, value] of Object.entries(query)) if (value) url.searchParams.set(name, value);
    return this.token.send(this.client, url, call);
  }
}
