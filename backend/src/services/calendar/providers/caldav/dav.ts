import type { CalendarSignIn } from '@doorplate/core';
import { GroupwareClient, type Call, type Reply } from '../http/client';
import { GroupwareError, type ProviderOptions } from '../provider';
import { pathParts } from '../urls';
import { named, parseMultistatus, type DavResource } from './multistatus';

const NAMESPACES =
  'xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav" xmlns:s="http://calendarserver.org/ns/"';

const escapeXml = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export const textIn = (resource: DavResource | undefined, name: string): string =>
  named(resource?.properties ?? [], name)?.text.trim() ?? '';

export const hrefsIn = (resource: DavResource | undefined, name: string): string[] =>
  named(resource?.properties ?? [], name)
    ?.children.filter((child) => child.name === 'href')
    .map(({ text }) => text.trim()) ?? [];

export const isA = (resource: DavResource, kind: string): boolean =>
  named(named(resource.properties, 'resourcetype')?.children ?? [], kind) !== undefined;

/** The same for every spelling of a path, since servers escape as they like. */
export const pathKey = (url: URL): string => pathParts(url).join('/');

export function asFolder(address: string | URL): URL {
  const url = new URL(address);
  if (!url.pathname.endsWith('/')) url.pathname += '/';
  return url;
}

/** Only the href's path counts: behind a proxy, its host is the server's inner name. */
export function resolveHref(href: string, base: URL): URL {
  if (!URL.canParse(href, base.href)) {
    throw new GroupwareError('bad_reply', 'The calendar server gave an address that is not valid.');
  }
  const url = new URL(base.origin);
  url.pathname = new URL(href, base).pathname;
  return url;
}

function explain({ status }: Reply, signIn: CalendarSignIn): GroupwareError | undefined {
  if (status !== 401) return undefined;
  const words = signIn.username
    ? 'did not accept the user name and password (HTTP 401). With two-factor sign-in, use an app password'
    : 'needs a user name and password (HTTP 401)';
  return new GroupwareError('credentials', `The calendar server ${words}.`);
}

/** One account's calls to the linked server. */
export class DavSession {
  private readonly client: GroupwareClient;
  private readonly headers: Record<string, string>;

  constructor(home: string, signIn: CalendarSignIn, options: ProviderOptions) {
    this.client = new GroupwareClient({
      ...options,
      home,
      name: 'The calendar server',
      explain: (reply) => explain(reply, signIn),
    });
    const pair = Buffer.from(`${signIn.username}:${signIn.password}`).toString('base64');
    this.headers = signIn.username ? { authorization: `Basic ${pair}` } : {};
  }

  /** With depth 1, the URL's members as well as itself. */
  find(url: URL, depth: 0 | 1, properties: string[]): Promise<DavResource[]> {
    const wanted = properties.map((name) => `<${name}/>`).join('');
    const body = `<d:propfind ${NAMESPACES}><d:prop>${wanted}</d:prop></d:propfind>`;
    return this.query(url, 'PROPFIND', depth, body);
  }

  download(collection: URL, objects: URL[]): Promise<DavResource[]> {
    const hrefs = objects.map(({ pathname }) => `<d:href>${escapeXml(pathname)}</d:href>`).join('');
    const body = `<c:calendar-multiget ${NAMESPACES}><d:prop><d:getetag/><c:calendar-data/></d:prop>${hrefs}</c:calendar-multiget>`;
    return this.query(collection, 'REPORT', 1, body);
  }

  write(url: URL, call: Call): Promise<Reply> {
    const type = call.body ? { 'content-type': 'text/calendar; charset=utf-8' } : undefined;
    return this.client.write(url, {
      ...call,
      headers: { ...this.headers, ...type, ...call.headers },
    });
  }

  private async query(url: URL, method: string, depth: number, xml: string) {
    const reply = await this.client.send(url, {
      method,
      headers: {
        ...this.headers,
        depth: String(depth),
        'content-type': 'application/xml; charset=utf-8',
      },
      body: `<?xml version="1.0" encoding="utf-8"?>${xml}`,
      // What a web server says to a method that it does not know.
      expect: [405, 501],
    });
    const resources = reply.status < 300 ? await parseMultistatus(reply.body) : null;
    if (resources) return resources;
    throw new GroupwareError(
      'bad_reply',
      reply.status === 207
        ? "The calendar server's answer was cut off or damaged."
        : 'This address is not a calendar (CalDAV) server, or a sign-in page is in the way.',
    );
  }
}
