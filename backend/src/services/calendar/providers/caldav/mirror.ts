import { SECOND, type CalendarEntry, type CalendarRead, type Interval } from '@doorplate/core';
import { fingerprint } from '../../../../lib/secrets';
import {
  checkEntryCount,
  readCalendar,
  viewOf,
  type FileRead,
  type ReadContext,
} from '../../icalendar/read';
import type { RoomIdentity } from '../../icalendar/room-attendee';
import { isFault } from '../http/failures';
import { GroupwareError } from '../provider';
import { Slices } from '../slices';
import { isA, pathKey, resolveHref, textIn, type DavSession } from './dav';
import { identifyRoom } from './discovery';
import type { DavResource } from './multistatus';

const BATCH_SIZE = 100;
/** SOGo's mark is a time in whole seconds, so a fresh one can stand for two states. */
const MARK_SETTLES_MS = 2 * SECOND;

export interface DavEntry extends CalendarEntry {
  /** The object that holds it, as it was read. */
  source: { url: string; etag: string; file: Buffer; room: RoomIdentity };
}

interface Member {
  url: URL;
  etag: string;
}

interface StoredObject extends Member {
  /** Null once its meeting is over, so that years of history cost little memory. */
  file: Buffer | null;
  /** The zone and window that `read` was made for. */
  view: string;
  read: FileRead;
}

interface Snapshot {
  mark: string;
  markSeenAt: number;
  /** True if the members were listed after the mark had settled. */
  isCertain: boolean;
  room: RoomIdentity;
  objects: Map<string, StoredObject>;
}

const failedObject = (): FileRead => ({
  entries: [],
  unreadable: [
    {
      id: null,
      reason: 'An event could not be read: the server gave no complete iCalendar data for it.',
    },
  ],
  endsBy: Infinity,
});

/**
 * A copy of one collection, kept up by ETags. Servers' time-range filters lose recurrences, which
 * would look like deletions, so every object is fetched once and expanded here.
 */
export class CollectionMirror {
  private last: Snapshot | undefined;

  constructor(
    readonly dav: DavSession,
    readonly url: URL,
  ) {}

  async changeMark(): Promise<string> {
    const ctag = textIn(await this.describe(), 'getctag');
    if (ctag) return ctag;
    const members = [...(await this.list())].map(([key, { etag }]) => `${key} ${etag}`);
    return fingerprint(members.sort().join('\n'));
  }

  async read(zone: string, window: Interval): Promise<CalendarRead<DavEntry>> {
    const { last } = this;
    const collection = await this.describe();
    const mark = textIn(collection, 'getctag');
    const isUnchanged = mark !== '' && mark === last?.mark;
    const markSeenAt = isUnchanged ? last.markSeenAt : performance.now();
    const isCertain = performance.now() - markSeenAt > MARK_SETTLES_MS;
    const members = isUnchanged && last.isCertain ? last.objects : await this.list();
    const room = last?.room ?? (await identifyRoom(this.dav, this.url, collection));
    const objects = await this.refresh(members, last?.objects, { zone, window, room });
    this.last = {
      mark,
      markSeenAt,
      isCertain: isCertain && objects.size === members.size,
      room,
      objects,
    };

    const entries: DavEntry[] = [];
    for (const { url, etag, file, read } of objects.values()) {
      if (!file) continue;
      for (const entry of read.entries)
        entries.push({ source: { url: url.href, etag, file, room }, ...entry });
    }
    checkEntryCount(entries.length);
    return { entries, unreadable: [...objects.values()].flatMap(({ read }) => read.unreadable) };
  }

  private async describe(): Promise<DavResource> {
    const [collection] = await this.dav.find(this.url, 0, [
      'd:resourcetype',
      'd:displayname',
      'd:owner',
      's:getctag',
    ]);
    if (collection && isA(collection, 'calendar')) return collection;
    throw new GroupwareError(
      'not_found',
      "The room's address is not a calendar. Pick one from the list.",
    );
  }

  private async list(): Promise<Map<string, Member>> {
    const resources = await this.dav.find(this.url, 1, ['d:resourcetype', 'd:getetag']);
    if (resources.length === 0 || resources.some(({ status }) => status >= 500)) {
      throw new GroupwareError(
        'bad_reply',
        'The calendar server listed only part of the calendar.',
      );
    }
    const members = new Map<string, Member>();
    const slices = new Slices();
    for (const resource of resources) {
      if (slices.isSpent) await slices.next();
      const url = resolveHref(resource.href, this.url);
      const isObject = resource.status !== 404 && !isA(resource, 'collection');
      if (isObject) members.set(pathKey(url), { url, etag: textIn(resource, 'getetag') });
    }
    members.delete(pathKey(this.url));
    return members;
  }

  private async refresh(
    members: Map<string, Member>,
    known: Snapshot['objects'] | undefined,
    context: ReadContext,
  ) {
    const slices = new Slices();
    const objects = new Map<string, StoredObject>();
    const view = viewOf(context);
    const store = async (key: string, { url, etag }: Member, file: Buffer) => {
      const read = await readCalendar(file, context, slices).catch((error: unknown) => {
        if (!isFault(error, 'bad_reply')) throw error;
        return failedObject();
      });
      // Without its ETag, an object that the server failed to give is asked for again next time.
      const isOver = read.endsBy < context.window.start;
      objects.set(key, {
        url,
        etag: file.length > 0 ? etag : '',
        file: isOver ? null : file,
        view,
        read,
      });
    };

    const wanted: [string, Member][] = [];
    for (const [key, member] of members) {
      if (slices.isSpent) await slices.next();
      const old =
        member.etag !== '' && known?.get(key)?.etag === member.etag ? known.get(key) : undefined;
      if (old?.file && old.view !== view) await store(key, old, old.file);
      else if (old && (old.file || old.read.endsBy < context.window.start)) objects.set(key, old);
      else wanted.push([key, member]);
    }

    for (let at = 0; at < wanted.length; at += BATCH_SIZE) {
      const batch = wanted.slice(at, at + BATCH_SIZE);
      const resources = await this.download(batch.map(([, { url }]) => url));
      const given = new Map(
        resources.map((each) => [pathKey(resolveHref(each.href, this.url)), each]),
      );
      for (const [key, { url, etag }] of batch) {
        const resource = given.get(key);
        if (resource?.status === 404) continue;
        const file = Buffer.from(textIn(resource, 'calendar-data'));
        await store(key, { url, etag: textIn(resource, 'getetag') || etag }, file);
      }
    }
    return objects;
  }

  /** Attachments can make a batch too large although each of its objects is within the limit. */
  private async download(urls: URL[]): Promise<DavResource[]> {
    try {
      return await this.dav.download(this.url, urls);
    } catch (error) {
      if (urls.length === 1 || !isFault(error, 'too_large')) throw error;
      const half = Math.ceil(urls.length / 2);
      return [
        ...(await this.download(urls.slice(0, half))),
        ...(await this.download(urls.slice(half))),
      ];
    }
  }
}
