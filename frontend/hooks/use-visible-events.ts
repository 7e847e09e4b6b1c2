import type { EventRecord } from '@nofri/contracts/event';
import { useMemo } from 'react';

import { useAppStore } from '@/context/runtime';
import { selectVisibleEvents } from '@/domain/calendars/visible-events';

export function useVisibleEvents(): readonly EventRecord[] {
  const events = useAppStore('events', (state) => state.events);
  const calendars = useAppStore('calendars', (state) => state.calendars);
  return useMemo(() => selectVisibleEvents(events, calendars), [events, calendars]);
}
