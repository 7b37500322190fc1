import { DAY, isTimeZone } from '@doorplate/core';
import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { namedZone, parseOffset, type Zone } from './zone';

const plain = (name: string) => name.toLowerCase().replace(/[^a-z\d+-]/g, '');

const WINDOWS_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map((zone) => [
    plain(zone.windowsName),
    zone.iana[0],
  ]),
);

const CITY_ZONES = new Map<string, string>(
  IANA_ALIAS_MAP.flatMap(({ alias }): readonly string[] => alias)
    .filter(
      (name) =>
        name.includes('/') && !/^(Etc|Canada|Brazil|Australia\/(North|South|West)$)/.test(name),
    )
    .map((name) => [plain(name.slice(name.lastIndexOf('/') + 1)), name]),
);

// Others, such as BST, CST and IST, each stand for several zones.
const ABBREVIATIONS: [RegExp, string][] = [
  [/^(Z|UTC?|GMT)$/i, 'UTC'],
  [/^(CES?T|MES?[TZ])$/i, 'Europe/Berlin'],
  [/^EES?T$/i, 'Europe/Athens'],
  [/^WES?T$/i, 'Europe/Lisbon'],
  [/^E[SD]T$/i, 'America/New_York'],
  [/^P[SD]T$/i, 'America/Los_Angeles'],
  [/^JST$/i, 'Asia/Tokyo'],
];

/** An IANA name, also behind a prefix as in '/mozilla.org/20070129_1/Europe/Berlin'. */
export function ianaZone(tzid: string): Zone | undefined {
  const parts = tzid.replaceAll(' ', '_').split('/');
  if (parts.length < 2) return undefined;
  const name = [-3, -2].map((count) => parts.slice(count).join('/')).find(isTimeZone);
  return name === undefined ? undefined : namedZone(name);
}

function standardOffset(zone: Zone): number {
  const now = Date.now();
  return Math.min(...[0, 91, 182, 273].map((days) => zone(now + days * DAY)));
}

/** 'W. Europe Standard Time', 'Pacific Daylight Time' or 'Eastern Time (US & Canada)'. */
function windowsZone(name: string): string | undefined {
  const region = name.replace(/\(.*/, '').replace(/((standard|daylight|summer) )?time.*/i, '');
  return WINDOWS_ZONES.get(plain(name)) ?? WINDOWS_ZONES.get(plain(`${region} Standard Time`));
}

/** A zone that the file names without defining it. `home` is the organisation's. */
export function zoneFromName(tzid: string, home: Zone): Zone | undefined {
  // Exchange's labels for a zone that has no name say no more than a floating time does.
  if (/^(Customized Time Zone|tzone:\/\/Microsoft\/Custom)/i.test(tzid)) return home;
  const name = tzid.replace(/^(tzone:\/\/Microsoft)?\//i, '');
  const known =
    ABBREVIATIONS.find(([pattern]) => pattern.test(name))?.[1] ??
    (name.length > 4 && isTimeZone(name) ? name : WINDOWS_ZONES.get(plain(name)));
  if (known) return namedZone(known);

  // Windows's display names: '(UTC+01:00) Amsterdam, Berlin, Bern, Rome, Stockholm, Vienna'.
  const label = /^\((?:UTC|GMT) ?([^)]*)\)|^(?:UTC|GMT)? ?([+-][\d:.]+)/i.exec(name);
  const offset = label && parseOffset((label[1] ?? label[2]) || '+0');
  const places = name.slice(label?.[0].length).trim();
  const candidates = [
    windowsZone(places),
    ...places.split(/[,/:;()]/).map((city) => CITY_ZONES.get(plain(city))),
  ]
    .filter((each): each is string => each !== undefined && isTimeZone(each))
    .map(namedZone);
  if (offset === null) return candidates[0];
  if (places === '') return () => offset;
  const fitting = [...candidates, home].find((zone) => standardOffset(zone) === offset);
  return fitting ?? candidates[0] ?? (() => offset);
}
