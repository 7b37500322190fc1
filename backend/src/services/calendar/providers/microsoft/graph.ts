import type { CalendarLink } from '@doorplate/core';
import pLimit, { type LimitFunction } from 'p-limit';
import { z } from 'zod';
import { roomSegment } from '../cloud-rooms';
import { AccessToken } from '../http/bearer';
import { GroupwareClient, parseJson, type Call, type Reply } from '../http/client';
import { GroupwareError, type GroupwareFault, type ProviderOptions } from '../provider';

const CALLS_AT_ONCE_PER_MAILBOX = 4;

const SIGN_IN_FAULTS: Record<number, string> = {
  7000215: "the client secret is wrong. Enter the secret's value, not its id",
  7000222: 'the client secret has expired. Make a new one',
  700016: 'this tenant has no application with that id',
  90002: 'there is no tenant with that id',
  900023: 'there is no tenant with that id',
};

const signInError = z.object({ error_codes: z.array(z.number()) });

function explainSignIn(reply: Reply): GroupwareError | undefined {
  if (![400, 401].includes(reply.status)) return undefined;
  const code = signInError.safeParse(parseJson(reply)).data?.error_codes[0];
  const words =
    SIGN_IN_FAULTS[code ?? 0] ?? 'check the tenant id, application id and client secret';
  return new GroupwareError(
    'credentials',
    `Microsoft refused the sign-in: ${words}${code ? ` (AADSTS${code})` : ''}.`,
  );
}

const NO_MAILBOX: [GroupwareFault, string] = [
  'not_found',
  'Microsoft 365 has no room mailbox with this address',
];
const GRAPH_FAULTS = new Map<string, [GroupwareFault, string]>([
  ['ErrorInvalidUser', NO_MAILBOX],
  ['MailboxNotEnabledForRESTAPI', NO_MAILBOX],
  [
    'ErrorAccessDenied',
    ['permission', 'The application lacks the Calendars.ReadWrite permission for this room'],
  ],
  [
    'ErrorOccurrenceCrossingBoundary',
    ['refused', "Microsoft 365 does not let a date of a series reach into the next one's day"],
  ],
  ['ErrorDuplicateTransactionId', ['conflict', 'Microsoft 365 already has this booking']],
]);

const graphError = z.object({ error: z.object({ code: z.string() }) });

function explainGraph(reply: Reply): GroupwareError | undefined {
  if (reply.url.pathname.includes('/places/') && [401, 403].includes(reply.status)) {
    return new GroupwareError(
      reply.status === 401 ? 'credentials' : 'permission',
      "Listing rooms needs the Place.Read.All permission. Grant it, or type the room's address.",
    );
  }
  const code = graphError.safeParse(parseJson(reply)).data?.error.code ?? '';
  const known = GRAPH_FAULTS.get(code);
  return known && new GroupwareError(known[0], `${known[1]} (${code}).`);
}

export type MicrosoftLink = Extract<CalendarLink, { provider: 'microsoft' }>;

/** Signed-in calls to Microsoft Graph. */
export class Graph {
  readonly base: string;
  readonly client: GroupwareClient;
  readonly token: AccessToken;
  private readonly queues = new Map<string, LimitFunction>();

  constructor(link: MicrosoftLink, options: ProviderOptions) {
    const login = options.cloud?.microsoftLogin ?? 'https://login.microsoftonline.com';
    this.base = options.cloud?.microsoftGraph ?? 'https://graph.microsoft.com/v1.0';
    this.client = new GroupwareClient({
      ...options,
      name: 'Microsoft 365',
      home: this.base,
      explain: explainGraph,
    });
    this.token = new AccessToken(
      new GroupwareClient({
        ...options,
        name: "Microsoft's sign-in",
        home: login,
        explain: explainSignIn,
      }),
      `${login}/${encodeURIComponent(link.tenantId)}/oauth2/v2.0/token`,
      async () => ({
        grant_type: 'client_credentials',
        client_id: link.clientId,
        client_secret: link.clientSecret,
        scope: 'https://graph.microsoft.com/.default',
      }),
    );
  }

  send(url: string, call: Call = {}): Promise<Reply> {
    // Other ids change when an event moves between folders.
    const headers = { prefer: 'IdType="ImmutableId"', ...call.headers };
    return this.token.send(this.client, url, { ...call, headers });
  }

  mailboxUrl(resourceId: string, path: string): string {
    return `${this.base}/users/${roomSegment(resourceId)}/${path}`;
  }

  async sendToMailbox(resourceId: string, url: string, call?: Call): Promise<Reply> {
    const mailbox = roomSegment(resourceId).toLowerCase();
    const queue = this.queues.get(mailbox) ?? pLimit(CALLS_AT_ONCE_PER_MAILBOX);
    this.queues.set(mailbox, queue);
    return queue(() => this.send(url, call));
  }
}
