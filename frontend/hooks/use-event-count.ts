import { useAppStore } from '@/context/runtime';

export function useEventCount(calendarId: string): number {
  return useAppStore(
    'events',
    ({ events }) => events.filter((event) => event.calendarId === calendarId).length,
  );
}
