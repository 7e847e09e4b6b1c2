import { useMemo } from 'react';

import type { IsoDate } from '@/domain/dates/iso-date';
import { expandOccurrences, type Occurrence } from '@/domain/events/occurrences';

import { useTimeZone } from './use-device';
import { useVisibleEvents } from './use-visible-events';

/** The occurrences of the visible calendars, in the device's zone. */
export function useOccurrences(startDate: IsoDate, endDate: IsoDate): Occurrence[] {
  const events = useVisibleEvents();
  const timeZone = useTimeZone();
  return useMemo(
    () => expandOccurrences(events, { startDate, endDate, timeZone }),
    [events, startDate, endDate, timeZone],
  );
}
