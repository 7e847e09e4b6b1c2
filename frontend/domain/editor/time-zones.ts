import { getOffsetMinutes, toInstant } from '../dates/time-zone';
import type { WallTime } from '../dates/wall-time';
import { listSearchTerms } from '../search/normalize';
import TIME_ZONE_TABLE from './time-zone-table.json';

export interface TimeZoneEntry {
  /** The IANA name. */
  name: string;
  city: string;
  country: string;
  searchWords: string[];
}

const COUNTRY_ALIASES: Record<string, string | undefined> = {
  'United Arab Emirates': 'UAE',
  'United Kingdom': 'UK Britain England Scotland Wales',
  'United States': 'USA',
};

/** Returns "New York" for `America/New_York`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function listWords(text: string): string[] {
  return listSearchTerms(text.replace(/[/_,.-]/g, ' '));
}

/** A table row holds a name of IANA's zone.tab, then its country and generic name from CLDR. */
function buildEntry([name, country = '', genericName = '']: string[]): TimeZoneEntry {
  const searchWords = listWords([name, country, COUNTRY_ALIASES[country], genericName].join(' '));
  return { name, city: getZoneCity(name), country, searchWords };
}

/** Lists `pinnedNames`, which need not be in the table, and then every other zone by city. */
export function listTimeZones(pinnedNames: string[]): TimeZoneEntry[] {
  const pinnedEntries = [...new Set(pinnedNames)].map((pinnedName) =>
    buildEntry(TIME_ZONE_TABLE.find(([name]) => name === pinnedName) ?? [pinnedName]),
  );
  const otherEntries = TIME_ZONE_TABLE.filter(([name]) => !pinnedNames.includes(name))
    .map(buildEntry)
    .sort((left, right) => (left.city < right.city ? -1 : 1));
  return [...pinnedEntries, ...otherEntries];
}

/** Keeps the entries in which every word of `query` is the prefix of a word. */
export function filterTimeZones(entries: TimeZoneEntry[], query: string): TimeZoneEntry[] {
  const terms = listWords(query);
  return entries.filter(({ searchWords }) =>
    terms.every((term) => searchWords.some((word) => word.startsWith(term))),
  );
}

/** Returns "GMT+5:30": the offset of `timeZone` at `wallTime`. */
export function formatZoneOffset(timeZone: string, wallTime: WallTime): string {
  const offset = getOffsetMinutes(timeZone, toInstant(wallTime, timeZone));
  if (offset === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  const minuteSuffix = minutes ? `:${String(minutes).padStart(2, '0')}` : '';
  return `GMT${offset > 0 ? '+' : '−'}${hours}${minuteSuffix}`;
}
