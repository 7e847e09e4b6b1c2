import type { EventRecord } from '@nofri/contracts/event';
import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, searchEvents, type SearchHit } from '@/domain/events/search-events';

import { useTimeZone, useToday } from './use-device';
import { useVisibleEvents } from './use-visible-events';

const NO_EVENTS: readonly EventRecord[] = [];

/** Searches the visible calendars. The index is built after the first render, then reused. */
export function useEventSearch(query: string): SearchHit[] {
  const events = useDeferredValue(useVisibleEvents(), NO_EVENTS);
  const today = useToday();
  const timeZone = useTimeZone();
  const index = useMemo(
    () => buildSearchIndex(events, { today, timeZone }),
    [events, today, timeZone],
  );
  return useMemo(() => searchEvents(index, query), [index, query]);
}
