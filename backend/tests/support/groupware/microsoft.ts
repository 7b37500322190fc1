import { randomBytes } from 'node:crypto';
import { cloudStore } from './cloud-store';
import { ORGANISER_ADDRESS } from './driver';
import { startLoopback } from './loopback';

const link = {
  provider: 'microsoft' as const,
  tenantId: 'example.onmicrosoft.com',
  clientId: '5f1c1d0e-0000-4000-8000-000000000001',
  clientSecret: 'right~secret+&=',
};

/** Each can be changed while it runs. All after `mayListRooms` are points that Microsoft leaves open. */
const DEFAULT_BEHAVIOUR = {
  pageSize: 10,
  mayUseCalendars: true,
  mayListRooms: true,
  declinedLingers: false,
  checksIfMatch: true,
  attendeeMayChangeEnd: true,
  repeatedCreateFails: false,
  roomListHasNextLink: false,
};

const failure = (status: number, code: string, headers = {}) => ({
  status,
  headers,
  body: {
    error: { code, message: `${code} for "Sprint review"`, innerError: { 'request-id': '1' } },
  },
});

const graphTime = (time: number) => ({
  dateTime: new Date(time).toISOString().replace('Z', '0000'),
  timeZone: 'UTC',
});
const instantOf = (time) => (time?.timeZone === 'UTC' ? Date.parse(`${time.dateTime}Z`) : NaN);
const etagOf = (event) => `W/"${event.version}"`;

function toGraph(event, room: string) {
  const { state, invited } = event;
  const response = { declined: 'declined', tentative: 'tentativelyAccepted' }[state] ?? 'accepted';
  return {
    '@odata.etag': etagOf(event),
    id: event.id,
    type: event.seriesId ? 'occurrence' : 'singleInstance',
    seriesMasterId: event.seriesId,
    transactionId: event.transactionId ?? null,
    subject: event.subject,
    sensitivity: event.private ? 'confidential' : 'normal',
    showAs: ['free', 'tentative'].includes(state) ? state : 'busy',
    isCancelled: state === 'cancelled',
    isAllDay: event.allDay,
    isOrganizer: !invited,
    responseRequested: true,
    responseStatus: { response: invited ? response : 'organizer' },
    organizer: {
      emailAddress: {
        name: event.organiser || ORGANISER_ADDRESS,
        address: invited ? ORGANISER_ADDRESS : room,
      },
    },
    attendees: invited ? [{ type: 'resource', emailAddress: { name: 'Room', address: room } }] : [],
    start: graphTime(event.start),
    end: graphTime(event.end),
    ...event.extra,
  };
}

