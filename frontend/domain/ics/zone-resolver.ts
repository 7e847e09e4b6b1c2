import { isKnownTimeZone } from '../dates/time-zone';
import { memoize } from '../memoize';
import { type IcsComponent, readOptionalValue } from './properties';
import windowsZones from './windows-zones.json';
import { findMatchingZone, parseOffset, readDefinedOffsets } from './zone-definition';

export interface ZoneResolver {
  /** The IANA zone that a TZID means in `year`, or null when it is unknown. */
  resolveZone: (tzid: string, year: number) => string | null;
  /** The zones that the file names, then the device zone. */
  listCandidateZones: (year: number) => string[];
}

/**
 * The default zone of each Windows name, from windowsZones of Unicode CLDR 48. Keys are in lower
 * case and omit "Standard Time".
 */
const WINDOWS_ZONES = new Map(Object.entries(windowsZones));

/** Of the zones that have the same offsets, a widely used one is chosen. */
const PREFERRED_ZONES = [
  'UTC',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Africa/Johannesburg',
  'Asia/Bangkok',
  'Australia/Sydney',
];

/** Also reads a name with a vendor's prefix, such as /mozilla.org/20050126_1/Africa/Cairo. */
function findIanaZone(tzid: string): string | undefined {
  if (/^(Etc\/|tzone:\/\/Microsoft\/)?(UTC|GMT|Z)$/i.test(tzid)) return 'UTC';
  return [3, 2]
    .map((segmentCount) => tzid.split('/').slice(-segmentCount).join('/'))
    .find(
      (name) => /^([a-z]+(\/[a-z_-]+)+|Etc\/GMT[+-]\d\d?)$/i.test(name) && isKnownTimeZone(name),
    );
}

/** The zones that a label such as "(UTC+02:00) Cairo" or "Eastern Time (US & Canada)" suggests. */
function listSuggestedZones(label: string): string[] {
  const words = label.toLowerCase().replace(/\(.*?\)/g, '');
  const regionZone = WINDOWS_ZONES.get(words.replace(/ (standard |daylight )?time/, '').trim());
  const cities = words.split(',').map((city) => `/${city.trim().replaceAll(' ', '_')}`);
  const cityZones = [...WINDOWS_ZONES.values()].filter((zone) =>
    cities.some((city) => zone.toLowerCase().endsWith(city)),
  );
  return regionZone ? [regionZone, ...cityZones] : cityZones;
}

function findCustomZone(
  tzid: string,
  definition: IcsComponent | undefined,
  year: number,
  deviceZone: string,
): string | undefined {
  const suggestedZones = listSuggestedZones(tzid);
  const zones = [...suggestedZones, deviceZone, ...PREFERRED_ZONES, ...WINDOWS_ZONES.values()];
  if (definition?.children.length) {
    return findMatchingZone(zones, readDefinedOffsets(definition, year), year);
  }
  const fixedOffset = parseOffset(tzid.replace(/UTC|GMT|[()\s]/gi, ''));
  if (fixedOffset === undefined) return suggestedZones.at(0);
  return findMatchingZone(zones, () => fixedOffset, year);
}

export function createZoneResolver(calendar: IcsComponent, deviceZone: string): ZoneResolver {
  const definitions = new Map(
    calendar.children
      .filter(({ name }) => name === 'VTIMEZONE')
      .map((definition) => [readOptionalValue(definition, 'TZID'), definition]),
  );

  const getYearResolver = memoize((tzid: string): ((year: number) => string | null) => {
    const zone =
      findIanaZone(tzid) ?? WINDOWS_ZONES.get(tzid.toLowerCase().replace(' standard time', ''));
    if (zone) return () => zone;
    return memoize(
      (year: number) => findCustomZone(tzid, definitions.get(tzid), year, deviceZone) ?? null,
    );
  });
  const resolveZone: ZoneResolver['resolveZone'] = (tzid, year) =>
    getYearResolver(tzid.trim())(year);

  const listCandidateZones = memoize((year: number): string[] => {
    const tzids = [readOptionalValue(calendar, 'X-WR-TIMEZONE'), ...definitions.keys()];
    return [...new Set([...tzids.flatMap((tzid) => resolveZone(tzid, year) ?? []), deviceZone])];
  });

  return { resolveZone, listCandidateZones };
}
