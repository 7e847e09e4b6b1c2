import { tzOffset } from '@date-fns/tz';

import { MILLISECONDS_PER_DAY } from './iso-date';
import {
  fromUtcMilliseconds,
  MILLISECONDS_PER_MINUTE,
  toUtcMilliseconds,
  type WallTime,
} from './wall-time';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Hermes has rejected these current IANA names while accepting their former ones. */
const FORMER_ZONE_NAMES = new Map([
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

interface ZoneCache {
  /** The name that this runtime's `Intl` accepts, if any. */
  runtimeName: string | undefined;
  /** UTC offsets in minutes at 00:00 UTC, by day since the Unix epoch. `Intl` is slow on phones. */
  offsetsByDay: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const runtimeName = [timeZone, FORMER_ZONE_NAMES.get(timeZone)].find(
      (name) => name && !Number.isNaN(tzOffset(name, new Date(0))),
    );
    cache = { runtimeName, offsetsByDay: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

/** An unknown zone takes the system's offset, so that it cannot hide an event or crash a screen. */
function readOffsetMinutes({ runtimeName }: ZoneCache, instant: Instant): number {
  const date = new Date(instant);
  return Math.round(runtimeName ? tzOffset(runtimeName, date) : -date.getTimezoneOffset());
}

function getDayOffsetMinutes(cache: ZoneCache, epochDay: number): number {
  let offset = cache.offsetsByDay.get(epochDay);
  if (offset === undefined) {
    offset = readOffsetMinutes(cache, epochDay * MILLISECONDS_PER_DAY);
    cache.offsetsByDay.set(epochDay, offset);
  }
  return offset;
}

function getOffsetMilliseconds(timeZone: string, instant: Instant): number {
  const cache = getZoneCache(timeZone);
  const epochDay = Math.floor(instant / MILLISECONDS_PER_DAY);
  const dayOffset = getDayOffsetMinutes(cache, epochDay);
  const hasTransition = dayOffset !== getDayOffsetMinutes(cache, epochDay + 1);
  return (hasTransition ? readOffsetMinutes(cache, instant) : dayOffset) * MILLISECONDS_PER_MINUTE;
}

/** Positive east of UTC. */
export function getOffsetMinutes(timeZone: string, instant: Instant): number {
  return getOffsetMilliseconds(timeZone, instant) / MILLISECONDS_PER_MINUTE;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return getZoneCache(timeZone).runtimeName !== undefined;
}

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  return fromUtcMilliseconds(instant + getOffsetMilliseconds(timeZone, instant));
}

/** A wall time that DST skips moves forward; one that DST repeats means the earlier instant. */
export function toInstant(wallTime: WallTime, timeZone: string): Instant {
  const wallMilliseconds = toUtcMilliseconds(wallTime);
  const offsetBefore = getOffsetMilliseconds(timeZone, wallMilliseconds - MILLISECONDS_PER_DAY);
  const offsetAfter = getOffsetMilliseconds(timeZone, wallMilliseconds + MILLISECONDS_PER_DAY);
  if (offsetBefore === offsetAfter) return wallMilliseconds - offsetBefore;

  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMilliseconds(timeZone, wallMilliseconds - offset) === offset,
  );
  return wallMilliseconds - (validOffset ?? offsetBefore);
}

/** A wall time in an unknown `sourceZone` is read as a wall time in `targetZone`. */
export function convertWallTime(
  wallTime: WallTime,
  sourceZone: string,
  targetZone: string,
): WallTime {
  const effectiveZone = isKnownTimeZone(sourceZone) ? sourceZone : targetZone;
  return toWallTime(toInstant(wallTime, effectiveZone), targetZone);
}