/** Microsoft's sign-in and the part of Graph that Doorplate uses, strict where it is documented. */
export async function startMicrosoftGroupware(changes: Partial<typeof DEFAULT_BEHAVIOUR> = {}) {
  const behaviour = { ...DEFAULT_BEHAVIOUR, ...changes };
  const store = cloudStore(() => `AAk${randomBytes(9).toString('base64')}/+=`);
  /** The comments that organisers were sent. */
  const notices: string[] = [];

  function signIn(tenant: string, form: URLSearchParams) {
    const refuse = (status, code) => ({
      status,
      body: { error: 'invalid_client', error_codes: [code] },
    });
    if (tenant !== link.tenantId) return refuse(400, 90002);
    if (form.get('grant_type') !== 'client_credentials') return refuse(400, 70003);
    if (form.get('scope') !== 'https://graph.microsoft.com/.default') return refuse(400, 70011);
    if (form.get('client_id') !== link.clientId) return refuse(400, 700016);
    if (form.get('client_secret') !== link.clientSecret) return refuse(401, 7000215);
    return { body: store.grant('graph') };
  }

  function page(items, { path, query }, size: number, hasNextLink = true) {
    const skip = Number(query.get('$skip'));
    const next = new URLSearchParams({ ...Object.fromEntries(query), $skip: String(skip + size) });
    const more = hasNextLink && skip + size < items.length;
    return {
      body: {
        value: items.slice(skip, skip + size),
        ...(more && { '@odata.nextLink': `${server.url}${path}?${next}` }),
      },
    };
  }

  function calendarView(room: string, request) {
    const { query } = request;
    const [from, to] = ['startDateTime', 'endDateTime'].map((name) => Date.parse(query.get(name)));
    const top = Number(query.get('$top') ?? 10);
    if (!(from < to) || top > 1000) return failure(400, 'ErrorInvalidParameter');
    const selected = ['@odata.etag', 'id', ...(query.get('$select')?.split(',') ?? [])];
    const events = store.between(room, from, to).map((event) => toGraph(event, room));
    if (events.some((event) => selected.some((name) => !(name in event))))
      return failure(400, 'BadRequest');
    const cut = (event) => Object.fromEntries(selected.map((name) => [name, event[name]]));
    return page(
      query.has('$select') ? events.map(cut) : events,
      request,
      Math.min(top, behaviour.pageSize),
    );
  }

  function create(room: string, body) {
    const slot = { start: instantOf(body.start), end: instantOf(body.end) };
    if (!(slot.start < slot.end) || body.attendees) return failure(400, 'ErrorInvalidRequest');
    const { transactionId, subject } = body;
    const earlier = store.driver
      .eventsOf(room)
      .find((each) => transactionId && each.transactionId === transactionId);
    if (earlier && behaviour.repeatedCreateFails)
      return failure(400, 'ErrorDuplicateTransactionId');
    const plan = { ...slot, subject, private: body.sensitivity === 'private', invited: false };
    return {
      status: 201,
      body: toGraph(earlier ?? store.add(room, plan, { transactionId }), room),
    };
  }

  function decline(room: string, event, { sendResponse = true, comment }) {
    const { isOrganizer, responseRequested } = toGraph(event, room);
    const isMisworded = sendResponse ? !responseRequested : comment !== undefined;
    if (isOrganizer || isMisworded) return failure(400, 'ErrorInvalidRequest');
    if (sendResponse) notices.push(comment);
    if (behaviour.declinedLingers) store.change(event, { state: 'declined' });
    else store.rooms.get(room).events.delete(event.id);
    return { status: 202 };
  }

  function patch(room: string, event, body) {
    const { isAllDay: allDay = event.allDay, start, end, showAs } = body;
    if (end && event.invited && !behaviour.attendeeMayChangeEnd)
      return failure(400, 'ErrorInvalidRequest');
    if (end && allDay) return failure(400, 'ErrorInvalidRequest');
    const times = {
      ...(start && { start: instantOf(start) }),
      ...(end && { end: instantOf(end) }),
    };
    store.change(event, { allDay, ...times, ...(showAs === 'free' && { state: 'free' }) });
    return { body: toGraph(event, room) };
  }

  function mailboxCall(request, room: string, [folder, id, action]: string[]) {
    const { method, headers, body } = request;
    if (!behaviour.mayUseCalendars) return failure(403, 'ErrorAccessDenied');
    if (!store.rooms.has(room)) return failure(404, 'ErrorInvalidUser');
    if (!headers.prefer?.includes('IdType="ImmutableId"'))
      return failure(400, 'ErrorInvalidIdMalformed');
    if (method === 'GET' && id === 'calendarView') return calendarView(room, request);
    if (method === 'POST' && folder === 'events' && !id) return create(room, body);
    const event = store.rooms.get(room).events.get(id);
    if (!event) return failure(404, 'ErrorItemNotFound');
    if (method === 'POST' && action === 'decline') return decline(room, event, body);
    const isStale = (headers['if-match'] ?? etagOf(event)) !== etagOf(event);
    if (isStale && behaviour.checksIfMatch) return failure(412, 'ErrorIrresolvableConflict');
    if (method === 'PATCH') return patch(room, event, body);
    if (method !== 'DELETE') return failure(405, 'ErrorInvalidRequest');
    store.rooms.get(room).events.delete(id);
    return { status: 204 };
  }

  const callsAtOnce = new Map<string, number>();
  const server = await startLoopback(async (request) => {
    const [root, ...parts] = request.path.split('/').slice(1).map(decodeURIComponent);
    if (parts.join('/') === 'oauth2/v2.0/token')
      return signIn(root, new URLSearchParams(request.body));
    if (!store.scopeOf(request.headers)) return failure(401, 'InvalidAuthenticationToken');
    if (parts.join('/') === 'places/microsoft.graph.room') {
      if (!behaviour.mayListRooms) return failure(403, 'Forbidden');
      const places = [...store.rooms].map(([emailAddress, { name }]) => ({
        emailAddress,
        displayName: name,
        capacity: 8,
      }));
      return page(
        places,
        request,
        Number(request.query.get('$top') ?? 100),
        behaviour.roomListHasNextLink,
      );
    }
    const room = parts[1]?.toLowerCase();
    if (callsAtOnce.get(room) >= 4)
      return failure(429, 'ApplicationThrottled', { 'retry-after': '1.5' });
    callsAtOnce.set(room, (callsAtOnce.get(room) ?? 0) + 1);
    // A call takes a moment, so that calls made together overlap.
    await new Promise((resolve) => setTimeout(resolve, 2));
    callsAtOnce.set(room, callsAtOnce.get(room) - 1);
    return mailboxCall(request, room, parts.slice(2));
  });

  const cloud = { microsoftLogin: server.url, microsoftGraph: `${server.url}/v1.0` };
  return { ...server, ...store.driver, link, options: { cloud }, behaviour, notices };
}
