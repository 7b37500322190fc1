import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { jwtVerify } from 'jose';
import { cloudStore } from './cloud-store';
import { ORGANISER_ADDRESS } from './driver';
import { startLoopback } from './loopback';

const ACCOUNT = 'doorplate@example.iam.gserviceaccount.com';
const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events';
const DIRECTORY_SCOPE =
  'https://www.googleapis.com/auth/admin.directory.resource.calendar.readonly';

/** Each can be changed while it runs. All after `delegatedScopes` are points that Google leaves open. */
const DEFAULT_BEHAVIOUR = {
  pageSize: 10,
  isApiEnabled: true,
  delegatedScopes: [CALENDAR_SCOPE, DIRECTORY_SCOPE],
  declinedIsListed: true,
  decliningNeedsDelegation: false,
  attendeeMayChangeEnd: true,
  repeatedCreateFails: true,
  roomListNeedsAdmin: true,
};

export const googleFailure = (code: number, reason: string, domain = 'global') => ({
  status: code,
  body: { error: { code, message: reason, errors: [{ domain, reason, message: reason }] } },
});

const HOUR = 3_600_000;
const etagOf = (event) => `"${event.version}"`;

function toGoogle(event, room: string) {
  const { state, invited } = event;
  const time = (at: number) =>
    event.allDay
      ? { date: new Date(at).toISOString().slice(0, 10) }
      : { dateTime: new Date(at + HOUR).toISOString().replace(/(\.000)?Z/, '+01:00') };
  const organiser = { email: ORGANISER_ADDRESS, displayName: event.organiser || undefined };
  const responseStatus = ['declined', 'tentative'].includes(state) ? state : 'accepted';
  return {
    id: event.id,
    etag: etagOf(event),
    status: 'confirmed',
    recurringEventId: event.seriesId ?? undefined,
    summary: event.subject,
    visibility: event.private ? 'private' : undefined,
    transparency: state === 'free' ? 'transparent' : undefined,
    creator: organiser,
    organizer: invited ? organiser : { email: room, self: true },
    attendees: invited
      ? [
          { ...organiser, responseStatus: 'accepted' },
          { email: room, self: true, resource: true, responseStatus },
        ]
      : undefined,
    start: time(event.start),
    end: time(event.end),
    ...event.extra,
  };
}

let keys;

