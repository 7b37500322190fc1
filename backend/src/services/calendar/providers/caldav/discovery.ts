import type { GroupwareRoom } from '@doorplate/core';
import type { RoomIdentity } from '../../icalendar/room-attendee';
import { isFault } from '../http/failures';
import { GroupwareError } from '../provider';
import { pathParts } from '../urls';
import { asFolder, hrefsIn, isA, resolveHref, textIn, type DavSession } from './dav';
import { named, type DavResource } from './multistatus';

const DESCRIPTION = ['d:resourcetype', 'd:displayname', 'c:supported-calendar-component-set'];
const SIGNPOSTS = ['d:current-user-principal', 'c:calendar-home-set'];

function holdsEvents(resource: DavResource): boolean {
  const kinds = named(resource.properties, 'supported-calendar-component-set')?.children ?? [];
  const takesEvents = kinds.length === 0 || kinds.some(({ label }) => label === 'VEVENT');
  return isA(resource, 'calendar') && takesEvents;
}

const nameOf = (resource: DavResource, url: URL) => {
  const name = textIn(resource, 'displayname');
  // Radicale gives the path for a calendar that has no name.
  return (name !== pathParts(url).join('/') && name) || (pathParts(url).at(-1) ?? url.host);
};

function roomsAmong(resources: DavResource[], base: URL): GroupwareRoom[] {
  return resources.filter(holdsEvents).map((resource) => {
    const url = asFolder(resolveHref(resource.href, base));
    return { resourceId: url.href, name: nameOf(resource, url), capacity: null };
  });
}

async function homesFrom(
  dav: DavSession,
  start: DavResource | undefined,
  base: URL,
): Promise<URL[]> {
  let homes = hrefsIn(start, 'calendar-home-set');
  const [principal] = hrefsIn(start, 'current-user-principal');
  if (homes.length === 0 && principal) {
    const [account] = await dav.find(resolveHref(principal, base), 0, SIGNPOSTS);
    homes = hrefsIn(account, 'calendar-home-set');
  }
  return homes.map((href) => resolveHref(href, base));
}

async function calendarsFrom(dav: DavSession, url: URL): Promise<GroupwareRoom[]> {
  const [start] = await dav.find(url, 0, [...DESCRIPTION, ...SIGNPOSTS]);
  if (start && isA(start, 'calendar')) return roomsAmong([start], url);
  // Servers often forbid listing their root, and still point to the account's home.
  const members = await dav.find(url, 1, DESCRIPTION).catch((error: unknown) => {
    if (!isFault(error, 'permission', 'bad_reply', 'refused')) throw error;
    return [];
  });
  if (members.some(holdsEvents)) return roomsAmong(members, url);

  const homes = await homesFrom(dav, start, url);
  if (homes.length === 0) {
    throw new GroupwareError(
      'bad_reply',
      'This address is not a calendar (CalDAV) server, or shows this account no calendars. Check the address and the sign-in.',
    );
  }
  const listings = await Promise.all(homes.map((home) => dav.find(home, 1, DESCRIPTION)));
  return roomsAmong(listings.flat(), url);
}

/** The calendars at a server's root, a principal, a calendar home or one calendar. */
export async function findCalendars(dav: DavSession, url: URL): Promise<GroupwareRoom[]> {
  try {
    return await calendarsFrom(dav, url);
  } catch (error) {
    if (url.pathname !== '/' || !isFault(error, 'bad_reply', 'not_found', 'refused', 'permission'))
      throw error;
    return calendarsFrom(dav, new URL('/.well-known/caldav', url)).catch((second: unknown) => {
      throw isFault(second, 'credentials', 'unreachable') ? second : error;
    });
  }
}

/** The addresses of the calendar's owner are the room's where each room has its own account. */
export async function identifyRoom(
  dav: DavSession,
  url: URL,
  collection: DavResource,
): Promise<RoomIdentity> {
  const [owner] = hrefsIn(collection, 'owner');
  const [account] = owner
    ? await dav
        .find(resolveHref(owner, url), 0, ['c:calendar-user-address-set'])
        .catch((error: unknown) => {
          if (isFault(error, 'unreachable', 'throttled')) throw error;
          return [];
        })
    : [];
  return {
    addresses: hrefsIn(account, 'calendar-user-address-set').flatMap(
      (href) => /^mailto:(.+)/.exec(href.toLowerCase())?.[1] ?? [],
    ),
    names: [nameOf(collection, url)],
    hints: pathParts(url),
  };
}
