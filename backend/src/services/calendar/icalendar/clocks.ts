import { DAY, tidyLine } from '@doorplate/core';
import { UnreadableError } from '../providers/entries';
import { definedZone } from './defined-zone';
import { childrenNamed, serialise, type Component } from './document';
import { textOf } from './properties';
import type { Length, Stamp } from './stamps';
import { namedZone, toInstant, toWall, UTC, type Zone } from './zone';
import { ianaZone, zoneFromName } from './zone-names';

const KNOWN_ZONES_LIMIT = 500;
// Every object on a CalDAV server repeats the same few zones, which are slow to work out.
const knownZones = new Map<string, Zone | undefined>();

/** Places one calendar's dates and times. Dates and floating times are the organisation's. */
export class Clocks {
  readonly home: Zone;
  private readonly definitions: Map<string, Component>;
  private readonly zones = new Map<string, Zone | undefined>();

  constructor(
    calendars: Component[],
    private readonly homeName: string,
  ) {
    this.home = namedZone(homeName);
    this.definitions = new Map(
      calendars
        .flatMap((calendar) => childrenNamed(calendar, 'VTIMEZONE'))
        .map((block) => [textOf(block, 'TZID').replaceAll('"', '').toLowerCase(), block]),
    );
  }

  zoneOf({ form, tzid }: Stamp): Zone {
    if (form !== 'zoned') return form === 'utc' ? UTC : this.home;
    if (!this.zones.has(tzid)) this.zones.set(tzid, this.find(tzid));
    const zone = this.zones.get(tzid);
    if (zone) return zone;
    // A guess could put the meeting at the wrong hour, where it would be released as a no-show.
    const name = tidyLine(tzid).slice(0, 80);
    throw new UnreadableError(
      `its time zone "${name}" is neither known nor defined in the calendar`,
    );
  }

  instantOf(stamp: Stamp): number {
    return toInstant(stamp.wall, this.zoneOf(stamp));
  }

  /** The instant, written in the same zone as `like`. */
  stampAt(instant: number, like: Stamp): Stamp {
    return { ...like, wall: toWall(instant, this.zoneOf(like)) };
  }

  endOf(start: Stamp, { days, exact }: Length): number {
    return this.instantOf({ ...start, wall: start.wall + days * DAY }) + exact;
  }

  /** An IANA name outranks its VTIMEZONE, which producers cut short or leave out of date. */
  private find(tzid: string): Zone | undefined {
    const definition = this.definitions.get(tzid.toLowerCase());
    const key = [this.homeName, tzid, definition && serialise(definition)].join('\n');
    if (!knownZones.has(key)) {
      if (knownZones.size >= KNOWN_ZONES_LIMIT) knownZones.clear();
      const zone =
        ianaZone(tzid) ?? (definition && definedZone(definition)) ?? zoneFromName(tzid, this.home);
      knownZones.set(key, zone);
    }
    return knownZones.get(key);
  }
}
