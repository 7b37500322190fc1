import { randomUUID } from 'node:crypto';

export const ADMINISTRATOR = {
  displayName: 'Site administrator',
  email: 'admin@example.com',
  password: 'correct horse battery',
};
export const KIOSK_PIN = '246810';
export const SETUP_TOKEN = 'set-up-token-for-tests';

/** Sends one request, and gives `{ status, headers, text }`. */
export type Transport = (request: {
  method;
  url;
  headers;
  payload?;
}) => Promise<{ status; headers; text }>;

export const overHttp =
  (address: string): Transport =>
  async ({ method, url, headers, payload }) => {
    const reply = await fetch(address + url, { method, headers, body: payload });
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      text: await reply.text(),
    };
  };

/** Each call gives `{ status, headers, body }`. With `.ok`, it gives the body or throws. */
export function apiClient(transport: Transport, token?: string) {
  async function send(method: string, url: string, body?: unknown) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const reply = await transport({ method, url, headers, payload: JSON.stringify(body) });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(reply.text) : reply.text,
    };
  }
  async function sendOrThrow(method: string, url: string, body?: unknown) {
    const reply = await send(method, url, body);
    if (reply.status !== 200)
      throw new Error(`${method} ${url}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  const verbs = <Reply>(call: (method: string, url: string, body?: unknown) => Reply) => ({
    get: (url: string, query?) => call('GET', query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url: string, body?) => call('POST', url, body),
    put: (url: string, body?) => call('PUT', url, body),
    patch: (url: string, body?) => call('PATCH', url, body),
    delete: (url: string) => call('DELETE', url),
  });
  return { token, send, ...verbs(send), ok: verbs(sendOrThrow) };
}

export const iso = (time: number | string) => new Date(time).toISOString();

function tabletClient(transport: Transport, secret: string, id: string, now: () => number) {
  const client = apiClient(transport, secret);
  /** Fills in a new id and the time. Gives the whole reply, so a test can look at a refusal. */
  const act = (type: string, { at = now(), end = undefined, ...fields } = {}) =>
    client.post('/kiosk/events', {
      id: randomUUID(),
      type,
      at: iso(at),
      ...(end && { end: iso(end) }),
      ...fields,
    });
  return { ...client, id, secret, act, poll: (query?) => client.ok.get('/kiosk/bookings', query) };
}

/** Sets a new server up. Gives its administrator's client, and ways to add rooms and tablets. */
export async function setUpOrganisation(
  transport: Transport,
  { timezone = 'UTC', now = Date.now } = {},
) {
  const { token } = await apiClient(transport).ok.post('/auth/setup', {
    ...ADMINISTRATOR,
    setupToken: SETUP_TOKEN,
    organisationName: 'Example Ltd',
    timezone,
    kioskPin: KIOSK_PIN,
  });
  const admin = apiClient(transport, token);

  const addRoom = (fields = {}) =>
    admin.ok.post('/rooms', { name: 'Birch', capacity: 8, ...fields });

  async function pairTablet(roomId: string) {
    const { code, pollToken } = await apiClient(transport).ok.post('/devices/pair-start', {
      appVersion: 'test',
    });
    const device = await admin.ok.post(`/rooms/${roomId}/pair`, { code });
    const { deviceSecret } = await apiClient(transport, pollToken).ok.get('/devices/pair-status', {
      code,
    });
    return tabletClient(transport, deviceSecret, device.id, now);
  }

  return { admin, addRoom, pairTablet };
}
