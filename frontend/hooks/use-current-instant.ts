import { useAppStore, useServices } from '@/context/runtime';
import type { Instant } from '@/domain/dates/time-zone';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/wall-time';

/** The start of the current minute. The device store's update each minute triggers the next read. */
export function useCurrentInstant(): Instant {
  const { clock } = useServices();
  return useAppStore(
    'device',
    () => Math.floor(clock.getNow() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
}

/** Corrected for a wrong device clock, for comparison with an instant that the server set. */
export function useServerInstant(): Instant {
  const getSession = useAppStore('replica', (state) => state.getSession);
  // The sync store updates after each write to the session.
  const clockOffset = useAppStore('sync', () => getSession()?.clockOffset ?? 0);
  return useCurrentInstant() + clockOffset;
}