/** Google's sign-in, Calendar and room directory, strict where they are documented. */
export async function startGoogleGroupware(changes: Partial<typeof DEFAULT_BEHAVIOUR> = {}) {
  keys ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
  const behaviour = { ...DEFAULT_BEHAVIOUR, ...changes };
  const store = cloudStore(() => randomBytes(13).toString('hex'));
  /** The comments that organisers were sent. */
  const notices: string[] = [];

  async function signIn(form: URLSearchParams) {
    const claims = {
      issuer: ACCOUNT,
      audience: 'https://oauth2.googleapis.com/token',
      algorithms: ['RS256'],
    };
    const { payload } = await jwtVerify(form.get('assertion'), keys.publicKey, claims).catch(
      () => ({ payload: null }),
    );
    const isBearerGrant = form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    if (!isBearerGrant || !(payload?.exp - payload?.iat <= 3600))
      return { status: 400, body: { error: 'invalid_grant' } };
    if (payload.sub && !behaviour.delegatedScopes.includes(payload.scope)) {
      return { status: 401, body: { error: 'unauthorized_client' } };
    }
    return { body: store.grant(`${payload.scope} ${payload.sub ?? ''}`) };
  }

  // Its second page is empty, as Google's pages may be.
  function page(kind: string, items, query: URLSearchParams) {
    const size = Math.min(Number(query.get('maxResults') ?? 250), behaviour.pageSize);
    const token = query.get('pageToken');
    if (token === 'empty') return { body: { kind, nextPageToken: String(size) } };
    const end = Number(token) + size;
    const nextPageToken = end < items.length ? (token ? String(end) : 'empty') : undefined;
    return { body: { kind, items: items.slice(Number(token), end), nextPageToken } };
  }

  function list(room: string, query: URLSearchParams) {
    const [from, to] = ['timeMin', 'timeMax'].map((name) => Date.parse(query.get(name)));
    if (!(from < to) || query.get('singleEvents') !== 'true')
      return googleFailure(400, 'badRequest');
    const events = store
      .between(room, from, to)
      .filter(
        ({ state }) =>
          state !== 'cancelled' && (state !== 'declined' || behaviour.declinedIsListed),
      );
    return page(
      'calendar#events',
      events.map((event) => toGoogle(event, room)),
      query,
    );
  }

  function create(room: string, { id, summary, visibility, start, end, attendees }) {
    const slot = { start: Date.parse(start.dateTime), end: Date.parse(end.dateTime) };
    if (!/^[0-9a-v]{5,1024}$/.test(id) || !(slot.start < slot.end) || attendees)
      return googleFailure(400, 'invalid');
    if (store.rooms.get(room).events.has(id) && behaviour.repeatedCreateFails)
      return googleFailure(409, 'duplicate');
    const plan = { ...slot, subject: summary, private: visibility === 'private', invited: false };
    return { body: toGoogle(store.add(room, plan, { id }), room) };
  }

  function patch(room: string, event, { body, query }, user: string) {
    const merged = (edge: string) => ({ ...toGoogle(event, room)[edge], ...body[edge] });
    const [start, end] = [merged('start'), merged('end')];
    if (body.end) {
      if (event.invited && !behaviour.attendeeMayChangeEnd)
        return googleFailure(403, 'forbiddenForNonOrganizer');
      if (start.date || end.date) return googleFailure(400, 'invalid');
      store.change(event, {
        allDay: false,
        start: Date.parse(start.dateTime),
        end: Date.parse(end.dateTime),
      });
    }
    if (body.attendees) {
      const [answer, ...others] = body.attendees;
      if (!body.attendeesOmitted || answer.email !== room || others.length > 0)
        return googleFailure(400, 'invalid');
      if (!user && behaviour.decliningNeedsDelegation)
        return googleFailure(403, 'forbiddenForServiceAccounts');
      if (query.get('sendUpdates') === 'all') notices.push(answer.comment);
      store.change(event, { state: answer.responseStatus });
    }
    if (body.transparency === 'transparent') store.change(event, { state: 'free' });
    return { body: toGoogle(event, room) };
  }

  function calendarCall(request, room: string, id: string, user: string) {
    const { method, headers, query, body } = request;
    if (!behaviour.isApiEnabled) return googleFailure(403, 'accessNotConfigured', 'usageLimits');
    if (room === 'primary') return page('calendar#events', [], query);
    if (!store.rooms.has(room)) return googleFailure(404, 'notFound');
    if (!id) return method === 'GET' ? list(room, query) : create(room, body);
    const event = store.rooms.get(room).events.get(id);
    if (!event) return googleFailure(404, 'notFound');
    if (event.state === 'cancelled') return googleFailure(410, 'deleted');
    if ((headers['if-match'] ?? etagOf(event)) !== etagOf(event))
      return googleFailure(412, 'conditionNotMet');
    if (method === 'PATCH') return patch(room, event, request, user);
    if (method !== 'DELETE') return googleFailure(405, 'httpMethodNotAllowed');
    store.change(event, { state: 'cancelled' });
    return { status: 204 };
  }

  const server = await startLoopback((request) => {
    if (request.path === '/token') return signIn(new URLSearchParams(request.body));
    const [scope, user] = store.scopeOf(request.headers)?.split(' ') ?? [];
    if (!scope) return googleFailure(401, 'authError');
    const [, room, id] = /^\/calendar\/calendars\/([^/]+)\/events\/?(.*)/.exec(request.path) ?? [];
    if (scope !== (room ? CALENDAR_SCOPE : DIRECTORY_SCOPE))
      return googleFailure(403, 'insufficientPermissions');
    if (room) return calendarCall(request, decodeURIComponent(room), id, user);
    if (request.path !== '/directory/customer/my_customer/resources/calendars')
      return googleFailure(404, 'notFound');
    if (!user && behaviour.roomListNeedsAdmin) return googleFailure(403, 'forbidden');
    const rooms = [...store.rooms].map(([resourceEmail, { name }]) => ({
      resourceEmail,
      resourceName: name,
      capacity: 8,
      resourceCategory: 'CONFERENCE_ROOM',
    }));
    const projector = { resourceEmail: 'projector@example.com', resourceCategory: 'OTHER' };
    return page(
      'admin#directory#resources#calendars#calendarResourcesList',
      [...rooms, projector],
      request.query,
    );
  });

  const serviceAccountKey = JSON.stringify({
    type: 'service_account',
    client_email: ACCOUNT,
    private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  const cloud = {
    googleToken: `${server.url}/token`,
    googleCalendar: `${server.url}/calendar`,
    googleDirectory: `${server.url}/directory`,
  };
  const link = { provider: 'google' as const, serviceAccountKey, impersonate: 'rooms@example.com' };
  return { ...server, ...store.driver, link, options: { cloud }, behaviour, notices };
}
