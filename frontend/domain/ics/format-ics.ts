import type { EventRecord } from '@nofri/contracts/event';

import { getDateParts } from '../dates/iso-date';
import { groupItems } from '../group-items';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import { formatEvent } from './format-event';
import { formatTimeZone } from './format-time-zone';
import { buildTextProperty, formatProperty } from './jcal';

/** Enough years to tell a transition on the fourth Sunday from one on the last. */
const ZONE_HORIZON_YEARS = 10;

function* formatTimeZones(events: readonly EventRecord[], now: string): Steps<string[]> {
  const eventsByZone = groupItems(events, ({ tz }) => tz ?? 'UTC');
  eventsByZone.delete('UTC');
  const definitions: string[] = [];
  for (const [zone, zoneEvents] of eventsByZone) {
    const years = new Set(zoneEvents.map(({ start }) => getDateParts(start).year));
    const lastYear = Math.max(...years, getDateParts(now).year) + ZONE_HORIZON_YEARS;
    const steps = formatTimeZone(zone, Math.min(...years), lastYear);
    const index = definitions.length;
    definitions.push(
      yield* scaleSteps(steps, index / eventsByZone.size, (index + 1) / eventsByZone.size),
    );
  }
  return definitions;
}

/** An imported event keeps its UID, so that its source recognises it. Further copies use their ids. */
function createUidLookup(events: readonly EventRecord[]): (event: EventRecord) => string {
  const idsByUid = new Map(events.map(({ id, sourceUid }) => [sourceUid, id]));
  for (const { id } of events) idsByUid.set(id, id);
  return ({ id, sourceUid }) => (sourceUid && idsByUid.get(sourceUid) === id ? sourceUid : id);
}

/** Returns an RFC 5545 file. `now` is an ISO instant. */
export function* formatIcs(
  calendarName: string,
  events: readonly EventRecord[],
  now: string,
): Steps<string> {
  const properties = [
    buildTextProperty('version', '2.0'),
    buildTextProperty('prodid', '-//Nofri//Coptic Church Calendar//EN'),
    buildTextProperty('X-WR-CALNAME', calendarName),
  ];
  const zoneTexts = yield* scaleSteps(formatTimeZones(events, now), 0, 0.1);
  const getUid = createUidLookup(events);
  const eventTexts = yield* scaleSteps(
    mapInSteps(events, (event) => formatEvent(event, getUid(event), now)),
    0.1,
    1,
  );
  return [
    'BEGIN:VCALENDAR',
    ...properties.map(formatProperty),
    ...zoneTexts,
    ...eventTexts.flat(),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
