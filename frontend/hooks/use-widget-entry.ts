import { useAppStore } from '@/context/runtime';
import { toInstant } from '@/domain/dates/time-zone';
import { buildWidgetData } from '@/domain/widgets/widget-data';
import { findWidgetEntry, type WidgetEntry } from '@/domain/widgets/widget-entry';

import { useIs24HourClock, useTimeZone } from './use-device';

/** What the widgets show at the current minute. */
export function useWidgetEntry(): WidgetEntry | null {
  const events = useAppStore('events', (state) => state.events);
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const now = useAppStore('device', (state) => toInstant(state.now, state.timeZone));
  const timeZone = useTimeZone();
  const uses24HourClock = useIs24HourClock();
  const data = buildWidgetData({ events, calendars, now, timeZone, uses24HourClock });
  return findWidgetEntry(data, now, timeZone);
}
