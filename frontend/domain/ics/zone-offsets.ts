import { MILLISECONDS_PER_DAY } from '../dates/iso-date';
import { getOffsetMinutes, type Instant } from '../dates/time-zone';
import { fromUtcMilliseconds, MILLISECONDS_PER_MINUTE, type WallTime } from '../dates/wall-time';

/** Offsets are in minutes east of UTC. */
export interface ZoneTransition {
  /** The wall time at `previousOffset`. */
  onset: WallTime;
  previousOffset: number;
  offset: number;
}

/** Shorter than the shortest period between two transitions, Morocco's Ramadan time. */
const SCAN_INTERVAL_MS = 28 * MILLISECONDS_PER_DAY;

/** Bisects to the minute: `tzScan` of @date-fns/tz stops at the hour, which misses Adelaide. */
function findTransition(zone: string, start: Instant, end: Instant): ZoneTransition | null {
  const previousOffset = getOffsetMinutes(zone, start);
  const offset = getOffsetMinutes(zone, end);
  if (offset === previousOffset) return null;
  const minuteCount = (end - start) / MILLISECONDS_PER_MINUTE;
  if (minuteCount === 1) {
    const onset = fromUtcMilliseconds(end + previousOffset * MILLISECONDS_PER_MINUTE);
    return { onset, previousOffset, offset };
  }
  const middle = start + Math.floor(minuteCount / 2) * MILLISECONDS_PER_MINUTE;
  return findTransition(zone, start, middle) ?? findTransition(zone, middle, end);
}

export function listTransitions(zone: string, year: number): ZoneTransition[] {
  const yearEnd = Date.UTC(year + 1, 0);
  const transitions: ZoneTransition[] = [];
  for (let start = Date.UTC(year, 0); start < yearEnd; start += SCAN_INTERVAL_MS) {
    const transition = findTransition(zone, start, Math.min(start + SCAN_INTERVAL_MS, yearEnd));
    if (transition) transitions.push(transition);
  }
  return transitions;
}
