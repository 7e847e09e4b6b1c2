import type { EventRecord } from '@nofri/contracts/event';

import { getDatePart } from '../dates/wall-time';
import { getOccurrenceUid, parseOccurrenceUid } from '../events/occurrence-uid';
import { groupItems } from '../group-items';

/** An event created in the app is exported with its id as UID, so both `sourceUid` and `id` match. */
export function indexByUid(events: readonly EventRecord[]): Map<string | null, EventRecord> {
  const index = new Map<string | null, EventRecord>();
  for (const event of events) {
    index.set(event.id, event);
    if (event.sourceUid) index.set(event.sourceUid, event);
  }
  return index;
}

/** Identifies an occurrence by its series and date. Returns '' for any other event. */
function getOccurrenceDateKey({ sourceUid }: EventRecord): string {
  const reference = parseOccurrenceUid(sourceUid);
  return reference
    ? getOccurrenceUid(reference.seriesUid, getDatePart(reference.originalStart))
    : '';
}

/**
 * Returns the stored event, if any, for each of `fileEvents`. A new time for a series changes the
 * RECURRENCE-ID of its moved occurrences, so one without an exact match matches by its date.
 */
export function matchEvents(
  fileEvents: readonly EventRecord[],
  storedEvents: readonly EventRecord[],
): (EventRecord | undefined)[] {
  if (storedEvents.length === 0) return [];
  const index = indexByUid(storedEvents);
  const exactMatches = fileEvents.map(({ sourceUid }) => index.get(sourceUid));
  const matchedEvents = new Set(exactMatches);
  const unmatchedOccurrences = groupItems(
    storedEvents.filter((event) => !matchedEvents.has(event) && getOccurrenceDateKey(event)),
    getOccurrenceDateKey,
  );
  if (unmatchedOccurrences.size === 0) return exactMatches;
  return fileEvents.map(
    (event, eventIndex) =>
      exactMatches[eventIndex] ?? unmatchedOccurrences.get(getOccurrenceDateKey(event))?.shift(),
  );
}
